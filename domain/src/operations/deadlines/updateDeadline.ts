import { ifDeletedShape, restoring } from '../../deletion'
import { defineOperation, update } from '../operation'

export const updateDeadline = defineOperation({
    name: 'updateDeadline',
    summary: 'Change a deadline, or tick it as done',
    method: 'PATCH',
    path: '/deadlines/:id',
    input: (s) =>
        s
            .fieldsOf('deadlines', ['typed'])
            .partial()
            .extend({ id: s.id, ifDeleted: ifDeletedShape(s), updatedAt: s.updatedAt }),
    reads: ({ id }) => ({ deadlines: [id] }),
    apply: ({ id, ifDeleted, updatedAt: _, ...fields }, rows) => [
        ...restoring(rows, 'deadlines', id, ifDeleted),
        update('deadlines', id, fields),
    ],
    reply: ({ id }, rows) => rows.get('deadlines', id),
})
