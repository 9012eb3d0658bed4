import type { ListItem } from '../model'
import type { Reader } from '../operations/operation'

/** The item that stands for `id` once merges are followed. */
export function keeperOf(id: string, find: (id: string) => ListItem | undefined): ListItem | undefined {
    let item = find(id)
    if (!item?.mergedIntoId) return item
    // A device midway through a sync can hold two items that point at each other.
    const passed = new Set<string>()
    while (item?.mergedIntoId && !passed.has(item.id)) {
        passed.add(item.id)
        const next = find(item.mergedIntoId)
        if (!next) break
        item = next
    }
    return item
}

/** The item that a stored id stands for. */
export function itemOf(rows: Pick<Reader, 'get'>, id: string | null | undefined): ListItem | undefined {
    return id ? keeperOf(id, (each) => rows.get('listItems', each)) : undefined
}

/** List order. The id breaks ties, so that every device agrees. */
export function byListOrder(a: ListItem, b: ListItem): number {
    return a.order - b.order || (a.id < b.id ? -1 : 1)
}
