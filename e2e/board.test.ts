import { addDays } from '@advocate-diary/domain/dates/days'
import { longDate } from '@advocate-diary/domain/dates/display'
import { expect, test } from 'vitest'
import { hearingDates } from '../demo/hearingDates'
import { Random } from '../demo/random'
import { seedPractice } from '../demo/seedPractice'
import { screenshot, storedForOffline } from './support/browser'
import { button, DAY, NOW, rowsOf } from './support/courtDay'
import { openDiary } from './support/diary'
import { field } from './support/listScreen'
import { printedDay } from './support/printing'

/** The generator's city courts and their busy day, with a deadline that adds a line above the list. */
async function openCity(device = {}) {
    const seed = async (api, { server, account }) => {
        await seedPractice(server.db, account.firm, { cases: 600, today: DAY })
        const { items } = await api.get(`/hearings?from=${DAY}&to=${DAY}&limit=100`)
        await api.add('/deadlines', { caseId: items[0].caseId, dueOn: '2027-03-12', text: 'File objections' })
        return items
    }
    const diary = await openDiary({ now: NOW, seed, ...device })
    await diary.page.getByText('0 of 31 recorded').waitFor()
    await diary.page.getByText(/^Synced /).waitFor()
    await diary.page.getByRole('progressbar', { name: 'Loading older cases' }).waitFor({ state: 'hidden' })
    await expect.poll(() => rowsOf(diary.page).count()).toBe(31)
    return diary
}

/** The names of those that can be seen from top to bottom without scrolling. */
function inSight(elements) {
    return elements.evaluateAll((all) =>
        all
            .filter((element) => {
                const { left, width, top, bottom } = element.getBoundingClientRect()
                return [top + 1, bottom - 1].every((y) =>
                    element.contains(document.elementFromPoint(left + width / 2, y)),
                )
            })
            .map((element) => element.getAttribute('aria-label')),
    )
}

/** The controls that reach past either side of the window. Suggestions are meant to scroll sideways. */
function offTheSide(within) {
    return within
        .locator('button:not([aria-label^=Suggested]), input, [role=radio], [role=checkbox]')
        .evaluateAll((all) =>
            all
                .filter(
                    (control) =>
                        control.getBoundingClientRect().right > innerWidth + 1 ||
                        control.getBoundingClientRect().left < -1,
                )
                .map((control) => control.getAttribute('aria-label')),
        )
}

