import { inFull } from './abbreviations'
import { type Term, termsOf } from './terms'

/** Text whose plain order is A to Z, with Arabic and Roman numbers by value and ahead of letters. */
function naturalKey(terms: readonly Term[]): string {
    return terms.map(({ word, number }) => (number ? String(number.length).padStart(3, '0') + number : word)).join(' ')
}

/** The words come first, with "Addl" as "Additional", so that a numbered series stays together. */
function seriesKey(label: string): string {
    const terms = termsOf(label)
    const words = terms.flatMap(({ word, number }) => (number ? [] : inFull(word).length > 1 ? word : inFull(word)))
    return `${words.join(' ')}\t${naturalKey(terms.filter(({ number }) => number))}`
}

export function compareText(a: string, b: string): number {
    return a < b ? -1 : Number(a > b)
}

function sortBy<T>(rows: readonly T[], textOf: (row: T) => string, keyOf: (text: string) => string): T[] {
    return rows
        .map((row) => ({ row, key: keyOf(textOf(row)) }))
        .sort((a, b) => compareText(a.key, b.key) || compareText(textOf(a.row), textOf(b.row)))
        .map(({ row }) => row)
}

/** A sorted copy. It uses no locale, so every device gets the same order. */
export function sortNaturally<T>(rows: readonly T[], textOf: (row: T) => string): T[] {
    return sortBy(rows, textOf, (text) => naturalKey(termsOf(text)))
}

/** A list from A to Z, with each numbered series together and in its own order. */
export function sortLabels<T extends { label: string }>(items: readonly T[]): T[] {
    return sortBy(items, ({ label }) => label, seriesKey)
}
