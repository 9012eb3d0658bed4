import { randomUUID } from 'node:crypto'
import { join as joinPath } from 'node:path'
import { sql } from 'kysely'
import { describe, expect, onTestFinished, test, vi } from 'vitest'
import { backup } from '../commands/backup'
import { first } from '../db/migrations/first'
import { withDatabase } from '../db/open'
import { purgeCases } from '../jobs/purgeCases'
import { startEpoch } from '../recovery/restores'
import { DAY, openFirm, passDays, runOnPostgres } from './harness'
import { caseIdsOf, deviceOf, join, memberOf, openOffice } from './office'
import { tempFolder } from './processes'

const codeFor = async (user, { cursor }) => (await user.call('GET', `/sync?cursor=${cursor}`)).body.code

describe.each(['restore', 'putFolderBack'])('after %s', (how) => {
    test('nobody sees a colleague’s case until that colleague resumes sharing it', async () => {
        const office = await openOffice()
        const share = (user) => office.addCase(user, { visibility: 'firm', title: 'CONFIDENTIAL' })
        const [secret, open, theirs] = [
            await share(office.owner),
            await share(office.owner),
            await share(office.junior),
        ]
        const backup = await office.backUp()
        const stale = await deviceOf(office.junior)
        await office.owner.ok('PATCH', `/cases/${secret.id}`, { visibility: 'private' })
        const phone = await deviceOf(office.owner)
        await office[how](backup)

        const first = await office.signIn('owner@example.com')
        for (let n = 0; n < 9; n++) await first.add('/clients', { name: 'The feed moves on' })
        expect(await codeFor(first, phone)).toBe('new_epoch')
        const [owner, junior] = [await office.signIn('owner@example.com'), await office.signIn('junior@example.com')]
        expect(await codeFor(junior, stale)).toBe('new_epoch')
        const { cursor, changes } = await junior.sync()
        const later = await share(owner)
        const reads = ['/cases?q=CONFIDENTIAL', '/hearings', `/cases/${secret.id}`, '/export', `/sync?cursor=${cursor}`]
        const seen = JSON.stringify([changes, await Promise.all(reads.map((path) => junior.call('GET', path)))])
        expect([secret, open, later].filter(({ id }) => seen.includes(id))).toEqual([])

        await owner.ok('POST', '/sharing/resume', { caseIds: [open.id, theirs.id] })
        const news = (await junior.sync(cursor)).changes.filter(({ entity }) => entity !== 'members')
        expect(news.map(({ row, id }) => row?.id ?? id)).toEqual([open.id, open.hearingId])
        expect((await owner.ok('GET', `/cases/${secret.id}`)).visibility).toBe('private')
        expect(await caseIdsOf(owner)).not.toContain(theirs.id)
    })

    test('a lost history counts once, and keeps out a write that comes from it', async () => {
        const office = await openOffice()
        const { id } = await office.addCase(office.owner, { visibility: 'firm' })
        const backup = await office.backUp()
        const newcomer = await office.signIn('new@example.com')
        await join(office.owner, newcomer)
        const tablet = await deviceOf(newcomer)
        await office.addCase(office.owner)
        const laptop = await deviceOf(office.owner)
        await office[how](backup)

        expect(await codeFor(await office.signIn('new@example.com'), tablet)).toBe('no_firm')
        const [owner, junior] = [await office.signIn('owner@example.com'), await office.signIn('junior@example.com')]
        expect(await caseIdsOf(junior)).toEqual([])
        const resume = ({ cursor }) =>
            owner.call('POST', '/sharing/resume', { caseIds: [id] }, { 'feed-cursor': cursor })
        expect([(await resume(laptop)).status, (await resume(await deviceOf(owner))).status]).toEqual([410, 200])
        expect(await codeFor(owner, laptop)).toBe('new_epoch')
        expect(await caseIdsOf(junior)).toEqual([id])
    })
})

