import { randomUUID } from 'node:crypto'
import { isDerivedId } from '@advocate-diary/domain/hearings/otherDates'
import type { Entity, Hearing } from '@advocate-diary/domain/model'
import type { SettledRow } from '@advocate-diary/domain/operations/settle'
import { ENTITIES, RECORDS } from '@advocate-diary/domain/records/table'
import { unknownId } from '@advocate-diary/domain/refusal'
import { sql } from 'kysely'
import { newsOf } from '../db/news'
import { type Audience, batchesOf, type Db, type Revision } from '../db/tables'
import { editedFields } from './editedFields'
import { followSharing } from './followSharing'
import type { Condition } from './visibility'
import { insertRows, overwriteRows } from './writeRows'

const OWN_IDS = ENTITIES.filter((entity) => !RECORDS[entity].parentsId)

/** `updatedAt` rises with every change, whatever any clock says, so the later of two copies of a row is the newer. */
function advanceVersion({ before, row }: SettledRow): void {
    const least = before ? Date.parse(before.updatedAt) + 1 : 0
    if (before && Date.parse(row.updatedAt) < least) row.updatedAt = new Date(least).toISOString()
}

/** The only way to change a firm's rows: it holds the firm's lock, and numbers each change for the feed. */
export class Ledger {
    /** The transaction. */
    readonly db: Db
    readonly firmId: string
    /** The last number given out. */
    position: number
    /** Whose waiting requests hear of the commit: the firm's, and those of any address added. */
    readonly topics: Set<string>
    private readonly lockedAt: number
    private readonly numbered = new Set<Entity>()

    constructor(db: Db, firmId: string, position: number) {
        this.db = db
        this.firmId = firmId
        this.position = position
        this.lockedAt = position
        this.topics = new Set([firmId])
    }

    /** Stores settled rows, setting `seq` on those that changed, and tells colleagues what sharing gave or took. */
    async store(settled: readonly SettledRow[]): Promise<void> {
        const made = settled.filter(({ entity, before }) => !before && OWN_IDS.includes(entity))
        const ids = new Set(made.map(({ row }) => row.id))
        // A derived id is no caller's choice, so a row of another kind that was put back under it must not block it.
        if ((await this.takenIds([...ids].filter((id) => !isDerivedId(id)))).length > 0) throw unknownId('id')
        await this.write(settled, (change) => {
            const { entity, before, row } = change
            if (before) return { fields: editedFields(change).join(), version: before.updatedAt }
            const isAddedToCase = entity === 'hearings' && !ids.has((row as Hearing).caseId)
            return isAddedToCase ? { fields: 'id', version: row.updatedAt } : undefined
        })
    }

    /** As `store`, for rows that are no edits but copies, from a device or another firm. The caller checks their ids. */
    storeCopies(settled: readonly SettledRow[]): Promise<void> {
        return this.write(settled, ({ before, row }) => before && { fields: null, version: row.updatedAt })
    }

    /** The rows of any kind and firm that have one of these ids. An id names one thing. */
    async takenIds(ids: readonly string[]): Promise<{ entity: Entity; id: string }[]> {
        const taken = []
        for (const batch of batchesOf(ids)) {
            const lookups = OWN_IDS.map(
                (entity) => `select '${entity}' as entity, w.id from wanted w
                    where (select 1 from "${entity}" r where r.id = w.id limit 1) is not null`,
            )
            const found = await sql<{ entity: Entity; id: string }>`
                with wanted (id) as (values (${sql.join(batch, sql`), (`)}))
                ${sql.raw(lookups.join(' union all '))}`.execute(this.db)
            taken.push(...found.rows)
        }
        return taken
    }

    /** Puts bare ids in the feed. The caller deletes or hides the rows themselves. */
    async announceRemoval(
        entity: Entity,
        rows: readonly { id: string; ownerId: string }[],
        audience: Audience,
    ): Promise<void> {
        const { firmId } = this
        const removals = rows.map(({ id, ownerId }) => ({
            firmId,
            seq: ++this.position,
            entity,
            id,
            ownerId,
            audience,
        }))
        for (const batch of batchesOf(removals)) await this.db.insertInto('removals').values(batch).execute()
    }

