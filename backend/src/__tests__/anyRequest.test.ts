import { randomUUID } from 'node:crypto'
import { create } from '@advocate-diary/domain/operations/operation'
import fc from 'fast-check'
import { expect, onTestFinished, test, vi } from 'vitest'
import { issueToken } from '../auth/tokens'
import { arbitraryRequest } from './arbitraryRequests'
import { actingAs, openFirm } from './harness'

// Requests for each route. The full-size run is `REQUEST_RUNS=500 npx vitest run anyRequest`.
const RUNS = Number(process.env.REQUEST_RUNS ?? 30)
const MARKER = 'CONFIDENTIAL'

function watchLog() {
    const spies = ['log', 'error'].map((level) => vi.spyOn(console, level).mockImplementation(() => {}))
    onTestFinished(() => spies.forEach((spy) => void spy.mockRestore()))
    return () => spies.flatMap((spy) => spy.mock.calls).join('\n')
}

/** Adds one of each row, and gives a picker that mostly names the row that a field or a path is for. */
async function addRows({ owner, addCase }) {
    const item = async (kind) => (await owner.add('/list-items', { kind, label: randomUUID() })).id
    const [court, caseType, stage, purpose] = await Promise.all(['court', 'caseType', 'stage', 'purpose'].map(item))
    const client = (await owner.add('/clients', { name: MARKER, email: 'someone@example.com' })).id
    const nextHearing = { id: randomUUID(), date: '2027-03-09' }
    const { id: caseId } = await addCase(owner, { title: MARKER, clientId: client, nextHearing })
    await owner.ok('POST', '/fee-agreements', { caseId, amountMinor: 1, currency: 'INR' })
    const payment = (await owner.add('/fee-payments', { caseId, amountMinor: 1, receivedOn: '2027-03-01' })).id
    const message = randomUUID()
    const mail = { caseId, clientId: client, channel: 'email', to: 'someone@example.com', body: MARKER }
    const failure = { state: 'failed', error: 'Refused', providerId: null, createdAt: '2027-03-01T00:00:00.000Z' }
    await owner.write([create('messages', message, { ...mail, ...failure })])
    const deadline = (await owner.add('/deadlines', { caseId, dueOn: '2027-03-20', text: MARKER })).id
    const days = { startsOn: '2027-05-01', endsOn: '2027-05-31' }
    const [closure, leave] = [(await owner.add('/closures', days)).id, (await owner.add('/leaves', days)).id]
    const clash = randomUUID()
    await owner.write([create('clashes', clash, { caseId, date: '2027-04-01' })])
    const report = (await owner.ok('POST', `/hearings/${nextHearing.id}/report`, { nextDate: '2027-06-01' })).id
    const member = (await owner.ok('GET', '/me')).member.id
    const ids = { caseType, stage, purpose, 'court|list|into': court, client, hearing: nextHearing.id, payment, member }
    const named = Object.entries({ ...ids, deadline, closure, leave, clash, report, message, 'case|agreement': caseId })
    const any = fc.oneof(fc.uuid({ version: 4 }), fc.constantFrom(...named.map(([, id]) => id)))
    return (name) => {
        const meant = named.find(([words]) => new RegExp(words, 'i').test(name))?.[1]
        return meant ? fc.oneof({ arbitrary: fc.constant(meant), weight: 9 }, any) : any
    }
}

const newcomer = ({ backend, clock }) =>
    issueToken({ db: backend.db, now: () => clock.now }, `${randomUUID()}@example.com`)

/** Stored directly, as the generated requests may have used up the rate limit on inviting. */
async function invitationTo({ owner }, email) {
    const id = randomUUID()
    await owner.write([
        create('members', id, { userId: null, email, displayName: email, role: 'member', status: 'invited' }),
    ])
    return id
}

async function invitee(firm) {
    const caller = await newcomer(firm)
    return { caller, given: { id: await invitationTo(firm, caller.user.email) } }
}

async function planLink({ owner }) {
    return { given: { token: (await owner.ok('POST', '/plan-link')).url.split('/').at(-1), plan: 'Yearly' } }
}

