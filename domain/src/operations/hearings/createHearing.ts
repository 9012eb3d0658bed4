import { alreadyMade, defineOperation, named } from '../operation'
import { newHearing } from './newHearing'

export const createHearing = defineOperation({
    name: 'createHearing',
    summary: 'Schedule a hearing',
    method: 'POST',
    path: '/hearings',
    input: (s) =>
        s.hearingFields
            .pick({ time: true, itemNumber: true, purposeId: true })
            .partial()
            .extend({ id: s.newId, caseId: s.id, date: s.date, updatedAt: s.updatedAt }),
    reads: ({ id, caseId, purposeId }) => ({ hearings: [id], cases: [caseId], listItems: [purposeId] }),
    apply(input, rows, actor) {
        named(rows, 'cases', input.caseId, actor, 'caseId')
        return alreadyMade(rows, 'hearings', input.id, actor) ? [] : [newHearing(input.id, input)]
    },
    reply: ({ id }, rows) => rows.get('hearings', id),
})
