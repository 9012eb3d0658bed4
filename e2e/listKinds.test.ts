import { expect, test } from 'vitest'
import { DAY, NOW, seedCourtDay } from './support/courtDay'
import { openDiary } from './support/diary'
import { chosenIn, optionsOf, seedList, storedList } from './support/listField'
import { topButton as button, field, panel, row, rowsOn } from './support/listScreen'

test.each([
    ['caseType', 'Case type'],
    ['stage', 'Stage'],
    ['purpose', 'Purpose'],
])('a %s is added, renamed, merged, moved and archived, and its case follows', async (kind, fieldName) => {
    const seed = async (api) => {
        const { courts } = await seedCourtDay(api)
        const [itemId] = await seedList(api, kind, ['Zonal reference'])
        const [onCase, onHearing] = kind === 'purpose' ? [{}, { purposeId: itemId }] : [{ [`${kind}Id`]: itemId }, {}]
        const { id } = await api.add('/cases', { caseNumber: '9/2027', title: 'A v. B', courtId: courts[0], ...onCase })
        await api.add('/hearings', { caseId: id, date: DAY, ...onHearing })
        return id
    }
    const { page, api, seeded } = await openDiary({ now: NOW, seed, path: `/settings/lists/${kind}` })
    const act = async (label, action) => {
        await row(page, label).click()
        await button(page, action).click()
    }
    await button(page, 'Add').click()
    await field(page, 'Label').fill('Zonal camp')
    await field(page, 'Label').press('Enter')
    await panel(page).waitFor({ state: 'detached' })
    await page.getByRole('searchbox').fill('zonal')
    await row(page, 'Zonal camp').click()
    await field(page, 'Label').fill('Zonal sitting')
    await button(page, 'Save').click()

    await act('Zonal reference', 'Merge with another')
    await panel(page).getByRole('searchbox').fill('zonal')
    await panel(page).getByText('Zonal sitting').click()
    await button(page, 'Merge').click()
    await expect.poll(() => rowsOn(page)).toEqual(['Zonal sitting, 1 open case'])
    await act('Zonal sitting', 'Move to top')
    await act('Zonal sitting', 'Archive')
    await expect
        .poll(async () => (await storedList(api, kind))[0])
        .toMatchObject({ label: 'Zonal sitting', archived: true })

    await page.goto(`/cases/${seeded}/edit`)
    expect(await chosenIn(page, fieldName)).toBe('Zonal sitting (archived)')
    expect((await optionsOf(page, fieldName)).filter((label) => label.startsWith('Zonal'))).toHaveLength(1)
})
