// Invented files, in the shapes that real ones have.
import { strToU8, zipSync } from 'fflate'
import { daysBetween } from '../../dates/days'
import { escapeHtml } from '../../text/html'
import { readRows } from '../cells/readRows'
import { layoutOf, likeliestSheet, settleColumns } from '../columns/layout'
import { readCaseFile } from '../files/readFile'

export const LOCALE = { today: '2027-03-10', countryCode: 'IN', timeZone: 'Asia/Kolkata' }

export function finish(steps) {
    let step = steps.next()
    while (!step.done) step = steps.next()
    return step.value
}

export async function layoutIn(file, choices = {}, countryCode = 'IN') {
    const layouts = (await readCaseFile(typeof file === 'string' ? strToU8(file) : file)).map(layoutOf)
    return settleColumns(layouts[likeliestSheet(layouts)] ?? layoutOf({ name: '', rows: [] }), choices, countryCode)
}

export async function read(file, { mends = {}, choices = {}, countryCode = 'IN' } = {}) {
    return finish(readRows(await layoutIn(file, choices, countryCode), mends, { ...LOCALE, countryCode }))
}

export function ecourtsCase(number, fields = {}) {
    return {
        cino: `YYTP01${String(number).padStart(6, '0')}2024`,
        type_name: 'O.S.',
        reg_no: number,
        reg_year: 2024,
        fil_no: '0',
        fil_year: '0',
        petparty_name: `Plaintiff ${number}`,
        resparty_name: 'Tilak Stores',
        court_no_desg_name: 'II ADDL.  CIVIL JUDGE',
        establishment_name: 'CIVIL COURT',
        district_name: 'TALPUR',
        date_last_list: '2027-02-01',
        date_next_list: '2027-03-15',
        date_of_decision: null,
        purpose_name: 'EVIDENCE',
        ...fields,
    }
}

export const myCases = (...cases) => JSON.stringify(cases.map((each) => JSON.stringify(each)))

export function workbookOfXml(sheets) {
    const each = (tag) => Object.keys(sheets).map(tag).join('')
    const type = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships'
    const files = {
        'xl/workbook.xml': `<workbook><sheets>${each((name, at) => `<sheet name="${name}" sheetId="${at}" r:id="r${at}"/>`)}</sheets></workbook>`,
        'xl/_rels/workbook.xml.rels': `<Relationships>${each((_, at) => `<Relationship Id="r${at}" Type="${type}/worksheet" Target="worksheets/s${at}.xml"/>`)}</Relationships>`,
        'xl/styles.xml': '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
        ...Object.fromEntries(
            Object.values(sheets).map((xml, at) => [`xl/worksheets/s${at}.xml`, `<worksheet>${xml}</worksheet>`]),
        ),
    }
    return zipSync(Object.fromEntries(Object.entries(files).map(([path, xml]) => [path, strToU8(xml)])), { level: 1 })
}

function cellXml(value, address) {
    if (value === null) return `<c r="${address}" s="1"/>`
    if (value.date) return `<c r="${address}" s="1"><v>${daysBetween('1899-12-30', value.date)}</v></c>`
    if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`
    return `<c r="${address}" t="inlineStr"><is><t>${escapeHtml(value)}</t></is></c>`
}

export function sheetXml(rows, merges = []) {
    const rowXml = (cells, at) =>
        `<row r="${at + 1}">${cells.map((value, column) => cellXml(value, String.fromCharCode(65 + column) + (at + 1))).join('')}</row>`
    return `<sheetData>${rows.map(rowXml).join('')}</sheetData><mergeCells>${merges.map((ref) => `<mergeCell ref="${ref}"/>`).join('')}</mergeCells>`
}

export const REGISTER_XML = sheetXml(
    [
        ['DESHMUKH & CO.'],
        ['Cases as on 1 March'],
        [
            'Sl.\nNo.',
            'Case Number',
            'Type',
            'No',
            'Year',
            'Plaintiff',
            'Defendant',
            'Court',
            'Place',
            'Last\nDate',
            'Next\nDate',
            'Posted for',
            'Disposition',
            'Days left',
        ],
        [
            1,
            'YYTP01-000044-2022',
            'RCS',
            44,
            2022,
            'Patil',
            'More & Sons',
            'CJJD',
            'Talpur',
            { date: '2027-02-02' },
            { date: '2027-04-05' },
            'Issues',
            null,
            26,
        ],
        [
            2,
            'YYVD020000442022',
            'RCS',
            44,
            2022,
            'Shaikh',
            'Naik',
            null,
            'Vadgaon',
            { date: '2027-02-09' },
            '06/04/2027',
            'Steps',
            null,
            27,
        ],
        [
            3,
            'YYTP010007102019',
            'SCC',
            710,
            2019,
            'State',
            'Gore',
            'JMFC 2',
            'Talpur',
            { date: '2026-11-20' },
            null,
            null,
            'Acquitted',
        ],
        ...Array.from({ length: 40 }, (_, at) => [at + 4, null, null]),
    ],
    ['A1:N1', 'H4:H5'],
)

export const REGISTER = workbookOfXml({
    Summary: sheetXml([
        ['Court', 'Cases'],
        ['CJJD', 2],
    ]),
    Register: REGISTER_XML,
})

export const HAND_DIARY = [
    'Running files,,,,,,,',
    'P.D.,Court,Case No.,Title,For,Stage,N.D.O.H.,Mobile',
    '15.02.27,ASJ-2,SC 31/21,State Vs. Balraj & Anr.,Accused,PE,05.04.27,91234 56780 / 91234 56781',
    '"""",do,SC 32/21,State v/s Kewal,Accused,PE,-do-,9.12346E+09',
    'P.D.,Court,Case No.,Title,For,Stage,N.D.O.H.,Mobile',
    'Civil side,,,,,,,',
    '2/2/2027,,CS 9/24,गीता बनाम हरीश,Plaintiff,WS,30.02.27,',
    '8-Jan-27,High Court,R.F.A. 5 of 2020,Arora v. DDA,Appellant,Arguments,not fixed,',
    ',Total,4,,,,,',
].join('\r\n')
