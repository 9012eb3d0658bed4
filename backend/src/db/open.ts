import { existsSync } from 'node:fs'
import { InUse } from './inUse'
import { openPostgres } from './postgres'
import { openSqlite } from './sqlite'
import type { Db } from './tables'

export interface DbLocation {
    /** PostgreSQL. It wins over `file`. */
    databaseUrl?: string
    /** SQLite. With neither, the database is in memory. */
    file?: string
    /** Refuses a database that another process has open, and keeps others out until it is closed. */
    alone?: boolean
    /** Opens a PostgreSQL database unmigrated and in any encoding, so that it can be backed up. */
    asItIs?: boolean
}

/** The database, migrated. */
export async function openDatabase({ databaseUrl, file, alone = false, asItIs = false }: DbLocation): Promise<Db> {
    try {
        return await (databaseUrl ? openPostgres(databaseUrl, alone, asItIs) : openSqlite(file, alone))
    } catch (cause) {
        if (cause instanceof InUse) throw cause
        const { message, code } = cause as NodeJS.ErrnoException
        const place = databaseUrl ? 'the database in DATABASE_URL' : `${file} (DATA_DIR sets its folder)`
        throw new Error(`Cannot open ${place}: ${message || code}`, { cause })
    }
}

export async function withDatabase<T>(location: DbLocation, work: (db: Db) => Promise<T>): Promise<T> {
    const db = await openDatabase(location)
    return work(db).finally(() => db.destroy())
}

/** For commands that would otherwise take a wrong DATA_DIR for an empty diary. */
export function existingFile(file: string): string {
    if (!existsSync(file)) throw new Error(`There is no database at ${file}. DATA_DIR sets its folder.`)
    return file
}
