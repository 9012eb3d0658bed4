import type { BrowserContext, BrowserContextOptions, Page } from 'playwright-core'
import { vi } from 'vitest'
import { runningChromium } from './chromium'

// Compiling the app takes longer than most tests do. So a test's tab is wiped, and lent to the next test that asks for
// the same device and address.

interface Tab {
    page: Page
    context: BrowserContext
    /** Uncaught errors, breaches of the content security policy and requests to other origins. */
    faults: string[]
    devtools(method: string, parameters?: object): Promise<void>
}

const spareTabs = new Map<string, Tab[]>()
const serviceWorkerGates = new WeakMap<BrowserContext, { wanted: Promise<unknown>; open(value?: unknown): void }>()

function watchForFaults(context: BrowserContext, origin: string): string[] {
    const faults: string[] = []
    context.on('weberror', (failure) => faults.push(failure.error().stack || failure.error().message))
    context.on('console', (message) => {
        // What a timer throws under a set clock, or a screen while drawing, reaches only the console.
        const thrown = message.type() === 'error' && /^\w*Error: /.test(message.text())
        if (thrown || message.text().includes('Content Security Policy')) faults.push(message.text())
    })
    context.on('request', (request) => {
        const url = new URL(request.url())
        if (url.protocol.startsWith('http') && url.origin !== origin) faults.push(`Request to ${url}`)
    })
    return faults
}

/** Storing the app costs more than most tests do, so the service worker waits for `allowServiceWorker`. */
async function holdServiceWorker(context: BrowserContext): Promise<void> {
    await context.exposeFunction('serviceWorkerIsWanted', () => serviceWorkerGates.get(context).wanted)
    await context.addInitScript(`if (navigator.serviceWorker) {
        const register = navigator.serviceWorker.register.bind(navigator.serviceWorker)
        navigator.serviceWorker.register = (url) => serviceWorkerIsWanted().then(() => register(url))
    }`)
}

export function allowServiceWorker(context: BrowserContext): void {
    serviceWorkerGates.get(context).open()
}

async function newTab(options: BrowserContextOptions): Promise<Tab> {
    const context = await (await runningChromium(options.permissions)).newContext(options)
    context.setDefaultTimeout(30_000)
    const faults = watchForFaults(context, options.baseURL)
    await holdServiceWorker(context)
    const page = await context.newPage()

    // The session ends at once, as an open one would tell an offline page that reloads that it is online.
    const openDevtools = context.newCDPSession.bind(context)
    async function devtools(method, parameters) {
        const session = await openDevtools(page)
        await session.send(method, parameters).finally(() => session.detach())
    }
    // The files that an earlier test loaded must not stand in for those that the app has to store.
    const setOffline = context.setOffline.bind(context)
    context.setOffline = async (offline) => {
        if (offline && !page.isClosed()) await devtools('Network.clearBrowserCache')
        await setOffline(offline)
    }
    return { page, context, faults, devtools }
}

const LISTENING = ['on', 'once', 'route', 'routeWebSocket', 'addInitScript', 'exposeFunction', 'exposeBinding']
const SETTINGS = ['setDefaultTimeout', 'setExtraHTTPHeaders']
const STOPPING_CLOCK = ['pauseAt', 'setFixedTime']
const MOVING_CLOCK = ['install', 'fastForward', 'runFor', 'resume', 'setSystemTime']

/** Gives a function that says whether the test has changed the tab in a way that wiping does not undo. */
function watchForLastingChanges({ page, context }: Tab, hasClock: boolean): () => boolean {
    const spies = [
        [page, [...LISTENING, ...SETTINGS, 'setViewportSize', 'emulateMedia']],
        [context, [...LISTENING, ...SETTINGS, 'newCDPSession', 'grantPermissions', 'clearPermissions']],
        [context.clock, hasClock ? STOPPING_CLOCK : [...STOPPING_CLOCK, ...MOVING_CLOCK]],
    ].flatMap(([target, methods]) => methods.map((method) => vi.spyOn(target, method)))
    // A second page, such as a pop-up, would go on running the app.
    return () => context.pages().length > 1 || spies.some((spy) => spy.mock.calls.length > 0)
}

async function wipe({ page, context, devtools }: Tab): Promise<void> {
    await context.setOffline(false)
    await page.mouse.move(0, 0)
    // A page of the same origin keeps the process, and with it the compiled code.
    await page.goto('/api/health')
    await devtools('Storage.clearDataForOrigin', { origin: new URL(page.url()).origin, storageTypes: 'all' })
    await devtools('Page.resetNavigationHistory')
}

/** A tab with empty storage and history. With `now`, its clock starts at that instant. */
export async function borrowTab(options: BrowserContextOptions, now?: string) {
    const kind = JSON.stringify([options, Boolean(now)])
    const tab = spareTabs.get(kind)?.pop() ?? (await newTab(options))
    const gate = {}
    gate.wanted = new Promise((open) => Object.assign(gate, { open }))
    serviceWorkerGates.set(tab.context, gate)
    tab.faults.length = 0
    if (now) await tab.context.clock.install({ time: new Date(now) })
    const isChanged = watchForLastingChanges(tab, Boolean(now))

    /** A test that has failed may still be at work in the tab. */
    async function giveBack(failed: boolean): Promise<void> {
        if (failed || isChanged()) return tab.context.close()
        await wipe(tab).then(
            () => spareTabs.set(kind, [...(spareTabs.get(kind) ?? []), tab]),
            // The test has closed the tab or its server.
            () => tab.context.close(),
        )
    }
    return { ...tab, giveBack }
}
