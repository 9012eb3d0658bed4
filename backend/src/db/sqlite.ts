import { closeSync, mkdirSync, openSync } from 'node:fs'
import { dirname } from 'node:path'
import Sqlite from 'better-sqlite3'
import { Kysely, SqliteDialect } from 'kysely'
import { InUse } from './inUse'
import { migrate } from './migrate'
import { keepingStatements } from './sqliteStatements'
import type { Db } from './tables'

const TYPICAL_ROWS = 1_000_000
/** How many rows share a value of an index's column in a large practice. Other columns narrow to a handful. */
const TYPICAL_MATCHES: Record<string, number> = { firmId: 500_000, ownerId: 200_000, status: 100_000, kind: 1_000 }

/**
 * Without statistics SQLite takes a firm to hold ten rows, and scans it where it should look up ids. Fixed figures
 * give every installation the same plans from its first day (sqlite.org/lang_analyze.html, "Fixed results").
 */
function fixQueryPlans(sqlite: Sqlite.Database): void {
    const indexes = sqlite.prepare<[], { name: string; tbl: string; unique: number }>(
        'select i.name, t.name as tbl, i."unique" from sqlite_schema t, pragma_index_list(t.name) i',
    )
    const columns = sqlite.prepare<[string], string>('select name from pragma_index_info(?) order by seqno').pluck()
    sqlite.exec('analyze sqlite_schema; delete from sqlite_stat1')
    const insert = sqlite.prepare('insert into sqlite_stat1 values (?, ?, ?)')
    for (const { name, tbl, unique } of indexes.all()) {
        let matches = TYPICAL_ROWS
        const figures = columns.all(name).map((column) => {
            matches = Math.min(matches, TYPICAL_MATCHES[column] ?? (column === 'id' || column === 'seq' ? 1 : 10))
            return matches
        })
        if (unique) figures.fill(1, -1)
        insert.run(tbl, name, [TYPICAL_ROWS, ...figures].join(' '))
    }
    sqlite.exec('analyze sqlite_schema')
}

/** For a write without which the diary can still be read. */
function unlessDiskIsFull(write: () => void): void {
    try {
        write()
    } catch (error) {
        if (!(error instanceof Sqlite.SqliteError && /^SQLITE_(FULL|IOERR_WRITE)$/.test(error.code))) throw error
    }
}

/** In WAL mode every open connection holds a shared lock on the file, even while it is idle. */
function keepOthersOut(sqlite: Sqlite.Database): void {
    try {
        sqlite.exec('pragma busy_timeout = 0; pragma locking_mode = exclusive; begin exclusive; commit')
    } catch (error) {
        if (error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY')) throw new InUse()
    }
}

/** Passes a file that is too damaged to lock. */
export function refuseIfOpen(file: string): void {
    const sqlite = new Sqlite(file)
    try {
        keepOthersOut(sqlite)
    } finally {
        sqlite.close()
    }
}

/** Opens or makes the file, readable by this user alone. Without a file, the database is in memory. */
export async function openSqlite(file: string | undefined, alone: boolean): Promise<Db> {
    if (file) {
        mkdirSync(dirname(file), { recursive: true, mode: 0o700 })
        closeSync(openSync(file, 'a', 0o600))
    }
    const sqlite = new Sqlite(file ?? ':memory:')
    try {
        if (alone) keepOthersOut(sqlite)
        sqlite.pragma('journal_mode = WAL')
        sqlite.pragma('synchronous = FULL')
        // A large sort must not need room on a full disk.
        sqlite.pragma('temp_store = MEMORY')
        const db: Db = new Kysely({ dialect: new SqliteDialect({ database: keepingStatements(sqlite) }) })
        await db.transaction().execute(migrate)
        unlessDiskIsFull(() => sqlite.transaction(fixQueryPlans).immediate(sqlite))
        return db
    } catch (error) {
        sqlite.close()
        throw error
    }
}
