import { standingItems } from '@advocate-diary/domain/lists/choices'
import { expect, it } from 'vitest'
import { openDiary } from './support/diary'
import { chosenIn, find, found, importFile, optionsOf, picker, storedList } from './support/listField'
import { topButton as button, field, fromMenu, openCourts, panel, row, rowsOn, shown, undo } from './support/listScreen'

const JMFC = 'ADDL CIVIL JUDGE AND JMFC'
const CITY = 'CCH28 XXIV ADDL. CITY CIVIL AND SESSIONS JUDGE'

async function courtsOnServer(api): Promise<string[]> {
    const complexes = new Map((await storedList(api, 'complex')).map(({ id, label }) => [id, label]))
    return standingItems(await storedList(api, 'court')).map(({ label, code, complexId }) =>
        [label, code, complexes.get(complexId)].filter(Boolean).join(' / '),
    )
}

it('puts courts into complexes, gives them codes and tells namesakes apart', async () => {
    const { page, api } = await openCourts([JMFC, CITY], [{ court: 1 }])
    await row(page, JMFC).click()
    await field(page, 'Short code').waitFor()
    expect(await picker(page, 'Complex').count()).toBe(0)
    await button(page, 'Close').click()

    await fromMenu(page, 'Select')
    await page.getByRole('checkbox', { name: JMFC }).click()
    await button(page, 'Move to a complex').click()
    await find(page, 'Complex', 'Gubbi')
    await page.keyboard.press('Enter')
    await expect.poll(() => chosenIn(page, 'Complex')).toBe('Gubbi')
    await button(page, 'Move 1 court').click()
    await shown(page, 'Moved 1 court')

    await fromMenu(page, 'Add many')
    await importFile(page, 'courts.csv', `Court,Complex,Remarks\n${JMFC},Sira,\n${CITY},Bengaluru,Third floor`)
    await shown(page, 'Note will be “Third floor”')
    await button(page, 'Add 1 court').click()
    await expect
        .poll(async () => (await rowsOn(page)).filter((name) => !name.startsWith('Edit')))
        .toEqual([
            'Bengaluru, 1 court · 1 open case, Show its courts',
            'Gubbi, 1 court · No open cases, Show its courts',
            'Sira, 1 court · No open cases, Show its courts',
        ])

    await fromMenu(page, 'Propose short codes')
    await page.getByRole('checkbox', { name: 'ACJ&JMFC Gubbi' }).click()
    await button(page, 'Accept 2 codes').click()
    await expect
        .poll(() => courtsOnServer(api))
        .toEqual([`${JMFC} / Gubbi`, `${CITY} / CCH 28 / Bengaluru`, `${JMFC} / ACJ&JMFC Sira / Sira`])

    await page.goto('/cases/new')
    await expect.poll(() => optionsOf(page, 'Court')).toEqual(['Choose', `${JMFC} (Gubbi)`, `${JMFC} (Sira)`, CITY])
    await find(page, 'Court', 'acj gubbi')
    await page.keyboard.press('Enter')
    await expect.poll(() => chosenIn(page, 'Court')).toBe(`${JMFC} (Gubbi)`)
})

it('adds a series to a complex, orders it there, and merges two complexes', async () => {
    const { page, api } = await openDiary({
        path: '/settings/lists/court',
        async seed(api) {
            for (const label of ['Gubbi', 'Sira']) {
                const { id } = await api.add('/list-items', { kind: 'complex', label })
                await api.add('/list-items', {
                    kind: 'court',
                    label: 'JMFC 1',
                    complexId: id,
                    archived: label === 'Sira',
                })
            }
        },
    })
    await fromMenu(page, 'Add a numbered series')
    await field(page, 'Name').fill('JMFC')
    await field(page, 'From').fill('2')
    await field(page, 'To').fill('3')
    await picker(page, 'Complex').selectOption({ label: 'Sira' })
    await button(page, 'Add 2 courts').click()
    await row(page, 'Sira, 2 courts').waitFor()

    await fromMenu(page, 'Reorder')
    await picker(page, 'Complex').selectOption({ label: 'Sira' })
    await page.getByRole('radio', { name: '2. JMFC 3' }).click()
    await button(page, 'Move to top').click()
    await button(page, 'Done').click()
    // The archived court keeps its place.
    await expect
        .poll(() => courtsOnServer(api))
        .toEqual(['JMFC 1 / Gubbi', 'JMFC 1 / Sira', 'JMFC 3 / Sira', 'JMFC 2 / Sira'])

    await button(page, 'Edit Sira').click()
    await button(page, 'Merge with another').click()
    await panel(page).getByRole('button', { name: 'Gubbi' }).click()
    await button(page, 'Merge').click()
    await expect.poll(() => courtsOnServer(api)).toEqual(['JMFC 1 / Gubbi', 'JMFC 3 / Sira', 'JMFC 2 / Sira'])
    await row(page, 'Gubbi, 3 courts').click()
    await row(page, 'JMFC 3').waitFor()
})

it('takes back an undone addition, and says when a label is there already', async () => {
    const { page } = await openCourts(['High Court'])
    await button(page, 'Add').click()
    await field(page, 'Label').fill('high court')
    await page.keyboard.press('Enter')
    await shown(page, 'The list already has “High Court”.')

    await page.goto('/cases/new')
    await picker(page, 'Court').selectOption({ label: 'High Court' })
    await find(page, 'Court', 'Rent Contoller')
    await page.keyboard.press('Enter')
    await expect.poll(() => chosenIn(page, 'Court')).toBe('Rent Contoller')
    await undo(page)
    await expect.poll(() => chosenIn(page, 'Court')).toBe('High Court')
    await find(page, 'Court', 'Rent Controller')
    await expect.poll(() => found(page)).toEqual(['Add “Rent Controller”'])
    await page.keyboard.press('Enter')
    await expect.poll(() => optionsOf(page, 'Court')).toEqual(['High Court', 'Rent Controller'])
})
