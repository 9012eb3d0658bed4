import { type Browser, type BrowserContext, chromium, type Page } from 'playwright-core'
import { expect, onTestFinished } from 'vitest'
import { findChromium, findHeadlessShell } from '../../scripts/chromium'

const SIZES = {
    phone: { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true },
    tablet: { viewport: { width: 820, height: 1180 }, hasTouch: true },
    desktop: { viewport: { width: 1280, height: 800 } },
}

/** Reaches the loopback server under a name that the browser does not trust, as on an office network. */
const PLAIN_HTTP_HOST = 'office.test'

export interface DeviceOptions {
    size?: keyof typeof SIZES
    colorScheme?: 'light' | 'dark'
    timeZone?: string
    /** The device's clock starts at this instant and runs on. Move it with `page.clock`. */
    now?: string
    permissions?: string[]
    plainHttp?: boolean
}

/** A test's page lives for seconds, which repays neither more processes nor the slowest compiler. */
const THRIFTY = [
    '--disable-gpu',
    '--in-process-gpu',
    '--enable-features=NetworkServiceInProcess2',
    '--js-flags=--no-turbofan --single-threaded-gc',
]

const browsers = new Map<string, Promise<Browser>>()

function browserAt(executablePath: string): Promise<Browser> {
    const args = [`--host-resolver-rules=MAP ${PLAIN_HTTP_HOST} 127.0.0.1`, '--no-proxy-server', ...THRIFTY]
    if (!browsers.has(executablePath)) browsers.set(executablePath, chromium.launch({ executablePath, args }))
    return browsers.get(executablePath)
}

export async function closeBrowser(): Promise<void> {
    for (const browser of browsers.values()) await (await browser).close()
    browsers.clear()
}

/** Collects uncaught errors, breaches of the content security policy and requests to other origins. */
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

const storeApp = new WeakMap<BrowserContext, (value?: unknown) => void>()

/** Storing the app costs more than most tests do, so the service worker waits until `storedForOffline` asks for it. */
async function holdServiceWorker(context: BrowserContext): Promise<void> {
    const wanted = new Promise((resolve) => storeApp.set(context, resolve))
    await context.exposeFunction('serviceWorkerIsWanted', () => wanted)
    await context.addInitScript(`if (navigator.serviceWorker) {
        const register = navigator.serviceWorker.register.bind(navigator.serviceWorker)
        navigator.serviceWorker.register = (url) => serviceWorkerIsWanted().then(() => register(url))
    }`)
}

/** A browser with its own storage, closed when the test ends. Paths given to `page.goto` are the server's. */
export async function openDevice(server: { url: string }, options: DeviceOptions = {}) {
    const { size = 'phone', colorScheme = 'light', timeZone = 'Asia/Kolkata', now, permissions, plainHttp } = options
    const address = new URL(server.url)
    if (plainHttp) address.hostname = PLAIN_HTTP_HOST
    // The headless shell has no notifications.
    const browser = await browserAt(permissions?.includes('notifications') ? findChromium() : findHeadlessShell())
    const context = await browser.newContext({
        ...SIZES[size],
        baseURL: address.origin,
        colorScheme,
        locale: 'en-IN',
        timezoneId: timeZone,
        permissions,
    })
    context.setDefaultTimeout(30_000)
    const faults = watchForFaults(context, address.origin)
    await holdServiceWorker(context)
    if (now) await context.clock.install({ time: new Date(now) })
    const page = await context.newPage()
    onTestFinished(async ({ task }) => {
        if (task.result?.state === 'fail') {
            const name = `failed-${task.name.replace(/\W+/g, '-').slice(0, 80)}`
            await screenshot(page, name).then(console.error, () => undefined)
        }
        await context.close()
        expect(faults, 'faults in the page').toEqual([])
    })
    return { page, context }
}

/** Saves a picture of the page under .cache/screenshots, and gives its path. */
export async function screenshot(page: Page, name: string): Promise<string> {
    const path = `.cache/screenshots/${name}.png`
    await page.screenshot({ path, animations: 'disabled' })
    return path
}

/** Waits until the app is stored, so that the page can be reloaded with no connection. */
export async function storedForOffline(page: Page): Promise<void> {
    storeApp.get(page.context())()
    await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated')
}

/** Puts a finger down at a point, moves it down the screen (up if `distance` is negative), and lifts it. */
export async function swipe(page: Page, { x, y }: { x: number; y: number }, distance: number): Promise<void> {
    const steps = 20
    const touch = await page.context().newCDPSession(page)
    await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] })
    for (let step = 1; step <= steps; step++) {
        const touchPoints = [{ x, y: y + (distance * step) / steps }]
        await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints })
    }
    await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
}
