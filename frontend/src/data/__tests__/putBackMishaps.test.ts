import { LIMITS } from '@advocate-diary/domain/limits'
import { createHearing } from '@advocate-diary/domain/operations/hearings/createHearing'
import { recordOutcome } from '@advocate-diary/domain/operations/hearings/recordOutcome'
import { updateHearing } from '@advocate-diary/domain/operations/hearings/updateHearing'
import { expect, test } from 'vitest'
import { segmentRows, segmentText } from '../storage/columns'
import { rootOf } from '../storage/currentRows'
import { backUp, loseEverything, restore } from './support/disasters'
import { addCase, EMAIL, openPractice, scheduledDates, syncAll, TODAY, todaysHearings } from './support/practice'

const lacks = ({ diary }) => diary.state.get().serverLacks

async function withLostServer(cases) {
    const practice = await openPractice(cases)
    const phone = await practice.device()
    await loseEverything(practice.server)
    return { ...practice, phone: await phone.signIn(EMAIL) }
}

test('a put back that was cut off skips nothing after the device has given up some of its cases', async () => {
    const { phone, device } = await withLostServer(100)
    let requests = 2
    phone.fault = ({ url }) => (url === '/sync/put-back' && --requests < 0 ? 'lose request' : '')
    await phone.session.putBack(phone.diary)
    expect(lacks(phone)).toBe('unsent')
    const isKept = ({ entity, row }) => (entity !== 'cases' && !row.caseId) || rootOf(row) > '4'
    for (const [key, text] of phone.store.values) {
        if (key.includes('/rows/')) phone.store.values.set(key, segmentText(segmentRows(text).filter(isKept)))
    }
    phone.fault = () => ''
    await phone.start()
    const kept = [...phone.diary.rows.scheduledHearings()]
    expect(kept.length).toBeGreaterThan(50)
    await syncAll(phone)
    const { rows } = (await device()).diary
    expect(kept.filter(({ id }) => !rows.get('hearings', id))).toEqual([])
})

test.each([loseEverything, restore])('a case too large for any request goes back whole (%o)', async (disaster) => {
    const { server, device } = await openPractice()
    const phone = await device()
    const backup = disaster === restore && (await backUp(server))
    const [{ caseId }] = todaysHearings(phone)
    const outcome = 'क'.repeat(LIMITS.notes)
    for (let year = 2028; year <= 2098; year++) {
        const { id } = phone.diary.rows.hearingsOf(caseId).find(({ state }) => state === 'scheduled')
        const ending = year < 2098 ? { nextDate: `${year}-01-10` } : { disposed: true }
        await phone.diary.perform(recordOutcome, { id, outcome, ...ending })
    }
    await syncAll(phone)
    const shown = ({ diary: { rows } }) => [
        rows.get('cases', caseId)?.status,
        ...rows
            .hearingsOf(caseId)
            .map((one) => [one.id, one.state, one.nextHearingId, one.outcome?.length].join())
            .sort(),
    ]
    const before = shown(phone)
    expect(Buffer.byteLength(JSON.stringify(phone.diary.rows.hearingsOf(caseId)))).toBeGreaterThan(LIMITS.requestBytes)
    await disaster(server, backup)
    await phone.signIn(EMAIL)
    if (!backup) await phone.session.putBack(phone.diary)
    expect(lacks(phone)).toBeNull()
    expect(shown(await device())).toEqual(before)
})

test('a large case keeps a hearing on the day that another has left since the backup', async () => {
    const { server, device } = await openPractice(1)
    const phone = await device()
    const { diary } = phone
    const [added, moved] = ['00000000', 'ffffffff'].map((start) => start + diary.newId().slice(start.length))
    const caseId = await addCase(phone, { nextHearing: { id: moved, date: TODAY } })
    await syncAll(phone)
    const backup = await backUp(server)
    await diary.perform(updateHearing, { id: moved, date: '2027-06-01' })
    await diary.perform(createHearing, { id: added, caseId, date: TODAY })
    for (let year = 1950; year <= 2020; year++) {
        const id = diary.newId()
        await diary.perform(createHearing, { id, caseId, date: `${year}-01-10` })
        await diary.perform(recordOutcome, { id, outcome: 'क'.repeat(LIMITS.notes) })
    }
    await syncAll(phone)
    await restore(server, backup)
    await phone.signIn(EMAIL)
    expect(scheduledDates(await device(), caseId).sort()).toEqual([TODAY, '2027-06-01'])
})

test('a lost diary stays on screen while the server fails on putting it back', async () => {
    const { phone } = await withLostServer()
    const carry = phone.carry.bind(phone)
    const failure = { status: 500, data: { code: 'internal', message: 'The server failed.' } }
    phone.carry = async (config, life) => (config.url === '/sync/put-back' ? failure : carry(config, life))
    await phone.session.putBack(phone.diary)
    expect([lacks(phone), todaysHearings(phone).length]).toEqual(['unsent', 25])
    phone.carry = carry
    await syncAll(phone)
    expect([lacks(phone), phone.diary.readOnly, todaysHearings(phone).length]).toEqual([null, null, 25])
})

test('a waiting outcome follows its case back after a restore of a backup that knows no cursor', async () => {
    const { server, device } = await openPractice()
    const phone = await device()
    const backup = await backUp(server)
    const hearing = { id: phone.diary.newId(), date: TODAY }
    const id = await addCase(phone, { nextHearing: hearing })
    await syncAll(phone)
    await phone.diary.perform(recordOutcome, { id: hearing.id, nextDate: '2027-06-01' })
    // A backup that 0.1.0 made gets a new key as it is upgraded.
    await backup.updateTable('installation').set({ cursorKey: 'another' }).execute()
    await restore(server, backup)
    await phone.signIn(EMAIL)
    expect([phone.edits, scheduledDates(await device(), id)]).toEqual([[], ['2027-06-01']])
})

test('a court that the server will not take back stays on the device', async () => {
    const { phone, server } = await withLostServer()
    const { id, label } = phone.diary.rows.listOf('court')[0]
    const { token } = await server.register('stranger@example.com')
    await server.call(token, 'POST', '/clients', { id, name: 'Taken' })
    await phone.session.putBack(phone.diary)
    await phone.start()
    expect([lacks(phone), phone.diary.rows.get('listItems', id)?.label]).toEqual(['refused', label])
})

test('edits count as unsynced though no diary can be shown for them', async () => {
    const { server, device } = await openPractice()
    const phone = await device()
    await addCase(phone)
    for (const key of phone.store.values.keys()) if (key.includes('/rows/')) phone.store.values.delete(key)
    await loseEverything(server)
    await phone.signIn(EMAIL)
    expect([phone.diary, phone.session.unsynced]).toEqual([null, { rows: true, edits: 1 }])
})