/** For routes that refuse any usual row: the values `given` to fields, those with `fresh` ids, and another `caller`. */
const NEEDS = {
    'post /auth/verify': async ({ backend }) => {
        const email = 'new@example.com'
        await backend.call(null, 'POST', '/auth/code', { email })
        return { given: { email, code: backend.lastCode(email) } }
    },
    'post /invitations/{id}/accept': invitee,
    'post /invitations/{id}/decline': invitee,
    'post /firms/leave': async ({ backend, owner }) => ({
        caller: await backend.addColleague('leaver@example.com', owner.firm),
    }),
    'delete /members/{id}': async ({ colleague }) => ({ given: { id: (await colleague.ok('GET', '/me')).member.id } }),
    'post /cases/copy': async ({ backend, owner, addCase, remove }) => {
        const leaver = actingAs(backend, await backend.addColleague('gone@example.com', owner.firm))
        const { id: caseId } = await addCase(leaver, { visibility: 'firm' })
        await remove(leaver)
        return { given: { leaverId: leaver.user.id, caseId } }
    },
    // It takes each id once, and these parts would repeat the few that there are.
    'post /cases/import': (_firm, valid) =>
        valid ? { given: { labels: [], known: [] }, fresh: ['id', 'hearingId'] } : {},
    'delete /clients/{id}': async ({ owner }) => ({
        given: { id: (await owner.add('/clients', { name: MARKER })).id },
    }),
    'delete /devices/{id}': async (firm) => {
        const caller = await newcomer(firm)
        return { caller, given: { id: (await firm.backend.call(caller.token, 'GET', '/devices')).body.items[0].id } }
    },
    'get /plan-page/{token}': planLink,
    'post /plan-page/{token}/{plan}': planLink,
}

// Only a user without a firm can make one, and signing out ends the token.
const FOR_NEWCOMERS = ['post /firms', 'post /auth/sign-out']

/** Sends `runs` generated requests to every route, and gives each with its status. */
async function callEveryRoute(firm, { valid, runs, rows = () => addRows(firm), needs = NEEDS }) {
    const { paths } = await firm.owner.ok('GET', '/openapi.json')
    const calls = []
    for (const [template, methods] of Object.entries(paths)) {
        for (const [method, route] of Object.entries(methods)) {
            const name = `${method} ${template}`
            const { given, fresh = [], caller = firm.owner } = (await needs[name]?.(firm, valid)) ?? {}
            const usual = await rows()
            const idFor = (field) => (fresh.includes(field) ? fc.uuid({ version: 4 }) : usual(field))
            const requests = arbitraryRequest(template, route, { valid, given, marker: MARKER, idFor })
            const numRuns = route.parameters?.length || route.requestBody ? runs : 1
            for (const { url, body, headers } of fc.sample(requests, { seed: calls.length, numRuns })) {
                const { token } = FOR_NEWCOMERS.includes(name) ? await newcomer(firm) : caller
                const { status } = await firm.backend.call(token, method.toUpperCase(), url, body, headers)
                calls.push({ name, status, request: `${method} ${url} ${body}`.slice(0, 600) })
            }
        }
    }
    return calls
}

test.each([true, false])('no generated request gets a 5xx (valid: %s)', { timeout: RUNS * 10_000 }, async (valid) => {
    const logged = watchLog()
    const firm = await openFirm()
    const calls = await callEveryRoute(firm, { valid, runs: RUNS })
    expect(calls.filter(({ status }) => status >= 500).slice(0, 10), logged().slice(0, 2_000)).toEqual([])
    // Requests that were all turned away at the door would prove little.
    const writes = calls.filter(({ request }) => !request.startsWith('get'))
    expect(writes.filter(({ status }) => status === 200).length).toBeGreaterThan(writes.length / (valid ? 4 : 20))
    if (valid) {
        const { paths } = await firm.owner.ok('GET', '/openapi.json')
        const routes = Object.entries(paths).flatMap(([path, methods]) =>
            Object.keys(methods).map((method) => `${method} ${path}`),
        )
        const served = new Set(calls.filter(({ status }) => status < 300).map(({ name }) => name))
        expect(routes.filter((name) => !served.has(name))).toEqual([])
    }
    await firm.owner.sync()
    expect(logged()).not.toMatch(new RegExp(`${MARKER}|${firm.owner.token}`))
})

