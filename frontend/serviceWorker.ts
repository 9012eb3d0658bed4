// Keeps one whole version of the web app, so that it opens with no connection.
import { clientsClaim } from 'workbox-core'
import { createHandlerBoundToURL, type PrecacheEntry, precacheAndRoute } from 'workbox-precaching'
import { NavigationRoute, registerRoute } from 'workbox-routing'

/** The version's files, filled in by the build. */
declare const PRECACHE: PrecacheEntry[]
declare function skipWaiting(): Promise<void>
declare const clients: { openWindow(url: string): Promise<unknown> }

interface NotificationTap extends Event {
    notification: Notification
    waitUntil(work: Promise<unknown>): void
}

const SERVER_PAGES = /^\/api([/?]|$)/

precacheAndRoute(PRECACHE)
registerRoute(new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist: [SERVER_PAGES] }))
clientsClaim()

// Taking over drops the old version's files, so an open page says when it no longer needs them.
addEventListener('message', ({ data }) => data === 'take-over' && skipWaiting())

// Android's browsers give a tap on a reminder to this worker, and not to the page. Its data is the day to open.
addEventListener('notificationclick', (event) => {
    const tap = event as NotificationTap
    tap.notification.close()
    tap.waitUntil(clients.openWindow(`/?date=${tap.notification.data}`))
})
