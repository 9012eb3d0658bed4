import { LIMITS } from '../../limits'
import { caseId, choice, lasting, optional, text } from '../fields'
import { defineRecord } from '../record'

export const messages = defineRecord({
    parent: 'case',
    seenBy: 'owner',
    fields: {
        caseId,
        clientId: text((s) => s.id),
        channel: choice(['sms', 'email']),
        body: text((s) => s.filled(LIMITS.notes)),
        to: text((s) => s.filled(254)),
        state: lasting(choice(['queued', 'sent', 'failed'])),
        error: lasting(optional((s) => s.text(LIMITS.notes))),
        providerId: lasting(optional((s) => s.text(LIMITS.notes))),
        createdAt: lasting(text((s) => s.instant)),
    },
    unmade: null,
    listed: { orderBy: ['createdAt'], filters: ['caseId'] },
})
