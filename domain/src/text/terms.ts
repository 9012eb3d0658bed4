import { isNumberWord, plainText, withoutZeros, wordsOf } from './labelKey'

export interface Term {
    word: string
    /** The value in Arabic digits, for `4`, `04`, `4th`, `IV` or `IV th`. */
    number: string | null
}

/** Numerals stop short of C, D and M, which in a court's lists are abbreviations: CC, MC, DV. */
export const HIGHEST_ROMAN = 89

const ROMAN_TENS = ['', 'X', 'XX', 'XXX', 'XL', 'L', 'LX', 'LXX', 'LXXX']
const ROMAN_UNITS = ['', 'I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX']
const UNITS = 'first second third fourth fifth sixth seventh eighth ninth'.split(' ')
const TEENS = 'tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth'
const TENS = 'twenty thirty forty fifty sixty seventy eighty'.split(' ')
const SPELLED = new Map(
    [
        ...UNITS,
        ...TEENS.split(' '),
        ...TENS.flatMap((ten) => [ten.replace(/y$/, 'ieth'), ...UNITS.map((unit) => ten + unit)]),
    ].map((word, at) => [word, String(at + 1)]),
)
const DOTTED = /\b[a-z](?:(?:[./][a-z](?![a-z]))+|(?:\. [a-z](?=\.))+)/g

export function romanOf(value: number): string {
    return `${ROMAN_TENS[Math.floor(value / 10)]}${ROMAN_UNITS[value % 10]}`
}

function ordinalEnding(number: string): string {
    return (number.at(-2) !== '1' && ['th', 'st', 'nd', 'rd'][Number(number.at(-1))]) || 'th'
}

const ROMAN = new Map<string, string>()
for (let value = 1; value <= HIGHEST_ROMAN; value++) {
    const number = String(value)
    for (const ending of ['', 'th', ordinalEnding(number)]) ROMAN.set(romanOf(value).toLowerCase() + ending, number)
}
ROMAN.delete('list')

function addWords(terms: Term[], text: string): void {
    for (const word of wordsOf(text)) {
        const before = terms.at(-1)
        if (before?.number && (word === 'th' || word === ordinalEnding(before.number))) continue
        // "Twenty-first" is one word.
        if (before && SPELLED.has(word) && SPELLED.has(before.word + word)) before.word += word
        else terms.push({ word, number: isNumberWord(word) ? withoutZeros(word) : (ROMAN.get(word) ?? null) })
    }
}

/** The words as a reader takes them: numerals have their value, and `I.A.` is one word with no numeral in it. */
export function termsOf(text: string): Term[] {
    const plain = plainText(text)
    const terms: Term[] = []
    let from = 0
    for (const { 0: dotted, index } of plain.matchAll(DOTTED)) {
        addWords(terms, plain.slice(from, index))
        terms.push({ word: dotted.replace(/[^a-z]/g, ''), number: null })
        from = index + dotted.length
    }
    addWords(terms, plain.slice(from))
    return terms
}

/** A term's number, also where it is spelled out, as in "Second Additional Judge". */
export function numberIn({ word, number }: Term): string | null {
    return number ?? SPELLED.get(word) ?? null
}
