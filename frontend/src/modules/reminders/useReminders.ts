import { router } from 'expo-router'
import { useEffect } from 'react'
import { AppState } from 'react-native'
import type { Diary } from '@/src/data/diary'
import { i18n } from '@/src/locales/i18n'
import type { TimedNotice } from '@/src/platform/notice'
import { notifier } from '@/src/platform/notifier'
import { notify } from '../kit/notify'
import { askPermission, readPermission } from './permission'
import { distrustAlarms, reconcileReminders } from './reconcile'

// A run of edits is reconciled once, after the screen has drawn.
const SETTLE_MS = 300

function openDay(date: string): void {
    router.navigate({ pathname: '/', params: { date } })
}

function showInApp({ title, body, day }: TimedNotice): void {
    const action = { label: i18n.t('reminders.open'), onPress: () => openDay(day) }
    notify(i18n.t('reminders.notice', { title, body }), { tone: 'info', action })
}

async function refresh(diary: Diary): Promise<void> {
    const { rows } = diary
    // A phone is asked once there is something to remind of. A browser may be asked only from a tap.
    const due = notifier.worksWhenClosed && rows.scheduledHearings().length + rows.all('deadlines').length > 0
    if ((await readPermission()) === 'undetermined' && due) await askPermission()
    await reconcileReminders(diary, notifier)
}

/** Keeps this device's reminders in step with the diary: at a start, and after each change and sync. */
export function useReminders(diary: Diary): void {
    useEffect(() => {
        let timer: ReturnType<typeof setTimeout> | undefined
        const soon = (): void => {
            timer ??= setTimeout(() => {
                timer = undefined
                // The system may refuse to schedule. Settings says so, and the next sync tries again.
                refresh(diary).catch(() => undefined)
            }, SETTLE_MS)
        }
        distrustAlarms()
        soon()
        const stopWatching = diary.state.subscribe(soon)
        const stopListening = notifier.listen(openDay, showInApp)
        const foreground = AppState.addEventListener('change', (state) => {
            // The user may be back from allowing exact alarms.
            if (state === 'active') distrustAlarms()
            refresh(diary).catch(() => undefined)
        })
        return () => {
            clearTimeout(timer)
            stopWatching()
            stopListening()
            foreground.remove()
        }
    }, [diary])
}
