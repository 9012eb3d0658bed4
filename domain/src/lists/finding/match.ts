import { inFull, isFiller, isTradeWord } from '../../text/abbreviations'
import { isNumberWord } from '../../text/labelKey'
import type { Term } from '../../text/terms'
import { namesOfTown } from '../towns'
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
    const towns = namesOfTown(word).map((name) => ` ${name} `)
    return ({ words, initials, letters, town, note }) => {
        if (words.includes(whole) || spelled.every((part) => words.includes(part))) return FIT.words
        if (town.includes(whole) || (someInitials && initials.includes(allInitials))) return FIT.words
        if (words.includes(start) || (someInitials && initials.includes(word))) return FIT.wordStarts
        if (town.includes(start)) return word.length > 2 ? FIT.wordStarts : FIT.inside
        for (const name of towns) if (words.includes(name) || town.includes(name)) return FIT.wordStarts
        if (someInitials?.test(initials)) return FIT.loose
        if (word.length > 2 && letters.includes(word)) return FIT.inside
        return note.includes(start) ? FIT.note : FIT.none
    }
}

/** Whether this word stands for a hall code's letters: `court hall 28`, `ch 28` or `court 28`. "Mayo Hall" is a place. */
function meansHall(terms: readonly Term[], at: number): boolean {
    const [before, word, next] = [terms[at - 1], terms[at]?.word, terms[at + 1]]
    if (!next || !isNumberWord(next.word)) return false
    if (word === 'hall') return !before || Boolean(before.number) || isTradeWord(before.word)
    return word === 'ch' || (word === 'court' && !before)
}

/** Matches a word that people add to a court's name, though its label may lack it. */
function addedWordMatcher(terms: readonly Term[], at: number): Matcher | undefined {
    const { word } = terms[at] as Term
    const typed = terms.flatMap((term) => (term.number ? [] : inFull(term.word))).filter((each) => !isFiller(each))
    if (word === 'court' && typed.length > 1) return ({ item }) => (item.kind === 'court' ? FIT.words : FIT.none)
    if (word === 'judge' && typed.length > 1) return ({ words }) => (words.includes(' court ') ? FIT.loose : FIT.none)
    if (meansHall(terms, at)) return ({ halls }) => (halls.length > 0 ? FIT.words : FIT.none)
    if (!typed.includes('district') || !inFull(word).includes('sessions')) return undefined
    // A "District and Sessions Judge" is often listed as a "District Judge".
    const rest = inFull(word).flatMap((part) => (part === 'sessions' || isFiller(part) ? [] : ` ${part} `))
    return ({ words }) => (rest.every((part) => words.includes(part)) ? FIT.loose : FIT.none)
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
    const anyHall = meansHall(terms, at - 1)
    // `mayo hall 70` is likelier the hall's number than a judge's.
    const afterHall = isNumberWord(word) && at === terms.length - 1 && before?.endsWith('hall')
    return ({ numbers, halls, numbered, words, town, note }) => {
        const named = halls.filter(({ letters }) => anyHall || letters === before || letters === after)
        if (named.length > 0) return named.some((hall) => hall.number === number) ? FIT.words : FIT.none
        const inHall = halls.some((hall) => hall.number === number)
        if (inHall && afterHall) return FIT.words
        if (numbers.includes(number)) return afterHall && halls.length > 0 ? FIT.loose : FIT.words
        if (inHall && terms.length === 1) return FIT.loose
        if (numbered && !typed.some((other) => numbers.includes(other))) return FIT.none
        if (asWord && (words.includes(asWord) || town.includes(asWord))) return FIT.wordStarts
        return inHall ? FIT.loose : note.includes(whole) ? FIT.note : FIT.none
    }
}

/** A word that the label need not have: "and", or the `t` of a half-typed `4th`. */
function isOptional(terms: readonly Term[], at: number): boolean {
    const { word } = terms[at] as Term
    return isFiller(word) || (at === terms.length - 1 && Boolean(terms[at - 1]?.number) && /^[snrt]$/.test(word))
}

/** Prepares to say how well an item fits the terms of a query: as well as its worst term does. */
export function termsMatcher(terms: readonly Term[]): Matcher {
    const needed = terms.flatMap((term, at) => {
        if (term.number) return numberMatcher(terms, at)
        if (isOptional(terms, at)) return []
        const [written, added] = [wordMatcher(term.word), addedWordMatcher(terms, at)]
        return added ? (entry: Entry) => Math.min(written(entry), added(entry)) : written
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
