import { ifDeletedShape, restoring } from '../../deletion'
import { RECORDS } from '../../records/table'
import { otherNumbersAfter } from '../../search/caseNumbers'
import { defineOperation, target, update } from '../operation'

export const updateCase = defineOperation({
    name: 'updateCase',
    summary: 'Change fields of a case. Closing or disposing of it cancels its scheduled hearings',
    method: 'PATCH',
    path: '/cases/:id',
    input: (s) => s.caseFields.partial().extend({ id: s.id, ifDeleted: ifDeletedShape(s), updatedAt: s.updatedAt }),
    reads: (input) => ({
        cases: [input.id],
        clients: [input.clientId],
        listItems: [input.courtId, input.caseTypeId, input.stageId],
    }),
    apply({ id, ifDeleted, updatedAt: _, ...fields }, rows, actor) {
        const otherNumbers = otherNumbersAfter(target(rows, 'cases', id, actor), fields)
        return [...restoring(rows, 'cases', id, ifDeleted), update('cases', id, { ...fields, otherNumbers })]
    },
    reply: ({ id }, rows) => rows.get('cases', id),
    // Nobody has to pay to end a colleague's access.
    whenExpired: ({ visibility, ifDeleted, ...rest }) =>
        visibility === 'private' &&
        ifDeleted !== 'restore' &&
        Object.entries(rest).every(([field, value]) => value === undefined || !(field in RECORDS.cases.fields)),
})
