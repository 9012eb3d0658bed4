import { defineOperation, update } from '../operation'

export const deleteDeadline = defineOperation({
    name: 'deleteDeadline',
    summary: 'Remove a deadline',
    method: 'DELETE',
    path: '/deadlines/:id',
    input: (s) => s.z.object({ id: s.id, updatedAt: s.updatedAt }),
    reads: ({ id }) => ({ deadlines: [id] }),
    apply: ({ id }, _rows, actor) => [update('deadlines', id, { deletedAt: actor.now })],
})
