import { randomUUID } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import { describe, expect, it } from 'vitest'
import { openDevice, storedForOffline, swipe } from './support/browser'
import { signIn } from './support/diary'
import {
    topButton as button,
    field,
    fromMenu,
    labelsOnServer,
    openCourts,
    panel,
    row,
    rowsOn,
    shown,
    undo,
} from './support/listScreen'

describe('8. Edit', () => {
    it('saves every field offline, shows the rename on the case, and finds it by alias', async () => {
        const { page, context, api, ids } = await openCourts(['Fam Crt', 'High Court'], [{ court: 0 }])
        await row(page, 'Fam Crt').click()
        await storedForOffline(page)
        await context.setOffline(true)
        await field(page, 'Label').fill('Family Court, Pune')
        await field(page, 'Short code').fill('FC')
        await field(page, 'Group').fill('Family')
        await field(page, 'Note').fill('Room 4')
        await field(page, 'Aliases').fill('Kutumb Nyayalaya\n\nकुटुंब न्यायालय ')
        await button(page, 'Save').click()
        await page.getByRole('searchbox').fill('kutumb')
        await expect.poll(() => rowsOn(page)).toEqual(['Family Court, Pune, FC · Family · 1 open case, Room 4'])

        await row(page, 'Family Court').click()
        await button(page, '1 open case').click()
        await shown(page, 'Party 0 v. State')
        await shown(page, 'Family Court, Pune')
        await context.setOffline(false)
        await expect
            .poll(() => api.get(`/list-items/${ids[0]}`))
            .toMatchObject({ code: 'FC', note: 'Room 4', aliases: ['Kutumb Nyayalaya', 'कुटुंब न्यायालय'] })
    })

    it('refuses a label with no letter, and offers to merge on a taken one', async () => {
        const { page, api } = await openCourts(['ADJ-II', 'Second ADJ'])
        await row(page, 'Second ADJ').click()
        await field(page, 'Label').fill('...')
        await button(page, 'Save').click()
        await panel(page).getByRole('alert').filter({ hasText: 'A label needs a letter or a digit.' }).first().waitFor()
        await field(page, 'Label').fill('A.D.J. II')
        await button(page, 'Save').click()
        await shown(page, 'That label is taken.')
        await button(page, 'Merge').click()
        await expect.poll(() => labelsOnServer(api)).toEqual(['ADJ-II'])
    })

    it('offers the set-up ways on an empty list, adds an item and exports it', async () => {
        const { page } = await openCourts([])
        await button(page, 'Add a numbered series').waitFor()
        await button(page, 'Add').click()
        await field(page, 'Label').fill('जिला न्यायालय')
        await field(page, 'Label').press('Enter')
        await row(page, 'जिला न्यायालय').waitFor()
        const [download] = await Promise.all([page.waitForEvent('download'), fromMenu(page, 'Export CSV')])
        expect(download.suggestedFilename()).toBe('courts.csv')
        expect(await readFile(await download.path(), 'utf8')).toContain('जिला न्यायालय')
    })
})

