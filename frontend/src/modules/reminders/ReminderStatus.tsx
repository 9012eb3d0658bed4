import { clockTime, shortDate } from '@advocate-diary/domain/dates/display'
import { openSettings, sendIntent } from 'expo-linking'
import { type ReactNode, useSyncExternalStore } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import { useDiary } from '@/src/data/hooks/useDiary'
import { useToday } from '@/src/data/hooks/useToday'
import type { Permission } from '@/src/platform/notice'
import { notifier } from '@/src/platform/notifier'
import { type Action, ActionButton } from '../kit/ActionButton'
import { ask } from '../kit/ask'
import { Group } from '../kit/Group'
import { Row } from '../kit/Row'
import { useSave } from '../sync/useSave'
import { askPermission, usePermission } from './permission'
import { coverage, reconcileReminders, TEST_ID } from './reconcile'

/** Android's API levels. From 12 the user may withdraw exact alarms, and from 14 must first grant them. */
const ANDROID_12 = 31
const ANDROID_14 = 34

function Cure(action: Action): ReactNode {
    return <ActionButton kind="text" {...action} />
}

function PermissionRow({ permission }: { permission: Permission }): ReactNode {
    const { t } = useTranslation()
    // A page can neither ask again nor open the browser's settings.
    const explain = (): void =>
        void ask({
            title: t('reminders.allow'),
            message: t('reminders.unblock'),
            choices: [],
            cancelLabel: t('kit.close'),
        })
    const cures = {
        granted: null,
        undetermined: <Cure label={t('reminders.allow')} onPress={askPermission} />,
        denied: (
            <Cure label={t('reminders.openSettings')} onPress={notifier.worksWhenClosed ? openSettings : explain} />
        ),
    }
    return (
        <Row
            label={t('reminders.permission')}
            detail={t(`reminders.permission.${permission}`)}
            tone={permission === 'granted' ? 'text' : 'warning'}
            trailing={cures[permission]}
        />
    )
}

/** The notifications library cannot read this permission, so the row says what Android does unless told otherwise. */
function ExactAlarmsRow({ level }: { level: number }): ReactNode {
    const { t } = useTranslation()
    const open = (): Promise<void> => sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(openSettings)
    return (
        <Row
            label={t('reminders.exact')}
            detail={t(level >= ANDROID_14 ? 'reminders.exact.offAtFirst' : 'reminders.exact.onAtFirst')}
            trailing={<Cure label={t('reminders.exact.check')} onPress={open} />}
        />
    )
}

/** Whether reminders will come on this device, and a cure for each reason why not. */
export function ReminderStatus(): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const today = useToday()
    const permission = usePermission()
    const { save } = useSave()
    const { nextDay, nextTime, lastDay, more, failed } = useSyncExternalStore(coverage.subscribe, coverage.get)
    // A browser without the permission still reminds inside the page.
    const silenced = notifier.worksWhenClosed && permission !== 'granted'
    const working = !silenced && !failed
    const next = nextDay && nextTime && `${shortDate(nextDay, today)}, ${clockTime(nextTime)}`
    const sendTest = (): Promise<void> =>
        notifier.schedule({
            id: TEST_ID,
            at: Date.now(),
            day: today,
            title: t('reminders.test.title'),
            body: t('reminders.test.body'),
        })
    const retry = <Cure label={t('reminders.retry')} onPress={() => save(() => reconcileReminders(diary, notifier))} />
    return (
        <Group heading={t('reminders.here')} footnote={notifier.worksWhenClosed ? undefined : t('reminders.webOnly')}>
            {permission && <PermissionRow permission={permission} />}
            {Platform.OS === 'android' && Platform.Version >= ANDROID_12 && <ExactAlarmsRow level={Platform.Version} />}
            {failed && !silenced && <Row label={t('reminders.failed')} tone="error" trailing={retry} />}
            {working && <Row label={t('reminders.next')} value={next || t('reminders.none')} />}
            {working && lastDay && (
                <Row
                    label={t('reminders.lastDay')}
                    value={shortDate(lastDay, today)}
                    detail={more && notifier.worksWhenClosed ? t('reminders.more') : null}
                />
            )}
            <Row label={t('reminders.test')} tone="accent" disabled={silenced} onPress={() => save(sendTest)} />
        </Group>
    )
}
