import { describe, expect, test } from 'vitest'
import table from '../../data/abbreviations.json'
import { cutKeepingNumbers } from '../../text/cut'
import { sortLabels } from '../../text/naturalOrder'
import { additionJudge } from '../addition'
import { likelyGroups } from '../duplicates'
import { listFinder } from '../find'
import { courtSeries } from '../series'
import { proposedCodes } from '../shortCodes'
import { shownNames } from '../shownNames'
import { labelsOf, listOf } from './listOf'

const series = (name, to, numerals = 'roman') => courtSeries({ name, from: 1, to, numerals })
const districts = series('Additional District Judge', 14)
const magistrates = series('Judicial Magistrate First Class', 12, 'arabic')
const towns = listOf(...['PRL CIVIL JUDGE, Gubbi', 'Sira'].map((label) => ({ label, kind: 'complex' })))
const inTowns = (...labels) =>
    listOf(...labels.map((label, at) => ({ id: `court ${at}`, label, complexId: towns[at]?.id ?? null })))

describe('Find', () => {
    const find = listFinder(
        listOf(
            ...districts,
            ...magistrates,
            'XXIX ADDL CJM',
            'IX ADDL CHIEF JUDICIAL MAGISTRATE',
            'PRL SENIOR CIVIL JUDGE',
            'PRL CIVIL JUDGE',
            'CCH24 XX ADDL. CITY CIVIL AND SESSIONS JUDGE',
            'CCH28 XXIV ADDL. CITY CIVIL AND SESSIONS JUDGE',
            { label: 'Family Court 2', note: 'Smt. Kulkarni, room 12' },
        ),
    )
    const recent = ['IV Additional District Judge', 'Judicial Magistrate First Class 7', 'PRL SENIOR CIVIL JUDGE']

    test.each([
        ['I ADJ', 'I Additional District Judge'],
        ['first adj', 'I Additional District Judge'],
        ['IV Addl District Judge', 'IV Additional District Judge'],
        ['4th adj court', 'IV Additional District Judge'],
        ['IV Addl. District Court', 'IV Additional District Judge'],
        ['4th addl district and sessions judge', 'IV Additional District Judge'],
        ['4 adsj', 'IV Additional District Judge'],
        ['adjiv', 'IV Additional District Judge'],
        ['XXIXACJM', 'XXIX ADDL CJM'],
        ['family judge', 'Family Court 2'],
        ['thirteenth adj', 'XIII Additional District Judge'],
        ['twenty-ninth acjm', 'XXIX ADDL CJM'],
        ['court no. 24', 'CCH24 XX ADDL. CITY CIVIL AND SESSIONS JUDGE'],
        ['jmfc 1', 'Judicial Magistrate First Class 1'],
        ['jm 1st class no. 2', 'Judicial Magistrate First Class 2'],
        ['acjm 29', 'XXIX ADDL CJM'],
        ['additional chief 9', 'IX ADDL CHIEF JUDICIAL MAGISTRATE'],
        ['cch 24', 'CCH24 XX ADDL. CITY CIVIL AND SESSIONS JUDGE'],
        ['24 city civil', 'CCH28 XXIV ADDL. CITY CIVIL AND SESSIONS JUDGE'],
        ['kulkarni', 'Family Court 2'],
        ['room 12', 'Family Court 2'],
    ])('%s gives only %s, whatever was chosen lately', (query, label) =>
        expect(labelsOf(find(query, recent))).toEqual([label]),
    )

    test('a closer label beats a recent one, which only breaks ties', () => {
        expect(labelsOf(find('principal civil', recent))).toEqual(['PRL CIVIL JUDGE', 'PRL SENIOR CIVIL JUDGE'])
        expect(find('adj', recent)[0].label).toBe('IV Additional District Judge')
    })

    test.each(['adj 15', 'hall 20', 'acjm 2', 'XX ACJM', 'cch 20', 'city civil 28'])(
        '%s gives no court with another number',
        (query) => expect(find(query)).toEqual([]),
    )

    test('words in full find their abbreviation', () =>
        expect(labelsOf(listFinder(listOf('V th ADJ', 'IV th ADJ'))('additional district judge 4'))).toEqual([
            'IV th ADJ',
        ]))

    test('a complex’s town finds its courts, and the rest of its name does not', () => {
        const courts = inTowns('ADDL CIVIL JUDGE', 'ADDL CIVIL JUDGE')
        const inTown = listFinder(courts, { complexes: towns })
        expect(inTown('acj sira')).toEqual([courts[1]])
        expect(inTown('prl civil judge')).toEqual([])
    })
})

