import { defineOperation, target } from '../operation'
import { outcomeWrites } from './outcome'

export const recordOutcome = defineOperation({
    name: 'recordOutcome',
    summary: 'Record or correct an outcome, and schedule the next hearing',
    method: 'POST',
    path: '/hearings/:id/outcome',
    input: (s) =>
        s.z.object({
            id: s.id,
            state: s.z.enum(['done', 'adjourned']).default('done'),
            outcome: s.hearingFields.shape.outcome.optional(),
            stageId: s.orEmpty(s.id).optional(),
            nextDate: s.orEmpty(s.date).optional(),
            nextPurposeId: s.orEmpty(s.id).optional(),
            disposed: s.z.boolean().optional(),
            heardOn: s.date.optional(),
            heardCourtId: s.id.optional(),
            heardStageId: s.orEmpty(s.id).optional(),
            nextHearingId: s.id.optional(),
            cancelHearingIds: s.many(s.id).optional(),
            updatedAt: s.updatedAt,
        }),
    reads: (input) => ({
        hearings: [input.id],
        listItems: [input.stageId, input.nextPurposeId, input.heardCourtId, input.heardStageId],
    }),
    apply(input, rows, actor) {
        const hearing = target(rows, 'hearings', input.id, actor)
        return outcomeWrites(input, hearing, target(rows, 'cases', hearing.caseId, actor), rows)
    },
    reply({ id }, rows) {
        const hearing = rows.get('hearings', id)
        return {
            hearing: hearing ?? null,
            nextHearing: (hearing?.nextHearingId && rows.get('hearings', hearing.nextHearingId)) || null,
            case: (hearing && rows.get('cases', hearing.caseId)) ?? null,
        }
    },
})
