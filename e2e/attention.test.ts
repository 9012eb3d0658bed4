import { expect, test } from 'vitest'
import { button, DAY, hearingsOf, NOW, seedCourtDay } from './support/courtDay'
import { openDiary } from './support/diary'
import { apiFor } from './support/server'

async function record(page, caseNumber, date, notes = '') {
    await button(page, `Record outcome, ${caseNumber}`).click()
    await page.getByRole('textbox', { name: 'Next date' }).fill(date)
    await page.getByRole('textbox', { name: 'Notes' }).fill(notes)
    await button(page, 'Save').click()
    await button(page, new RegExp(`^Correct outcome, ${caseNumber}`)).waitFor()
}

test('dates that clash with another device’s are all listed until the user chooses', async () => {
    const { page, context, api, seeded } = await openDiary({ now: NOW, seed: seedCourtDay })
    const { cases, hearings } = seeded
    await record(page, 'OS 4/2027', '17/3')
    await context.setOffline(true)
    for (const number of [1, 2, 3]) await record(page, `OS ${number}/2027`, '17/3', 'Typed in the corridor')
    await api.post(`/hearings/${hearings[0].id}/outcome`, { nextDate: '2027-04-01', outcome: 'Typed in the office' })
    await api.post(`/hearings/${hearings[1].id}/outcome`, { nextDate: '2027-04-02' })
    await api.post(`/cases/${cases[2].id}/close`, {})
    await context.setOffline(false)
    await button(page, /3 dates clash/).waitFor()

    await page.goto('/?date=2027-03-17')
    await expect.poll(() => page.getByText(/^Date clashes/).count()).toBe(3)
    await page.getByText('Settle the date').first().click()
    await page.getByText('Typed in the corridor').waitFor()
    await button(page, 'Keep, Next on Wed 17 Mar 2027, OS 1/2027').click()
    await page.getByText('OS 1/2027: your choice is saved').waitFor()
    await button(page, 'Keep both, OS 2/2027').click()
    await page.getByText('OS 2/2027: your choice is saved').waitFor()
    await button(page, 'Keep, Case closed, OS 3/2027').click()
    await page.getByText('No edit needs attention.').waitFor()
    await expect.poll(async () => (await api.get('/clashes?status=open')).items).toEqual([])
    expect(await Promise.all(cases.slice(0, 3).map((matter) => hearingsOf(api, matter)))).toEqual([
        [`${DAY} done`, '2027-03-17 scheduled'],
        [`${DAY} done`, '2027-03-17 scheduled', '2027-04-02 scheduled'],
        [`${DAY} done`, '2027-03-17 cancelled'],
    ])
    expect((await api.get(`/hearings/${hearings[0].id}`)).outcome).toBe('Typed in the corridor')
})

test('a refused edit can be retried, changed or discarded', async () => {
    const { page, context, seeded } = await openDiary({
        now: NOW,
        async seed(_, { server, account }) {
            const senior = apiFor(server, (await server.addColleague('senior@example.com', account.firm)).token)
            const { cases, hearings } = await seedCourtDay(senior)
            const [caseIds, hearingIds] = [cases, hearings].map((rows) => rows.map(({ id }) => id))
            await senior.post('/hearings/assign', { hearingIds, attendingId: account.user.id, shareCaseIds: caseIds })
            return { senior, share: (visibility) => senior.post('/cases/share', { caseIds, visibility }) }
        },
    })
    const { senior, share } = seeded
    const reported = async () => (await senior.get('/reports')).items.map(({ nextDate }) => nextDate).sort()
    await record(page, 'OS 4/2027', '16/3')
    await expect.poll(reported).toEqual(['2027-03-16'])
    await context.setOffline(true)
    for (const number of [1, 2, 3]) await record(page, `OS ${number}/2027`, '17/3', `Note ${number}`)
    await share('private')
    await context.setOffline(false)
    await button(page, 'Review').click()
    await page.getByText('Note 3').waitFor()

    await share('firm')
    await page.getByText('Rao v. Party 3').last().waitFor()
    await button(page, 'Retry').first().click()
    await expect.poll(reported).toEqual(['2027-03-16', '2027-03-17'])
    await button(page, 'Change').first().click()
    await page.getByRole('textbox', { name: 'Next date' }).fill('22/3')
    await button(page, 'Save and retry').click()
    await expect.poll(reported).toEqual(['2027-03-16', '2027-03-17', '2027-03-22'])
    await button(page, 'Discard').click()
    await button(page.getByRole('dialog'), 'Discard').click()
    await page.getByText('No edit needs attention.').waitFor()
    expect(await reported()).toHaveLength(3)
})
