import { ifDeletedShape, restoring } from '../../deletion'
import { LIMITS } from '../../limits'
import { paymentShape } from '../../records/feeShapes'
import { alreadyMade, create, defineOperation, named } from '../operation'

export const createPayment = defineOperation({
    name: 'createPayment',
    summary: 'Record a payment. It may be more than is outstanding',
    method: 'POST',
    path: '/fee-payments',
    input: (s) =>
        s.z.object({
            id: s.newId,
            caseId: s.id,
            amountMinor: paymentShape(s),
            receivedOn: s.date,
            mode: s.text(LIMITS.label).nullish(),
            note: s.notes.optional(),
            ifDeleted: ifDeletedShape(s),
            updatedAt: s.updatedAt,
        }),
    reads: ({ id, caseId }) => ({ feePayments: [id], cases: [caseId] }),
    apply({ id, caseId, amountMinor, receivedOn, mode, note, ifDeleted }, rows, actor) {
        named(rows, 'cases', caseId, actor, 'caseId')
        if (alreadyMade(rows, 'feePayments', id, actor)) return []
        return [
            ...restoring(rows, 'cases', caseId, ifDeleted),
            create('feePayments', id, { caseId, amountMinor, receivedOn, mode: mode ?? '', note }),
        ]
    },
    reply: ({ id }, rows) => rows.get('feePayments', id),
})
