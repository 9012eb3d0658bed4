import { randomUUID } from 'node:crypto'
import { join } from 'node:path'
import { setTimeout } from 'node:timers/promises'
import { addDays, dateIn } from '@advocate-diary/domain/dates/days'
import { sql } from 'kysely'
import { expect, onTestFinished, test, vi } from 'vitest'
import { withDatabase } from '../db/open'
import { actingAs, DAY, freshDatabase, openFirm } from './harness'
import { builtCommand, overHttp, tempFolder } from './processes'
import { localGateway, localMailServer } from './senders'

const start = builtCommand()

/** Adds cases and records their outcomes until a write fails, and gives that failure. */
async function writeUntilFailure(user, courtId, onAcknowledged) {
    const post = (path, body, key) => user.ok('POST', path, body, { 'idempotency-key': key })
    try {
        for (;;) {
            const [id, nextHearing] = [randomUUID(), { id: randomUUID(), date: '2027-03-01' }]
            await post('/cases', { id, caseNumber: '1', title: 'A v B', courtId, nextHearing }, id)
            onAcknowledged(id)
            let hearing = nextHearing
            for (const nextDate of ['2027-04-01', '2027-05-01', '2027-06-01']) {
                const outcome = { outcome: 'Heard. '.repeat(1_000), nextDate }
                const reply = await post(`/hearings/${hearing.id}/outcome`, outcome, hearing.id)
                onAcknowledged(hearing.id)
                hearing = reply.nextHearing
            }
        }
    } catch (error) {
        return error
    }
}

/** Each write's key is the id of the case that it added, or of the hearing whose outcome it recorded. */
async function expectWhole(db, acknowledged) {
    const all = (table) => db.selectFrom(table).selectAll().execute()
    const [cases, hearings] = [await all('cases'), await all('hearings')]
    const heard = hearings.filter(({ state }) => state === 'done')
    const applied = new Set([...cases, ...heard].map(({ id }) => id))
    expect(acknowledged.filter((key) => !applied.has(key))).toEqual([])
    expect(new Set((await all('idempotencyKeys')).map(({ key }) => key))).toEqual(applied)
    const scheduled = hearings.filter(({ state }) => state === 'scheduled')
    expect(scheduled.map(({ caseId }) => caseId).sort()).toEqual(cases.map(({ id }) => id).sort())
    const ids = new Set(hearings.map(({ id }) => id))
    expect(heard.filter(({ nextHearingId }) => !ids.has(nextHearingId))).toEqual([])
    const [{ position }] = await all('feeds')
    expect([...cases, ...hearings].filter(({ seq }) => seq > position)).toEqual([])
}

async function killRepeatedly(times) {
    const DATA_DIR = tempFolder()
    const location = { file: join(DATA_DIR, 'diary.sqlite'), ...(await freshDatabase()) }
    const { backend, owner, court } = await openFirm({ ...location, now: Date.now })
    await backend.close()
    const acknowledged = []
    for (let round = 0; round < times; round++) {
        const server = start({ DATA_DIR, DATABASE_URL: location.databaseUrl })
        const user = actingAs(overHttp(await server.printed(/http:\S+/)), owner)
        const enough = acknowledged.length + 4 + (round % 9)
        const note = (key) => {
            if (acknowledged.push(key) === enough) setTimeout(round % 7).then(() => server.stop('SIGKILL'))
        }
        const failures = await Promise.all([1, 2, 3, 4].map(() => writeUntilFailure(user, court.id, note)))
        // Only the lost connection ends a writer, never a refusal.
        expect(failures.filter(({ name }) => name !== 'TypeError')).toEqual([])
        expect((await server.ended).code).toBeNull()
    }
    await withDatabase(location, (db) => expectWhole(db, acknowledged))
}

test('50 kills during writes lose nothing acknowledged, and half apply nothing', { timeout: 600_000 }, async () => {
    await Promise.all([killRepeatedly(25), killRepeatedly(25)])
})

// A killed process leaves its writes in the system's cache, so the kills cannot show this.
test('SQLite waits for the disk before it acknowledges a write', async () => {
    const file = join(tempFolder(), 'diary.sqlite')
    const { rows } = await withDatabase({ file }, (db) => sql`pragma synchronous`.execute(db))
    const FULL = 2
    expect(rows).toEqual([{ synchronous: FULL }])
})

