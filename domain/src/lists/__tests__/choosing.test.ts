import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { CASE_LISTS } from '../../model'
import { romanOf } from '../../text/terms'
import { additionJudge } from '../addition'
import { caseTypeSuggester } from '../caseTypes'
import { likelyGroups } from '../duplicates'
import { listFinder } from '../find'
import { courtSeries } from '../series'
import { starterItems } from '../starter'
import { rankByGroup, suggestNext } from '../suggestions'
import { labelsOf, listOf } from './listOf'

const starter = (kind) => listOf(...starterItems('IN', kind))

describe('Find', () => {
    const courts = listOf(
        'ADJ 41',
        'XIV Additional District Judge',
        'IV Additional District & Sessions Judge, Pune',
        'IV Additional District Judge',
        { label: 'Old Fort Court', mergedIntoId: 'ADJ 41' },
        { label: 'Rent Court', archived: true },
    )
    const find = listFinder(courts)

    test.each(['adj 4', '4 adj', 'A.D.J. IV', 'adj4th', 'adj ४'])('%s finds the fourth courts', (query) =>
        expect(find(query)).toEqual([courts[3], courts[2]]),
    )

    test.each([
        ['caseType', 'os', 'Original Suit'],
        ['caseType', 'suit orig', 'Original Suit'],
        ['caseType', 'crlmp', 'Criminal Miscellaneous Petition'],
        ['purpose', 'बहस', 'Arguments'],
        ['court', 'jmfc', 'Judicial Magistrate First Class'],
    ])('among each %s, %s leads to %s', (kind, query, label) =>
        expect(listFinder(starter(kind))(query)[0].label).toBe(label),
    )

    test('merged labels lead to the keeper, and archived items are left out', () => {
        expect(labelsOf(find('fort'))).toEqual(['ADJ 41'])
        expect(find('rent')).toEqual([])
        expect(labelsOf(listFinder(courts, { withArchived: true })('rent'))).toEqual(['Rent Court'])
    })

    test('recent choices lead, but not over an exact match', () => {
        const orders = listFinder(listOf('Orders', 'Final Order', 'Order', 'Steps'))
        expect(labelsOf(orders('order', ['Orders']))).toEqual(['Order', 'Orders', 'Final Order'])
        expect(labelsOf(orders('', ['Steps', 'Order']))).toEqual(['Steps', 'Order', 'Orders', 'Final Order'])
    })

    test('every start of a label finds it, unless it stops inside a number', () => {
        for (const items of [courts.slice(0, 4), listOf('4th Court', 'IV th A.D.J.'), ...CASE_LISTS.map(starter)]) {
            const finder = listFinder(items)
            for (const { label } of items) {
                for (let end = 1; end <= label.length; end++) {
                    if (/^(\d\d|[IVX]{2})$/.test(label.slice(end - 1, end + 1))) continue
                    expect(labelsOf(finder(label.slice(0, end))), label.slice(0, end)).toContain(label)
                }
            }
        }
    })
})

describe('adding a label', () => {
    const judge = additionJudge(
        listOf(
            'ADJ-II',
            'IV ADJ',
            'Appearance',
            'Senior Civil Judge',
            'Evidence',
            'Court No. 7',
            'First Addl Judge',
            { label: 'Steps', archived: true },
            { label: 'Original Suit', code: 'O.S.' },
            { label: 'Proof', mergedIntoId: 'Evidence' },
        ),
    )

    test.each([
        ['A.D.J. II', 'same', 'ADJ-II'],
        ['proof', 'same', 'Evidence'],
        ['STEPS', 'archived', 'Steps'],
    ])('%s is %s', (label, verdict, id) => expect(judge(label)).toMatchObject({ verdict, item: { id } }))

    test.each([
        ['Appereance', 'Appearance'],
        ['For Evidnece', 'Evidence'],
        ['ADJ 4', 'IV ADJ'],
        ['4th A.D.J.', 'IV ADJ'],
        ['IV th ADJ', 'IV ADJ'],
        ['Court 7', 'Court No. 7'],
        ['OS', 'Original Suit'],
    ])('%s may mean %s', (label, id) => expect(judge(label)).toMatchObject({ verdict: 'similar', items: [{ id }] }))

    test.each(['ADJ-III', 'ADJ', 'Junior Civil Judge', 'Third Addl Judge'])('%s is new', (label) =>
        expect(judge(label)).toEqual({ verdict: 'new' }),
    )

    test('abbreviations one letter apart are not near misses', () => {
        expect(additionJudge(listOf('CRLMP'))('Crl.R.P.')).toEqual({ verdict: 'new' })
    })

    test('a blank or overlong label is named as such', () => {
        expect([' -. ', 'a'.repeat(201)].map((label) => judge(label).verdict)).toEqual(['blank', 'tooLong'])
    })

    test('numerals are near misses exactly when their values agree', () => {
        const number = fc.integer({ min: 1, max: 14 })
        fc.assert(
            fc.property(number, number, (a, b) => {
                const { verdict } = additionJudge(listOf(`${romanOf(a)} District Judge`))(`District Judge ${b}`)
                expect(verdict).toBe(a === b ? 'similar' : 'new')
            }),
            { seed: 4, numRuns: 300 },
        )
    })
})