    /** Puts the matching rows `r` in this firm's feed, unchanged and in their order, whichever firm had them. */
    async renumber(entity: Entity, matching: Condition): Promise<void> {
        const table = sql.id(entity)
        const { numAffectedRows } = await sql`
            update ${table} set "firmId" = ${this.firmId}, seq = cast(${this.position} as bigint) + n.place
            from (select r.id, row_number() over (order by r.seq) as place from ${table} r where ${matching}) n
            where ${table}.id = n.id`.execute(this.db)
        this.position += Number(numAffectedRows)
        this.numbered.add(entity)
    }

    /** Gives the commit a random mark, by which a cursor proves its history. False if the feed has not moved. */
    async seal(): Promise<boolean> {
        const { db, firmId, position } = this
        if (position === this.lockedAt) return false
        const mark = randomUUID().slice(-12)
        await db.updateTable('feeds').set({ position, mark }).where('firmId', '=', firmId).execute()
        await db
            .insertInto('commits')
            .values({ firmId, position, mark, entities: [...this.numbered].join() })
            .execute()
        return true
    }

    private async write(
        settled: readonly SettledRow[],
        revisionOf: (change: SettledRow) => Pick<Revision, 'fields' | 'version'> | undefined,
    ): Promise<void> {
        const { db, firmId } = this
        const revisions: Revision[] = []
        for (const entity of ENTITIES) {
            const rows = settled.filter((each) => each.entity === entity)
            for (const change of rows.filter(({ changed }) => changed)) {
                const seq = ++this.position
                const revision = revisionOf(change)
                const replaced = change.before?.updatedAt ?? null
                if (revision) revisions.push({ firmId, id: change.row.id, seq, entity, replaced, ...revision })
                change.row.seq = seq
                this.numbered.add(entity)
                advanceVersion(change)
            }
            const made = rows.filter(({ before }) => !before)
            if ((await insertRows(db, entity, made)) < made.length) throw unknownId('id')
            await overwriteRows(
                db,
                entity,
                rows.filter(({ before }) => before),
            )
        }
        for (const batch of batchesOf(revisions)) await db.insertInto('revisions').values(batch).execute()
        await followSharing(
            this,
            settled.filter(({ before, changed }) => before && changed),
        )
    }
}

/** Waits for the firm's other writes. The lock lasts until the transaction ends. */
export type LockFirm = (firmId: string) => Promise<Ledger>

async function lockFirm(trx: Db, firmId: string): Promise<Ledger> {
    const { position } = await trx
        .insertInto('feeds')
        .values({ firmId, position: 0 })
        .onConflict((conflict) => conflict.column('firmId').doUpdateSet({ position: sql`feeds.position` }))
        .returning('position')
        .executeTakeFirstOrThrow()
    return new Ledger(trx, firmId, position)
}

/** Runs a write to several firms in one transaction. Lock them in the order of their ids. */
export async function withLedgers<T>(db: Db, work: (lock: LockFirm, trx: Db) => Promise<T>): Promise<T> {
    const topics: string[] = []
    const done = await db.transaction().execute(async (trx) => {
        const ledgers = new Map<string, Ledger>()
        const result = await work(async (firmId) => {
            const ledger = ledgers.get(firmId) ?? (await lockFirm(trx, firmId))
            ledgers.set(firmId, ledger)
            return ledger
        }, trx)
        for (const ledger of ledgers.values()) if (await ledger.seal()) topics.push(...ledger.topics)
        return result
    })
    for (const topic of topics) await newsOf(db).publish(topic)
    return done
}

/** Runs a write in one transaction under the firm's lock. A member's own request goes through `commitRequest`. */
export function withLedger<T>(db: Db, firmId: string, work: (ledger: Ledger) => Promise<T>): Promise<T> {
    return withLedgers(db, async (lock) => work(await lock(firmId)))
}
