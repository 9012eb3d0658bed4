import { randomUUID } from 'node:crypto'
import { describe, expect, test } from 'vitest'
import { DAY, openFirm } from './harness'

const at = (time) => `2027-03-10T${time}:00.000Z`

describe('edits', () => {
    test('a new case gets its defaults, and reads back as it was stored', async () => {
        const { owner, addCase } = await openFirm()
        const made = await addCase(owner, { ownerId: randomUUID(), incomplete: false })
        expect(made).toMatchObject({
            ownerId: owner.user.id,
            firmId: owner.firm.id,
            visibility: 'private',
            status: 'open',
            incomplete: true,
            stageId: null,
        })
        expect(await owner.ok('GET', `/cases/${made.id}`)).toEqual(made)
    })

    test('the last write wins each field, whatever order they arrive in', async () => {
        const { owner, addCase } = await openFirm()
        const { id } = await addCase(owner, { updatedAt: at('01:00') })
        await owner.ok('PATCH', `/cases/${id}`, { title: 'Later', updatedAt: at('03:00') })
        const row = await owner.ok('PATCH', `/cases/${id}`, { title: 'Earlier', notes: 'Kept', updatedAt: at('02:00') })
        // A row's own `updatedAt` rises with every change, so that a device can put back the newer of two copies.
        expect(row).toMatchObject({ title: 'Later', notes: 'Kept', updatedAt: '2027-03-10T03:00:00.001Z' })
    })

    test('an edit that keeps a value takes no number, yet beats an older edit', async () => {
        const { owner, addCase } = await openFirm()
        const { id, seq } = await addCase(owner, { updatedAt: at('01:00') })
        const same = await owner.call('PATCH', `/cases/${id}`, { title: 'A v B', updatedAt: at('03:00') })
        expect([same.body.seq, Number(same.headers['feed-position'])]).toEqual([seq, seq])
        expect((await owner.ok('PATCH', `/cases/${id}`, { title: 'Old', updatedAt: at('02:00') })).title).toBe('A v B')
    })

    test('a clock that is a year fast does not outrank a later edit', async () => {
        const { owner, addCase } = await openFirm()
        const { id } = await addCase(owner)
        await owner.ok('PATCH', `/cases/${id}`, { title: 'Fast', updatedAt: '2028-03-10T06:00:00Z' })
        expect((await owner.ok('PATCH', `/cases/${id}`, { title: 'Usual', updatedAt: at('06:00') })).title).toBe(
            'Usual',
        )
    })

    test('a repeated key succeeds and changes nothing, even after the plan has expired', async () => {
        const { owner, colleague, addCase, clock } = await openFirm()
        const { id } = await addCase(owner)
        const send = () => owner.call('PATCH', `/cases/${id}`, { title: 'First' }, { 'idempotency-key': 'k' })
        await send()
        const { seq } = await owner.ok('PATCH', `/cases/${id}`, { title: 'Second' })
        const others = await colleague.ok('PATCH', '/settings', { feeModule: true }, { 'idempotency-key': 'k' })
        expect(others.feeModule).toBe(true)
        clock.now += 40 * DAY
        const again = await send()
        expect([again.status, again.body.title, Number(again.headers['feed-position'])]).toEqual([
            200,
            'Second',
            seq + 1,
        ])
    })

    test('a refused write leaves its key free and stores nothing', async () => {
        const { owner, colleague, addCase, court } = await openFirm()
        const taken = randomUUID()
        await addCase(colleague, { nextHearing: { id: taken, date: '2027-03-11' } })
        const body = { id: randomUUID(), caseNumber: '1', title: 'T', courtId: court.id }
        const send = (id) =>
            owner.call(
                'POST',
                '/cases',
                { ...body, nextHearing: { id, date: '2027-03-11' } },
                { 'idempotency-key': 'k' },
            )
        expect((await send(taken)).status).toBe(422)
        expect((await owner.ok('GET', '/cases')).items).toEqual([])
        expect((await send(randomUUID())).body.id).toBe(body.id)
    })

    test('writes at the same moment get consecutive numbers', async () => {
        const { owner, colleague, addCase, court } = await openFirm()
        const made = await Promise.all(Array.from({ length: 20 }, (_, n) => addCase(n % 2 ? owner : colleague)))
        expect(made.map(({ seq }) => seq - court.seq).sort((a, b) => a - b)).toEqual(made.map((_, n) => n + 1))
    })

    test('a list of thousands is added and reordered whole', async () => {
        const { owner, court } = await openFirm()
        const items = Array.from({ length: 3000 }, (_, n) => ({
            id: randomUUID(),
            label: `Court ${n}`,
            aliases: [`C${n}`],
        }))
        await owner.ok('POST', '/list-items/batch', { kind: 'court', items })
        await owner.ok('POST', '/list-items/reorder', { kind: 'court', ids: [items[2999].id] })
        const page = await owner.ok('GET', '/list-items?kind=court&limit=3')
        expect(page.items).toMatchObject([items[2999], { id: court.id }, items[0]])
    })
})

