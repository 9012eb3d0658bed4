import { distance } from 'fastest-levenshtein'
import { numberIn, termsOf } from '../text/terms'

/** A label reduced to what decides whether another is a near miss of it. */
export interface Outline {
    numbers: string
    words: string[]
    letters: string
    /** One bit a letter, set where it occurs an odd number of times. A typing slip flips two at most. */
    parity: number
}

export const MOST_SLIPS = 2

// One letter is all that parts CRLMP from CRLRP.
const CONSONANTS = /^[b-df-hj-np-tv-z]+$/
const FILLERS = new Set(['for', 'of', 'the', 'and'])

export function outlineOf(label: string): Outline {
    const numbers: string[] = []
    const all: string[] = []
    for (const term of termsOf(label)) {
        const number = numberIn(term)
        if (number && all.at(-1) === 'no') all.pop()
        if (number) numbers.push(number)
        else all.push(term.word)
    }
    const telling = all.filter((word) => !FILLERS.has(word))
    const words = telling.length > 0 ? telling : all
    const letters = words.join('')
    let parity = 0
    for (let at = 0; at < letters.length; at++) parity ^= 1 << (letters.charCodeAt(at) & 31)
    return { numbers: numbers.join(' '), words, letters, parity }
}

/** A quick test that rules out nearly every pair before their letters are compared. */
function fewBitsDiffer(a: number, b: number): boolean {
    let bits = a ^ b
    for (let cleared = 0; cleared < 2 * MOST_SLIPS; cleared++) bits &= bits - 1
    return bits === 0
}

/**
 * The typing slips between two labels that have the same numbers, or null where they are not alike. Only the words
 * that differ earn an allowance, so "Senior Civil Judge" is no slip for "Junior Civil Judge".
 */
export function slipsBetween(a: Outline, b: Outline): number | null {
    if (!fewBitsDiffer(a.parity, b.parity)) return null
    if (a.letters === b.letters) return 0
    const onlyB = [...b.words]
    let restA = ''
    for (const word of a.words) {
        const at = onlyB.indexOf(word)
        if (at < 0) restA += word
        else onlyB.splice(at, 1)
    }
    const restB = onlyB.join('')
    const length = Math.max(restA.length, restB.length)
    const swapped = a.parity === b.parity
    const abbreviation = length < 5 || CONSONANTS.test(restA + restB)
    const allowed = abbreviation ? 0 : length < 8 && !swapped ? 1 : MOST_SLIPS
    const slips = distance(restA, restB)
    return slips <= allowed ? slips : null
}
