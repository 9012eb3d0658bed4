import { expect, test } from 'vitest'
import { openDevice, storedForOffline } from './support/browser'
import { button, giveAWeek, NOW, seedCourtDay } from './support/courtDay'
import { openDiary, signIn } from './support/diary'
import { field, shown } from './support/listScreen'
import { startServer } from './support/server'

const spinnerIn = (control) => control.locator('[role=progressbar]')

test('a request without an answer gets a spinner after 400 ms, and ends in words that a new try clears', async () => {
    const server = await startServer({ now: NOW })
    const { page, context } = await openDevice(server, { now: NOW })
    await context.route('**/api/auth/code', () => undefined, { times: 1 })
    await page.goto('/sign-in')
    await field(page, 'E-mail').fill('advocate@example.com')
    await page.clock.pauseAt('2027-03-10T11:00:00+05:30')
    const send = button(page, 'Send code')
    await send.click()
    await page.clock.runFor(399)
    expect([await send.getAttribute('aria-busy'), await spinnerIn(send).count()]).toEqual(['true', 0])
    await page.clock.runFor(1)
    await spinnerIn(send).waitFor()

    const failure = page.getByText('The server cannot be reached')
    await page.clock.runFor(14_599)
    expect(await failure.count()).toBe(0)
    await page.clock.resume()
    await failure.waitFor()
    await send.click()
    await field(page, 'Code').waitFor()
    expect(await failure.count()).toBe(0)
})

test('Try again shows that it is trying, on a device that has no diary yet', async () => {
    const server = await startServer()
    await server.register('advocate@example.com')
    const { page, context } = await openDevice(server)
    await context.route('**/api/sync*', (route) => route.abort())
    await signIn(page, 'advocate@example.com', server)
    const retry = button(page, 'Try again')
    await retry.waitFor()
    await context.route('**/api/sync*', () => undefined)
    await retry.click()
    await spinnerIn(retry).waitFor()
})

test('the pending chip keeps to one line of a small phone on any day, and answers a tap without signal', async () => {
    const { page, context } = await openDiary({ now: NOW, seed: seedCourtDay })
    await page.setViewportSize({ width: 360, height: 640 })
    await storedForOffline(page)
    await context.setOffline(true)
    await giveAWeek(page, 1)
    const chip = button(page, '1 pending sync')
    const { y } = await chip.boundingBox()
    await page.goto('/?date=2027-03-24')
    await button(page, 'Back to today').waitFor()
    expect((await chip.boundingBox()).y).toBe(y)
    await chip.click()
    await shown(page, 'No connection. Your edits are kept on this device')
})
