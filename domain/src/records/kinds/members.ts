import { LIMITS } from '../../limits'
import { choice, flag, lasting, optional, text } from '../fields'
import { defineRecord } from '../record'

export const members = defineRecord({
    parent: 'firm',
    seenBy: 'firm',
    fields: {
        userId: lasting(optional((s) => s.id)),
        email: lasting(text((s) => s.userEmail)),
        displayName: text((s) => s.filled(LIMITS.label)),
        role: lasting(choice(['owner', 'member'])),
        status: lasting(choice(['invited', 'active', 'removed'])),
        /** Since a restore, no colleague sees this member's cases. Only they can resume sharing. */
        sharingPaused: lasting(flag(false)),
        /** An invitation whose e-mail has not gone. */
        unmailed: lasting(flag(false)),
    },
    unmade: null,
    listed: { orderBy: ['email'] },
})
