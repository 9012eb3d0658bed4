import { clientOf } from '@advocate-diary/domain/caseRules'
import { itemOf } from '@advocate-diary/domain/lists/keeper'
import type { Case, ListItem } from '@advocate-diary/domain/model'
import {
    byCaseOrder,
    caseRanker,
    courtKey,
    searchPreparer,
    termsSought,
} from '@advocate-diary/domain/search/caseSearch'
import { sql } from 'kysely'
import { z } from 'zod'
import { packCursor, unpackCursor } from '../http/opaque'
import { inBatches } from '../store/inBatches'
import { loadReads } from '../store/loadedRows'
import type { Scope } from '../store/scope'
import { oneOf } from '../store/scope'
import type { Condition } from '../store/visibility'

interface Found {
    matter: Case
    rank: number
}

// More would add little, and each may name every court.
const MOST_TERMS = 3

/** Narrows the search in the database, to cases that hold the term in their own key, their client's or their court's. */
function holding(term: string, courtIds: readonly string[]): Condition {
    const part = `%${term}%`
    const inCourt = courtIds.length > 0 ? sql`or ${oneOf('courtId', courtIds)}` : sql``
    return sql`(r."searchKey" like ${part} ${inCourt}
    or (select c."searchKey" from clients c where c.id = r."clientId") like ${part})`
}

/** One page of the cases that the app's own search would find, in the same order. */
export async function searchPage(
    scope: Scope,
    where: readonly Condition[],
    { q, cursor, limit }: { q: string; cursor?: string; limit: number },
): Promise<{ items: Case[]; nextCursor: string | null }> {
    const start = cursor ? unpackCursor(cursor, z.int().min(0)) : 0
    const lists = await loadReads(scope, { lists: ['court'] })
    const court = (id: string): ListItem | undefined => itemOf(lists, id)
    const courts = lists.listOf('court').map(({ id }) => ({ id, key: courtKey(court(id)) }))
    const narrowed = termsSought(q)
        .slice(0, MOST_TERMS)
        .map((term) =>
            holding(
                term,
                courts.flatMap(({ id, key }) => (key.includes(term) ? id : [])),
            ),
        )
    const rankOf = caseRanker(q)
    const end = start + limit
    // Only the best are kept, with one more to tell whether a page follows.
    let best: Found[] = []
    for await (const cases of inBatches(scope, 'cases', [...where, ...narrowed])) {
        const links = await loadReads(scope, { clients: cases.map(({ clientId }) => clientId) })
        const prepare = searchPreparer({ clientName: (matter) => clientOf(links, matter)?.name, court })
        // A case that is edited meanwhile is read twice, and counts once.
        const found = new Map(best.map((one) => [one.matter.id, one]))
        for (const matter of cases) {
            const rank = rankOf(prepare(matter))
            if (rank !== undefined) found.set(matter.id, { matter, rank })
        }
        best = [...found.values()].sort((a, b) => a.rank - b.rank || byCaseOrder(a.matter, b.matter)).slice(0, end + 1)
    }
    return {
        items: best.slice(start, end).map(({ matter }) => matter),
        nextCursor: end < best.length ? packCursor(end) : null,
    }
}
