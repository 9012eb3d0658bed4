import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyLine } from '@/src/modules/kit/EmptyLine'
import { Page } from '@/src/modules/kit/Page'

export function MissingScreen(): ReactNode {
    const { t } = useTranslation()
    return (
        <Page title={t('shell.missingTitle')}>
            <EmptyLine
                message={t('shell.missingMessage')}
                action={{ label: t('shell.goToToday'), onPress: () => router.replace('/') }}
            />
        </Page>
    )
}
