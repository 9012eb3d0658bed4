import type { ListItem } from '../model'
import { choicesOf } from './choices'
import { LabelIndex } from './labelIndex'

/**
 * Groups of active items that are likely one, in list order. Each member is like its group's first item, so no
 * chain of small differences joins unlike labels.
 */
export function likelyGroups(items: readonly ListItem[]): ListItem[][] {
    const firsts = new LabelIndex()
    const groups = new Map<string, ListItem[]>()
    for (const choice of choicesOf(items)) {
        const { item } = choice
        if (item.archived) continue
        const first = firsts.alike(item.label)[0] ?? item.aliases.map((alias) => firsts.holderOf(alias)).find(Boolean)
        if (first) {
            groups.get(first.id)?.push(item)
        } else {
            firsts.add(choice)
            groups.set(item.id, [item])
        }
    }
    return [...groups.values()].filter((group) => group.length > 1)
}
