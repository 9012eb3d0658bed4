import { randomUUID } from 'node:crypto'
import { derivedId } from '@advocate-diary/domain/operations/derivedId'
import { describe, expect, test } from 'vitest'
import { seedPractice } from '../../../demo/seedPractice'
import { DAY, passDays } from './harness'
import { caseIdsOf, deviceOf, join, memberOf, openOffice, putBack } from './office'

const OWNER = 'owner@example.com'
const FIRM = { name: 'Chambers', countryCode: 'IN', starterLists: false }

const contentOf = ({ changes }) =>
    Object.fromEntries(
        changes
            .filter(({ entity }) => entity !== 'members')
            .map(({ entity, row: { seq, firmId, ownerId, id, updatedAt, ...fields } }) =>
                entity === 'settings' ? [entity, fields] : [`${entity}/${id}`, { updatedAt, ...fields }],
            ),
    )

const edited = ({ changes }, id, fields) =>
    changes
        .filter(({ row }) => row.id === id)
        .map(({ entity, row }) => ({ entity, row: { ...row, updatedAt: '2030-01-01T00:00:00.000Z', ...fields } }))

async function onEmptyServer(office, email = OWNER, firm = FIRM) {
    const user = await office.signIn(email)
    await user.ok('POST', '/firms', firm)
    return user
}

test('a device makes an empty server whole, and a second time changes nothing', async () => {
    const office = await openOffice()
    await seedPractice(office.server.db, office.owner.firm, { cases: 30, today: '2027-03-10' })
    await office.owner.ok('PATCH', '/settings', { feeModule: true, reminderTime: '07:15' })
    const { hearingId } = await office.addCase(office.owner, { visibility: 'firm' })
    await office.owner.ok('POST', `/hearings/${hearingId}/outcome`, { nextDate: '2027-06-01' })
    const phone = await deviceOf(office.owner)
    office.clock.now += DAY
    await office.loseServer()

    const owner = await onEmptyServer(office)
    expect((await owner.call('GET', `/sync?cursor=${phone.cursor}`)).body.code).toBe('unknown_cursor')
    const { refused, cursor } = await putBack(owner, phone)
    expect(refused).toEqual([])
    expect(contentOf(await deviceOf(owner))).toEqual(contentOf(phone))
    expect(await putBack(owner, phone)).toEqual({ stored: 0, refused: [], cursor })
    const junior = await office.signIn('junior@example.com')
    await join(owner, junior)
    expect(await caseIdsOf(junior)).toEqual([])
})

test('a hearing comes back without a junior who cannot see it any more, and says who that was', async () => {
    const office = await openOffice()
    const { hearingId } = await office.addCase(office.owner, { visibility: 'firm' })
    await office.owner.ok('POST', '/hearings/assign', { hearingIds: [hearingId], attendingId: office.junior.user.id })
    await office.junior.ok('POST', `/hearings/${hearingId}/report`, { nextDate: '2027-06-01' })
    const phone = await deviceOf(office.owner)
    await office.loseServer()
    const owner = await onEmptyServer(office)
    await putBack(owner, phone)
    expect(await owner.ok('GET', '/export')).toMatchObject({
        hearings: [{ attendingId: null, formerAttendingId: office.junior.user.id }],
        reports: [{ nextDate: '2027-06-01', status: 'open' }],
    })
})

test('a junior who puts the lists back in a firm of their own does not keep them from the owner', async () => {
    const office = await openOffice()
    const [stage] = (await office.owner.ok('GET', '/list-items?kind=stage')).items
    const [own, theirs] = [
        await office.addCase(office.owner, { stageId: stage.id }),
        await office.addCase(office.junior, { stageId: stage.id }),
    ]
    const [phone, tablet] = [await deviceOf(office.owner), await deviceOf(office.junior)]
    await office.loseServer()
    const junior = await onEmptyServer(office, 'junior@example.com', { ...FIRM, starterLists: true })
    const owner = await onEmptyServer(office)
    expect([(await putBack(junior, tablet)).refused, (await putBack(owner, phone)).refused]).toEqual([[], []])
    expect([await caseIdsOf(owner), await caseIdsOf(junior)]).toEqual([[own.id], [theirs.id]])
    const { items } = await junior.ok('GET', '/list-items?kind=stage&limit=1000')
    expect(items.filter(({ label, mergedIntoId }) => label === stage.label && !mergedIntoId)).toHaveLength(1)
})

