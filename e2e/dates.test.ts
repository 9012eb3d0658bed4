import { expect, test } from 'vitest'
import { screenshot } from './support/browser'
import { button, DAY, hearingsOf, NOW, seedCourtDay } from './support/courtDay'
import { openDiary, signIn } from './support/diary'
import { field, shown } from './support/listScreen'
import { exported } from './support/printing'

const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click()

async function give(page, number, text) {
    await button(page, new RegExp(`^(Record|Correct) outcome, OS ${number}/`)).click()
    await field(page, 'Next date').fill(text)
    await button(page, 'Save').click()
}

test('a date that is far off, a second date to come, and an outcome ahead of its day are each asked about', async () => {
    const seed = async (api) => {
        const day = await seedCourtDay(api)
        for (const { id } of day.cases.slice(0, 3)) await api.add('/hearings', { caseId: id, date: '2027-03-26' })
        return day
    }
    const { page, api, seeded } = await openDiary({ now: NOW, seed })
    const stored = (number) => expect.poll(() => hearingsOf(api, seeded.cases[number - 1]))

    await give(page, 4, '14/3/2072')
    await shown(page, 'That is 45 years from today')
    await button(page, 'Cancel').click()
    await field(page, 'Next date').fill('10/3')
    await button(page, 'Save').click()
    await shown(page, 'Save the hearing for Friday, 10 March 2028?')
    await button(page, 'Cancel').click()
    await field(page, 'Next date').fill('6w')
    await button(page, 'Save').click()
    await stored(4).toEqual([`${DAY} done`, '2027-04-21 scheduled'])

    await give(page, 1, '0504')
    await shown(page, 'This case is already listed on Fri 26 Mar 2027')
    await button(page, 'Keep both').click()
    await stored(1).toEqual([`${DAY} done`, '2027-03-26 scheduled', '2027-04-05 scheduled'])
    await button(page, 'Correct outcome, OS 1/2027, Done, Fri 26 Mar').waitFor()

    await give(page, 2, '26/3')
    await button(page, 'Correct outcome, OS 2/2027, Done, Fri 26 Mar').waitFor()
    await give(page, 2, '6/4')
    await button(page, 'Move it').click()
    await stored(2).toEqual([`${DAY} done`, '2027-04-06 scheduled'])

    await button(page, 'Court not sitting, Saket Court 12').click()
    await field(page, 'Next date').fill('+28')
    await button(page, 'Adjourn 1 hearing').click()
    await button(page, 'Move it').click()
    await stored(3).toEqual([`${DAY} adjourned`, '2027-04-07 scheduled'])

    await page.goto('/?date=2027-04-21')
    await give(page, 4, '1w')
    await shown(page, 'This hearing is still to come')
    await button(page, 'Record it now').click()
    await stored(4).toEqual([`${DAY} done`, '2027-04-21 done', '2027-04-28 scheduled'])
})

test('a day keeps how each hearing ended and the date that followed, on screen and in the CSV', async () => {
    const { page, api, seeded } = await openDiary({ now: NOW, seed: seedCourtDay })
    const [first, second, third] = seeded.cases
    for (const [number, ending] of [
        [1, 'Date awaited'],
        [2, 'Reserved for orders'],
    ]) {
        await button(page, `Record outcome, OS ${number}/2027`).click()
        await choose(page, ending)
        await button(page, 'Save').click()
        await button(page, `Correct outcome, OS ${number}/2027, Done, ${ending}`).waitFor()
    }
    await give(page, 3, '26/3')
    await expect.poll(() => hearingsOf(api, third)).toContain('2027-03-26 scheduled')
    await api.add('/hearings', { caseId: first.id, date: '2027-04-01' })
    await api.patch(`/cases/${second.id}`, { status: 'disposed' })
    await api.patch(`/cases/${third.id}`, { status: 'closed' })
    await page.reload()

    await button(page, 'Correct outcome, OS 3/2027, Done, No next date').click()
    await choose(page, 'Adjourned')
    await button(page, 'Save').click()
    await expect.poll(() => hearingsOf(api, third)).toEqual([`${DAY} adjourned`, '2027-03-26 cancelled'])
    expect((await api.get(`/cases/${third.id}`)).status).toBe('closed')
    await button(page, 'Correct outcome, OS 1/2027, Done, Thu 1 Apr').waitFor()

    await button(page, 'Export a hearing list').click()
    await field(page, 'To').fill('31/12')
    await field(page, 'From').fill('1/1')
    const { name, rows } = await exported(page)
    expect(name).toBe('hearings-2027-01-01-to-2027-12-31.csv')
    expect(rows.map((row) => row['Next date'])).toEqual(['2027-04-01', 'Reserved for orders', 'No next date', '', ''])
})

