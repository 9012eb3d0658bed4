import { Watched } from '../data/watched'

/** The first screen has the connection to itself for this long. */
const HEAD_START_MS = 1_000
const CHECK_EVERY_MS = 30 * 60_000

export const offlineShell = new Watched<{ reopensOffline: boolean | undefined; updateReady: boolean }>({
    reopensOffline: undefined,
    updateReady: false,
})

// The build writes this tag. The development server has none, and needs no shell.
const build = document.querySelector<HTMLMetaElement>('meta[name="build"]')
const unloadedChunks = new Set(build?.dataset.chunks?.split(' ').filter(Boolean))
// Browsers offer service workers only over HTTPS and on localhost.
const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined
let prepared = false

/** A loaded chunk only defines its modules. The page can then open every screen, whatever becomes of the files. */
function loadChunk(src: string): Promise<void> {
    return new Promise((resolve) => {
        const script = Object.assign(document.createElement('script'), { src, fetchPriority: 'low' })
        script.onload = script.onerror = (event): void => {
            if ((event as Event).type === 'load') unloadedChunks.delete(src)
            script.remove()
            resolve()
        }
        document.head.append(script)
    })
}

/** Stores the newest version for the next start. The open page goes on as it is. */
async function storeNewestVersion(container: ServiceWorkerContainer): Promise<void> {
    const registration = await container.register('/service-worker.js')
    const follow = (): void => {
        const { active, installing, waiting } = registration
        installing?.addEventListener('statechange', follow)
        waiting?.postMessage('take-over')
        if (active || !(installing || waiting)) offlineShell.patch({ reopensOffline: Boolean(active) })
    }
    registration.onupdatefound = follow
    follow()
    await registration.update()
}

/** Reads the page that a reload would get: the stored one if there is a service worker, or else the server's. */
async function noticeNewVersion(): Promise<void> {
    const reply = await fetch('/index.html').catch(() => undefined)
    const next = /name="build" content="(\w+)"/.exec((await reply?.text().catch(() => '')) ?? '')?.[1]
    if (next) offlineShell.patch({ updateReady: next !== build?.content })
}

async function check(): Promise<void> {
    await Promise.all([...unloadedChunks].map(loadChunk))
    if (workers) await storeNewestVersion(workers).catch(() => undefined)
    const stored = await workers?.getRegistration().catch(() => undefined)
    if (!stored?.installing && !stored?.waiting) offlineShell.patch({ reopensOffline: Boolean(stored?.active) })
    await noticeNewVersion()
}

/** Call once the first screen has shown. It never reloads the page: only `applyUpdate` does. */
export function prepareOfflineShell(): void {
    if (prepared || !build) return
    prepared = true
    workers?.addEventListener('controllerchange', noticeNewVersion)
    setTimeout(() => {
        window.addEventListener('online', check)
        document.addEventListener('visibilitychange', () => document.hidden || check())
        setInterval(check, CHECK_EVERY_MS)
        void check()
    }, HEAD_START_MS)
}

export function applyUpdate(): void {
    window.location.reload()
}
