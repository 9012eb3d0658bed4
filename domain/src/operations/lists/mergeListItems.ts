import { LIMITS } from '../../limits'
import { itemOf } from '../../lists/keeper'
import type { ListItem } from '../../model'
import { COURT_LISTS } from '../../records/listKinds'
import { defineOperation, named, type Reader, update, type Write } from '../operation'
import { checkListLink } from './checks'

/** Points `item` at another of its list. A merge that would close a loop writes nothing. */
export function mergeWrites(item: ListItem, intoId: string, rows: Reader): Write[] {
    checkListLink(rows, item.kind, intoId, 'mergedIntoId')
    const passed = new Set<string>()
    for (
        let id: string | null | undefined = intoId;
        id && !passed.has(id);
        id = rows.get('listItems', id)?.mergedIntoId
    ) {
        if (id === item.id) return []
        passed.add(id)
    }
    const merge = update('listItems', item.id, { mergedIntoId: intoId, mergedOnAdd: false })
    const keeper = itemOf(rows, intoId)
    // An item in use must not leave the pickers by being merged into an archived one.
    return keeper?.archived && !item.archived ? [merge, update('listItems', keeper.id, { archived: false })] : [merge]
}

export const mergeListItems = defineOperation({
    name: 'mergeListItems',
    summary: 'Merge items into another of their list',
    method: 'POST',
    path: '/list-items/merge',
    input: (s) => s.z.object({ ids: s.many(s.id, LIMITS.listItems), mergedIntoId: s.id, updatedAt: s.updatedAt }),
    reads: ({ ids, mergedIntoId }) => ({ listsOf: [mergedIntoId], listItems: ids, lists: COURT_LISTS }),
    apply: ({ ids, mergedIntoId }, rows, actor) =>
        ids.flatMap((id) => mergeWrites(named(rows, 'listItems', id, actor, 'ids'), mergedIntoId, rows)),
})
