import { Kysely, PostgresDialect } from 'kysely'
import pg from 'pg'
import { migrate } from './migrate'
import type { Db } from './tables'

// Feed numbers, times and amounts all fit a JavaScript number.
pg.types.setTypeParser(pg.types.builtins.INT8, Number)

export async function openPostgres(connectionString: string): Promise<Db> {
    const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000 })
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
