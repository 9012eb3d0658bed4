import type { Case } from '../model'
import { type Keys, nameKeys, type Searchable } from './keys'
import { type Sought, type SoughtTerm, soughtIn } from './query'

/** How well a case matches, best first. */
export const RANK = {
    sameNumber: 0,
    likeNumber: 1,
    phrase: 2,
    hasNumbers: 3,
    oneName: 4,
    anywhere: 5,
    notes: 6,
    similar: 7,
    none: 8,
} as const

const VERSUS = /\s(?:v|vs|v\/s|versus)\.?\s/i

/** `loose` cases match only in their notes or by a similar spelling. */
export interface Found {
    direct: Case[]
    loose: Case[]
}

/** The order of All Cases: open cases first, then the latest changed. */
export function byCaseOrder(a: Case, b: Case): number {
    const byStatus = Number(b.status === 'open') - Number(a.status === 'open')
    if (byStatus !== 0) return byStatus
    if (a.updatedAt !== b.updatedAt) return a.updatedAt > b.updatedAt ? -1 : 1
    return a.id < b.id ? -1 : 1
}

function holdsOne(text: string, pieces: readonly string[]): boolean {
    for (const piece of pieces) if (text.includes(piece)) return true
    return false
}

/** `anywhere`, `notes`, `similar` or `none`. */
export function rankOfTerm(term: SoughtTerm, keys: Keys): number {
    if (holdsOne(keys.key, term.parts) || term.namesCourt(keys.court)) return RANK.anywhere
    if (term.id && keys.ids.includes(term.id)) return RANK.anywhere
    if (keys.notes && holdsOne(keys.notes, term.wholes)) return RANK.notes
    for (const sound of term.sounds) if (keys.sounds.includes(sound)) return RANK.similar
    return RANK.none
}

function rankByNumber({ numbers, letters }: Searchable, sought: Sought): number {
    const start = sought.numbers[0] ? numbers.indexOf(sought.numbers[0]) : -1
    if (start < 0 || !sought.numbers.every((number) => numbers.includes(number))) return RANK.anywhere
    const inOrder = sought.numbers.every((number, at) => numbers[start + at] === number)
    if (!inOrder || !letters.includes(sought.letters)) return RANK.hasNumbers
    return letters === sought.letters ? RANK.sameNumber : RANK.likeNumber
}

function rankByName({ key, court, matter }: Searchable, { terms, courtTerms, phrase }: Sought): number {
    if (courtTerms.length > 1 && courtTerms.every((term) => term.namesCourt(court))) return RANK.phrase
    if (!phrase) return RANK.anywhere
    if (key.includes(phrase)) return RANK.phrase
    const holdsAll = (name: string): boolean => terms.every(({ parts }) => holdsOne(name, parts))
    if (!holdsAll(key)) return RANK.anywhere
    // The title names two parties, which count apart.
    const [title = '', ...names] = key.split('|')
    if (holdsAll(title)) names.push(...matter.title.split(VERSUS).map((side) => nameKeys(side).key))
    return names.some(holdsAll) ? RANK.oneName : RANK.anywhere
}

export function rankOf(entry: Searchable, sought: Sought): number {
    if (sought.id && entry.ids.includes(sought.id)) return Math.min(RANK.phrase, rankByNumber(entry, sought))
    let worst: number = sought.terms.length > 0 ? RANK.anywhere : RANK.none
    for (const term of sought.terms) {
        worst = Math.max(worst, rankOfTerm(term, entry))
        if (worst === RANK.none) break
    }
    return worst > RANK.anywhere ? worst : Math.min(rankByNumber(entry, sought), rankByName(entry, sought))
}

/** The cases that hold every word of the query, by rank. Within one the order given stands. */
export function searchCases(entries: readonly Searchable[], query: string): Found {
    const sought = soughtIn(query)
    const ranks = Array.from({ length: RANK.none }, (): Case[] => [])
    for (const entry of entries) {
        const rank = rankOf(entry, sought)
        if (rank < RANK.none) ranks[rank]?.push(entry.matter)
    }
    const joined = (some: Case[][]): Case[] => ([] as Case[]).concat(...some)
    return { direct: joined(ranks.slice(0, RANK.notes)), loose: joined(ranks.slice(RANK.notes)) }
}
