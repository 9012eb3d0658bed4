import { LIMITS } from '../../limits'
import { caseId, choice, flag, lasting, optional, text } from '../fields'
import { defineRecord } from '../record'

export const messages = defineRecord({
    parent: 'case',
    seenBy: 'owner',
    fields: {
        caseId,
        clientId: text((s) => s.id),
        channel: choice(['sms', 'email']),
        body: text((s) => s.filled(LIMITS.notes)),
        /** Empty where the user chose the recipient in the share sheet. */
        to: text((s) => s.text(254)),
        state: lasting(choice(['queued', 'sent', 'failed'])),
        /** Opened in one of the user's own apps. Nobody can tell whether it went, so it stays queued. */
        viaDevice: lasting(flag(false)),
        /** The case's `nextListingOf` when it was written, by which a retry knows that it is out of date. */
        nextListing: lasting(optional((s) => s.text(LIMITS.label))),
        error: lasting(optional((s) => s.text(LIMITS.notes))),
        providerId: lasting(optional((s) => s.text(LIMITS.notes))),
        createdAt: lasting(text((s) => s.instant)),
    },
    unmade: null,
    listed: { orderBy: ['createdAt'], filters: ['caseId'] },
})
