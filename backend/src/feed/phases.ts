import type { Entity } from '@advocate-diary/domain/model'
import { sql } from 'kysely'
import { ENTITIES, hasColumn } from '../db/columns'
import type { Scope } from '../store/scope'
import { type Condition, caseVisibleTo, ownedBy, type Viewer, visibleTo } from '../store/visibility'
import type { FirstSync } from './cursor'

// A first sync sends the rows numbered up to `start` in two phases. A row is current if its case is active and has not
// changed since `start`, and is history otherwise. A case can leave the current set midway but never join it, so a row
// may be sent twice but is never skipped.

/** The column that ties a row to a case, and the case's column that it matches. */
function linkOf(entity: Entity): { row: Condition; matter: Condition } | undefined {
    if (entity === 'clients') return { row: sql`r.id`, matter: sql`c."clientId"` }
    return hasColumn(entity, 'caseId') ? { row: sql`r."caseId"`, matter: sql`c.id` } : undefined
}

/** Whether the entity is sent whole at the start: the firm, its members and lists, and the settings. */
function comesFirst(entity: Entity): boolean {
    return entity !== 'cases' && !linkOf(entity)
}

// `+ 0` keeps the planner off the feed's index, which would walk every case that the firm has.
function isCurrent({ cutoff, start }: FirstSync): Condition {
    return sql`c."activeUntil" >= ${cutoff} and c.seq + 0 <= ${start}`
}

/** The cases whose rows of this entity the viewer gets. */
function casesFor(viewer: Viewer, entity: Entity): Condition {
    return entity === 'cases' || entity === 'hearings' ? caseVisibleTo(viewer, 'c') : ownedBy(viewer, 'c')
}

/** The numbers of the rows that belong to the matching cases, found from the cases' side. */
function numbersVia(viewer: Viewer, entity: Entity, matching: Condition, after: number, upTo: number): Condition {
    const cases = sql`from cases c where ${casesFor(viewer, entity)} and ${matching}`
    const link = linkOf(entity)
    if (!link) return sql`select c.seq ${cases} and c.seq + 0 > ${after} and c.seq + 0 <= ${upTo}`
    return sql`select r.seq from ${sql.id(entity)} r
        where ${link.row} in (select ${link.matter} ${cases}) and r.seq > ${after} and r.seq <= ${upTo}`
}

/** Whether a row is in the phase, found from the row's side. */
function inPhase(entity: Entity, place: FirstSync): Condition {
    const link = linkOf(entity)
    const current = link
        ? sql`exists (select 1 from cases c where ${link.matter} = ${link.row} and ${isCurrent(place)})`
        : sql`r."activeUntil" >= ${place.cutoff}`
    return place.phase === 'current' ? current : sql`not (${current})`
}

export function entitiesOf({ phase }: FirstSync): Entity[] {
    return ENTITIES.filter((entity) => phase === 'current' || !comesFirst(entity))
}

export function between(after: number, upTo: number): Condition {
    return sql`r.seq > ${after} and r.seq <= ${upTo}`
}

/** What picks an entity's rows for the next page of a phase, up to the number `upTo`. */
export function phaseConditions(
    viewer: Viewer,
    entity: Entity,
    place: FirstSync,
    upTo: number,
    limit: number,
): Condition[] {
    const { after, start, remaining = 0 } = place
    if (comesFirst(entity)) return [between(after, upTo)]
    // Gathering reads all the remaining current rows for each page, and walking reads the whole feed once. Gathering
    // wins where a few open cases sit among years of closed ones.
    const gather = place.phase === 'current' && remaining * (remaining / limit) < 2 * (start - after)
    if (gather) return [sql`r.seq in (${numbersVia(viewer, entity, isCurrent(place), after, upTo)})`]
    return [between(after, upTo), inPhase(entity, place)]
}

/** How many rows the phase holds, counted in the indexes. */
export async function countPhase({ db, viewer }: Scope, place: FirstSync): Promise<number> {
    const counts = entitiesOf(place).map((entity) => {
        // A client may have no case at all, so those in history cannot be reached from the cases.
        if (comesFirst(entity) || (entity === 'clients' && place.phase === 'history')) {
            const where = [visibleTo(viewer, entity), ...phaseConditions(viewer, entity, place, place.start, 1)]
            return sql`(select count(*) from ${sql.id(entity)} r where ${sql.join(where, sql` and `)})`
        }
        const matching = place.phase === 'current' ? isCurrent(place) : sql`not (${isCurrent(place)})`
        return sql`(select count(*) from (${numbersVia(viewer, entity, matching, 0, place.start)}) numbers)`
    })
    const { rows } = await sql<{ total: number }>`select ${sql.join(counts, sql` + `)} as total`.execute(db)
    return rows[0]?.total ?? 0
}
