import { defineOperation, update } from '../operation'

export const restoreCase = defineOperation({
    name: 'restoreCase',
    summary: 'Bring back a deleted case with its hearings',
    method: 'POST',
    path: '/cases/:id/restore',
    input: (s) => s.z.object({ id: s.id, updatedAt: s.updatedAt }),
    reads: ({ id }) => ({ cases: [id] }),
    apply: ({ id }) => [update('cases', id, { deletedAt: null })],
    reply: ({ id }, rows) => rows.get('cases', id),
})
