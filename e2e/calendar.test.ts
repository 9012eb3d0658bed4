import { expect, test } from 'vitest'
import { openDevice, storedForOffline } from './support/browser'
import { button, hearingsOf, NOW, seedCourtDay } from './support/courtDay'
import { openDiary, signIn } from './support/diary'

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
    await expect
        .poll(() => page.getByTestId('hearing-row').allInnerTexts())
        .toEqual([expect.stringContaining('OS 1/2027')])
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
    await expect.poll(() => page.getByTestId('hearing-row').count()).toBe(4)
    const holi = button(page, 'Monday, 22 March 2027, No hearings')
    expect(await shadeOf(holi)).toBe(await shadeOf(button(page, /^Tuesday, 23 March/)))
})
