import { isFiller, isTradeWord } from '../text/abbreviations'
import { isNumberWord } from '../text/labelKey'
import type { Term } from '../text/terms'

/** The room that a court sits in, as in `CCH28`. Its number is not the judge's. */
export interface HallCode {
    letters: string
    number: string
}

/** The hall code that a court's name starts with, and the terms after it. */
export function splitHall(terms: readonly Term[]): { hall?: HallCode; rest: readonly Term[] } {
    const [first, second] = terms
    if (!first || first.number || !second?.number || !isNumberWord(second.word)) return { rest: terms }
    const coded = /^[a-z]{2,5}$/.test(first.word) && !isTradeWord(first.word) && !isFiller(first.word)
    return coded ? { hall: { letters: first.word, number: second.number }, rest: terms.slice(2) } : { rest: terms }
}
