import { randomUUID } from 'node:crypto'
import { sql } from 'kysely'
import { first } from './migrations/first'
import { second } from './migrations/second'
import { third } from './migrations/third'
import type { Db } from './tables'

/** SQL that both databases accept, or work that SQL cannot do. */
type Step = string | ((trx: Db) => Promise<void>)

/** A database's version is how many of these it has had. */
const MIGRATIONS: readonly (readonly Step[])[] = [first, second, third]

/** Brings the database up to date, within a transaction. */
export async function migrate(trx: Db): Promise<void> {
    await sql`create table if not exists installation (version integer not null, epoch text not null)`.execute(trx)
    const found = await trx.selectFrom('installation').select('version').executeTakeFirst()
    const version = found?.version ?? 0
    if (version > MIGRATIONS.length) throw new Error('it was written by a newer version of Advocate Diary')
    if (version === MIGRATIONS.length) return
    if (!found) await trx.insertInto('installation').values({ version, epoch: randomUUID() }).execute()
    for (const step of MIGRATIONS.slice(version).flat()) {
        await (typeof step === 'string' ? sql.raw(step).execute(trx) : step(trx))
    }
    await trx.updateTable('installation').set({ version: MIGRATIONS.length }).execute()
}
