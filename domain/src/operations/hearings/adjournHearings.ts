import { isScheduled } from '../../caseRules'
import { LIMITS } from '../../limits'
import type { Hearing } from '../../model'
import { defineOperation, named, type Write } from '../operation'
import { precedenceOf } from '../precedence'
import { outcomeWrites, shownOf } from './outcome'
import { shownShapes } from './outcomeShapes'
import { reached, reachedBy } from './reached'
import { outcomeIsNewer } from './rivalOutcomes'

function isScheduledOn(hearing: Hearing, date: string): boolean {
    return isScheduled(hearing) && hearing.date === date
}

export const adjournHearings = defineOperation({
    name: 'adjournHearings',
    summary: 'Adjourn a day’s hearings to one date, or to none. Those recorded, cancelled or moved since are left',
    method: 'POST',
    path: '/hearings/adjourn',
    input: (s) =>
        s.z.object({
            date: s.date,
            hearings: s.many(s.z.object({ id: s.id, ...shownShapes(s) })),
            nextDate: s.orEmpty(s.date).optional(),
            outcome: s.orEmpty(s.text(LIMITS.title)).optional(),
            updatedAt: s.updatedAt,
        }),
    shown: ({ date, hearings }, rows) => ({
        hearings: hearings.flatMap((entry) => {
            const hearing = reachedBy(entry.id, rows)
            const { heardOn: _, ...shown } = shownOf(hearing, entry, rows)
            return hearing && !isScheduledOn(hearing, date) ? [] : { ...entry, ...shown }
        }),
    }),
    reads: ({ hearings }) => ({
        hearings: hearings.map(({ id }) => id),
        listItems: hearings.flatMap(({ heardCourtId, heardStageId }) => [heardCourtId, heardStageId]),
    }),
    apply({ date, hearings, nextDate, outcome, updatedAt }, rows, actor) {
        const precedence = precedenceOf(rows, updatedAt)
        const result = { state: 'adjourned', ending: nextDate ? 'nextDate' : 'awaited' } as const
        const byHearing = new Map(
            hearings.map((entry) => [reached(named(rows, 'hearings', entry.id, actor, 'hearings'), rows), entry]),
        )
        return [...byHearing].flatMap(([hearing, entry]): Write[] => {
            // Where the device had seen it waiting, what has happened since is a rival like any other.
            if (!precedence.judged && (!isScheduledOn(hearing, date) || outcomeIsNewer(hearing, precedence))) return []
            const given = { ...entry, ...result, heardOn: date, nextDate, outcome, updatedAt }
            return outcomeWrites(given, hearing, named(rows, 'cases', hearing.caseId, actor, 'hearings'), rows)
        })
    },
})
