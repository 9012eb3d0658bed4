import { updateCase } from '@advocate-diary/domain/operations/cases/updateCase'
import { createClient } from '@advocate-diary/domain/operations/clients/createClient'
import { createHearing } from '@advocate-diary/domain/operations/hearings/createHearing'
import { recordOutcome } from '@advocate-diary/domain/operations/hearings/recordOutcome'
import { updateHearing } from '@advocate-diary/domain/operations/hearings/updateHearing'
import { updateSettings } from '@advocate-diary/domain/operations/settings/updateSettings'
import { expect, test } from 'vitest'
import {
    addCase,
    changeRow,
    EMAIL,
    HOUR,
    openPractice,
    scheduledDates,
    syncAll,
    todaysHearings,
} from './support/practice'
import { TestDevice } from './support/testDevice'

const COLLEAGUE = 'colleague@example.com'

function beforeEachPage(device, work) {
    const carry = device.carry.bind(device)
    let page = 0
    device.carry = async (config, life) => {
        if (config.url === '/sync') await work(++page)
        return carry(config, life)
    }
    return device
}

function oldCases({ diary }) {
    return diary.rows.all('cases').filter(({ activeUntil }) => activeUntil < '2026-12-01')
}

function giveDate({ diary }, caseId) {
    return diary.perform(createHearing, { id: diary.newId(), caseId, date: '2027-03-11' })
}

test('a full store gives up its history before it refuses an outcome', async () => {
    const { device } = await openPractice(700)
    const phone = await device()
    const [{ id, caseId }] = todaysHearings(phone)
    phone.online = false
    await phone.start()
    phone.store.capacity = phone.store.size
    await phone.diary.perform(recordOutcome, { id, nextDate: '2027-06-01' })
    expect(phone.diary.state.get().storageFull).toBe(true)
    expect(phone.diary.rows.all('cases')).toHaveLength(700)

    await phone.start()
    expect(todaysHearings(phone)).toHaveLength(25)
    expect(scheduledDates(phone, caseId)).toEqual(['2027-06-01'])
    phone.online = true
    phone.store.capacity = Number.POSITIVE_INFINITY
    await syncAll(phone)
    expect(phone.edits).toEqual([])
    expect(phone.diary.rows.all('cases')).toHaveLength(700)
})

test('a date given to an old case on a full store still shows after a restart offline', async () => {
    const phone = await (await openPractice(700)).device()
    const old = oldCases(phone).slice(0, 2)
    phone.online = false
    phone.store.capacity = phone.store.size
    for (const { id } of old) await giveDate(phone, id)
    await phone.start()
    expect(old.map(({ id }) => scheduledDates(phone, id))).toEqual([['2027-03-11'], ['2027-03-11']])
})

test('a date given to an old case on a full store outlasts a signal too weak to send it', async () => {
    const phone = await (await openPractice(700)).device()
    const [{ id }] = oldCases(phone)
    phone.store.capacity = phone.store.size
    await giveDate(phone, id)
    await phone.start()
    phone.fault = ({ url }) => (url === '/sync' ? undefined : 'lose request')
    await syncAll(phone)
    expect(scheduledDates(phone, id)).toEqual(['2027-03-11'])
    phone.fault = () => undefined
    await syncAll(phone)
    expect([scheduledDates(phone, id), phone.edits]).toEqual([['2027-03-11'], []])
})

test('a new case for a former client on a full store still shows after a restart offline', async () => {
    const { device } = await openPractice(700)
    const laptop = await device()
    const clientId = laptop.diary.newId()
    await laptop.diary.perform(createClient, { id: clientId, name: 'Sita' })
    await syncAll(laptop)
    const phone = await device()
    phone.online = false
    phone.store.capacity = phone.store.size
    const id = await addCase(phone, { clientId, nextHearing: { id: phone.diary.newId(), date: '2027-03-11' } })
    await phone.start()
    expect(scheduledDates(phone, id)).toEqual(['2027-03-11'])
})

test('a full store takes an edited old case once, however many edits follow', async () => {
    const phone = await (await openPractice(700)).device()
    const [old] = oldCases(phone)
    phone.online = false
    phone.store.capacity = phone.store.size
    await giveDate(phone, old.id)
    for (const { id } of todaysHearings(phone)) await phone.diary.perform(recordOutcome, { id, nextDate: '2027-06-01' })
    expect(phone.store.text.split(JSON.stringify(old)).length - 1).toBe(1)
})

