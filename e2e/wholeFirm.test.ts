import { expect, test } from 'vitest'
import { button, DAY, NOW, seedCourtDay } from './support/courtDay'
import { openDiary } from './support/diary'
import { panel, shown } from './support/listScreen'
import { exported, printed } from './support/printing'
import { apiFor } from './support/server'

/** Adds a colleague with a shared and a private case on `DAY`, and a shared one two days later. */
async function seed(api, { server, account }) {
    const { courts } = await seedCourtDay(api)
    const junior = apiFor(server, (await server.addColleague('junior@example.com', account.firm)).token)
    for (const [title, date, visibility] of [
        ['Shah v. State', DAY, 'firm'],
        ['Khan v. State', '2027-03-12', 'firm'],
        ['Secret v. State', DAY, 'private'],
    ]) {
        const { id } = await junior.add('/cases', { caseNumber: 'WP 1/2027', title, courtId: courts[1], visibility })
        await junior.add('/hearings', { caseId: id, date })
    }
}

const choose = (page, name) => page.getByRole('radio', { name }).click()
const printedParties = async (page) => (await printed(page)).frame.locator('.hearing td:nth-child(4)').allTextContents()

test('the whole firm’s month and printed list take in shared cases, and say whose each is', async () => {
    const { page } = await openDiary({ now: NOW, seed, path: '/calendar' })
    await button(page, /^Wednesday, 10 March 2027, 4 hearings/).waitFor()
    await choose(page, 'Whole firm')
    await button(page, /^Wednesday, 10 March 2027, 5 hearings/).waitFor()
    await button(page, 'WP 1/2027 · Shah v. State · junior').waitFor()

    await button(page, 'Export a hearing list').click()
    await choose(page, '7 days')
    await shown(page, '6 hearings · 2 days')
    const own = [1, 2, 3, 4].map((number) => `Rao v. Party ${number}`)
    expect(await printedParties(page)).toEqual([
        ...own.map((title) => `${title} · advocate`),
        'Shah v. State · junior',
        'Khan v. State · junior',
    ])
    const advocates = (await exported(page)).rows.map((row) => row.Advocate)
    expect(advocates).toEqual([...own.map(() => 'advocate'), 'junior', 'junior'])
    await choose(page, 'Mine')
    expect(await printedParties(page)).toEqual(own)
    expect((await exported(page)).text).not.toContain('Advocate')
})

test('Today’s ways to another day follow the switch to the whole firm', async () => {
    const { page } = await openDiary({ now: NOW, seed, path: '/?date=2027-03-11' })
    await choose(page, 'Whole firm')
    await button(page, 'Next hearings: Fri 12 Mar').waitFor()
    await button(page, /^Go to a day/).click()
    await button(panel(page), 'Friday, 12 March 2027, 1 hearing').click()
    await shown(page, 'Khan v. State')
})
