import type { AnyRow, Case, Client, Entity } from '@advocate-diary/domain/model'
import { searchPreparer } from '@advocate-diary/domain/search/caseSearch'
import { labelKey } from '@advocate-diary/domain/text/labelKey'
import { sql } from 'kysely'
import type { Db } from './tables'

const BATCH = 1_000

/**
 * What these tables store as `searchKey`: the part of a search's text that the row itself decides. A change to how
 * that text is made needs a migration that runs `fillSearchKeys`.
 */
export const SEARCH_KEYS: Partial<Record<Entity, (row: AnyRow) => string>> = {
    cases: (row) => searchPreparer({ clientName: () => undefined, court: () => undefined })(row as Case).key,
    clients: (row) => labelKey((row as Client).name),
}

export async function fillSearchKeys(db: Db): Promise<void> {
    for (const [name, keyOf] of Object.entries(SEARCH_KEYS)) {
        const table = sql.id(name)
        for (let after: string | undefined = ''; after !== undefined; ) {
            const batch = sql<AnyRow>`select * from ${table} where id > ${after} order by id limit ${BATCH}`
            const rows: AnyRow[] = (await batch.execute(db)).rows
            for (const row of rows) {
                await sql`update ${table} set "searchKey" = ${keyOf(row)} where id = ${row.id}`.execute(db)
            }
            after = rows[BATCH - 1]?.id
        }
    }
}