describe('labels are alike', () => {
    const alike = (kind, ...labels) => likelyGroups(listOf(...labels.map((label) => ({ label, kind })))).length === 1

    test.each([
        ['court', 'Sr Civil Judge and JMFC', 'SENIOR CIVIL JUDGE AND JMFC'],
        ['court', 'IV th ADJ', 'Court of the 4th Addl. District Judge'],
        ['court', 'Rent Contoller', 'Rent Controller'],
        ['court', 'Family Court, Bangalore', 'Family Court, Banglore'],
        ['purpose', 'W.S.', 'Written Statement'],
        ['purpose', 'EVIDENCE', 'EVIDENCES'],
    ])('as a %s: %s and %s', (...pair) => expect(alike(...pair)).toBe(true))

    test.each([
        ['Family Court, Raipur', 'Family Court, Jaipur'],
        ['Family Court Raipur', 'Family Court Rampur'],
        ['CJM Nagpur', 'CJM Nagaur'],
        ['CJM Patna', 'CJM Patan'],
        ['Sr Civil Judge', 'Jr Civil Judge'],
        ['ACJM', 'CJM'],
        ['JMFC', 'JMFC 1'],
    ])('but not %s and %s', (...pair) => expect(alike('court', ...pair)).toBe(false))

    test('but never across complexes, even by way of a court that has none', () => {
        const [gubbi, sira, none] = inTowns('Sr Civil Judge', 'SENIOR CIVIL JUDGE', 'Snr. Civil Judge')
        expect(likelyGroups([gubbi, sira], towns)).toEqual([])
        expect(likelyGroups([{ ...none, order: -1 }, gubbi, sira], towns).map(labelsOf)).toEqual([
            ['Snr. Civil Judge', 'Sr Civil Judge'],
        ])
        expect(additionJudge([gubbi], towns)('Sr Civil Judge', 'Sira')).toEqual({ verdict: 'new' })
    })

    test('but not to an addition that was undone', () => {
        const judge = additionJudge(listOf({ label: 'Rent Contoller', archived: true, undone: true }))
        expect(['Rent Controller', 'Rent Contoller'].map((label) => judge(label).verdict)).toEqual(['new', 'new'])
    })
})

test('no abbreviation has two meanings', () => {
    const forms = Object.values({ ...table.words, ...table.phrases }).flat()
    expect(new Set(forms).size).toBe(forms.length)
})

test('A to Z keeps each series together, however it is abbreviated', () => {
    const labels = [
        'I Additional District Judge',
        'II Addl. Dist. Judge',
        'IX Additional District Judge',
        'I Civil Judge',
        'V Civil Judge',
        'Court 2',
        'Court 10',
    ]
    expect(labelsOf(sortLabels(listOf(...labels).reverse()))).toEqual(labels)
})

describe('a court’s names', () => {
    test.each([
        ['CCH28 XXIV ADDL. CITY CIVIL AND SESSIONS JUDGE', 'CCH 28'],
        ['XXIV ADDL. CITY CIVIL AND SESSIONS JUDGE (CCH-28)', 'CCH 28'],
        ['SCCH - 08 - VI ADDL SMALL CAUSES JUDGE', 'SCCH 8'],
        ['IX ADDL CHIEF JUDICIAL MAGISTRATE , AMRAPUR CITY', 'ACJM 9'],
        ['Judicial Magistrate First Class 7', 'JMFC 7'],
        ['Sr Civil Judge and JMFC', 'SCJ&JMFC'],
    ])('%s is proposed %s', (label, code) => expect(proposedCodes(listOf(label), []).get(label)).toBe(code))

    test('a code that is taken is not proposed again', () => {
        const courts = listOf(
            { label: 'Fourth court', code: 'ADJ-4' },
            'IV Additional District Judge',
            'IV Addl District Judge, Pune',
        )
        expect([...proposedCodes(courts, []).values()]).toEqual(['ADJ 4 Pune'])
    })

    test('a cut keeps the number', () =>
        expect(cutKeepingNumbers('Additional District and Sessions Judge, Court No. 14', 30)).toBe(
            'Additional District and… 14',
        ))

    test('the complex is added only to a label that is shared', () => {
        const nameOf = shownNames([...inTowns('ADDL CIVIL JUDGE', 'Addl. Civil Judge', 'High Court'), ...towns])
        expect([0, 1, 2].map((at) => nameOf(`court ${at}`))).toEqual([
            { full: 'ADDL CIVIL JUDGE (PRL CIVIL JUDGE, Gubbi)', short: 'ADDL CIVIL JUDGE (Gubbi)' },
            { full: 'Addl. Civil Judge (Sira)', short: 'Addl. Civil Judge (Sira)' },
            { full: 'High Court', short: 'High Court' },
        ])
    })
})
