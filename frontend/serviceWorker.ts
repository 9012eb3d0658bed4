// Keeps one whole version of the web app, so that it opens with no connection.
import { clientsClaim } from 'workbox-core'
import { createHandlerBoundToURL, type PrecacheEntry, precacheAndRoute } from 'workbox-precaching'
import { NavigationRoute, registerRoute } from 'workbox-routing'

/** The version's files, filled in by the build. */
declare const PRECACHE: PrecacheEntry[]
declare function skipWaiting(): Promise<void>

const SERVER_PAGES = /^\/(api|plan)([/?]|$)/

precacheAndRoute(PRECACHE)
registerRoute(new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist: [SERVER_PAGES] }))
clientsClaim()

// Taking over drops the old version's files, so an open page says when it no longer needs them.
addEventListener('message', ({ data }) => data === 'take-over' && skipWaiting())
