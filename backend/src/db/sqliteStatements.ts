import type Sqlite from 'better-sqlite3'
import type { SqliteDatabase, SqliteStatement } from 'kysely'
import type { DbRecord } from './columns'

const MOST_STATEMENTS = 500

/** The addon takes twice as long to hand over a row as an object as to hand over its values, so they are named here. */
function namingRows(statement: Sqlite.Statement): SqliteStatement {
    const names = statement.columns().map(({ name }) => name)
    const blank: DbRecord = Object.fromEntries(names.map((name) => [name, null]))
    const named = (values: unknown): DbRecord => {
        const record = { ...blank }
        for (let at = 0; at < names.length; at++) record[names[at] as string] = (values as unknown[])[at]
        return record
    }
    statement.raw()
    return { reader: true, all: (parameters) => statement.all(parameters).map(named) } as SqliteStatement
}

/** The connection as Kysely takes it, preparing each statement once. It does not stream. */
export function keepingStatements(sqlite: Sqlite.Database): SqliteDatabase {
    const statements = new Map<string, SqliteStatement>()
    return {
        close: () => sqlite.close(),
        get inTransaction(): boolean {
            return sqlite.inTransaction
        },
        prepare(text: string): SqliteStatement {
            const known = statements.get(text)
            if (known) return known
            if (statements.size > MOST_STATEMENTS) statements.clear()
            const prepared = sqlite.prepare(text)
            const statement = prepared.reader ? namingRows(prepared) : prepared
            statements.set(text, statement)
            return statement
        },
    } as SqliteDatabase
}
