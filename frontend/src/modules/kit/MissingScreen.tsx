import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyLine } from '@/src/modules/kit/EmptyLine'
import { Page } from '@/src/modules/kit/Page'

export function MissingScreen(): ReactNode {
    const { t } = useTranslation()
    return (
        <Page title={t('kit.missingTitle')}>
            <EmptyLine
                message={t('kit.missingMessage')}
                action={{ label: t('kit.goToToday'), onPress: () => router.replace('/') }}
            />
        </Page>
    )
}
