import type { ListItem } from '../model'
import { labelTerms } from '../text/abbreviations'
import { labelKey } from '../text/labelKey'
import { choicesOf } from './choices'
import { type Unnamed, unnamedCounter } from './finding/coverage'
import { type Entry, entryOf, townOf } from './finding/entry'
import { FIT, termsMatcher } from './finding/match'
import { byCourtOrder, complexOf, readerOf } from './keeper'

/** The matches, best first. A blank query gives every item. `recentIds` starts with the latest choice. */
export type ListFinder = (query: string, recentIds?: readonly string[]) => ListItem[]

interface FinderOptions {
    withArchived?: boolean
    /** The firm's complexes, by whose towns their courts are found. */
    complexes?: readonly ListItem[]
}

interface Match extends Unnamed {
    item: ListItem
    /** The query names all of it. */
    whole: boolean
    fit: number
}

function matchesIn(entries: readonly Entry[], query: string): Match[] {
    const terms = labelTerms(query)
    if (terms.length === 0)
        return entries.map(({ item }) => ({ item, whole: false, fit: FIT.words, passedOver: 0, after: 0 }))
    const exact = `|${labelKey(query)}|`
    const numbered = terms.some(({ number }) => number)
    const fitOf = termsMatcher(terms)
    const count = unnamedCounter(terms)
    // A series shares one title, which is counted once.
    const counted = new Map<string, Unnamed>()
    const matches: Match[] = []
    for (const entry of entries) {
        const fit = entry.ownKeys.includes(exact)
            ? FIT.exact
            : entry.otherKeys.includes(exact)
              ? FIT.exactAlias
              : fitOf(entry)
        if (fit === FIT.none) continue
        const { passedOver, after } = counted.get(entry.title) ?? count(entry.title.split(' '))
        counted.set(entry.title, { passedOver, after })
        const named = passedOver + after === 0 && fit <= FIT.wordStarts && (numbered || !entry.numbered)
        matches.push({ item: entry.item, whole: named || fit < FIT.words, fit, passedOver, after })
    }
    return matches
}

/**
 * Prepares Find over one list; keep the result until the list changes. An item that is named whole leads, then
 * the best fit, then the label of which the query passes over least. Recent choices only break ties.
 */
export function listFinder(
    items: readonly ListItem[],
    { withArchived = false, complexes = [] }: FinderOptions = {},
): ListFinder {
    const rows = readerOf(complexes)
    const inOrder = byCourtOrder(rows)
    const towns = new Map<ListItem | undefined, string>(complexes.map((complex) => [complex, townOf(complex)]))
    const entries = choicesOf(items)
        .filter(({ item }) => withArchived || !item.archived)
        .sort((a, b) => inOrder(a.item, b.item))
        .map((choice) => entryOf(choice, towns.get(complexOf(rows, choice.item)) ?? ''))
    return (query, recentIds = []) => {
        const recency = new Map([...new Set(recentIds)].map((id, place) => [id, place]))
        const age = ({ item }: Match): number => recency.get(item.id) ?? recency.size
        return matchesIn(entries, query)
            .sort(
                (a, b) =>
                    Number(b.whole) - Number(a.whole) ||
                    a.fit - b.fit ||
                    a.passedOver - b.passedOver ||
                    age(a) - age(b) ||
                    a.after - b.after,
            )
            .map(({ item }) => item)
    }
}
