import { updateCase } from '@advocate-diary/domain/operations/cases/updateCase'
import { recordOutcome } from '@advocate-diary/domain/operations/hearings/recordOutcome'
import { updateHearing } from '@advocate-diary/domain/operations/hearings/updateHearing'
import { expect, test } from 'vitest'
import { changeRow, EMAIL, HOUR, openPractice, scheduledDates, syncAll, todaysHearings } from './support/practice'

async function twoDevices() {
    const practice = await openPractice()
    const [phone, laptop] = [await practice.device(), await practice.device()]
    const [hearing, other] = todaysHearings(phone)
    return { ...practice, phone, laptop, hearing, other, id: hearing.caseId }
}

test('an outcome whose reply is lost is applied once', async () => {
    const { phone, laptop, hearing, id } = await twoDevices()
    await phone.diary.perform(recordOutcome, { id: hearing.id, nextDate: '2027-03-20' })
    phone.fault = () => 'lose reply'
    await syncAll(phone, phone)
    expect(phone.edits).toHaveLength(1)
    phone.fault = () => undefined
    await syncAll(phone, laptop)
    expect(phone.edits).toEqual([])
    expect(scheduledDates(laptop, id)).toEqual(['2027-03-20'])
})

test('an outcome whose reply is lost is not applied again after another device has corrected it', async () => {
    const { phone, laptop, clock, hearing, id } = await twoDevices()
    await phone.diary.perform(recordOutcome, { id: hearing.id, nextDate: '2027-03-20' })
    phone.fault = () => 'lose reply'
    await syncAll(phone, laptop)
    clock.now += HOUR
    await laptop.diary.perform(recordOutcome, { id: hearing.id, nextDate: '2027-03-25' })
    phone.fault = () => undefined
    await syncAll(laptop, phone)
    expect([phone.edits, scheduledDates(phone, id)]).toEqual([[], ['2027-03-25']])
})

test('an edit made at 10:00 and uploaded at 12:00 reaches a laptop that synced at 11:00', async () => {
    const { phone, laptop, clock, id } = await twoDevices()
    await phone.diary.perform(updateCase, { id, notes: 'From the corridor' })
    clock.now += HOUR
    await laptop.diary.perform(updateCase, { id, title: 'From the office' })
    await syncAll(laptop)
    clock.now += HOUR
    await syncAll(phone, laptop)
    expect(laptop.diary.rows.get('cases', id)).toMatchObject({ notes: 'From the corridor', title: 'From the office' })
})

test('an ordinary edit wins over earlier ones from a slow clock and a fast one', async () => {
    const { phone, laptop, device, clock, id } = await twoDevices()
    const ordinary = await device()
    phone.skew = -HOUR
    laptop.skew = 365 * 24 * HOUR
    for (const [each, notes] of [
        [phone, 'slow'],
        [laptop, 'fast'],
        [ordinary, 'ordinary'],
    ]) {
        clock.now += 1_000
        await each.diary.perform(updateCase, { id, notes })
        await syncAll(each)
    }
    await syncAll(phone, laptop)
    expect([phone, laptop, ordinary].map(({ diary }) => diary.rows.get('cases', id).notes)).toEqual(
        Array(3).fill('ordinary'),
    )
})

test('after a 401, queued outcomes are sent for the same user and hidden from another', async () => {
    const { server, firm, phone, laptop } = await twoDevices()
    await server.addColleague('colleague@example.com', firm)
    for (const { id } of todaysHearings(phone)) await phone.diary.perform(recordOutcome, { id, nextDate: '2027-06-01' })
    await server.db.deleteFrom('tokens').execute()
    // While another tab holds the session, the diary stays open and could store the 401 as a refusal.
    await phone.tabs.exclusively('session', () => syncAll(phone))
    await expect.poll(() => phone.session.state.get().account).toBeNull()

    phone.requests.length = 0
    await phone.signIn('colleague@example.com')
    expect(phone.edits).toEqual([])
    expect(phone.diary.rows.all('hearings')).toEqual([])
    expect(phone.requests.filter(({ url }) => url.includes('/sync/edits'))).toEqual([])

    await phone.signIn(EMAIL)
    await laptop.signIn(EMAIL)
    expect(laptop.diary.rows.hearingsOn('2027-06-01')).toHaveLength(25)
})

test('a date recorded later stands against an older disposal, and the phone is told', async () => {
    const { phone, laptop, clock, hearing, id } = await twoDevices()
    await phone.diary.perform(recordOutcome, { id: hearing.id, disposed: true })
    clock.now += HOUR
    await laptop.diary.perform(recordOutcome, { id: hearing.id, nextDate: '2027-03-20' })
    await syncAll(laptop, phone)
    expect([scheduledDates(phone, id), phone.diary.rows.get('cases', id).status]).toEqual([['2027-03-20'], 'open'])
    expect(phone.diary.rows.partsOf('clashes', id)).toMatchObject([{ status: 'open' }])
})

