import type { ListItem } from '../model'
import { labelKey } from '../text/labelKey'
import { numberIn, type Term, termsOf } from '../text/terms'
import { choicesOf, type ListChoice, otherNames, ownNames } from './choices'

/** The matches, best first. A blank query gives every item. `recentIds` starts with the latest choice. */
export type ListFinder = (query: string, recentIds?: readonly string[]) => ListItem[]

// How well an item matches; lower is better.
const EXACT = 0
const EXACT_ALIAS = 1
const WHOLE_WORDS = 2
const WORD_STARTS = 3
const SOME_INITIALS = 4
const INSIDE = 5
const NONE = 6

interface Entry {
    item: ListItem
    /** Keys of whole names, each between bars. */
    ownKeys: string
    otherKeys: string
    /** Words and numbers of all names, each between spaces. */
    words: string
    /** Each name's initials, between line breaks. */
    initials: string
}

function keysOf(names: string[]): string {
    return `|${names.map(labelKey).join('|')}|`
}

function entryOf(choice: ListChoice): Entry {
    const own = ownNames(choice.item)
    const others = otherNames(choice)
    const words = new Set<string>()
    const initials = [...own, ...others].map((name) => {
        let letters = ''
        for (const term of termsOf(name)) {
            words.add(term.word).add(numberIn(term) ?? term.word)
            if (!term.number) letters += term.word[0]
        }
        return letters
    })
    return {
        item: choice.item,
        ownKeys: keysOf(own),
        otherKeys: keysOf(others),
        words: ['', ...words, ''].join(' '),
        initials: ['', ...initials, ''].join('\n'),
    }
}

function termMatcher(term: Term): (entry: Entry) => number {
    const { word } = term
    const whole = ` ${numberIn(term) ?? word} `
    const start = ` ${word}`
    if (term.number) {
        // `4` may be the start of 41, but `i` is as likely the start of "Issues".
        const partial = /\d/.test(word) ? INSIDE : WORD_STARTS
        return ({ words }) => (words.includes(whole) ? WHOLE_WORDS : words.includes(start) ? partial : NONE)
    }
    const allInitials = `\n${word}\n`
    // Initials may pass over two words at a time: `adj` for "Additional District and Sessions Judge".
    const someInitials = /^[a-z]{2,6}$/.test(word) ? new RegExp([...word].join('.{0,2}')) : null
    return ({ words, initials, ownKeys }) => {
        if (words.includes(start)) return words.includes(whole) ? WHOLE_WORDS : WORD_STARTS
        if (words.includes(whole)) return WHOLE_WORDS
        if (someInitials?.test(initials)) {
            if (initials.includes(allInitials)) return WHOLE_WORDS
            return initials.includes(word) ? WORD_STARTS : SOME_INITIALS
        }
        return word.length > 2 && ownKeys.includes(word) ? INSIDE : NONE
    }
}

function queryMatcher(query: string): (entry: Entry) => number {
    const key = labelKey(query)
    if (!key) return () => WHOLE_WORDS
    const exact = `|${key}|`
    const start = `|${key}`
    const matchers = termsOf(query).map(termMatcher)
    return (entry) => {
        if (entry.ownKeys.includes(exact)) return EXACT
        if (entry.otherKeys.includes(exact)) return EXACT_ALIAS
        let worst = WHOLE_WORDS
        for (const matcher of matchers) {
            worst = Math.max(worst, matcher(entry))
            // Spaces and dots may fall elsewhere than in the name: `crlm` for "Crl.M.P.".
            if (worst === NONE) return entry.ownKeys.includes(start) || entry.otherKeys.includes(start) ? INSIDE : NONE
        }
        return worst
    }
}

/**
 * Prepares Find over one list; keep the result until the list changes. Exact matches lead, then recent choices,
 * then the rest by how well they match and in list order.
 */
export function listFinder(items: readonly ListItem[], { withArchived = false } = {}): ListFinder {
    const entries = choicesOf(items)
        .filter(({ item }) => withArchived || !item.archived)
        .map(entryOf)
    return (query, recentIds = []) => {
        const match = queryMatcher(query)
        const recency = new Map([...new Set(recentIds)].map((id, place) => [id, place]))
        const ranks: ListItem[][] = Array.from({ length: NONE }, () => [])
        const recent: { item: ListItem; rank: number; place: number }[] = []
        for (const entry of entries) {
            const rank = match(entry)
            if (rank === NONE) continue
            const place = recency.get(entry.item.id)
            if (place === undefined) ranks[rank]?.push(entry.item)
            else recent.push({ item: entry.item, rank, place })
        }
        for (const { item, rank } of recent.sort((a, b) => b.place - a.place)) {
            ranks[rank === INSIDE ? rank : Math.min(rank, WHOLE_WORDS)]?.unshift(item)
        }
        return ([] as ListItem[]).concat(...ranks)
    }
}
