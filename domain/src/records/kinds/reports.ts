import { LIMITS } from '../../limits'
import { caseId, choice, lasting, managed, optional, optionalListItem, text, withDefault } from '../fields'
import { defineRecord } from '../record'
import { ENDINGS, RECORDED_STATES } from './hearings'

/** A colleague's account of a hearing. It changes nothing until the case's owner confirms it. */
export const reports = defineRecord({
    parent: 'case',
    seenBy: 'caseReaders',
    readWithCase: true,
    fields: {
        caseId,
        hearingId: lasting(text((s) => s.id)),
        /** A user's id. */
        reporterId: lasting(text((s) => s.id)),
        heardOn: text((s) => s.date),
        state: withDefault(choice(RECORDED_STATES), 'done'),
        ending: choice(ENDINGS),
        nextDate: optional((s) => s.date),
        nextPurposeId: optionalListItem('purpose'),
        /** The case's new stage, where it changed. */
        stageId: optionalListItem('stage'),
        outcome: optional((s) => s.text(LIMITS.notes)),
        status: managed(withDefault(choice(['open', 'confirmed', 'dismissed', 'withdrawn']), 'open')),
    },
    unmade: { status: 'withdrawn' },
    listed: { orderBy: ['heardOn'], filters: ['caseId', 'hearingId', 'status'], period: 'heardOn' },
})
