import { readFileSync } from 'node:fs'
import { expect, test } from 'vitest'
import { storedForOffline } from './support/browser'
import { openDiary } from './support/diary'
import { importFile, optionsOf, picker, seedList, storedList } from './support/listField'
import {
    topButton as button,
    field,
    fromMenu,
    labelsOnServer,
    openCourts,
    panel,
    shown,
    undo,
} from './support/listScreen'

const control = (page, role, name) => panel(page).getByRole(role, { name })
const heading = (page, name) => control(page, 'heading', name).waitFor()
const contents = async (api) =>
    (await storedList(api, 'court')).map(({ label, code, note, group, aliases, archived }) => {
        return { label, code, note, group, aliases, archived }
    })

async function paste(page, lines) {
    await fromMenu(page, 'Add many')
    await field(page, 'Paste lines').fill(lines.join('\n'))
}

test('starter lists: a new firm has its country’s, and ticks its courts when first needed, offline too', async () => {
    const { page, context, api } = await openDiary({ path: '/cases/new' })
    await picker(page, 'Court').waitFor()
    expect(await optionsOf(page, 'Case type')).toContain('Original Suit')
    expect(await optionsOf(page, 'Court')).toEqual(['Choose'])
    await storedForOffline(page)
    await context.setOffline(true)
    await button(page, 'Starter courts').click()
    await control(page, 'checkbox', /^High Court/).waitFor()
    expect(await panel(page).getByRole('checkbox', { checked: true }).count()).toBe(0)
    await control(page, 'checkbox', /^Chief Judicial Magistrate/).click()
    await control(page, 'checkbox', /^High Court/).click()
    await button(page, 'Add 2 courts').click()
    await expect.poll(() => optionsOf(page, 'Court')).toEqual(['Choose', 'High Court', 'Chief Judicial Magistrate'])
    await context.setOffline(false)
    await expect.poll(() => contents(api)).toMatchObject([{ code: 'HC' }, { code: 'CJM' }])
})

test('starter lists: the common-law set can be added again without duplicates', async () => {
    const { page, api, seeded } = await openDiary({
        firm: { countryCode: 'KE' },
        path: '/settings/lists/stage',
        async seed(api) {
            const stages = await storedList(api, 'stage')
            await api.delete(`/list-items/${stages.find(({ label }) => label === 'Disclosure').id}`)
            return stages.map(({ label }) => ({ label, archived: false }))
        },
    })
    await fromMenu(page, 'Add starter items')
    expect(await control(page, 'checkbox', 'Filed, Already in the list').isDisabled()).toBe(true)
    expect(await button(page, 'Add').isDisabled()).toBe(true)
    await control(page, 'checkbox', /^Disclosure, Archived/).click()
    await button(page, 'Add 1 stage').click()
    await expect.poll(() => storedList(api, 'stage')).toMatchObject(seeded)
})

test('a series of courts: an empty firm has fourteen after seven taps and two typed fields', async () => {
    const { page, api } = await openDiary()
    await page.getByRole('tab', { name: 'Cases' }).click()
    await button(page, 'New case').click()
    await button(page, 'Series of courts').click()
    await button(page, 'Additional District Judge').click()
    await field(page, 'To').click()
    await page.keyboard.type('14')
    await field(page, 'Place (optional)').click()
    await page.keyboard.type('Pune')
    await button(page, 'Add 14 courts').click()
    const labels = Array.from({ length: 14 }, (_, at) => `Additional District Judge ${at + 1}, Pune`)
    await expect.poll(() => labelsOnServer(api)).toEqual(labels)
    expect(await optionsOf(page, 'Court')).toEqual(['Choose', ...labels])
    await undo(page)
    await expect.poll(() => labelsOnServer(api)).toEqual([])
})

test('a series of courts: Roman numerals, a bad range, and courts that are already there', async () => {
    const { page, api } = await openCourts(['III Civil Judge'])
    await fromMenu(page, 'Add a numbered series')
    await field(page, 'Name').fill('Civil Judge')
    await field(page, 'From').fill('3')
    await field(page, 'To').fill('2')
    await control(page, 'radio', 'I, II, III').click()
    await button(page, 'Add').click()
    await shown(page, 'Give a whole number from 3 to 89.')
    await field(page, 'To').fill('5')
    await heading(page, 'Already there (1)')
    await button(page, 'Add 2 courts').click()
    await expect.poll(() => labelsOnServer(api)).toEqual(['III Civil Judge', 'IV Civil Judge', 'V Civil Judge'])
})

