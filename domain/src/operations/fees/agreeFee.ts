import { ifDeletedShape, restoring } from '../../deletion'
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
            ifDeleted: ifDeletedShape(s),
            updatedAt: s.updatedAt,
        }),
    reads: ({ caseId }) => ({ cases: [caseId] }),
    apply({ caseId, amountMinor, currency, notes, ifDeleted }, rows, actor) {
        named(rows, 'cases', caseId, actor, 'caseId')
        const fields = { caseId, amountMinor, currency, notes, deletedAt: null }
        // Two devices may both make it, and then the later amount stands.
        const write = rows.get('feeAgreements', caseId) ? update : create
        return [...restoring(rows, 'cases', caseId, ifDeleted), write('feeAgreements', caseId, fields)]
    },
    reply: ({ caseId }, rows) => rows.get('feeAgreements', caseId),
})
