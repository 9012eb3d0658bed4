import { isFiller, isTradeWord } from '../text/abbreviations'
import { isNumberWord } from '../text/labelKey'
import type { Term } from '../text/terms'

/** The room that a court sits in, as in `CCH28`. Its number is not the judge's. */
export interface HallCode {
    letters: string
    number: string
}

/** A court's hall code, and its other terms. Past the start of a name, only "…CH" is taken for one, as "Pune 4" is not. */
export function splitHall(terms: readonly Term[]): { hall?: HallCode; rest: readonly Term[] } {
    for (const [at, { word, number }] of terms.entries()) {
        const next = terms[at + 1]
        if (number || !next?.number || !isNumberWord(next.word) || isTradeWord(word) || isFiller(word)) continue
        if (!(at === 0 ? /^[a-z]{2,5}$/ : /^[b-df-hj-np-tv-z]{0,3}ch$/).test(word)) continue
        return { hall: { letters: word, number: next.number }, rest: [...terms.slice(0, at), ...terms.slice(at + 2)] }
    }
    return { rest: terms }
}
