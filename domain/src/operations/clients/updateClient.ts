import { defineOperation, update } from '../operation'

export const updateClient = defineOperation({
    name: 'updateClient',
    summary: 'Change fields of a client',
    method: 'PATCH',
    path: '/clients/:id',
    input: (s) => s.clientFields.partial().extend({ id: s.id, updatedAt: s.updatedAt }),
    reads: ({ id }) => ({ clients: [id] }),
    apply: ({ id, updatedAt: _, ...fields }) => [update('clients', id, fields)],
    reply: ({ id }, rows) => rows.get('clients', id),
})
