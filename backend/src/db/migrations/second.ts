import type { AnyRow } from '@advocate-diary/domain/model'
import { sql } from 'kysely'
import { SEARCH_KEYS } from '../searchKeys'
import type { Db } from '../tables'

const BATCH = 1_000

async function fillSearchKeys(db: Db): Promise<void> {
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

export const second = [
    `alter table cases add column "searchKey" text not null default ''`,
    `alter table clients add column "searchKey" text not null default ''`,
    fillSearchKeys,
    ...['status', 'courtId', 'caseTypeId', 'stageId'].map(
        (filter) => `create index "cases_by_${filter}" on cases ("firmId", "${filter}", "caseNumber", id)`,
    ),
]
