import { randomUUID } from 'node:crypto'
import { create } from '@advocate-diary/domain/operations/operation'
import { ENTITIES, isOwned } from '@advocate-diary/domain/records/table'
import { expect, test } from 'vitest'
import { issueToken } from '../auth/tokens'
import { actingAs, openFirm, passDays } from './harness'
import { requestsFrom, searchesFrom } from './requestsFrom'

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
    const [paymentId, messageId, deadlineId, clashId, reportId] = Array.from({ length: 5 }, () => randomUUID())
    const money = { caseId, amountMinor: 3_000_000_000, deletedAt: null }
    await user.write([
        create('feeAgreements', caseId, { ...money, currency: 'INR', notes: MARKER }),
        create('feePayments', paymentId, { ...money, receivedOn: '2027-03-01', mode: 'cash', note: MARKER }),
        create('deadlines', deadlineId, { caseId, dueOn: '2027-03-20', text: MARKER }),
        create('clashes', clashId, { caseId, date: '2027-06-02', notes: MARKER }),
        create('reports', reportId, {
            caseId,
            hearingId: nextHearing.id,
            reporterId: user.user.id,
            heardOn: nextHearing.date,
            ending: 'awaited',
            outcome: MARKER,
        }),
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
    return [
        caseId,
        client.id,
        nextHearing.id,
        outcome.nextHearing.id,
        paymentId,
        messageId,
        clashId,
        reportId,
        deadlineId,
    ]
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
    const owned = ENTITIES.filter(isOwned)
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
    const probes = [...secrets, firm.colleague.user.id].flatMap((id) => requestsFrom(document, id, usual))
    const distinct = new Map(probes.map((request) => [JSON.stringify(request), request]))
    const requests = [...distinct.values(), ...searchesFrom(document, MARKER)]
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

test('a shared case shows its hearings and client’s card, but not its fees, messages, clashes or client', async () => {
    const firm = await openFirm()
    const [caseId, clientId, , , paymentId, messageId, clashId] = await addSecrets(firm, firm.colleague)
    await firm.colleague.ok('PATCH', `/cases/${caseId}`, { visibility: 'firm' })
    expect((await firm.owner.ok('GET', `/hearings?caseId=${caseId}`)).items).toHaveLength(2)
    const { clientCard } = await firm.owner.ok('GET', `/cases/${caseId}`)
    expect(clientCard).toEqual({ name: MARKER, phone: null, email: null })
    const hidden = {
        clients: clientId,
        'fee-agreements': caseId,
        'fee-payments': paymentId,
        messages: messageId,
        clashes: clashId,
    }
    for (const [path, id] of Object.entries(hidden)) {
        await firm.colleague.ok('GET', `/${path}/${id}`)
        expect((await firm.owner.call('GET', `/${path}/${id}`)).status).toBe(404)
        expect((await firm.owner.ok('GET', `/${path}`)).items).toEqual([])
    }
    const entities = new Set((await firm.owner.sync()).changes.map(({ entity }) => entity))
    expect([...entities].sort()).toEqual([
        'cases',
        'deadlines',
        'firms',
        'hearings',
        'listItems',
        'members',
        'reports',
        'settings',
    ])
})

/** The names of those ids that any reading route gives the user, but for the routes in `except`. */
async function shownTo(user, ids, except = []) {
    const document = await user.ok('GET', '/openapi.json')
    const reads = Object.values(ids)
        .flatMap((id) => requestsFrom(document, id))
        .filter(({ method, route }) => method === 'get' && !except.includes(route))
    let seen = except.includes('get /sync') ? '' : JSON.stringify(await user.sync())
    for (const url of new Set(reads.map(({ url }) => url))) seen += JSON.stringify((await user.call('GET', url)).body)
    return Object.keys(ids).filter((name) => seen.includes(ids[name]))
}

/** A case with a hearing and a court of its own. Gives their ids, named after `name`. */
async function addMatter(user, name, visibility) {
    const court = await user.add('/list-items', { kind: 'court', label: `Court of ${name}` })
    const nextHearing = { id: randomUUID(), date: '2027-03-11' }
    const { id } = await user.add('/cases', {
        caseNumber: '1',
        title: name,
        courtId: court.id,
        visibility,
        nextHearing,
    })
    return { [name]: id, [`${name} hearing`]: nextHearing.id, [`${name} court`]: court.id }
}

const memberId = async (user) => (await user.ok('GET', '/me')).member.id

/** Another firm, with a case that is shared there. */
async function addRival({ backend }) {
    const rival = actingAs(backend, await backend.register('rival@example.com'))
    const [item] = (await rival.ok('GET', '/list-items')).items
    const ids = { 'rival firm': rival.firm.id, 'rival member': await memberId(rival), 'rival item': item.id }
    return { rival, ids: { ...ids, ...(await addMatter(rival, 'rival', 'firm')) } }
}

test('a member is shown the firm’s lists and the cases that are shared now, and nothing of another firm', async () => {
    const firm = await openFirm()
    const { owner, colleague } = firm
    const ids = (await addRival(firm)).ids
    Object.assign(ids, await addMatter(colleague, 'shared', 'firm'))
    Object.assign(ids, await addMatter(colleague, 'private', 'private'))
    Object.assign(ids, await addMatter(colleague, 'deleted', 'firm'))
    await colleague.ok('DELETE', `/cases/${ids.deleted}`)
    expect(await shownTo(owner, ids)).toEqual([
        'shared',
        'shared hearing',
        'shared court',
        'private court',
        'deleted court',
    ])
})

test('a removed member is shown their own cases, and no shared case, colleague or later list item', async () => {
    const firm = await openFirm()
    const { owner, colleague } = firm
    const ids = { ...(await addRival(firm)).ids, ...(await addMatter(colleague, 'own', 'firm')) }
    await firm.remove(colleague)
    Object.assign(ids, await addMatter(owner, 'shared', 'firm'), { owner: await memberId(owner) })
    expect(await shownTo(colleague, ids)).toEqual(['own', 'own hearing', 'own court'])
})

test('a deleted case is shown to its owner only in the feed and the export', async () => {
    const { owner } = await openFirm()
    const ids = await addMatter(owner, 'deleted', 'private')
    await owner.ok('DELETE', `/cases/${ids.deleted}`)
    expect(await shownTo(owner, ids, ['get /sync', 'get /export'])).toEqual(['deleted court'])
    expect(await shownTo(owner, ids)).toEqual(Object.keys(ids))
})

test('the id of an unshared case goes to colleagues alone, and that of a purged one to its owner alone', async () => {
    const firm = await openFirm()
    const { backend, owner, colleague } = firm
    const { rival } = await addRival(firm)
    const removed = actingAs(backend, await backend.addColleague('gone@example.com', owner.firm))
    await firm.remove(removed)
    const users = [owner, colleague, removed, rival]
    const cursors = await Promise.all(users.map(async (user) => (await user.sync()).cursor))
    // The other firm's feed must pass the same numbers, or they alone would keep these ids out of it.
    const items = Array.from({ length: 50 }, (_, n) => ({ id: randomUUID(), label: `Court ${n}` }))
    await rival.ok('POST', '/list-items/batch', { kind: 'court', items })

    const { unshared } = await addMatter(colleague, 'unshared', 'firm')
    const { purged } = await addMatter(colleague, 'purged', 'private')
    await colleague.ok('PATCH', `/cases/${unshared}`, { visibility: 'private' })
    await colleague.ok('DELETE', `/cases/${purged}`)
    await passDays(backend, 31)
    const feeds = await Promise.all(users.map((user, at) => user.sync(cursors[at])))
    expect(feeds.map(({ changes }) => changes.flatMap(({ id }) => id ?? []))).toEqual([[unshared], [purged], [], []])
})
