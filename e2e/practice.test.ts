import { readFileSync } from 'node:fs'
import JSZip from 'jszip'
import Papa from 'papaparse'
import { expect, test } from 'vitest'
import { openDevice } from './support/browser'
import { recordPatches } from './support/casePage'
import { button, NOW, rowsOf, seedCourtDay } from './support/courtDay'
import { openDiary, signIn } from './support/diary'

const shown = (page, text) => page.getByText(text).filter({ visible: true }).first().waitFor()
const field = (page, name) => page.getByRole('textbox', { name, exact: true })
const confirm = (page, name) => button(page.getByRole('dialog').last(), name).click()

async function exportAll(page) {
    const [download] = await Promise.all([page.waitForEvent('download'), button(page, /^Export all data/).click()])
    const zip = await JSZip.loadAsync(readFileSync(await download.path()))
    return (name) => zip.file(name).async('string')
}

test('acceptance check 7: fees', async () => {
    const { page, api, seeded } = await openDiary({ now: NOW, seed: seedCourtDay, path: '/settings' })
    const toggle = page.getByRole('switch', { name: /^Fee module/ })
    await toggle.click()
    await expect.poll(async () => (await api.get('/settings')).feeModule).toBe(true)
    await page.goto(`/cases/${seeded.cases[0].id}`)
    const enter = async (row, amount) => {
        await button(page, row).click()
        await field(page, 'Amount').fill(amount)
        await confirm(page, 'Save')
    }
    await enter(/^Agreed fee/, '50,000')
    await enter('Add payment', '20,000')
    await shown(page, '₹30,000')
    await enter(/₹20,000$/, '0')
    await shown(page, 'A payment must be more than 0.')
    await field(page, 'Amount').fill('1,50,000')
    await confirm(page, 'Save')
    await shown(page, '₹1,00,000 more than the agreed fee')

    await expect.poll(async () => (await api.get('/fee-payments')).items).toMatchObject([{ amountMinor: 15_000_000 }])
    await api.patch('/settings', { feeModule: false })
    await page.reload()
    await shown(page, 'Rao v. Party 1')
    await page.getByText('Agreed fee', { exact: true }).waitFor({ state: 'detached' })
})

test('a note on the agreed fee does not send the amount, which another device may have changed', async () => {
    const { page, api, seeded } = await openDiary({ now: NOW, seed: seedCourtDay })
    const caseId = seeded.cases[0].id
    await api.patch('/settings', { feeModule: true })
    await api.post('/fee-agreements', { caseId, amountMinor: 100_000, currency: 'INR' })
    await page.goto(`/cases/${caseId}`)
    await button(page, /^Agreed fee.*₹1,000/).click()
    await field(page, 'Notes').fill('Half in advance')
    const patches = recordPatches(page)
    await confirm(page, 'Save')
    await expect.poll(patches).toEqual([{ notes: 'Half in advance' }])
    await expect
        .poll(() => api.get(`/fee-agreements/${caseId}`))
        .toMatchObject({ amountMinor: 100_000, notes: 'Half in advance' })
})

test('acceptance check 8: sharing', async () => {
    const { page, server, seeded } = await openDiary({ now: NOW, seed: seedCourtDay, path: '/settings/firm' })
    await button(page, 'Invite a colleague').click()
    await shown(page, 'but not edit them')
    await field(page, 'E-mail').fill('b@example.com')
    await confirm(page, 'Invite')
    await button(page, 'Remove b@example.com').waitFor()
    const { page: b } = await openDevice(server, { now: NOW })
    await signIn(b, 'b@example.com', server)
    await button(b, 'Join').click()
    await confirm(b, 'Join the firm')
    await b.getByRole('radio', { name: 'Whole firm' }).click()
    await shown(b, 'No hearings today')

    await page.goto(`/cases/${seeded.cases[0].id}`)
    await page.getByRole('switch').click()
    await shown(b, 'Rao v. Party 1')
    expect(await rowsOf(b).count()).toBe(1)
    await button(b, 'Record outcome, OS 1/2027').click()
    await b
        .getByRole('dialog')
        .getByText(/report/)
        .first()
        .waitFor()
    await b.goto('/cases?ownerId=colleagues')
    await b.getByTestId('case-row').click()
    await shown(b, 'Trial on merits')
    expect(await button(b, 'Edit').count()).toBe(0)

    await page.goto('/settings/firm')
    await button(page, 'Remove b').click()
    await confirm(page, 'Remove')
    await shown(page, 'b removed')
    await b.goto('/cases')
    await b.getByTestId('case-row').waitFor({ state: 'detached' })
    await b.getByRole('tab', { name: 'Today' }).click()
    await shown(b, 'You are no longer in this firm.')
})

