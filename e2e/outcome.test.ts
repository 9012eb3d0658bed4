import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect, onTestFinished, test } from 'vitest'
import { openDevice, storedForOffline } from './support/browser'
import { button, DAY, hearingsOf, NOW, rowsOf, seedCourtDay } from './support/courtDay'
import { openDiary, signIn } from './support/diary'
import { apiFor, startServer } from './support/server'

const field = (page, name) => page.getByRole('textbox', { name, exact: true })

async function record(page, number, quick) {
    await button(page, `Record outcome, OS ${number}/2027`).click()
    await button(page, quick).click()
    await button(page, 'Save').click()
    await button(page, new RegExp(`^Correct outcome, OS ${number}/`)).waitFor()
}

test('an ordinary outcome takes three taps, and its date is offered for the next case in that court', async () => {
    const { page, api, seeded } = await openDiary({ now: NOW, seed: seedCourtDay })
    await record(page, 1, /^2 weeks, Wed 24 Mar/)
    await page.getByText('1 of 4 recorded').waitFor()
    await button(page, 'Correct outcome, OS 1/2027, Done, Wed 24 Mar').waitFor()
    await record(page, 2, 'Just given, Wed 24 Mar, 1 hearing')
    await expect.poll(() => hearingsOf(api, seeded.cases[1])).toEqual([`${DAY} done`, '2027-03-24 scheduled'])
    const heard = await api.get(`/hearings/${seeded.hearings[1].id}`)
    expect(heard).toMatchObject({ courtId: seeded.courts[0], stageId: seeded.stageId })
    expect((await api.get(`/hearings/${heard.nextHearingId}`)).purposeId).toBe(seeded.purposeId)

    await button(page, 'Record outcome, OS 4/2027').click()
    await button(page, 'Save').click()
    await page.getByText('Choose the next date, Date awaited or Disposed.').waitFor()
    expect(await button(page, /^Just given/).count()).toBe(0)
})

test('a whole day is recorded from the keyboard, with dates typed in any usual way', async () => {
    const { page, api, seeded } = await openDiary({ now: NOW, size: 'desktop', seed: seedCourtDay })
    await button(page, 'Record outcome, OS 1/2027').focus()
    const typed = { '14/3': '2027-03-14', '15-04-27': '2027-04-15', '16 Mar': '2027-03-16', '2m': '2027-05-10' }
    for (const [index, text] of Object.keys(typed).entries()) {
        await button(page, `Record outcome, OS ${index + 1}/2027`)
            .and(page.locator(':focus'))
            .waitFor()
        await page.keyboard.press('Enter')
        await field(page, 'Next date').waitFor()
        await page.keyboard.type(text)
        await page.keyboard.press('Enter')
        await field(page, 'Next date').waitFor({ state: 'hidden' })
    }
    await page.getByText('4 of 4 recorded').waitFor()
    for (const [index, date] of Object.values(typed).entries()) {
        await expect.poll(() => hearingsOf(api, seeded.cases[index])).toEqual([`${DAY} done`, `${date} scheduled`])
    }
})

test('a typed date is spelled out, month first where the firm writes so, and a bad one blocks the save', async () => {
    const { page, api, seeded } = await openDiary({ now: NOW, firm: { countryCode: 'US' }, seed: seedCourtDay })
    await button(page, 'Record outcome, OS 1/2027').click()
    await field(page, 'Notes').fill('Witness absent')
    await field(page, 'Next date').fill('4/5')
    await page.getByText('Monday, 5 April 2027').waitFor()
    const faults = { '2/30': 'There is no such day', soon: 'This is not a date', '3/10/27': 'Choose a date after' }
    for (const [text, message] of Object.entries(faults)) {
        await field(page, 'Next date').fill(text)
        await button(page, 'Save').click()
        await page.getByText(message).waitFor()
        expect(await field(page, 'Next date').inputValue()).toBe(text)
    }
    await page.keyboard.press('Escape')
    await button(page, 'Keep editing').click()
    await page.getByRole('radio', { name: 'Date awaited' }).click()
    await button(page, 'Save').click()
    await expect.poll(() => hearingsOf(api, seeded.cases[0])).toEqual([`${DAY} done`])
    expect((await api.get(`/hearings/${seeded.hearings[0].id}`)).outcome).toBe('Witness absent')
})

