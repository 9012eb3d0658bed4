import { router } from 'expo-router'
import { type ReactNode, useSyncExternalStore } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiaryValue } from '@/src/data/hooks/useDiary'
import { applyUpdate, offlineShell } from '@/src/platform/offlineShell'
import { Banner } from '../kit/Banner'
import { HomeScreenHint } from '../kit/HomeScreenHint'
import { LoadingProgress } from './LoadingProgress'
import { WipedNotice } from './WipedNotice'

/** Whatever stands between the user and a diary that is whole, current and theirs to edit. */
export function SyncNotices(): ReactNode {
    const { t } = useTranslation()
    const count = useDiaryValue(({ edits }) => edits.filter(({ refusal }) => refusal).length)
    const storageFull = useDiaryValue((state) => state.storageFull)
    const standing = useDiaryValue((_state, diary) => diary.readOnly ?? diary.entitlement.state)
    const { reopensOffline, updateReady } = useSyncExternalStore(offlineShell.subscribe, offlineShell.get)
    const review = { label: t('sync.review'), onPress: () => router.push('/attention') }
    const plans = { label: t('sync.plans'), onPress: () => router.push('/settings/subscription') }
    const newFirm = { label: t('sync.newFirm'), onPress: () => router.push('/new-firm') }
    return (
        <>
            {count > 0 && <Banner tone="error" message={t('sync.attentionCount', { count })} action={review} />}
            {standing === 'expired' && <Banner tone="warning" message={t('sync.expired')} action={plans} />}
            {standing === 'past_due' && <Banner tone="warning" message={t('sync.pastDue')} action={plans} />}
            {standing === 'removed' && <Banner tone="warning" message={t('sync.removed')} action={newFirm} />}
            <WipedNotice />
            {storageFull && <Banner tone="warning" message={t('sync.storageFull')} />}
            {reopensOffline === false && <Banner tone="warning" message={t('sync.noOfflineReload')} />}
            {updateReady && (
                <Banner message={t('sync.updateReady')} action={{ label: t('sync.update'), onPress: applyUpdate }} />
            )}
            <HomeScreenHint />
            <LoadingProgress />
        </>
    )
}
