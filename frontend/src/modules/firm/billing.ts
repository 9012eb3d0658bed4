import type { Entitlement } from '@advocate-diary/domain/wire'
import type { Diary } from '@/src/data/diary'
import { apiUrl } from '@/src/platform/apiUrl'
import { openPage } from '@/src/platform/openPage'

export interface BillingService {
    getEntitlement(): Promise<Entitlement>
    openPlanPage(): Promise<void>
    refresh(): Promise<void>
}

export function backendBilling(diary: Diary): BillingService {
    return {
        // Without a connection, the last sync's word stands.
        getEntitlement: () => diary.api.call<Entitlement>('GET', '/entitlement').catch(() => diary.entitlement),
        openPlanPage: () =>
            openPage(async () => {
                const { url } = await diary.api.call<{ url: string }>('POST', '/plan-link', { data: {} })
                return url.startsWith('/') ? apiUrl + url : url
            }),
        // The firm's row carries the plan, and makes the rest of the app writable or read-only.
        refresh: () => diary.sync(),
    }
}
