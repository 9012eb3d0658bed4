import type { ListItem } from '../model'
import { byListOrder, keeperOf } from './keeper'

export interface ListChoice {
    item: ListItem
    /** The items that were merged into it, whose names still lead to it. */
    merged: ListItem[]
}

/** A list's unmerged items, archived ones too, in list order. One whose adding was undone is not among them. */
export function standingItems(items: readonly ListItem[]): ListItem[] {
    return items.filter((item) => !item.mergedIntoId && !item.undone).sort(byListOrder)
}

/** The standing items, each with those merged into it. */
export function choicesOf(items: readonly ListItem[]): ListChoice[] {
    const byId = new Map(items.map((item) => [item.id, item]))
    const standing = standingItems(items)
    const choices = new Map(standing.map((item): [string, ListChoice] => [item.id, { item, merged: [] }]))
    for (const item of items) {
        const keeper = item.mergedIntoId && !item.undone && keeperOf(item.id, (id) => byId.get(id))
        if (keeper) choices.get(keeper.id)?.merged.push(item)
    }
    return [...choices.values()]
}

/** What a picker offers: the unmerged items that are not archived, in list order. */
export function activeItems(items: readonly ListItem[]): ListItem[] {
    return standingItems(items).filter((item) => !item.archived)
}

export function ownNames({ label, code }: ListItem): string[] {
    return code ? [label, code] : [label]
}

/** Aliases, and all that the merged items were called. */
export function otherNames({ item, merged }: ListChoice): string[] {
    return [...item.aliases, ...merged.flatMap((old) => [...ownNames(old), ...old.aliases])]
}
