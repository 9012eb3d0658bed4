import type { Page } from 'playwright-core'
import { seedPractice } from '../../demo/seedPractice'
import type { DeviceOptions } from './browser'
import { DAY, NOW } from './courtDay'
import { openDiary } from './diary'
import { seedList } from './listField'
import { fromMenu, row, topButton } from './listScreen'

/** A generated practice with fees on, a deleted case, a colleague invited, and courts that need tidying. */
export function openPractice(device: DeviceOptions, cases = 60) {
    return openDiary({
        ...device,
        now: NOW,
        async seed(api, { server, account }) {
            await seedPractice(server.db, account.firm, { cases, today: DAY })
            await api.patch('/settings', { feeModule: true })
            await api.post('/invitations', { email: 'junior@example.com' })
            const [courtId, , archivedId] = await seedList(api, 'court', [
                { label: 'IX Additional District Judge, Pune', code: 'ADJ IX', note: 'New building, room 21' },
                '9th Additional District Judge, Pune',
                'Fast Track Court',
            ])
            await api.delete(`/list-items/${archivedId}`)
            const client = await api.add('/clients', { name: 'Meera Rao', phone: '+919876543210' })
            const fields = { title: 'Rao v. State', courtId, clientId: client.id }
            const { id } = await api.add('/cases', { ...fields, caseNumber: 'OS 1/2027' })
            await api.add('/hearings', { caseId: id, date: DAY })
            await api.add('/fee-payments', { caseId: id, amountMinor: 500_000, receivedOn: DAY })
            await api.delete(`/cases/${(await api.add('/cases', { ...fields, caseNumber: 'OS 2/2027' })).id}`)
            return id as string
        },
    })
}

/** Opens every signed-in route and the main panels, and calls `look` at each. */
export async function tour(page: Page, caseId: string, look: (name: string) => Promise<void>): Promise<void> {
    const tap = (name: RegExp) => () => page.getByRole('button', { name }).first().click()
    const choose = (name: string) => () => fromMenu(page, name)
    const dialogs = page.locator('[aria-modal]')

    async function visit(path: string, text: string | RegExp) {
        await page.goto(path)
        await page.getByText(text).filter({ visible: true }).first().waitFor()
        await look(path.replace(caseId, 'id'))
    }
    async function open(name: string, press: () => Promise<void>, inside?: () => Promise<void>) {
        const before = await dialogs.count()
        await press()
        await dialogs.nth(before).waitFor()
        await look(name)
        await inside?.()
        await topButton(page, 'Close').click()
        await dialogs.nth(before).waitFor({ state: 'detached' })
    }

    await visit('/settings/lists/court', /\d open case/)
    await open('Add many', choose('Add many'))
    await open('Series', choose('Add a numbered series'))
    await open('Starter items', choose('Add starter items'))
    await page.getByRole('searchbox').fill('Additional District')
    await open(
        'List item',
        () => row(page, 'IX Additional District Judge, Pune').click(),
        () => open('Transfer', tap(/^Transfer open cases/)),
    )
    await fromMenu(page, 'Select')
    await topButton(page, 'Select all').click()
    await look('Selected items')
    await open('Merge', tap(/^Merge$/))
    await visit('/settings/lists/court/reorder', 'Sort A–Z')
    await visit('/settings/lists/court/duplicates', /likely group/)
    await visit('/settings/lists/caseType', /\d open case/)

    await visit('/', 'OS 1/2027')
    await open('Record outcome', tap(/^Record outcome/), () => open('Find', tap(/^Find or add: Stage/)))
    await open('Court not sitting', tap(/not sitting/i))
    await open('Go to a day', tap(/^Go to a day/))
    await visit('/calendar', 'March 2027')
    await visit('/print', 'Hearing List Export')
    await visit('/incomplete', 'Incomplete Entries')
    await visit('/cases', /\d cases/)
    await open('Court filter', tap(/^Court: Any/))
    await visit('/cases/new', 'Case number')
    await open('Choose a client', tap(/^Client, /))
    await visit(`/cases/${caseId}`, 'Rao v. State')
    await open('Message', tap(/^Message/))
    await open('Payment', tap(/^Add payment/))
    await visit(`/cases/${caseId}/edit`, 'Case number')
    await visit('/cases/deleted', 'OS 2/2027')
    await visit('/clients', 'Clients')
    await visit('/attention', 'No edit needs attention')
    await visit('/settings/firm', 'junior@example.com')
    await visit('/settings/subscription', 'Trial ends')
    await visit('/settings/closed-days', 'Closed days')
    await visit('/settings/lists/complex', 'City Civil')
    await visit('/settings/devices', 'This device')
    await visit('/cases/import', 'Choose file')
    await visit('/settings', 'Appearance')
    await visit('/welcome', 'Continue')
    await visit('/nowhere', 'Page not found')
}
