import type { ListItem } from '../model'
import { choicesOf } from './choices'
import { complexIdOf, readerOf } from './keeper'
import { LabelIndex } from './labelIndex'

const CNR_PREFIX = /^[A-Z]{2}[A-Z\d]{4}$/

/**
 * Groups of active items that are likely one, in list order. Each member is like its group's first item, so no
 * chain of small differences joins unlike labels. A group never spans two complexes.
 */
export function likelyGroups(items: readonly ListItem[], complexes: readonly ListItem[] = []): ListItem[][] {
    const rows = readerOf(complexes)
    const firsts = new LabelIndex(complexes)
    const groups = new Map<string, ListItem[]>()
    const placeOf = (item: ListItem): string | null | undefined =>
        item.kind === 'complex' ? item.aliases.find((alias) => CNR_PREFIX.test(alias)) : complexIdOf(rows, item)
    const inOnePlace = (group: ListItem[]): boolean => new Set(group.flatMap((item) => placeOf(item) ?? [])).size < 2

    for (const choice of choicesOf(items)) {
        const { item } = choice
        if (item.archived) continue
        const byAlias = item.aliases.flatMap((alias) => firsts.holderOf(alias, item.complexId) ?? [])
        const group = [...firsts.alike(item.label, item.complexId), ...byAlias]
            .map((first) => groups.get(first.id) ?? [])
            .find((members) => inOnePlace([...members, item]))
        if (group) {
            group.push(item)
        } else {
            firsts.add(choice)
            groups.set(item.id, [item])
        }
    }
    return [...groups.values()].filter((group) => group.length > 1)
}
