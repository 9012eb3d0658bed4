import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { space } from '@/src/constants/metrics'
import { useSessionState } from '@/src/data/hooks/useDiary'
import { useSettings } from '@/src/modules/sync/useSettings'
import { notifier } from '@/src/platform/notifier'
import { Group } from '../kit/Group'
import { Row } from '../kit/Row'
import { TimeField } from '../kit/TimeField'
import { askPermission, usePermission } from './permission'

export function ReminderSettings(): ReactNode {
    const { t } = useTranslation()
    const { settings, change, disabled } = useSettings()
    const permission = usePermission()
    const { account } = useSessionState()
    return (
        <Group heading={t('reminders.title')} footnote={notifier.worksWhenClosed ? undefined : t('reminders.webOnly')}>
            <View style={styles.time}>
                <TimeField
                    label={t('reminders.time')}
                    value={settings.reminderTime}
                    disabled={disabled}
                    onChange={(reminderTime) => reminderTime && change({ reminderTime })}
                />
            </View>
            <Row
                label={t('reminders.dayBefore')}
                mark="switch"
                checked={settings.dayBefore}
                disabled={disabled}
                onPress={() => change({ dayBefore: !settings.dayBefore })}
            />
            {account?.canSendMail && (
                <Row
                    label={t('reminders.byEmail')}
                    detail={account.user.email}
                    mark="switch"
                    checked={settings.emailReminder}
                    disabled={disabled && !settings.emailReminder}
                    onPress={() => change({ emailReminder: !settings.emailReminder })}
                />
            )}
            {permission === 'undetermined' && (
                <Row label={t('reminders.allow')} tone="accent" onPress={askPermission} />
            )}
        </Group>
    )
}

const styles = StyleSheet.create({ time: { padding: space.gutter } })
