import { readFileSync } from 'node:fs'
import { gunzipSync } from 'node:zlib'
import { DAY, openBackend } from '@advocate-diary/backend/__tests__/harness'
import { purgeCases } from '@advocate-diary/backend/jobs/purgeCases'
import { closeCase } from '@advocate-diary/domain/operations/cases/closeCase'
import { deleteCase } from '@advocate-diary/domain/operations/cases/deleteCase'
import { updateCase } from '@advocate-diary/domain/operations/cases/updateCase'
import { createClient } from '@advocate-diary/domain/operations/clients/createClient'
import { recordOutcome } from '@advocate-diary/domain/operations/hearings/recordOutcome'
import { expect, test } from 'vitest'
import { backUp, loseEverything, putFolderBack, restore } from './support/disasters'
import {
    addCase,
    changeRow,
    EMAIL,
    HOUR,
    join,
    openPractice,
    scheduledDates,
    syncAll,
    todaysHearings,
} from './support/practice'
import { TestDevice } from './support/testDevice'

const JUNIOR = 'junior@example.com'
const KINDS = ['listItems', 'clients', 'cases', 'hearings', 'feeAgreements', 'feePayments']

/** A diary's rows without what names the server that gave them. */
function contentsOf({ diary }) {
    const plain = ({
        seq: _seq,
        firmId: _firm,
        ownerId: _owner,
        updatedAt: _at,
        outcomeAt: _stamp,
        deletedAt,
        ...row
    }) => [row.id, row, !deletedAt]
    return KINDS.map((entity) => diary.rows.all(entity).map(plain).sort())
}

const lacks = ({ diary }) => diary.state.get().serverLacks

/** Signs in again those of the devices that a noticed restore has signed out, and syncs them. */
async function carryOn(...devices) {
    for (const device of devices) {
        await device.diary?.sync()
        if (!(await device.isSignedIn())) await device.signIn(EMAIL)
    }
}

test('after the server is lost, a device reads and exports its copy, and puts it back in one step', async () => {
    const { server, device } = await openPractice(200)
    const [phone, laptop] = [await device(), await device()]
    const [first, second] = todaysHearings(phone)
    await laptop.diary.perform(recordOutcome, { id: first.id, nextDate: '2027-06-01' })
    await syncAll(laptop)
    await phone.diary.perform(recordOutcome, { id: second.id, nextDate: '2027-06-02' })
    const before = contentsOf(phone)
    await loseEverything(server)

    await phone.signIn(EMAIL)
    await phone.start()
    await phone.diary.catchUp()
    expect([lacks(phone), phone.diary.readOnly, contentsOf(phone)]).toEqual(['no_firm', 'lost', before])
    expect((await phone.diary.exported()).hearings).toHaveLength(2_001)
    await phone.session.putBack(phone.diary)
    expect([lacks(phone), phone.diary.readOnly, phone.edits]).toEqual([null, null, []])
    const tablet = await device()
    expect([tablet.diary.firm.name, contentsOf(tablet)]).toEqual(['Chambers', before])

    await laptop.signIn(EMAIL)
    await syncAll(tablet)
    for (const each of [laptop, tablet]) {
        expect([first, second].flatMap(({ caseId }) => scheduledDates(each, caseId))).toEqual([
            '2027-06-01',
            '2027-06-02',
        ])
    }
})

test('a lost diary is not shown or sent to another address, and signing out clears it', async () => {
    const { server, device } = await openPractice()
    const phone = await device()
    await loseEverything(server)
    await phone.signIn(JUNIOR)
    expect(phone.diary).toBeNull()
    await phone.session.createFirm({ name: 'Another', countryCode: 'IN' })
    await syncAll(phone)
    expect(await server.db.selectFrom('cases').select('id').execute()).toEqual([])
    await phone.session.signOut()

    await phone.signIn(EMAIL)
    expect(todaysHearings(phone)).toHaveLength(25)
    await phone.session.signOut()
    expect([...phone.store.values.keys()]).toEqual([])
})

test('a copy and queue that 0.1.0 stored are put back into an empty server', async () => {
    const fixture = (name) => JSON.parse(gunzipSync(readFileSync(new URL(`formats/0.1.0/${name}.gz`, import.meta.url))))
    const now = () => fixture('expected.json').now
    const phone = new TestDevice(await openBackend({ now }), { now })
    phone.store.values = new Map(fixture('device.json'))
    await phone.start()
    await phone.diary.catchUp()
    const before = contentsOf(phone)
    await phone.signIn(phone.session.state.get().account.user.email)
    await phone.session.putBack(phone.diary)
    expect([lacks(phone), phone.edits, contentsOf(phone)]).toEqual([null, [], before])
})

