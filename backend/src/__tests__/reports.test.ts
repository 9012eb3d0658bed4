import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { actingAs, DAY, openFirm } from './harness'

const [TODAY, MARCH, APRIL] = ['2027-03-10', '2027-03-27', '2027-04-03']

async function sharedHearing(visibility = 'firm') {
    const firm = await openFirm()
    const { backend, owner, colleague } = firm
    const id = randomUUID()
    const matter = await firm.addCase(owner, { visibility, nextHearing: { id, date: TODAY } })
    const third = actingAs(backend, await backend.addColleague('third@example.com', owner.firm))
    const report = (body) => colleague.ok('POST', `/hearings/${id}/report`, body)
    return { ...firm, id, matter, third, report }
}

test('a report changes nothing until the case’s owner confirms it', async () => {
    const { owner, colleague, third, id, matter, report } = await sharedHearing()
    const { cursor } = await owner.sync()
    const made = await report({ nextDate: MARCH, outcome: 'PW-1 examined' })
    expect(made).toMatchObject({ reporterId: colleague.user.id, ownerId: owner.user.id, status: 'open' })
    expect((await owner.sync(cursor)).changes.map(({ entity }) => entity)).toEqual(['reports'])
    for (const user of [colleague, third]) {
        for (const answer of ['confirm', 'dismiss']) {
            expect((await user.call('POST', `/reports/${made.id}/${answer}`, {})).status).toBe(403)
        }
    }
    expect(await owner.ok('POST', `/reports/${made.id}/confirm`, {})).toMatchObject({
        hearing: { id, state: 'done', outcome: 'PW-1 examined', attendingId: colleague.user.id },
        nextHearing: { date: MARCH, ownerId: owner.user.id },
        case: { id: matter.id },
        report: { status: 'confirmed' },
    })
    await owner.ok('POST', `/hearings/${id}/outcome`, { nextDate: APRIL })
    expect((await owner.ok('POST', `/reports/${made.id}/confirm`, {})).nextHearing.date).toBe(APRIL)
})

test('the owner’s fields replace the report’s', async () => {
    const { owner, report } = await sharedHearing()
    const { id } = await report({ disposed: true, outcome: 'Withdrawn' })
    expect(await owner.ok('POST', `/reports/${id}/confirm`, { nextDate: APRIL })).toMatchObject({
        hearing: { ending: 'nextDate', outcome: 'Withdrawn' },
        case: { status: 'open' },
    })
})

test.each([undefined, randomUUID()])(
    'a correction replaces an open report, and follows an answered one',
    async (id) => {
        const { owner, report } = await sharedHearing()
        const first = await report({ id, nextDate: MARCH })
        expect(await report({ id, nextDate: APRIL })).toMatchObject({ id: id ?? first.id, nextDate: APRIL })
        await owner.ok('POST', `/reports/${first.id}/confirm`, {})
        expect(await report({ id, nextDate: APRIL })).toMatchObject({ id: first.id, status: 'confirmed' })
        const second = await report({ id, ending: 'reserved' })
        expect((await owner.ok('GET', '/reports?status=open')).items).toEqual([second])
        expect(await owner.ok('GET', `/reports/${first.id}`)).toMatchObject({ nextDate: APRIL, status: 'confirmed' })
    },
)

test('only its reporter changes what a report says, and only the owner answers it, by any route', async () => {
    const { owner, colleague, third, id: hearingId, report } = await sharedHearing()
    const { id } = await report({ nextDate: MARCH })
    const undo = async (user, wrote, before) =>
        (
            await user.call('POST', '/undo', {
                steps: [{ entity: 'reports', id, wrote, before }],
                actionAt: `${TODAY}T06:00:00Z`,
            })
        ).status
    for (const user of [owner, third]) {
        expect((await user.call('POST', `/hearings/${hearingId}/report`, { id, nextDate: APRIL })).status).toBe(422)
    }
    expect(await undo(owner, { nextDate: MARCH }, { nextDate: APRIL })).toBe(403)
    expect(await undo(third, { status: 'open' }, { status: 'withdrawn' })).toBe(422)
    expect(await undo(colleague, { status: 'open' }, { status: 'confirmed' })).toBe(403)
    expect(await undo(colleague, { status: 'open' }, { status: 'withdrawn' })).toBe(200)
    expect((await owner.call('POST', `/reports/${id}/confirm`, {})).body.code).toBe('report_withdrawn')
})

