import { setTimeout as pause } from 'node:timers/promises'
import { Kysely, PostgresDialect, sql } from 'kysely'
import pg from 'pg'
import { InUse } from './inUse'
import { migrate } from './migrate'
import { newsOf } from './news'
import { postgresRelay, RECONNECT_MS } from './postgresRelay'
import type { Db } from './tables'

// Feed numbers, times and amounts all fit a JavaScript number.
pg.types.setTypeParser(pg.types.builtins.INT8, Number)

const IN_USE = `hashtext('advocate-diary in use ' || current_schema())`

/** Every connection holds this lock: shared, or for itself when the database is needed alone. */
async function markInUse(client: pg.ClientBase, alone: boolean): Promise<void> {
    const lock = alone ? 'pg_try_advisory_lock' : 'pg_advisory_lock_shared'
    const { rows } = await client.query(`select ${lock}(${IN_USE}) as locked`)
    if (rows[0]?.locked === false) throw new InUse()
}

/** In any other encoding, an edit in Hindi would fail for ever. */
async function requireUtf8(pool: pg.Pool): Promise<void> {
    const encoding = (await pool.query('show server_encoding')).rows[0]?.server_encoding
    if (encoding === 'UTF8') return
    throw new Error(
        `its encoding is ${encoding}, and the diary needs UTF8. Make a database with "createdb --encoding UTF8 ` +
            '--template template0". To take a diary along, back it up from this one and restore it into that',
    )
}

export async function openPostgres(connectionString: string, alone: boolean, asItIs: boolean): Promise<Db> {
    // A live server that has just lost its connections gets the time to take its lock again.
    if (alone) await pause(4 * RECONNECT_MS)
    // One connection stays open, so that an idle server still holds its lock.
    const pool = new pg.Pool({
        connectionString,
        min: 1,
        max: alone ? 1 : 11,
        keepAlive: true,
        keepAliveInitialDelayMillis: 10_000,
        onConnect: (client) => markInUse(client, alone),
        connectionTimeoutMillis: 10_000,
    })
    // A dropped connection fails its own query and is replaced. Unheard, its event would end the process.
    pool.on('error', () => {})
    pool.on('connect', (client) => client.on('error', () => {}))
    const db: Db = new Kysely({ dialect: new PostgresDialect({ pool }) })
    newsOf(db).relay = postgresRelay(pool)
    try {
        if (asItIs) return await pool.query('select 1').then(() => db)
        await requireUtf8(pool)
        await db.transaction().execute(async (trx) => {
            // Other processes may be starting at the same time.
            await sql`select pg_advisory_xact_lock(hashtext('advocate-diary ' || current_schema()))`.execute(trx)
            await migrate(trx)
        })
        return db
    } catch (error) {
        await pool.end()
        throw error
    }
}
