import { expect, test } from 'vitest'
import { openDevice } from './support/browser'
import { button, DAY, hearingsOf, NOW, rowsOf, seedCourtDay } from './support/courtDay'
import { openDiary, signIn } from './support/diary'

const orderOf = async (page) => (await rowsOf(page).allInnerTexts()).map((text) => /OS (\d)/.exec(text)[1]).join('')
const itemField = (page, number) => page.getByRole('textbox', { name: `Item number, OS ${number}/2027` })

test('an empty diary says so and leads to the first case, or to an import', async () => {
    const { page } = await openDiary({ now: NOW })
    await page.getByText('No hearings today').waitFor()
    await button(page, 'Add a case').click()
    await page.waitForURL('**/cases/new')
    await page.goBack()
    await button(page, 'Import cases').click()
    await page.waitForURL('**/cases/import')
})

test('the day is listed under its courts, and the arrows and the month grid move it', async () => {
    const seed = async (api) => {
        const day = await seedCourtDay(api)
        await api.patch(`/hearings/${day.hearings[2].id}`, { time: '10:30' })
        await api.add('/hearings', { caseId: day.cases[2].id, date: '2027-02-04' })
        await api.add('/hearings', { caseId: day.cases[3].id, date: '2027-03-15' })
    }
    const { page } = await openDiary({ now: NOW, seed })
    await page.getByText('0 of 4 recorded').waitFor()
    expect(await page.getByRole('heading', { level: 2 }).allInnerTexts()).toEqual(['Saket Court 12'])
    expect(await rowsOf(page).last().innerText()).toContain('Rent Tribunal East')
    expect(await orderOf(page)).toBe('3124')
    const first = await rowsOf(page).first().innerText()
    for (const fact of ['Rao v. Party 3', 'Trial on merits', 'Cross of PW-1', '10:30 am', 'Prev. Thu 4 Feb']) {
        expect(first).toContain(fact)
    }

    await button(page, 'Next day').click()
    await page.getByText('No hearings on Thu 11 Mar').waitFor()
    await button(page, 'Next hearings: Mon 15 Mar').click()
    await expect.poll(() => orderOf(page)).toBe('4')
    await button(page, /^Go to a day/).click()
    await button(page, 'Previous month').click()
    await button(page, 'Thursday, 4 February 2027, 1 hearing').click()
    await expect.poll(() => orderOf(page)).toBe('3')
    await button(page, 'Back to today').click()
    await expect.poll(() => orderOf(page)).toBe('3124')
    await expect.poll(() => new URL(page.url()).search).toBe('')
})

test('item numbers are typed down the list with Enter, and sort it only afterwards', async () => {
    const { page, api } = await openDiary({ now: NOW, size: 'desktop', seed: seedCourtDay })
    await itemField(page, 1).click()
    for (const number of ['40', '7', '12A']) {
        await page.keyboard.type(number)
        await page.keyboard.press('Enter')
    }
    const stored = async () => (await api.get(`/hearings?from=${DAY}&to=${DAY}`)).items.map((one) => one.itemNumber)
    await expect.poll(stored).toEqual(expect.arrayContaining(['40', '7', '12A', null]))
    expect(await orderOf(page)).toBe('1234')
    await page.keyboard.type('3')
    await page.keyboard.press('Enter')
    await expect.poll(() => orderOf(page)).toBe('2314')
    const shown = await Promise.all([1, 2, 3, 4].map((number) => itemField(page, number).inputValue()))
    expect(shown).toEqual(['40', '7', '12A', '3'])
    await expect.poll(stored).toContain('3')
})

test('left open over midnight, the list moves to the new day and keeps what was being typed', async () => {
    const seed = async (api) => {
        const day = await seedCourtDay(api)
        await api.add('/hearings', { caseId: day.cases[1].id, date: '2027-03-11' })
        return day
    }
    const { page, api, seeded } = await openDiary({ now: '2027-03-10T23:55:00+05:30', seed })
    await itemField(page, 1).fill('18')
    await page.clock.fastForward('06:00')
    await button(page, 'Go to a day, Thu 11 Mar').waitFor()
    await page.getByRole('heading', { name: "Today's Cases" }).waitFor()
    expect(await orderOf(page)).toBe('2')
    await expect.poll(async () => (await api.get(`/hearings/${seeded.hearings[0].id}`)).itemNumber).toBe('18')
})

test('a date picked at 00:30 in Kolkata is the same date in Los Angeles', async () => {
    const now = '2027-03-10T00:30:00+05:30'
    const { page, api, server, seeded } = await openDiary({ now, seed: seedCourtDay })
    await button(page, 'Record outcome, OS 1/2027').click()
    await button(page, 'Show calendar for Next date').click()
    await button(page, 'Thursday, 11 March 2027, No hearings').click()
    await button(page, 'Save').click()
    await expect.poll(() => hearingsOf(api, seeded.cases[0])).toEqual([`${DAY} done`, '2027-03-11 scheduled'])

    const abroad = (await openDevice(server, { now, timeZone: 'America/Los_Angeles' })).page
    await signIn(abroad, 'advocate@example.com', server)
    await button(abroad, 'Next hearings: Wed 10 Mar').click()
    await button(abroad, 'Correct outcome, OS 1/2027, Done, Thu 11 Mar').waitFor()
})

test('a row opens its case: as a screen on a phone, and beside the list at a computer', async () => {
    const { page, seeded } = await openDiary({ now: NOW, size: 'desktop', seed: seedCourtDay })
    await button(page, /^OS 2\/2027/).click()
    await page.getByRole('heading', { level: 1, name: 'OS 2/2027' }).waitFor()
    expect(await orderOf(page)).toBe('1234')
    await button(page, 'Hide case').click()
    await page.setViewportSize({ width: 390, height: 844 })
    await page.getByText('Wed 10 Mar', { exact: true }).waitFor()
    await button(page, /^OS 3\/2027/).click()
    await page.waitForURL(`**/cases/${seeded.cases[2].id}`)
})

test('a case number too long for a phone’s header is given whole under it', async () => {
    const caseNumber = 'Crl.M.P.(MD) No. 123456/2026 in Crl.O.P.(MD) No. 98765/2025'
    const seed = async (api) => api.patch(`/cases/${(await seedCourtDay(api)).cases[0].id}`, { caseNumber })
    const { page } = await openDiary({ now: NOW, seed })
    await button(page, /^Crl/).click()
    await button(page, 'Edit').waitFor()
    const whole = page.getByText(caseNumber).filter({ visible: true }).last()
    expect(await whole.evaluate((text) => text.scrollHeight - text.clientHeight)).toBe(0)
})
