import { randomUUID } from 'node:crypto'
import { expect, onTestFinished, test, vi } from 'vitest'
import { actingAs, DAY, openFirm } from './harness'
import { caseIdsOf, join, memberOf, openOffice } from './office'

/** A junior with a shared case that has one of everything, and another firm to go to. */
async function withLeaver() {
    const office = await openOffice()
    const { junior, server } = office
    const complex = await junior.add('/list-items', { kind: 'complex', label: 'Mysuru' })
    const court = await junior.add('/list-items', { kind: 'court', label: 'Family Court', complexId: complex.id })
    const [stage] = (await junior.ok('GET', '/list-items?kind=stage')).items
    const client = await junior.add('/clients', { name: 'Sita', notes: 'Confidential' })
    const fields = { courtId: court.id, stageId: stage.id, clientId: client.id, visibility: 'firm' }
    const matter = await office.addCase(junior, fields)
    const { nextHearing } = await junior.ok('POST', `/hearings/${matter.hearingId}/outcome`, { nextDate: '2027-03-10' })
    const payment = await junior.add('/fee-payments', { caseId: matter.id, amountMinor: 100, receivedOn: '2027-03-01' })
    const next = actingAs(office, await server.register('next@example.com'))
    const ids = [matter.id, matter.hearingId, nextHearing.id, client.id, payment.id]
    return { ...office, next, matter, nextHearing, complex, stage, ids }
}

const mentioned = (ids, value) => ids.filter((id) => JSON.stringify(value).includes(id))

test('a leaver’s diary comes once and private into their next firm, with its labels, and leaves the last', async () => {
    const { owner, junior, next, court, matter, complex, stage, ids } = await withLeaver()
    await junior.ok('PATCH', `/members/${(await memberOf(junior)).id}`, { displayName: 'Kiran Rao' })
    await junior.ok('PATCH', '/settings', { feeModule: true, defaultVisibility: 'firm' })
    expect((await owner.call('POST', '/firms/leave')).status).toBe(403)
    await junior.ok('POST', '/firms/leave')
    expect(await caseIdsOf(owner)).toEqual([matter.id])
    const [left, joined] = [await owner.sync(), await next.sync()]

    expect(await join(next, junior)).toMatchObject({ firmId: next.firm.id, displayName: 'Kiran Rao' })
    const { changes } = await junior.sync()
    const labels = [matter.courtId, complex.id, stage.id]
    expect(mentioned([...ids, ...labels, court.id], changes)).toEqual([...ids, ...labels])
    expect(
        changes.filter(({ row }) => row.kind === 'stage' && row.label === stage.label && !row.mergedIntoId),
    ).toHaveLength(1)
    expect(await junior.ok('PATCH', `/cases/${matter.id}`, { notes: 'Mine' })).toMatchObject({ visibility: 'private' })
    expect(await junior.ok('GET', '/settings')).toMatchObject({ feeModule: true, defaultVisibility: 'private' })
    expect((await owner.sync(left.cursor)).changes).toEqual([{ entity: 'cases', id: matter.id }])
    expect(mentioned(ids, [await owner.sync(), await next.sync(), await next.sync(joined.cursor)])).toEqual([])

    await join(owner, junior, { leave: true })
    expect([await caseIdsOf(junior), await caseIdsOf(owner)]).toEqual([[matter.id], []])
    expect((await junior.ok('GET', '/export')).hearings).toHaveLength(2)
})

test('an edit that was queued in the last firm brings the label that it names, but none added since', async () => {
    const { owner, junior, nextHearing } = await withLeaver()
    const known = await owner.add('/list-items', { kind: 'purpose', label: 'For mediation report' })
    await junior.ok('POST', '/firms/leave')
    const later = await owner.add('/list-items', { kind: 'purpose', label: 'Added afterwards' })
    await junior.ok('POST', '/firms', { name: 'Own chambers', countryCode: 'IN' })
    const edits = [later, known].map(({ id }) => ({
        id: randomUUID(),
        name: 'updateHearing',
        input: { id: nextHearing.id, purposeId: id },
    }))
    expect((await junior.ok('POST', '/sync/edits', { edits })).answers).toMatchObject([
        { status: 422 },
        { status: 200 },
    ])
    expect((await junior.ok('GET', `/list-items/${known.id}`)).label).toBe(known.label)
})

test('a leaver stops attending, and sees nothing more of the firm’s cases', async () => {
    const { owner, junior, addCase, server } = await openOffice()
    const { id, hearingId } = await addCase(owner, { visibility: 'firm' })
    await server.db.updateTable('hearings').set({ attendingId: junior.user.id }).execute()
    await junior.ok('POST', '/firms/leave')
    expect(await owner.ok('GET', `/hearings/${hearingId}`)).toMatchObject({
        attendingId: null,
        formerAttendingId: junior.user.id,
    })
    expect(mentioned([id, hearingId], [await junior.sync(), await junior.ok('GET', '/export')])).toEqual([])
})

