import { localDate } from '@advocate-diary/domain/dates/days'
import { expect, test } from 'vitest'
import { seedPractice } from '../demo/seedPractice'
import { button, DAY, hearingsOf, NOW, seedCourtDay } from './support/courtDay'
import { openDiary } from './support/diary'

const shown = (page, text) => page.getByText(text).filter({ visible: true }).first().waitFor()
const search = (page) => page.getByLabel('Search cases')
const listed = (page) =>
    page.getByTestId('case-row').evaluateAll((rows) => rows.map((row) => row.ariaLabel.split(',')[0]))

/** A case that lacks nothing but `fields`, with a hearing on `date`. */
function seedCase(date, fields = {}) {
    return async (api) => {
        const first = async (kind) => (await api.get(`/list-items?kind=${kind}`)).items[0].id
        return api.add('/cases', {
            caseNumber: 'OS 7/2027',
            title: 'Rao v. Rao',
            courtId: (await api.add('/list-items', { kind: 'court', label: 'Family Court' })).id,
            caseTypeId: await first('caseType'),
            stageId: await first('stage'),
            clientId: (await api.add('/clients', { name: 'Asha Rao' })).id,
            opposingLawyerName: 'Adv. Kale',
            nextHearing: date && { id: crypto.randomUUID(), date },
            ...fields,
        })
    }
}

test('acceptance check 3: incomplete case', async () => {
    const { page, api, seeded } = await openDiary({ now: NOW, seed: seedCase('2027-03-20', { stageId: null }) })
    await button(page, 'Incomplete, 1').click()
    await shown(page, 'Missing: Stage')
    await page.getByRole('combobox', { name: 'Stage' }).selectOption({ label: 'Pleadings' })
    await shown(page, 'Nothing is incomplete.')
    await expect.poll(async () => (await api.get(`/cases/${seeded.id}`)).incomplete).toBe(false)
})

test('acceptance check 4: past hearing', async () => {
    const { page } = await openDiary({ now: NOW, seed: seedCase('2027-03-09'), path: '/incomplete' })
    await button(page, 'Record outcome, OS 7/2027').click()
    await page.getByRole('textbox', { name: 'Next date' }).fill('19/3')
    await button(page, 'Save').click()
    await shown(page, 'Nothing is incomplete.')
    await page.getByRole('tab', { name: 'Calendar' }).click()
    await expect.poll(() => button(page, /^Friday, 19 March 2027.*1 hearing/).count()).toBe(1)
})

test('a case that awaits a date is given one in place', async () => {
    const { page, api, seeded } = await openDiary({
        now: NOW,
        seed: seedCase(null, { filingDate: '2027-03-01' }),
        path: '/incomplete',
    })
    await shown(page, 'Waiting 9 days')
    await page.getByRole('textbox', { name: 'Next date' }).fill('14 Apr')
    await page.keyboard.press('Enter')
    await expect.poll(() => hearingsOf(api, seeded)).toEqual(['2027-04-14 scheduled'])
})

test('the Incomplete badge moves to the new day at midnight', async () => {
    const { page } = await openDiary({ now: '2027-03-10T23:57:00+05:30', seed: seedCase(DAY) })
    await button(page, 'Incomplete').waitFor()
    await page.clock.fastForward('04:00')
    await expect.poll(() => button(page, 'Incomplete, 1').count()).toBe(1)
})

test('acceptance check 6: search', async () => {
    const seed = async (api) => {
        const { id: courtId } = await api.add('/list-items', { kind: 'court', label: 'Family Court' })
        for (const [at, name] of ['Zubin', 'Meena', 'Geeta'].entries()) {
            await api.add('/cases', {
                caseNumber: `OS ${at}`,
                title: 'A v. B',
                courtId,
                clientId: (await api.add('/clients', { name })).id,
            })
        }
        return courtId
    }
    const { page, api, seeded } = await openDiary({ seed, path: '/cases' })
    await search(page).fill('z')
    await expect.poll(() => listed(page)).toHaveLength(3)
    await search(page).fill('zu')
    await expect.poll(() => listed(page)).toEqual(['OS 0'])
    await page.waitForURL(/searching=/)
    await page.reload()
    await expect.poll(() => listed(page)).toEqual(['OS 0'])

    await api.patch(`/list-items/${seeded}`, { label: 'Kutumb Nyayalaya' })
    await page.goto('/cases?q=kutumb+meena')
    await expect.poll(() => listed(page)).toEqual(['OS 1'])
})

test('the API finds the same cases in the same order, closed ones too', async () => {
    const seed = (_api, { server, account }) =>
        seedPractice(server.db, account.firm, { cases: 900, open: 50, today: localDate(Date.now()) })
    const { page, api } = await openDiary({ seed, path: '/cases' })
    for (const query of ['patil civil', 'os 12', 'pateel acjm']) {
        const { items } = await api.get(`/cases?q=${encodeURIComponent(query)}&limit=20`)
        expect(items.length).toBeGreaterThan(1)
        await search(page).fill(query)
        await expect
            .poll(async () => (await listed(page)).slice(0, 20))
            .toEqual(items.map(({ caseNumber }) => caseNumber))
    }
})

test('a court that is not sitting moves in four taps, and one Undo brings it back', async () => {
    const { page, api, seeded } = await openDiary({ now: NOW, seed: seedCourtDay })
    const all = () => Promise.all(seeded.cases.map((matter) => hearingsOf(api, matter)))
    const moved = [`${DAY} adjourned`, '2027-03-17 scheduled']
    await button(page, 'Court not sitting, Saket Court 12').click()
    await button(page, /^1 week,/).click()
    await button(page, 'Judge on leave').click()
    await button(page, 'Adjourn 3 hearings').click()
    await expect.poll(all).toEqual([moved, moved, moved, [`${DAY} scheduled`]])
    expect((await api.get(`/hearings/${seeded.hearings[0].id}`)).outcome).toBe('Judge on leave')
    await button(page, 'Undo').click()
    await expect.poll(async () => (await all())[0]).toEqual([`${DAY} scheduled`])
})

test('a strike leaves the ticked hearings of the whole day awaiting a date', async () => {
    const { page, api, seeded } = await openDiary({ now: NOW, seed: seedCourtDay })
    await button(page, 'Court not sitting, Saket Court 12').click()
    await page.getByRole('radio', { name: 'The whole day' }).click()
    await page.getByRole('checkbox', { name: 'Date awaited' }).click()
    await page.getByRole('checkbox', { name: /^OS 2\/2027/ }).click()
    await button(page, 'Adjourn 3 hearings').click()
    const states = async () => (await Promise.all(seeded.cases.map((matter) => hearingsOf(api, matter)))).flat()
    await expect
        .poll(states)
        .toEqual(['adjourned', 'scheduled', 'adjourned', 'adjourned'].map((state) => `${DAY} ${state}`))
})

test('a deleted case is restored with its hearings', async () => {
    const seed = async (api) => api.delete(`/cases/${(await seedCase(DAY)(api)).id}`)
    const { page } = await openDiary({ now: NOW, seed, path: '/cases' })
    await button(page, 'More').click()
    await page.getByRole('menuitem', { name: 'Recently deleted' }).click()
    await shown(page, 'Kept until Fri 9 Apr 2027')
    await button(page, 'Restore case OS 7/2027').click()
    await page.getByRole('tab', { name: 'Today' }).click()
    await expect.poll(() => button(page, 'Record outcome, OS 7/2027').count()).toBe(1)
})
