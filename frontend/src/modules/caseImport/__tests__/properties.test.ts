import { ecourtsCase, myCases } from '@advocate-diary/domain/caseImport/__tests__/files'
import { writeCsv } from '@advocate-diary/domain/csv/write'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { takeBack } from '../imports'
import { bareDiary, importFile, shownRows } from './importing'

// Few values, so that rows and files often speak of the same case. The full-size run sets IMPORT_RUNS=5000.
const SETTINGS = { seed: 11, numRuns: Number(process.env.IMPORT_RUNS ?? 150) }
const any = fc.constantFrom
const day = any('', '2027-01-15', '2027-02-01', '2027-03-02', '2027-03-15', '2027-04-20')
const court = any('CJM', 'II Addl. Civil Judge', '2nd Additional Civil Judge', 'Family Court', '')
const purpose = any('', 'Evidence', 'EVIDENCES', 'Arguments')

const COLUMNS = {
    'Case No': any('OS 1/24', 'O.S. 1/2024', 'OS 2/2024', 'CC 3/24', ''),
    CNR: any('', '', '', 'YYTP010000012024', 'YYVD020000012024'),
    Parties: any('Plaintiff 1 v. Tilak Stores', 'Gore v. Naik', ''),
    Court: court,
    Place: any('', 'Talpur', 'Vadgaon'),
    'Last date': day,
    'Next date': fc.oneof(day, day, any('awaited', 'reserved', '31.2.27')),
    Purpose: purpose,
    Status: any('', 'Pending', 'Pending', 'Disposed', 'Closed'),
    Client: any('', 'Gore', 'Naik'),
    Phone: any('', '9123456780', '9123456781'),
    Remarks: any('', 'Urgent'),
}
const spreadsheet = fc
    .array(fc.tuple(...Object.values(COLUMNS)), { minLength: 1, maxLength: 5 })
    .map((rows) => writeCsv(Object.keys(COLUMNS), rows))
const ecourts = fc
    .array(
        fc.record({
            cino: any('YYTP010000012024', 'YYTP010000022024', 'YYVD020000012024'),
            reg_no: any(1, 2, 0),
            court_no_desg_name: court,
            date_last_list: day,
            date_next_list: day,
            date_of_decision: any(null, null, '2027-03-02'),
            purpose_name: purpose,
        }),
        { minLength: 1, maxLength: 4 },
    )
    .map((cases) => myCases(...cases.map((fields) => ecourtsCase(1, fields))))
const file = fc.oneof(spreadsheet, ecourts)

function afterEarlierFiles(check) {
    const property = fc.asyncProperty(fc.array(file, { maxLength: 2 }), file, async (earlier, latest) => {
        const diary = bareDiary()
        for (const each of earlier) await importFile(diary, each)
        await check(diary, latest)
    })
    return fc.assert(property, SETTINGS)
}

const everyRow = (value) => Object.fromEntries([1, 2, 3, 4, 5, 6].map((line) => [line, value]))
const SLOW = { timeout: SETTINGS.numRuns * 500 }

test('importing twice equals importing once', SLOW, () =>
    afterEarlierFiles(async (diary, latest) => {
        await importFile(diary, latest)
        const once = shownRows(diary)
        const { standings } = await importFile(diary, latest)
        expect(shownRows(diary)).toEqual(once)
        expect(standings.filter((standing) => standing !== 'unchanged')).toEqual([])
    }),
)

test.each([
    ['the defaults', {}],
    ['the file’s side', { dates: everyRow('file'), courts: everyRow('file'), twins: everyRow(true) }],
])('Undo gives back the earlier diary, after an import with %s', SLOW, (_how, answers) =>
    afterEarlierFiles(async (diary, latest) => {
        const before = shownRows(diary)
        expect(await takeBack(diary, (await importFile(diary, latest, answers)).past)).toBe(0)
        expect(shownRows(diary)).toEqual(before)
    }),
)
