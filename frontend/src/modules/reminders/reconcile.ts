import { localDate } from '@advocate-diary/domain/dates/days'
import { openDeadlines } from '@advocate-diary/domain/deadlines'
import { type Reminder, remindersFor } from '@advocate-diary/domain/reminders'
import type { Diary } from '@/src/data/diary'
import { loneTab } from '@/src/data/storage/loneTab'
import { Watched } from '@/src/data/watched'
import type { Notifier, TimedNotice } from '@/src/platform/notice'

// iOS keeps 64 and drops the rest without a word.
const MOST_PENDING = 60

export const TEST_ID = 'test'

type Timed = Reminder & TimedNotice

interface Coverage {
    nextDay?: string
    nextTime?: string
    /** The last day that has its own reminder set. */
    lastDay?: string
    /** Whether later reminders wait for room. */
    more?: boolean
    /** Whether the system refused the last try. */
    failed?: boolean
}

/** What this device has set. */
export const coverage = new Watched<Coverage>({})

const turns = loneTab()

/** Android goes on listing a reminder whose alarm a force stop has cleared, so only these are known to be set. */
const armed = new Set<string>()

/** Has every reminder set again at the next turn. Android makes an alarm exact or not as it is set. */
export function distrustAlarms(): void {
    armed.clear()
}

/** A reminder's id without its words. */
function slotOf(id: string): string {
    return id.split('/', 2).join('/')
}

/** The reminders of today and later. Times are read in the device's time zone as it is now. */
function timedReminders({ rows, userId, settings }: Diary, now: number): Timed[] {
    const agenda = {
        rows,
        userId,
        settings,
        scheduled: rows.scheduledHearings(),
        deadlines: openDeadlines(rows, userId),
    }
    return remindersFor(agenda, localDate(now)).map((reminder) => {
        const at = new Date(`${reminder.givenOn}T${reminder.time}:00`).getTime()
        return { ...reminder, at, id: `${at}/${reminder.day} ${reminder.about}/${reminder.body}` }
    })
}

async function setPending(diary: Diary | null, notifier: Notifier): Promise<void> {
    const pending = new Set(await notifier.pendingIds())
    const now = Date.now()
    const slots = new Set([...pending].map(slotOf))
    // Android may give a reminder late, so one that is due and still listed is still wanted.
    const coming = (diary ? timedReminders(diary, now) : []).filter(({ id, at }) => at > now || slots.has(slotOf(id)))
    const wanted = coming.slice(0, MOST_PENDING)
    const kept = new Set([TEST_ID, ...wanted.map(({ id }) => id)])
    for (const id of pending) if (!kept.has(id)) await notifier.cancel(id)
    for (const notice of wanted) {
        if (!pending.has(notice.id) || !armed.has(notice.id)) await notifier.schedule(notice)
        armed.add(notice.id)
    }
    coverage.patch({
        nextDay: wanted[0]?.givenOn,
        nextTime: wanted[0]?.time,
        lastDay: wanted.filter(({ day, givenOn }) => day === givenOn).at(-1)?.day,
        more: coming.length > wanted.length,
        failed: false,
    })
}

/** Makes the pending notifications the wanted ones. Without a diary, none is wanted, and none stays on show. */
export function reconcileReminders(diary: Diary | null, notifier: Notifier): Promise<void> {
    return turns.exclusively('reminders', async () => {
        // An empty copy that is still loading says nothing about the hearings.
        if (diary && !diary.state.get().usable) return
        await setPending(diary, notifier).catch((error: unknown) => {
            coverage.patch({ failed: true })
            throw error
        })
        if (!diary) await notifier.dismissShown()
    })
}
