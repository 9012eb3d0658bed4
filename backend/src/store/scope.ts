import type { Case, Entity, Rows } from '@advocate-diary/domain/model'
import { isCasePart, perEntity, RECORDS } from '@advocate-diary/domain/records/table'
import type { Removal } from '@advocate-diary/domain/wire'
import { sql } from 'kysely'
import { COLUMN_NAMES, type DbRecord, toRow } from '../db/columns'
import { batchesOf, type Db } from '../db/tables'
import { type Condition, removalVisibleTo, type Viewer, visibleTo } from './visibility'

export interface Query {
    /** Conditions on the row `r`, all of which must hold. */
    where?: readonly Condition[]
    orderBy?: readonly string[]
    limit?: number
    /** Adds the `stamps` column to each row. */
    stamps?: boolean
}

const SELECTIONS = perEntity((entity) => sql.raw(COLUMN_NAMES[entity].map((name) => `r."${name}"`).join(', ')))

export function column(name: string): Condition {
    return sql`r.${sql.id(name)}`
}

export function oneOf(name: string, values: readonly string[]): Condition {
    return sql`${column(name)} in (${sql.join(values)})`
}

/** Leaves out a deleted row, and one that hangs on a deleted case. */
export function undeleted(entity: Entity): Condition[] {
    const ofCase = sql`(select c."deletedAt" from cases c where c.id = r."caseId") is null`
    return [
        ...('deletedAt' in RECORDS[entity].fields ? [sql`r."deletedAt" is null`] : []),
        ...(isCasePart(entity) ? [ofCase] : []),
    ]
}

// Without `+ 0`, SQLite plans a statement anew each time that its limit is bound.
function clauses(visible: Condition, { where = [], orderBy, limit }: Query): Condition {
    const order = orderBy ? sql` order by ${sql.join(orderBy.map(column))}` : sql``
    return sql`where ${sql.join([visible, ...where], sql` and `)}${order}${limit ? sql` limit ${limit} + 0` : sql``}`
}

/** The database as one member may see it. Routes read through this and build no visibility filter of their own. */
export class Scope {
    readonly db: Db
    readonly viewer: Viewer

    constructor(db: Db, viewer: Viewer) {
        this.db = db
        this.viewer = viewer
    }

    async select<E extends Entity>(entity: E, query: Query = {}): Promise<Rows[E][]> {
        const found = await sql<DbRecord>`select ${SELECTIONS[entity]}${sql.raw(query.stamps ? ', r.stamps' : '')}
            from ${sql.id(entity)} r ${clauses(visibleTo(this.viewer, entity), query)}`.execute(this.db)
        const rows = found.rows.map((record) => toRow(entity, record))
        if (entity === 'cases') await this.addClientCards(rows as Case[])
        return rows
    }

    /** Undefined for a row that is missing, unseen or deleted. */
    async get<E extends Entity>(entity: E, id: string): Promise<Rows[E] | undefined> {
        return (await this.select(entity, { where: [sql`r.id = ${id}`, ...undeleted(entity)] }))[0]
    }

    async removals(query: Query): Promise<(Removal & { seq: number })[]> {
        const found = await sql<Removal & { seq: number }>`select r.entity, r.id, r.seq
            from removals r ${clauses(removalVisibleTo(this.viewer), query)}`.execute(this.db)
        return found.rows
    }

    /** A colleague's case carries its client's name, phone and e-mail, and nothing else of that record. */
    private async addClientCards(cases: readonly Case[]): Promise<void> {
        const theirs = cases.filter(({ ownerId }) => ownerId !== this.viewer.userId)
        const cards = new Map<string | null, Case['clientCard']>()
        for (const ids of batchesOf([...new Set(theirs.flatMap(({ clientId }) => clientId ?? []))])) {
            const clients = this.db
                .selectFrom('clients')
                .select(['id', 'name', 'phone', 'email'])
                .where('id', 'in', ids)
            for (const { id, ...card } of await clients.execute()) cards.set(id, card)
        }
        for (const matter of theirs) matter.clientCard = cards.get(matter.clientId) ?? null
    }
}
