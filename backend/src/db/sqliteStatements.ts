import type Sqlite from 'better-sqlite3'
import type { SqliteDatabase, SqliteStatement } from 'kysely'
import type { DbRecord } from './columns'

const MOST_STATEMENTS = 500

/** The addon takes twice as long to hand over a row as an object as to hand over its values, so they are named here. */
function namingRows(statement: Sqlite.Statement): SqliteStatement {
    const fields = statement.columns().map(({ name }, at) => `${JSON.stringify(name)}: values[${at}]`)
    // An object literal is several times as fast as a loop. The names are those of our own queries, and quoted.
    const named = new Function('values', `return { ${fields} }`) as (values: unknown) => DbRecord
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
