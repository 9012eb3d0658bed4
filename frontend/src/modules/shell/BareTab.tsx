import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Page } from '@/src/modules/kit/Page'

export function BareTab(): ReactNode {
    const { t } = useTranslation()
    return <Page title={t('kit.appName')} />
}
