import { ifDeletedShape, restoring } from '../../deletion'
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
            .extend({ id: s.id, ifDeleted: ifDeletedShape(s), updatedAt: s.updatedAt }),
    reads: ({ id }) => ({ feePayments: [id] }),
    apply: ({ id, ifDeleted, updatedAt: _, ...fields }, rows) => [
        ...restoring(rows, 'feePayments', id, ifDeleted),
        update('feePayments', id, fields),
    ],
    reply: ({ id }, rows) => rows.get('feePayments', id),
})
