import { LIMITS } from '../../limits'
import {
    caseId,
    choice,
    field,
    flag,
    lasting,
    managed,
    optional,
    optionalChoice,
    optionalListItem,
    text,
    withDefault,
} from '../fields'
import { defineRecord } from '../record'

export const RECORDED_STATES = ['done', 'adjourned'] as const
export const ENDINGS = ['nextDate', 'awaited', 'reserved', 'disposed'] as const

export const hearings = defineRecord({
    parent: 'case',
    seenBy: 'caseReaders',
    readWithCase: true,
    fields: {
        caseId,
        date: text((s) => s.date),
        time: optional((s) => s.time),
        itemNumber: optional((s) => s.text(20)),
        purposeId: optionalListItem('purpose'),
        state: withDefault(choice(['scheduled', ...RECORDED_STATES, 'cancelled']), 'scheduled'),
        outcome: optional((s) => s.text(LIMITS.notes)),
        /** It will be called again on its day. */
        passedOver: flag(false),
        /** The colleague who attends or attended it, by user id. */
        attendingId: optional((s) => s.id),
        /** Who was to attend until the case was unshared or they left the firm. The owner is told, and clears it. */
        formerAttendingId: managed(optional((s) => s.id)),
        /** How it ended, once recorded. Read it with `endingOf`. */
        ending: managed(optionalChoice(ENDINGS)),
        /** The stamp of the latest recording or removal of an outcome. */
        outcomeAt: lasting(optional((s) => s.instant)),
        /** Its outcome came from a file. */
        imported: managed(flag(false)),
        nextHearingId: managed(optional((s) => s.id)),
        /** The court and stage of the day, once recorded. Until then the case's apply. */
        courtId: managed(optionalListItem('court')),
        stageId: managed(optionalListItem('stage')),
        /** The dates that it had before, oldest first. */
        movedFrom: managed(
            withDefault(
                field('json', (s) => s.many(s.date)),
                [],
            ),
        ),
        /** Cancelled by closing or disposing of the case, so Reopen offers it back. */
        cancelledWithCase: managed(flag(false)),
        /** Cancelled and shown nowhere, because it was undone or has joined another. */
        hidden: managed(flag(false)),
        /** The hearing that the case already had on this day. Edits under this id reach that one. */
        joinedToId: managed(optional((s) => s.id)),
    },
    unmade: { state: 'cancelled', hidden: true },
    listed: { orderBy: ['date'], filters: ['caseId'], period: 'date' },
})
