import type { Case } from '@advocate-diary/domain/model'
import { byCaseOrder, RANK, rankOf } from '@advocate-diary/domain/search/caseSearch'
import { courtNames, type Links, searchPreparer } from '@advocate-diary/domain/search/keys'
import { type Match, matchesIn, SEARCHED_FIELDS } from '@advocate-diary/domain/search/matches'
import { type Sought, soughtIn } from '@advocate-diary/domain/search/query'
import { sql } from 'kysely'
import { z } from 'zod'
import { packCursor, unpackCursor } from '../http/opaque'
import { inBatches } from '../store/inBatches'
import { type LoadedRows, loadReads } from '../store/loadedRows'
import { oneOf, type Scope } from '../store/scope'
import type { Condition } from '../store/visibility'

interface Ranked {
    matter: Case
    rank: number
}

// More would add little, and each may name every court.
const MOST_TERMS = 3

export const matchedShape = z
    .array(z.object({ field: z.enum(SEARCHED_FIELDS), text: z.string(), similar: z.boolean() }))
    .optional()
    .describe('With `q`: the fields in which it was found')

/** The cases that hold one of these pieces in their own key or their client's. */
function holding(given: readonly string[]): Condition {
    const all = [...new Set(given)].filter(Boolean)
    const pieces = all.filter((piece) => !all.some((other) => other !== piece && piece.includes(other)))
    const inKeyOf = (row: 'r' | 'c'): Condition =>
        sql.join(
            pieces.map((piece) => sql`${sql.raw(row)}."searchKey" like ${`%${piece}%`}`),
            sql` or `,
        )
    return sql`${inKeyOf('r')} or (select ${inKeyOf('c')} from clients c where c.id = r."clientId")`
}

/** Narrows the search in the database. Every case that matches passes, and few others. */
function narrowing({ terms, id }: Sought, lists: LoadedRows): Condition[] {
    const courts = lists.listOf('court').map((court) => ({ id: court.id, names: courtNames(lists, court.id) }))
    return terms.slice(0, MOST_TERMS).map((term) => {
        const courtIds = courts.flatMap((court) => (term.namesCourt(court.names) ? court.id : []))
        const inCourt = courtIds.length > 0 ? sql`${oneOf('courtId', courtIds)} or` : sql``
        const sounds = term.sounds.map((sound) => `|${sound}|`)
        return sql`(${inCourt} ${holding([...term.parts, ...term.wholes, ...sounds, term.id, id])})`
    })
}

async function linksOf(scope: Scope, lists: Links, cases: readonly Case[]): Promise<Links> {
    const clients = await loadReads(scope, { clients: cases.map(({ clientId }) => clientId) })
    return { get: (entity, id) => (entity === 'clients' ? clients : lists).get(entity, id) }
}

/** One page of the cases that the app's own search would find, in the same order. */
export async function searchPage(
    scope: Scope,
    where: readonly Condition[],
    { q, cursor, limit }: { q: string; cursor?: string; limit: number },
): Promise<{ items: (Case & { matched: Match[] })[]; nextCursor: string | null }> {
    const start = cursor ? unpackCursor(cursor, z.int().min(0)) : 0
    const end = start + limit
    const sought = soughtIn(q)
    if (sought.terms.length === 0) return { items: [], nextCursor: null }
    const lists = await loadReads(scope, { lists: ['court', 'complex'] })
    // Only the best are kept, with one more to tell whether a page follows.
    let best: Ranked[] = []
    let links: Links = lists
    // One for all the batches, as it remembers each court and name.
    const prepare = searchPreparer({ get: (entity, id) => links.get(entity, id) })
    for await (const cases of inBatches(scope, 'cases', [...where, ...narrowing(sought, lists)])) {
        links = await linksOf(scope, lists, cases)
        // A case that is edited meanwhile is read twice, and counts once.
        const found = new Map(best.map((one) => [one.matter.id, one]))
        for (const matter of cases) {
            const rank = rankOf(prepare(matter), sought)
            if (rank < RANK.none) found.set(matter.id, { matter, rank })
        }
        best = [...found.values()].sort((a, b) => a.rank - b.rank || byCaseOrder(a.matter, b.matter)).slice(0, end + 1)
    }
    const page = best.slice(start, end).map(({ matter }) => matter)
    links = await linksOf(scope, lists, page)
    return {
        items: page.map((matter) => ({ ...matter, matched: matchesIn(matter, links, sought) })),
        nextCursor: end < best.length ? packCursor(end) : null,
    }
}
