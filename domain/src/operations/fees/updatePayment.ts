import { LIMITS } from '../../limits'
import { paymentShape } from '../../records/feeShapes'
import { defineOperation, update } from '../operation'

export const updatePayment = defineOperation({
    name: 'updatePayment',
    summary: 'Correct a payment',
    method: 'PATCH',
    path: '/fee-payments/:id',
    input: (s) =>
        s.z
            .object({ amountMinor: paymentShape(s), receivedOn: s.date, mode: s.text(LIMITS.label), note: s.notes })
            .partial()
            .extend({ id: s.id, updatedAt: s.updatedAt }),
    reads: ({ id }) => ({ feePayments: [id] }),
    apply: ({ id, updatedAt: _, ...fields }) => [update('feePayments', id, fields)],
    reply: ({ id }, rows) => rows.get('feePayments', id),
})
