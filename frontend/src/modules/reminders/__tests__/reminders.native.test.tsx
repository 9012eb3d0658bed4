import { randomUUID } from 'node:crypto'
import { addDays } from '@advocate-diary/domain/dates/days'
import { createCase } from '@advocate-diary/domain/operations/cases/createCase'
import { deleteCase } from '@advocate-diary/domain/operations/cases/deleteCase'
import { createHearing } from '@advocate-diary/domain/operations/hearings/createHearing'
import { recordOutcome } from '@advocate-diary/domain/operations/hearings/recordOutcome'
import { updateHearing } from '@advocate-diary/domain/operations/hearings/updateHearing'
import { updateSettings } from '@advocate-diary/domain/operations/settings/updateSettings'
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library'
import { AppState, Platform } from 'react-native'
import { session } from '@/src/data/device'
import { notifier } from '@/src/platform/notifier'
import { startBackend } from '@/test/backend'
import { runBackgroundTasks } from '@/test/fakes/backgroundTask'
import { AndroidImportance, forceStop, ringUntil, tapNotification } from '@/test/fakes/notifications'
import { phone } from '@/test/phone'
import '../backgroundSync'
import { coverage, reconcileReminders } from '../reconcile'

const EMAIL = 'advocate@example.com'
const TODAY = '2027-03-10'
const TOMORROW = '2027-03-11'
const at = (date, time) => new Date(`${date}T${time}:00`).getTime()
const pending = () => [...phone.scheduled.values()].map(({ trigger, content }) => [trigger.date, content.body]).sort()

let backend = null
afterEach(async () => {
    jest.useRealTimers()
    await backend.close()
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
            [at(TOMORROW, '18:00'), body],
        ]),
    )

    const [first] = phone.scheduled.values()
    expect([...phone.channels.keys()]).toContain(first.trigger.channelId)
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
    await waitFor(() => expect(pending()).toHaveLength(5))
    expect([phone.permission, phone.permissionRequests]).toEqual(['denied', 1])
})

test('at 15:00, a hearing for tomorrow sets only tomorrow’s reminders, which follow each change', async () => {
    const { diary, caseOn } = await signedInAt('15:00')
    const matter = caseOn(TOMORROW)
    const timesAfter = async (operation, input) => {
        await diary.perform(operation, input)
        for (let opening = 0; opening < 5; opening++) await reconcileReminders(diary, notifier)
        return pending().map(([time]) => time)
    }
    expect(await timesAfter(createCase, matter)).toEqual([at(TOMORROW, '08:00'), at(TOMORROW, '18:00')])
    const { id } = matter.nextHearing
    expect(await timesAfter(updateHearing, { id, date: '2027-03-20' })).toEqual([
        at('2027-03-19', '08:00'),
        at('2027-03-20', '08:00'),
        at('2027-03-20', '18:00'),
    ])
    expect(
        await timesAfter(updateSettings, { dayBefore: false, outcomeReminder: false, reminderTime: '06:30' }),
    ).toEqual([at('2027-03-20', '06:30')])
    expect(await timesAfter(deleteCase, { id: matter.id })).toEqual([])
})

test('600 future hearings keep the nearest 60 reminders, the evenings’ among them', async () => {
    const { diary, caseOn } = await signedInAt('07:00')
    phone.connected = false
    for (let count = 0; count < 10; count++) {
        const matter = caseOn(addDays(TODAY, 60))
        await diary.perform(createCase, matter)
        for (let days = 59; days > 0; days--) {
            await diary.perform(createHearing, { id: randomUUID(), caseId: matter.id, date: addDays(TODAY, days) })
        }
    }
    await reconcileReminders(diary, notifier)
    expect(pending()).toHaveLength(60)
    expect(pending().at(-1)).toEqual([at(addDays(TODAY, 20), '08:00'), '10 hearings in Family Court'])
    expect(coverage.get()).toMatchObject({ lastDay: addDays(TODAY, 20), more: true })
})

test('the background task brings a date entered at the computer to a closed app', async () => {
    const { token, caseOn } = await signedInAt('15:00')
    await backend.call(token, 'POST', '/cases', caseOn(TOMORROW))
    await runBackgroundTasks()
    expect(pending()).toEqual(['08:00', '18:00'].map((time) => [at(TOMORROW, time), 'OS 7/2027 in Family Court']))
})

const TODAYS = 'In court today: OS 7/2027 in Family Court'

/** A closed app, whose hearing today has its reminders set. */
async function remindedAtSeven() {
    const { diary, caseOn } = await signedInAt('07:00')
    phone.permission = 'granted'
    const matter = caseOn(TODAY)
    await diary.perform(createCase, matter)
    await diary.sync()
    await reconcileReminders(diary, notifier)
    return { diary, caseOn, hearingId: matter.nextHearing.id }
}

test('18:00 reminds of the hearings that still have no outcome', async () => {
    const { diary, caseOn, hearingId } = await remindedAtSeven()
    expect(ringUntil(at(TODAY, '11:00'))).toEqual([TODAYS])
    await diary.perform(createCase, { ...caseOn(TODAY), caseNumber: 'OS 8/2027' })
    await diary.perform(recordOutcome, { id: hearingId, nextDate: '2027-04-01' })
    await reconcileReminders(diary, notifier)
    expect(ringUntil(at(TODAY, '18:00'))).toEqual(['No outcome yet: OS 8/2027 in Family Court'])

    await reconcileReminders(null, notifier)
    expect([pending(), phone.notified]).toEqual([[], []])
})

test('a reminder that is late still comes, once, when the app is opened first', async () => {
    phone.exactAlarms = false
    const { diary, caseOn } = await remindedAtSeven()
    const came = []
    for (const time of ['08:05', '08:06', '08:50', '09:30']) {
        came.push(...ringUntil(at(TODAY, time)))
        if (time === '08:06') await diary.perform(createCase, caseOn(TODAY))
        await reconcileReminders(diary, notifier)
    }
    expect(came).toEqual([Platform.OS === 'ios' ? TODAYS : 'In court today: 2 hearings in Family Court'])
})

test('reminders are set again after a force stop and after exact alarms are allowed, as Settings shows', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34)
    phone.exactAlarms = false
    await remindedAtSeven()
    forceStop()
    AppState.addEventListener.mockClear()
    const comeBack = () =>
        act(async () => AppState.addEventListener.mock.calls.map(([, listener]) => listener('active')))
    renderRouter('app', { initialUrl: '/settings' })
    jest.setSystemTime(at(TODAY, '07:10'))
    await waitFor(() => expect(phone.alarms.size).toBe(2))
    await screen.findByText('Wed 10 Mar, 8:00 am')

    if (Platform.OS === 'android') {
        fireEvent.press(screen.getByText('Check'))
        expect(phone.opened).toEqual(['android.settings.REQUEST_SCHEDULE_EXACT_ALARM'])
        phone.exactAlarms = true
    }
    await comeBack()
    await screen.findByText('Allowed')
    fireEvent.press(screen.getByText('Send a test reminder'))
    await waitFor(() => expect(phone.alarms.size).toBe(3))
    expect(ringUntil(at(TODAY, '08:00'))).toEqual([expect.stringMatching(/^Test reminder/), TODAYS])

    if (Platform.OS === 'android') phone.channels.get('hearings').importance = AndroidImportance.NONE
    else phone.permission = 'denied'
    await comeBack()
    fireEvent.press(await screen.findByText('Turn on'))
    expect([phone.opened.at(-1), screen.queryAllByText('Next reminder').length]).toEqual(['app-settings:', 0])
})
