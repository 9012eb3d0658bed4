import { LIMITS } from '../../limits'
import { choice, lasting, optional, text } from '../fields'
import { defineRecord } from '../record'

export const SUBSCRIPTION_STATES = ['trial', 'active', 'past_due', 'expired'] as const

export const firms = defineRecord({
    parent: 'none',
    seenBy: 'firm',
    fields: {
        name: text((s) => s.filled(LIMITS.label)),
        countryCode: text((s) => s.filled(2)),
        timeZone: text((s) => s.filled(LIMITS.label)),
        ownerId: lasting(text((s) => s.id)),
        plan: lasting(text((s) => s.filled(LIMITS.label))),
        subscriptionState: lasting(choice(SUBSCRIPTION_STATES)),
        /** The plan that the owner has chosen, until whoever runs the server confirms it. */
        chosenPlan: lasting(optional((s) => s.text(LIMITS.label))),
        /** The trial's last day. */
        trialEndsAt: lasting(text((s) => s.date)),
        createdAt: lasting(text((s) => s.instant)),
    },
    unmade: null,
    listed: null,
})
