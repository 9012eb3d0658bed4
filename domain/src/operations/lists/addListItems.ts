import { LIMITS } from '../../limits'
import { itemOf } from '../../lists/keeper'
import type { ListDraft, ListItem, ListKind } from '../../model'
import { unknownId } from '../../refusal'
import { labelKey } from '../../text/labelKey'
import { create, defineOperation, force, type Reader, type Write } from '../operation'

type Addition = ListDraft & { id: string; order?: number; archived?: boolean }
type Holder = Pick<ListItem, 'id' | 'archived'>

/** Who answers to each label: its item, or the keeper of an item that was merged. */
function holdersOf(items: readonly ListItem[], rows: Reader): Map<string, Holder> {
    const holders = new Map<string, Holder>()
    for (const item of items) {
        const key = labelKey(item.label)
        if (item.mergedIntoId && holders.has(key)) continue
        holders.set(key, itemOf(rows, item.id) ?? item)
    }
    return holders
}

/** A taken label never fails, as an offline device may have cases on the new id: it is stored as merged. */
export function additionWrites(kind: ListKind, additions: readonly Addition[], rows: Reader): Write[] {
    const items = rows.listOf(kind)
    const holders = holdersOf(items, rows)
    const made = new Set<string>()
    let lastOrder = items.reduce((last, item) => Math.max(last, item.order), -1)
    return additions.flatMap(({ id, label, code = null, note = null, group = null, aliases = [], ...place }) => {
        const existing = rows.get('listItems', id)
        if (existing && existing.kind !== kind) throw unknownId('id')
        if (existing || made.has(id)) return []
        made.add(id)
        const { order = ++lastOrder, archived = false } = place
        const holder = holders.get(labelKey(label))
        if (!holder) holders.set(labelKey(label), { id, archived })
        const merge = { mergedIntoId: holder?.id ?? null, mergedOnAdd: Boolean(holder) }
        const write = create('listItems', id, { kind, label, code, note, group, aliases, order, archived, ...merge })
        return holder?.archived && !archived ? [write, force('listItems', holder.id, { archived: false })] : [write]
    })
}

export const addListItems = defineOperation({
    name: 'addListItems',
    summary: 'Add many items to the end of a list',
    method: 'POST',
    path: '/list-items/batch',
    input: (s) =>
        s.z.object({
            kind: s.listKind,
            items: s.many(
                s.listItemFields.partial().extend({ id: s.newId, label: s.listItemFields.shape.label }),
                LIMITS.listItems,
            ),
            updatedAt: s.updatedAt,
        }),
    reads: ({ kind, items }) => ({ lists: [kind], listItems: items.map(({ id }) => id) }),
    apply: ({ kind, items }, rows) => additionWrites(kind, items, rows),
})
