import type { ListItem } from '../model'

/** The item that stands for `id` once merges are followed. */
export function survivorOf(id: string, itemOf: (id: string) => ListItem | undefined): ListItem | undefined {
    let item = itemOf(id)
    // A device midway through a sync can hold two items that point at each other.
    const passed = new Set<string>()
    while (item?.mergedIntoId && !passed.has(item.id)) {
        passed.add(item.id)
        const next = itemOf(item.mergedIntoId)
        if (!next) break
        item = next
    }
    return item
}

/** List order. The id breaks ties, so that every device agrees. */
export function byListOrder(a: ListItem, b: ListItem): number {
    return a.order - b.order || (a.id < b.id ? -1 : 1)
}
