import { isScheduled } from '../../caseRules'
import { LIMITS } from '../../limits'
import { defineOperation, named, type Reader, type Write } from '../operation'
import { settleWrites } from '../settle'
import { outcomeIsNewer } from './nextHearing'
import { outcomeWrites } from './outcome'

export const adjournHearings = defineOperation({
    name: 'adjournHearings',
    summary: 'Adjourn a day’s hearings to one date, or to none. Those recorded, cancelled or moved since are left',
    method: 'POST',
    path: '/hearings/adjourn',
    input: (s) =>
        s.z.object({
            date: s.date,
            hearings: s.many(
                s.z.object({
                    id: s.id,
                    heardCourtId: s.id.optional(),
                    heardStageId: s.orEmpty(s.id).optional(),
                    nextHearingId: s.id.optional(),
                }),
            ),
            nextDate: s.orEmpty(s.date).optional(),
            outcome: s.orEmpty(s.text(LIMITS.title)).optional(),
            updatedAt: s.updatedAt,
        }),
    reads: ({ hearings }) => ({
        hearings: hearings.map(({ id }) => id),
        listItems: hearings.flatMap(({ heardCourtId, heardStageId }) => [heardCourtId, heardStageId]),
    }),
    apply({ date, hearings, nextDate, outcome, updatedAt }, rows, actor) {
        const byCase = new Map<string, Write[]>()
        for (const { id, ...seen } of hearings) {
            const { caseId } = named(rows, 'hearings', id, actor, 'hearings')
            // A case listed twice that day gets one next hearing, so its second sees what its first wrote.
            const earlier = byCase.get(caseId) ?? []
            const now: Reader = earlier.length > 0 ? settleWrites(earlier, updatedAt, rows, actor).after : rows
            const hearing = named(now, 'hearings', id, actor, 'hearings')
            if (!isScheduled(hearing) || hearing.date !== date || outcomeIsNewer(hearing, updatedAt)) continue
            const nextHearingId = earlier.length > 0 ? undefined : seen.nextHearingId
            const given = { ...seen, nextHearingId, state: 'adjourned' as const, nextDate, outcome, updatedAt }
            byCase.set(caseId, [
                ...earlier,
                ...outcomeWrites(given, hearing, named(now, 'cases', caseId, actor, 'hearings'), now),
            ])
        }
        return [...byCase.values()].flat()
    },
})