test('a colleague whom the backup never knew puts their cases back once they are invited again', async () => {
    const office = await openOffice()
    const backup = await office.backUp()
    const newcomer = await office.signIn('new@example.com')
    await join(office.owner, newcomer)
    const court = await newcomer.add('/list-items', { kind: 'court', label: 'Family Court' })
    const { id } = await office.addCase(newcomer, { courtId: court.id, visibility: 'firm' })
    const phone = await deviceOf(newcomer)
    await office.restore(backup)

    const [owner, again] = [await office.signIn(OWNER), await office.signIn('new@example.com')]
    expect((await again.call('POST', '/sync/put-back', phone)).body.code).toBe('no_firm')
    await join(owner, again)
    await putBack(again, phone)
    expect([await caseIdsOf(again), await caseIdsOf(owner)]).toEqual([[id], []])
})

describe.each(['restore', 'putFolderBack'])('after %s', (how) => {
    /** The owner, once the server has been shown a device's cursor. */
    async function recover(office, backup, { cursor }, meanwhile) {
        await office[how](backup)
        const owner = await office.signIn(OWNER)
        await meanwhile?.(owner)
        expect((await owner.call('GET', `/sync?cursor=${cursor}`)).body.code).toBe('new_epoch')
        return office.signIn(OWNER)
    }

    test('a laptop puts back the 25 outcomes of a phone that was lost', async () => {
        const office = await openOffice()
        const cases = []
        while (cases.length < 25) cases.push(await office.addCase(office.owner))
        const backup = await office.backUp()
        for (const { hearingId } of cases) {
            await office.owner.ok('POST', `/hearings/${hearingId}/outcome`, { nextDate: '2027-06-01' })
        }
        const laptop = await deviceOf(office.owner)
        const owner = await recover(office, backup, laptop)
        await putBack(owner, laptop)
        expect((await owner.ok('GET', '/hearings?from=2027-06-01')).items).toHaveLength(25)
        expect(contentOf(await deviceOf(owner))).toEqual(contentOf(laptop))
    })

    test.each([
        [0, 1, 2],
        [2, 1, 0],
        [1, 2, 0, 1],
    ])('the latest in the lost feed wins under a wrong clock, and later edits stand (order %#)', async (...order) => {
        const office = await openOffice()
        const { id } = await office.addCase(office.owner)
        const devices = [await deviceOf(office.owner)]
        await office.owner.ok('PATCH', `/cases/${id}`, { title: 'Backed up' })
        const backup = await office.backUp()
        office.clock.now += 20 * DAY
        await office.owner.ok('PATCH', `/cases/${id}`, { title: 'Lost', notes: 'Lost' })
        devices.push(await deviceOf(office.owner))
        office.clock.now -= 20 * DAY
        await office.owner.ok('PATCH', `/cases/${id}`, { opposingParty: 'Lost last' })
        devices.push(await deviceOf(office.owner))

        const owner = await recover(office, backup, devices[2], (user) =>
            user.ok('PATCH', `/cases/${id}`, { notes: 'Since' }),
        )
        for (const at of order) await putBack(owner, devices[at])
        expect(await owner.ok('GET', `/cases/${id}`)).toMatchObject({
            title: 'Lost',
            opposingParty: 'Lost last',
            notes: 'Since',
        })
    })

    test('a case that was disposed of stays open for a date that it has been given since', async () => {
        const office = await openOffice()
        const { id, hearingId } = await office.addCase(office.owner)
        const backup = await office.backUp()
        await office.owner.ok('POST', `/hearings/${hearingId}/outcome`, { disposed: true })
        const phone = await deviceOf(office.owner)
        const owner = await recover(office, backup, phone, (user) =>
            user.add('/hearings', { caseId: id, date: '2027-06-01' }),
        )
        await putBack(owner, phone)
        expect((await owner.ok('GET', '/hearings')).items.map(({ state }) => state)).toEqual(['done', 'scheduled'])
        expect((await owner.ok('GET', `/cases/${id}`)).status).toBe('open')
    })

    test.each([true, false])('a stale tablet revives nothing deleted or purged (tablet first: %s)', async (first) => {
        const office = await openOffice()
        await office.server.db.updateTable('firms').set({ subscriptionState: 'active' }).execute()
        const add = async () => (await office.addCase(office.owner)).id
        const [deleted, purged] = [await add(), await add()]
        const backup = await office.backUp()
        const unknown = await add()
        const tablet = await deviceOf(office.owner)
        for (const id of [purged, unknown]) await office.owner.ok('DELETE', `/cases/${id}`)
        await passDays(office.server, 31)
        await office.owner.ok('DELETE', `/cases/${deleted}`)
        const phone = await deviceOf(office.owner)
        phone.changes.unshift(...(await office.owner.sync(tablet.cursor)).changes.filter(({ row }) => !row))

        const owner = await recover(office, backup, phone)
        for (const device of first ? [tablet, phone, tablet] : [phone, tablet]) {
            expect((await putBack(owner, device)).refused).toEqual([])
        }
        expect(await caseIdsOf(owner)).toEqual([])
    })

    test('only the owner’s device puts back a removal, and nobody’s adds a member', async () => {
        const office = await openOffice()
        const third = await office.signIn('third@example.com')
        await join(office.owner, third)
        const invitation = await office.owner.ok('POST', '/invitations', { email: 'withdrawn@example.com' })
        const backup = await office.backUp()
        await join(office.owner, await office.signIn('new@example.com'))
        await office.owner.ok('DELETE', `/members/${(await memberOf(third)).id}`)
        const [phone, tablet] = [await deviceOf(office.owner), await deviceOf(office.junior)]
        for (const { changes } of [phone, tablet]) changes.push({ entity: 'members', id: invitation.id })

        const owner = await recover(office, backup, phone)
        const statuses = async () => (await owner.ok('GET', '/members')).items.map(({ status }) => status)
        await putBack(await office.signIn('junior@example.com'), tablet)
        expect(await statuses()).toEqual(['active', 'active', 'active', 'invited'])
        await putBack(owner, phone)
        expect(await statuses()).toEqual(['active', 'active', 'removed'])
    })
})

