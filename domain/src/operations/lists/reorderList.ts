import { LIMITS } from '../../limits'
import { byListOrder, itemOf } from '../../lists/keeper'
import { defineOperation, update } from '../operation'
import { checkListLink } from './checks'

export const reorderList = defineOperation({
    name: 'reorderList',
    summary: 'Put a list in this order. Items that are not named follow, in the order that they had',
    method: 'POST',
    path: '/list-items/reorder',
    input: (s) => s.z.object({ kind: s.listKind, ids: s.many(s.id, LIMITS.listItems), updatedAt: s.updatedAt }),
    reads: ({ kind }) => ({ lists: [kind] }),
    apply({ kind, ids }, rows) {
        for (const id of ids) checkListLink(rows, kind, id, 'ids')
        // An item merged in the meantime gives its place to its keeper, unless that has a place of its own.
        const named = new Set(ids)
        const placed = ids.flatMap((id) => {
            const keeper = itemOf(rows, id)
            return keeper && !named.has(keeper.id) ? [keeper.id, id] : id
        })
        const all = [...rows.listOf(kind)].sort(byListOrder).map(({ id }) => id)
        // Every item is stamped, so of two reorders at once the later wins whole.
        return [...new Set([...placed, ...all])].map((id, order) => update('listItems', id, { order }))
    },
})
