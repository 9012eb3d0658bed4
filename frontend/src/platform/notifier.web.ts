import type { Notifier, Permission, TimedNotice } from './notice'

const CHECK_EVERY_MS = 10_000

const pending = new Map<string, TimedNotice>()
let give: ((notice: TimedNotice) => void) | undefined

function permission(): Permission {
    if (!('Notification' in window)) return 'denied'
    return Notification.permission === 'default' ? 'undetermined' : Notification.permission
}

function giveDue(): void {
    for (const notice of pending.values()) {
        if (notice.at > Date.now()) continue
        pending.delete(notice.id)
        give?.(notice)
    }
}

function showOutside({ id, title, body, day }: TimedNotice, onOpened: (day: string) => void): void {
    try {
        // The tag makes one notification of those from several tabs.
        new Notification(title, { body, tag: id }).onclick = () => {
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
    async pendingIds() {
        // One that has just come due would otherwise be cancelled as past.
        giveDue()
        return [...pending.keys()]
    },
    schedule: async (notice) => void pending.set(notice.id, notice),
    cancel: async (id) => void pending.delete(id),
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
