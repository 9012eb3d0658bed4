import { mkdirSync, readdirSync, statSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { setTimeout as pause } from 'node:timers/promises'
import { describe, expect, onTestFinished, test, vi } from 'vitest'
import { buildApp } from '../app'
import { storeTokenUse } from '../auth/tokenUse'
import { DailyBackups } from '../backup/dailyBackups'
import { actingAs, DAY, freshDatabase, openBackend, openFirm } from './harness'
import { builtCommand, overHttp, tempFolder } from './processes'

const run = builtCommand()

async function signIn(backend, email, headers) {
    await backend.call(null, 'POST', '/auth/code', { email })
    return backend.call(null, 'POST', '/auth/verify', { email, code: backend.lastCode(email) }, headers)
}

describe('backups', () => {
    test('a start makes a private one that opens, and only the owner is told when', async () => {
        const DATA_DIR = tempFolder()
        const { databaseUrl } = await freshDatabase()
        const { owner, colleague, addCase } = await openFirm({
            file: join(DATA_DIR, 'diary.sqlite'),
            databaseUrl,
            now: Date.now,
        })
        const { id } = await addCase(owner)
        const server = overHttp(await run({ DATA_DIR, DATABASE_URL: databaseUrl }).printed(/http:\S+/))
        const asked = ({ token }) => server.call(token, 'GET', '/backups/latest')
        await expect.poll(async () => (await asked(owner)).body.madeAt, { timeout: 50_000 }).toMatch(/^20/)
        expect((await asked(colleague)).status).toBe(403)

        const file = join(DATA_DIR, 'backups', ...readdirSync(join(DATA_DIR, 'backups')))
        expect(statSync(file).mode & 0o777).toBe(0o600)
        const copy = await openBackend({ file, databaseUrl: undefined, now: Date.now })
        expect((await copy.call(owner.token, 'GET', `/cases/${id}`)).status).toBe(200)
    })

    test('there is one a day and 14 are kept, and a failure removes none and waits an hour', async () => {
        const folder = join(tempFolder(), 'backups')
        mkdirSync(folder)
        for (const name of ['mine.sqlite', 'daily-2027-01-01.sqlite.ab.part']) writeFileSync(join(folder, name), '')
        const write = vi.fn(async (file) => writeFileSync(file, ''))
        const backups = new DailyBackups(folder, write)
        const log = vi.fn()
        const at = (day, hour, minute = 0) =>
            backups.makeTodays(
                { now: () => new Date(2027, 2, day, hour, minute).getTime(), log },
                new AbortController().signal,
            )
        for (let day = 1; day <= 20; day++) for (const hour of [0, 12]) await at(day, hour)
        const kept = readdirSync(folder)
        expect([write.mock.calls.length, kept.length, kept[0], kept[14]]).toEqual([
            20,
            15,
            'daily-2027-03-07.sqlite',
            'mine.sqlite',
        ])

        write.mockRejectedValueOnce(new Error('The disk is full'))
        for (const minute of [0, 30]) await at(21, 0, minute)
        expect([readdirSync(folder), log.mock.calls]).toEqual([kept, [[expect.stringContaining('The disk is full')]]])
        await at(21, 1)
        expect(readdirSync(folder)).toContain('daily-2027-03-21.sqlite')
    })
})

test('a slow request is logged by its route alone', async () => {
    const { backend } = await openFirm()
    const log = vi.fn()
    const app = await buildApp({ ...backend.services, log, sendMail: () => pause(2_100) })
    onTestFinished(() => app.close())
    await app.inject({ method: 'POST', url: '/api/auth/code?q=sita', body: { email: 'sita@example.com' } })
    expect(log.mock.calls).toEqual([[expect.stringMatching(/^POST \/api\/auth\/code was slow: [\d.]+ s, status 200$/)]])
})

test('a user sees their own devices with their last sync, and one that they sign out is told so', async () => {
    const { backend, clock, owner, colleague } = await openFirm()
    const phone = actingAs(backend, (await signIn(backend, owner.user.email, { 'user-agent': 'okhttp/4.12.0' })).body)
    clock.now += DAY
    await phone.sync()
    await storeTokenUse(backend)
    clock.now += DAY
    const { items } = await owner.ok('GET', '/devices')
    expect(items).toMatchObject([
        { current: true, lastSyncAt: '2027-03-12T06:00:00.000Z' },
        { current: false, lastSyncAt: '2027-03-11T06:00:00.000Z', name: 'Android app' },
    ])
    expect((await colleague.call('DELETE', `/devices/${items[1].id}`)).status).toBe(404)
    await owner.ok('DELETE', `/devices/${items[1].id}`)
    expect(await phone.call('GET', '/sync')).toMatchObject({ status: 401, body: { code: 'signed_out_elsewhere' } })
    expect((await owner.ok('GET', '/devices')).items).toHaveLength(1)
})

test('reading and export write nothing, even at a token’s first use in days, so a full disk stops neither', async () => {
    const { backend, clock, owner, addCase } = await openFirm()
    await addCase(owner)
    clock.now += 3 * DAY
    for (const write of ['insertInto', 'updateTable', 'deleteFrom', 'transaction']) {
        vi.spyOn(backend.db, write).mockImplementation(() => {
            throw new Error('The disk is full')
        })
    }
    expect((await owner.ok('GET', '/cases')).items).toHaveLength(1)
    expect((await owner.ok('GET', '/export')).cases).toHaveLength(1)
    expect((await owner.sync()).changes.filter(({ entity }) => entity === 'cases')).toHaveLength(1)
})

test('firms on trial share a day’s SMS, which binds neither e-mail nor a paying firm', async () => {
    const backend = await openBackend()
    backend.services.trialSmsPerDay = 3
    const senderIn = async (email) => {
        const user = actingAs(backend, await backend.register(email))
        const court = await user.add('/list-items', { kind: 'court', label: 'Court' })
        const client = await user.add('/clients', { name: 'Sita', phone: '+919876543210', email: 'sita@example.com' })
        const { id: caseId } = await user.add('/cases', {
            caseNumber: '1',
            title: 'A',
            courtId: court.id,
            clientId: client.id,
        })
        const send = async (channel = 'sms', to = client.phone) =>
            (await user.call('POST', '/messages', { caseId, clientId: client.id, channel, to, body: 'Hello' })).status
        return { send, firm: user.firm }
    }
    const [one, other] = [await senderIn('a@example.com'), await senderIn('b@example.com')]
    const statuses = await Promise.all([one, other, one, other, one].map(({ send }) => send()))
    expect([statuses.sort(), backend.texts.length]).toEqual([[200, 200, 200, 429, 429], 3])
    expect(await one.send('email', 'sita@example.com')).toBe(200)
    await backend.db.updateTable('firms').set({ subscriptionState: 'active' }).where('id', '=', other.firm.id).execute()
    expect(await other.send()).toBe(200)
    backend.clock.now += DAY
    expect(await one.send()).toBe(200)
})

test('with SIGN_UP=invited only an admitted address makes a firm, and only its invitees sign in', async () => {
    const settings = { DATA_DIR: tempFolder(), DATABASE_URL: (await freshDatabase()).databaseUrl, SIGN_UP: 'invited' }
    const { printed } = run(settings)
    const server = overHttp(await printed(/http:\S+/))
    const verify = async (email) => {
        await server.call(null, 'POST', '/auth/code', { email })
        const code = (await printed(new RegExp(`for ${email}: \\d{6}`))).slice(-6)
        return server.call(null, 'POST', '/auth/verify', { email, code })
    }
    const firm = { name: 'Chambers', countryCode: 'IN' }
    const refused = { status: 403, body: { code: 'invited_only' } }
    expect(await verify('stranger@example.com')).toMatchObject(refused)

    expect((await run(settings, 'admit', 'Owner@Example.com').ended).code).toBe(0)
    const owner = actingAs(server, (await verify('owner@example.com')).body)
    await owner.ok('POST', '/firms', firm)
    await owner.ok('POST', '/invitations', { email: 'junior@example.com' })
    const junior = actingAs(server, (await verify('junior@example.com')).body)
    expect((await junior.ok('GET', '/me')).invitations).toHaveLength(1)
    expect(await junior.call('POST', '/firms', firm)).toMatchObject(refused)
})
