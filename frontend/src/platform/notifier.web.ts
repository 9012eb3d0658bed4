import { localDate } from '@advocate-diary/domain/dates/days'
import type { Notifier, Permission, TimedNotice } from './notice'

const CHECK_EVERY_MS = 10_000

const pending = new Map<string, TimedNotice>()
const shown: Notification[] = []
let give: ((notice: TimedNotice) => void) | undefined

function permission(): Permission {
    if (!('Notification' in window)) return 'denied'
    return Notification.permission === 'default' ? 'undetermined' : Notification.permission
}

function giveDue(): void {
    for (const notice of pending.values()) {
        if (notice.at > Date.now()) continue
        pending.delete(notice.id)
        // A computer that slept through the day would say "today" of yesterday.
        if (localDate(notice.at) === localDate(Date.now())) give?.(notice)
    }
}

function showOutside({ id, title, body, day }: TimedNotice, onOpened: (day: string) => void): void {
    try {
        // The tag makes one notification of those from several tabs.
        const notification = new Notification(title, { body, tag: id })
        shown.push(notification)
        notification.onclick = () => {
            window.focus()
            onOpened(day)
        }
    } catch {
        // Android's browsers show notifications only through a service worker.
        void navigator.serviceWorker?.ready.then((worker) =>
            worker.showNotification(title, { body, tag: id, data: day }),
        )
    }
}

export const notifier: Notifier = {
    worksWhenClosed: false,
    permission: async () => permission(),
    async askPermission() {
        if ('Notification' in window) await Notification.requestPermission()
        return permission()
    },
    pendingIds: async () => [...pending.keys()],
    async schedule(notice) {
        pending.set(notice.id, notice)
        if (notice.at <= Date.now()) setTimeout(giveDue)
    },
    cancel: async (id) => void pending.delete(id),
    async dismissShown() {
        const worker = await navigator.serviceWorker?.getRegistration()
        for (const notification of [...shown.splice(0), ...((await worker?.getNotifications?.()) ?? [])])
            notification.close()
    },
    listen(onOpened, onDue) {
        give = (notice) => {
            onDue(notice)
            if (permission() === 'granted') showOutside(notice, onOpened)
        }
        const timer = setInterval(giveDue, CHECK_EVERY_MS)
        return () => {
            give = undefined
            clearInterval(timer)
        }
    },
}