test('once a folder put back is noticed, a device signed out since reads nothing, and other firms go on', async () => {
    const office = await openOffice()
    const { owner: lostPhone, junior } = office
    const stranger = await office.signIn('stranger@example.com')
    await stranger.ok('POST', '/firms', { name: 'Other chambers', countryCode: 'IN', starterLists: false })
    const [{ id }] = (await lostPhone.ok('GET', '/devices')).items
    const backup = await office.backUp()
    await office.addCase(lostPhone)
    const held = await deviceOf(lostPhone)
    await (await office.signIn('owner@example.com')).ok('DELETE', `/devices/${id}`)
    await office.putFolderBack(backup)

    expect(await codeFor(lostPhone, held)).toBe('new_epoch')
    const replies = await Promise.all([lostPhone, junior, stranger].map((user) => user.call('GET', '/cases')))
    expect(replies.map(({ status }) => status)).toEqual([401, 401, 200])
})

test('a leaver’s device closes the firm in which a folder put back has them again', async () => {
    const office = await openOffice()
    const { owner, junior } = office
    await office.addCase(owner, { visibility: 'firm' })
    const backup = await office.backUp()
    await junior.ok('POST', '/firms/leave')
    await junior.ok('POST', '/firms', { name: 'Own chambers', countryCode: 'IN' })
    const phone = await deviceOf(junior)
    await office.putFolderBack(backup)
    expect(await codeFor(junior, phone)).toBe('new_epoch')
    expect(await caseIdsOf(await office.signIn('junior@example.com'))).toEqual([])
})

test('after a restore a leaver sees no label added since they left, and cannot resume sharing', async () => {
    const office = await openOffice()
    const usedKey = { 'idempotency-key': 'used' }
    await office.addCase(office.junior, { visibility: 'firm' })
    await office.junior.ok('POST', '/firms/leave', {}, usedKey)
    const { id } = await office.owner.add('/list-items', { kind: 'court', label: 'Added afterwards' })
    await office.restore(await office.backUp())
    const [owner, junior] = [await office.signIn('owner@example.com'), await office.signIn('junior@example.com')]
    await junior.call('POST', '/sharing/resume', { caseIds: await caseIdsOf(junior) }, usedKey)
    expect([(await junior.call('GET', `/list-items/${id}`)).status, await caseIdsOf(owner)]).toEqual([404, []])
})

test('a shared case that was deleted when sharing resumed comes back private', async () => {
    const office = await openOffice()
    const { id } = await office.addCase(office.junior, { visibility: 'firm' })
    await office.junior.ok('DELETE', `/cases/${id}`)
    await office.restore(await office.backUp())
    const [owner, junior] = [await office.signIn('owner@example.com'), await office.signIn('junior@example.com')]
    await junior.ok('POST', '/sharing/resume', { caseIds: [] })
    await junior.ok('POST', `/cases/${id}/restore`, {})
    expect([await caseIdsOf(junior), await caseIdsOf(owner)]).toEqual([[id], []])
})

test('a cursor without a valid signature is 410, counts as no restore, and lets a write through', async () => {
    const { owner, colleague } = await openFirm()
    const [content, signature] = (await colleague.sync()).cursor.split('.')
    const ahead = { ...JSON.parse(Buffer.from(content, 'base64url')), position: 9_999, mark: 'forged' }
    for (const cursor of [content, `${Buffer.from(JSON.stringify(ahead)).toString('base64url')}.${signature}`]) {
        expect(await colleague.call('GET', `/sync?cursor=${cursor}`)).toMatchObject({
            status: 410,
            body: { code: 'unknown_cursor' },
        })
        await colleague.ok('PATCH', '/settings', { feeModule: true }, { 'feed-cursor': cursor })
    }
    expect((await memberOf(owner)).sharingPaused).toBe(false)
})

test.each([
    ['jumps ahead', 0, 40],
    ['was slow at the deletion', -400, 400],
])('a clock that %s purges nothing, until 30 days have been seen to pass', async (_name, before, after) => {
    const { backend, clock, owner, addCase } = await openFirm()
    await passDays(backend, 5)
    clock.now += before * DAY
    await owner.ok('DELETE', `/cases/${(await addCase(owner)).id}`)
    await purgeCases(backend.services)
    clock.now += after * DAY
    const kept = async () => (await backend.db.selectFrom('cases').select('id').execute()).length
    await passDays(backend, 28)
    expect(await kept()).toBe(1)
    await passDays(backend, 1)
    expect(await kept()).toBe(0)
})