test('a colleague whom the backup never knew keeps their cases, and puts them back once invited again', async () => {
    const { server, firm, device } = await openPractice()
    const backup = await backUp(server)
    await server.addColleague(JUNIOR, firm)
    const junior = await device(JUNIOR)
    const id = await addCase(junior, { nextHearing: { id: junior.diary.newId(), date: '2027-04-01' } })
    await syncAll(junior)
    await restore(server, backup)

    await junior.signIn(JUNIOR)
    expect([lacks(junior), scheduledDates(junior, id)]).toEqual(['no_firm', ['2027-04-01']])
    await join(await device(), junior)
    expect([lacks(junior), scheduledDates(await device(JUNIOR), id)]).toEqual([null, ['2027-04-01']])
})

test('after a restore nothing is shared until its owner resumes, and a removal and an unsharing come back', async () => {
    const { server, firm, clock, device } = await openPractice()
    for (const email of [JUNIOR, 'gone@example.com']) await server.addColleague(email, firm)
    const [owner, junior] = [await device(), await device(JUNIOR)]
    const caseIds = todaysHearings(owner)
        .slice(0, 2)
        .map(({ caseId }) => caseId)
    for (const id of caseIds) await owner.diary.perform(updateCase, { id, visibility: 'firm' })
    await syncAll(owner, junior)
    const backup = await backUp(server)
    clock.now += HOUR
    await owner.diary.perform(updateCase, { id: caseIds[0], visibility: 'private' })
    const gone = owner.diary.rows.all('members').find(({ email }) => email === 'gone@example.com')
    await owner.diary.api.call('DELETE', `/members/${gone.id}`)
    await syncAll(owner)
    await restore(server, backup)

    await junior.signIn(JUNIOR)
    expect(caseIds.filter((id) => junior.store.text.includes(id))).toEqual([])
    await owner.signIn(EMAIL)
    await syncAll(junior)
    expect([junior.diary.rows.all('cases'), junior.diary.rows.get('members', gone.id).status]).toEqual([[], 'removed'])
    await owner.diary.writeNow('/sharing/resume', { caseIds })
    await syncAll(junior)
    expect(junior.diary.rows.all('cases').map(({ id }) => id)).toEqual([caseIds[1]])
})

test.each([restore, putFolderBack])('a laptop puts back the 25 outcomes of a lost phone (%o)', async (disaster) => {
    const { server, clock, device } = await openPractice()
    const [phone, laptop, stale] = [await device(), await device(), await device()]
    const backup = await backUp(server)
    const hearings = todaysHearings(phone)
    for (const { id } of hearings) await phone.diary.perform(recordOutcome, { id, nextDate: '2027-09-01' })
    await syncAll(phone, laptop)
    await disaster(server, backup)

    // The feed moves on past the laptop's cursor before the laptop next calls.
    clock.now += HOUR
    await stale.signIn(EMAIL)
    for (let at = 1; at <= 100; at++) await stale.diary.perform(updateCase, { id: hearings[0].caseId, notes: `${at}` })
    await syncAll(stale)
    await carryOn(laptop, stale)
    expect(stale.diary.rows.hearingsOn('2027-09-01')).toHaveLength(25)
    expect(laptop.diary.rows.get('cases', hearings[0].caseId).notes).toBe('100')
    expect([contentsOf(stale), stale.diary.member.sharingPaused]).toEqual([contentsOf(laptop), true])
})

test('an edit that a lost history acknowledged is sent again, though the device’s cursor still fits', async () => {
    const { server, device, read } = await openPractice()
    const [phone, laptop] = [await device(), await device()]
    const [{ caseId: id }] = todaysHearings(phone)
    const backup = await backUp(server)
    await phone.diary.perform(updateCase, { id, notes: 'Acknowledged' })
    phone.fault = ({ url }) => (url === '/sync' ? 'lose request' : '')
    await syncAll(phone)
    await putFolderBack(server, backup)
    await addCase(laptop)
    phone.fault = () => ''
    await syncAll(laptop, phone)
    expect((await read(`/cases/${id}`)).notes).toBe('Acknowledged')
})

