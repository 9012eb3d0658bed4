import fc from 'fast-check'
import { expect, test } from 'vitest'
import { numberKey } from '../caseNumbers'
import { searchCases } from '../caseSearch'
import { searchPreparer } from '../keys'
import { matchesIn } from '../matches'
import { soughtIn } from '../query'

// A court's id is its label.
const links = { get: (_entity, id) => ({ id, label: id, aliases: [] }) }

function caseOf({ client, phone, court = 'Family Court, Pune', ...fields }, id) {
    const blank = { caseNumber: 'X', title: '-', otherNumbers: [], notes: '' }
    return { ...blank, id, courtId: court, clientCard: { name: client, phone }, ...fields }
}

function search(cases, query) {
    const { direct, loose } = searchCases(cases.map(caseOf).map(searchPreparer(links)), query)
    return { direct: direct.map(({ id }) => id), loose: loose.map(({ id }) => id) }
}

const found = (cases, query) => Object.values(search(cases, query)).flat()

test.each(['os 123 of 2024', '123/24', 'OS–123–2024', '0123/2024', 'O.S.No.123/2024', '१२३', '2024 123'])(
    '%s finds O.S. No. 123/2024 first',
    (query) => {
        expect(found([{ caseNumber: 'O.S. 1123/2024' }, { caseNumber: 'O.S. No. 123/2024' }], query)[0]).toBe(1)
    },
)

test('a number with its year finds that case alone, whatever its court and CNR', () => {
    const cases = Array.from({ length: 31 }, (_, n) => ({
        caseNumber: `O.S. ${n}/2024`,
        court: 'CCH20 I ADDL. JUDGE',
        cnr: `KABC01${String(n).padStart(6, '0')}2024`,
    }))
    for (const query of ['O.S. 20/2024', '20/24', '20-2024']) expect(found(cases, query), query).toEqual([20])
    for (const query of ['1/2024', '1 of 2024', '1 / 24']) expect(found(cases, query), query).toEqual([1])
})

test.each(['v.', 'vs', 'Vs.', 'v/s', 'versus'])('%s reads like every other way to write it', (versus) => {
    const cases = ['v.', 'V/S', 'versus'].map((stored) => ({ title: `Lakshmi ${stored} Irfan` }))
    expect(search(cases, `Lakshmi ${versus} Irfan`).direct).toEqual([0, 1, 2])
})

test.each([
    ['Sharma and Sons', { client: 'Sharma & Sons' }],
    ['M/s Sharma&Sons', { client: 'Sharma and Sons' }],
    ['Advocate Suresh', { opposingLawyerName: 'Adv. Suresh' }],
    ['Adv. Suresh', { opposingLawyerName: 'Suresh' }],
    ['adv.suresh', { opposingLawyerName: 'Suresh' }],
    ['Sri Suresh', { opposingLawyerName: 'Suresh' }],
    ['Dr.Suresh', { client: 'Suresh' }],
    ['Lakshmi-vs-Irfan', { title: 'Lakshmi v. Irfan' }],
    ['29th acjm court', { court: 'XXIX ADDL CJM' }],
    ['cjm mysore', { court: 'CJM, Mysuru' }],
    ['K.V. Rao', { client: 'K. V. Rao' }],
    ['and', { title: 'Andhra Bank v. Rao' }],
    ['acjm 29', { court: 'XXIX ADDL CJM' }],
    ['principal civil', { court: 'PRL CIVIL JUDGE' }],
    ['additional district judge 4', { court: 'IV th ADJ' }],
])('%s finds %o', (query, fields) => {
    expect(search([{}, fields], query)).toEqual({ direct: [1], loose: [] })
})

test('a court’s number is whole, however it is written', () => {
    const cases = ['XIV', 'IV', 'VI', 'V'].map((number) => ({ court: `${number} Addl. Civil Judge` }))
    for (const query of ['4 acj', '4th addl', 'IV th ACJ', 'civil iv', 'fourth acj'])
        expect(found(cases, query), query).toEqual([1])
    expect(found(cases, 'V ACJ')).toEqual([3])
    expect(found(cases, 'ACJ V')[0]).toBe(3)
})

test('a whole name in one field leads', () => {
    const cases = [
        { title: 'Anil Kamat v. Meera Nair' },
        { client: 'Anil K. Nair' },
        { opposingLawyerName: 'Anil Nair' },
    ]
    expect(found(cases, 'Anil Nair')).toEqual([2, 1, 0])
    expect(found(cases, 'Nair Anil')).toEqual([1, 2, 0])
})

