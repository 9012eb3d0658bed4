import { type Kysely, sql } from 'kysely'
import type { DbRecord } from '../db/columns'
import type { Db } from '../db/tables'

type AnyDb = Kysely<Record<string, DbRecord>>

interface Table {
    name: string
    /** Its primary key's columns. */
    key: string[]
}

const PAGE_ROWS = 250

/** The tables in the order in which they were made, so each comes after those that it points at. */
export async function tablesOf(sqlite: Db): Promise<Table[]> {
    const { rows } = await sql<{ name: string; key: string }>`
        select t.name, (select json_group_array(name order by pk) from pragma_table_info(t.name) where pk > 0) as key
        from sqlite_schema t where t.type = 'table' and t.name not glob 'sqlite_*' order by t.rowid`.execute(sqlite)
    return rows.map(({ name, key }) => ({ name, key: JSON.parse(key) }))
}

export async function holdsRows(db: Db, tables: readonly Table[]): Promise<boolean> {
    for (const { name } of tables.filter((table) => table.name !== 'installation')) {
        if ((await sql`select 1 from ${sql.id(name)} limit 1`.execute(db)).rows.length > 0) return true
    }
    return false
}

async function copyTable({ name, key }: Table, from: AnyDb, to: AnyDb): Promise<void> {
    const all = from.selectFrom(name).selectAll()
    const order = sql.join(key.map((column) => sql.id(column)))
    const first = key.length > 0 ? all.orderBy(order).limit(PAGE_ROWS) : all
    let rows = await first.execute()
    while (rows.length > 0) {
        await to.insertInto(name).values(rows).execute()
        const last = key.map((column) => rows.at(-1)?.[column])
        rows = key.length > 0 ? await first.where(sql<boolean>`(${order}) > (${sql.join(last)})`).execute() : []
    }
}

/** Makes `to` hold exactly what `from` holds at one moment, or leaves it as it was. */
export async function copyTables(tables: readonly Table[], from: Db, to: Db): Promise<void> {
    if (!from.isTransaction) {
        const snapshot = from.transaction().setIsolationLevel('repeatable read')
        return snapshot.execute((source) => copyTables(tables, source, to))
    }
    await to.transaction().execute(async (target) => {
        for (const { name } of [...tables].reverse()) await sql`delete from ${sql.id(name)}`.execute(target)
        for (const table of tables) await copyTable(table, from as unknown as AnyDb, target as unknown as AnyDb)
    })
}