test('a store with no room for a second copy of the live cases still takes another device’s later date', async () => {
    const { device, clock } = await openPractice(700)
    const [phone, laptop] = [await device(), await device()]
    const [{ id, caseId }] = todaysHearings(phone)
    phone.store.capacity = phone.store.size
    await phone.diary.perform(updateHearing, { id, date: '2027-03-15' })
    await phone.start()
    await syncAll(phone, laptop)
    clock.now += HOUR
    await laptop.diary.perform(updateHearing, { id, date: '2027-03-12' })
    await syncAll(laptop, phone)
    expect([scheduledDates(phone, caseId), phone.edits]).toEqual([['2027-03-12'], []])
    phone.online = false
    await phone.start()
    expect([scheduledDates(phone, caseId), todaysHearings(phone).length]).toEqual([['2027-03-12'], 24])
})

test('an acknowledged edit that a full store cannot let go of does not hide another device’s later date', async () => {
    const { device, clock } = await openPractice()
    const [phone, laptop] = [await device(), await device()]
    const [{ id, caseId }] = todaysHearings(phone)
    await phone.diary.perform(updateHearing, { id, date: '2027-03-15' })
    phone.store.capacity = phone.store.size
    await syncAll(phone, laptop)
    clock.now += HOUR
    await laptop.diary.perform(updateHearing, { id, date: '2027-03-12' })
    await syncAll(laptop, phone)
    expect([scheduledDates(phone, caseId), phone.edits.length]).toEqual([['2027-03-12'], 1])
})

test('a case that was edited during the first sync is among the rows that a start reads first', async () => {
    const { server, clock, device } = await openPractice(700)
    const laptop = await device()
    const [{ caseId: id }] = todaysHearings(laptop).sort((a, b) => b.seq - a.seq)
    await laptop.diary.perform(updateCase, { id, notes: 'Meanwhile' })
    const phone = new TestDevice(server, { now: () => clock.now })
    await beforeEachPage(phone, (page) => page === 2 && syncAll(laptop)).signIn(EMAIL)
    await phone.start()
    expect(todaysHearings(phone)).toHaveLength(25)
})

test('history arrives while another device edits between every two pages', async () => {
    const { server, clock, device } = await openPractice(700)
    const laptop = await device()
    const [{ caseId: id }] = todaysHearings(laptop)
    const phone = new TestDevice(server, { now: () => clock.now })
    await beforeEachPage(phone, async (page) => {
        if (page > 20) throw new Error('Network Error')
        await laptop.diary.perform(updateCase, { id, notes: `Page ${page}` })
        await syncAll(laptop)
    }).signIn(EMAIL)
    expect(phone.diary.state.get().loading).toBeNull()
    expect(phone.diary.rows.all('hearings')).toHaveLength(7_000)
})

test('two tabs on a full store keep their history, see each other’s edits, and do not load afresh', async () => {
    const first = await (await openPractice(2_000)).device()
    const second = await first.openTab()
    await syncAll(second)
    first.store.capacity = first.store.size
    first.requests.length = second.requests.length = 0
    const hearings = todaysHearings(first).slice(0, 4)
    for (const [at, { id, caseId }] of hearings.entries()) {
        const [tab, other] = at % 2 ? [second, first] : [first, second]
        await tab.diary.perform(recordOutcome, { id, nextDate: '2027-06-01' })
        await syncAll(tab)
        await other.diary.catchUp()
        expect(scheduledDates(other, caseId)).toEqual(['2027-06-01'])
    }
    await syncAll(first, second)
    expect([first, second].map(({ diary }) => diary.rows.all('hearings').length)).toEqual([20_004, 20_004])
    expect(first.requests.length + second.requests.length).toBe(10)
    first.online = false
    await first.start()
    expect(hearings.flatMap(({ caseId }) => scheduledDates(first, caseId))).toEqual(Array(4).fill('2027-06-01'))
})

test('a tab fetches the history that another tab dropped before it was read', async () => {
    const first = await (await openPractice(700)).device()
    const second = await first.openTab()
    first.store.capacity = first.store.size
    await addCase(first)
    await syncAll(second)
    expect([second.diary.state.get().loading, second.diary.rows.all('cases').length]).toEqual([null, 701])
})

