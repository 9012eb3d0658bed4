import { expect, test } from 'vitest'
import { storedForOffline } from './support/browser'
import { DAY, NOW } from './support/courtDay'
import { openDiary, signIn } from './support/diary'
import { chosenIn, find, found, optionsOf, picker, seedList, storedList, suggestedFor } from './support/listField'
import { topButton as button, field, panel, shown, undo } from './support/listScreen'
import { apiFor } from './support/server'

async function newCase(courts, options = {}) {
    const diary = await openDiary({ path: '/cases/new', seed: (api) => seedList(api, 'court', courts), ...options })
    await picker(diary.page, 'Court').waitFor()
    return diary
}

async function fillCase(page, caseNumber = 'OS 9/2027') {
    await field(page, 'Case number').fill(caseNumber)
    await field(page, 'Title').fill('Rao v. Rao')
}

const idsByLabel = async (api, kind) =>
    Object.fromEntries((await storedList(api, kind)).map((one) => [one.label, one.id]))
const storedCases = async (api) => (await api.get('/cases')).items
const retype = (page, query) => panel(page).getByRole('searchbox').fill(query)

test('one list field: the picker in list order, three one-tap suggestions, and Find or add', async () => {
    const labels = ['Saket', 'Dwarka', 'Rohini', 'Karkardooma']
    const { page, api, seeded } = await newCase([], {
        async seed(api) {
            const ids = await seedList(api, 'court', [...labels, { label: 'Old Court', archived: true }])
            for (const at of [2, 2, 2, 1, 1, 0, 3])
                await api.add('/cases', { caseNumber: '1', title: 'A', courtId: ids[at] })
            return ids
        },
    })
    expect(await optionsOf(page, 'Court')).toEqual(['Choose', ...labels])
    expect(await suggestedFor(page, 'Court')).toEqual(['Rohini', 'Dwarka', 'Saket'])
    await picker(page, 'Court').selectOption({ label: 'Karkardooma' })
    expect(await chosenIn(page, 'Court')).toBe('Karkardooma')
    await find(page, 'Court')
    await button(page, 'Saket').click()
    expect(await chosenIn(page, 'Court')).toBe('Saket')
    await button(page, 'Suggested for Court: Dwarka').click()
    await fillCase(page)
    await button(page, 'Save').click()
    const saved = async () => (await storedCases(api)).find(({ title }) => title === 'Rao v. Rao')
    await expect.poll(saved).toMatchObject({ courtId: seeded[1] })
})

test('one list field: an archived court and a merged stage are shown, and saving keeps their ids', async () => {
    const { page, api, seeded } = await openDiary({
        async seed(api) {
            const [courtId] = await seedList(api, 'court', ['Old Court', 'New Court'])
            const [stageId, mergedIntoId] = await seedList(api, 'stage', ['Summing up', 'Last word'])
            const matter = await api.add('/cases', { caseNumber: '1', title: 'A', courtId, stageId })
            await api.delete(`/list-items/${courtId}`)
            await api.patch(`/list-items/${stageId}`, { mergedIntoId })
            return matter
        },
    })
    await page.goto(`/cases/${seeded.id}`)
    await button(page, 'Edit').click()
    expect(await chosenIn(page, 'Court')).toBe('Old Court (archived)')
    expect(await chosenIn(page, 'Stage')).toBe('Last word')
    await find(page, 'Stage', 'summing')
    await button(page, 'Last word').click()
    await field(page, 'Notes').fill('Brief returned')
    await button(page, 'Save').click()
    const { courtId, stageId } = seeded
    await expect.poll(() => storedCases(api)).toMatchObject([{ notes: 'Brief returned', courtId, stageId }])
})

test('Find: label, code, alias or initials, in any order or script, and by keyboard', async () => {
    const judges = ['III', 'IV', 'XIV'].map((numeral) => `${numeral} Additional District Judge`)
    const { page } = await newCase([...judges, { label: 'Family Court', aliases: ['कुटुंब न्यायालय'] }], {
        size: 'desktop',
    })
    await find(page, 'Court')
    const firsts = { 'adj 4': judges[1], 'judge 14 add': judges[2], 'A.D.J. ३': judges[0], कुटुंब: 'Family Court' }
    for (const [query, label] of Object.entries(firsts)) {
        await retype(page, query)
        expect((await found(page))[0], query).toBe(label)
    }
    await retype(page, 'district')
    for (const key of ['ArrowDown', 'ArrowDown', 'ArrowUp', 'Enter']) await page.keyboard.press(key)
    expect(await chosenIn(page, 'Court')).toBe(judges[1])
    await find(page, 'Case type', 'os')
    await page.keyboard.press('Enter')
    expect(await chosenIn(page, 'Case type')).toBe('Original Suit')
})