describe('9. Reorder', () => {
    const COURTS = ['IX th ADJ', 'Court 10', 'V th ADJ', 'Court 2', 'IV th ADJ']
    const MANY = Array.from({ length: 60 }, (_, n) => `Court ${n + 1}`)

    it('sorts A–Z by number, saves on Done, and undoes', async () => {
        const { page, api } = await openCourts(COURTS)
        await fromMenu(page, 'Reorder')
        await button(page, 'Sort A–Z').click()
        await button(page, 'Done').click()
        await expect
            .poll(() => labelsOnServer(api))
            .toEqual(['IV th ADJ', 'V th ADJ', 'IX th ADJ', 'Court 2', 'Court 10'])
        await undo(page)
        await expect.poll(() => labelsOnServer(api)).toEqual(COURTS)
    })

    it('drags a row by its handle', async () => {
        const { page, api } = await openCourts(['One', 'Two', 'Three', 'Four'], [], { size: 'desktop' })
        await fromMenu(page, 'Reorder')
        const handle = await page.getByTestId('drag-handle').first().boundingBox()
        if (!handle) throw new Error('No handle')
        await page.mouse.move(handle.x + 20, handle.y + 20)
        await page.mouse.down()
        await page.mouse.move(handle.x + 20, handle.y + 20 + 2 * handle.height, { steps: 30 })
        await page.mouse.up()
        await page.getByRole('radio', { name: '3. One' }).waitFor()
        await button(page, 'Done').click()
        await expect.poll(() => labelsOnServer(api)).toEqual(['Two', 'Three', 'One', 'Four'])
    })

    it('drags a row by touch, in a list that scrolls', async () => {
        const { page } = await openCourts(MANY)
        await fromMenu(page, 'Reorder')
        const handle = await page.getByTestId('drag-handle').first().boundingBox()
        if (!handle) throw new Error('No handle')
        await swipe(page, { x: handle.x + 20, y: handle.y + 20 }, 2 * handle.height)
        await page.getByRole('radio', { name: '3. Court 1', exact: true }).waitFor()
    })

    it('scrolls by touch', async () => {
        const { page } = await openCourts(MANY)
        await fromMenu(page, 'Reorder')
        const first = page.getByRole('radio', { name: '1. Court 1', exact: true })
        await first.waitFor()
        await swipe(page, { x: 150, y: 600 }, -300)
        await expect.poll(async () => (await first.boundingBox())?.y).toBeLessThan(0)
    })

    it('moves by buttons on two devices at once, which end with the same order', async () => {
        const { page, context, api, server } = await openCourts(['One', 'Two', 'Three', 'Four'])
        const other = await openDevice(server)
        await signIn(other.page, 'advocate@example.com', server)
        await other.page.goto('/settings/lists/court')
        await fromMenu(page, 'Reorder')
        await page.getByRole('radio', { name: 'One' }).click()
        await context.setOffline(true)
        await button(page, 'Move down').click()
        await button(page, 'Done').click()
        await shown(page, 'Order saved')

        await fromMenu(other.page, 'Reorder')
        await other.page.getByRole('radio', { name: 'Four' }).click()
        await button(other.page, 'Move to top').click()
        await other.page.getByRole('radio', { name: 'Three' }).click()
        await button(other.page, 'Move up').click()
        await button(other.page, 'Done').click()
        const later = ['Four', 'One', 'Three', 'Two']
        await expect.poll(() => labelsOnServer(api)).toEqual(later)
        await context.setOffline(false)
        for (const device of [page, other.page]) {
            await expect.poll(() => rowsOn(device)).toEqual(later.map((label) => `${label}, No cases`))
        }
    })
})

describe('10. Usage', () => {
    it('counts the cases on an item and opens the same ones', async () => {
        const cases = [{ court: 0 }, { court: 0 }, { court: 0, status: 'closed' }, { court: 1 }]
        const { page, server, account } = await openCourts(['High Court', 'Family Court'], cases)
        expect(await page.getByText('Colleagues’ private cases').count(), 'without colleagues').toBe(0)
        await server.addColleague('junior@example.com', account.firm)
        await page.reload()
        await shown(page, 'Colleagues’ private cases are not counted.')
        await row(page, 'High Court, 2 open cases, 1 closed').click()
        await button(page, '2 open cases').click()
        const titles = page.getByText(/^Party \d v\. State$/).filter({ visible: true })
        await expect
            .poll(async () => (await titles.allTextContents()).sort())
            .toEqual(['Party 0 v. State', 'Party 1 v. State'])
    })

    it('archives several, leaves them on their cases and out of the picker, and restores', async () => {
        const { page, api, ids, caseIds } = await openCourts(['One', 'Two', 'Three'], [{ court: 0 }, { court: 2 }])
        await fromMenu(page, 'Select')
        for (const name of ['One', 'Two']) await page.getByRole('checkbox', { name }).click()
        await button(page, 'Archive').click()
        await expect.poll(() => labelsOnServer(api)).toEqual(['Three'])
        expect((await api.get(`/cases/${caseIds[0]}`)).courtId).toBe(ids[0])

        await row(page, 'Three').click()
        await button(page, 'Transfer open cases').click()
        await panel(page).getByRole('option', { name: 'Three' }).waitFor({ state: 'attached' })
        expect(
            await panel(page)
                .getByRole('option', { name: /One|Two/ })
                .count(),
        ).toBe(0)
        await page.reload()

        await page.getByRole('radio', { name: 'Archived (2)' }).click()
        await fromMenu(page, 'Select')
        await button(page, 'Select all').click()
        await button(page, 'Restore').click()
        await expect.poll(() => rowsOn(page)).toEqual(['One, 1 open case', 'Two, No cases', 'Three, 1 open case'])
    })
})

