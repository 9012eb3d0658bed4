import { Kysely, PostgresDialect } from 'kysely'
import pg from 'pg'
import { InUse } from './inUse'
import { migrate } from './migrate'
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

export async function openPostgres(connectionString: string, alone: boolean): Promise<Db> {
    // One connection stays open, so that an idle server still holds its lock.
    const pool = new pg.Pool({
        connectionString,
        min: 1,
        max: alone ? 1 : 10,
        onConnect: (client) => markInUse(client, alone),
        connectionTimeoutMillis: 10_000,
    })
    // A dropped connection fails its own query and is replaced. Unheard, its event would end the process.
    pool.on('error', () => {})
    pool.on('connect', (client) => client.on('error', () => {}))
    const db: Db = new Kysely({ dialect: new PostgresDialect({ pool }) })
    try {
        await migrate(db, `select pg_advisory_xact_lock(hashtext('advocate-diary ' || current_schema()))`)
        return db
    } catch (error) {
        await pool.end()
        throw error
    }
}