describe('outcomes', () => {
    async function withHearing() {
        const firm = await openFirm()
        const id = randomUUID()
        const matter = await firm.addCase(firm.owner, {
            nextHearing: { id, date: '2027-03-09' },
            updatedAt: at('00:00'),
        })
        const record = (body) => firm.owner.call('POST', `/hearings/${id}/outcome`, body)
        const scheduled = async () => {
            const { items } = await firm.owner.ok('GET', `/hearings?caseId=${matter.id}`)
            return items.filter(({ state }) => state === 'scheduled').map(({ date }) => date)
        }
        return { ...firm, id, matter, record, scheduled }
    }

    test('a retry or a correction moves the one next hearing', async () => {
        const { record, scheduled, court } = await withHearing()
        const [first] = await Promise.all([record({ nextDate: '2027-03-20' }), record({ nextDate: '2027-03-20' })])
        expect(first.body.hearing).toMatchObject({
            state: 'done',
            courtId: court.id,
            nextHearingId: first.body.nextHearing.id,
        })
        expect((await record({ nextDate: '2027-03-25' })).body.nextHearing.id).toBe(first.body.nextHearing.id)
        expect(await scheduled()).toEqual(['2027-03-25'])
    })

    test('an outcome that is removed and recorded again leaves one hearing, on the new date', async () => {
        const { owner, id, record, scheduled } = await withHearing()
        await record({ nextDate: '2027-03-20', updatedAt: at('01:00') })
        await owner.ok('DELETE', `/hearings/${id}/outcome?updatedAt=${at('02:00')}`)
        expect(await scheduled()).toEqual(['2027-03-09'])
        await record({ nextDate: '2027-04-01', updatedAt: at('03:00') })
        expect(await scheduled()).toEqual(['2027-04-01'])
    })

    test('an older disposal that arrives late is refused, and the date stands', async () => {
        const { record, scheduled } = await withHearing()
        await record({ nextDate: '2027-03-20', updatedAt: at('05:00') })
        expect(await record({ disposed: true, updatedAt: at('04:00') })).toMatchObject({
            status: 409,
            body: { code: 'newer_outcome' },
        })
        expect(await scheduled()).toEqual(['2027-03-20'])
    })

    test('a hearing already on the next date is used, and an earlier date is refused', async () => {
        const { owner, matter, record, scheduled } = await withHearing()
        const there = await owner.add('/hearings', { caseId: matter.id, date: '2027-03-20' })
        expect((await record({ nextDate: '2027-03-09' })).body.fields).toHaveProperty('nextDate')
        expect((await record({ nextDate: '2027-03-20' })).body.nextHearing.id).toBe(there.id)
        expect(await scheduled()).toEqual(['2027-03-20'])
    })

    test('the incomplete flag follows the case’s hearings', async () => {
        const { owner, matter, record } = await withHearing()
        const first = async (kind) => (await owner.ok('GET', `/list-items?kind=${kind}`)).items[0].id
        const client = await owner.add('/clients', { name: 'राम' })
        const fields = {
            caseTypeId: await first('caseType'),
            stageId: await first('stage'),
            clientId: client.id,
            opposingLawyerName: 'Rao',
        }
        expect((await owner.ok('PATCH', `/cases/${matter.id}`, fields)).incomplete).toBe(false)
        expect((await record({ state: 'adjourned' })).body.case.incomplete).toBe(true)
        expect((await record({ disposed: true })).body.case).toMatchObject({ incomplete: false, status: 'disposed' })
    })
})

