import type { AnyRow, Case, Client, Entity } from '@advocate-diary/domain/model'
import { nameKeys, searchPreparer } from '@advocate-diary/domain/search/keys'
import { sql } from 'kysely'
import type { Db } from './tables'

const BATCH = 1_000

type Stored = { id: string; otherNumbers?: string }

/**
 * What these tables store as `searchKey`: the part of a search's text that the row itself decides. A change to how
 * that text is made needs a migration that runs `fillSearchKeys`.
 */
export const SEARCH_KEYS: Partial<Record<Entity, (row: AnyRow) => string>> = {
    cases(row) {
        const { key, ids, notes, sounds } = searchPreparer({ get: () => undefined })(row as Case)
        return [key, ids, ...sounds, notes].join('|')
    },
    clients(row) {
        const { name, phone } = row as Client
        const { key, sounds } = nameKeys(name)
        return [key, ...sounds, phone].join('|')
    },
}

export async function fillSearchKeys(db: Db): Promise<void> {
    for (const [name, keyOf] of Object.entries(SEARCH_KEYS)) {
        const table = sql.id(name)
        for (let after: string | undefined = ''; after !== undefined; ) {
            const batch = sql<Stored>`select * from ${table} where id > ${after} order by id limit ${BATCH}`
            const rows: Stored[] = (await batch.execute(db)).rows
            // The second migration runs this before the column of other numbers exists.
            for (const { otherNumbers = '[]', ...stored } of rows) {
                const key = keyOf({ ...stored, otherNumbers: JSON.parse(otherNumbers) } as Case)
                await sql`update ${table} set "searchKey" = ${key} where id = ${stored.id}`.execute(db)
            }
            after = rows[BATCH - 1]?.id
        }
    }
}