test('Find: recent choices come first, survive a reload, and leave with the user', async () => {
    const { page, server, account } = await newCase(['Saket', 'Dwarka', 'Rohini'])
    await picker(page, 'Court').selectOption({ label: 'Rohini' })
    await picker(page, 'Court').selectOption({ label: 'Dwarka' })
    await find(page, 'Court')
    await expect.poll(() => found(page)).toEqual(['Dwarka, Recent', 'Rohini, Recent', 'Saket'])
    page.on('dialog', (leaving) => leaving.accept())
    await page.reload()
    await find(page, 'Court')
    await expect.poll(() => found(page)).toEqual(['Dwarka, Recent', 'Rohini, Recent', 'Saket'])

    await server.addColleague('junior@example.com', account.firm)
    for (const email of ['junior@example.com', account.user.email]) {
        await page.goto('/settings')
        await button(page, 'Sign out').click()
        await panel(page).getByRole('button', { name: 'Sign out' }).click()
        await field(page, 'E-mail').waitFor()
        await signIn(page, email, server)
        await page.goto('/cases/new')
        await find(page, 'Court')
        await expect.poll(() => found(page)).toEqual(['Saket', 'Dwarka', 'Rohini'])
    }
})

test('Find: any of 2,000 items takes a few letters and one tap, and only a screenful is drawn', async () => {
    const { page } = await newCase(Array.from({ length: 2000 }, (_, at) => `Civil Judge ${at + 1}`))
    await find(page, 'Court', 'c')
    expect((await found(page)).slice(7)).toEqual(['Civil Judge 8', 'Show more (1992)', 'Add “c”'])
    await page.keyboard.type('j 1873')
    await button(page, 'Civil Judge 1873').click()
    expect(await chosenIn(page, 'Court')).toBe('Civil Judge 1873')
})

test('add inline: ADJ-II, ADJ-III and A.D.J. II make two courts, and a bad label makes none', async () => {
    const { page, api } = await newCase([])
    for (const [typed, label] of [['ADJ-II'], ['ADJ-III'], ['A.D.J. II', 'ADJ-II']]) {
        await find(page, 'Court', typed)
        await page.keyboard.press('Enter')
        await expect.poll(() => chosenIn(page, 'Court')).toBe(label ?? typed)
    }
    await find(page, 'Court', '..-')
    await page.keyboard.press('Enter')
    await panel(page).getByText('A label needs a letter or a digit.').first().waitFor()
    await retype(page, 'x'.repeat(201))
    await page.keyboard.press('Enter')
    await panel(page)
        .getByText(/200 characters/)
        .first()
        .waitFor()
    await expect.poll(async () => Object.keys(await idsByLabel(api, 'court'))).toEqual(['ADJ-II', 'ADJ-III'])
})

test('add inline: a near miss asks "Did you mean", an archived label is restored, and both can be undone', async () => {
    const { page, api } = await newCase(['Court IV', { label: 'Old Court', archived: true }])
    await find(page, 'Stage', 'Appereance')
    await button(page, 'Add “Appereance”').click()
    await shown(page, 'Did you mean “Appearance”?')
    await button(page, 'Use “Appearance”').click()
    await expect.poll(() => chosenIn(page, 'Stage')).toBe('Appearance')
    await find(page, 'Stage', 'Appereance')
    await page.keyboard.press('Enter')
    await button(page, 'Add “Appereance” as new').click()
    await expect.poll(() => chosenIn(page, 'Stage')).toBe('Appereance')
    await undo(page)
    await expect.poll(async () => (await storedList(api, 'stage')).at(-1)).toMatchObject({ archived: true })

    await find(page, 'Court', 'Court 4th')
    await button(page, 'Add “Court 4th”').click()
    await shown(page, 'Did you mean “Court IV”?')
    await button(page, 'Cancel').click()
    await retype(page, 'old court')
    await button(page, 'Restore “old court”').click()
    await button(page, 'Restore').click()
    await expect.poll(() => chosenIn(page, 'Court')).toBe('Old Court')
    await undo(page)
    await expect.poll(() => optionsOf(page, 'Court')).not.toContain('Old Court')
})

