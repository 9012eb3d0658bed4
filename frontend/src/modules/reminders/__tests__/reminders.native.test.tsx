import { randomUUID } from 'node:crypto'
import { addDays } from '@advocate-diary/domain/dates/days'
import { createCase } from '@advocate-diary/domain/operations/cases/createCase'
import { deleteCase } from '@advocate-diary/domain/operations/cases/deleteCase'
import { createHearing } from '@advocate-diary/domain/operations/hearings/createHearing'
import { updateHearing } from '@advocate-diary/domain/operations/hearings/updateHearing'
import { updateSettings } from '@advocate-diary/domain/operations/settings/updateSettings'
import { act, renderRouter, screen, waitFor } from 'expo-router/testing-library'
import { session } from '@/src/data/device'
import { notifier } from '@/src/platform/notifier'
import { startBackend } from '@/test/backend'
import { runBackgroundTasks } from '@/test/fakes/backgroundTask'
import { tapNotification } from '@/test/fakes/notifications'
import { phone } from '@/test/phone'
import '../backgroundSync'
import { reconcileReminders } from '../reconcile'

const EMAIL = 'advocate@example.com'
const TODAY = '2027-03-10'
const TOMORROW = '2027-03-11'
const at = (date, time) => new Date(`${date}T${time}:00`).getTime()
const pending = () => [...phone.scheduled.values()].map(({ trigger, content }) => [trigger.date, content.body]).sort()

let backend = null
afterEach(() => {
    jest.useRealTimers()
    backend.close()
})

async function signedInAt(time) {
    backend = await startBackend()
    jest.useFakeTimers({ now: at(TODAY, time), advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] })
    const { token } = await backend.register(EMAIL)
    const courtId = randomUUID()
    await backend.call(token, 'POST', '/list-items', { id: courtId, kind: 'court', label: 'Family Court' })
    await session.requestCode(EMAIL)
    await session.signIn(EMAIL, await backend.lastCode(EMAIL))
    const { diary } = session.state.get()
    await diary.sync()
    const caseOn = (date) => ({
        id: randomUUID(),
        caseNumber: 'OS 7/2027',
        title: 'Rao v Rao',
        courtId,
        nextHearing: { id: randomUUID(), date },
    })
    return { diary, token, caseOn }
}

async function openApp(time) {
    renderRouter('app')
    jest.setSystemTime(at(TODAY, time))
    await screen.findByText(/^Synced /)
}

test('acceptance check 5: reminder', async () => {
    const { diary, caseOn } = await signedInAt('07:00')
    phone.permission = 'granted'
    await openApp('07:00')
    await act(() => diary.perform(createCase, caseOn(TOMORROW)))
    const body = 'OS 7/2027 in Family Court'
    await waitFor(() =>
        expect(pending()).toEqual([
            [at(TODAY, '08:00'), body],
            [at(TOMORROW, '08:00'), body],
        ]),
    )

    const [first] = phone.scheduled.values()
    expect(phone.channels).toContain(first.trigger.channelId)
    act(() => tapNotification(first))
    expect(await screen.findByText(/Rao v Rao/)).toBeTruthy()
})

test('permission is asked for at the first hearing, and a refusal shows a banner', async () => {
    const { diary, caseOn } = await signedInAt('07:00')
    phone.permissionAnswer = 'denied'
    await openApp('07:00')
    expect(phone.permission).toBe('undetermined')
    await act(() => diary.perform(createCase, caseOn(TODAY)))
    expect(await screen.findByText(/Notifications are off/)).toBeTruthy()
    expect(screen.getByText(/Rao v Rao/)).toBeTruthy()
    await act(() => diary.perform(createCase, caseOn('2027-03-20')))
    await waitFor(() => expect(pending()).toHaveLength(3))
    expect([phone.permission, phone.permissionRequests]).toEqual(['denied', 1])
})

test('at 15:00, a hearing for tomorrow sets tomorrow’s reminder alone, which follows each change', async () => {
    const { diary, caseOn } = await signedInAt('15:00')
    const matter = caseOn(TOMORROW)
    const timesAfter = async (operation, input) => {
        await diary.perform(operation, input)
        for (let opening = 0; opening < 5; opening++) await reconcileReminders(diary, notifier)
        return pending().map(([time]) => time)
    }
    expect(await timesAfter(createCase, matter)).toEqual([at(TOMORROW, '08:00')])
    const { id } = matter.nextHearing
    expect(await timesAfter(updateHearing, { id, date: '2027-03-20' })).toEqual([
        at('2027-03-19', '08:00'),
        at('2027-03-20', '08:00'),
    ])
    expect(await timesAfter(updateSettings, { dayBefore: false, reminderTime: '06:30' })).toEqual([
        at('2027-03-20', '06:30'),
    ])
    expect(await timesAfter(deleteCase, { id: matter.id })).toEqual([])
})

test('600 future hearings keep the nearest 60 reminders', async () => {
    const { diary, caseOn } = await signedInAt('07:00')
    phone.connected = false
    const matter = caseOn(addDays(TODAY, 1))
    await diary.perform(createCase, matter)
    for (let index = 599; index > 0; index--) {
        await diary.perform(createHearing, {
            id: randomUUID(),
            caseId: matter.id,
            date: addDays(TODAY, 1 + (index % 60)),
        })
    }
    await reconcileReminders(diary, notifier)
    expect(pending()).toHaveLength(60)
    expect(pending().at(-1)).toEqual([at(addDays(TODAY, 30), '08:00'), '10 hearings in Family Court'])
})

test('the background task brings a date entered at the computer to a closed app', async () => {
    const { token, caseOn } = await signedInAt('15:00')
    await backend.call(token, 'POST', '/cases', caseOn(TOMORROW))
    await runBackgroundTasks()
    expect(pending()).toEqual([[at(TOMORROW, '08:00'), 'OS 7/2027 in Family Court']])
})