test('once the case is private, its attendant and reporter see nothing of it', async () => {
    const { owner, colleague, id, matter, report } = await sharedHearing()
    await owner.ok('PATCH', `/hearings/${id}`, { attendingId: colleague.user.id })
    const made = await report({ nextDate: MARCH })
    await owner.ok('POST', '/cases/share', { caseIds: [matter.id], visibility: 'private' })
    const reads = ['/reports', '/hearings', '/export', `/reports/${made.id}`].map((path) => colleague.call('GET', path))
    const seen = JSON.stringify([await colleague.sync(), ...(await Promise.all(reads)).map(({ body }) => body)])
    expect([matter.id, id, made.id].filter((secret) => seen.includes(secret))).toEqual([])
    expect((await colleague.call('POST', `/hearings/${id}/report`, { id: made.id })).status).toBe(404)
    await owner.ok('POST', '/cases/share', { caseIds: [matter.id], visibility: 'firm' })
    expect((await colleague.ok('GET', `/hearings/${id}`)).attendingId).toBeNull()
})

test('only the owner names who attends, and only an active colleague for a shared case', async () => {
    const { backend, owner, colleague, third, id, matter } = await sharedHearing('private')
    const rival = await backend.register('rival@example.com')
    const assign = async (user, { user: { id: attendingId } }, shareCaseIds) =>
        (await user.call('POST', '/hearings/assign', { hearingIds: [id], attendingId, shareCaseIds })).status
    expect(await assign(owner, colleague)).toBe(422)
    expect(await assign(owner, rival, [matter.id])).toBe(422)
    expect((await colleague.call('GET', `/cases/${matter.id}`)).status).toBe(404)
    expect(await assign(owner, colleague, [matter.id])).toBe(200)
    expect(await assign(third, third)).toBe(422)
    expect((await colleague.call('POST', `/hearings/${id}/outcome`, {})).status).toBe(403)

    await owner.ok('DELETE', `/members/${(await colleague.ok('GET', '/me')).member.id}`)
    expect(await owner.ok('GET', `/hearings/${id}`)).toMatchObject({
        attendingId: null,
        formerAttendingId: colleague.user.id,
    })
    expect(await assign(owner, colleague)).toBe(422)
})

test('many cases are shared whole or not at all, and can be made private after the plan has expired', async () => {
    const { owner, colleague, addCase, clock } = await openFirm()
    const caseIds = [(await addCase(owner)).id, (await addCase(owner)).id]
    const theirs = await addCase(colleague, { visibility: 'firm' })
    const share = async (visibility, ids = caseIds) => [
        (await owner.call('POST', '/cases/share', { caseIds: ids, visibility })).status,
        (await colleague.ok('GET', '/cases')).items.length,
    ]
    expect(await share('firm', [...caseIds, theirs.id])).toEqual([422, 1])
    expect(await share('firm')).toEqual([200, 3])
    clock.now += 31 * DAY
    expect(await share('private')).toEqual([200, 1])
    expect(await share('firm')).toEqual([402, 1])
})

test('a hearing whose outcome is removed does not go back to a colleague who has left', async () => {
    const { owner, colleague, id, report } = await sharedHearing()
    await owner.ok('POST', `/reports/${(await report({ nextDate: MARCH })).id}/confirm`, {})
    await owner.ok('DELETE', `/members/${(await colleague.ok('GET', '/me')).member.id}`)
    expect((await owner.ok('GET', `/hearings/${id}`)).attendingId).toBe(colleague.user.id)
    expect((await owner.ok('DELETE', `/hearings/${id}/outcome`)).attendingId).toBeNull()
})
