import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { size } from '@/src/constants/metrics'
import { session } from '@/src/data/device'
import { useSessionState } from '@/src/data/hooks/useDiary'
import { EmptyLine } from '../kit/EmptyLine'
import { Page } from '../kit/Page'

/** Nothing for the moment that reading the store takes, and a way on if that fails. */
export function Unstarted(): ReactNode {
    const { t } = useTranslation()
    if (!useSessionState().unreadable) return null
    const retry = { label: t('shell.tryAgain'), onPress: () => void session.resume() }
    return (
        <Page title={t('kit.appName')} maxWidth={size.dialog}>
            <EmptyLine message={t('shell.unreadable')} action={retry} />
        </Page>
    )
}
