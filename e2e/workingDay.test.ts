import { expect, test } from 'vitest'
import { openDevice, screenshot, storedForOffline } from './support/browser'
import { button, DAY, NOW } from './support/courtDay'
import { signIn } from './support/diary'
import { chosenIn, find, picker } from './support/listField'
import { field, fromMenu, panel, shown, topButton } from './support/listScreen'
import { printed } from './support/printing'
import { apiFor, startServer } from './support/server'

const EMAIL = 'new.user@example.com'
const COURTS = [1, 2, 3]
    .map((number) => `Additional District Judge ${number}, Pune`)
    .concat('Family Court', 'Labour Court')
const PARTIES = ['Deshmukh', 'Sahyadri Sahakari Bank Ltd. and others', 'पाटील', 'Kulkarni', 'Shaikh']

async function setUpLists(page, look) {
    await page.getByRole('tab', { name: 'Settings' }).click()
    await button(page, /^Courts/).click()
    await shown(page, 'Add a numbered series')
    await look('no-courts')
    await button(page, 'Add a numbered series').click()
    await button(page, 'Additional District Judge').click()
    await field(page, 'To').fill('3')
    await field(page, 'Place (optional)').fill('Pune')
    await look('series')
    await button(page, 'Add 3 courts').click()
    await fromMenu(page, 'Add many')
    await field(page, 'Paste lines').fill('FC - Family Court\nLC - Labour Court')
    await button(page, 'Add 2 courts').click()
    await shown(page, 'Added 2 courts')
    await look('courts')
}

/** Ten cases with their client and stage, and fifteen with the least that a date needs. */
async function enterCases(page, look) {
    await page.getByRole('tab', { name: 'Today' }).click()
    await button(page, 'Add a case').click()
    await field(page, 'Next date').fill('10/3')
    for (let n = 1; n <= 25; n++) {
        const party = PARTIES[n % 5]
        await field(page, 'Case number').fill(`R.C.S. ${n}/2026`)
        await field(page, 'Title').fill(`${party} v. State of Maharashtra`)
        if (n % 5 === 1) await picker(page, 'Court').selectOption({ label: COURTS[(n - 1) / 5] })
        if (n <= 10) {
            await button(page, /^Suggested for Case type/)
                .first()
                .click()
            await find(page, 'Stage', 'evid')
            await page.keyboard.press('Enter')
            await expect.poll(() => chosenIn(page, 'Stage')).toMatch(/evidence/i)
            await button(page, /^Client, /).click()
            await panel(page).getByRole('searchbox').fill(party)
            await panel(page).getByRole('searchbox').press('Enter')
            if (n <= 5) {
                await field(page, 'Phone').fill(`98765 4321${n}`)
                if (n === 1) await look('client')
                await topButton(page, 'Add client').click()
            }
            await button(page, `Client, ${party}`).waitFor()
            await field(page, 'Opposing lawyer').fill('Adv. Joshi')
        }
        if (n === 2) await shown(page, '+91 98765 43212').then(() => look('case-form'))
        await button(page, n < 25 ? 'Save and add another' : 'Save').click()
        if (n < 25) await expect.poll(() => field(page, 'Case number').inputValue()).toBe('')
        if (n === 2) await look('next-case')
    }
    await button(page, 'Edit').waitFor()
    await look('case')
}

/** Eight go to tomorrow, one is disposed of, one awaits its date, and the rest take a quick date. */
async function recordOutcomes(page, look) {
    const barEnd = async () => (await page.getByRole('progressbar').boundingBox()).y
    const before = await barEnd()
    for (let n = 1; n <= 25; n++) {
        await button(page, `Record outcome, R.C.S. ${n}/2026`).click()
        if (n % 3 === 0) await field(page, 'Next date').fill('11/3')
        else if (n < 3) await page.getByRole('radio', { name: n === 1 ? 'Disposed' : 'Date awaited' }).click()
        else await button(page, /^2 weeks,/).click()
        if (n === 5) await look('outcome')
        await button(page, 'Save').click()
        await shown(page, `${n} of 25`)
        if (n === 5) await look('midday')
    }
    expect(await barEnd(), 'the pending chip leaves the list where it was').toBe(before)
}

test.each([
    ['phone', 'light'],
    ['tablet', 'dark'],
    ['desktop', 'light'],
])('a new user’s first day on a %s', { timeout: 600_000 }, async (size, colorScheme) => {
    const server = await startServer({ now: NOW })
    const { page, context } = await openDevice(server, { now: NOW, size, colorScheme })
    const look = (name) => screenshot(page, `day-${size}-${name}`)
    await signIn(page, EMAIL, server)
    await field(page, 'Firm name').fill('Rao & Rao')
    await field(page, 'Your name').fill('Adv. Meera Rao')
    await button(page, 'Create firm').click()
    await button(page, 'Continue').click()
    await shown(page, 'No hearings today')
    await look('empty')
    await setUpLists(page, look)
    await enterCases(page, look)

    await page.getByRole('tab', { name: 'Today' }).click()
    await storedForOffline(page)
    await context.setOffline(true)
    await page.reload()
    await shown(page, '0 of 25')
    await look('morning')
    await recordOutcomes(page, look)
    await page.reload()
    await shown(page, '25 of 25')
    await button(page, /pending sync/).waitFor()
    await look('evening')

    await button(page, 'Next day').click()
    await shown(page, '8 hearings')
    await look('tomorrow')
    const { frame } = await printed(page, 'Print this day')
    expect(await frame.locator('h1').allTextContents()).toEqual(['Thursday, 11 March 2027'])
    expect(await frame.locator('.title span').textContent()).toBe('Adv. Meera Rao · 8 hearings')
    const numbers = [3, 6, 9, 12, 15, 18, 21, 24].map((n) => `R.C.S. ${n}/2026`)
    expect(await frame.locator('.hearing td:nth-child(3)').allTextContents()).toEqual(numbers)

    await context.setOffline(false)
    await button(page, /pending sync/).waitFor({ state: 'hidden' })
    await button(page, /^Incomplete/).click()
    await shown(page, 'R.C.S. 2/2026')
    await look('incomplete')
    await page.reload()
    await page.getByRole('tab', { name: 'Today', selected: true }).waitFor()
    await server.call(null, 'POST', '/auth/code', { email: EMAIL })
    const { body } = await server.call(null, 'POST', '/auth/verify', { email: EMAIL, code: server.lastCode(EMAIL) })
    const { items } = await apiFor(server, body.token).get('/hearings?limit=100')
    const count = (date, state) => items.filter((one) => one.date === date && one.state === state).length
    expect([
        items.length,
        count(DAY, 'done'),
        count('2027-03-11', 'scheduled'),
        count('2027-03-24', 'scheduled'),
    ]).toEqual([48, 25, 8, 15])
})
