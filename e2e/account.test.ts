import { expect, test } from 'vitest'
import { openDevice, storedForOffline } from './support/browser'
import { openDiary, signIn } from './support/diary'
import { startServer } from './support/server'

const button = (page, name) => page.getByRole('button', { name, exact: true })

test('acceptance check 1: new account', async () => {
    const server = await startServer({ now: '2027-03-10T04:00:00Z' })
    const { page } = await openDevice(server, { now: '2027-03-10T04:00:00Z' })
    await signIn(page, 'New.User@example.com', server)
    await button(page, 'Create firm').click()
    await page.getByText('This is required.').first().waitFor()
    await page.getByRole('textbox', { name: 'Firm name' }).fill('Rao & Rao')
    await button(page, 'Create firm').click()
    await page.getByText('Trial', { exact: true }).waitFor()
    await page.getByText('Fri 9 Apr 2027').waitFor()
    await button(page, 'Continue').click()
    await page.getByText('No hearings today').waitFor()
    expect(await server.db.selectFrom('firms').select(['name', 'countryCode']).execute()).toEqual([
        { name: 'Rao & Rao', countryCode: 'IN' },
    ])
    expect(await server.db.selectFrom('members').select('displayName').execute()).toEqual([
        { displayName: 'Rao & Rao' },
    ])
})

test('a wrong code gets an error at its field and keeps the address', async () => {
    const server = await startServer()
    const { page } = await openDevice(server)
    await page.goto('/cases')
    await page.getByRole('textbox', { name: 'E-mail' }).fill('a@example.com')
    await button(page, 'Send code').click()
    const code = page.getByRole('textbox', { name: 'Code' })
    await code.waitFor()
    await code.fill(server.lastCode('a@example.com') === '000000' ? '111111' : '000000')
    await code.press('Enter')
    await expect.poll(() => code.getAttribute('aria-invalid')).toBe('true')
    expect(await page.getByRole('textbox', { name: 'E-mail' }).inputValue()).toBe('a@example.com')
})

test('the app reloads offline with its waiting edit, and a 401 returns to sign-in without losing it', async () => {
    const { page, context, server, account } = await openDiary()
    await storedForOffline(page)
    await context.setOffline(true)
    await page.getByRole('tab', { name: 'Settings' }).click()
    const dayBefore = page.getByRole('switch', { name: 'Remind me the day before too' })
    await dayBefore.click()
    await page.getByRole('tab', { name: 'Today' }).click()
    await page.getByText('1 pending sync').filter({ visible: true }).waitFor()
    await page.reload()
    await page.getByText('1 pending sync').waitFor()

    await server.db.deleteFrom('tokens').execute()
    await context.setOffline(false)
    await button(page, 'Send code').waitFor()
    await signIn(page, account.user.email, server)
    await expect
        .poll(async () => (await server.db.selectFrom('settings').select('dayBefore').executeTakeFirst()).dayBefore)
        .toBe(0)
})

test('on plain HTTP, Today warns that it could not reopen offline', async () => {
    const { page } = await openDiary({ plainHttp: true })
    await expect.poll(() => page.getByText(/could not reopen without a connection/).count()).toBe(1)
})

/** An open page five minutes before the reminder of today's one hearing. */
async function justBeforeReminder(permissions = undefined) {
    const diary = await openDiary({
        permissions,
        now: '2027-03-10T07:55:00+05:30',
        async seed(api) {
            const court = await api.add('/list-items', { kind: 'court', label: 'Family Court' })
            const matter = await api.add('/cases', { caseNumber: 'OS 7/2027', title: 'Rao v Rao', courtId: court.id })
            await api.add('/hearings', { caseId: matter.id, date: '2027-03-10' })
        },
    })
    await diary.page.getByText(/Rao v Rao/).waitFor()
    await diary.page.clock.runFor(2_000)
    return diary
}

test('an open page reminds at the reminder time, without a party’s name', async () => {
    const { page } = await justBeforeReminder()
    await page.clock.fastForward('05:00')
    await expect.poll(() => page.getByText('In court today: OS 7/2027 in Family Court').count()).toBe(1)
})

test('where only the service worker may notify, as on Android, a tap on the reminder opens its day', async () => {
    const { page, context } = await justBeforeReminder(['notifications'])
    await storedForOffline(page)
    await page.evaluate(() => Object.assign(window, { Notification: { permission: 'granted' } }) && undefined)
    await page.clock.fastForward('05:00')
    // A browser opens a window only for a real tap, so this notes what the worker asks for.
    const tap = async () => {
        const [notification] = await self.registration.getNotifications()
        const opened = []
        self.clients.openWindow = (url) => opened.push(url)
        if (notification) dispatchEvent(Object.assign(new Event('notificationclick'), { notification, waitUntil() {} }))
        return opened
    }
    await expect.poll(() => context.serviceWorkers()[0].evaluate(tap)).toEqual(['/?date=2027-03-10'])
})

test('signing out warns of waiting edits and clears the device', async () => {
    const { page, context } = await openDiary({ path: '/settings' })
    await storedForOffline(page)
    await context.setOffline(true)
    await page.getByRole('switch', { name: 'Remind me the day before too' }).click()
    await button(page, 'Sign out').click()
    await page.getByText('1 edit has not been synced, and will be lost.').waitFor()
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click()
    await button(page, 'Send code').waitFor()
    const storedKeys = () =>
        new Promise((resolve) => {
            indexedDB.open('advocate-diary').onsuccess = ({ target }) => {
                const request = target.result.transaction('advocate-diary').objectStore('advocate-diary').getAllKeys()
                request.onsuccess = () => resolve(request.result)
            }
        })
    await expect.poll(() => page.evaluate(storedKeys)).toEqual([])
})

test('a new user whose firm was made, though the reply was lost, goes on to it', async () => {
    const server = await startServer()
    const { page } = await openDevice(server)
    await signIn(page, 'new@example.com', server)
    await page.route('**/api/firms', (route) => route.fetch().then(() => route.abort()))
    await page.getByRole('textbox', { name: 'Firm name' }).fill('Rao & Rao')
    await button(page, 'Create firm').click()
    await button(page, 'Continue').waitFor()
    expect(await server.db.selectFrom('firms').select('name').execute()).toEqual([{ name: 'Rao & Rao' }])
})

test('a store that will not open says so, and the diary opens once it does', async () => {
    const { page } = await openDiary()
    await page.addInitScript(() => {
        indexedDB.open = () => {
            const request = { error: new DOMException('Internal error opening backing store', 'UnknownError') }
            setTimeout(() => request.onerror())
            return request
        }
    })
    await page.reload()
    await page.getByText(/could not be read/).waitFor()
    await page.evaluate(() => delete indexedDB.open)
    await button(page, 'Try again').click()
    await expect.poll(() => page.getByText('No hearings today').count()).toBe(1)
})
