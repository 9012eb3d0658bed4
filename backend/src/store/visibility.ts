import type { Entity } from '@advocate-diary/domain/model'
import { ENTITIES, isOwned, LIST_LINKS, RECORDS } from '@advocate-diary/domain/records/table'
import { type RawBuilder, sql } from 'kysely'

// The one rule for who sees what. In every condition the row is `r`, and a case that it hangs on is `c`.

export type Condition = RawBuilder<unknown>

export interface Viewer {
    userId: string
    firmId: string
    memberId: string
    status: 'active' | 'removed'
    /** The feed number of the member's own row: for a removed member, the moment of removal. */
    memberSeq: number
}

/** The domain's `isShared`, in SQL. */
function shared(alias: 'r' | 'c'): Condition {
    return sql.raw(`(${alias}.visibility = 'firm' and ${alias}."deletedAt" is null)`)
}

export function ownedBy({ userId, firmId }: Viewer, alias: 'r' | 'c'): Condition {
    return sql`${sql.raw(alias)}."firmId" = ${firmId} and ${sql.raw(alias)}."ownerId" = ${userId}`
}

export function caseVisibleTo(viewer: Viewer, alias: 'r' | 'c'): Condition {
    if (viewer.status === 'removed') return ownedBy(viewer, alias)
    const row = sql.raw(alias)
    return sql`${row}."firmId" = ${viewer.firmId} and (${row}."ownerId" = ${viewer.userId} or ${shared(alias)})`
}

/** A removed member keeps the lists as they left them, and whichever items label their own cases. */
function listItemKeptBy(viewer: Viewer): Condition {
    const used = ENTITIES.filter(isOwned).flatMap((table) =>
        LIST_LINKS[table].map(
            ([name]) => sql`select c.${sql.id(name)} from ${sql.id(table)} c where ${ownedBy(viewer, 'c')}`,
        ),
    )
    return sql`(r.seq <= ${viewer.memberSeq} or r.id in (
        with recursive used (id) as (
            ${sql.join(used, sql` union `)}
            union select l."mergedIntoId" from "listItems" l join used on used.id = l.id)
        select id from used))`
}

/** What a removed member still sees of the rows that the whole firm shares. */
function keptBy(viewer: Viewer, entity: Entity): Condition {
    if (entity === 'members') return sql`r.id = ${viewer.memberId}`
    return entity === 'listItems' ? listItemKeptBy(viewer) : sql`r.seq <= ${viewer.memberSeq}`
}

/** The rows of an entity that the viewer may see, their own deleted ones included. */
export function visibleTo(viewer: Viewer, entity: Entity): Condition {
    const { parent, seenBy } = RECORDS[entity]
    const inFirm = sql`r."firmId" = ${viewer.firmId}`
    const active = viewer.status === 'active'
    switch (seenBy) {
        case 'firm':
            if (parent === 'none') return sql`r.id = ${viewer.firmId}`
            return active ? inFirm : sql`${inFirm} and ${keptBy(viewer, entity)}`
        case 'caseReaders':
            if (parent !== 'case' || !active) return caseVisibleTo(viewer, 'r')
            return sql`${inFirm} and (r."ownerId" = ${viewer.userId}
                or exists (select 1 from cases c where c.id = r."caseId" and ${shared('c')}))`
        case 'owner':
            return ownedBy(viewer, 'r')
    }
}

/** The bare ids that the viewer is told to drop. */
export function removalVisibleTo({ userId, firmId, status }: Viewer): Condition {
    const own = sql`r.audience = 'owner' and r."ownerId" = ${userId}`
    const others = sql`r.audience = 'colleagues' and r."ownerId" <> ${userId}`
    return sql`r."firmId" = ${firmId} and (${status === 'active' ? sql`${own} or ${others}` : own})`
}
