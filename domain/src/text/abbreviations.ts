// Model-compiled: no advocate has checked these tables.
import table from '../data/abbreviations.json'
import courtWords from '../data/courtWords.json'
import { numberIn, type Term, termsOf } from './terms'

const IN_FULL = new Map(
    Object.entries({ ...table.words, ...table.phrases }).flatMap(([phrase, forms]) =>
        forms.map((form) => [form, phrase.split(' ')] as const),
    ),
)
const TRADE_WORDS = new Set([...IN_FULL.keys(), ...[...IN_FULL.values()].flat(), ...courtWords])
const FILLERS = new Set(['and', 'at', 'for', 'of', 'the'])

/** The words that one of the trade's abbreviations stands for: `acjm`, `addl`, `ws`. Any other word stands for itself. */
export function inFull(word: string): readonly string[] {
    return IN_FULL.get(word) ?? [word]
}

/** Whether courts anywhere are named with this word, which a town's name is not. */
export function isTradeWord(word: string): boolean {
    return TRADE_WORDS.has(word)
}

/** A word that people leave out at will. */
export function isFiller(word: string): boolean {
    return FILLERS.has(word)
}

/** Parts a Roman numeral from the abbreviation that it is typed against: `adjiv`, `ivadj`. */
export function withNumeralsApart(text: string): string {
    return text.replace(/\b([ivxl]{0,8})([a-z]+?)([ivxl]{0,8})\b/gi, (word, before, letters, after) =>
        inFull(letters.toLowerCase()).length > 1 ? `${before} ${letters} ${after}`.trim() : word,
    )
}

const CLASSES: Record<string, string> = { 1: 'first', 2: 'second' }

/** A label's terms. "Second Judge" has a number, but a magistrate's "1st Class" is a rank, and "No." is left out. */
export function labelTerms(text: string): Term[] {
    const terms = termsOf(text)
    return terms.flatMap((term, at) => {
        const next = terms[at + 1]
        const number = numberIn(term)
        const rank = CLASSES[number ?? '']
        const ranked =
            /^cl(a|as|ass)?$/.test(next?.word ?? '') || (!term.number && terms[at - 1]?.word === 'magistrate')
        if (rank && ranked) return { word: rank, number: null }
        return term.word === 'no' && next?.number ? [] : { word: term.word, number }
    })
}

/** A label's terms with every abbreviation spelled out, so "IV th ADJ" and "4th Addl. District Judge" read alike. */
export function spelledOut(text: string): Term[] {
    return labelTerms(text).flatMap((term) =>
        term.number ? term : inFull(term.word).map((word) => ({ word, number: null })),
    )
}
