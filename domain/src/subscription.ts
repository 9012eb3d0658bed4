import { dateIn } from './dates/days'
import type { Firm } from './model'
import type { Entitlement } from './wire'

export const TRIAL_DAYS = 30

/** A trial expires by itself once its last day has passed in the firm's time zone. */
export function entitlementOf(
    firm: Pick<Firm, 'plan' | 'subscriptionState' | 'trialEndsAt' | 'timeZone'>,
    now: number,
): Entitlement {
    const lapsed = firm.subscriptionState === 'trial' && dateIn(firm.timeZone, now) > firm.trialEndsAt
    return { plan: firm.plan, state: lapsed ? 'expired' : firm.subscriptionState, trialEndsAt: firm.trialEndsAt }
}
