import { expect, test } from 'vitest'
import { openDevice, storedForOffline } from './support/browser'
import { NOW } from './support/courtDay'
import { openDiary } from './support/diary'
import { startServer } from './support/server'

// Every other file relies on this. Its tests run in order, in a time zone of their own.

const DEVICE = { now: NOW, timeZone: 'Asia/Colombo' }
let used = null

test('a test signs in, stores the app, moves the clock and goes offline', async () => {
    const { page, context } = await openDiary(DEVICE)
    await page.getByRole('tab', { name: 'Settings' }).click()
    await storedForOffline(page)
    await page.clock.setSystemTime('2028-01-01')
    await context.setOffline(true)
    expect(await page.evaluate(() => indexedDB.databases())).toHaveLength(1)
    used = page
})

test('the next test that is lent its tab finds none of that', async ({ skip }) => {
    const server = await startServer()
    skip(!used?.url().startsWith(`${server.url}/`), 'The first test did not run, or its port has been taken')
    const { page } = await openDevice(server, DEVICE)
    expect(page === used).toBe(true)
    await page.reload()
    const found = await page.evaluate(async () => ({
        databases: await indexedDB.databases(),
        caches: await caches.keys(),
        workers: (await navigator.serviceWorker.getRegistrations()).length,
        history: history.length,
        online: navigator.onLine,
        day: new Date().toISOString().slice(0, 10),
    }))
    expect(found).toEqual({ databases: [], caches: [], workers: 0, history: 1, online: true, day: '2027-03-10' })
    await Promise.all([page.context().waitForEvent('page'), page.evaluate(() => void window.open(location.href))])
})

test('a tab that has opened a pop-up is lent no more', async () => {
    const { page, context } = await openDevice(await startServer(), DEVICE)
    expect([page === used, context.pages().length]).toEqual([false, 1])
})