test('when the database takes no writes, reading, syncing and export go on', async () => {
    const log = vi.spyOn(console, 'error').mockImplementation(() => {})
    onTestFinished(() => log.mockRestore())
    const { backend, clock, owner, addCase } = await openFirm({ file: joinPath(tempFolder(), 'diary.sqlite') })
    const { cursor } = await owner.sync()
    const { id } = await addCase(owner)
    if (process.env.TEST_DATABASE_URL) {
        await sql`create function refuse() returns trigger language plpgsql as 'begin raise disk_full; end'`.execute(
            backend.db,
        )
        const { rows } = await sql`select tablename from pg_tables where schemaname = current_schema()`.execute(
            backend.db,
        )
        for (const { tablename } of rows) {
            await sql`create trigger disk_full before insert or update or delete on ${sql.id(tablename)}
                execute function refuse()`.execute(backend.db)
        }
    } else await sql`pragma query_only = on`.execute(backend.db)
    clock.now += 2 * DAY
    expect((await owner.call('PATCH', `/cases/${id}`, { notes: 'No room' })).status).toBe(500)
    for (const path of ['/cases', '/cases?q=OS', '/sync', `/sync?cursor=${cursor}&wait=1`, '/export']) {
        expect(JSON.stringify(await owner.ok('GET', path))).toContain(id)
    }
})

describe.runIf(process.env.TEST_DATABASE_URL)('PostgreSQL', () => {
    async function ownDatabase(encoding) {
        const name = `test_${randomUUID().replaceAll('-', '')}`
        await runOnPostgres(`create database ${name} encoding '${encoding}' locale 'C' template template0`)
        onTestFinished(() => runOnPostgres(`drop database ${name} with (force)`))
        return { name, databaseUrl: new URL(`/${name}`, process.env.TEST_DATABASE_URL).href }
    }

    const cutOff = (name, spared = 0) =>
        runOnPostgres(
            `select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = '${name}' and pid <> ${spared}`,
        )

    test('a database that is not UTF8 is refused, but for a backup', async () => {
        const { databaseUrl } = await ownDatabase('WIN1252')
        await expect(withDatabase({ databaseUrl }, async () => {})).rejects.toThrow(/WIN1252.*needs UTF8/)
        expect(await withDatabase({ databaseUrl, asItIs: true }, async () => 'open')).toBe('open')
    })

    test('a backup refuses an empty database, and leaves one of an earlier format as it was', async () => {
        const database = await ownDatabase('WIN1252')
        const asItIs = (work) => withDatabase({ ...database, asItIs: true }, work)
        const installed = (db) => db.selectFrom('installation').selectAll().execute()
        const marked = `create table installation as select 1 as version, 'old'::text as epoch`
        const file = `${tempFolder()}/backup.sqlite`
        await expect(backup.run([file], { database })).rejects.toThrow('it holds no diary')
        await asItIs((db) => sql.raw([...first, marked].join(';')).execute(db))
        vi.spyOn(console, 'log').mockImplementation(() => {})
        await backup.run([file], { database })
        expect(await asItIs(installed)).toEqual([{ version: 1, epoch: 'old' }])
        expect(await withDatabase({ file }, installed)).toMatchObject([{ epoch: 'old' }])
    })

    test('a server that has lost its connections takes its lock again, so a restore is refused', async () => {
        const { name, databaseUrl } = await ownDatabase('UTF8')
        await openFirm({ databaseUrl })
        await cutOff(name)
        await expect(withDatabase({ databaseUrl, alone: true }, async () => {})).rejects.toThrow('Stop every server')
    })

    test('a server that could not reconnect during a restore notices it', async () => {
        const log = vi.spyOn(console, 'error').mockImplementation(() => {})
        onTestFinished(() => log.mockRestore())
        const { name, databaseUrl } = await ownDatabase('UTF8')
        const { backend, owner } = await openFirm({ databaseUrl })
        await withDatabase({ databaseUrl }, async (db) => {
            const [{ pid }] = (await sql`select pg_backend_pid() as pid`.execute(db)).rows
            await runOnPostgres(`alter database ${name} allow_connections false`)
            await cutOff(name, pid)
            await startEpoch(db)
        })
        await runOnPostgres(`alter database ${name} allow_connections true`)
        await vi.waitUntil(() => log.mock.calls.join().includes('was restored'), 30_000)
        expect((await backend.call(owner.token, 'GET', '/cases')).status).toBe(401)
    })
})
