import type { ListItem } from '../model'
import { inFull, isFiller, labelTerms } from '../text/abbreviations'
import { labelKey } from '../text/labelKey'
import { splitHall } from './hallCode'
import { complexOf, readerOf } from './keeper'
import { shelvedBy } from './shelves'
import { placeOf, splitTown } from './towns'

/** The hall code, or else initials and numbers, as advocates write them: "CCH 28", "ACJM 9", "SCJ&JMFC". */
function codeFor(label: string): string {
    const { hall, rest } = splitHall(labelTerms(splitTown(label).name))
    if (hall) return `${hall.letters.toUpperCase()} ${hall.number}`
    const words = rest.flatMap(({ word, number }) => (number ? [] : word))
    if (words.length > 3 && words.at(-1) === 'court') words.pop()
    const letters = words.map((word) => {
        if (isFiller(word)) return word === 'and' ? '&' : ''
        return inFull(word).length > 1 || words.length === 1 ? word : /^.\p{M}*/u.exec(word)?.[0]
    })
    return [letters.join('').toUpperCase(), ...rest.flatMap(({ number }) => number ?? [])].join(' ').trim()
}

/**
 * A code for each of these courts that has none, by its id. One that another court would share takes its town, and
 * is not proposed if it is still shared.
 */
export function proposedCodes(courts: readonly ListItem[], complexes: readonly ListItem[]): Map<string, string> {
    const rows = readerOf(complexes)
    const byCode = <T extends { code: string }>(all: T[]): T[][] => [
        ...shelvedBy(all, ({ code }) => labelKey(code)).values(),
    ]
    const townOf = (court: ListItem): string => {
        const complex = complexOf(rows, court)
        return splitTown(court.label).town ?? (complex ? placeOf(complex) : '')
    }
    const plain = courts.map((court) => ({ court, code: court.code ?? codeFor(court.label) }))
    const placed = byCode(plain).flatMap((same) =>
        same.map(({ court, code }) => ({
            court,
            code: same.length === 1 || court.code ? code : `${code} ${townOf(court)}`.trim(),
        })),
    )
    const alone = byCode(placed).flatMap((same) => (same.length === 1 ? same : []))
    const useful = alone.filter(({ court, code }) => !court.code && code.length < court.label.length)
    return new Map(useful.map(({ court, code }) => [court.id, code]))
}
