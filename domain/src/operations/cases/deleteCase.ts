import { defineOperation, target, update } from '../operation'

export const deleteCase = defineOperation({
    name: 'deleteCase',
    summary: 'Delete a case. It can be restored for 30 days from now',
    method: 'DELETE',
    path: '/cases/:id',
    input: (s) => s.z.object({ id: s.id, updatedAt: s.updatedAt }),
    reads: ({ id }) => ({ cases: [id] }),
    apply: ({ id }, rows, actor) => [
        update('cases', id, { deletedAt: target(rows, 'cases', id, actor).deletedAt ?? actor.now }),
    ],
})
