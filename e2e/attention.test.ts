import { expect, test } from 'vitest'
import { button, hearingsOf, NOW, seedCourtDay } from './support/courtDay'
import { openDiary } from './support/diary'

/** An outcome saved offline, which the backend refuses because another device has since recorded a different one. */
async function refusedOutcome() {
    const diary = await openDiary({ now: NOW, seed: seedCourtDay })
    const { page, api, seeded } = diary
    await button(page, 'Record outcome, OS 1/2027').waitFor()
    await page.route('**/api/**', (route) => route.abort())
    await button(page, 'Record outcome, OS 1/2027').click()
    await button(page, /^1 week,/).click()
    await page.getByRole('textbox', { name: 'Notes' }).fill('Typed in the corridor')
    await button(page, 'Save').click()
    await button(page, '1 pending sync').waitFor()
    await api.post(`/hearings/${seeded.hearings[0].id}/outcome`, { nextDate: '2027-04-01' })
    await page.unrouteAll()
    await button(page, '1 pending sync').click()
    await page.getByText('Not synced', { exact: true }).waitFor()
    await button(page, 'Review').click()
    await page.getByText('Typed in the corridor').waitFor()
    return { ...diary, dates: () => hearingsOf(api, seeded.cases[0]) }
}

test('a refused edit can be retried', async () => {
    const { page, dates } = await refusedOutcome()
    await button(page, 'Retry').click()
    await expect.poll(dates).toEqual(['2027-03-10 done', '2027-03-17 scheduled'])
})

test('a refused edit can be changed', async () => {
    const { page, dates } = await refusedOutcome()
    await button(page, 'Change').click()
    await page.getByRole('textbox', { name: 'Next date' }).fill('22/3')
    await button(page, 'Save and retry').click()
    await expect.poll(dates).toEqual(['2027-03-10 done', '2027-03-22 scheduled'])
})

test('a refused edit can be discarded', async () => {
    const { page, dates } = await refusedOutcome()
    await button(page, 'Discard').click()
    await button(page.getByRole('dialog'), 'Discard').click()
    await page.getByText('No edit needs attention.').waitFor()
    expect(await dates()).toEqual(['2027-03-10 done', '2027-04-01 scheduled'])
})
