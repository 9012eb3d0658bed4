import { defineOperation, update } from '../operation'

export const deletePayment = defineOperation({
    name: 'deletePayment',
    summary: 'Remove a payment',
    method: 'DELETE',
    path: '/fee-payments/:id',
    input: (s) => s.z.object({ id: s.id, updatedAt: s.updatedAt }),
    reads: ({ id }) => ({ feePayments: [id] }),
    apply: ({ id }, _rows, actor) => [update('feePayments', id, { deletedAt: actor.now })],
})
