import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { DAY, freshDatabase, openBackend } from '@advocate-diary/backend/__tests__/harness'
import { builtCommand, tempFolder } from '@advocate-diary/backend/__tests__/processes'
import { tablesOf } from '@advocate-diary/backend/backup/copyTables'
import { withDatabase } from '@advocate-diary/backend/db/open'
import { recordOutcome } from '@advocate-diary/domain/operations/hearings/recordOutcome'
import { expect, test } from 'vitest'
import {
    addCase,
    changeRow,
    EMAIL,
    HOUR,
    openPractice,
    scheduledDates,
    syncAll,
    todaysHearings,
} from './support/practice'

const start = builtCommand()
const refusal = (words) => ({ code: 1, text: expect.stringContaining(words) })

/** A practice in a data folder, with the command and a restart pointed at it. */
async function install(database) {
    const DATA_DIR = tempFolder()
    const location = { file: join(DATA_DIR, 'diary.sqlite'), ...(database ?? (await freshDatabase())) }
    const practice = await openPractice(60, location)
    const run = (...args) => start({ DATA_DIR, DATABASE_URL: location.databaseUrl }, ...args).ended
    const restart = async (devices, place = location) => {
        const server = await openBackend({ ...place, now: () => practice.clock.now })
        for (const device of devices) device.server = server
        return server
    }
    return { ...practice, DATA_DIR, location, run, restart, file: join(tempFolder(), 'backup.sqlite') }
}

async function contentsOf(location) {
    const contents = {}
    const tables = await withDatabase({}, tablesOf)
    await withDatabase(location, async (db) => {
        for (const { name } of tables)
            contents[name] = (await db.selectFrom(name).selectAll().execute()).map((row) => JSON.stringify(row)).sort()
    })
    return contents
}

/** A restore of one owner's firm ends the tokens, starts the feed anew and pauses sharing. It changes nothing else. */
function asRestored(backedUp) {
    const one = [expect.any(String)]
    const commits = expect.arrayContaining(backedUp.commits)
    const members = [expect.stringContaining('"sharingPaused":1')]
    return { ...backedUp, tokens: [], installation: one, feeds: one, lostEpochs: one, revisions: one, members, commits }
}

test('after a restore, devices sign in again and put back what they wrote since the backup', async () => {
    const { server, firm, clock, device, location, run, restart, file } = await install()
    await changeRow(server, firm, 'firms', { id: firm.id }, { subscriptionState: 'active' })
    const [phone, laptop] = [await device(), await device()]
    const [first, second] = todaysHearings(phone)
    await phone.diary.perform(recordOutcome, { id: first.id, nextDate: '2027-06-01' })
    await syncAll(phone, laptop)
    expect((await run('backup', file)).code).toBe(0)
    expect(statSync(file).mode & 0o777).toBe(0o600)
    const backedUp = await contentsOf(location)

    clock.now += HOUR
    await phone.diary.perform(recordOutcome, { id: second.id, nextDate: '2027-06-02' })
    const added = await addCase(laptop)
    await syncAll(phone, laptop, phone)
    clock.now += 50 * DAY
    await addCase(phone)
    await syncAll(phone)
    await server.close()
    const before = await contentsOf(location)
    const { code, text } = await run('restore', file)
    expect([code, text]).toEqual([0, expect.stringMatching(/resumed sharing/)])
    expect(await contentsOf({ file: /kept in (.*)/.exec(text)[1] })).toEqual(before)
    const restored = await contentsOf(location)
    expect(restored).toEqual(asRestored(backedUp))
    expect(restored.installation).not.toEqual(backedUp.installation)

    const restarted = await restart([phone, laptop])
    for (const each of [phone, laptop]) {
        await each.start()
        await each.signIn(EMAIL)
    }
    await syncAll(phone, laptop)
    const tablet = await device(EMAIL, { server: restarted })
    for (const each of [phone, laptop, tablet]) {
        expect([first, second].map(({ caseId }) => scheduledDates(each, caseId))).toEqual([
            ['2027-06-01'],
            ['2027-06-02'],
        ])
        expect([each.diary.rows.get('cases', added).title, each.edits]).toEqual(['A v B', []])
    }
})

