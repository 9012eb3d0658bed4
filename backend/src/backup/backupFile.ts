import { randomUUID } from 'node:crypto'
import { mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs'
import { dirname } from 'node:path'
import Sqlite from 'better-sqlite3'
import { sql } from 'kysely'
import { migrate } from '../db/migrate'
import { withDatabase } from '../db/open'
import type { Db } from '../db/tables'
import { copyTables, tablesOf } from './copyTables'

// A backup is one SQLite file, whichever database it was taken from.

/** Gives `work` an empty private file beside `file`, and clears away whatever it leaves under that name. */
export async function withDraftOf<T>(file: string, work: (draft: string) => Promise<T>): Promise<T> {
    const draft = `${file}.${randomUUID().slice(0, 8)}.part`
    mkdirSync(dirname(file), { recursive: true, mode: 0o700 })
    writeFileSync(draft, '', { mode: 0o600, flag: 'wx' })
    try {
        return await work(draft)
    } finally {
        for (const suffix of ['', '-wal', '-shm', '-journal']) rmSync(draft + suffix, { force: true })
    }
}

/** Copies a diary as it stands at one moment, without writing to it. Throws if it is damaged or is no diary. */
export function snapshotSqlite(file: string, draft: string): void {
    const sqlite = new Sqlite(file, { readonly: true })
    try {
        if (!sqlite.prepare('select epoch from installation').get()) throw new Error('it holds no diary')
        sqlite.pragma('synchronous = FULL')
        sqlite.prepare('vacuum into ?').run(draft)
    } finally {
        sqlite.close()
    }
}

/** A diary of an earlier format is migrated for the copy alone, and stays as it was. */
async function snapshotPostgres(source: Db, draft: string): Promise<void> {
    const snapshot = await source.startTransaction().setIsolationLevel('repeatable read').execute()
    try {
        const { rows } = await sql`select 1 where to_regclass('installation') is not null`.execute(snapshot)
        if (rows.length === 0) throw new Error('it holds no diary')
        await migrate(snapshot)
        await withDatabase({ file: draft }, async (copy) => {
            await copyTables(await tablesOf(copy), snapshot, copy)
            await sql`pragma journal_mode = delete`.execute(copy)
        })
    } finally {
        await snapshot.rollback().execute()
    }
}

/** Reads every page and index of a backup again. */
function checkBackup(file: string): void {
    const sqlite = new Sqlite(file, { readonly: true })
    try {
        if (sqlite.pragma('integrity_check', { simple: true }) !== 'ok') throw new Error('the copy failed its check')
    } finally {
        sqlite.close()
    }
}

/** `source` is a SQLite file or an open PostgreSQL database. `file` appears only once it is whole and checked. */
export function writeBackup(source: string | Db, file: string): Promise<void> {
    return withDraftOf(file, async (draft) => {
        if (typeof source === 'string') snapshotSqlite(source, draft)
        else await snapshotPostgres(source, draft)
        checkBackup(draft)
        renameSync(draft, file)
    })
}