test('a colleague copies what they see of a leaver’s shared cases, and keeps it when the leaver moves on', async () => {
    const { owner, junior, addCase, matter, ids } = await withLeaver()
    const secret = await addCase(junior)
    await junior.add('/deadlines', { caseId: matter.id, dueOn: '2027-03-20', text: 'File the reply' })
    const [id, clientId] = [randomUUID(), randomUUID()]
    const copy = async ({ id: caseId }) =>
        (await owner.call('POST', '/cases/copy', { leaverId: junior.user.id, copies: [{ caseId, id, clientId }] }))
            .status
    expect(await copy(matter)).toBe(422)
    await junior.ok('POST', '/firms/leave')
    expect([await copy(secret), await copy(matter), await copy(matter)]).toEqual([422, 200, 200])
    await junior.ok('POST', '/firms', { name: 'Own chambers', countryCode: 'IN' })

    const own = await owner.ok('GET', '/export')
    const [heard, next] = own.hearings.sort((a, b) => a.date.localeCompare(b.date))
    expect(own).toMatchObject({
        cases: [{ id, clientId, title: matter.title, courtId: matter.courtId, visibility: 'private' }],
        hearings: [{ state: 'done', nextHearingId: next.id }, { date: '2027-03-10' }],
        clients: [{ name: 'Sita', notes: '' }],
        deadlines: [{ text: 'File the reply' }],
        feePayments: [],
    })
    expect(mentioned([...ids, secret.id], [own, await owner.sync()])).toEqual([])
    const corrected = await owner.ok('POST', `/hearings/${heard.id}/outcome`, { nextDate: '2027-04-01' })
    expect(corrected.nextHearing.id).toBe(next.id)
})

test('an owner without colleagues can join a firm with their cases, and gets no second trial', async () => {
    const { owner, next, clock } = await withLeaver()
    const court = await next.add('/list-items', { kind: 'court', label: 'Tribunal' })
    const { id } = await next.add('/cases', { caseNumber: '1', title: 'A v B', courtId: court.id })
    const invitation = await next.ok('POST', '/invitations', { email: owner.user.email })
    expect((await owner.call('POST', `/invitations/${invitation.id}/accept`, { leave: true })).status).toBe(409)
    await owner.ok('POST', `/invitations/${invitation.id}/decline`)
    expect(await join(owner, next, { leave: true, displayName: 'Asha' })).toMatchObject({ displayName: 'Asha' })

    clock.now += 40 * DAY
    await next.ok('POST', '/firms/leave')
    await next.ok('POST', '/firms', { name: 'Again', countryCode: 'IN' })
    expect(await next.ok('GET', '/entitlement')).toMatchObject({ state: 'expired', trialEndsAt: next.firm.trialEndsAt })
    expect(await caseIdsOf(next)).toEqual([id])
})

test('only its address can decline an invitation, which then goes for both sides', async () => {
    const { owner, junior, signIn } = await openOffice()
    const invited = await signIn('new@example.com')
    const { id } = await owner.ok('POST', '/invitations', { email: 'new@example.com' })
    const { cursor } = await owner.sync()
    expect((await junior.call('POST', `/invitations/${id}/decline`)).status).toBe(404)
    await invited.ok('POST', `/invitations/${id}/decline`)
    expect((await owner.sync(cursor)).changes).toEqual([{ entity: 'members', id }])
    expect((await invited.call('POST', `/invitations/${id}/accept`)).status).toBe(404)
})

test('an invitation says that its mail did not go, and inviting again sends it once', async () => {
    const log = vi.spyOn(console, 'error').mockImplementation(() => {})
    onTestFinished(() => log.mockRestore())
    const { backend, owner } = await openFirm()
    const invite = async (email) => (await owner.ok('POST', '/invitations', { email })).unmailed
    backend.failing.email = true
    expect(await invite('a@example.com')).toBe(true)
    backend.failing.email = false
    expect([await invite('a@example.com'), await invite('a@example.com'), backend.mailbox.length]).toEqual([
        false,
        false,
        1,
    ])
    backend.services.sendMail = undefined
    expect(await invite('b@example.com')).toBe(true)
})

test('a late repeat of an invitation does not bring it back once it is withdrawn', async () => {
    const { owner } = await openFirm()
    const invite = () => owner.call('POST', '/invitations', { email: 'a@example.com' }, { 'idempotency-key': 'once' })
    await owner.ok('DELETE', `/members/${(await invite()).body.id}`)
    await invite()
    expect((await owner.ok('GET', '/members')).items.map(({ status }) => status)).toEqual(['active', 'active'])
})
