import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { Refusal } from '../../refusal'
import { labelKey } from '../../text/labelKey'
import { previewImport } from '../import/preview'
import { readListFile, readPastedList, WHOLE_LINE } from '../import/read'
import { listCsv } from '../listCsv'
import { labelsOf, listOf } from './listOf'

const readFile = (text, options?) => readListFile(new TextEncoder().encode(text), options)
const pairs = ({ drafts }) => drafts.map(({ code, label }) => [code, label])

describe('pasted lines', () => {
    test('are never split at a comma, and repeats and blanks are counted', () => {
        const reading = readPastedList('Civil Judge,Pune\r\n\n  "A" Court \n---\ncivil judge, pune')
        expect(labelsOf(reading.drafts)).toEqual(['Civil Judge,Pune', '"A" Court'])
        expect(reading).toMatchObject({ repeats: 1, skippedLines: [4] })
    })

    test('lose their codes where most have one, unless that is switched off', () => {
        const text = 'O.S. - Original Suit\nARB - COM - Arbitration\nCaveat'
        expect(pairs(readPastedList(text))).toEqual([
            ['O.S.', 'Original Suit'],
            ['ARB - COM', 'Arbitration'],
            [null, 'Caveat'],
        ])
        expect(labelsOf(readPastedList(text, { splitCodes: false }).drafts)).toEqual(text.split('\n'))
    })

    test.each([
        'OS - Original Suit\nCaveat\nAppeal',
        'ADJ - I\nADJ - II',
        'ADJ - Pune\nADJ - Nashik',
        'Civil Judge - Pune\nFamily Court - Pune',
    ])('stay whole in %j', (text) => expect(labelsOf(readPastedList(text).drafts)).toEqual(text.split('\n')))

    test('are refused past 2 MB', () => {
        expect(() => readPastedList('a'.repeat(2 * 1024 * 1024 + 1))).toThrow(/over 2 MB/)
    })

    test('may be cells of a spreadsheet', () => {
        expect(pairs(readPastedList('1\tOS\tOriginal Suit\n2\t\tCaveat'))).toEqual([
            ['OS', 'Original Suit'],
            [null, 'Caveat'],
        ])
    })
})

describe('a file', () => {
    test.each([
        'Label,Code\n"Civil Judge, Pune",CJ\nबहस,',
        '\uFEFFCODE;NAME\r\nCJ;Civil Judge, Pune\r\n;\r\n\r\n;बहस\r\n',
        'Courts,,\nPrinted today\n\n,Court name,Short code\n,"Civil Judge, Pune",CJ\n,बहस',
        'Code, Label\nCJ, "Civil Judge, Pune"\n, बहस',
        'Label\tCode\rCivil Judge, Pune\tCJ\rबहस',
    ])('reads alike as %j', (text) => {
        expect(pairs(readFile(text))).toEqual([
            ['CJ', 'Civil Judge, Pune'],
            [null, 'बहस'],
        ])
        expect(readFile(text).unclear).toBe(false)
    })

    test.each(['', 'Label\n', 'Courts\n', 'Our courts\n\nName\n'])('of one column keeps its commas below %j', (top) => {
        expect(labelsOf(readFile(`${top}Civil Judge, Pune\n"Family Court, Pune"`).drafts)).toEqual([
            'Civil Judge, Pune',
            'Family Court, Pune',
        ])
    })

    test('keeps the lines above a label that looks like a header', () => {
        expect(readFile('High Court\nFamily Court\nMapusa, Court').drafts).toHaveLength(3)
    })

    test('offers a choice where the column is unclear', () => {
        const text = 'state,district,complex\nGoa,North,Mapusa Court\nGoa,South,Margao Court'
        expect(readFile(text)).toMatchObject({ unclear: true, column: 2, header: true })
        expect(labelsOf(readFile(text, { column: 1 }).drafts)).toEqual(['North', 'South'])
        const bare = 'Civil Judge,Pune\nCivil Judge,Nashik'
        expect(readFile(bare).unclear).toBe(true)
        expect(labelsOf(readFile(bare, { column: WHOLE_LINE }).drafts)).toEqual([
            'Civil Judge, Pune',
            'Civil Judge, Nashik',
        ])
    })

    test.each([
        [Buffer.from('Référé', 'latin1'), /not UTF-8/],
        [Buffer.from('Court', 'utf16le'), /not UTF-8/],
        [Buffer.alloc(2 * 1024 * 1024 + 1, 'a'), /over 2 MB/],
        [Buffer.from(`Label,Note\nA,"two\nlines"\n${'b'.repeat(201)},`), /Line 4: keep the label to 200/],
        [Buffer.from(`Label,Aliases\nA,${'b;'.repeat(51)}`), /Line 2: keep to 50 aliases/],
        [Buffer.from('Label,Code\nA,B\n"Open,C\nD,E'), /Line 3 has a quotation mark/],
        [Buffer.from('Label,Code\nCivil Judge, Pune,CJ'), /Line 2 has more cells/],
        [Buffer.from(Array.from({ length: 5001 }, (_, at) => `Court ${at}`).join('\n')), /Line 5001 is past the 5,000/],
    ])('is refused with its cause (%#)', (bytes, message) => expect(() => readListFile(bytes)).toThrow(message))
})

