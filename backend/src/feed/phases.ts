import type { AnyRow, Entity } from '@advocate-diary/domain/model'
import { followsCase, isCasePart, RECORDS } from '@advocate-diary/domain/records/table'
import { sql } from 'kysely'
import type { Scope } from '../store/scope'
import { type Condition, caseVisibleTo, ownedBy, type Viewer, visibleTo } from '../store/visibility'
import type { FirstSync } from './cursor'

// A first sync sends the rows numbered up to `start` in two phases. A row is current if its case is active and has not
// changed since `start`, and is history otherwise. A case can leave the current set midway but never join it, so a row
// may be sent twice but is never skipped.

/** The column that ties a row to a case, and the case's column that it matches. */
function linkOf(entity: Entity): { row: Condition; matter: Condition } | undefined {
    const { namedByCase } = RECORDS[entity]
    if (namedByCase) return { row: sql`r.id`, matter: sql`c.${sql.id(namedByCase)}` }
    return isCasePart(entity) ? { row: sql`r."caseId"`, matter: sql`c.id` } : undefined
}

// `+ 0` keeps the planner off the feed's index, which would walk every case that the firm has.
function isCurrent({ cutoff, start }: FirstSync): Condition {
    return sql`c."activeUntil" >= ${cutoff} and c.seq + 0 <= ${start}`
}

/** The cases whose rows of this entity the viewer gets. */
function casesFor(viewer: Viewer, entity: Entity): Condition {
    return RECORDS[entity].seenBy === 'caseReaders' ? caseVisibleTo(viewer, 'c') : ownedBy(viewer, 'c')
}

/** The numbers of the rows that belong to the matching cases, found from the cases' side. */
function numbersVia(viewer: Viewer, entity: Entity, matching: Condition, after: number, upTo: number): Condition {
    const cases = sql`from cases c where ${casesFor(viewer, entity)} and ${matching}`
    const link = linkOf(entity)
    if (!link) return sql`select c.seq + 0 as seq ${cases} and c.seq + 0 > ${after} and c.seq + 0 <= ${upTo}`
    return sql`select r.seq from ${sql.id(entity)} r
        where ${link.row} in (select ${link.matter} ${cases}) and r.seq > ${after} and r.seq <= ${upTo}`
}

/** Whether a row is in the phase, found from the row's side. */
function inPhase(entity: Entity, place: FirstSync): Condition {
    const link = linkOf(entity)
    // Unlike `exists`, this stays one lookup a row on PostgreSQL, whatever its statistics say of the firm.
    const current = link
        ? sql`(select 1 from cases c where ${link.matter} = ${link.row} and ${isCurrent(place)} limit 1) is not null`
        : sql`r."activeUntil" >= ${place.cutoff}`
    return place.phase === 'current' ? current : sql`not (${current})`
}

/** Those of the entities that have rows in this phase. */
export function entitiesOf({ phase }: FirstSync, entities: readonly Entity[]): Entity[] {
    return entities.filter((entity) => phase === 'current' || followsCase(entity))
}

export function between(after: number, upTo: number): Condition {
    return sql`r.seq > ${after} and r.seq <= ${upTo}`
}

function walking(entity: Entity, place: FirstSync, upTo: number): Condition[] {
    return [between(place.after, upTo), ...(followsCase(entity) ? [inPhase(entity, place)] : [])]
}

async function gather(scope: Scope, entity: Entity, place: FirstSync, upTo: number, limit: number): Promise<AnyRow[]> {
    const query = numbersVia(scope.viewer, entity, isCurrent(place), place.after, upTo)
    const numbers = (await sql<{ seq: number }>`${query} order by 1 limit ${limit}`.execute(scope.db)).rows.map(
        ({ seq }) => seq,
    )
    const last = numbers.at(-1)
    if (last === undefined) return []
    const rows = await scope.select(entity, { where: [sql`r.seq in (${sql.join(numbers)})`], orderBy: ['seq'] })
    if (numbers.length < limit || rows.length === limit) return rows
    // Some were edited between the two queries, and a short page would end the phase early.
    return [...rows, ...(await gather(scope, entity, { ...place, after: last }, upTo, limit - rows.length))]
}

/** An entity's next rows in the phase, up to the number `upTo`. */
export function phaseRows(
    scope: Scope,
    entity: Entity,
    place: FirstSync,
    upTo: number,
    limit: number,
): Promise<AnyRow[]> {
    const { phase, after, start, remaining = 0 } = place
    // Gathering passes all the remaining current rows for each page, and walking passes the whole feed once. Gathering
    // wins where a few open cases sit among years of closed ones.
    const sparse = phase === 'current' && followsCase(entity) && remaining * (1 + remaining / limit) < start - after
    if (sparse) return gather(scope, entity, place, upTo, limit)
    return scope.select(entity, { where: walking(entity, place, upTo), orderBy: ['seq'], limit })
}

/** How many rows the phase holds, counted in the indexes. */
export async function countPhase(
    { db, viewer }: Scope,
    place: FirstSync,
    entities: readonly Entity[],
): Promise<number> {
    const counts = entitiesOf(place, entities).map((entity) => {
        // A client may have no case at all, so those in history cannot be reached from the cases.
        if (!followsCase(entity) || (RECORDS[entity].namedByCase && place.phase === 'history')) {
            const where = [visibleTo(viewer, entity), ...walking(entity, place, place.start)]
            return sql`(select count(*) from ${sql.id(entity)} r where ${sql.join(where, sql` and `)})`
        }
        const matching = place.phase === 'current' ? isCurrent(place) : sql`not (${isCurrent(place)})`
        return sql`(select count(*) from (${numbersVia(viewer, entity, matching, 0, place.start)}) numbers)`
    })
    const { rows } = await sql<{ total: number }>`select ${sql.join([sql`0`, ...counts], sql` + `)} as total`.execute(
        db,
    )
    return rows[0]?.total ?? 0
}
