import { ifDeletedShape, restoring } from '../../deletion'
import { amountShape, currencyShape } from '../../records/feeShapes'
import { defineOperation, update } from '../operation'

export const updateAgreement = defineOperation({
    name: 'updateAgreement',
    summary: 'Change a case’s agreed fee',
    method: 'PATCH',
    path: '/fee-agreements/:id',
    input: (s) =>
        s.z
            .object({ amountMinor: amountShape(s), currency: currencyShape(s), notes: s.notes })
            .partial()
            .extend({ id: s.id, ifDeleted: ifDeletedShape(s), updatedAt: s.updatedAt }),
    reads: ({ id }) => ({ cases: [id] }),
    apply: ({ id, ifDeleted, updatedAt: _, ...fields }, rows) => [
        ...restoring(rows, 'feeAgreements', id, ifDeleted),
        update('feeAgreements', id, fields),
    ],
    reply: ({ id }, rows) => rows.get('feeAgreements', id),
})