test.each([
    ['Laxmi', 'Lakshmi'],
    ['Sita', 'Seetha'],
    ['Mohammad', 'Mohammed'],
    ['Mohd', 'Mohammed'],
    ['Muhammad', 'Md.'],
    ['Agrawal', 'Aggarwal'],
    ['Chowdhury', 'Chaudhary'],
    ['Sreenivas', 'Shrinivas'],
    ['Gouda', 'Gowda'],
    ['Sheikh', 'Shaik'],
    ['Aiyar', 'Iyer'],
    ['Iyengar', 'Ayyangar'],
])('%s finds %s as a similar spelling, after the same one', (typed, stored) => {
    const cases = [{ title: `${stored} v. State` }, { client: typed }, { client: `${stored}nathan`.replace('.', '') }]
    expect(search(cases, typed)).toEqual({ direct: [1], loose: [0] })
})

test('other names and case numbers are never similar', () => {
    expect(found([{ client: 'Sunil' }, { client: 'Anita' }], 'Anil')).toEqual([])
    expect(found([{ client: 'Satya' }, { client: 'Swati' }], 'Sita')).toEqual([])
    expect(found([{ caseNumber: 'CRLP 12/2024' }, { caseNumber: 'CRLAP 13/2024' }], 'CRLAP 12/2024')).toEqual([])
})

test('notes match whole words only, and come last', () => {
    const cases = [
        { notes: 'Copy of F.I.R. No. 212/2023 filed' },
        { notes: 'Confirm 2120' },
        { otherNumbers: ['FIR 212/23'] },
    ]
    for (const query of ['FIR 212', 'f.i.r. 212/2023'])
        expect(search(cases, query)).toEqual({ direct: [2], loose: [0] })
})

const FULL = {
    caseNumber: 'O.S. 7/2024',
    title: 'Lakshmi v. Irfan',
    client: 'Seetha Rao',
    phone: '+919876543210',
    opposingLawyerPhone: '080 2222 3333',
    cnr: 'KABC010012342024',
    otherNumbers: ['Filing 90/2023', 'Misc 55/2021'],
    notes: 'The client says that the police registered FIR 212 at Hebbal.',
}

test.each([
    ['KABC010012342024', [['cnr', FULL.cnr]]],
    ['kabc01-001234-2024', [['cnr', FULL.cnr]]],
    ['098765 43210', [['clientPhone', FULL.phone]]],
    ['+91 98765-43210', [['clientPhone', FULL.phone]]],
    ['+918022223333', [['opposingLawyerPhone', FULL.opposingLawyerPhone]]],
    ['55/21', [['otherNumbers', 'Misc 55/2021']]],
    ['FIR 212', [['notes', '…the police registered FIR 212 at Hebbal.']]],
    [
        'irfan 9876543210',
        [
            ['title', FULL.title],
            ['clientPhone', FULL.phone],
        ],
    ],
    ['sita rao', [['client', FULL.client, true]]],
])('%s says what it matched', (query, expected) => {
    expect(found([{}, FULL], query)).toEqual([1])
    const matches = expected.map(([field, text, similar = false]) => ({ field, text, similar }))
    expect(matchesIn(caseOf(FULL), links, soughtIn(query))).toEqual(matches)
})

test('a year stored short is found in full, and the same type comes before another', () => {
    expect(found([{ caseNumber: 'COS 7/2005' }, { caseNumber: 'OS 007/05' }], 'os 7/2005')).toEqual([1, 0])
    expect(found([{ caseNumber: 'OS 17/2005' }, { caseNumber: 'OS 7/2005' }], '7/05')).toEqual([1])
})

test('a short year counts wherever it closes a part of the number', () => {
    const cases = [{ caseNumber: 'IA 5/24 in OS 12/20' }, { caseNumber: 'OS 5/24 (Pune)' }]
    expect(found(cases, '5/2024')).toEqual([0, 1])
    expect(found(cases, '12 of 2020')).toEqual([0])
})

test('a serial number that looks like a year still comes first', () => {
    const cases = [{ caseNumber: 'OS 2023/2024' }, { caseNumber: 'OS 2024/2023' }, { caseNumber: 'OS 2024/2024' }]
    expect(found(cases, 'os 2024 2023')).toEqual([1, 0])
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
        expect(found([{ caseNumber: noise, notes: noise, court: noise }], noise).length).toBeLessThan(2)
        expect(numberKey(noise)).toBeTypeOf('string')
    })
    fc.assert(property, { seed: 4, numRuns: 500 })
})
