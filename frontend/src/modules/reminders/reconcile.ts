import { localDate } from '@advocate-diary/domain/dates/days'
import { type Reminded, remindedOf, remindersFor } from '@advocate-diary/domain/reminders'
import type { Diary } from '@/src/data/diary'
import { loneTab } from '@/src/data/storage/loneTab'
import type { Notifier, TimedNotice } from '@/src/platform/notice'

// iOS keeps 64 and drops the rest without a word.
const MOST_PENDING = 60

const turns = loneTab()

function ownHearings({ rows, userId }: Diary, today: string): Reminded[] {
    const coming = rows.scheduledHearings().filter(({ date, ownerId }) => date >= today && ownerId === userId)
    return remindedOf(coming, rows)
}

/** The nearest reminders that are still to come. Times are read in the device's time zone as it is now. */
function wantedNotices(diary: Diary, now: number): TimedNotice[] {
    const { settings } = diary
    return remindersFor(ownHearings(diary, localDate(now)), settings)
        .map(({ givenOn, day, title, body }) => {
            const at = new Date(`${givenOn}T${settings.reminderTime}:00`).getTime()
            return { id: `${at}/${day}/${body}`, at, day, title, body }
        })
        .filter(({ at }) => at > now)
        .slice(0, MOST_PENDING)
}

/** Makes the pending notifications the wanted ones. Without a diary, none is wanted. */
export function reconcileReminders(diary: Diary | null, notifier: Notifier): Promise<void> {
    return turns.exclusively('reminders', async () => {
        // An empty copy that is still loading says nothing about the hearings.
        if (diary && !diary.state.get().usable) return
        const pending = new Set(await notifier.pendingIds())
        const wanted = diary ? wantedNotices(diary, Date.now()) : []
        const ids = new Set(wanted.map(({ id }) => id))
        for (const id of pending) if (!ids.has(id)) await notifier.cancel(id)
        for (const notice of wanted) if (!pending.has(notice.id)) await notifier.schedule(notice)
    })
}