test('putting back shares nothing, takes no other’s row or id, sets no plan and sends no message', async () => {
    const office = await openOffice()
    const { owner, junior } = office
    const [shared, secret] = [await office.addCase(owner, { visibility: 'firm' }), await office.addCase(owner)]
    const client = await junior.add('/clients', { name: 'Sita', phone: '+919876543210' })
    const open = await office.addCase(junior, { visibility: 'firm' })
    const own = await office.addCase(junior, { clientId: client.id })
    const [before, device, self] = [await deviceOf(owner), await deviceOf(junior), await memberOf(junior)]
    const [hearing] = edited(device, own.hearingId)
    const message = { caseId: own.id, clientId: client.id, channel: 'sms', body: 'Hello', to: client.phone }
    const made = { id: randomUUID(), state: 'queued', createdAt: own.updatedAt, updatedAt: own.updatedAt }
    const forbidden = [
        ...[shared.id, secret.id].flatMap((id) => edited(before, id, { title: 'Taken' })),
        ...[shared.hearingId, secret.hearingId].flatMap((id) => edited(before, id, { caseId: own.id })),
        ...[
            { id: randomUUID(), caseId: shared.id },
            { id: randomUUID(), caseId: secret.id },
            { id: derivedId(shared.hearingId) },
            { id: randomUUID(), date: '2027-02-30' },
            { id: randomUUID(), purposeId: office.court.id },
        ].map((fields) => ({ entity: 'hearings', row: { ...hearing.row, ...fields } })),
    ]
    const { refused } = await putBack(junior, {
        changes: [
            ...forbidden,
            ...edited(device, own.id, { visibility: 'firm', ownerId: owner.user.id, notes: 'Kept' }),
            ...edited(device, own.id, { id: randomUUID(), visibility: 'firm' }),
            ...edited(device, self.id, { role: 'owner', displayName: 'Kiran' }),
            { entity: 'firms', row: { ...owner.firm, subscriptionState: 'active', updatedAt: hearing.row.updatedAt } },
            { entity: 'messages', row: { ...message, ...made } },
        ],
    })
    expect(refused.map(({ index }) => index).sort()).toEqual([...forbidden.keys()])
    expect(contentOf(await deviceOf(owner))).toEqual(contentOf(before))
    expect(await caseIdsOf(owner)).toEqual([shared.id, secret.id, open.id].sort())
    expect(await junior.ok('GET', `/cases/${own.id}`)).toMatchObject({ notes: 'Kept', ownerId: junior.user.id })
    expect(await memberOf(junior)).toMatchObject({ role: 'member', displayName: 'Kiran' })
    expect([(await junior.ok('GET', '/entitlement')).state, office.server.texts]).toEqual(['trial', []])
})