test.each([0, 1])('a stale tablet revives no purged case, whichever device puts back first (%i)', async (first) => {
    const { server, firm, clock, device } = await openPractice()
    await changeRow(server, firm, 'firms', { id: firm.id }, { subscriptionState: 'active' })
    const backup = await backUp(server)
    const devices = [await device(), await device()]
    const [phone] = devices
    const id = await addCase(phone)
    await syncAll(...devices)
    await phone.diary.perform(deleteCase, { id })
    for (let day = 0; day < 33; day++) {
        await syncAll(phone)
        clock.now += DAY
        await purgeCases(server.services)
    }
    expect(phone.diary.rows.get('cases', id)).toBeUndefined()
    await restore(server, backup)
    for (const each of [devices[first], devices[1 - first]]) await each.signIn(EMAIL)
    await syncAll(...devices)
    expect(devices.filter(({ diary }) => diary.rows.get('cases', id)?.deletedAt === null)).toEqual([])
})

test('a put back goes on where it was cut off, and starts over after a second restore', async () => {
    const { server, device } = await openPractice(300)
    const phone = await device()
    await loseEverything(server)
    await phone.signIn(EMAIL)
    let requests = 0
    phone.fault = ({ url }) => (url === '/sync/put-back' && --requests < 0 ? 'lose request' : '')
    await phone.session.putBack(phone.diary)
    const backup = await backUp(server)
    for (let tries = 0; tries < 20 && lacks(phone); tries++) {
        expect(todaysHearings(phone)).toHaveLength(25)
        if (tries === 2) await putFolderBack(server, backup)
        requests = 1
        await phone.start()
        await carryOn(phone)
    }
    expect((await device()).diary.rows.all('hearings')).toHaveLength(3_000)
})

test('under an expired plan a device keeps what the server lacks, and puts it back on renewal', async () => {
    const { server, firm, device } = await openPractice()
    const phone = await device()
    const backup = await backUp(server)
    const id = await addCase(phone)
    await syncAll(phone)
    await restore(server, backup)
    await changeRow(server, firm, 'firms', { id: firm.id }, { subscriptionState: 'expired' })
    await phone.signIn(EMAIL)
    await phone.start()
    expect([lacks(phone), (await phone.diary.exported()).cases.length]).toEqual(['expired', 31])
    await changeRow(server, firm, 'firms', { id: firm.id }, { subscriptionState: 'active' })
    await syncAll(phone)
    expect([lacks(phone), (await device()).diary.rows.get('cases', id).id]).toEqual([null, id])
})

test('a case that the server will not take back stays on the device, and in its export', async () => {
    const { server, device } = await openPractice()
    const phone = await device()
    const [{ caseId: id }] = todaysHearings(phone)
    await loseEverything(server)
    const { token } = await server.register('stranger@example.com')
    const court = await server.call(token, 'POST', '/list-items', {
        id: phone.diary.newId(),
        kind: 'court',
        label: 'DRT',
    })
    await server.call(token, 'POST', '/cases', { id, caseNumber: '1', title: 'Taken', courtId: court.body.id })
    await phone.signIn(EMAIL)
    await phone.session.putBack(phone.diary)
    await phone.start()
    expect([lacks(phone), todaysHearings(phone).length]).toEqual(['refused', 25])
    expect((await phone.diary.exported()).cases).toHaveLength(30)
    expect(todaysHearings(await device())).toHaveLength(24)
})

test('a refused row stays on the device in place of the server’s older one, until that changes', async () => {
    const { server, clock, device } = await openPractice()
    const phone = await device()
    const oldId = await addCase(phone)
    await phone.diary.perform(closeCase, { id: oldId, status: 'closed' })
    await syncAll(phone)
    const backup = await backUp(server)
    // One comes with the current rows, and the other with the history.
    const caseIds = [todaysHearings(phone)[0].caseId, oldId]
    const clientId = phone.diary.newId()
    await phone.diary.perform(createClient, { id: clientId, name: 'Sita' })
    for (const id of caseIds) await phone.diary.perform(updateCase, { id, clientId, notes: 'Newer' })
    await syncAll(phone)
    expect(phone.diary.rows.get('cases', oldId).activeUntil < '2027').toBe(true)
    await restore(server, backup)
    const { token } = await server.register('stranger@example.com')
    await server.call(token, 'POST', '/clients', { id: clientId, name: 'Taken' })

    await phone.signIn(EMAIL)
    await phone.start()
    await syncAll(phone)
    const notes = () => caseIds.map((id) => phone.diary.rows.get('cases', id).notes)
    expect([lacks(phone), notes()]).toEqual(['refused', ['Newer', 'Newer']])
    clock.now += HOUR
    await phone.diary.perform(updateCase, { id: oldId, notes: 'Since' })
    await syncAll(phone)
    expect([phone.edits, notes()]).toEqual([[], ['Newer', 'Since']])
})
