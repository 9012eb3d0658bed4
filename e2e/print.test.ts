import { expect, test } from 'vitest'
import { seedPractice } from '../demo/seedPractice'
import { openDevice, storedForOffline } from './support/browser'
import { button, DAY, NOW, seedCourtDay } from './support/courtDay'
import { openDiary, signIn } from './support/diary'
import { exported, printed, printedDay } from './support/printing'

const field = (page, name) => page.getByRole('textbox', { name, exact: true })

test('a day in Kolkata prints and exports as that day in Los Angeles, offline, with its text intact', async () => {
    const now = '2027-03-10T00:30:00+05:30'
    const note = '=SUM(1)"x"\nराम'
    const { page, api, server, seeded } = await openDiary({ now, seed: seedCourtDay })
    await api.patch(`/cases/${seeded.cases[0].id}`, { title: '<b>R & D</b>', caseNumber: '+919876543210' })
    await api.post(`/hearings/${seeded.hearings[0].id}/outcome`, {
        state: 'done',
        outcome: note,
        nextDate: '2027-03-11',
    })
    await page.getByText('Wed 10 Mar', { exact: true }).waitFor()

    const west = await openDevice(server, { now, timeZone: 'America/Los_Angeles', size: 'desktop' })
    await signIn(west.page, 'advocate@example.com', server)
    await west.page.getByText('No hearings today').waitFor()
    await storedForOffline(west.page)
    await west.context.setOffline(true)
    await button(west.page, 'Export a hearing list').click()
    await west.page.getByText('No hearings in this period').waitFor()
    for (const end of ['From', 'To']) await field(west.page, end).fill('10 March')
    await west.page.getByText('4 hearings · 1 day').waitFor()
    const { frame } = await printed(west.page)
    expect(await frame.locator('h1').allTextContents()).toEqual(['Wednesday, 10 March 2027'])
    expect(await frame.locator('.hearing td').allTextContents()).toContain('<b>R & D</b>')

    const { name, text, rows } = await exported(west.page)
    expect([name, text[0]]).toEqual(['hearings-2027-03-10.csv', '\uFEFF'])
    expect(rows.map((row) => row.Date)).toEqual(Array(4).fill(DAY))
    expect(rows.find((row) => row.Parties === '<b>R & D</b>')).toMatchObject({
        'Case number': "'+919876543210",
        'Next date': '2027-03-11',
        Outcome: `'${note}`,
    })
})

test('a period takes both its ends and one court, and a reversed one is explained', async () => {
    const seed = async (api) => {
        const { cases } = await seedCourtDay(api)
        for (const day of ['01', '02', '12', '13'])
            await api.add('/hearings', { caseId: cases[3].id, date: `2027-03-${day}` })
    }
    const { page } = await openDiary({ now: NOW, seed, path: '/print' })
    await field(page, 'From').fill('14/3')
    await page.getByText('The last day is before the first').waitFor()
    expect(await button(page, 'Export CSV').isDisabled()).toBe(true)
    await field(page, 'From').fill('2/3')
    await field(page, 'To').fill('12/3')
    await page.getByText('6 hearings · 3 days').waitFor()
    await button(page, 'Court, All courts').click()
    await page.getByRole('dialog').getByText('Rent Tribunal East').click()
    expect((await exported(page)).rows.map((row) => `${row['Previous date']} ${row.Date}`)).toEqual([
        '2027-03-01 2027-03-02',
        '2027-03-02 2027-03-10',
        '2027-03-10 2027-03-12',
    ])
})

test('a list made before the history has arrived says so', async () => {
    const { server } = await openDiary({ now: NOW, seed: seedCourtDay })
    const { page, context } = await openDevice(server, { now: NOW })
    // The first page holds all the current rows.
    await context.route('**/api/sync?*', (route) =>
        route.request().url().includes('cursor=') ? route.abort() : route.continue(),
    )
    await signIn(page, 'advocate@example.com', server)
    await button(page, 'Export a hearing list').click()
    await page.getByText('Until they are in, past days').waitFor()
    expect((await printed(page)).html).toContain('Made while older hearings were still loading')
    expect((await exported(page)).name).toBe('hearings-2027-03-10-partial.csv')
})

test('Today prints in one tap, and 25 two-line rows in six courts fit one A4 page', async () => {
    const seed = async (api) => {
        const { stageId, purposeId, courts } = await seedCourtDay(api)
        for (const n of [1, 2, 3, 4])
            courts.push((await api.add('/list-items', { kind: 'court', label: `ADJ ${n}` })).id)
        for (let n = 5; n <= 25; n++) {
            const title =
                n % 3
                    ? 'Ramesh Kumar Sharma v. State Bank of India and others'
                    : 'श्रीमती सीमा त्रिपाठी बनाम उत्तर प्रदेश राज्य एवं अन्य'
            const { id } = await api.add('/cases', {
                caseNumber: `CS (Comm) ${n}34/2024`,
                title,
                stageId,
                courtId: courts[n % 6],
            })
            await api.add('/hearings', { caseId: id, date: '2026-12-23' })
            await api.add('/hearings', { caseId: id, date: DAY, time: '10:30', itemNumber: `${n}`, purposeId })
        }
    }
    const { page } = await openDiary({ now: NOW, seed })
    await page.getByText('0 of 25 recorded').waitFor()
    const { paper, sheets } = await printedDay(page)
    expect([await paper.locator('.hearing').count(), await paper.locator('.court').count()]).toEqual([25, 6])
    expect(sheets).toHaveLength(1)
})

test('a practice’s day, with the starter lists’ long stages, fits one page; its whole history only exports', async () => {
    const seed = (_api, { server, account }) => seedPractice(server.db, account.firm, { cases: 600, today: DAY })
    const { page } = await openDiary({ now: NOW, seed })
    await page.getByText('0 of 31 recorded').waitFor()
    await button(page, 'Export a hearing list').click()
    await field(page, 'From').fill('1/1/2020')
    await field(page, 'To').fill('1/1/2028')
    await page.getByText('6,000 hearings are too many to print at once; the most is 5,000').waitFor()
    expect(await button(page, 'Print or save as PDF').isDisabled()).toBe(true)
    expect((await exported(page)).rows).toHaveLength(6000)
    await button(page, 'Back').click()
    expect((await printedDay(page)).sheets).toHaveLength(1)
})