describe('refusals', () => {
    test('422 names each faulty field', async () => {
        const { owner } = await openFirm()
        const { status, body } = await owner.call('POST', '/cases', {
            id: randomUUID(),
            caseNumber: 'a\0',
            filingDate: '2027-02-30',
        })
        expect([status, Object.keys(body.fields).sort()]).toEqual([
            422,
            ['caseNumber', 'courtId', 'filingDate', 'title'],
        ])
    })

    test('a colleague’s case is 404 while private, and 403 to change once shared', async () => {
        const { owner, colleague, addCase } = await openFirm()
        const { id } = await addCase(colleague)
        const statuses = async () => [
            (await owner.call('GET', `/cases/${id}`)).status,
            (await owner.call('PATCH', `/cases/${id}`, { title: 'X' })).status,
        ]
        expect(await statuses()).toEqual([404, 404])
        await colleague.ok('PATCH', `/cases/${id}`, { visibility: 'firm' })
        expect(await statuses()).toEqual([200, 403])
        expect((await owner.call('GET', '/cases/not-an-id')).status).toBe(404)
    })

    test('a deleted case and its hearings are 404, but keep edits for Restore', async () => {
        const { owner, addCase } = await openFirm()
        const nextHearing = { id: randomUUID(), date: '2027-03-11' }
        const { id } = await addCase(owner, { nextHearing })
        await owner.ok('DELETE', `/cases/${id}`)
        await owner.ok('PATCH', `/cases/${id}`, { notes: 'Late' })
        expect((await owner.call('GET', `/cases/${id}`)).status).toBe(404)
        expect((await owner.ok('GET', '/hearings')).items).toEqual([])
        expect((await owner.ok('POST', `/cases/${id}/restore`)).notes).toBe('Late')
        expect(await owner.ok('GET', `/hearings/${nextHearing.id}`)).toMatchObject(nextHearing)
    })

    test('once the trial has ended, writes get 402 but for making a case private', async () => {
        const { owner, addCase, clock } = await openFirm()
        const { id } = await addCase(owner, { visibility: 'firm' })
        clock.now += 31 * DAY
        expect((await owner.ok('GET', '/entitlement')).state).toBe('expired')
        expect((await owner.call('PATCH', `/cases/${id}`, { visibility: 'private', title: 'X' })).status).toBe(402)
        expect((await owner.ok('PATCH', `/cases/${id}`, { visibility: 'private' })).visibility).toBe('private')
    })

    test('a removed member’s own cases are read-only', async () => {
        const { colleague, addCase, remove } = await openFirm()
        const { id } = await addCase(colleague)
        await remove(colleague)
        await colleague.ok('GET', `/cases/${id}`)
        expect(await colleague.call('PATCH', `/cases/${id}`, { title: 'X' })).toMatchObject({
            status: 403,
            body: { code: 'removed' },
        })
    })
})

describe('lists of records', () => {
    test('pages hold 30 and reach every row once, though rows are edited between them', async () => {
        const { owner, addCase } = await openFirm()
        for (let n = 0; n < 60; n++) await addCase(owner, { caseNumber: `OS ${n % 7}` })
        const first = await owner.ok('GET', '/cases')
        await owner.ok('PATCH', `/cases/${first.items[0].id}`, { title: 'Edited' })
        const second = await owner.ok('GET', `/cases?cursor=${first.nextCursor}`)
        expect([first.items.length, second.items.length, second.nextCursor]).toEqual([30, 30, null])
        expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(60)
        for (const query of ['cursor=junk', 'limit=0', 'limit=1001', 'status=lost']) {
            expect((await owner.call('GET', `/cases?${query}`)).status).toBe(422)
        }
    })

    test('a range of days includes both ends, and a court’s filter follows a merge', async () => {
        const { owner, addCase, court } = await openFirm()
        const other = await owner.add('/list-items', { kind: 'court', label: 'Dist. Court' })
        const { id } = await addCase(owner, { courtId: other.id })
        for (const day of [12, 11, 10, 13]) await owner.add('/hearings', { caseId: id, date: `2027-03-${day}` })
        const { items } = await owner.ok('GET', '/hearings?from=2027-03-11&to=2027-03-12')
        expect(items.map(({ date }) => date)).toEqual(['2027-03-11', '2027-03-12'])
        expect((await owner.ok('GET', `/cases?courtId=${court.id}`)).items).toEqual([])
        await owner.ok('PATCH', `/list-items/${other.id}`, { mergedIntoId: court.id })
        expect((await owner.ok('GET', `/cases?courtId=${court.id}`)).items).toMatchObject([{ id }])
    })
})
