import { randomUUID } from 'node:crypto'
import { update } from '@advocate-diary/domain/operations/operation'
import { settleWrites } from '@advocate-diary/domain/operations/settle'
import { ENTITIES } from '@advocate-diary/domain/records/table'
import pg from 'pg'
import { expect, onTestFinished } from 'vitest'
import { purgeCases } from '../jobs/purgeCases'
import { startStandIn } from '../standIn'
import { withLedger } from '../store/ledger'
import { loadReads } from '../store/loadedRows'
import { Scope } from '../store/scope'

export const DAY = 24 * 60 * 60 * 1000

export async function runOnPostgres(statement) {
    const client = new pg.Client(process.env.TEST_DATABASE_URL)
    await client.connect()
    await client.query(statement).finally(() => client.end())
}

/** Where a test's database goes: in memory, or a fresh PostgreSQL schema when TEST_DATABASE_URL is set. */
export async function freshDatabase() {
    if (!process.env.TEST_DATABASE_URL) return {}
    const schema = `test_${randomUUID().replaceAll('-', '')}`
    await runOnPostgres(`create schema ${schema}`)
    onTestFinished(() => runOnPostgres(`drop schema ${schema} cascade`))
    const url = new URL(process.env.TEST_DATABASE_URL)
    url.searchParams.set('options', `-c search_path=${schema}`)
    return { databaseUrl: url.href }
}

/** A backend for one test, with a clock that the test moves. */
export async function openBackend(options = {}) {
    const clock = { now: Date.parse('2027-03-10T06:00:00Z') }
    const backend = await startStandIn({ ...(await freshDatabase()), now: () => clock.now, ...options })
    onTestFinished(() => backend.close())
    return { ...backend, clock }
}

/** Lets days pass on a running server, one at a time. */
export async function passDays({ services, clock }, days) {
    await purgeCases(services)
    for (let day = 0; day < days; day++) {
        clock.now += DAY
        await purgeCases(services)
    }
}

/** One user's calls. `ok` expects success and gives the body. */
export function actingAs(backend, account) {
    const call = (method, path, body, headers) => backend.call(account.token, method, path, body, headers)
    const ok = async (...request) => {
        const reply = await call(...request)
        expect(reply.status, JSON.stringify(reply.body)).toBe(200)
        return reply.body
    }
    const add = (path, fields) => ok('POST', path, { id: randomUUID(), ...fields })

    /** Reads the feed to its end. */
    const sync = async (cursor, limit = 1000, entities = ENTITIES) => {
        const pages = []
        do {
            pages.push(await ok('GET', `/sync?limit=${limit}&entities=${entities}${cursor ? `&cursor=${cursor}` : ''}`))
            cursor = pages.at(-1).nextCursor
        } while (pages.at(-1).hasMore)
        return { pages, cursor, changes: pages.flatMap((page) => page.changes) }
    }

    /** Stores domain writes as this user, as a write that only the server makes would. */
    const write = (writes, reads = {}) =>
        withLedger(backend.db, account.firm.id, async (ledger) => {
            const now = new Date(backend.clock.now).toISOString()
            const actor = { userId: account.user.id, firmId: account.firm.id, now }
            const rows = await loadReads(new Scope(ledger.db, { ...actor, status: 'active' }), reads)
            await ledger.store(settleWrites(writes, now, rows, actor).rows)
        })
    return { ...account, call, ok, add, sync, write }
}

/** A firm with its owner, a colleague and one court. */
export async function openFirm(options) {
    const backend = await openBackend(options)
    const owner = actingAs(backend, await backend.register('owner@example.com'))
    const colleague = actingAs(backend, await backend.addColleague('colleague@example.com', owner.firm))
    const court = await owner.add('/list-items', { kind: 'court', label: 'District Court' })
    const addCase = (user, fields) =>
        user.add('/cases', { caseNumber: 'OS 1/2027', title: 'A v B', courtId: court.id, ...fields })
    const remove = async (user) => {
        const { member } = await user.ok('GET', '/me')
        await owner.write([update('members', member.id, { status: 'removed' })], { members: [member.id] })
    }
    return { backend, clock: backend.clock, owner, colleague, court, addCase, remove }
}
