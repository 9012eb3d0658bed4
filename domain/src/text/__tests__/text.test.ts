import fc from 'fast-check'
import { expect, test } from 'vitest'
import { labelKey } from '../labelKey'
import { sortNaturally } from '../naturalOrder'
import { HIGHEST_ROMAN, romanOf, termsOf } from '../terms'

const numbers = (text) => termsOf(text).flatMap(({ number }) => number ?? [])

test.each([
    ['ADJ-II', 'A.D.J. II'],
    ['Référé', 'REFERE'],
    ['Court १२', 'court12'],
    ['Evi\u200bdence\u00ad', 'Evidence'],
    ['\u095bमानत', 'ज\u093cमानत'],
    ['Straße Ⅳ', 'STRASSE IV'],
])('%s is the same label as %s', (a, b) => expect(labelKey(a)).toBe(labelKey(b)))

test.each([
    ['ADJ-II', 'ADJ-III'],
    ['1/2', '12'],
    ['राम', 'रामा'],
])('%s is not the same label as %s', (a, b) => expect(labelKey(a)).not.toBe(labelKey(b)))

test.each(['', '  ', '--.', '।', '\u200d', '❤️'])('%j has no key', (text) => expect(labelKey(text)).toBe(''))

test('a key ignores normal form and surrounding punctuation, and is its own key', () => {
    fc.assert(
        fc.property(fc.string({ unit: fc.constantFrom(...'aZé İ1२٣./-रामा़ß') }), (text) => {
            const key = labelKey(text)
            expect(labelKey(`(${text.normalize('NFD')}).`)).toBe(key)
            expect(labelKey(key)).toBe(key)
        }),
        { seed: 1 },
    )
})

test.each(['IV', '4', '04', '4th', 'IV th', 'IVth', 'A.D.J. IV', 'A.D.J.-4', '४'])('%s is four', (text) =>
    expect(numbers(text)).toEqual(['4']),
)

test.each(['Civil', 'MC', 'CC', 'DV', 'C.M.', 'I.A.', 'D. V. Act', 'N.I. Act', 'List', 'Ind', 'Mix'])(
    '%s holds no numeral',
    (text) => expect(numbers(text)).toEqual([]),
)

test('numbers sort by value', () => {
    expect(sortNaturally(['IX th ADJ', 'V th ADJ', 'Court 10', 'IV th ADJ', 'Court 2', 'Civil'], String)).toEqual([
        'IV th ADJ',
        'V th ADJ',
        'IX th ADJ',
        'Civil',
        'Court 2',
        'Court 10',
    ])
})

test('any shuffle of a series in mixed numerals sorts back', () => {
    const labels = Array.from({ length: HIGHEST_ROMAN }, (_, at) => `Judge ${at % 3 ? romanOf(at + 1) : at + 1}`)
    fc.assert(
        fc.property(fc.shuffledSubarray(labels, { minLength: labels.length }), (shuffled) => {
            expect(sortNaturally(shuffled, String)).toEqual(labels)
        }),
        { seed: 2, numRuns: 20 },
    )
})