test('an exported list imports back unchanged', () => {
    const unit = fc.constantFrom(...'=+-@\'",; |aB1ह', ' - ', 'Label', ', "')
    const text = fc.string({ unit, minLength: 1 }).map((value) => value.trim())
    const label = text.filter((value) => labelKey(value) !== '')
    const optional = text.map((value) => value || null)
    const draft = fc.record({
        label,
        code: optional,
        note: optional.map((note) => note && `${note}\nx`),
        group: optional,
        aliases: fc.array(label, { maxLength: 3 }),
        archived: fc.boolean(),
    })
    fc.assert(
        fc.property(fc.uniqueArray(draft, { selector: (row) => labelKey(row.label) }), (drafts) => {
            expect(readFile(listCsv(listOf(...drafts))).drafts).toEqual(drafts)
        }),
        { seed: 5, numRuns: 300 },
    )
})

test.each([
    ['pasted', readPastedList],
    ['in a file', readFile],
])('any text %s gives distinct labels that a list can hold, or a refusal', (_how, read) => {
    const piece = fc.constantFrom(...'\n\n\n\r\t,;"aA1ह-', ' - ', 'OS', 'Label', 'Code', 'x'.repeat(150))
    const text = fc.string({
        unit: fc.oneof({ arbitrary: piece, weight: 9 }, fc.string({ unit: 'binary' })),
        maxLength: 30,
        size: 'max',
    })
    const labelsIn = (given) => {
        try {
            return labelsOf(read(given).drafts)
        } catch (error) {
            if (error instanceof Refusal) return []
            throw error
        }
    }
    const property = fc.property(text, (given) => {
        const labels = labelsIn(given)
        expect(labels.filter((label) => !labelKey(label) || label.length > 200 || label.includes('\n'))).toEqual([])
        expect(new Set(labels.map(labelKey)).size).toBe(labels.length)
    })
    fc.assert(property, { seed: 5, numRuns: 2_000 })
})

test('a preview sorts drafts and reports its progress', () => {
    const items = listOf('Appearance', ...Array.from({ length: 300 }, (_, at) => `Court ${at}`))
    const steps = previewImport([{ label: 'Appereance' }, { label: 'court-7' }, { label: 'Court 300' }], items)
    const shares = []
    let step = steps.next()
    for (; !step.done; step = steps.next()) shares.push(step.value)
    expect(shares).toEqual([100 / 304, 200 / 304, 300 / 304])
    expect(step.value).toMatchObject({
        fresh: [{ label: 'Court 300' }],
        existing: [{ item: { id: 'Court 7' } }],
        similar: [{ items: [{ id: 'Appearance' }] }],
        room: 4699,
    })
})