test('a full disk fails a write whole, says so in the log, and leaves the diary readable', async () => {
    const log = vi.spyOn(console, 'error').mockImplementation(() => {})
    onTestFinished(() => log.mockRestore())
    const file = join(tempFolder(), 'diary.sqlite')
    const { backend, owner, court, addCase } = await openFirm({ file, databaseUrl: undefined })
    const acknowledged = []
    for (let spare = 0; spare < 20; spare++) {
        const [{ pages }] = (await sql`select page_count as pages from pragma_page_count`.execute(backend.db)).rows
        await sql.raw(`pragma max_page_count = ${pages + spare}`).execute(backend.db)
        const failure = await writeUntilFailure(owner, court.id, (key) => acknowledged.push(key))
        expect(failure.actual).toBe(500)
        expect(log.mock.lastCall[0]).toContain('SQLITE_FULL')
        await expectWhole(backend.db, acknowledged)
        await owner.sync()
    }
    expect(acknowledged.length).toBeGreaterThan(20)
    await sql`pragma max_page_count = 1000000`.execute(backend.db)
    await addCase(owner, { notes: 'x'.repeat(20_000) })
})

test('two processes share the limits on codes and on tries, under requests at the same moment', async () => {
    const env = { DATA_DIR: tempFolder(), DATABASE_URL: (await freshDatabase()).databaseUrl }
    const servers = []
    while (servers.length < 2) servers.push(overHttp(await start(env).printed(/http:\S+/)))
    const burst = (path, body) =>
        Promise.all(Array.from({ length: 20 }, (_, n) => servers[n % 2].call(null, 'POST', path, body)))
    const codes = await burst('/auth/code', { email: 'a@example.com' })
    expect(codes.map(({ status }) => status).sort()).toEqual([...Array(5).fill(200), ...Array(15).fill(429)])
    const tries = await burst('/auth/verify', { email: 'a@example.com', code: '000000' })
    expect(tries.filter(({ body }) => body.code !== 'code_spent')).toHaveLength(5)
})

/** A firm for real processes, which keep real time. It is noon in its zone, and its own calls are made a day ago. */
async function firmAtNoon() {
    const DATA_DIR = tempFolder()
    const location = { file: join(DATA_DIR, 'diary.sqlite'), ...(await freshDatabase()) }
    const firm = await openFirm({ ...location, now: () => Date.now() - DAY })
    const hoursBehind = new Date().getUTCHours() - 12
    const timeZone = `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`
    await firm.backend.db.updateTable('firms').set({ timeZone }).execute()
    return { ...firm, today: dateIn(timeZone, Date.now()), env: { DATA_DIR, DATABASE_URL: location.databaseUrl } }
}

test('two processes share a firm’s 200 messages a day, under sends at the same moment', async () => {
    const gateway = await localGateway()
    const { env, owner, colleague, addCase } = await firmAtNoon()
    const senders = []
    for (const user of [owner, colleague]) {
        const client = await user.add('/clients', { name: 'Sita', phone: '+919876543210' })
        const { id: caseId } = await addCase(user, { clientId: client.id })
        const message = { caseId, clientId: client.id, channel: 'sms', to: client.phone, body: 'Hello' }
        const server = overHttp(await start({ ...env, SMS_GATEWAY_URL: gateway.url }).printed(/http:\S+/))
        senders.push(() => server.call(user.token, 'POST', '/messages', message))
    }
    // Bursts of 22 cross the limit in the middle of one.
    const replies = []
    while (replies.length < 220)
        replies.push(...(await Promise.all(Array.from({ length: 22 }, (_, n) => senders[n % 2]()))))
    expect(replies.map(({ body }) => body.state ?? body.code).sort()).toEqual([
        ...Array(20).fill('daily_limit'),
        ...Array(200).fill('sent'),
    ])
    expect(gateway.received).toHaveLength(200)
})

test('a restarted process does not mail a reminder again', async () => {
    const smtp = await localMailServer()
    const { env, owner, addCase, today } = await firmAtNoon()
    const mailedByOneRun = async (date, reminderTime) => {
        await addCase(owner, { nextHearing: { id: randomUUID(), date } })
        await owner.ok('PATCH', '/settings', { emailReminder: true, reminderTime })
        const server = start({ ...env, SMTP_URL: smtp.url, MAIL_FROM: 'diary@example.com' })
        await vi.waitUntil(() => smtp.received.length, 50_000)
        // A clean stop waits for all the mail of the user in hand.
        expect((await server.stop('SIGTERM')).code).toBe(0)
        return smtp.received.splice(0).map(({ data }) => /^Subject: ([^:]*)/m.exec(data)[1])
    }
    expect(await mailedByOneRun(today, '08:00')).toEqual(['In court today'])
    // A new time makes the second process go through the day again, and a new hearing shows that it has.
    expect(await mailedByOneRun(addDays(today, 1), '09:00')).toEqual(['In court tomorrow'])
})
