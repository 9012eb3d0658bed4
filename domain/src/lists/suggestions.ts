import type { ListItem } from '../model'
import { labelKey } from '../text/labelKey'
import { activeItems } from './choices'
import { keeperOf } from './keeper'

export interface NextQuestion {
    /** The whole list of stages, or of purposes. */
    items: readonly ListItem[]
    /** For each of the user's cases of this type, the ids at its hearings, oldest first. */
    histories: Iterable<readonly (string | null)[]>
    currentId: string | null
    /** The group of the case's type. */
    group?: string | null
}

const MOST_SUGGESTED = 3

/** A group that no item has, such as "family" among civil and criminal stages, rules nothing out. */
function groupTest(items: readonly ListItem[], group: string | null): (item: ListItem) => boolean {
    const key = labelKey(group ?? '')
    if (!key || key === 'all' || !items.some((item) => labelKey(item.group ?? '') === key)) return () => true
    return (item) => [key, 'all', ''].includes(labelKey(item.group ?? ''))
}

/** The same items, with those that belong to another group moved to the end. */
export function rankByGroup(items: readonly ListItem[], group: string | null): ListItem[] {
    const fits = groupTest(items, group)
    return [...items.filter(fits), ...items.filter((item) => !fits(item))]
}

/** Up to three active items, never the current one: what most often followed it, and then what follows in the list. */
export function suggestNext({ items, histories, currentId, group = null }: NextQuestion): ListItem[] {
    const byId = new Map(items.map((item) => [item.id, item]))
    const standing = (id: string | null): ListItem | undefined => (id ? keeperOf(id, (to) => byId.get(to)) : undefined)
    const current = standing(currentId)
    const counts = new Map<ListItem, number>()
    for (const history of histories) {
        let before: ListItem | undefined
        for (const item of history.map(standing)) {
            if (item && before === current) counts.set(item, (counts.get(item) ?? 0) + 1)
            before = item ?? before
        }
    }
    const others = activeItems(items).filter((item) => item !== current)
    const usual = others.filter((item) => counts.has(item)).sort((a, b) => (counts.get(b) ?? 0) - (counts.get(a) ?? 0))
    const fits = groupTest(items, group)
    const later = others.filter((item) => !current || item.order >= current.order)
    return [...new Set([...usual, ...later.filter(fits), ...later])].slice(0, MOST_SUGGESTED)
}
