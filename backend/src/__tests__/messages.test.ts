import { randomUUID } from 'node:crypto'
import { update } from '@advocate-diary/domain/operations/operation'
import { expect, test, vi } from 'vitest'
import { failInterrupted } from '../jobs/failInterrupted'
import { actingAs, DAY } from './harness'
import { localGateway, localMailServer, twoBackends } from './senders'

const PHONE = '+919876543210'
const EMAIL = { channel: 'email', to: 'sita@example.com' }

async function messaging(senders) {
    const firm = await twoBackends(senders)
    const senderFor = async (user, backend) => {
        const client = await user.add('/clients', { name: 'Sita', phone: PHONE, email: EMAIL.to })
        const matter = await firm.addCase(user, { clientId: client.id, visibility: 'firm' })
        const usual = { caseId: matter.id, clientId: client.id, channel: 'sms', to: PHONE, body: 'Hello' }
        const { call } = actingAs(backend, user)
        return { usual, send: (fields, headers) => call('POST', '/messages', { ...usual, ...fields }, headers) }
    }
    const retry = ({ id }) => firm.owner.call('POST', `/messages/${id}/retry`)
    const theirs = await senderFor(firm.colleague, firm.second)
    return { ...firm, ...(await senderFor(firm.owner, firm.backend)), theirs, retry }
}

test('an SMS reaches the gateway as typed, and an e-mail’s replies go to the advocate', async () => {
    const [gateway, smtp] = [await localGateway(), await localMailServer()]
    const { send } = await messaging({ sendSms: gateway.sendSms, sendMail: smtp.sendMail })
    const body = 'अगली तारीख़ 12/3 &to=1 #{to} $& 100% +\n🙏'
    expect((await send({ body })).body).toMatchObject({ state: 'sent', error: null, body })
    expect(gateway.received).toEqual([{ key: 'SECRET', to: PHONE, text: body }])
    const mailed = await send({ ...EMAIL, body: 'x'.repeat(481) })
    expect(smtp.received).toEqual([{ to: EMAIL.to, data: expect.stringContaining('Reply-To: owner@example.com') }])
    expect(smtp.received[0].data).toContain(`Message-ID: ${mailed.body.providerId}`)
    smtp.refuseWith = 550
    expect((await send(EMAIL)).body).toMatchObject({ state: 'failed', error: expect.stringContaining('550') })
})

test('each failure says why, and Retry sends once, to the corrected number', async () => {
    const gateway = await localGateway()
    const { send, retry, owner, usual } = await messaging({ sendSms: gateway.sendSms, sendMail: undefined })
    expect((await send(EMAIL)).body).toMatchObject({ state: 'failed', error: expect.stringMatching(/^No mail server/) })
    const accept = gateway.answer
    gateway.answer = (reply) => reply.writeHead(403).end('Wrong key SECRET')
    const { status, body: refused } = await send()
    expect([status, refused.state, refused.error]).toEqual([200, 'failed', 'The SMS gateway refused it (error 403).'])
    gateway.answer = (reply) => reply.destroy()
    expect((await retry(refused)).body.error).toContain('may have gone')
    gateway.answer = accept
    await owner.write([update('clients', usual.clientId, { phone: '+919876500000' })], { clients: [usual.clientId] })
    await Promise.all([retry(refused), retry(refused)])
    expect((await retry(refused)).body).toMatchObject({ state: 'sent', error: null, to: '+919876500000' })
    expect(gateway.received.map(({ to }) => to)).toEqual([PHONE, PHONE, '+919876500000'])
    await gateway.close()
    expect((await send({ to: '+919876500000' })).body.state).toBe('failed')
})

test('a request repeated after a lost reply sends once, by id or by key', async () => {
    const { send, backend, owner } = await messaging()
    for (const request of [[{ id: randomUUID() }], [{}, { 'idempotency-key': 'first' }]]) {
        const [{ body }] = await Promise.all([send(...request), send(...request)])
        expect((await send(...request)).body).toMatchObject({ id: body.id, state: 'sent' })
    }
    expect([backend.texts.length, (await owner.ok('GET', '/messages')).items.length]).toEqual([2, 2])
})

test('only the owner may send, only to the case’s client, within 480 characters and while the plan lasts', async () => {
    const { send, backend, theirs, clock } = await messaging()
    const wrong = [{ to: '+919876500000' }, theirs.usual, { clientId: theirs.usual.clientId }, { body: ' ' }]
    const replies = await Promise.all(wrong.map((fields) => send(fields)))
    expect(replies.map(({ status, body }) => `${status} ${Object.keys(body.fields ?? {})}`)).toEqual([
        '422 to',
        '422 caseId',
        '422 clientId',
        '422 body',
    ])
    expect((await send({ body: 'x'.repeat(481) })).status).toBe(429)
    expect((await send({ body: '🙏'.repeat(480) })).body.state).toBe('sent')
    clock.now += 32 * DAY
    expect([(await send()).status, backend.texts.length]).toEqual([402, 1])
})

test('a firm sends 200 a day under concurrent sends, and its day turns at its own midnight', async () => {
    const gateway = await localGateway()
    const { send, theirs, retry, clock } = await messaging({
        sendSms: gateway.sendSms,
        sendMail: undefined,
        trialSmsPerDay: 500,
    })
    const { body: yesterdays } = await send(EMAIL)
    clock.now += DAY
    const replies = await Promise.all(Array.from({ length: 220 }, (_, n) => (n % 2 ? send() : theirs.send())))
    expect([200, 429].map((status) => replies.filter((reply) => reply.status === status).length)).toEqual([200, 20])
    expect(gateway.received).toHaveLength(200)
    clock.now = Date.parse('2027-03-11T23:59:59+05:30')
    expect((await retry(yesterdays)).status).toBe(429)
    clock.now += 1000
    expect((await send()).body.state).toBe('sent')
})

test('a message is queued while it is sent, and fails if its process never reports', async () => {
    const sendSms = vi.fn(() => new Promise(() => {}))
    const { send, owner, clock, second } = await messaging({ sendSms })
    void send()
    await vi.waitUntil(() => sendSms.mock.calls.length, 30_000)
    const afterJob = async () => {
        await failInterrupted(second.services)
        return (await owner.ok('GET', '/messages')).items.map(({ state }) => state)
    }
    expect(await afterJob()).toEqual(['queued'])
    clock.now += 6 * 60_000
    expect([await afterJob(), sendSms.mock.calls.length]).toEqual([['failed'], 1])
})

test('a login in the gateway’s address is sent as basic authentication', async () => {
    const gateway = await localGateway('key:p%40ss@')
    gateway.answer = (reply) =>
        reply.writeHead(reply.req.headers.authorization === `Basic ${btoa('key:p@ss')}` ? 202 : 401).end()
    await gateway.sendSms({ to: '+919876543210', text: 'Hello' })
    expect(gateway.received).toMatchObject([{ to: '+919876543210', text: 'Hello' }])
})

test('a message opened on the device is logged, and is never sent, counted or failed', async () => {
    const { backend, clock, send, retry, owner } = await messaging()
    const { body: opened } = await send({ viaDevice: true, body: 'x'.repeat(481) })
    clock.now += DAY
    await failInterrupted(backend.services)
    await retry(opened)
    expect((await owner.ok('GET', '/messages')).items).toMatchObject([{ state: 'queued', viaDevice: true }])
    expect([backend.texts, await backend.db.selectFrom('messagesOfDay').selectAll().execute()]).toEqual([[], []])
})
