import { inFull, isFiller } from '../../text/abbreviations'
import { isNumberWord } from '../../text/labelKey'
import type { Term } from '../../text/terms'
import { type Entry, phraseOf } from './entry'

/** How well an item matches; lower is better. */
export const FIT = { exact: 0, exactAlias: 1, words: 2, wordStarts: 3, loose: 4, inside: 5, note: 6, none: 7 }

type Matcher = (entry: Entry) => number

/** Initials may pass over two words at a time: `adj` for "Additional District and Sessions Judge". */
export function initialsPattern(word: string): RegExp | null {
    return /^[a-z]{2,16}$/.test(word) ? new RegExp([...word].join('.{0,2}?')) : null
}

function wordMatcher(word: string): Matcher {
    const start = ` ${word}`
    const whole = `${start} `
    const spelled = inFull(word)
        .filter((part) => !isFiller(part))
        .map((part) => ` ${part} `)
    const allInitials = `\n${word}\n`
    const someInitials = initialsPattern(word)
    return ({ words, initials, letters, town, note }) => {
        if (words.includes(whole) || spelled.every((part) => words.includes(part))) return FIT.words
        if (town.includes(whole) || (someInitials && initials.includes(allInitials))) return FIT.words
        if (words.includes(start) || (someInitials && initials.includes(word))) return FIT.wordStarts
        if (town.includes(start)) return word.length > 2 ? FIT.wordStarts : FIT.inside
        if (someInitials?.test(initials)) return FIT.loose
        if (word.length > 2 && letters.includes(word)) return FIT.inside
        return note.includes(start) ? FIT.note : FIT.none
    }
}

/** A number matches only whole. It may be read as something else only where the item's own number is not in doubt. */
function numberMatcher(terms: readonly Term[], at: number): Matcher {
    const { word, number } = terms[at] as { word: string; number: string }
    const typed = terms.flatMap((term) => term.number ?? [])
    const before = terms[at - 1]?.word
    const after = terms[at + 2]?.number ? undefined : terms[at + 1]?.word
    // `i` may be the start of "Issues", while it is the last thing typed.
    const asWord = isNumberWord(word) ? null : at === terms.length - 1 ? ` ${word}` : ` ${word} `
    const whole = ` ${number} `
    return ({ numbers, halls, numbered, words, town, note }) => {
        const named = halls.filter(({ letters }) => letters === before || letters === after)
        if (named.length > 0) return named.some((hall) => hall.number === number) ? FIT.words : FIT.none
        if (numbers.includes(number)) return FIT.words
        const inHall = halls.some((hall) => hall.number === number)
        if (inHall && terms.length === 1) return FIT.loose
        if (numbered && !typed.some((other) => numbers.includes(other))) return FIT.none
        if (asWord && (words.includes(asWord) || town.includes(asWord))) return FIT.wordStarts
        return inHall ? FIT.loose : note.includes(whole) ? FIT.note : FIT.none
    }
}

/** A word that the label need not have: "and", the "court" after ADJ, or the `t` of a half-typed `4th`. */
function isOptional(terms: readonly Term[], at: number): boolean {
    const { word } = terms[at] as Term
    if (word === 'court') return terms[at + 1]?.word === 'of' || terms.some((term) => inFull(term.word).length > 1)
    return isFiller(word) || (at === terms.length - 1 && Boolean(terms[at - 1]?.number) && /^[snrt]$/.test(word))
}

/** Prepares to say how well an item fits the terms of a query: as well as its worst term does. */
export function termsMatcher(terms: readonly Term[]): Matcher {
    const needed = terms.flatMap((term, at) => {
        if (term.number) return numberMatcher(terms, at)
        return isOptional(terms, at) ? [] : wordMatcher(term.word)
    })
    // Spaces and dots may fall elsewhere than in the name: `crl mp` for "CRLMP".
    const joined = terms.some(({ word }) => isNumberWord(word)) ? null : `|${terms.map(({ word }) => word).join('')}`
    const phrase = phraseOf(terms)
    const start = phrase.trimEnd()
    if (needed.length === 0) return ({ words }) => (words.includes(start) ? FIT.wordStarts : FIT.none)
    return (entry) => {
        let worst = FIT.words
        for (const matcher of needed) {
            worst = Math.max(worst, matcher(entry))
            if (worst < FIT.none) continue
            if (joined && entry.letters.includes(joined)) return FIT.inside
            return terms.length > 1 && entry.note.includes(phrase) ? FIT.note : FIT.none
        }
        return worst
    }
}