test('a sync under way in one tab keeps the old case that another tab gave a date on a full store', async () => {
    const first = await (await openPractice(700)).device()
    const second = await first.openTab()
    await syncAll(second)
    const [{ id }] = oldCases(second)
    await addCase(first)
    beforeEachPage(first, () => {
        second.store.capacity = second.store.size
        return giveDate(second, id)
    })
    await syncAll(first)
    await second.start()
    await second.diary.catchUp()
    expect(scheduledDates(second, id)).toEqual(['2027-03-11'])
})

/** Today's 25 cases, shared with a colleague whose device has them. */
async function sharedDay() {
    const { server, firm, device } = await openPractice()
    await server.addColleague(COLLEAGUE, firm)
    const owner = await device()
    const ids = todaysHearings(owner).map(({ caseId }) => caseId)
    for (const id of ids) await owner.diary.perform(updateCase, { id, visibility: 'firm' })
    await syncAll(owner)
    return { owner, ids, colleague: await device(COLLEAGUE) }
}

test('an unshared case leaves a store that has no room left, whether the app was open or closed', async () => {
    const { owner, ids, colleague } = await sharedDay()
    for (const id of ids.slice(0, 3)) {
        colleague.store.capacity = Math.floor(colleague.store.size * 0.9)
        if (id === ids[2]) await colleague.start()
        await owner.diary.perform(updateCase, { id, visibility: 'private' })
        await syncAll(owner, colleague)
        expect(colleague.store.text).not.toContain(id)
    }
    colleague.online = false
    await colleague.start()
    expect(todaysHearings(colleague)).toHaveLength(22)
})

test('a new date and an unsharing reach a device that is still loading its history', async () => {
    const { server, firm, clock, device } = await openPractice(1_000)
    const laptop = await device()
    const colleague = await server.addColleague(COLLEAGUE, firm)
    const theirs = { id: laptop.diary.newId(), caseNumber: 'CC 9', title: 'Theirs', visibility: 'firm' }
    await server.call(colleague.token, 'POST', '/cases', {
        ...theirs,
        courtId: laptop.diary.rows.listOf('court')[0].id,
    })
    let pages = 9
    const phone = await device(EMAIL, { fault: ({ url }) => (url === '/sync' && --pages < 0 ? 'lose request' : '') })
    expect(phone.store.text).toContain(theirs.id)

    const [{ id, caseId }] = todaysHearings(laptop)
    await phone.diary.perform(recordOutcome, { id, nextDate: '2027-07-01' })
    await syncAll(phone, laptop)
    clock.now += HOUR
    await laptop.diary.perform(recordOutcome, { id, nextDate: '2027-06-01' })
    await syncAll(laptop)
    await server.call(colleague.token, 'PATCH', `/cases/${theirs.id}`, { visibility: 'private' })
    pages = 2
    await syncAll(phone)
    expect(phone.store.text).not.toContain(theirs.id)
    expect(phone.edits).toEqual([])
    await phone.start()
    expect(phone.diary.state.get().loading).toBe('history')
    expect(scheduledDates(phone, caseId)).toEqual(['2027-06-01'])

    pages = 100
    await syncAll(phone)
    expect(phone.diary.rows.all('hearings')).toHaveLength(10_001)
})

test('a removed member can stop the reminder e-mails, and change nothing else', async () => {
    const { server, firm, device } = await openPractice()
    const { token } = await server.addColleague(COLLEAGUE, firm)
    await server.call(token, 'PATCH', '/settings', { emailReminder: true })
    await changeRow(server, firm, 'members', { email: COLLEAGUE }, { status: 'removed' })
    const phone = await device(COLLEAGUE)
    await expect(phone.diary.perform(updateSettings, { feeModule: true })).rejects.toMatchObject({ code: 'removed' })
    expect((await server.call(token, 'PATCH', '/settings', { emailReminder: false, feeModule: true })).status).toBe(403)
    await phone.diary.perform(updateSettings, { emailReminder: false })
    await syncAll(phone)
    expect(phone.edits).toEqual([])
    expect((await server.call(token, 'GET', '/settings')).body.emailReminder).toBe(false)
})
