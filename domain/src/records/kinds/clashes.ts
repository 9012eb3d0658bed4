import { LIMITS } from '../../limits'
import {
    caseId,
    choice,
    flag,
    lasting,
    managed,
    optional,
    optionalChoice,
    optionalListItem,
    withDefault,
} from '../fields'
import { defineRecord } from '../record'
import { ENDINGS, RECORDED_STATES } from './hearings'

/** What gave way when two edits that had not seen each other met: a date, an ending, notes, or several of these. */
export const clashes = defineRecord({
    parent: 'case',
    seenBy: 'owner',
    readWithCase: true,
    fields: {
        caseId,
        /** The hearing that the edits disagree about. Null where it is the case. */
        hearingId: lasting(optional((s) => s.id)),
        /** Set where that hearing's outcome gave way. `date` is then the outcome's next date. */
        state: lasting(optionalChoice(RECORDED_STATES)),
        ending: lasting(optionalChoice([...ENDINGS, 'cancelled', 'closed'])),
        date: lasting(optional((s) => s.date)),
        time: lasting(optional((s) => s.time)),
        purposeId: lasting(optionalListItem('purpose')),
        notes: lasting(optional((s) => s.text(LIMITS.notes))),
        /** It came from a file, not from another device. */
        imported: lasting(flag(false)),
        status: managed(withDefault(choice(['open', 'accepted', 'rejected', 'withdrawn']), 'open')),
    },
    unmade: { status: 'withdrawn' },
    listed: { orderBy: [], filters: ['caseId', 'status'] },
})
