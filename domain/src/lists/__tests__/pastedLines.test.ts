import { expect, test } from 'vitest'
import { previewImport } from '../import/preview'
import { readListFile, readPastedList } from '../import/read'
import { listCsv } from '../listCsv'
import { labelsOf, listOf } from './listOf'

const pasted = (...lines) => readPastedList(lines.join('\n')).drafts
const fileOf = (text, options) => readListFile(new TextEncoder().encode(text), options).drafts

function previewOf(...given) {
    const steps = previewImport(...given)
    let step = steps.next()
    while (!step.done) step = steps.next()
    return step.value
}

test.each([
    [['ADJ - Pune', 'CJM - Pune', 'JMFC - Pune']],
    [['ADJ - Pune', 'CJM - Nashik']],
    [['RERA - Pune', 'ITAT - Pune']],
    [['CAT - Delhi', 'NGT - Chennai', 'RERA - Pune']],
])('%j are whole labels', (lines) => expect(labelsOf(pasted(...lines))).toEqual(lines))

test('among coded lines, one without a code stays whole', () => {
    const drafts = pasted(
        'OS - Original Suit',
        'Transfer Petition - Civil',
        'MM - Money Matters',
        'WRIT APPEAL CASES - TAX',
        'ADJ - Additional District Judge',
    )
    expect(drafts.map(({ code, label }) => [code, label])).toEqual([
        ['OS', 'Original Suit'],
        [null, 'Transfer Petition - Civil'],
        ['MM', 'Money Matters'],
        [null, 'WRIT APPEAL CASES - TAX'],
        ['ADJ', 'Additional District Judge'],
    ])
})

test('a list’s numbers and bullets go, and a label’s own number stays', () => {
    const own = ['1st ADJ', '2 ADJ', '313 Statement', '12.3 Cell', 'I. A. Hearing']
    const drafts = pasted(
        '1. Family Court',
        '2) Labour Court',
        '• Rent Court',
        '(iv) DRT',
        '- NCLT',
        '5.Family Court',
        ...own,
    )
    expect(labelsOf(drafts)).toEqual(['Family Court', 'Labour Court', 'Rent Court', 'DRT', 'NCLT', ...own])
})

test('an item that exists gets its blanks filled, and keeps what differs', () => {
    const drafts = fileOf('Name,Code,Name of the Judge,Remarks,Group\nFamily Court,FC,Smt. Rao,Room 4,family')
    expect(previewOf(drafts, listOf({ label: 'Family Court', group: 'civil' })).existing).toMatchObject([
        { fills: { code: 'FC', note: 'Smt. Rao; Room 4' }, differs: ['group'] },
    ])
})

const towns = listOf(...['Gubbi', 'Sira'].map((label) => ({ label, kind: 'complex' })))

test('courts come back from their CSV in their complexes', () => {
    const courts = listOf(
        ...['Gubbi', 'Sira', null].map((complexId) => ({ id: `in ${complexId}`, label: '1. JMFC', complexId })),
    )
    const drafts = fileOf(listCsv(courts, towns), { courtsIn: null })
    expect(drafts.map(({ label, complex }) => [label, complex])).toEqual([
        ['1. JMFC', 'Gubbi'],
        ['1. JMFC', 'Sira'],
        ['1. JMFC', undefined],
    ])
    expect(previewOf(drafts, courts, towns).existing.map(({ item, fills }) => [item, fills])).toEqual(
        courts.map((court) => [court, {}]),
    )
})

test('a court without a complex is put into the first that a file gives it', () => {
    const drafts = fileOf('Court,Complex\nJMFC,\nJMFC,Tiptur', { courtsIn: 'Sira' })
    expect(previewOf(drafts, listOf('JMFC'), towns)).toMatchObject({
        existing: [{ fills: { complex: 'Sira' } }],
        fresh: [{ complex: 'Tiptur' }],
    })
})

test('a one-word name is parted only from a code that is short for it', () => {
    const lines = [
        'OS - Original Suit',
        'WP - Writ Petition',
        'EX - Execution',
        'Misc. Appeal - Family',
        'Suit - Money',
    ]
    expect(labelsOf(pasted(...lines))).toEqual(['Original Suit', 'Writ Petition', 'Execution', ...lines.slice(3)])
})
