import { isShared } from '@advocate-diary/domain/caseRules'
import type { Case, Entity } from '@advocate-diary/domain/model'
import type { SettledRow } from '@advocate-diary/domain/operations/settle'
import { CASE_PARTS, ENTITIES, perEntity, RECORDS } from '@advocate-diary/domain/records/table'
import { unknownId } from '@advocate-diary/domain/refusal'
import { type RawBuilder, sql } from 'kysely'
import { COLUMN_NAMES, toRecord } from '../db/columns'
import { SEARCH_KEYS } from '../db/searchKeys'
import { type Audience, batchesOf, type Db } from '../db/tables'

const OWN_IDS = ENTITIES.filter((entity) => !RECORDS[entity].parentsId)
const SHARED_PARTS = CASE_PARTS.filter((entity) => RECORDS[entity].seenBy === 'caseReaders')

const WRITTEN = perEntity((entity) => [
    ...COLUMN_NAMES[entity],
    'stamps',
    ...(SEARCH_KEYS[entity] ? ['searchKey'] : []),
])

const OVERWRITE = perEntity((entity) => {
    // A row that goes by its user's id exists once in each firm that they have been in.
    const { parent, parentsId } = RECORDS[entity]
    const key = parentsId && parent === 'user' ? '"firmId", id' : 'id'
    const columns = WRITTEN[entity].filter((name) => name !== 'id' && name !== 'firmId')
    return sql.raw(`(${key}) do update set ${columns.map((name) => `"${name}" = excluded."${name}"`).join(', ')}`)
})

function valuesOf({ entity, row, stamps }: SettledRow): unknown[] {
    const keyOf = SEARCH_KEYS[entity]
    return [...Object.values(toRecord(entity, row)), JSON.stringify(stamps), ...(keyOf ? [keyOf(row)] : [])]
}

/** The only way to change a firm's rows: it holds the firm's lock, and numbers each change for the feed. */
export class Ledger {
    /** The transaction. */
    readonly db: Db
    readonly firmId: string
    /** The last number given out. */
    position: number

    private constructor(db: Db, firmId: string, position: number) {
        this.db = db
        this.firmId = firmId
        this.position = position
    }

    /** Waits for the firm's other writes. The lock lasts until the transaction ends. */
    static async lock(trx: Db, firmId: string): Promise<Ledger> {
        const { position } = await trx
            .insertInto('feeds')
            .values({ firmId, position: 0 })
            .onConflict((conflict) => conflict.column('firmId').doUpdateSet({ position: sql`feeds.position` }))
            .returning('position')
            .executeTakeFirstOrThrow()
        return new Ledger(trx, firmId, position)
    }

    /** Stores settled rows, setting `seq` on those that changed, and tells colleagues what sharing gave or took. */
    async store(settled: readonly SettledRow[]): Promise<void> {
        await this.refuseTakenIds(settled)
        for (const entity of ENTITIES) {
            const rows = settled.filter((each) => each.entity === entity)
            for (const { row, changed } of rows) if (changed) row.seq = ++this.position
            const made = rows.filter(({ before }) => !before)
            if ((await this.insert(entity, made, sql`do nothing`)) < made.length) throw unknownId('id')
            await this.insert(
                entity,
                rows.filter(({ before }) => before),
                OVERWRITE[entity],
            )
        }
        await this.followSharing(settled.filter(({ before, changed }) => before && changed))
        await this.savePosition()
    }

    /** Puts bare ids in the feed. The caller deletes or hides the rows themselves. */
    async announceRemoval(
        entity: Entity,
        rows: readonly { id: string; ownerId: string }[],
        audience: Audience,
    ): Promise<void> {
        const { firmId } = this
        for (const batch of batchesOf(rows)) {
            const removals = batch.map(({ id, ownerId }) => ({
                firmId,
                seq: ++this.position,
                entity,
                id,
                ownerId,
                audience,
            }))
            await this.db.insertInto('removals').values(removals).execute()
            await this.savePosition()
        }
    }

    /** An id names one thing, so a new row may not take the id of a row of another kind. */
    private async refuseTakenIds(settled: readonly SettledRow[]): Promise<void> {
        const made = settled.filter(({ entity, before }) => !before && OWN_IDS.includes(entity))
        for (const ids of batchesOf(made.map(({ row }) => row.id))) {
            const lookups = OWN_IDS.map(
                (entity) => sql`select id from ${sql.id(entity)} where id in (${sql.join(ids)})`,
            )
            const taken = await sql.join(lookups, sql` union all `).execute(this.db)
            if (taken.rows.length > 0) throw unknownId('id')
        }
    }

    private async savePosition(): Promise<void> {
        await this.db.updateTable('feeds').set({ position: this.position }).where('firmId', '=', this.firmId).execute()
    }

    private async insert(
        entity: Entity,
        rows: readonly SettledRow[],
        onConflict: RawBuilder<unknown>,
    ): Promise<number> {
        let stored = 0
        for (const batch of batchesOf(rows)) {
            const columns = sql.raw(WRITTEN[entity].map((name) => `"${name}"`).join(', '))
            const values = batch.map((each) => sql`(${sql.join(valuesOf(each))})`)
            const result = await sql`insert into ${sql.id(entity)} (${columns}) values ${sql.join(values)}
                on conflict ${onConflict}`.execute(this.db)
            stored += Number(result.numAffectedRows)
        }
        return stored
    }

    private async followSharing(edits: readonly SettledRow[]): Promise<void> {
        const turned = edits.flatMap(({ entity, before, row }) =>
            entity === 'cases' && isShared(before as Case) !== isShared(row as Case) ? (row as Case) : [],
        )
        await this.announceRemoval(
            'cases',
            turned.filter((matter) => !isShared(matter)),
            'colleagues',
        )
        for (const caseIds of batchesOf(turned.filter(isShared).map(({ id }) => id))) {
            for (const part of SHARED_PARTS) {
                const history = this.db.selectFrom(part).select('id').where('caseId', 'in', caseIds)
                await this.renumber(part, await history.execute())
            }
        }
        // Colleagues get a client only as the card on a shared case.
        for (const clientIds of batchesOf(
            edits.filter(({ entity }) => entity === 'clients').map(({ row }) => row.id),
        )) {
            const cases = this.db.selectFrom('cases').select(['id', 'visibility', 'deletedAt'])
            await this.renumber('cases', (await cases.where('clientId', 'in', clientIds).execute()).filter(isShared))
        }
    }

    private async renumber(entity: Entity, rows: readonly { id: string }[]): Promise<void> {
        for (const { id } of rows) {
            await this.db
                .updateTable(entity)
                .set({ seq: ++this.position })
                .where('id', '=', id)
                .execute()
        }
    }
}

/** Runs a write in one transaction under the firm's lock. A member's own request goes through `commitRequest`. */
export function withLedger<T>(db: Db, firmId: string, work: (ledger: Ledger) => Promise<T>): Promise<T> {
    return db.transaction().execute(async (trx) => work(await Ledger.lock(trx, firmId)))
}
