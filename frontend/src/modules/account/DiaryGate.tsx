import { Redirect } from 'expo-router'
import { type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { size } from '@/src/constants/metrics'
import { DiaryContext, useDiary, useDiaryValue, useSessionState } from '@/src/data/hooks/useDiary'
import { prepareOfflineShell } from '@/src/platform/offlineShell'
import { EmptyLine } from '../kit/EmptyLine'
import { Page } from '../kit/Page'
import { Spinner } from '../kit/Spinner'
import { useReminders } from '../reminders/useReminders'
import { LoadingProgress } from '../sync/LoadingProgress'
import { WipedNotice } from '../sync/WipedNotice'
import { Unstarted } from './Unstarted'

/** Half a diary would read as a day without hearings, so nothing shows until the current rows are here. */
function WhenUsable({ children }: { children: ReactNode }): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const usable = useDiaryValue((state) => state.usable)
    const reachable = useDiaryValue((state) => state.reachable)
    const syncing = useDiaryValue((state) => !state.usable && state.syncing)
    useReminders(diary)
    useEffect(() => {
        if (usable) prepareOfflineShell()
    }, [usable])
    if (usable) return children
    const retry = { label: t('sync.tryAgain'), busy: syncing, onPress: () => void diary.sync() }
    return (
        <Page title={t('kit.appName')} maxWidth={size.dialog}>
            <WipedNotice />
            {reachable ? <Spinner /> : <EmptyLine message={t('sync.firstSyncOffline')} action={retry} />}
            <LoadingProgress />
        </Page>
    )
}

/** Lets through a signed-in user with a firm, and sends anyone else to the step that they lack. */
export function DiaryGate({ children }: { children: ReactNode }): ReactNode {
    const { started, account, diary } = useSessionState()
    if (!started) return <Unstarted />
    if (!diary) return <Redirect href={account ? '/new-firm' : '/sign-in'} />
    return (
        <DiaryContext key={`${diary.userId}/${diary.firm.id}`} value={diary}>
            <WhenUsable>{children}</WhenUsable>
        </DiaryContext>
    )
}
