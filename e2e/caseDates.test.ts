import { expect, test } from 'vitest'
import { answer, box, openCase, picker, text } from './support/casePage'
import { button } from './support/courtDay'

const row = (page, start) => page.getByRole('button', { name: new RegExp(`^${start}`) })
const hearingOn =
    (date) =>
    async (api, { matter }) => ({ hearing: await api.add('/hearings', { caseId: matter.id, date }) })

async function addHearing(page, date) {
    await button(page, 'Add hearing').click()
    await box(page, 'Date').fill(date)
    await button(page, 'Save').click()
}

test('the case form takes the nearest year, warns of a Sunday and asks about a far date', async () => {
    const { page, court, caseNumbered, hearings } = await openCase('/cases/new')
    await box(page, 'Case number').fill('O.S. 2/2026')
    await box(page, 'Title').fill('Khan v. State')
    await picker(page, 'Court').selectOption(court.id)
    await box(page, 'Next date').fill('14/3')
    await text(page, /is a Sunday/).waitFor()
    await box(page, 'Next date').fill('14/3/2072')
    await button(page, 'Save').click()
    await text(page, '45 years from today').waitFor()
    await answer(page, 'Cancel')
    await box(page, 'Next date').fill('5/3')
    await button(page, 'Save').click()
    await expect.poll(() => caseNumbered('O.S. 2/2026')).toBeDefined()
    const { id } = await caseNumbered('O.S. 2/2026')
    expect(await hearings(id)).toEqual(['2027-03-05 scheduled'])

    await button(page, 'Edit').click()
    await box(page, 'Next date').fill('2/4')
    await text(page, 'The hearing of Fri 5 Mar 2027 is due').waitFor()
    await button(page, 'Save').click()
    await answer(page, 'Move it')
    await expect.poll(() => hearings(id)).toEqual(['2027-03-05 adjourned', '2027-04-02 scheduled'])
})

test('Add hearing joins a day that the case has, never moves a due hearing, and is undone without a trace', async () => {
    const { page, hearings } = await openCase('/cases/:id', { more: hearingOn('2027-03-10') })
    await addHearing(page, '2/4')
    await answer(page, 'Move it')
    await text(page, 'That hearing has no outcome yet').waitFor()
    await answer(page, 'Move it')
    await expect.poll(hearings).toEqual(['2027-03-10 adjourned', '2027-04-02 scheduled'])
    await row(page, 'Wed 10 Mar 2027, Next: Fri 2 Apr').waitFor()

    await addHearing(page, '2/4')
    await page.getByRole('dialog').waitFor({ state: 'hidden' })
    expect(await row(page, 'Fri 2 Apr').count()).toBe(1)

    await addHearing(page, '9/4')
    await answer(page, 'Keep both')
    await row(page, 'Fri 9 Apr').waitFor()
    await button(page, 'Undo').click()
    await row(page, 'Fri 9 Apr').waitFor({ state: 'detached' })
})

test('Edit hearing asks about a date before the last one, and keeps a typed item number', async () => {
    const more = async (api, setting) => {
        const { hearing } = await hearingOn('2027-03-05')(api, setting)
        await api.post(`/hearings/${hearing.id}/outcome`, {})
    }
    const { page, stored, hearings } = await openCase('/cases/:id', { more })
    await row(page, 'Fri 5 Mar 2027, Date awaited · Later listed for Wed 24 Mar').waitFor()
    await row(page, 'Wed 24 Mar').click()
    await box(page, 'Item number').fill('Suppl. 112')
    await box(page, 'Date').fill('4/1/2020')
    await button(page, 'Save').click()
    await text(page, /Friday, 5 March 2027/).waitFor()
    await answer(page, 'Cancel')
    await box(page, 'Date').fill('25/3')
    await button(page, 'Save').click()
    await row(page, 'Thu 25 Mar 2027, Item Suppl. 112').waitFor()

    await button(page, 'Close case').click()
    await answer(page, 'Mark disposed')
    await row(page, 'Thu 25 Mar.*Cancelled').click()
    await text(page, 'Scheduling this hearing reopens the case.').waitFor()
    await button(page, 'Schedule again').click()
    await text(page, /^Next: Thursday, 25 March 2027/).waitFor()
    await expect
        .poll(async () => [(await stored()).status, ...(await hearings())])
        .toEqual(['open', '2027-03-05 done', '2027-03-25 scheduled'])

    await row(page, 'Thu 25 Mar').click()
    await button(page, 'Cancel hearing').click()
    await button(page, 'Keep it').waitFor()
    await answer(page, 'Cancel hearing')
    await text(page, 'Date awaited · 5 days').waitFor()
})

test('a deadline is added on the case, shows on Today from a week before, and leaves when ticked', async () => {
    const { page, api } = await openCase('/cases/:id')
    const stored = async () => (await api.get('/deadlines')).items
    await button(page, 'Add deadline').click()
    await box(page, 'Due date').fill('two weeks')
    await button(page, 'Save').click()
    await text(page, 'This is required.').waitFor()
    await box(page, 'What is due').fill('File the reply')
    await button(page, 'Save').click()
    await row(page, 'File the reply, Due Wed 24 Mar').click()
    await button(page, 'Due in 1 week').click()
    await button(page, 'Save').click()
    await expect.poll(stored).toMatchObject([{ text: 'File the reply', dueOn: '2027-03-17', done: false }])
    await text(page, 'Next: Wednesday, 24 March 2027').waitFor()

    await page.goto('/')
    await row(page, '1 deadline').click()
    await page.getByRole('checkbox', { name: 'Done: File the reply' }).click()
    await row(page, '1 deadline').waitFor({ state: 'detached' })
    await expect.poll(stored).toMatchObject([{ done: true }])
})
