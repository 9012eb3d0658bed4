import type { Case, ListItem } from '../model'
import { isNumberWord, labelKey, withoutZeros, wordsOf } from '../text/labelKey'
import { numberWords } from './caseNumbers'

const SHORTEST_SEARCH = 2
const FILLER = /no|of/i

/** What a search reads beyond the case's own fields. */
export interface CaseLinks {
    clientName(matter: Case): string | undefined
    /** Through its merges. */
    court(id: string): ListItem | undefined
}

/** A case with the text that a search scans. */
export interface Searchable {
    matter: Case
    key: string
    /** The numbers in its case number, and its letters. */
    numbers: string[]
    letters: string
}

interface Sought {
    /** Each must be part of the key. */
    terms: string[]
    numbers: string[]
    letters: string
}

/** The order of All Cases: open cases first, then the latest changed. */
export function byCaseOrder(a: Case, b: Case): number {
    const byStatus = Number(b.status === 'open') - Number(a.status === 'open')
    if (byStatus !== 0) return byStatus
    if (a.updatedAt !== b.updatedAt) return a.updatedAt > b.updatedAt ? -1 : 1
    return a.id < b.id ? -1 : 1
}

/** A court's part of its cases' keys. */
export function courtKey(court: ListItem | undefined, keyOf: (text: string) => string = labelKey): string {
    return `${keyOf(court?.label ?? '')}|${keyOf(court?.code ?? '')}`
}

/** Prepares cases for searching. Names recur, so each one's key is worked out once. */
export function searchPreparer(links: CaseLinks): (matter: Case) => Searchable {
    const keys = new Map<string, string>()
    const keyOf = (text: string | null | undefined): string => {
        if (!text) return ''
        const key = keys.get(text) ?? labelKey(text)
        keys.set(text, key)
        return key
    }
    return (matter) => {
        const words = numberWords(matter.caseNumber)
        const numbers = words.filter(isNumberWord)
        const letters = words.filter((word) => !isNumberWord(word)).join('')
        const names = [matter.opposingParty, links.clientName(matter), matter.opposingLawyerName].map(keyOf)
        const court = courtKey(links.court(matter.courtId), keyOf)
        // So that `O.S. No` finds its case before a digit has been typed.
        const spelled = FILLER.test(matter.caseNumber) ? labelKey(matter.caseNumber) : ''
        // Joining gives one flat string, which is far quicker to scan than a chain of pieces.
        const key = [letters, numbers.join(' '), spelled, labelKey(matter.title), ...names, court].join('|')
        return { matter, key, numbers, letters }
    }
}

function soughtIn(query: string): Sought {
    const numbered = wordsOf(query).some(isNumberWord)
    const terms = query.split(/[\s,;]+/).flatMap((piece) => {
        const words = wordsOf(piece).filter((word) => !numbered || (word !== 'no' && word !== 'of'))
        // Letters that only punctuation parts are one word, as in `W.P.(C)`.
        return words
            .map((word) => (isNumberWord(word) ? ` ${withoutZeros(word)} ` : word))
            .join('')
            .split(' ')
    })
    const words = numberWords(query)
    return {
        terms: [...new Set(terms)].filter(Boolean).sort((a, b) => b.length - a.length),
        numbers: words.filter(isNumberWord),
        letters: words.filter((word) => !isNumberWord(word)).join(''),
    }
}

/** 0 for this very case number, 1 for its numbers under other letters, 2 for them in any order, 3 for the first, else 4. */
function rankOf({ numbers, letters }: Searchable, sought: Sought): number {
    if (sought.numbers.length === 0 || !numbers.includes(sought.numbers[0] as string)) return 4
    if (!sought.numbers.every((number) => numbers.includes(number))) return 3
    const start = numbers.indexOf(sought.numbers[0] as string)
    if (!sought.numbers.every((number, at) => numbers[start + at] === number)) return 2
    return letters === sought.letters ? 0 : 1
}

/** The pieces of text that a case's key must all hold. They have only letters and digits. */
export function termsSought(query: string): string[] {
    return soughtIn(query).terms
}

export function isSearch(query: string): boolean {
    return query.trim().length >= SHORTEST_SEARCH
}

/** Gives a case's rank for the query, lower first, or undefined where it does not match. */
export function caseRanker(query: string): (entry: Searchable) => number | undefined {
    const sought = soughtIn(query)
    const { terms } = sought
    return (entry) => {
        for (const term of terms) if (!entry.key.includes(term)) return undefined
        return terms.length > 0 ? rankOf(entry, sought) : undefined
    }
}

/** The cases that hold every word of the query. Exact numbers come first, and otherwise the order given stands. */
export function searchCases(entries: readonly Searchable[], query: string): Case[] {
    const rank = caseRanker(query)
    const [exact, ...others]: [Case[], ...Case[][]] = [[], [], [], [], []]
    const ranks = [exact, ...others]
    for (const entry of entries) {
        const found = rank(entry)
        if (found !== undefined) ranks[found]?.push(entry.matter)
    }
    return exact.concat(...others)
}