test('a running server, a file that is no backup and a taken name are refused, and nothing changes', async () => {
    const { server, DATA_DIR, location, run, file } = await install()
    await run('backup', file)
    expect(await run('backup', file)).toEqual(refusal('already exists'))
    expect(await run('restore', file)).toEqual(refusal('Stop every server'))
    await server.close()
    const before = await contentsOf(location)
    const whole = readFileSync(file)
    const damaged = Buffer.from(whole).fill(7, whole.length / 2)
    for (const content of ['', 'case,date\n'.repeat(99), whole.subarray(0, whole.length / 2), damaged]) {
        writeFileSync(file, content)
        expect(await run('restore', file)).toEqual(refusal('cannot be read as a backup'))
    }
    expect(await contentsOf(location)).toEqual(before)
    expect(readdirSync(DATA_DIR).filter((name) => name !== 'diary.sqlite')).toEqual([])
    expect(await start({}, 'backup', `${file}2`).ended).toEqual(refusal('There is no database'))
    expect(existsSync(`${file}2`)).toBe(false)
})

test('a restore replaces a damaged SQLite file, and keeps it', async () => {
    const { server, location, run, file } = await install({ databaseUrl: undefined })
    await run('backup', file)
    await server.close()
    writeFileSync(location.file, 'damage'.repeat(999))
    const { text } = await run('restore', file)
    expect(readFileSync(/kept in (.*)/.exec(text)[1], 'utf8')).toBe('damage'.repeat(999))
    expect((await contentsOf(location)).cases).toHaveLength(60)
})

test.runIf(process.env.TEST_DATABASE_URL)('devices carry on after a copy to PostgreSQL', async () => {
    const { server, device, DATA_DIR, location, restart } = await install({ databaseUrl: undefined })
    const target = await freshDatabase()
    const copy = () => start({ DATA_DIR, DATABASE_URL: target.databaseUrl }, 'copy-to-postgres').ended
    const [phone, laptop] = [await device(), await device()]
    const [{ id, caseId }] = todaysHearings(phone)
    await phone.diary.perform(recordOutcome, { id, nextDate: '2027-06-01' })
    expect(await copy()).toEqual(refusal('Stop every server'))
    await server.close()
    expect((await copy()).code).toBe(0)
    expect(await contentsOf(target)).toEqual(await contentsOf(location))
    expect(await copy()).toEqual(refusal('not empty'))

    await restart([phone, laptop], target)
    const statuses = new Set()
    for (const each of [phone, laptop]) each.onReply = (_request, reply) => statuses.add(reply.statusCode)
    await syncAll(phone, laptop)
    expect([scheduledDates(laptop, caseId), [...statuses]]).toEqual([['2027-06-01'], [200]])
})

test.runIf(process.env.TEST_DATABASE_URL).each([
    ['SQLite', 'PostgreSQL'],
    ['PostgreSQL', 'SQLite'],
])('a backup of %s is restored into %s, and a device puts back what it wrote since', async (from, to) => {
    const database = async (kind) => (kind === 'SQLite' ? { databaseUrl: undefined } : freshDatabase())
    const { server, clock, device, location, run, restart, file } = await install(await database(from))
    const phone = await device()
    expect((await run('backup', file)).code).toBe(0)
    const backedUp = await contentsOf(location)
    clock.now += HOUR
    const added = await addCase(phone)
    await syncAll(phone)
    await server.close()

    const DATA_DIR = tempFolder()
    const target = { file: join(DATA_DIR, 'diary.sqlite'), ...(await database(to)) }
    expect((await start({ DATA_DIR, DATABASE_URL: target.databaseUrl }, 'restore', file).ended).code).toBe(0)
    expect(await contentsOf(target)).toEqual(asRestored(backedUp))

    const restarted = await restart([phone], target)
    await phone.start()
    await phone.signIn(EMAIL)
    const { rows } = (await device(EMAIL, { server: restarted })).diary
    expect([rows.all('cases').length, rows.get('cases', added).title]).toEqual([61, 'A v B'])
})