test('undoing, recording again, correcting and removing all move the one next hearing', async () => {
    const { page, api, seeded } = await openDiary({ now: NOW, seed: seedCourtDay })
    const stored = () => hearingsOf(api, seeded.cases[0])
    await record(page, 1, /^1 week/)
    await button(page, 'Undo').click()
    await expect.poll(stored).toEqual([`${DAY} scheduled`])
    await record(page, 1, /^2 weeks/)
    await expect.poll(stored).toEqual([`${DAY} done`, '2027-03-24 scheduled'])

    await button(page, /^Correct outcome/).click()
    await page.getByRole('radio', { name: 'Adjourned' }).click()
    await button(page, /^1 month/).click()
    await button(page, 'Save').click()
    await expect.poll(stored).toEqual([`${DAY} adjourned`, '2027-04-10 scheduled'])

    await button(page, /^Correct outcome/).click()
    await button(page, 'Remove outcome').click()
    await page.getByText('the hearing on Sat 10 Apr is cancelled').waitFor()
    await button(page, 'Remove outcome').last().click()
    await page.getByText('0 of 4 recorded').waitFor()
    await expect.poll(stored).toEqual([`${DAY} scheduled`])
})

test('disposal names the hearings that it cancels, and an earlier outcome offers only its notes', async () => {
    const seed = async (api) => {
        const day = await seedCourtDay(api)
        const caseId = day.cases[0].id
        const earlier = await api.add('/hearings', { caseId, date: '2027-03-09' })
        await api.post(`/hearings/${earlier.id}/outcome`, { state: 'done', nextDate: DAY })
        await api.add('/hearings', { caseId, date: '2027-05-03' })
        return { ...day, earlier }
    }
    const { page, api, seeded } = await openDiary({ now: NOW, seed })
    await button(page, 'Record outcome, OS 1/2027').click()
    await button(page, /^Already fixed, Mon 3 May/).waitFor()
    await page.getByRole('radio', { name: 'Disposed' }).click()
    await page.getByText('Disposing cancels the hearing on Mon 3 May.').waitFor()
    await button(page, 'Save').click()
    await button(page, 'Correct outcome, OS 1/2027, Done, Disposed').waitFor()

    await button(page, 'Previous day').click()
    await button(page, 'Correct outcome, OS 1/2027, Done, Wed 10 Mar').click()
    await field(page, 'Notes').fill('Order reserved')
    expect(await field(page, 'Next date').count()).toBe(0)
    await button(page, 'Save').click()
    await expect.poll(async () => (await api.get(`/hearings/${seeded.earlier.id}`)).outcome).toBe('Order reserved')
    expect(await hearingsOf(api, seeded.cases[0])).toEqual(['2027-03-09 done', `${DAY} done`, '2027-05-03 cancelled'])
    expect((await api.get(`/cases/${seeded.cases[0].id}`)).status).toBe('disposed')
})

test('an outcome recorded offline reaches a second browser, and outlives a restart of the backend', async () => {
    const dataDir = mkdtempSync(join(tmpdir(), 'diary-'))
    onTestFinished(() => rmSync(dataDir, { recursive: true, force: true }))
    const file = join(dataDir, 'diary.sqlite')
    const email = 'advocate@example.com'
    const server = await startServer({ now: NOW, file })
    await seedCourtDay(apiFor(server, (await server.register(email)).token))
    const { page, context } = await openDevice(server, { now: NOW })
    await signIn(page, email, server)
    await page.getByText('0 of 4 recorded').waitFor()
    await storedForOffline(page)

    await context.setOffline(true)
    await record(page, 1, /^1 week/)
    await page.reload()
    await page.getByText('1 of 4 recorded').waitFor()
    await page.getByText('1 pending sync').waitFor()
    await context.setOffline(false)
    await page.getByText('1 pending sync').waitFor({ state: 'hidden' })

    const findsNextHearing = async (backend) => {
        const other = await openDevice(backend, { now: NOW, size: 'desktop' })
        await signIn(other.page, email, backend)
        await other.page.goto('/?date=2027-03-17')
        await button(other.page, 'Record outcome, OS 1/2027').waitFor()
        expect(await rowsOf(other.page).innerText()).toContain('Prev. Wed 10 Mar')
    }
    await findsNextHearing(server)
    await server.close()
    await findsNextHearing(await startServer({ now: NOW, file }))
})
