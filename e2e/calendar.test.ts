import { expect, test } from 'vitest'
import { openDevice, screenshot, storedForOffline } from './support/browser'
import { button, hearingsOf, NOW, rowsOf, seedCourtDay } from './support/courtDay'
import { openDiary, signIn } from './support/diary'
import { exported, printed } from './support/printing'

const shadeOf = (cell) => cell.evaluate((element) => getComputedStyle(element).backgroundColor)

test('the month counts hearings and names holidays, offline too, and a holiday warns without blocking', async () => {
    const { page, context, api, seeded } = await openDiary({ now: NOW, seed: seedCourtDay, path: '/calendar' })
    const holi = button(page, 'Monday, 22 March 2027, No hearings, Holi')
    await holi.waitFor()
    await storedForOffline(page)
    await context.setOffline(true)
    await page.reload()
    await page.getByText('Mon 22 Mar Holi').waitFor()
    expect(await shadeOf(holi)).not.toBe(await shadeOf(button(page, /^Tuesday, 23 March/)))

    await button(page, 'Record outcome, OS 1/2027').click()
    const next = page.getByRole('textbox', { name: 'Next date', exact: true })
    await next.fill('14/3')
    await page.getByText('That day is a Sunday').waitFor()
    await next.fill('26/1/2028')
    await page.getByText('is a public holiday: Republic Day').waitFor()
    await next.fill('22/3')
    await page.getByText('Mon 22 Mar 2027 is a public holiday: Holi').waitFor()
    await button(page, 'Save').click()
    await button(page, 'Monday, 22 March 2027, 1 hearing, Holi').click()
    await expect.poll(() => rowsOf(page).allInnerTexts()).toEqual([expect.stringContaining('OS 1/2027')])
    await context.setOffline(false)
    await expect.poll(() => hearingsOf(api, seeded.cases[0])).toContain('2027-03-22 scheduled')
})

test('without holidays the month is unshaded and still opens a day', async () => {
    const { server } = await openDiary({ now: NOW, seed: seedCourtDay })
    const { page, context } = await openDevice(server, { now: NOW, size: 'desktop' })
    await context.route('**/api/holidays?*', (route) => route.abort())
    await signIn(page, 'advocate@example.com', server)
    await page.goto('/calendar?date=2027-03-01')
    await button(page, 'Wednesday, 10 March 2027, 4 hearings').click()
    await expect.poll(() => rowsOf(page).count()).toBe(4)
    const holi = button(page, 'Monday, 22 March 2027, No hearings')
    expect(await shadeOf(holi)).toBe(await shadeOf(button(page, /^Tuesday, 23 March/)))
})

test('closed days and leave show in the month and warn by complex, and the printed list takes one complex', async () => {
    const seed = async (api) => {
        const { courts } = await seedCourtDay(api)
        const complexIds = []
        for (const [at, town] of ['Gubbi', 'Sira'].entries()) {
            complexIds.push((await api.add('/list-items', { kind: 'complex', label: town })).id)
            await api.patch(`/list-items/${courts[at]}`, { label: 'Civil Judge', complexId: complexIds[at] })
        }
        await api.add('/closures', { weekday: 6, weeks: [2, 4] })
        await api.add('/closures', { startsOn: '2027-03-27', endsOn: '2027-03-28', sitting: true })
        await api.add('/closures', {
            complexId: complexIds[1],
            startsOn: '2027-03-16',
            endsOn: '2027-03-18',
            reason: 'Fair',
        })
        await api.add('/leaves', { startsOn: '2027-03-30', endsOn: '2027-03-31' })
    }
    const { page } = await openDiary({ now: NOW, seed, path: '/calendar', colorScheme: 'dark' })
    for (const line of ['Sat 13 Mar Second Saturday', '16–18 Mar Fair (Sira)', '30–31 Mar On leave'])
        await page.getByText(line).waitFor()
    const shades = await Promise.all([13, 30, 27, 11].map((day) => shadeOf(button(page, new RegExp(`, ${day} March`)))))
    expect([new Set(shades).size, shades[2]]).toEqual([3, shades[3]])
    expect(await rowsOf(page).last().innerText()).toContain('Civil Judge (Sira)')
    await screenshot(page, 'board-closed-days')

    const panel = page.getByRole('dialog')
    const warningsFor = async (number, ...typed) => {
        await button(page, `Record outcome, OS ${number}/2027`).click()
        const warnings = []
        for (const text of typed) {
            await panel.getByRole('textbox', { name: 'Next date', exact: true }).fill(text)
            warnings.push((await panel.getByText(/Check the date/).allInnerTexts()).join())
        }
        await button(panel, 'Save').click()
        return warnings
    }
    expect(await warningsFor(1, '17/3', '28/3', '30/3')).toEqual(['', '', 'You are on leave that day. Check the date.'])
    expect(await warningsFor(4, '17/3')).toEqual(['That is a closed day: Fair (Sira). Check the date.'])

    await button(page, 'Export a hearing list').click()
    await button(page, 'Complex, All complexes').click()
    await panel.getByText('Sira').click()
    expect((await exported(page)).rows).toMatchObject([{ 'Case number': 'OS 4/2027', Complex: 'Sira' }])
    expect(await (await printed(page)).frame.locator('.court').allInnerTexts()).toEqual(['Civil Judge (Sira)'])
})
