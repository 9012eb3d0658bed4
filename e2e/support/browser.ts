import type { Page } from 'playwright-core'
import { expect, onTestFinished } from 'vitest'
import { PLAIN_HTTP_HOST } from './chromium'
import { allowServiceWorker, borrowTab } from './tabs'

const SIZES = {
    phone: { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true },
    tablet: { viewport: { width: 820, height: 1180 }, hasTouch: true },
    desktop: { viewport: { width: 1280, height: 800 } },
}

export interface DeviceOptions {
    size?: keyof typeof SIZES
    colorScheme?: 'light' | 'dark'
    timeZone?: string
    /** The device's clock starts at this instant and runs on. Move it with `page.clock`. */
    now?: string
    permissions?: string[]
    plainHttp?: boolean
}

/** A browser with its own storage, until the test ends. Paths given to `page.goto` are the server's. */
export async function openDevice(server: { url: string }, options: DeviceOptions = {}) {
    const { size = 'phone', colorScheme = 'light', timeZone = 'Asia/Kolkata', now, permissions, plainHttp } = options
    const address = new URL(server.url)
    if (plainHttp) address.hostname = PLAIN_HTTP_HOST
    const device = { ...SIZES[size], baseURL: address.origin, colorScheme, locale: 'en-IN', timezoneId: timeZone }
    const { page, context, faults, giveBack } = await borrowTab({ ...device, permissions }, now)
    onTestFinished(async ({ task }) => {
        const failed = task.result?.state === 'fail'
        if (failed) {
            const name = `failed-${task.name.replace(/\W+/g, '-').slice(0, 80)}`
            await screenshot(page, name).then(console.error, () => undefined)
        }
        await giveBack(failed)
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
    allowServiceWorker(page.context())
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
