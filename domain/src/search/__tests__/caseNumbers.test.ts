import fc from 'fast-check'
import { expect, test } from 'vitest'
import { numberKey, otherNumbersAfter } from '../caseNumbers'

test.each(['os 123 of 2024', 'O.S. No. 0123/2024', 'OS–१२३–2024'])('%s is the number O.S. 123/2024', (typed) => {
    expect(numberKey(typed)).toBe(numberKey('O.S. 123/2024'))
})

test.each(['O.S. 1123/2024', 'O.S. 12/32024', 'A.S. 123/2024'])('%s is another number', (typed) => {
    expect(numberKey(typed)).not.toBe(numberKey('O.S. 123/2024'))
})

test('a number has one key however it is written, and any text has a key', () => {
    const mark = fc.constantFrom('/', '-', ' ', ' of ', ' – ')
    const zeros = fc.constantFrom('', '0', '00')
    const [serial, year] = [fc.integer({ min: 1, max: 99_999 }), fc.integer({ min: 1950, max: 2049 })]
    const property = fc.property(
        serial,
        year,
        mark,
        zeros,
        fc.string({ unit: 'binary' }),
        (n, year, mark, zeros, noise) => {
            const key = numberKey(`OS ${n}/${year}`)
            expect(numberKey(`O.S. No. ${zeros}${n}${mark}${String(year).slice(2)}`)).toBe(key)
            expect(numberKey(`OS ${n + 1}/${year}`)).not.toBe(key)
            expect(numberKey(noise)).toMatch(/^[\p{L}\p{M}\d ]*$/u)
        },
    )
    fc.assert(property, { seed: 4, numRuns: 1_000 })
})

test('a new number keeps the earlier one, once, and a respelling does not', () => {
    const matter = { caseNumber: 'FR 9/2024', otherNumbers: ['FIR 2/2024', 'OS 5/2024'] }
    expect(otherNumbersAfter(matter, { caseNumber: 'O.S. 5/24' })).toEqual(['FIR 2/2024', 'FR 9/2024'])
    expect(otherNumbersAfter(matter, { caseNumber: 'CC 1/25', otherNumbers: ['fr 9/24'] })).toEqual(['FR 9/2024'])
    expect(otherNumbersAfter(matter, { caseNumber: 'F.R. No. 9 of 2024' })).toBeUndefined()
})