test('Court not sitting keeps its day over midnight, and Today then starts with what has no outcome', async () => {
    const seed = async (api) => {
        const day = await seedCourtDay(api)
        const next = await api.add('/cases', { caseNumber: 'OS 5/2027', title: 'A v. B', courtId: day.courts[0] })
        await api.add('/hearings', { caseId: next.id, date: '2027-03-11' })
        return [day.cases[0], next]
    }
    const { page, api, seeded } = await openDiary({ now: '2027-03-10T23:55:00+05:30', seed })
    await button(page, 'Court not sitting, Saket Court 12').click()
    await button(page, /^Monday, 5 April 2027/).click()
    await page.clock.fastForward('06:00')
    await button(page, 'Adjourn 3 hearings').click()
    await expect.poll(() => hearingsOf(api, seeded[0])).toEqual([`${DAY} adjourned`, '2027-04-05 scheduled'])
    expect(await hearingsOf(api, seeded[1])).toEqual(['2027-03-11 scheduled'])
    await button(page, '1 hearing has no outcome').click()
    await page.waitForURL('**/incomplete')
})

test('notes and an item number that were being typed outlive the tab, but not a save or a sign-out', async () => {
    const { page: killed, context, api, server, seeded } = await openDiary({ now: NOW, seed: seedCourtDay })
    const reopened = async (page) => {
        // The store answers in turn, so the last key's draft is in it once a later request is answered.
        await page.evaluate(() => indexedDB.databases())
        await page.close()
        const next = await context.newPage()
        await next.goto('/')
        await button(next, 'Record outcome, OS 4/2027').waitFor()
        return next
    }
    const notesOf = async (page, number) => {
        await button(page, new RegExp(`^(Record|Correct) outcome, OS ${number}/`)).click()
        return field(page, 'Notes')
    }
    await field(killed, 'Item number, OS 4/2027').fill('Suppl. 112')
    let page = await reopened(killed)
    await expect.poll(async () => (await api.get(`/hearings/${seeded.hearings[3].id}`)).itemNumber).toBe('Suppl. 112')
    expect(await field(page, 'Item number, OS 4/2027').evaluate((box) => box.scrollWidth - box.clientWidth)).toBe(0)

    for (const number of [1, 2]) {
        await (await notesOf(page, number)).fill('PW-2 absent')
        page = await reopened(page)
    }
    expect(await page.getByRole('dialog').count()).toBe(0)
    const notes = await notesOf(page, 1)
    await expect.poll(() => notes.inputValue()).toBe('PW-2 absent')
    await choose(page, 'Date awaited')
    await button(page, 'Save').click()
    const path = `/hearings/${seeded.hearings[0].id}`
    await expect.poll(async () => (await api.get(path)).outcome).toBe('PW-2 absent')
    await api.patch(path, { outcome: 'Changed elsewhere' })
    await page.reload()
    await notesOf(page, 1)
    await expect.poll(() => notes.inputValue()).toBe('Changed elsewhere')

    await page.goto('/settings')
    await button(page, /^Sign out/).click()
    await button(page.getByRole('dialog'), 'Sign out').click()
    await field(page, 'E-mail').waitFor()
    await signIn(page, 'advocate@example.com', server)
    await notesOf(page, 2)
    await choose(page, 'Date awaited')
    expect(await notes.inputValue()).toBe('')
})

test('cases that travel together are offered the same outcome, and one Undo takes back all, with the deadline', async () => {
    const seed = async (api) => {
        const day = await seedCourtDay(api)
        for (const [at, date] of ['2027-02-01', '2027-02-01', '2027-02-02', '2027-02-01'].entries()) {
            const { id } = await api.add('/hearings', { caseId: day.cases[at].id, date })
            await api.post(`/hearings/${id}/outcome`, { nextDate: DAY })
        }
        return day
    }
    const { page, api, seeded } = await openDiary({ now: NOW, seed })
    await button(page, 'Record outcome, OS 1/2027').click()
    const offered = page.getByRole('checkbox', { name: /^Same for/ })
    expect([await offered.getAttribute('aria-label'), await offered.isChecked()]).toEqual([
        'Same for OS 2/2027, Rao v. Party 2',
        false,
    ])
    await offered.click()
    await button(page, /^Monday, 22 March 2027/).click()
    await screenshot(page, 'board-companions')
    await button(page, 'Add deadline').click()
    await field(page, 'What is due').fill('File the reply')
    await field(page, 'Due date').fill('5d')
    await button(page, 'Save').click()
    await button(page, /^1 deadline .*File the reply/).waitFor()
    await expect.poll(() => hearingsOf(api, seeded.cases[1])).toContain('2027-03-22 scheduled')
    await shown(page, '2 of 4 recorded')
    await button(page, 'Undo').click()
    await shown(page, '0 of 4 recorded')
    await button(page, /^1 deadline/).waitFor({ state: 'hidden' })
})