test('acceptance check 11: export', async () => {
    const notes = '=SUM(A1) "quoted"\nsecond line'
    const seed = async (api) => {
        const { cases } = await seedCourtDay(api)
        const client = await api.add('/clients', { name: 'राम', phone: '+919876543210', notes })
        await api.patch(`/cases/${cases[0].id}`, { clientId: client.id })
    }
    const { page } = await openDiary({ seed, path: '/settings' })
    await page.route('**/api/sync/edits', (route) => route.abort())
    await page.getByRole('switch', { name: /^Fee module/ }).click()
    const file = await exportAll(page)
    const rows = async (name) => Papa.parse(await file(name), { header: true, skipEmptyLines: true }).data
    expect(JSON.parse(await file('cases.json'))).toHaveLength(4)
    expect(await rows('cases.csv')).toContainEqual(
        expect.objectContaining({ caseNumber: 'OS 1/2027', court: 'Saket Court 12', client: 'राम' }),
    )
    expect(await rows('clients.csv')).toMatchObject([{ name: 'राम', phone: "'+919876543210", notes: `'${notes}` }])
    expect(JSON.parse(await file('clients.json'))).toMatchObject([{ phone: '+919876543210', notes }])
    expect(JSON.parse(await file('unsent-edits.json'))).toMatchObject([
        { name: 'updateSettings', input: { feeModule: true } },
    ])
})

test('acceptance check 12: expired plan', async () => {
    const seed = async (api, { server }) => {
        const seeded = await seedCourtDay(api)
        await server.db.updateTable('firms').set({ trialEndsAt: '2027-03-09' }).execute()
        return seeded
    }
    const { page, context, seeded } = await openDiary({ now: NOW, seed })
    await shown(page, 'The subscription has expired')
    expect(await button(page, 'Record outcome, OS 1/2027').isDisabled()).toBe(true)
    await button(page, 'Next day').click()
    expect(await button(page, 'Add a case').isDisabled()).toBe(true)
    await page.goto(`/cases/${seeded.cases[0].id}`)
    expect(await button(page, 'Edit').isDisabled()).toBe(true)
    await page.goto('/settings')
    expect(JSON.parse(await (await exportAll(page))('cases.json'))).toHaveLength(4)

    await button(page, /^Subscription/).click()
    const [plans] = await Promise.all([context.waitForEvent('page'), button(page, 'See plans').click()])
    await button(plans, 'Choose Yearly').click()
    await shown(plans, 'You chose Yearly')
})

test('clients are added, edited and deleted, but not while a case is linked', async () => {
    const { page, api, seeded } = await openDiary({ seed: seedCourtDay, path: '/cases' })
    await button(page, 'Clients').click()
    await button(page, 'New client').click()
    await field(page, 'Name').fill('Asha Rao')
    await field(page, 'Phone').fill('098765 43210')
    await confirm(page, 'Add client')
    await button(page, 'Asha Rao, +91 98765 43210').click()
    await button(page, 'Edit').click()
    await field(page, 'Address').fill('Pune')
    await confirm(page, 'Save')
    await expect
        .poll(async () => (await api.get('/clients')).items)
        .toMatchObject([{ address: 'Pune', phone: '+919876543210' }])

    const linkAndDelete = async (clientId) => {
        await api.patch(`/cases/${seeded.cases[0].id}`, { clientId })
        await page.reload()
        await shown(page, clientId ? 'Rao v. Party 1' : 'No case has this client.')
        await button(page, 'Edit').click()
        await confirm(page, 'Delete client')
    }
    await linkAndDelete((await api.get('/clients')).items[0].id)
    await shown(page, 'This client is linked to OS 1/2027')
    await linkAndDelete(null)
    await shown(page, 'Delete Asha Rao?')
    await confirm(page, 'Delete client')
    await expect.poll(async () => (await api.get('/clients')).items).toEqual([])
})
