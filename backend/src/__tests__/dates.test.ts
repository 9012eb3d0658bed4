import { randomUUID } from 'node:crypto'
import { create } from '@advocate-diary/domain/operations/operation'
import { sql } from 'kysely'
import { expect, test } from 'vitest'
import { fillEndings, openListedCases } from '../db/migrations/third/hearings'
import { DAY, openFirm } from './harness'

// Calls that say nothing of what they saw: other programs', and the queues of earlier releases.

const [TODAY, MARCH, APRIL] = ['2027-03-10', '2027-03-27', '2027-04-03']
const at = (time) => `2027-03-10T${time}:00.000Z`

async function listedToday() {
    const firm = await openFirm()
    const { owner } = firm
    const id = randomUUID()
    const { id: caseId } = await firm.addCase(owner, { nextHearing: { id, date: TODAY }, updatedAt: at('00:00') })
    const list = async (kind) => (await owner.ok('GET', `/${kind}?caseId=${caseId}`)).items
    const diary = async () => [
        (await owner.ok('GET', `/cases/${caseId}`)).status,
        ...(await list('hearings')).map(({ date, state }) => `${date} ${state}`),
        ...(await list('clashes')).map(({ date, status }) => `${date} ${status} clash`),
    ]
    const record = (body) => owner.call('POST', `/hearings/${id}/outcome`, body)
    const patch = (body) => owner.ok('PATCH', `/cases/${caseId}`, body)
    return { ...firm, id, caseId, list, diary, record, patch }
}

test.each(['closed', 'disposed'])(
    'a PATCH to %s cancels the hearings, and a new one reopens the case',
    async (status) => {
        const { owner, caseId, diary, patch } = await listedToday()
        await patch({ status })
        expect(await diary()).toEqual([status, `${TODAY} cancelled`])
        await owner.add('/hearings', { caseId, date: MARCH })
        expect(await diary()).toEqual(['open', `${TODAY} cancelled`, `${MARCH} scheduled`])
    },
)

test('a closing that names the hearings it was shown keeps the others as clashes', async () => {
    const { owner, id, caseId, list, diary } = await listedToday()
    await owner.add('/hearings', { caseId, date: MARCH })
    await owner.ok('POST', `/cases/${caseId}/close`, { cancelHearingIds: [id] })
    expect(await diary()).toEqual(['closed', `${TODAY} cancelled`, `${MARCH} cancelled`, `${MARCH} open clash`])
    await owner.ok('POST', `/clashes/${(await list('clashes'))[0].id}/resolve`, { keep: 'clash' })
    expect(await diary()).toEqual(['open', `${TODAY} cancelled`, `${MARCH} scheduled`, `${MARCH} accepted clash`])
})

test.each([{}, { nextDate: MARCH }])('changing Done to Adjourned with %j leaves a closed case closed', async (body) => {
    const { diary, record, patch } = await listedToday()
    await record({ nextDate: MARCH })
    await patch({ status: 'closed' })
    await record({ state: 'adjourned', ...body })
    expect(await diary()).toEqual(['closed', `${TODAY} adjourned`, `${MARCH} cancelled`])
})

test('a second hearing for a day is answered with the first, which its id then reaches', async () => {
    const { owner, id, caseId, diary } = await listedToday()
    const second = randomUUID()
    expect((await owner.add('/hearings', { id: second, caseId, date: TODAY })).id).toBe(id)
    await owner.ok('PATCH', `/hearings/${second}`, { itemNumber: '12' })
    expect(await owner.ok('GET', `/hearings/${second}`)).toMatchObject({ id, itemNumber: '12' })
    await owner.ok('POST', `/hearings/${second}/outcome`, { nextDate: MARCH })
    await owner.ok('POST', `/hearings/${id}/outcome`, { nextDate: APRIL })
    expect(await diary()).toEqual(['open', `${TODAY} done`, `${APRIL} scheduled`])
})

const undoing = (...steps) => ({ steps: steps.map((step) => ({ entity: 'hearings', ...step })), actionAt: at('23:00') })
const making = (id) => ({ id, wrote: { state: 'scheduled' }, before: { state: 'cancelled' } })

test.each([0, 1])('undoing hearing %i of two that were joined leaves the day listed', async (undone) => {
    const { owner, caseId, diary } = await listedToday()
    const ids = [randomUUID(), randomUUID()]
    for (const id of ids) await owner.add('/hearings', { id, caseId, date: MARCH })
    await owner.ok('POST', '/undo', undoing(making(ids[undone])))
    expect(await diary()).toEqual(['open', `${TODAY} scheduled`, `${MARCH} scheduled`])
})

