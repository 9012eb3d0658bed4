import type { Locator, Page } from 'playwright-core'

/** A Wednesday morning in Kolkata. */
export const NOW = '2027-03-10T10:00:00+05:30'
export const DAY = '2027-03-10'

/** Two courts, with cases OS 1/2027 to OS 3/2027 in the first and OS 4/2027 in the second, all listed on `DAY`. */
export async function seedCourtDay(api) {
    const item = async (kind, label) => (await api.add('/list-items', { kind, label })).id
    const courts = [await item('court', 'Saket Court 12'), await item('court', 'Rent Tribunal East')]
    const stageId = await item('stage', 'Trial on merits')
    const purposeId = await item('purpose', 'Cross of PW-1')
    const cases = []
    const hearings = []
    for (const number of [1, 2, 3, 4]) {
        const fields = { caseNumber: `OS ${number}/2027`, title: `Rao v. Party ${number}`, stageId }
        cases.push(await api.add('/cases', { ...fields, courtId: courts[number < 4 ? 0 : 1] }))
        hearings.push(await api.add('/hearings', { caseId: cases.at(-1).id, date: DAY, purposeId }))
    }
    return { courts, stageId, purposeId, cases, hearings }
}

export function button(within: Page | Locator, name: string | RegExp): Locator {
    return within.getByRole('button', { name, exact: true })
}

/** The hearings of the day on screen. The days beside it are drawn too, unseen. */
export function rowsOf(page: Page): Locator {
    return page.getByTestId('hearing-row').filter({ visible: true })
}

/** A case's hearings on the backend, as "date state", in order. */
export async function hearingsOf(api, matter): Promise<string[]> {
    const { items } = await api.get(`/hearings?caseId=${matter.id}`)
    return items.map(({ date, state }) => `${date} ${state}`).sort()
}

/** Records a hearing of `seedCourtDay` with its next date a week on. */
export async function giveAWeek(page: Page, number: number): Promise<void> {
    await button(page, `Record outcome, OS ${number}/2027`).click()
    await button(page, /^1 week,/).click()
    await button(page, 'Save').click()
    await button(page, new RegExp(`^Correct outcome, OS ${number}/`)).waitFor()
}
