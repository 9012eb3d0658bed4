import { isScheduled } from '../../caseRules'
import { unknownId } from '../../refusal'
import { alreadyMade, defineOperation, named } from '../operation'
import { precedenceOf } from '../precedence'
import { newHearing } from './newHearing'
import { outcomeWrites } from './outcome'
import { reachedBy } from './reached'
import { hearingToMove, reschedule } from './reschedule'

export const createHearing = defineOperation({
    name: 'createHearing',
    summary: 'Schedule a hearing. On a day that the case already has, it joins the one there',
    method: 'POST',
    path: '/hearings',
    input: (s) =>
        s.hearingFields
            .pick({ time: true, itemNumber: true, purposeId: true })
            .partial()
            .extend({
                id: s.newId,
                caseId: s.id,
                date: s.date,
                moveHearingId: s.id.optional().describe('A hearing still to come, which takes this date'),
                followsHearingId: s.id
                    .optional()
                    .describe('A hearing with no outcome, which is adjourned to this date'),
                updatedAt: s.updatedAt,
            }),
    reads: ({ id, caseId, purposeId }) => ({ hearings: [id], cases: [caseId], listItems: [purposeId] }),
    apply(input, rows, actor) {
        const { id, caseId, date, followsHearingId, updatedAt } = input
        const matter = named(rows, 'cases', caseId, actor, 'caseId')
        if (alreadyMade(rows, 'hearings', id, actor)) return []
        const precedence = precedenceOf(rows, updatedAt)
        const moved = hearingToMove(input.moveHearingId, caseId, rows, precedence)
        const writes = [...(moved ? reschedule(moved, input, precedence) : []), newHearing(id, input)]
        if (!followsHearingId) return writes
        const due = reachedBy(followsHearingId, rows)
        if (due?.caseId !== caseId) throw unknownId('followsHearingId')
        if (!isScheduled(due) || due === moved || precedence.missed('hearings', due.id, 'state')) return writes
        const given = { id: followsHearingId, state: 'adjourned', nextDate: date, updatedAt } as const
        return [...writes, ...outcomeWrites(given, due, matter, rows)]
    },
    reply: ({ id }, rows) => reachedBy(id, rows),
})
