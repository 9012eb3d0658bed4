import { amountShape, currencyShape } from '../../records/feeShapes'
import { create, defineOperation, named, update } from '../operation'

export const agreeFee = defineOperation({
    name: 'agreeFee',
    summary: 'Set a case’s agreed fee. The agreement’s id is the case’s',
    method: 'POST',
    path: '/fee-agreements',
    input: (s) =>
        s.z.object({
            caseId: s.id,
            amountMinor: amountShape(s),
            currency: currencyShape(s),
            notes: s.notes.optional(),
            updatedAt: s.updatedAt,
        }),
    reads: ({ caseId }) => ({ cases: [caseId] }),
    apply({ caseId, amountMinor, currency, notes }, rows, actor) {
        named(rows, 'cases', caseId, actor, 'caseId')
        const fields = { caseId, amountMinor, currency, deletedAt: null }
        // Two devices may both make it, and then the later amount stands.
        return rows.get('feeAgreements', caseId)
            ? [update('feeAgreements', caseId, { ...fields, notes })]
            : [create('feeAgreements', caseId, { ...fields, notes: notes ?? '' })]
    },
    reply: ({ caseId }, rows) => rows.get('feeAgreements', caseId),
})