test('add inline: offline in a half-filled form, and then renamed on another device', async () => {
    const { page, context, api } = await newCase([])
    await storedForOffline(page)
    await context.setOffline(true)
    await fillCase(page)
    await find(page, 'Court', 'Rent Contoller')
    await button(page, 'Add “Rent Contoller”').click()
    await expect.poll(() => chosenIn(page, 'Court')).toBe('Rent Contoller')
    expect(await field(page, 'Title').inputValue()).toBe('Rao v. Rao')
    await button(page, 'Save').click()
    await shown(page, 'OS 9/2027 saved')
    await context.setOffline(false)
    await expect.poll(() => storedCases(api)).toHaveLength(1)
    const [{ id, courtId }] = await storedCases(api)
    await api.patch(`/list-items/${courtId}`, { label: 'Tenancy Tribunal' })
    await page.goto(`/cases/${id}`)
    await shown(page, 'Tenancy Tribunal')
    await page.goto('/cases')
    await page.getByRole('searchbox').fill('contoller x')
    await page.getByText('Rao v. Rao').waitFor({ state: 'hidden' })
    await page.getByRole('searchbox').fill('tenancy')
    await shown(page, 'Rao v. Rao')
})

test('suggestions: a case number suggests its types, and the type’s group ranks stages without hiding any', async () => {
    const { page } = await newCase([], {
        seed: (api) => seedList(api, 'caseType', [{ label: 'Small Cause Suit', code: 'SC' }]),
    })
    await field(page, 'Case number').fill('O.S. 123/2024')
    expect(await suggestedFor(page, 'Case type')).toEqual(['Original Suit'])
    await field(page, 'Case number').fill('S.C. No. 7 of 2026')
    expect(await suggestedFor(page, 'Case type')).toEqual(['Sessions Case', 'Small Cause Suit'])
    expect(await chosenIn(page, 'Case type')).toBe('None')

    const before = await optionsOf(page, 'Stage')
    await button(page, 'Suggested for Case type: Sessions Case').click()
    const after = await optionsOf(page, 'Stage')
    expect(before.indexOf('Pleadings')).toBeLessThan(before.indexOf('Sentence'))
    expect(after.indexOf('Pleadings')).toBeGreaterThan(after.indexOf('Sentence'))
    expect([...after].sort()).toEqual([...before].sort())
})

test('suggestions: an outcome offers what followed in the user’s own cases of that type, then list order', async () => {
    const { page } = await openDiary({
        now: NOW,
        async seed(api, { server, account }) {
            const [courtId] = await seedList(api, 'court', ['Saket'])
            const [types, stages, purposes] = await Promise.all(
                ['caseType', 'stage', 'purpose'].map((kind) => idsByLabel(api, kind)),
            )
            const listed = async (as, caseNumber, type, date) => {
                const fields = { courtId, caseTypeId: types[type], stageId: stages.Appearance, visibility: 'firm' }
                const matter = await as.add('/cases', { caseNumber, title: 'A v. B', ...fields })
                return as.add('/hearings', { caseId: matter.id, date, purposeId: purposes.Appearance })
            }
            const heard = async (as, type, stage, purpose) => {
                const { id } = await listed(as, 'Earlier', type, '2027-02-01')
                const next = { nextDate: '2027-06-01', stageId: stages[stage], nextPurposeId: purposes[purpose] }
                await as.post(`/hearings/${id}/outcome`, { state: 'done', ...next })
            }
            const colleague = apiFor(server, (await server.addColleague('junior@example.com', account.firm)).token)
            await heard(api, 'Original Suit', 'Mediation / Lok Adalat', 'Orders')
            await heard(api, 'Sessions Case', 'Sentence', 'Bail Hearing')
            await heard(colleague, 'Original Suit', 'Stayed', 'Arguments')
            await listed(api, 'OS 5/2027', 'Original Suit', DAY)
        },
    })
    await button(page, 'Record outcome, OS 5/2027').click()
    await expect.poll(() => suggestedFor(page, 'Stage')).toEqual(['Mediation / Lok Adalat', 'Pleadings', 'Issues'])
    expect(await suggestedFor(page, 'Next purpose')).toEqual(['Orders', 'Service of Summons / Notice', 'Steps'])
    expect(await chosenIn(page, 'Stage')).toBe('Appearance')
    await button(page, 'Suggested for Stage: Pleadings').click()
    expect(await chosenIn(page, 'Stage')).toBe('Pleadings')

    await find(page, 'Next purpose', 'Site inspection')
    await page.keyboard.press('Enter')
    await expect.poll(() => chosenIn(page, 'Next purpose')).toBe('Site inspection')
    await button(page, 'Find or add: Next purpose').and(page.locator(':focus')).waitFor()
    expect(await chosenIn(page, 'Stage')).toBe('Pleadings')
})
