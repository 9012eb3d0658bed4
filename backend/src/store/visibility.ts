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

/** The users whose cases no colleague sees, as they have not resumed sharing since a restore. */
export function pausedMembers(firmId: string): RawBuilder<{ userId: string }> {
    return sql`select p."userId" from members p where p."firmId" = ${firmId} and p."sharingPaused" = 1`
}

/** The cases that colleagues see: the domain's `isShared`, unless their owner's sharing is paused. */
export function sharedIn(firmId: string, alias: 'r' | 'c'): Condition {
    const row = sql.raw(alias)
    return sql`(${row}.visibility = 'firm' and ${row}."deletedAt" is null
        and ${row}."ownerId" not in (${pausedMembers(firmId)}))`
}

export function ownedBy({ userId, firmId }: Viewer, alias: 'r' | 'c'): Condition {
    return sql`${sql.raw(alias)}."firmId" = ${firmId} and ${sql.raw(alias)}."ownerId" = ${userId}`
}

export function caseVisibleTo(viewer: Viewer, alias: 'r' | 'c'): Condition {
    if (viewer.status === 'removed') return ownedBy(viewer, alias)
    const row = sql.raw(alias)
    return sql`${row}."firmId" = ${viewer.firmId} and (${row}."ownerId" = ${viewer.userId} or ${sharedIn(viewer.firmId, alias)})`
}

/** The list items whose ids these queries give, with the items that those are merged into and their complexes. */
export function withKeepers(firmId: string, queries: readonly Condition[]): Condition {
    return sql`r.id in (
        with recursive used (id) as (
            ${sql.join(queries, sql` union `)}
            union select case link.name when 'keeper' then l."mergedIntoId" else l."complexId" end
            from used join "listItems" l on l.id = used.id and l."firmId" = ${firmId}
            cross join (select 'keeper' as name union all select 'complex') link)
        select id from used)`
}

/** The list items that the user's own rows need. */
export function labelsOf(viewer: Viewer): Condition {
    const used = ENTITIES.filter(isOwned).flatMap((table) =>
        LIST_LINKS[table].map(
            ([name]) => sql`select c.${sql.id(name)} from ${sql.id(table)} c where ${ownedBy(viewer, 'c')}`,
        ),
    )
    return withKeepers(viewer.firmId, used)
}

/** What a removed member still sees of the rows that the whole firm shares: as they left them, and their labels. */
function keptBy(viewer: Viewer, entity: Entity): Condition {
    if (entity === 'members') return sql`r.id = ${viewer.memberId}`
    const asLeft = sql`r.seq <= ${viewer.memberSeq}`
    return entity === 'listItems' ? sql`(${asLeft} or ${labelsOf(viewer)})` : asLeft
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
                or exists (select 1 from cases c where c.id = r."caseId" and ${sharedIn(viewer.firmId, 'c')}))`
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
