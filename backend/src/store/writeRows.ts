import type { Entity } from '@advocate-diary/domain/model'
import type { SettledRow } from '@advocate-diary/domain/operations/settle'
import { perEntity } from '@advocate-diary/domain/records/table'
import { CompiledQuery, PostgresAdapter } from 'kysely'
import { COLUMN_NAMES, toRecord } from '../db/columns'
import { SEARCH_KEYS } from '../db/searchKeys'
import { batchesOf, type Db } from '../db/tables'

/** A user has settings in each firm that they have been in, and a leaver's labels keep their ids in the next. */
const KEYED_BY_FIRM: readonly Entity[] = ['settings', 'listItems']

const WRITTEN = perEntity((entity) => [
    ...COLUMN_NAMES[entity],
    'stamps',
    ...(SEARCH_KEYS[entity] ? ['searchKey'] : []),
])

const OVERWRITE = perEntity((entity) => {
    const key = KEYED_BY_FIRM.includes(entity) ? '"firmId", id' : 'id'
    const columns = WRITTEN[entity].filter((name) => name !== 'id' && name !== 'firmId')
    return `(${key}) do update set ${columns.map((name) => `"${name}" = excluded."${name}"`).join(', ')}`
})

function valuesOf({ entity, row, stamps }: SettledRow): unknown[] {
    const keyOf = SEARCH_KEYS[entity]
    return [...Object.values(toRecord(entity, row)), JSON.stringify(stamps), ...(keyOf ? [keyOf(row)] : [])]
}

// The statement is put together as text, since the query builder takes longer over a large import than the database.
async function insert(db: Db, entity: Entity, rows: readonly SettledRow[], onConflict: string): Promise<number> {
    const numbered = db.getExecutor().adapter instanceof PostgresAdapter
    const names = WRITTEN[entity]
    let stored = 0
    for (const batch of batchesOf(rows)) {
        const places = batch.map((_row, at) =>
            names.map((_name, column) => (numbered ? `$${at * names.length + column + 1}` : '?')),
        )
        const text = `insert into "${entity}" ("${names.join('", "')}") values (${places.join('), (')})
            on conflict ${onConflict}`
        const result = await db.executeQuery(CompiledQuery.raw(text, batch.flatMap(valuesOf)))
        stored += Number(result.numAffectedRows)
    }
    return stored
}

/** Gives how many were stored. A row whose id is taken is not. */
export function insertRows(db: Db, entity: Entity, rows: readonly SettledRow[]): Promise<number> {
    return insert(db, entity, rows, 'do nothing')
}

export async function overwriteRows(db: Db, entity: Entity, rows: readonly SettledRow[]): Promise<void> {
    await insert(db, entity, rows, OVERWRITE[entity])
}
