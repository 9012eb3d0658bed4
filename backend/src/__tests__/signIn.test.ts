import { SMTPServer } from 'smtp-server'
import { describe, expect, onTestFinished, test } from 'vitest'
import { sendCode } from '../auth/codes'
import { smtpSender } from '../mail'
import { actingAs, DAY, openBackend } from './harness'

const email = 'asha@example.com'

async function open() {
    const backend = await openBackend()
    const ask = (address = email) => backend.call(null, 'POST', '/auth/code', { email: address })
    const verify = (code = backend.lastCode(email)) => backend.call(null, 'POST', '/auth/verify', { email, code })
    const wrong = () => verify(backend.lastCode(email) === '000000' ? '000001' : '000000')
    const signIn = async () => {
        await ask()
        return actingAs(backend, (await verify()).body)
    }
    return { ...backend, ask, verify, wrong, signIn }
}

const count = (replies, status) => replies.filter((reply) => reply.status === status).length

describe('sign-in', () => {
    test('a code works once, for the address in any letter case, and only hashes are stored', async () => {
        const { ask, verify, db, lastCode, signIn } = await open()
        expect((await ask(' Asha@Example.COM ')).body).toEqual({})
        const [{ hash }] = await db.selectFrom('signInCodes').selectAll().execute()
        expect(hash).not.toContain(lastCode(email))
        const replies = await Promise.all([verify(), verify(), verify()])
        expect([count(replies, 200), count(replies, 422)]).toEqual([1, 2])
        const { token, user } = replies.find(({ status }) => status === 200).body
        expect(JSON.stringify(await db.selectFrom('tokens').selectAll().execute())).not.toContain(token)
        expect((await signIn()).user).toEqual(user)
    })

    test('a code lasts ten minutes', async () => {
        const { ask, verify, clock } = await open()
        await ask()
        clock.now += 10 * 60_000
        expect((await verify()).body.code).toBe('code_spent')
    })

    test('a code allows five tries, also when they come at once', async () => {
        const { ask, verify, wrong } = await open()
        await ask()
        const replies = await Promise.all(Array.from({ length: 20 }, wrong))
        expect(replies.filter(({ body }) => body.code === 'wrong_code')).toHaveLength(5)
        expect((await verify()).status).toBe(422)
    })

    test('an address gets five codes an hour and ten a day, also when asked at once', async () => {
        const { ask, clock } = await open()
        const granted = []
        for (const hours of [0, 2, 2, 21]) {
            clock.now += (hours * DAY) / 24
            const replies = await Promise.all(Array.from({ length: 8 }, () => ask()))
            granted.push(count(replies, 200))
            expect(count(replies, 429)).toBe(8 - granted.at(-1))
        }
        expect(granted).toEqual([5, 5, 0, 5])
    })

    test('signing out ends that token only, and a token lapses after 90 unused days', async () => {
        const { signIn, clock } = await open()
        const [ended, used, idle] = [await signIn(), await signIn(), await signIn()]
        const status = async (user) => (await user.call('GET', '/me')).status
        await ended.ok('POST', '/auth/sign-out')
        expect(await status(ended)).toBe(401)
        clock.now += 89 * DAY
        expect(await status(used)).toBe(200)
        clock.now += 2 * DAY
        expect([await status(used), await status(idle)]).toEqual([200, 401])
    })

    test('the code goes through the mail server, and a refusal is 503 without the code in the log', async () => {
        const { db } = await openBackend()
        const received = []
        const smtp = new SMTPServer({
            disabledCommands: ['AUTH', 'STARTTLS'],
            disableReverseLookup: true,
            onRcptTo: ({ address }, _session, done) => done(address === email ? null : new Error('No such user')),
            onData: (stream, _session, done) => stream.on('data', (chunk) => received.push(chunk)).on('end', done),
        })
        await new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve))
        onTestFinished(() => new Promise((resolve) => smtp.close(resolve)))
        const lines = []
        const sendMail = smtpSender(`smtp://127.0.0.1:${smtp.server.address().port}`, 'diary@example.com')
        const services = { db, now: Date.now, sendMail, log: (line) => lines.push(line) }
        await sendCode(services, email)
        expect(received.join('')).toMatch(/code is \d{6}/)
        await expect(sendCode(services, 'nobody@example.com')).rejects.toMatchObject({ status: 503 })
        expect(lines.join()).toMatch(/^\D+$/)
    })
})

describe('firms', () => {
    test('a new firm is on trial, with its owner, settings and starter lists but no courts', async () => {
        const user = await (await open()).signIn()
        expect(await user.ok('GET', '/me')).toMatchObject({ firm: null, member: null, invitations: [] })
        expect((await user.call('GET', '/sync')).body.code).toBe('no_firm')
        const firm = await user.ok('POST', '/firms', { name: 'Rao & Co', countryCode: 'in' })
        expect(firm).toMatchObject({ countryCode: 'IN', timeZone: expect.stringMatching(/^Asia\//) })
        expect(await user.ok('GET', '/me')).toMatchObject({ firm, member: { role: 'owner', displayName: 'asha' } })
        expect(await user.ok('GET', '/entitlement')).toEqual({
            plan: 'trial',
            state: 'trial',
            trialEndsAt: '2027-04-09',
        })
        expect(await user.ok('GET', '/settings')).toMatchObject({ reminderTime: '08:00', dayBefore: true })
        const { items } = await user.ok('GET', '/list-items?limit=1000')
        expect([...new Set(items.map(({ kind }) => kind))]).toEqual(['caseType', 'purpose', 'stage'])
    })

    test('bad fields are named, and two requests at once make one firm', async () => {
        const user = await (await open()).signIn()
        const bad = await user.call('POST', '/firms', { name: ' ', countryCode: 'ZZ', timeZone: 'Mars/Olympus' })
        expect(Object.keys(bad.body.fields)).toEqual(['name', 'countryCode', 'timeZone'])
        const replies = await Promise.all(
            [1, 2].map(() => user.call('POST', '/firms', { name: 'A', countryCode: 'GB' })),
        )
        expect([count(replies, 200), count(replies, 409)]).toEqual([1, 1])
    })
})

test('requests that arrive together each get their own user, and a dead token none', async () => {
    const backend = await openBackend()
    const accounts = []
    for (const name of ['a', 'b', 'c']) accounts.push(await backend.register(`${name}@example.com`))
    const tokens = Array.from({ length: 100 }, (_, at) => accounts[at % 4]?.token ?? 'dead')
    const replies = await Promise.all(tokens.map((token) => backend.call(token, 'GET', '/me')))
    expect(replies.map(({ status, body }) => body.firm?.id ?? status)).toEqual(
        tokens.map((_, at) => accounts[at % 4]?.firm.id ?? 401),
    )
})
