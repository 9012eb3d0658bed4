import { LIMITS } from '../../limits'
import { choice, lasting, optional, text } from '../fields'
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
    },
    unmade: null,
    listed: { orderBy: ['email'] },
})