test('an outcome does not strike off the date that another device moved its hearing to', async () => {
    const { phone, laptop, hearing, id } = await twoDevices()
    await laptop.diary.perform(updateHearing, { id: hearing.id, date: '2027-03-15' })
    await phone.diary.perform(recordOutcome, { id: hearing.id, heardOn: hearing.date, nextDate: '2027-04-01' })
    await syncAll(laptop, phone)
    const clashing = phone.diary.rows.partsOf('clashes', id).map(({ date }) => date)
    expect([...scheduledDates(phone, id), ...clashing].sort()).toEqual(['2027-03-15', '2027-04-01'])
})

test('recording, undoing and recording again leaves one hearing, on the new date', async () => {
    const { phone, laptop, hearing, id } = await twoDevices()
    const saved = await phone.diary.perform(recordOutcome, { id: hearing.id, nextDate: '2027-03-20' })
    await saved.undo()
    expect(scheduledDates(phone, id)).toEqual([hearing.date])
    await phone.diary.perform(recordOutcome, { id: hearing.id, nextDate: '2027-03-25' })
    await syncAll(phone, laptop)
    expect(scheduledDates(laptop, id)).toEqual(['2027-03-25'])
    expect(laptop.diary.rows.hearingsOf(id)).toHaveLength(11)
})

test('an expired plan keeps queued edits, but making a case private goes through', async () => {
    const { server, firm, phone, read, id } = await twoDevices()
    await phone.diary.perform(updateCase, { id, visibility: 'firm' })
    await syncAll(phone)
    await phone.diary.perform(updateCase, { id, notes: 'Waits' })
    await changeRow(server, firm, 'firms', { id: firm.id }, { subscriptionState: 'expired' })
    await syncAll(phone)
    await expect(phone.diary.perform(updateCase, { id, notes: 'Refused' })).rejects.toMatchObject({ status: 402 })
    await phone.diary.perform(updateCase, { id, visibility: 'private' })
    await syncAll(phone)
    expect(await read(`/cases/${id}`)).toMatchObject({ visibility: 'private', notes: '' })
    await changeRow(server, firm, 'firms', { id: firm.id }, { subscriptionState: 'active' })
    await syncAll(phone)
    expect(await read(`/cases/${id}`)).toMatchObject({ visibility: 'private', notes: 'Waits' })
})

test('an unshared case leaves a colleague’s device and store, and comes back whole when shared again', async () => {
    const { server, firm, phone, device, id } = await twoDevices()
    await server.addColleague('colleague@example.com', firm)
    const colleague = await device('colleague@example.com')
    for (const [visibility, hearings] of [
        ['firm', 10],
        ['private', 0],
        ['firm', 10],
    ]) {
        await phone.diary.perform(updateCase, { id, visibility })
        await syncAll(phone, colleague)
        await colleague.start()
        expect(colleague.diary.rows.hearingsOf(id)).toHaveLength(hearings)
        expect(colleague.store.text.includes(id)).toBe(hearings > 0)
    }
})

test('a Wi-Fi sign-in page neither acknowledges nor refuses an edit', async () => {
    const { phone, id } = await twoDevices()
    await phone.diary.perform(updateCase, { id, notes: 'Kept' })
    for (const status of [200, 403, 404]) {
        phone.carry = async (config) => ({ status, data: '<h1>Sign in to the court’s Wi-Fi</h1>', headers: {}, config })
        await syncAll(phone)
        expect(phone.edits.map(({ acknowledged, refusal }) => acknowledged ?? refusal)).toEqual([undefined])
    }
})

test.each([408, 429, 500, 503])('an outcome that gets a %i keeps waiting, and is sent later', async (status) => {
    const { phone, laptop, hearing, id } = await twoDevices()
    await phone.diary.perform(recordOutcome, { id: hearing.id, nextDate: '2027-03-20' })
    const { carry } = phone
    phone.carry = async (config) => ({ status, data: { code: 'busy', message: 'Not now.' }, headers: {}, config })
    await syncAll(phone)
    phone.carry = carry
    await syncAll(phone, laptop)
    expect([phone.edits, scheduledDates(laptop, id)]).toEqual([[], ['2027-03-20']])
})

test('signing out leaves nothing of the user on the device', async () => {
    const { phone, id } = await twoDevices()
    await phone.diary.perform(updateCase, { id, notes: 'Secret' })
    const syncing = phone.diary.sync()
    await phone.session.signOut()
    await syncing
    expect([...phone.store.values.keys()]).toEqual([])
})
