import { distance } from 'fastest-levenshtein'
import { isFiller, isTradeWord, spelledOut } from '../text/abbreviations'

/** A label reduced to what decides whether another is a near miss of it. Abbreviations are spelled out. */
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

export function outlineOf(label: string): Outline {
    const terms = spelledOut(label.replace(/^\s*(the )?court of\b/i, ''))
    const all = terms.flatMap(({ word, number }) => (number ? [] : word))
    const telling = all.filter((word) => !isFiller(word))
    const words = telling.length > 0 ? telling : all
    const letters = words.join('')
    let parity = 0
    for (let at = 0; at < letters.length; at++) parity ^= 1 << (letters.charCodeAt(at) & 31)
    return { numbers: terms.flatMap(({ number }) => number ?? []).join(' '), words, letters, parity }
}

/** A quick test that rules out nearly every pair before their letters are compared. */
function fewBitsDiffer(a: number, b: number): boolean {
    let bits = a ^ b
    for (let cleared = 0; cleared < 2 * MOST_SLIPS; cleared++) bits &= bits - 1
    return bits === 0
}

/** What stays of a town however it is spelled: the same for Bangalore and Banglore, but not for Raipur and Rampur. */
function townKey(words: readonly string[]): string {
    const town = words.join('').replace(/s$/, '')
    return (
        town.slice(0, 2) +
        town
            .slice(2)
            .replace(/[aeiouyh]/g, '')
            .replace(/(.)\1/g, '$1')
    )
}

/**
 * The typing slips between two labels that have the same numbers, or null where they are not alike. Only the words
 * that differ earn an allowance, so "Senior Civil Judge" is no slip for "Junior Civil Judge". Where the labels name
 * `places`, a word that is not the trade's is a town, and one letter makes it another town. So does another order
 * of the same letters: Patna and Patan.
 */
export function slipsBetween(a: Outline, b: Outline, { places }: { places: boolean }): number | null {
    if (!fewBitsDiffer(a.parity, b.parity)) return null
    if (a.letters === b.letters) return 0
    const onlyA: string[] = []
    const onlyB = [...b.words]
    for (const word of a.words) {
        const at = onlyB.indexOf(word)
        if (at < 0) onlyA.push(word)
        else onlyB.splice(at, 1)
    }
    const [restA, restB] = [onlyA.join(''), onlyB.join('')]
    const length = Math.max(restA.length, restB.length)
    const swapped = a.parity === b.parity
    const abbreviation = length < 5 || CONSONANTS.test(restA + restB)
    const allowed = abbreviation ? 0 : length < 8 && !swapped ? 1 : MOST_SLIPS
    const slips = distance(restA, restB)
    if (slips > allowed) return null
    const towns = places && !onlyA.every(isTradeWord) && !onlyB.every(isTradeWord)
    const transposed = swapped && slips > 0 && restA.length === restB.length
    return towns && (transposed || townKey(onlyA) !== townKey(onlyB)) ? null : slips
}
