import { randomUUID } from 'node:crypto'
import { create } from '@advocate-diary/domain/operations/operation'
import { expect, test } from 'vitest'
import { issueToken } from '../auth/tokens'
import { ENTITIES, hasColumn } from '../db/columns'
import { actingAs, openFirm } from './harness'
import { requestsFrom } from './requestsFrom'

const MARKER = 'CONFIDENTIAL'

/** A private case with one of everything that hangs on a case. Gives their ids. */
async function addSecrets({ addCase }, user) {
    const client = await user.add('/clients', { name: MARKER, notes: MARKER })
    const nextHearing = { id: randomUUID(), date: '2027-03-09' }
    const { id: caseId } = await addCase(user, { title: MARKER, clientId: client.id, nextHearing })
    const outcome = await user.ok('POST', `/hearings/${nextHearing.id}/outcome`, {
        outcome: MARKER,
        nextDate: '2027-06-01',
    })
    const [paymentId, messageId] = [randomUUID(), randomUUID()]
    const money = { caseId, amountMinor: 3_000_000_000, deletedAt: null }
    await user.write([
        create('feeAgreements', caseId, { ...money, currency: 'INR', notes: MARKER }),
        create('feePayments', paymentId, { ...money, receivedOn: '2027-03-01', mode: 'cash', note: MARKER }),
        create('messages', messageId, {
            caseId,
            clientId: client.id,
            channel: 'sms',
            body: MARKER,
            to: '+919876543210',
            state: 'sent',
            error: null,
            providerId: null,
            createdAt: '2027-03-01T00:00:00.000Z',
        }),
    ])
    return [caseId, client.id, nextHearing.id, outcome.nextHearing.id, paymentId, messageId]
}

/** Rows of the caller's own, so that a request gets as far as the id under test. */
async function ownIds(user) {
    const court = await user.add('/list-items', { kind: 'court', label: 'Own court' })
    const client = await user.add('/clients', { name: 'Own client' })
    const nextHearing = { id: randomUUID(), date: '2027-03-09' }
    const { id } = await user.add('/cases', { caseNumber: '1', title: 'Own', courtId: court.id, nextHearing })
    return {
        cases: id,
        caseId: id,
        hearings: nextHearing.id,
        clients: client.id,
        clientId: client.id,
        courtId: court.id,
        'list-items': court.id,
    }
}

function rowsOwnedBy({ db }, { user }) {
    const owned = ENTITIES.filter((entity) => hasColumn(entity, 'ownerId'))
    return Promise.all(
        owned.map((entity) => db.selectFrom(entity).selectAll().where('ownerId', '=', user.id).orderBy('id').execute()),
    )
}

const CALLERS = {
    'a stranger': () => ({ token: null }),
    'a user with no firm': ({ backend }) =>
        issueToken({ db: backend.db, now: () => backend.clock.now }, 'new@example.com'),
    'another firm’s owner': ({ backend }) => backend.register('rival@example.com'),
    'a colleague': ({ backend, owner }) => backend.addColleague('third@example.com', owner.firm),
    'the firm’s owner': ({ owner }) => owner,
    'a removed member': ({ backend, owner }) => backend.addColleague('gone@example.com', owner.firm),
}

test.each(Object.keys(CALLERS))('no route shows or changes a private case for %s', async (who) => {
    const firm = await openFirm()
    const secrets = await addSecrets(firm, firm.colleague)
    const caller = actingAs(firm.backend, await CALLERS[who](firm))
    const usual = caller.firm ? await ownIds(caller) : {}
    if (who === 'a removed member') await firm.remove(caller)
    const before = await rowsOwnedBy(firm.backend, firm.colleague)
    const document = await firm.owner.ok('GET', '/openapi.json')

    // These two change who the caller is, so they go last.
    const lateness = ({ route }) => ['post /firms', 'post /auth/sign-out'].indexOf(route)
    const requests = [...secrets, firm.colleague.user.id].flatMap((id) => requestsFrom(document, id, usual))
    const seen = [caller.firm ? JSON.stringify(await caller.sync()) : '']
    for (const { route, open, method, url, body } of requests.sort((a, b) => lateness(a) - lateness(b))) {
        const reply = await caller.call(method.toUpperCase(), url, body)
        expect(reply.status, route).toBeLessThan(500)
        if (!caller.token && !open) expect(reply.status, route).toBe(401)
        seen.push(`${route} ${JSON.stringify(reply.body)}`)
    }
    const routes = Object.values(document.paths).flatMap(Object.keys)
    expect(new Set(requests.map(({ route }) => route)).size).toBe(routes.length)
    expect(seen.filter((text) => [MARKER, ...secrets].some((secret) => text.includes(secret)))).toEqual([])
    expect(await rowsOwnedBy(firm.backend, firm.colleague)).toEqual(before)
})

test('a shared case shows its hearings and client’s card, but not its fees, messages or client', async () => {
    const firm = await openFirm()
    const [caseId, clientId, , , paymentId, messageId] = await addSecrets(firm, firm.colleague)
    await firm.colleague.ok('PATCH', `/cases/${caseId}`, { visibility: 'firm' })
    expect((await firm.owner.ok('GET', `/hearings?caseId=${caseId}`)).items).toHaveLength(2)
    const hidden = { clients: clientId, 'fee-agreements': caseId, 'fee-payments': paymentId, messages: messageId }
    for (const [path, id] of Object.entries(hidden)) {
        await firm.colleague.ok('GET', `/${path}/${id}`)
        expect((await firm.owner.call('GET', `/${path}/${id}`)).status).toBe(404)
        expect((await firm.owner.ok('GET', `/${path}`)).items).toEqual([])
    }
    const entities = new Set((await firm.owner.sync()).changes.map(({ entity }) => entity))
    expect([...entities].sort()).toEqual(['cases', 'firms', 'hearings', 'listItems', 'members', 'settings'])
})
