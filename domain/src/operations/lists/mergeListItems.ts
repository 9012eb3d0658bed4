import { LIMITS } from '../../limits'
import { blanksFilled } from '../../lists/blanks'
import { standingItems } from '../../lists/choices'
import { itemOf } from '../../lists/keeper'
import type { ListItem } from '../../model'
import { COURT_LISTS } from '../../records/listKinds'
import { defineOperation, named, type Reader, update, type Write } from '../operation'
import { checkListLink, uniqueKey } from './checks'

/** An item's id, and those that its merges lead through. */
function chainFrom(first: string, rows: Reader): Set<string> {
    const chain = new Set([first])
    for (const id of chain) chain.add(rows.get('listItems', id)?.mergedIntoId ?? id)
    return chain
}

/** The complex that a court without one takes from those merged into it, unless another court has its label there. */
function inheritedComplex(keeper: ListItem, merged: readonly ListItem[], rows: Reader): string | undefined {
    const complexId = merged.find((court) => court.complexId)?.complexId
    if (keeper.complexId || !complexId) return undefined
    const key = uniqueKey(rows, { ...keeper, complexId })
    const rival = standingItems(rows.listOf('court')).find((court) => uniqueKey(rows, court) === key)
    return !rival || merged.some(({ id }) => id === rival.id) ? complexId : undefined
}

/** Points items at another of their list, whose blanks they fill. A merge that would close a loop writes nothing. */
export function mergeWrites(items: readonly ListItem[], intoId: string, rows: Reader): Write[] {
    for (const { kind } of items) checkListLink(rows, kind, intoId, 'mergedIntoId')
    const chain = chainFrom(intoId, rows)
    const merged = items.filter(({ id }) => !chain.has(id))
    const keeper = itemOf(rows, intoId)
    if (!keeper || merged.length === 0) return []
    return [
        ...merged.map(({ id }) => update('listItems', id, { mergedIntoId: intoId, mergedOnAdd: false })),
        update('listItems', keeper.id, {
            ...blanksFilled(keeper, merged),
            complexId: inheritedComplex(keeper, merged, rows),
            // An item in use must not leave the pickers by being merged into an archived one.
            archived: keeper.archived && merged.some((item) => !item.archived) ? false : undefined,
        }),
    ]
}

export const mergeListItems = defineOperation({
    name: 'mergeListItems',
    summary: 'Merge items into another of their list, whose blank code, note and group they fill',
    method: 'POST',
    path: '/list-items/merge',
    input: (s) => s.z.object({ ids: s.many(s.id, LIMITS.listItems), mergedIntoId: s.id, updatedAt: s.updatedAt }),
    reads: ({ ids, mergedIntoId }) => ({ listsOf: [mergedIntoId], listItems: ids, lists: COURT_LISTS }),
    apply: ({ ids, mergedIntoId }, rows, actor) =>
        mergeWrites(
            ids.map((id) => named(rows, 'listItems', id, actor, 'ids')),
            mergedIntoId,
            rows,
        ),
})
