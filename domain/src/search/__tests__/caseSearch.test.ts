import fc from 'fast-check'
import { expect, test } from 'vitest'
import { numberKey } from '../caseNumbers'
import { searchCases, searchPreparer } from '../caseSearch'

const links = { clientName: ({ client }) => client, court: () => ({ label: 'Family Court, Pune', code: 'FC' }) }

function found(cases, query) {
    const entries = cases.map((fields, id) => searchPreparer(links)({ id, caseNumber: 'X', title: '-', ...fields }))
    return searchCases(entries, query).map(({ id }) => id)
}

test.each(['os 123 of 2024', '123/24', 'OS–123–2024', '0123/2024', 'O.S.No.123/2024', '१२३'])(
    '%s finds O.S. No. 123/2024 first',
    (query) => {
        expect(found([{ caseNumber: 'O.S. 1123/2024' }, { caseNumber: 'O.S. No. 123/2024' }], query)).toEqual([1, 0])
    },
)

test('a year stored short is found in full, and the same type comes before another', () => {
    expect(found([{ caseNumber: 'COS 7/2005' }, { caseNumber: 'OS 007/05' }], 'os 7/2005')).toEqual([1, 0])
    expect(found([{ caseNumber: 'OS 17/2005' }, { caseNumber: 'OS 7/2005' }], '7/05')).toEqual([1, 0])
})

test('a short year counts wherever it closes a part of the number', () => {
    const cases = [{ caseNumber: 'IA 5/24 in OS 12/20' }, { caseNumber: 'OS 5/24 (Pune)' }]
    expect(found(cases, '5/2024')).toEqual([0, 1])
    expect(found(cases, '12 of 2020')).toEqual([0])
})

test('a serial number that looks like a year still comes first', () => {
    const cases = [{ caseNumber: 'OS 2023/2024' }, { caseNumber: 'OS 2024/2023' }, { caseNumber: 'OS 2024/2024' }]
    expect(found(cases, 'os 2024/2023')).toEqual([1, 0])
    expect(found(cases, '2024/2024')[0]).toBe(2)
})

test('a case stays listed through every keystroke of its own number', () => {
    const caseNumber = 'O.S. No. 123 of 2024'
    for (let typed = 2; typed <= caseNumber.length; typed++) {
        expect(found([{ caseNumber }], caseNumber.slice(0, typed)), caseNumber.slice(0, typed)).toEqual([0])
    }
})

test('vowel signs count', () => {
    const cases = [{ client: 'राम' }, { client: 'सीमा' }]
    expect(found(cases, 'रामा')).toEqual([])
    expect(found(cases, 'राम')).toEqual([0])
})

test('every word must match, in any order and any field, and parts of words count', () => {
    const cases = [
        { caseNumber: 'W.P.(C) 9/2020', title: 'Rao v. State', opposingLawyerName: 'José Kale' },
        { title: 'Rao v. Rao', opposingParty: 'Deccan Bank' },
    ]
    expect(found(cases, 'wpc')).toEqual([0])
    expect(found(cases, 'jose RAO')).toEqual([0])
    expect(found(cases, 'pune, ecca')).toEqual([1])
    expect(found(cases, 'rao mumbai')).toEqual([])
    expect(found(cases, '..')).toEqual([])
})

test('any case number finds itself, and no text breaks a search', () => {
    const number = fc.stringMatching(/^[A-Z.()]{1,6} (No\. )?\d{1,5}(\/| of )\d{2,4}$/)
    const property = fc.property(number, fc.string({ unit: 'binary' }), (caseNumber, noise) => {
        expect(found([{ caseNumber }], caseNumber)).toEqual([0])
        expect(found([{ caseNumber: noise }], noise).length).toBeLessThan(2)
        expect(numberKey(noise)).toBeTypeOf('string')
    })
    fc.assert(property, { seed: 4, numRuns: 500 })
})
