import { survivorOf } from '@advocate-diary/domain/lists/survivor'
import type { Case } from '@advocate-diary/domain/model'
import { byCaseOrder, caseRanker, searchPreparer } from '@advocate-diary/domain/search/caseSearch'
import { z } from 'zod'
import { packCursor, unpackCursor } from '../http/opaque'
import { inBatches } from '../store/inBatches'
import { loadReads } from '../store/loadedRows'
import type { Scope } from '../store/scope'
import type { Condition } from '../store/visibility'

/** One page of the cases that the app's own search would find, in the same order. */
export async function searchPage(
    scope: Scope,
    where: readonly Condition[],
    { q, cursor, limit }: { q: string; cursor?: string; limit: number },
): Promise<{ items: Case[]; nextCursor: string | null }> {
    const start = cursor ? unpackCursor(cursor, z.int().min(0)) : 0
    const lists = await loadReads(scope, { lists: ['court'] })
    const names = new Map<string | null, string>()
    for await (const clients of inBatches(scope, 'clients')) for (const { id, name } of clients) names.set(id, name)
    const prepare = searchPreparer({
        clientName: ({ clientId, clientCard }) => clientCard?.name ?? names.get(clientId),
        court: (id) => survivorOf(id, (each) => lists.get('listItems', each)),
    })
    const rankOf = caseRanker(q)
    // A case that is edited meanwhile is read twice, and counts once.
    const found = new Map<string, { matter: Case; rank: number }>()
    for await (const cases of inBatches(scope, 'cases', where)) {
        for (const matter of cases) {
            const rank = rankOf(prepare(matter))
            if (rank !== undefined) found.set(matter.id, { matter, rank })
        }
    }
    const ordered = [...found.values()].sort((a, b) => a.rank - b.rank || byCaseOrder(a.matter, b.matter))
    const end = start + limit
    return {
        items: ordered.slice(start, end).map(({ matter }) => matter),
        nextCursor: end < ordered.length ? packCursor(end) : null,
    }
}