test('undoing a disposal by its next hearing alone puts back the ending too', async () => {
    const { owner, id, caseId, record } = await listedToday()
    const { nextHearingId } = (await record({ nextDate: MARCH })).body.hearing
    await record({ disposed: true })
    const steps = [
        { id, wrote: { nextHearingId: null }, before: { nextHearingId } },
        { id: nextHearingId, wrote: { state: 'cancelled' }, before: { state: 'scheduled' } },
        { entity: 'cases', id: caseId, wrote: { status: 'disposed' }, before: { status: 'open' } },
    ]
    await owner.ok('POST', '/undo', undoing(...steps))
    expect(await owner.ok('GET', `/hearings/${id}`)).toMatchObject({ ending: 'nextDate', nextHearingId })
})

test('a refused move that is retried as having seen nothing keeps its date', async () => {
    const { owner, id, diary, record } = await listedToday()
    await record({ nextDate: MARCH })
    expect((await owner.call('PATCH', `/hearings/${id}`, { date: APRIL })).status).toBe(422)
    await owner.ok('PATCH', `/hearings/${id}`, { date: APRIL, seen: '' })
    expect(await diary()).toEqual(['open', `${TODAY} done`, `${MARCH} scheduled`, `${APRIL} open clash`])
})

test('a pair that is already stored stays, whatever else is edited', async () => {
    const { backend, owner, caseId, diary } = await listedToday()
    const twin = randomUUID()
    await owner.write([create('hearings', twin, { caseId, date: MARCH })], { cases: [caseId] })
    await backend.db.updateTable('hearings').set({ date: TODAY }).where('id', '=', twin).execute()
    await owner.ok('PATCH', `/hearings/${twin}`, { time: '14:00' })
    expect(await diary()).toEqual(['open', `${TODAY} scheduled`, `${TODAY} scheduled`])
})

test('an outcome for a hearing that was moved on is refused, and one that was moved back is on the day heard', async () => {
    const { owner, id, diary, record } = await listedToday()
    await owner.ok('PATCH', `/hearings/${id}`, { date: MARCH })
    expect(await record({ heardOn: TODAY })).toMatchObject({ status: 409, body: { code: 'hearing_moved' } })
    await owner.ok('PATCH', `/hearings/${id}`, { date: '2027-03-08' })
    await record({ heardOn: TODAY })
    expect(await diary()).toEqual(['open', `${TODAY} done`, '2027-03-08 open clash'])
})

test.each([{ ending: 'reserved' }, { disposed: true }])('a next date with %j is refused', async (body) => {
    const { record } = await listedToday()
    expect((await record({ nextDate: MARCH, ...body })).body.fields).toHaveProperty('nextDate')
})

test.each([{}, { updatedAt: at('05:59') }])(
    'once a fast server clock is corrected, a call with %j stands',
    async (stamp) => {
        const { clock, diary, record, patch } = await listedToday()
        clock.now += 20 * DAY
        await patch({ title: 'Fast' })
        await record({ nextDate: MARCH })
        clock.now -= 20 * DAY
        expect((await patch({ title: 'Right', ...stamp })).title).toBe('Right')
        await record({ nextDate: APRIL, ...stamp })
        expect(await diary()).toEqual(['open', `${TODAY} done`, `${APRIL} scheduled`])
    },
)

test('no doubtful stamp shares a case that was made private', async () => {
    const { clock, patch } = await listedToday()
    const share = async (updatedAt) => (await patch({ visibility: 'firm', updatedAt })).visibility
    await patch({ visibility: 'private' })
    expect(await share('2028-03-10T06:00:00Z')).toBe('private')
    expect(await share(at('06:00'))).toBe('firm')
    clock.now += 20 * DAY
    await patch({ visibility: 'private' })
    clock.now -= 20 * DAY
    expect(await share(at('05:00'))).toBe('private')
    expect(await share(undefined)).toBe('firm')
})

test('outcomes stored without an ending get the right one', async () => {
    const { backend, owner, caseId, list, record } = await listedToday()
    const { nextHearing } = (await record({ nextDate: MARCH })).body
    await owner.ok('POST', `/hearings/${nextHearing.id}/outcome`, {})
    const { id } = await owner.add('/hearings', { caseId, date: APRIL })
    await owner.add('/hearings', { caseId, date: '2027-05-04' })
    await owner.ok('POST', `/hearings/${id}/outcome`, { disposed: true })
    await backend.db.updateTable('hearings').set({ ending: null }).execute()
    await sql.raw(fillEndings).execute(backend.db)
    expect((await list('hearings')).map(({ ending }) => ending)).toEqual(['nextDate', 'awaited', 'disposed', null])
})

test('a finished case that was stored with a scheduled hearing is opened, and no other', async () => {
    const { backend, owner, addCase, diary } = await listedToday()
    const { id } = await addCase(owner, { nextHearing: { id: randomUUID(), date: MARCH } })
    await owner.ok('POST', `/cases/${id}/close`, {})
    await backend.db.updateTable('cases').set({ status: 'disposed' }).execute()
    await sql.raw(openListedCases).execute(backend.db)
    expect(await diary()).toEqual(['open', `${TODAY} scheduled`])
    expect((await owner.ok('GET', `/cases/${id}`)).status).toBe('disposed')
})
