import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { session } from '@/src/data/device'
import { useSessionState } from '@/src/data/hooks/useDiary'
import { Banner } from '../kit/Banner'
import { reportFailure } from './useSave'

export function WipedNotice(): ReactNode {
    const { t } = useTranslation()
    if (!useSessionState().wiped) return null
    const dismiss = { label: t('sync.wipedSeen'), onPress: () => void session.dismissWiped().catch(reportFailure) }
    return <Banner tone="warning" message={t('sync.wiped')} action={dismiss} />
}