describe('11. Merge', () => {
    it('previews, keeps the merged label finding the keeper, and unmerges under a new label', async () => {
        const { page, api } = await openCourts(['Sessions Court', 'Satra Nyayalaya'], [{ court: 0 }, { court: 1 }])
        await row(page, 'Satra Nyayalaya').click()
        await button(page, 'Merge with another').click()
        await panel(page).getByText('Sessions Court').click()
        await panel(page).getByText('2 open cases').waitFor()
        await button(page, 'Merge').click()
        await page.getByRole('searchbox').fill('satra')
        await expect.poll(() => rowsOn(page)).toEqual(['Sessions Court, 2 open cases'])

        await row(page, 'Sessions Court').click()
        await field(page, 'Label').fill('Satra Nyayalaya')
        await button(page, 'Save').click()
        await row(page, 'Satra Nyayalaya').click()
        await button(page, 'Unmerge Satra Nyayalaya').click()
        await shown(page, 'Give it a new label')
        await field(page, 'Label').fill('Satra Nyayalaya 2')
        await button(page, 'Unmerge').click()
        await expect
            .poll(() => rowsOn(page))
            .toEqual(['Satra Nyayalaya, 1 open case', 'Satra Nyayalaya 2, 1 open case'])
        await expect.poll(() => labelsOnServer(api)).toHaveLength(2)
    })

    it('proposes duplicates, merges only what is confirmed, and undoes', async () => {
        const courts = ['Familly Court', 'Family Court', 'ADJ IV', 'ADJ 4', 'ADJ 5']
        const { page, api } = await openCourts(courts, [{ court: 1 }])
        await fromMenu(page, 'Review duplicates')
        await shown(page, '2 likely groups')
        expect(await page.getByRole('checkbox', { name: 'ADJ 5' }).count()).toBe(0)
        await page.getByRole('button', { name: 'Merge these: Family Court' }).click()
        await button(page, 'Merge').click()
        await shown(page, '1 likely group')
        await undo(page)
        await shown(page, '2 likely groups')
        await page.getByRole('button', { name: 'Merge these: Family Court' }).click()
        await button(page, 'Merge').click()
        await expect.poll(() => labelsOnServer(api)).toEqual(courts.slice(1))
    })
})

describe('12. Transfer', () => {
    it('moves the ticked open cases, then all, while past hearings keep their court', async () => {
        const cases = [{ court: 0 }, { court: 0 }, { court: 0, status: 'closed' }]
        const { page, api, ids, caseIds } = await openCourts(['ADJ 1', 'ADJ 2'], cases)
        const hearingId = randomUUID()
        await api.post('/hearings', { id: hearingId, caseId: caseIds[0], date: '2024-03-04' })
        await api.post(`/hearings/${hearingId}/outcome`, { state: 'adjourned', nextDate: '2024-04-04' })
        const courts = () => Promise.all(caseIds.map(async (id) => (await api.get(`/cases/${id}`)).courtId))
        const begin = async () => {
            await row(page, 'ADJ 1').click()
            await button(page, 'Transfer open cases').click()
            await page.getByRole('combobox', { name: 'To court' }).selectOption(ids[1] as string)
        }

        await begin()
        await page.getByRole('checkbox', { name: 'Party 1' }).click()
        await button(page, 'Transfer 1 case').click()
        await expect.poll(courts).toEqual([ids[1], ids[0], ids[0]])
        await begin()
        await button(page, 'Transfer 1 case').click()
        await undo(page)
        await row(page, 'ADJ 1, 1 open case, 1 closed').waitFor()
        await begin()
        await button(page, 'Transfer 1 case').click()
        await expect.poll(courts).toEqual([ids[1], ids[1], ids[0]])
        expect((await api.get(`/hearings/${hearingId}`)).courtId).toBe(ids[0])
    })
})
