/** A `BillingService` in memory. A test sets `next` to any state, and `refresh` takes it up. */
export function localBilling(entitlement) {
    const billing = {
        next: entitlement,
        current: entitlement,
        pagesOpened: 0,
        getEntitlement: async () => billing.current,
        openPlanPage: async () => void billing.pagesOpened++,
        refresh: async () => void Object.assign(billing, { current: billing.next }),
    }
    return billing
}
