import { LIMITS } from '../../limits'
import { amountShape, currencyShape, paymentShape } from '../feeShapes'
import { caseId, deletedAt, field, notes, text, withDefault } from '../fields'
import { defineRecord } from '../record'

export const feeAgreements = defineRecord({
    parent: 'case',
    seenBy: 'owner',
    parentsId: true,
    readWithCase: true,
    fields: { caseId, amountMinor: field('int', amountShape), currency: text(currencyShape), notes, deletedAt },
    unmade: null,
    listed: { orderBy: [], filters: ['caseId'] },
})

export const feePayments = defineRecord({
    parent: 'case',
    seenBy: 'owner',
    fields: {
        caseId,
        amountMinor: field('int', paymentShape),
        receivedOn: text((s) => s.date),
        mode: withDefault(
            text((s) => s.text(LIMITS.label)),
            '',
        ),
        note: notes,
        deletedAt,
    },
    unmade: null,
    listed: { orderBy: ['receivedOn'], filters: ['caseId'] },
})
