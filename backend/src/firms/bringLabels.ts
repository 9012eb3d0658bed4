import { LIST_KINDS } from '@advocate-diary/domain/model'
import type { Actor } from '@advocate-diary/domain/operations/operation'
import { sql } from 'kysely'
import { batchesOf, type Db } from '../db/tables'
import type { Commit } from '../store/commitRequest'
import { joinLists } from '../store/joinLists'
import type { Ledger } from '../store/ledger'
import { loadReads } from '../store/loadedRows'
import { Scope } from '../store/scope'
import { type Condition, type Viewer, withKeepers } from '../store/visibility'

/** The other firms that the user has left, as they may still see them. */
export async function earlierFirms(db: Db, { userId, firmId }: Omit<Actor, 'now'>): Promise<Scope[]> {
    const places = await db
        .selectFrom('members')
        .select(['id as memberId', 'firmId', 'seq as memberSeq'])
        .where('userId', '=', userId)
        .where('status', '=', 'removed')
        .where('firmId', '<>', firmId)
        .execute()
    return places.map((place) => new Scope(db, { ...place, userId, status: 'removed' }))
}

/** Adds the matching items of an earlier firm to the ledger's, under the same ids. */
export async function bringLabels(ledger: Ledger, from: Scope, matching: Condition, actor: Actor): Promise<void> {
    const items = await from.select('listItems', { where: [matching], orderBy: ['order'] })
    if (items.length === 0) return
    const here = new Scope(ledger.db, { ...actor, status: 'active' } as Viewer & Actor)
    const arrivals = items.map(({ order: _, ...item }) => item)
    const joined = joinLists(arrivals, await loadReads(here, { lists: LIST_KINDS }), actor)
    await ledger.storeCopies(joined.filter(({ before }) => !before))
    await ledger.store(joined.filter(({ before }) => before))
}

/** For an edit that was queued in an earlier firm, and names items that only that firm has. False if there is none. */
export async function bringNamedLabels({ ledger, scope, actor }: Commit, ids: readonly string[]): Promise<boolean> {
    if (ids.length === 0 || scope.viewer.status !== 'active') return false
    const firms = await earlierFirms(ledger.db, actor)
    for (const from of firms) {
        for (const batch of batchesOf(ids)) {
            const named = sql`select id from "listItems" where id in (${sql.join(batch)})`
            await bringLabels(ledger, from, withKeepers(from.viewer.firmId, [named]), actor)
        }
    }
    return firms.length > 0
}
