import { ifDeletedShape, restoring } from '../../deletion'
import { defineOperation, update } from '../operation'

export const updateClient = defineOperation({
    name: 'updateClient',
    summary: 'Change fields of a client',
    method: 'PATCH',
    path: '/clients/:id',
    input: (s) => s.clientFields.partial().extend({ id: s.id, ifDeleted: ifDeletedShape(s), updatedAt: s.updatedAt }),
    reads: ({ id }) => ({ clients: [id] }),
    apply: ({ id, ifDeleted, updatedAt: _, ...fields }, rows) => [
        ...restoring(rows, 'clients', id, ifDeleted),
        update('clients', id, fields),
    ],
    reply: ({ id }, rows) => rows.get('clients', id),
})
