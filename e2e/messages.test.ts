import { expect, test } from 'vitest'
import { screenshot } from './support/browser'
import { button, NOW, seedCourtDay } from './support/courtDay'
import { openDiary } from './support/diary'

async function composing(options = {}) {
    const seed = async (api) => {
        const [matter] = (await seedCourtDay(api)).cases
        const client = await api.add('/clients', { name: 'सीमा Rao', phone: '+919876543210' })
        await api.patch(`/cases/${matter.id}`, { clientId: client.id })
        await options.seed?.(api, matter)
        return { matter, client }
    }
    const diary = await openDiary({ now: NOW, ...options, seed, path: ({ matter }) => `/cases/${matter.id}` })
    const { page } = diary
    await button(page, 'Message client').click()
    return { ...diary, text: page.getByRole('textbox', { name: 'Message', exact: true }), send: button(page, 'Send') }
}

test('acceptance check 9: SMS failure', async () => {
    const { page, server, api, text, send } = await composing()
    const body = await text.inputValue()
    expect(body).toContain('OS 1/2027 (Rao v. Party 1) is on Wednesday, 10 March 2027 in Saket Court 12.')
    await screenshot(page, 'message-compose')
    server.failing.sms = true
    await send.click()
    await button(page, 'Retry').scrollIntoViewIfNeeded()
    await page.getByText('Failed. The SMS gateway refused it').first().waitFor()
    await screenshot(page, 'message-log')
    expect((await api.get('/messages')).items).toMatchObject([{ state: 'failed', body }])
    server.failing.sms = false
    await button(page, 'Retry').click()
    await button(page, 'Retry').waitFor({ state: 'hidden' })
    await expect.poll(() => server.texts).toEqual([{ to: '+919876543210', text: body }])
})

test('a date that another device has moved reaches no client unasked, by Send or by Retry', async () => {
    const { page, server, api, seeded, text, send } = await composing()
    const [hearing] = (await api.get(`/hearings?caseId=${seeded.matter.id}`)).items
    server.failing.sms = true
    await send.click()
    await button(page, 'Retry').waitFor()
    server.failing.sms = false
    await api.patch(`/hearings/${hearing.id}`, { date: '2027-03-17' })
    await button(page, 'Retry').click()
    await page
        .getByRole('dialog', { name: /date has changed/ })
        .getByText('17 March 2027')
        .waitFor()
    await screenshot(page, 'message-outdated')
    await button(page, 'Write a new message').click()
    expect(await text.inputValue()).toContain('17 March 2027')

    await api.patch(`/hearings/${hearing.id}`, { date: '2027-03-24' })
    await send.click()
    await page.getByText('changed while you were writing').first().waitFor()
    await button(page, 'Next hearing').click()
    await send.click()
    await expect.poll(() => server.texts).toMatchObject([{ text: expect.stringContaining('24 March 2027') }])

    await button(page, 'Message client').click()
    await button(page, 'Open in SMS app').click()
    await expect
        .poll(async () => (await api.get('/messages')).items.filter(({ viaDevice }) => viaDevice))
        .toHaveLength(1)
    await page.getByText('Opened in your app').first().waitFor()
    expect(server.texts).toHaveLength(1)
})

test('Send is disabled without an address or past 480 characters', async () => {
    const { page, text, send } = await composing({ size: 'desktop', colorScheme: 'dark' })
    await text.fill('क'.repeat(481))
    await expect.poll(() => send.isDisabled()).toBe(true)
    await text.fill('क'.repeat(480))
    await expect.poll(() => send.isDisabled()).toBe(false)
    await page.getByText('E-mail', { exact: true }).click()
    await page.getByText('This client has no e-mail address.').waitFor()
    await screenshot(page, 'message-desktop')
    expect(await send.isDisabled()).toBe(true)
})

test('a draft survives being offline, goes to the corrected number, and is sent once when its reply is lost', async () => {
    const { page, server, api, seeded, text, send } = await composing()
    await text.fill('Please bring the sale deed.')
    await page.route('**/api/**', (route) => route.abort())
    await api.patch(`/clients/${seeded.client.id}`, { phone: '+919876500000' })
    await send.click()
    await page.getByText('Messaging needs a connection.').first().waitFor()
    await page.unrouteAll()
    await page.route('**/api/messages', (route) => route.fetch().then(() => route.abort()), { times: 1 })
    await send.click()
    await page.getByText('The server cannot be reached.').first().waitFor()
    await send.click()
    await text.waitFor({ state: 'hidden' })
    expect(server.texts).toEqual([{ to: '+919876500000', text: 'Please bring the sale deed.' }])
})

test('the outcome and fee templates give the facts, without the advocate’s notes', async () => {
    const seed = async (api, { id: caseId }) => {
        const [hearing] = (await api.get(`/hearings?caseId=${caseId}`)).items
        await api.post(`/hearings/${hearing.id}/outcome`, { outcome: 'Weak witness', nextDate: '2027-04-01' })
        await api.patch('/settings', { feeModule: true })
        await api.post('/fee-agreements', { caseId, amountMinor: 15_000_000, currency: 'INR' })
        await api.add('/fee-payments', { caseId, amountMinor: 2_000_000, receivedOn: '2027-03-01' })
    }
    const { page, text } = await composing({ seed })
    await button(page, 'Outcome').click()
    await expect
        .poll(() => text.inputValue())
        .toContain('10 March 2027. The next hearing is on Thursday, 1 April 2027.')
    expect(await text.inputValue()).not.toContain('Weak witness')
    await button(page, 'Fee reminder').click()
    await expect.poll(() => text.inputValue()).toContain('₹1,30,000')
})

test('reminders by e-mail are off until they are switched on in Settings', async () => {
    const { page, api } = await openDiary({ path: '/settings' })
    expect((await api.get('/settings')).emailReminder).toBe(false)
    await page.getByRole('switch', { name: 'Remind me by e-mail too' }).click()
    await expect.poll(async () => (await api.get('/settings')).emailReminder).toBe(true)
})

test('a client is not told that the date is awaited when it was given and has passed', async () => {
    const seed = async (api, { id: caseId }) => {
        const [hearing] = (await api.get(`/hearings?caseId=${caseId}`)).items
        await api.patch(`/hearings/${hearing.id}`, { date: '2027-02-01' })
        await api.post(`/hearings/${hearing.id}/outcome`, { nextDate: '2027-03-01' })
    }
    const { text } = await composing({ seed })
    expect(await text.inputValue()).toBe('')
})
