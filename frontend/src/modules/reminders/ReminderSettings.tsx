import { clockTime } from '@advocate-diary/domain/dates/display'
import { OUTCOME_TIME } from '@advocate-diary/domain/reminders'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { space } from '@/src/constants/metrics'
import { useSessionState } from '@/src/data/hooks/useDiary'
import { useSettings } from '@/src/modules/sync/useSettings'
import { Group } from '../kit/Group'
import { Row } from '../kit/Row'
import { TimeField } from '../kit/TimeField'
import { ReminderStatus } from './ReminderStatus'

export function ReminderSettings(): ReactNode {
    const { t } = useTranslation()
    const { settings, change, disabled } = useSettings()
    const { account } = useSessionState()
    return (
        <>
            <Group heading={t('reminders.title')}>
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
                <Row
                    label={t('reminders.outcomes')}
                    detail={t('reminders.outcomesAt', { time: clockTime(OUTCOME_TIME) })}
                    mark="switch"
                    checked={settings.outcomeReminder}
                    disabled={disabled}
                    onPress={() => change({ outcomeReminder: !settings.outcomeReminder })}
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
            </Group>
            <ReminderStatus />
        </>
    )
}

const styles = StyleSheet.create({ time: { padding: space.gutter } })