test('on a phone the busy day shows eight hearings, four in five dates take three taps, and it prints on one page', async () => {
    const { page, context } = await openCity({ permissions: ['clipboard-read', 'clipboard-write'] })
    await screenshot(page, 'board-phone')
    expect((await inSight(rowsOf(page))).length).toBeGreaterThanOrEqual(8)
    const { paper, sheets } = await printedDay(page)
    expect([await paper.locator('.hearing').count(), await paper.locator('.court').count()]).toEqual([31, 22])
    expect(await paper.locator('.deadline').innerText()).toContain('Fri 12 Mar File objections')
    expect(sheets).toHaveLength(1)
    await paper.close()

    await storedForOffline(page)
    await context.setOffline(true)
    await button(page, 'Remaining').click()
    await button(page, /^Record outcome,/)
        .first()
        .click()
    const panel = page.getByRole('dialog')
    await screenshot(page, 'board-picker')
    const seen = await inSight(panel.locator('button:enabled, input'))
    expect(seen).toEqual(expect.arrayContaining(['Next date', 'Save', expect.stringMatching(/^Sunday, 30 May 2027/)]))
    const random = new Random(1)
    const given = Array.from({ length: 500 }, () => hearingDates(random, DAY, 'today').sort().slice(-2).map(Date.parse))
    const dates = given.map(([last, next]) => longDate(addDays(DAY, (next - last) / 86_400_000)))
    expect(dates.filter((date) => seen.some((name) => name.startsWith(date))).length).toBeGreaterThanOrEqual(400)
    await button(panel, /^Tuesday, 27 April 2027/).click()
    await button(panel, 'Save').click()
    await page.getByText('1 of 31 recorded').waitFor()
    expect(await rowsOf(page).count()).toBe(30)

    await button(page, /^What to say,/)
        .first()
        .click()
    expect(await page.getByTestId('hearing-brief').innerText()).toMatch(/Our side: .*\nLast date: \w{3} \d/)
    await button(page, 'Passed over').click()
    await rowsOf(page).first().getByText('Passed over').waitFor()
    await button(page, 'Remaining').click()
    await screenshot(page, 'board-brief')

    await button(page, /^Copy this day/).click()
    await page.getByText('Copied the day’s list').waitFor()
    const text = await page.evaluate(() => navigator.clipboard.readText())
    expect(text).toMatch(/^Wednesday, 10 March 2027\n.*31 hearings\n\n/)
    expect([text.match(/^- /gm).length, text.match(/Next Tue 27 Apr/g).length]).toEqual([31, 1])

    // A browser doubles the text by zooming, which halves the window.
    await page.setViewportSize({ width: 195, height: 422 })
    await expect.poll(() => offTheSide(rowsOf(page))).toEqual([])
    await screenshot(page, 'board-doubled')
    await button(page, /^Record outcome,/)
        .first()
        .click()
    await button(panel, /^Wednesday, 28 April 2027/).click()
    await screenshot(page, 'board-doubled-picker')
    expect(await offTheSide(panel)).toEqual([])
    await button(panel, 'Save').click()
    await button(page, /^Correct outcome, .*Wed 28 Apr$/).waitFor()
})

test('at a computer the busy day shows eighteen hearings, the month names its cases, and keys get about', async () => {
    const { page, api, seeded } = await openCity({ size: 'desktop', colorScheme: 'dark' })
    await page.setViewportSize({ width: 1440, height: 900 })
    await screenshot(page, 'board-desktop')
    await expect.poll(async () => (await inSight(rowsOf(page))).length).toBeGreaterThanOrEqual(18)

    await page.keyboard.press('ArrowRight')
    await page.keyboard.press('ArrowRight')
    await page.keyboard.press('ArrowLeft')
    await button(page, 'Go to a day, Thursday, 11 March 2027').waitFor()
    await page.keyboard.press('t')
    await button(page, /^Record outcome,/)
        .first()
        .press('Enter')
    await field(page, 'Next date').and(page.locator(':focus')).waitFor()
    for (const key of ['Tab', 'Tab', 'ArrowDown', 'ArrowRight', 'n', 'Enter']) await page.keyboard.press(key)
    expect(await field(page, 'Next date').inputValue()).toBe('Fri 19 Mar 2027')
    await screenshot(page, 'board-desktop-picker')
    await button(page, 'Save').click()
    await page.getByText('1 of 31 recorded').waitFor()

    await page.getByRole('tab', { name: 'Calendar' }).click()
    const named = await button(page, /^Wednesday, 10 March 2027, 31 hearings/)
        .locator('..')
        .innerText()
    const numbers = await Promise.all(seeded.map(async ({ caseId }) => (await api.get(`/cases/${caseId}`)).caseNumber))
    expect(
        numbers.filter((number) => named.includes(`\n${number}\n`)).length + Number(/\+(\d+) more/.exec(named)[1]),
    ).toBe(31)
    await button(page, /^Friday, 12 March 2027, .*1 deadline/).waitFor()
    await screenshot(page, 'board-month')

    await page.keyboard.press('/')
    await page.getByLabel('Search cases').and(page.locator(':focus')).blur()
    await page.keyboard.press('t')
    await page.getByRole('tab', { name: 'Today', selected: true }).waitFor()
    await page.keyboard.press('n')
    await field(page, 'Case number').waitFor()
})
