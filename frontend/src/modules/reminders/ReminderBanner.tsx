import { openSettings } from 'expo-linking'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { notifier } from '@/src/platform/notifier'
import { Banner } from '../kit/Banner'
import { usePermission } from './permission'

export function ReminderBanner(): ReactNode {
    const { t } = useTranslation()
    if (usePermission() !== 'denied') return null
    if (!notifier.worksWhenClosed) return <Banner message={t('reminders.deniedInBrowser')} />
    const action = { label: t('reminders.openSettings'), onPress: () => void openSettings() }
    return <Banner tone="warning" message={t('reminders.denied')} action={action} />
}