test('when the database fails and quotes what it was given, the log holds no token, search word or content', async () => {
    const logged = watchLog()
    const firm = await openFirm()
    const idFor = await addRows(firm)
    const executor = Object.getPrototypeOf(Object.getPrototypeOf(firm.backend.db.getExecutor()))
    const { executeQuery } = executor
    const failing = vi.spyOn(executor, 'executeQuery').mockImplementation(function (query, ...rest) {
        // Signing in and taking the firm's lock still work, so that each route gets as far as its own queries.
        if (/tokens|^insert into "(users|feeds)"|^select "status"/.test(query.sql))
            return executeQuery.call(this, query, ...rest)
        throw new Error(`Refused:\n${MARKER} ${query.parameters}`)
    })
    onTestFinished(() => failing.mockRestore())
    await callEveryRoute(firm, { valid: true, runs: 3, rows: () => idFor, needs: {} })
    await firm.owner.call('GET', `/cases?q=${MARKER}`)
    for (const route of ['GET /api/cases', 'POST /api/hearings/:id/outcome', 'GET /api/plan-page/:token'])
        expect(logged()).toContain(`${route} failed`)
    expect(logged()).not.toMatch(new RegExp(`${MARKER}|${firm.owner.token}`))
})

test('each limit takes its last value, and refuses the next with the limit’s name', async () => {
    const { owner, court } = await openFirm()
    const matter = { caseNumber: '1', title: 'A v B', courtId: court.id }
    const post = (path, fields) => owner.call('POST', path, { id: randomUUID(), ...fields })
    for (const [path, fields, name, limit] of [
        ['/list-items', { kind: 'court' }, 'label', 200],
        ['/cases', matter, 'title', 500],
        ['/cases', matter, 'notes', 20_000],
    ]) {
        expect((await post(path, { ...fields, [name]: 'र'.repeat(limit) })).status).toBe(200)
        const { status, body } = await post(path, { ...fields, [name]: 'र'.repeat(limit + 1) })
        expect([status, body.fields?.[name]]).toEqual([422, expect.stringContaining(limit.toLocaleString('en'))])
    }
    const { id } = await owner.add('/cases', matter)
    for (const [path, fields, name, value, limit] of [
        ['/list-items', { kind: 'stage', label: 'Aliased' }, 'aliases', (_, n) => `Alias ${n}`, 50],
        ['/cases/transfer', { courtId: court.id }, 'caseIds', () => id, 10_000],
    ]) {
        const send = (length) => post(path, { ...fields, [name]: Array.from({ length }, value) })
        expect((await send(limit)).status).toBe(200)
        const { status, body } = await send(limit + 1)
        expect([status, body.fields?.[name]]).toEqual([422, expect.stringContaining(limit.toLocaleString('en'))])
    }
    const courts = (length) => Array.from({ length }, (_, n) => ({ id: randomUUID(), label: `Court ${n}` }))
    const tooMany = { status: 422, body: { message: expect.stringContaining('5,000') } }
    expect(await post('/list-items/batch', { kind: 'court', items: courts(5_001) })).toMatchObject(tooMany)
    expect((await post('/list-items/batch', { kind: 'court', items: courts(4_998) })).status).toBe(200)
    expect(await post('/list-items', { kind: 'court', label: 'One more' })).toMatchObject(tooMany)
    expect((await post('/cases', { ...matter, padding: 'x'.repeat(2 ** 22 - 200) })).status).toBe(200)
    const tooLarge = { status: 413, body: { message: expect.stringContaining('4 MB') } }
    expect(await post('/cases', { ...matter, padding: 'x'.repeat(2 ** 22) })).toMatchObject(tooLarge)
})
