import { termsOf } from './terms'

/** Text whose plain order is A to Z, with Arabic and Roman numbers by value and ahead of letters. */
function naturalKey(text: string): string {
    return termsOf(text)
        .map(({ word, number }) => (number ? String(number.length).padStart(3, '0') + number : word))
        .join(' ')
}

export function compareText(a: string, b: string): number {
    return a < b ? -1 : Number(a > b)
}

/** A sorted copy. It uses no locale, so every device gets the same order. */
export function sortNaturally<T>(rows: readonly T[], textOf: (row: T) => string): T[] {
    return rows
        .map((row) => ({ row, key: naturalKey(textOf(row)) }))
        .sort((a, b) => compareText(a.key, b.key) || compareText(textOf(a.row), textOf(b.row)))
        .map(({ row }) => row)
}
