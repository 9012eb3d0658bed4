import { defineOperation, update } from '../operation'

export const deleteAgreement = defineOperation({
    name: 'deleteAgreement',
    summary: 'Remove a case’s agreed fee. Its payments stay',
    method: 'DELETE',
    path: '/fee-agreements/:id',
    input: (s) => s.z.object({ id: s.id, updatedAt: s.updatedAt }),
    reads: ({ id }) => ({ cases: [id] }),
    apply: ({ id }, _rows, actor) => [update('feeAgreements', id, { deletedAt: actor.now })],
})
