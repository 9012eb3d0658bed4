import { openPostgres } from './postgres'
import { openSqlite } from './sqlite'
import type { Db } from './tables'

export interface DbLocation {
    /** PostgreSQL. It wins over `file`. */
    databaseUrl?: string
    /** SQLite. With neither, the database is in memory. */
    file?: string
}

/** The database, migrated. */
export async function openDatabase({ databaseUrl, file }: DbLocation): Promise<Db> {
    try {
        return await (databaseUrl ? openPostgres(databaseUrl) : openSqlite(file))
    } catch (cause) {
        const { message, code } = cause as NodeJS.ErrnoException
        const place = databaseUrl ? 'the database in DATABASE_URL' : `${file} (DATA_DIR sets its folder)`
        throw new Error(`Cannot open ${place}: ${message || code}`, { cause })
    }
}
