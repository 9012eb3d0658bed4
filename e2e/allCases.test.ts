import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { storedForOffline } from './support/browser'
import { addCase, answer, openCase, text } from './support/casePage'
import { button } from './support/courtDay'

const listed = (page) => () =>
    page.getByTestId('case-row').evaluateAll((rows) => rows.map((row) => Number(/\d+/.exec(row.ariaLabel))))

async function more(api, { court }) {
    const add = (number, title, date, notes) =>
        addCase(api, court.id, {
            caseNumber: `O.S. ${number}/2026`,
            title,
            notes,
            nextHearing: date && { id: randomUUID(), date },
        })
    await add(2, 'Laxmi v. State', '2027-04-01')
    await add(3, 'Lakshmi v. Irfan', '2027-03-12')
    await add(4, 'Das v. Das', null, 'Ask Laxmi for FIR 212')
}

test('search says what matched, and folds notes and similar spellings while another case matches', async () => {
    const { page } = await openCase('/cases', { more })
    await page.getByLabel('Search cases').fill('laxmi')
    await expect.poll(listed(page)).toEqual([2])
    await button(page, 'Show 2 more, from notes and similar spellings').click()
    await expect.poll(listed(page)).toEqual([2, 4, 3])
    await text(page, 'Similar spelling').waitFor()
    await page.getByLabel('Search cases').fill('FIR 212')
    await expect.poll(listed(page)).toEqual([4])
    await text(page, 'Notes: Ask Laxmi for FIR 212').waitFor()
})

test('a computer’s table sorts by next date, and shares and unshares many cases', async () => {
    const { page, context, api } = await openCase('/cases', { more, size: 'desktop' })
    const shared = async () => (await api.get('/cases')).items.filter(({ visibility }) => visibility === 'firm').length
    const select = async () => {
        await button(page, 'More').click()
        await page.getByRole('menuitem', { name: /^Select/ }).click()
    }
    await expect.poll(listed(page)).toEqual([3, 1, 2, 4])
    await button(page, 'Next date, soonest first').click()
    await expect.poll(listed(page)).toEqual([2, 1, 3, 4])

    await select()
    await button(page, 'Select all').click()
    await button(page, 'Share').click()
    await answer(page, 'Share with the firm')
    await expect.poll(shared).toBe(4)

    await storedForOffline(page)
    await context.setOffline(true)
    await select()
    await page.getByRole('checkbox', { name: /^O\.S\. 1\// }).click()
    await button(page, 'Unshare').click()
    await page.getByRole('button', { name: /^O\.S\. 1\// }).click()
    await text(page, 'Colleagues still see this case until this device syncs').waitFor()
    await context.setOffline(false)
    await text(page, 'Only you can see this case').waitFor()
    expect(await shared()).toBe(3)
})