test('add many: pasted lines are sorted, never split at a comma, added as one, and safe to repeat', async () => {
    const { page, api } = await openCourts(['Family Court', 'Rent Controller', 'Labour Court'])
    const lines = ['Civil Judge, Pune', 'FAMILY COURT', '', 'Rent Contoller', 'Labor Court', '---', 'NCLT', 'n.c.l.t.']
    await paste(page, lines)
    for (const name of ['New (2)', 'Similar (2)', 'Already there (1)']) await heading(page, name)
    await shown(page, '1 repeated line counts once. Line 6 has no label and is left out.')
    await control(page, 'checkbox', 'Labor Court').click()
    await button(page, 'Add 3 courts').click()
    const added = ['Civil Judge, Pune', 'Labor Court', 'NCLT']
    await expect.poll(async () => (await labelsOnServer(api)).slice(3)).toEqual(added)
    await undo(page)
    await expect.poll(() => labelsOnServer(api)).toHaveLength(3)

    await paste(page, lines)
    await heading(page, 'New (2)')
    await control(page, 'checkbox', 'Labor Court').click()
    await button(page, 'Add 3 courts').click()
    await fromMenu(page, 'Select')
    for (const name of added) await page.getByRole('checkbox', { name }).click()
    await button(page, 'Archive').click()

    await paste(page, lines)
    await heading(page, 'Already there (4)')
    expect(await button(page, 'Add').isDisabled()).toBe(true)
    await control(page, 'switch', 'Restore the 3 that are archived').click()
    await button(page, 'Add 3 courts').click()
    await expect.poll(async () => (await labelsOnServer(api)).slice(3)).toEqual(added)
    expect((await storedList(api, 'court')).filter(({ undone }) => !undone)).toHaveLength(6)
})

test('add many: codes are split off when most lines have one, and spreadsheet cells are read, offline', async () => {
    const { page, context, api } = await openCourts(['Saket'])
    await storedForOffline(page)
    await context.setOffline(true)
    await paste(page, ['FC - Family Court', 'LC - Labour Court', 'Tribunal'])
    await control(page, 'switch', 'Split off codes').click()
    await panel(page).getByText('FC - Family Court', { exact: true }).waitFor()
    await control(page, 'switch', 'Split off codes').click()
    await panel(page).getByText('Family Court', { exact: true }).waitFor()
    await button(page, 'Add 3 courts').click()
    await paste(page, ['Name\tCode\tNote', 'Rent Court, East\tRC\tRoom 4'])
    await button(page, 'Add 1 court').click()
    await context.setOffline(false)
    await expect
        .poll(async () => (await contents(api)).slice(1))
        .toMatchObject([
            { label: 'Family Court', code: 'FC' },
            { label: 'Labour Court', code: 'LC' },
            { label: 'Tribunal', code: null },
            { label: 'Rent Court, East', code: 'RC', note: 'Room 4' },
        ])
})

test('add many: a CSV file offers its columns, and one that cannot be read says why', async () => {
    const { page, api } = await openCourts(['Saket'])
    await fromMenu(page, 'Add many')
    const refused = {
        'not UTF-8': Buffer.from('Cour d\xe9partementale', 'latin1'),
        'over 2 MB': 'Court\n'.repeat(400_000),
    }
    for (const [message, content] of Object.entries(refused)) {
        await importFile(page, 'courts.csv', content)
        await shown(page, message)
        expect(await button(page, 'Add').isDisabled()).toBe(true)
        await button(page, 'Remove file').click()
    }
    const rows = ['state,district,complex', 'Goa,North Goa,"Civil Court, Mapusa"', 'Goa,South Goa,Margao Complex']
    await importFile(page, 'courts.csv', rows.join('\r\n'))
    await picker(page, 'Column with the labels').selectOption({ label: 'district: North Goa' })
    await panel(page).getByText('South Goa', { exact: true }).waitFor()
    await button(page, 'Add 2 courts').click()
    await expect.poll(() => labelsOnServer(api)).toEqual(['Saket', 'North Goa', 'South Goa'])
})

test('add many: a list’s CSV imports back unchanged, also as a spreadsheet saves it', async () => {
    const first = await openDiary({
        path: '/settings/lists/court',
        seed: (api) =>
            seedList(api, 'court', [
                {
                    label: 'Civil Judge, Pune',
                    code: 'CJ',
                    note: '=Room "4"',
                    group: 'civil',
                    aliases: ['a;b', 'दीवानी'],
                },
                { label: 'A - B Court', archived: true },
            ]),
    })
    const download = first.page.waitForEvent('download')
    await fromMenu(first.page, 'Export CSV')
    const exported = readFileSync(await (await download).path())

    const { page, api } = await openCourts([])
    await fromMenu(page, 'Add many')
    await importFile(page, 'courts.csv', exported)
    await button(page, 'Add 2 courts').click()
    await expect.poll(() => contents(api)).toEqual(await contents(first.api))

    await fromMenu(page, 'Add many')
    await importFile(
        page,
        'saved.csv',
        '\uFEFFOur courts;\r\n;\r\nLabel;Code\r\nCivil Judge, Pune;CJ\r\n;\r\nA - B Court;\r\n',
    )
    await heading(page, 'Already there (2)')
    expect(await button(page, 'Add').isDisabled()).toBe(true)
})

test('add many: 2,000 lines against 2,000 items show progress, and only a few rows are drawn', async () => {
    const courts = (from) => Array.from({ length: 2000 }, (_, at) => `Civil Judge ${from + at}`)
    const { page } = await openCourts(courts(1), [], { permissions: ['clipboard-read', 'clipboard-write'] })
    await fromMenu(page, 'Add many')
    await page.evaluate((text) => navigator.clipboard.writeText(text), courts(501).join('\n'))
    await Promise.all([
        page.waitForFunction(() => document.querySelector('[aria-label="Comparing with your list"]')),
        field(page, 'Paste lines').press('ControlOrMeta+V'),
    ])
    await heading(page, 'Already there (1500)')
    await button(page, 'Show more (495)').waitFor()
    await button(page, 'Add 500 courts').click()
    await shown(page, 'Added 500 courts')
})
