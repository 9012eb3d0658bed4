import { expect, test } from 'vitest'
import { button, giveAWeek, NOW, seedCourtDay } from './support/courtDay'
import { openDiary } from './support/diary'
import { field, panel, shown } from './support/listScreen'

/** Whether the element is what the user sees at its own middle. */
function inSight(element) {
    const { x, y, width, height } = element.getBoundingClientRect()
    return document.elementFromPoint(x + width / 2, y + height / 2) === element
}

/** The browser's own Back. `page.goBack` would wait for a navigation that the page may cancel. */
async function pressBack(page) {
    const browser = await page.context().newCDPSession(page)
    const { currentIndex, entries } = await browser.send('Page.getNavigationHistory')
    await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id })
}

test.each([
    ['Record outcome, OS 1/2027', 'Notes', 'Save'],
    ['Court not sitting, Saket Court 12', 'Reason', 'Adjourn 3 hearings'],
])('%s: a missing date is brought into sight above a keyboard', async (opener, lastField, action) => {
    const { page } = await openDiary({ now: NOW, seed: seedCourtDay })
    await button(page, opener).click()
    await page.setViewportSize({ width: 360, height: 380 })
    for (const text of ['Witness absent', 'Witness absent again']) {
        await field(page, lastField).click()
        await field(page, lastField).fill(text)
        await button(page, action).click()
        await expect.poll(() => panel(page).getByText('Choose the next date').evaluate(inSight)).toBe(true)
    }
})

test('the browser’s Back closes the top panel, asks before losing notes, and leaves the screen under it', async () => {
    const { page } = await openDiary({ now: NOW, seed: seedCourtDay, path: '/cases' })
    await page.getByRole('tab', { name: 'Today' }).click()
    await button(page, 'Record outcome, OS 1/2027').click()
    await field(page, 'Notes').fill('Witness absent')
    await button(page, 'Find or add: Stage').click()
    await shown(page, 'Find a stage')
    await pressBack(page)
    await page.getByText('Find a stage').waitFor({ state: 'detached' })

    await field(page, 'Notes').click()
    await pressBack(page)
    await button(page, 'Discard').click()
    await panel(page).waitFor({ state: 'detached' })
    expect(new URL(page.url()).pathname).toBe('/')

    await button(page, 'New case').click()
    await field(page, 'Title').fill('Rao v. Mehta')
    await pressBack(page)
    await button(page, 'Discard').click()
    await shown(page, '0 of 4 recorded')
})

test('a double tap on Save does not press the tab that the panel covered', async () => {
    const { page } = await openDiary({ now: NOW, seed: seedCourtDay })
    await giveAWeek(page, 1)
    await page.getByRole('tab', { name: 'Cases' }).hover()
    await page.mouse.down({ clickCount: 2 })
    await page.mouse.up({ clickCount: 2 })
    await giveAWeek(page, 2)
    expect(new URL(page.url()).pathname).toBe('/')
})
