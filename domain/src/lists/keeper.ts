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

/** The complex that a court stands in, through merges. */
export function complexOf(
    rows: Pick<Reader, 'get'>,
    court: { complexId?: string | null } | undefined,
): ListItem | undefined {
    return itemOf(rows, court?.complexId)
}

/** The same as an id, which also serves for a complex that is about to be added. */
export function complexIdOf(rows: Pick<Reader, 'get'>, court: { complexId?: string | null }): string | null {
    return complexOf(rows, court)?.id ?? court.complexId ?? null
}

/** The day's order: the complexes', and within one the courts' own. Courts without a complex come last. */
export function byCourtOrder(rows: Pick<Reader, 'get'>): (a: ListItem, b: ListItem) => number {
    return (a, b) => {
        const [first, second] = [complexOf(rows, a), complexOf(rows, b)]
        if (first?.id === second?.id) return byListOrder(a, b)
        return first && second ? byListOrder(first, second) : first ? -1 : 1
    }
}

/** Loose items, looked up as a diary's rows are. */
export function readerOf(items: readonly ListItem[]): Pick<Reader, 'get'> {
    const byId = new Map(items.map((item) => [item.id, item]))
    return { get: ((_, id) => byId.get(id)) as Reader['get'] }
}