test('an expired plan and a removal refuse it, but only where there is something to store', async () => {
    const office = await openOffice()
    const { owner, junior } = office
    const { id } = await office.addCase(junior)
    const device = await deviceOf(junior)
    const statuses = async () => [
        (await junior.call('POST', '/sync/put-back', device)).status,
        (await junior.call('POST', '/sync/put-back', { changes: edited(device, id, { notes: 'Newer' }) })).status,
    ]
    office.clock.now += 40 * DAY
    expect(await statuses()).toEqual([200, 402])
    await owner.ok('DELETE', `/members/${(await memberOf(junior)).id}`)
    expect(await statuses()).toEqual([200, 403])
})

test('putting back blocks no colleague’s outcome, and moves no item to another list', async () => {
    const { owner, junior, court, addCase } = await openOffice()
    const [shared, own] = [await addCase(owner, { visibility: 'firm' }), await addCase(junior)]
    const deadline = { caseId: own.id, dueOn: '2027-04-01', text: 'Reply', updatedAt: own.updatedAt }
    await putBack(junior, {
        changes: [
            ...edited(await deviceOf(junior), court.id, { kind: 'stage' }),
            { entity: 'deadlines', row: { ...deadline, id: derivedId(shared.hearingId) } },
        ],
    })
    const outcome = await owner.call('POST', `/hearings/${shared.hearingId}/outcome`, { nextDate: '2027-06-01' })
    expect([outcome.status, (await owner.ok('GET', `/list-items/${court.id}`)).kind]).toEqual([200, 'court'])
})

test('putting back takes no id that a colleague’s later hearing, clash or report will have', async () => {
    const { owner, junior, addCase } = await openOffice()
    const own = await addCase(junior)
    const fields = { caseId: own.id, hearingId: own.hearingId, updatedAt: own.updatedAt, date: '2027-04-01' }
    const OF_KIND = {
        deadlines: { dueOn: '2027-04-01', text: 'Reply' },
        reports: { reporterId: junior.user.id, heardOn: '2027-03-09', ending: 'awaited' },
    }
    const copy = (entity, id) => ({ entity, row: { ...fields, ...OF_KIND[entity], id } })
    const share = () => addCase(owner, { visibility: 'firm' })
    for (const entity of ['hearings', 'deadlines', 'clashes', 'reports']) {
        const { hearingId } = await share()
        const next = derivedId(hearingId)
        await putBack(junior, { changes: [copy(entity, next), copy('hearings', derivedId(next))] })
        await owner.ok('POST', `/hearings/${hearingId}/outcome`, { nextDate: '2027-06-01' })
        await owner.ok('POST', `/hearings/${next}/outcome`, { nextDate: '2027-07-01' })
    }
    const { id, hearingId } = await share()
    const changes = [
        copy('clashes', derivedId(JSON.stringify([id, hearingId, null, '2027-03-09', null]))),
        copy('reports', derivedId(`report ${hearingId} ${junior.user.id}`)),
        copy('clashes', randomUUID()),
        copy('reports', randomUUID()),
    ]
    expect((await putBack(junior, { changes })).refused.map(({ index }) => index).sort()).toEqual([0, 1])
})