describe('duplicates', () => {
    test('are grouped without chains', () => {
        const items = listOf('Order', 'ADJ 1', 'Orders', 'ADJ 2', 'Borders', 'I ADJ', 'Argument', {
            label: 'Arguments',
            archived: true,
        })
        expect(likelyGroups(items).map(labelsOf)).toEqual([
            ['Order', 'Orders'],
            ['ADJ 1', 'I ADJ'],
        ])
    })

    test('are absent from the starter lists', () => {
        for (const country of ['IN', 'GB']) {
            for (const kind of CASE_LISTS)
                expect(likelyGroups(listOf(...starterItems(country, kind))).map(labelsOf)).toEqual([])
        }
    })
})

describe('a series of courts', () => {
    const series = { name: 'Additional District Judge', from: 1, to: 14, place: 'Pune', numerals: 'roman' }

    test('is numbered in order', () => {
        expect(courtSeries(series)).toHaveLength(14)
        expect(courtSeries(series)[3].label).toBe('IV Additional District Judge, Pune')
        expect(courtSeries({ ...series, place: ' ', numerals: 'arabic' })[13].label).toBe(
            'Additional District Judge 14',
        )
    })

    test.each([
        [{ name: '..' }, 'name'],
        [{ name: 'a'.repeat(199) }, 'name'],
        [{ from: Number.NaN }, 'from'],
        [{ from: 15 }, 'to'],
        [{ to: 1e9 }, 'to'],
    ])('refuses bad input at its field (%#)', (change, field) =>
        expect(() => courtSeries({ ...series, ...change })).toThrow(
            expect.objectContaining({ fields: { [field]: expect.any(String) } }),
        ),
    )
})

describe('suggestions', () => {
    test.each([
        ['O.S. 123/2024', ['Original Suit']],
        ['os no.123 of 2024', ['Original Suit']],
        ['123/2024 RCS', ['Original Suit']],
        ['CS(COMM) 4/2025', ['Commercial Suit']],
        ['W.P.(Crl.) 9/2026', ['Writ Petition (Criminal)']],
        ['CC/12/2026', ['Criminal Case', 'Consumer Case']],
        ['O.S.A. 1/2020', []],
        ['138/2024', []],
    ])('%s suggests %j', (caseNumber, labels) => {
        const types = listOf(...starterItems('IN', 'caseType'), { label: 'Consumer Case', aliases: ['CC'] })
        expect(labelsOf(caseTypeSuggester(types)(caseNumber))).toEqual(labels)
    })

    const items = listOf(
        'Notice',
        { label: 'Issues', group: 'civil' },
        { label: 'Charge', group: 'criminal' },
        'Evidence',
        'Arguments',
        'Judgment',
        { label: 'Args', mergedIntoId: 'Arguments' },
        { label: 'Stayed', archived: true },
    )

    test('what usually followed leads, through merges', () => {
        const histories = [
            ['Notice', 'Notice', null, 'Args'],
            ['Notice', 'Arguments'],
            ['Notice', 'Evidence'],
            ['Notice', 'Stayed'],
        ]
        expect(labelsOf(suggestNext({ items, histories, currentId: 'Notice' }))).toEqual([
            'Arguments',
            'Evidence',
            'Issues',
        ])
    })

    test('list order and the group serve where there is no history', () => {
        expect(labelsOf(suggestNext({ items, histories: [], currentId: 'Notice', group: 'Criminal' }))).toEqual([
            'Charge',
            'Evidence',
            'Arguments',
        ])
        expect(labelsOf(rankByGroup(items.slice(0, 4), 'criminal'))).toEqual(['Notice', 'Charge', 'Evidence', 'Issues'])
        expect(rankByGroup(items, 'family')).toEqual(items)
    })
})
