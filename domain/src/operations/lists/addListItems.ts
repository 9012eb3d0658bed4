import { LIMITS } from '../../limits'
import { Holders } from '../../lists/holders'
import type { ListDraft, ListItem, ListKind } from '../../model'
import { unknownId } from '../../refusal'
import { create, defineOperation, force, type Reader, type Write } from '../operation'

type Addition = ListDraft & Pick<ListItem, 'id'> & Partial<Pick<ListItem, 'order' | 'archived' | 'complexId'>>

export function lastOrderIn(items: readonly ListItem[]): number {
    return items.reduce((last, item) => Math.max(last, item.order), -1)
}

/**
 * A taken label never fails, as an offline device may have cases on the new id: it is stored as merged. With
 * `adopt`, as in an import, a court of the same label that has no complex is taken for the new one, and put into its complex.
 */
export function additionWrites(
    kind: ListKind,
    additions: readonly Addition[],
    rows: Reader,
    { adopt = false } = {},
): Write[] {
    const items = rows.listOf(kind)
    const holders = new Holders(rows, items)
    const handled = new Set<string>()
    const writes: Write[] = []
    let lastOrder = lastOrderIn(items)

    function adopted({ label, complexId }: Addition): ListItem | undefined {
        const court = holders.unplaced(label)
        if (!court || !complexId || handled.has(court.id) || holders.of({ ...court, complexId })) return undefined
        handled.add(court.id)
        writes.push(force('listItems', court.id, { complexId }))
        for (const name of [label, court.label]) holders.add({ ...court, label: name, complexId })
        return court
    }

    for (const addition of additions) {
        const { id, order = ++lastOrder } = addition
        const existing = rows.get('listItems', id)
        if (existing && existing.kind !== kind) throw unknownId('id')
        if (existing || handled.has(id)) continue
        handled.add(id)
        const holder = holders.of(addition) ?? (adopt ? adopted(addition) : undefined)
        const merge = { mergedIntoId: holder?.id, mergedOnAdd: Boolean(holder) }
        const write = create('listItems', id, { ...addition, kind, order, ...merge })
        writes.push(write)
        if (!holder) holders.add({ ...write.fields, id } as ListItem)
        else if (holder.archived && !addition.archived) writes.push(force('listItems', holder.id, { archived: false }))
    }
    return writes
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
    reads: ({ kind, items }) => ({ lists: [kind, 'complex'], listItems: items.map(({ id }) => id) }),
    apply: ({ kind, items }, rows) => additionWrites(kind, items, rows),
})
