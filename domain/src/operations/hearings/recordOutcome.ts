import type { Case, Hearing } from '../../model'
import { RECORDED_STATES } from '../../records/kinds/hearings'
import { checkListLink } from '../lists/checks'
import { defineOperation, type Reader, target } from '../operation'
import { outcomeWrites, shownOf } from './outcome'
import { resultShapes, shownShapes } from './outcomeShapes'
import { reached, reachedBy } from './reached'

export function outcomeReply(
    hearingId: string | undefined,
    rows: Reader,
): { hearing: Hearing | null; nextHearing: Hearing | null; case: Case | null } {
    const hearing = reachedBy(hearingId, rows)
    return {
        hearing: hearing ?? null,
        nextHearing: reachedBy(hearing?.nextHearingId, rows) ?? null,
        case: (hearing && rows.get('cases', hearing.caseId)) ?? null,
    }
}

export const recordOutcome = defineOperation({
    name: 'recordOutcome',
    summary: 'Record or correct an outcome, and schedule the next hearing',
    method: 'POST',
    path: '/hearings/:id/outcome',
    input: (s) =>
        s.z.object({
            id: s.id,
            state: s.z.enum(RECORDED_STATES).default('done'),
            ...resultShapes(s),
            ...shownShapes(s),
            heardOn: s.date.optional(),
            cancelHearingIds: s.many(s.id).optional(),
            updatedAt: s.updatedAt,
        }),
    shown: (input, rows) => shownOf(reachedBy(input.id, rows), input, rows),
    reads: (input) => ({
        hearings: [input.id],
        listItems: [input.stageId, input.nextPurposeId, input.heardCourtId, input.heardStageId],
    }),
    apply(input, rows, actor) {
        const hearing = reached(target(rows, 'hearings', input.id, actor), rows)
        checkListLink(rows, 'purpose', input.nextPurposeId, 'nextPurposeId')
        checkListLink(rows, 'stage', input.stageId, 'stageId')
        return outcomeWrites(input, hearing, target(rows, 'cases', hearing.caseId, actor), rows)
    },
    reply: ({ id }, rows) => outcomeReply(id, rows),
})
