import type { ZodType } from 'zod'
import { ENDINGS } from '../../records/kinds/hearings'
import type { Shapes } from '../shapes'
import type { Outcome } from './outcome'

type ShapesOf<Name extends keyof Outcome> = {
    [N in Name]: ReturnType<ZodType<Exclude<Outcome[N], undefined>, Exclude<Outcome[N], undefined>>['optional']>
}

/** What a user says of a hearing, besides whether it was done or adjourned. */
export function resultShapes(
    s: Shapes,
): ShapesOf<'outcome' | 'stageId' | 'nextDate' | 'nextPurposeId' | 'ending' | 'disposed'> {
    return {
        outcome: s.hearingFields.shape.outcome.optional(),
        stageId: s.orEmpty(s.id).optional(),
        nextDate: s.orEmpty(s.date).optional(),
        nextPurposeId: s.orEmpty(s.id).optional(),
        ending: s.z.enum(ENDINGS).optional(),
        disposed: s.z.boolean().optional(),
    }
}

/** The court and stage that the device showed, and the hearing that is to take the next date. */
export function shownShapes(s: Shapes): ShapesOf<'heardCourtId' | 'heardStageId' | 'moveHearingId'> {
    return { heardCourtId: s.id.optional(), heardStageId: s.orEmpty(s.id).optional(), moveHearingId: s.id.optional() }
}
