import { expect, test } from 'vitest'
import { openDevice, storedForOffline } from './support/browser'
import { button, DAY, hearingsOf, NOW } from './support/courtDay'
import { openDiary, signIn } from './support/diary'

const NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10]
const NEXT = '2027-04-20'

/** Ten private cases listed today: six in two courts of one complex, and four in a court elsewhere. */
async function seed(api, { server, account }) {
    for (const name of ['kiran', 'meera']) await server.addColleague(`${name}@example.com`, account.firm)
    const { id: complexId } = await api.add('/list-items', { kind: 'complex', label: 'Saket' })
    const courts = []
    for (const court of [
        { label: 'Court 11', complexId },
        { label: 'Court 12', complexId },
        { label: 'Rent Tribunal' },
    ]) {
        courts.push((await api.add('/list-items', { kind: 'court', ...court })).id)
    }
    const cases = []
    for (const number of NUMBERS) {
        const courtId = courts[Math.min(Math.ceil(number / 3) - 1, 2)]
        cases.push(
            await api.add('/cases', { caseNumber: `OS ${number}/2027`, title: `Rao v. Party ${number}`, courtId }),
        )
        await api.add('/hearings', { caseId: cases.at(-1).id, date: DAY })
    }
    return cases
}

test('a senior hands ten hearings to two juniors, who report offline, and confirms them in two taps', async () => {
    const { page: senior, api, server, seeded: cases } = await openDiary({ now: NOW, seed })
    const handOver = async (place, name, numbers) => {
        await button(senior, `Who attends, ${place}`).click()
        await senior.getByRole('combobox', { name: 'Colleague' }).selectOption({ label: name })
        await button(senior, `Save for ${numbers.length} hearings`).click()
        await senior.getByText(`Share ${numbers.length} private cases with the firm?`).waitFor()
        await button(senior, 'Share and assign').click()
        await senior.getByText(`${name} attends ${numbers.length} hearings`).waitFor()

        const { page, context } = await openDevice(server, { now: NOW })
        await signIn(page, `${name}@example.com`, server)
        await expect.poll(() => button(page, /^Record outcome, /).count()).toBe(numbers.length)
        await storedForOffline(page)
        await context.setOffline(true)
        for (const number of numbers) {
            await button(page, `Record outcome, OS ${number}/2027`).click()
            await button(page, /^Tuesday, 20 April 2027/).click()
            await page.getByRole('textbox', { name: 'Notes' }).fill(`Order in ${number}`)
            await button(page, 'Save').click()
            await button(page, new RegExp(`^Correct outcome, OS ${number}/2027, Reported`)).waitFor()
        }
        return page
    }
    const juniors = [
        await handOver('Saket', 'kiran', NUMBERS.slice(0, 6)),
        await handOver('Rent Tribunal', 'meera', NUMBERS.slice(6)),
    ]
    expect((await api.get('/reports')).items).toEqual([])
    for (const page of juniors) await page.context().setOffline(false)

    await button(senior, /10 reports to confirm/).waitFor()
    expect(await hearingsOf(api, cases[0])).toEqual([`${DAY} scheduled`])
    await button(senior, /10 reports to confirm/).click()
    await button(senior, 'Confirm all').click()
    await expect.poll(async () => (await api.get('/reports?status=confirmed')).items.length).toBe(10)
    for (const matter of cases) expect(await hearingsOf(api, matter)).toEqual([`${DAY} done`, `${NEXT} scheduled`])

    for (const page of [senior, ...juniors]) {
        await page.goto(`/cases/${cases[9].id}`)
        await page.getByText(/Attended by meera/).waitFor()
        await page.getByText('Order in 10').waitFor()
        await page.goto(`/?date=${NEXT}`)
        await page.getByRole('radio', { name: 'Whole firm' }).click()
        await expect.poll(() => page.getByText(/Rao v\. Party/).count()).toBe(10)
        expect(await page.getByText('To confirm').count()).toBe(0)
    }
})
