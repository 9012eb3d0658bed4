import type { ListItem } from '../../model'
import { inFull, isFiller, isTradeWord, labelTerms } from '../../text/abbreviations'
import { labelKey } from '../../text/labelKey'
import type { Term } from '../../text/terms'
import { type ListChoice, otherNames, ownNames } from '../choices'
import { type HallCode, splitHall } from '../hallCode'

/** An item as Find reads it. Sets are flat strings, which are the quickest to scan on each keystroke. */
export interface Entry {
    item: ListItem
    /** Keys of whole names, each between bars. */
    ownKeys: string
    otherKeys: string
    /** Each name without its numbers, between bars. */
    letters: string
    /** The words of all names, as written and in full, each between spaces. */
    words: string
    /** Each name's initials, between line breaks. */
    initials: string
    numbers: string[]
    halls: HallCode[]
    /** The label's telling words in full, up to the comma before its town. */
    title: string
    /** Whether the label has a number, besides its hall's. */
    numbered: boolean
    /** The words of its complex that name a place, and those of its note, each between spaces. */
    town: string
    note: string
}

function spaced(words: Iterable<string>): string {
    return ['', ...words, ''].join(' ')
}

function barred(keys: string[]): string {
    return ['', ...keys, ''].join('|')
}

function wordsIn(terms: readonly Term[]): string[] {
    return terms.flatMap(({ word, number }) => (number ? [] : word))
}

function tellingWords(terms: readonly Term[]): string[] {
    return wordsIn(terms)
        .flatMap(inFull)
        .filter((word) => !isFiller(word))
}

export function initialLetters(words: readonly string[]): string {
    return words.map((word) => word[0]).join('')
}

/** Text as a note is held, with each number in digits. */
export function phraseOf(terms: readonly Term[]): string {
    return spaced(terms.map(({ word, number }) => number ?? word))
}

/** A complex is often named for its first court, and those words must not find its other courts. */
export function townOf(complex: ListItem): string {
    return spaced(wordsIn(ownNames(complex).flatMap(labelTerms)).filter((word) => !isTradeWord(word)))
}

export function entryOf(choice: ListChoice, town: string): Entry {
    const { item } = choice
    const own = ownNames(item)
    const others = otherNames(choice)
    const split = (terms: Term[]): ReturnType<typeof splitHall> =>
        item.kind === 'court' ? splitHall(terms) : { rest: terms }
    const names = [...own, ...others].map(labelTerms)
    const parts = names.map(split)
    // A spelled number is a word too, as in "Second Appeal".
    const written = names
        .flat()
        .flatMap(({ word, number }) => (number && /^[\divxl]+(st|nd|rd|th)?$/.test(word) ? [] : word))
    return {
        item,
        ownKeys: barred(own.map(labelKey)),
        otherKeys: barred(others.map(labelKey)),
        letters: barred(parts.map(({ rest }) => wordsIn(rest).join(''))),
        words: spaced(new Set([...written, ...written.flatMap(inFull)])),
        initials: ['', ...parts.map(({ rest }) => initialLetters(tellingWords(rest))), ''].join('\n'),
        numbers: parts.flatMap(({ rest }) => rest.flatMap(({ number }) => number ?? [])),
        halls: parts.flatMap(({ hall }) => hall ?? []),
        title: tellingWords(split(labelTerms(item.label.split(',')[0] ?? '')).rest).join(' '),
        numbered: parts[0]?.rest.some(({ number }) => number) ?? false,
        town,
        note: phraseOf(labelTerms(item.note ?? '')),
    }
}
