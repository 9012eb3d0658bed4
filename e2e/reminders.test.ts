import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { screenshot } from './support/browser'
import { button } from './support/courtDay'
import { openDiary } from './support/diary'

const at = (time) => `2027-03-${time}:00+05:30`

/** Notes each notification that the page gives the browser. */
function noteNotifications() {
    window.notified = []
    window.Notification = class extends Notification {
        constructor(...args) {
            super(...args)
            window.notified.push(`${this.title}: ${this.body}`)
        }
    }
}

test('a moved hearing is notified once, for its new date only, as Settings says', async () => {
    const nextHearing = { id: randomUUID(), date: '2027-03-11' }
    const seed = async (api) => {
        const court = await api.add('/list-items', { kind: 'court', label: 'Family Court' })
        await api.add('/cases', { caseNumber: 'OS 7/2027', title: 'Rao v. Rao', courtId: court.id, nextHearing })
        await api.patch('/settings', { dayBefore: false })
    }
    const { page, api } = await openDiary({
        now: at('10T15:00'),
        permissions: ['notifications'],
        seed,
        path: '/settings',
    })
    await page.evaluate(noteNotifications)
    const notified = () => page.evaluate(() => window.notified)
    const passTo = async (time) => {
        await page.clock.setSystemTime(new Date(at(time)))
        await page.clock.runFor(30_000)
    }
    await page.getByText('Thu 11 Mar, 8:00 am').waitFor()
    await api.patch(`/hearings/${nextHearing.id}`, { date: '2027-03-12' })
    await passTo('10T15:05')
    await page.getByText('Fri 12 Mar, 8:00 am').waitFor()
    await button(page, 'Send a test reminder').click()
    await expect.poll(notified).toHaveLength(1)
    await screenshot(page, 'reminder-settings')

    for (const time of ['11T08:00', '11T18:00', '12T08:00', '12T08:05', '12T18:00', '12T18:05']) await passTo(time)
    await page.getByText('None to come').waitFor()
    expect(await notified()).toEqual([
        expect.stringMatching(/^Test reminder/),
        'In court today: OS 7/2027 in Family Court',
        'No outcome yet: OS 7/2027 in Family Court',
    ])
})

test('Safari is told once to keep the app on the home screen', async () => {
    const { page, context } = await openDiary()
    const hint = page.getByText('Add to Home Screen')
    await page.getByText('No hearings today').waitFor()
    expect(await hint.count()).toBe(0)
    await context.addInitScript(() => {
        const value = 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_6 like Mac OS X) Version/26.0 Mobile/15E148 Safari/604.1'
        Object.defineProperty(navigator, 'userAgent', { value })
    })
    await page.goto('/')
    await hint.waitFor()
    await screenshot(page, 'safari-hint')
    await page.reload()
    await page.getByText(/^Synced /).waitFor()
    expect(await hint.count()).toBe(0)
})
