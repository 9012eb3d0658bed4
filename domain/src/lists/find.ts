import type { ListItem } from '../model'
import { labelTerms, withNumeralsApart } from '../text/abbreviations'
import { labelKey } from '../text/labelKey'
import { choicesOf } from './choices'
import { type Unnamed, unnamedCounter } from './finding/coverage'
import { type Entry, entryOf, townOf } from './finding/entry'
import { FIT, termsMatcher } from './finding/match'
import { byCourtOrder, complexOf, readerOf } from './keeper'
import { shelve } from './shelves'

/** The matches, best first. A blank query gives every item. `recentIds` starts with the latest choice. */
export type ListFinder = (query: string, recentIds?: readonly string[]) => ListItem[]

interface FinderOptions {
    withArchived?: boolean
    /** The firm's complexes, by whose towns their courts are found. */
    complexes?: readonly ListItem[]
}

/** Lower is better. Each count outweighs all that follow it; a label has too few words to overflow one. */
function scoreOf(partly: boolean, fit: number, { passedOver, after }: Unnamed, age: number): number {
    return (((Number(partly) * 10 + fit) * 1000 + passedOver) * 1000 + age) * 1000 + after
}

/** Prepares to score an item for a query, or to say with null that it does not match. */
function scorer(query: string, recentIds: readonly string[]): (entry: Entry) => number | null {
    const ageOf = ({ item }: Entry): number =>
        recentIds.includes(item.id) ? recentIds.indexOf(item.id) : recentIds.length
    const terms = labelTerms(query)
    if (terms.length === 0) return ageOf
    const exact = `|${labelKey(query)}|`
    const numbered = terms.some(({ number }) => number)
    const fitOf = termsMatcher(terms)
    const count = unnamedCounter(terms)
    // A series shares one title, which is counted once.
    const counted = new Map<string, Unnamed>()
    return (entry) => {
        const fit = entry.ownKeys.includes(exact)
            ? FIT.exact
            : entry.otherKeys.includes(exact)
              ? FIT.exactAlias
              : fitOf(entry)
        if (fit === FIT.none) return null
        if (!counted.has(entry.title)) counted.set(entry.title, count(entry.title.split(' ')))
        const unnamed = counted.get(entry.title) as Unnamed
        const named = unnamed.passedOver + unnamed.after === 0 && fit <= FIT.wordStarts && (numbered || !entry.numbered)
        return scoreOf(!named && fit > FIT.exactAlias, fit, unnamed, ageOf(entry))
    }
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
    return function find(query, recentIds = []): ListItem[] {
        const score = scorer(query, recentIds)
        const byScore = new Map<number, ListItem[]>()
        for (const entry of entries) {
            const found = score(entry)
            if (found !== null) shelve(byScore, found, entry.item)
        }
        // Only now, since the letters of a numeral may be a word's own.
        const parted = byScore.size === 0 ? withNumeralsApart(query) : query
        if (parted !== query) return find(parted, recentIds)
        return ([] as ListItem[]).concat(...[...byScore].sort(([a], [b]) => a - b).map(([, same]) => same))
    }
}
