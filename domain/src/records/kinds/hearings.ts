import { LIMITS } from '../../limits'
import { caseId, choice, flag, lasting, managed, optional, optionalListItem, text, withDefault } from '../fields'
import { defineRecord } from '../record'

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
        state: withDefault(choice(['scheduled', 'done', 'adjourned', 'cancelled']), 'scheduled'),
        outcome: optional((s) => s.text(LIMITS.notes)),
        /** The stamp of the latest recording or removal of an outcome. */
        outcomeAt: lasting(optional((s) => s.instant)),
        nextHearingId: managed(optional((s) => s.id)),
        /** The court and stage of the day, once recorded. Until then the case's apply. */
        courtId: managed(optionalListItem('court')),
        stageId: managed(optionalListItem('stage')),
        /** Cancelled by closing or disposing of the case, so Reopen offers it back. */
        cancelledWithCase: managed(flag(false)),
    },
    unmade: { state: 'cancelled' },
    listed: { orderBy: ['date'], filters: ['caseId'], period: 'date' },
    groupedBy: ['date', 'state'],
})
