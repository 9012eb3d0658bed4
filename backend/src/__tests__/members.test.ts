import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { issueToken } from '../auth/tokens'
import { actingAs, DAY, openFirm } from './harness'

async function accept(user) {
    const [{ id }] = (await user.ok('GET', '/me')).invitations
    return user.call('POST', `/invitations/${id}/accept`)
}

const memberId = async (user) => (await user.ok('GET', '/me')).member.id

test('an invited address is mailed, and joins only by accepting', async () => {
    const { backend, clock, owner, colleague } = await openFirm()
    expect((await colleague.call('POST', '/invitations', { email: 'x@example.com' })).status).toBe(403)
    const { id } = await owner.ok('POST', '/invitations', { email: ' New@Example.com' })
    expect(backend.mailbox.at(-1).to).toBe('new@example.com')
    expect((await colleague.call('POST', `/invitations/${id}/accept`)).status).toBe(404)
    const invited = actingAs(backend, await issueToken({ db: backend.db, now: () => clock.now }, 'new@example.com'))
    expect((await invited.call('GET', '/cases')).status).toBe(403)
    expect((await accept(invited)).body).toMatchObject({ firmId: owner.firm.id, status: 'active' })
    expect((await owner.ok('GET', '/members')).items.map(({ status }) => status)).toEqual(Array(3).fill('active'))
})

test('an owner may accept only while they have no cases or colleagues', async () => {
    const { backend, owner } = await openFirm()
    const [idle, busy, senior] = await Promise.all(
        ['idle', 'busy', 'senior'].map(async (name) =>
            actingAs(backend, await backend.register(`${name}@example.com`)),
        ),
    )
    const court = await busy.add('/list-items', { kind: 'court', label: 'Court' })
    await busy.add('/cases', { caseNumber: '1', title: 'A', courtId: court.id })
    await backend.addColleague('junior@example.com', senior.firm)
    for (const { user } of [idle, busy, senior]) await owner.ok('POST', '/members', { email: user.email })
    expect([(await accept(idle)).status, (await accept(busy)).status, (await accept(senior)).status]).toEqual([
        200, 409, 409,
    ])
    expect((await idle.ok('GET', '/me')).firm.id).toBe(owner.firm.id)
})

test('a member is removed on an expired plan too, keeps their own cases, and exports them from a new firm', async () => {
    const { clock, owner, colleague, addCase } = await openFirm()
    const theirs = await addCase(colleague)
    await addCase(owner, { visibility: 'firm' })
    clock.now += 40 * DAY
    expect((await colleague.call('DELETE', `/members/${await memberId(colleague)}`)).status).toBe(403)
    expect((await owner.call('DELETE', `/members/${await memberId(owner)}`)).status).toBe(403)
    await owner.ok('DELETE', `/members/${await memberId(colleague)}`)
    expect((await colleague.ok('GET', '/cases')).items).toEqual([theirs])
    const firm = await colleague.ok('POST', '/firms', { name: 'New', countryCode: 'IN' })
    const exported = await colleague.ok('GET', '/export')
    expect(exported.cases).toMatchObject([{ id: theirs.id, title: theirs.title, firmId: firm.id }])
    expect(exported.firms).toHaveLength(2)
    expect(exported.listItems.map(({ id }) => id)).toContain(theirs.courtId)
})

test('a removed member who is invited back can edit their cases again', async () => {
    const { owner, colleague, addCase } = await openFirm()
    const { id } = await addCase(colleague)
    await owner.ok('DELETE', `/members/${await memberId(colleague)}`)
    await owner.ok('POST', '/invitations', { email: colleague.user.email })
    expect((await colleague.call('PATCH', `/cases/${id}`, { notes: 'x' })).status).toBe(403)
    await accept(colleague)
    await colleague.ok('PATCH', `/cases/${id}`, { notes: 'x' })
})

test('the plan page records a choice, changes no entitlement, and lapses', async () => {
    const { backend, clock, owner, colleague } = await openFirm()
    expect((await colleague.call('POST', '/plan-link')).status).toBe(403)
    const { url } = await owner.ok('POST', '/plan-link')
    expect((await backend.app.inject({ method: 'POST', url: `${url}/Yearly` })).body).toContain('You chose Yearly')
    expect((await backend.app.inject(url)).body).toContain('You chose Yearly')
    expect((await owner.ok('GET', '/entitlement')).state).toBe('trial')
    clock.now += 16 * 60_000
    expect((await backend.app.inject(url)).statusCode).toBe(404)
})

test('a linked client cannot be deleted, and the message names the case', async () => {
    const { owner, addCase } = await openFirm()
    const client = await owner.add('/clients', { name: 'Asha' })
    const { id } = await addCase(owner, { clientId: client.id })
    await owner.ok('DELETE', `/cases/${id}`)
    expect((await owner.call('DELETE', `/clients/${client.id}`)).body.message).toContain(
        'OS 1/2027 (in Recently deleted)',
    )
    await owner.ok('PATCH', `/cases/${id}`, { clientId: null })
    await owner.ok('DELETE', `/clients/${client.id}`)
    await owner.ok('PATCH', `/cases/${id}`, { clientId: client.id })
    expect((await owner.ok('GET', `/clients/${client.id}`)).deletedAt).toBeNull()
})

test('a payment must be above 0, and one whose reply was lost is stored once', async () => {
    const { owner, addCase } = await openFirm()
    const payment = {
        id: randomUUID(),
        caseId: (await addCase(owner)).id,
        amountMinor: 3_000_000_000,
        receivedOn: '2027-03-01',
    }
    expect((await owner.call('POST', '/fee-payments', { ...payment, amountMinor: 0 })).body.fields).toEqual({
        amountMinor: 'A payment must be more than 0.',
    })
    for (let sent = 0; sent < 2; sent++) await owner.ok('POST', '/fee-payments', payment, { 'idempotency-key': 'once' })
    expect((await owner.ok('GET', '/fee-payments')).items).toMatchObject([payment])
})
