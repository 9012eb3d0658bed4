import fc from 'fast-check'
import { strToU8, zipSync } from 'fflate'
import { describe, expect, test } from 'vitest'
import { Refusal } from '../../refusal'
import { readPastedCases } from '../files/readFile'
import { ecourtsCase, HAND_DIARY, layoutIn, myCases, REGISTER, REGISTER_XML, read, workbookOfXml } from './files'

const rolesIn = async (file) => (await layoutIn(file)).columns.map(({ role }) => role).join(' ')
const doubtsIn = ({ rows }) => rows.flatMap(({ doubts }) => doubts.map(({ line, cause }) => `${line} ${cause}`))
const withNextDates = (...dates) =>
    `Case No,Next date\n${dates.map((date, at) => `OS ${at}/2020,"${date}"`).join('\n')}`
const nextDatesIn = ({ rows }) => rows.map(({ dates }) => dates.nextDate)

test('an eCourts export gives its cases, whatever is missing or masked', async () => {
    const { rows } = await read(
        myCases(
            ecourtsCase(1, { note: 'File 9\nBring the deed', fil_no: 77, fil_year: '2024' }),
            ecourtsCase(2, { date_of_decision: '2027-02-01', disp_name: 'DECREED', court_no_desg_name: null }),
            ecourtsCase(3, { date_last_list: '2027-03-15', court_no_desg_name: 'Case is not allocated to court.' }),
            ecourtsCase(4, { petparty_name: 'XXXXXXX', resparty_name: 'XXXXXXX', reg_no: '0', date_next_list: null }),
            ecourtsCase(5, { court_no_desg_name: undefined, district_name: 'High Court of Talpur' }),
        ),
    )
    expect(rows).toMatchObject([
        {
            caseNumber: 'O.S. 1/2024',
            title: 'Plaintiff 1 v. Tilak Stores',
            court: 'II ADDL. CIVIL JUDGE',
            notes: 'File 9\nBring the deed',
            otherNumbers: ['Filing 77/2024'],
        },
        { court: null },
        { court: null },
        { caseNumber: null, title: null, cnr: 'YYTP010000042024' },
        { court: 'High Court of Talpur' },
    ])
    expect(rows.slice(0, 4).map(({ dates }) => dates)).toEqual([
        { lastDate: '2027-02-01', nextDate: '2027-03-15' },
        { lastDate: '2027-02-01', ending: 'disposed', result: 'DECREED' },
        { nextDate: '2027-03-15' },
        { lastDate: '2027-02-01' },
    ])
    expect(doubtsIn({ rows })).toEqual([])
})

test('a workbook gives the cases of its register', async () => {
    const { rows, leftOut } = await read(REGISTER)
    expect(rows).toMatchObject([
        {
            line: 4,
            caseNumber: 'RCS 44/2022',
            cnr: 'YYTP010000442022',
            title: 'Patil v. More & Sons',
            purpose: 'Issues',
            notes: null,
            dates: { lastDate: '2027-02-02', nextDate: '2027-04-05' },
        },
        { court: 'CJJD', place: 'Vadgaon', dates: { nextDate: '2027-04-06' } },
        { caseType: 'SCC', dates: { ending: 'disposed', result: 'Acquitted' } },
    ])
    expect(leftOut.map(({ line }) => line)).toEqual([1, 2])
})

test('a diary kept by hand gives its cases, and each doubtful cell can be mended', async () => {
    const reading = await read(HAND_DIARY)
    expect(reading.rows).toMatchObject([
        {
            caseType: 'SC',
            client: { name: 'Balraj', phone: '+919123456780' },
            notes: 'Mobile: 91234 56780 / 91234 56781',
        },
        {
            court: 'ASJ-2',
            dates: { lastDate: '2027-02-15', nextDate: '2027-04-05' },
            client: { name: 'Kewal', phone: null },
        },
        { court: null, clientSide: 'petitioner', client: null, notes: 'N.D.O.H.: 30.02.27' },
        { caseType: 'R.F.A.', dates: { lastDate: '2027-01-08', ending: 'awaited' } },
    ])
    expect(reading.leftOut.map(({ line }) => line)).toEqual([1, 6, 9])
    expect(doubtsIn(reading)).toEqual(['4 roundedPhone', '7 noCourt', '7 noSuchDay'])
    const mended = await read(HAND_DIARY, {
        mends: { '4/phone': '9123456789', '7/court': 'CJ-1', '7/nextDate': '30/3/27' },
    })
    expect(doubtsIn(mended)).toEqual([])
    expect(mended.rows[2]).toMatchObject({ court: 'CJ-1', notes: null, dates: { nextDate: '2027-03-30' } })
})

test.each([
    [
        'Sr,Suit No. & Year,Name of the Parties,Before,Date of Hearing,Fees due\n1,5/20,A v B,CJM,1.4.27,500',
        'none caseNumber title court nextDate none',
    ],
    [
        'No.;Case;Name;Mob. No.;Opp. Counsel;Opp. Counsel Ph.\n1;A vs B;Anil;9123456780;Rao;9123456781',
        'none title client phone opposingLawyer opposingPhone',
    ],
    [
        'Court No.\tCourt\tFile No.\tCase No.\tParty\tOpposite Party\tStatus\n4\tCJM\t7\t5/20\tA\tB\tEvidence',
        'extra court otherNumber caseNumber petitioner respondent stage',
    ],
    [
        'Case,,,Parties,Date,\nType,No,Year,,Previous,Next\nOS,5,2020,A v B,1.2.27,1.4.27',
        'caseType caseNumber year title lastDate nextDate',
    ],
    [
        'caseNumber,Plaintiff/Defendant,Date of filing,Next date for,Status\n5/20,A v B,1.2.20,WS,Pending',
        'caseNumber title filingDate purpose status',
    ],
    ['वाद संख्या,न्यायालय,पिछली तारीख,अगली तारीख\n5/20,CJM,1.2.27,1.4.27', 'caseNumber court lastDate nextDate'],
    [
        '1.4.27,CS 5/20,A v B,Family Court,1.2.27\n2.4.27,CS 6/20,C v D,CJM,3.2.27',
        'nextDate caseNumber title court lastDate',
    ],
    [
        '1st Party,2nd Party,Ld. Court / Judge,Judge,Next date & purpose\nA,B,CJM,Sh. Rao,1.4.27 for PE',
        'petitioner respondent court extra nextDate',
    ],
    ['Case No,Court & Place,Hearing date & time\n5/20,CJM Talpur,1.4.27 10:30', 'caseNumber court nextDate'],
    ['Case No./CNR,Client Name & Mobile,Email ID\nOS 5/20,Anil 9123456780,a@example.com', 'caseNumber client email'],
    ['Type,No,Year\nOS,212,2021\nOS,213,2021\nOS,214,2021', 'caseType caseNumber year'],
    ['No.,Case,Date fixed\n7,OS 5/20,1.4.27\n2,OS 6/20,2.4.27', 'otherNumber caseNumber nextDate'],
    ['Petitioner,Vs,Respondent\nGore,Vs,Naik', 'petitioner none respondent'],
    ['Case No,Next date,Appeal pending\nOS 1/20,5.4.27,No', 'caseNumber nextDate extra'],
    ['Case No,Archived,Status\nOS 1/20,No,Disposed', 'caseNumber extra status'],
    ['Case No,Next date,IA result,Disposed\nOS 1/20,5.4.27,Dismissed,No', 'caseNumber nextDate extra status'],
    ['Case No,Stage,Result,Disposed\nOS 1/20,Judgment,In our favour,Yes', 'caseNumber stage extra status'],
    ['Case No,WS pending,Status,Disposed\n5/20,Yes,Evidence,No', 'caseNumber extra stage status'],
    [
        'Case No,Title,Received,Due,Retainer,Total (₹)\n5/20,A v B,500,200,100,800',
        'caseNumber title none none none none',
    ],
    [
        'Case No,Previous Case No,Previous Court,Next Proceeding,Last Date,Next Date\n5/20,9/19,CJM,PE,1.2.27,1.4.27',
        'caseNumber otherNumber extra extra lastDate nextDate',
    ],
])('the columns of %j are worked out', async (file, roles) => expect(await rolesIn(file)).toBe(roles))

test('a role that the user gives to one column leaves the other for the notes', async () => {
    const { rows } = await read('Case No,Court,Hall\nOS 1/2020,Old,New', { choices: { roles: { 2: 'court' } } })
    expect(rows).toMatchObject([{ court: 'New', notes: 'Court: Old' }])
})

test.each([
    ['Disposed', 'Yes', 'No', 'disposed'],
    ['Whether decided (Y/N)', 'Y', 'N', 'disposed'],
    ['Case closed?', '✓', '', 'closed'],
    ['Suit finally disposed', 'Yes', 'No', 'disposed'],
    ['File closed', 'Yes', 'No', 'closed'],
    ['Pending', 'No', 'Yes', 'disposed'],
    ['isActive', '0', '1', 'closed'],
])('a column %j of %j and %j gives the status', async (heading, ended, live, ending) => {
    const { rows } = await read(`Case No,Next date,${heading}\nOS 1/20,1.2.27,${ended}\nOS 2/20,5.4.27,${live}`)
    expect(rows).toMatchObject([
        { stage: null, notes: null, dates: { ending } },
        { stage: null, notes: null, dates: { nextDate: '2027-04-05' } },
    ])
})

test('numbers are read through a spreadsheet’s formats', async () => {
    const { rows } = await read(
        'Type;Case No;Year;Client;Phone\nOS;1,290;2,023.00;A;9,12,34,56,780\nOS;7.0;2023;B;9.123456780E+09',
    )
    const client = { phone: '+919123456780' }
    expect(rows).toMatchObject([
        { caseNumber: 'OS 1290/2023', client },
        { caseNumber: 'OS 7/2023', client },
    ])
})

test.each(['W.P.(C) 9/24 - Gore v. Naik', 'Gore v. Naik (W.P.(C) 9/24)'])(
    '%j is a number and a title',
    async (cell) => {
        const { rows } = await read(`Particulars,Court\n${cell},High Court`)
        expect(rows).toMatchObject([{ caseNumber: 'W.P.(C) 9/24', title: 'Gore v. Naik' }])
    },
)

test('formulas over empty rows give no cases', async () => {
    expect((await read('Case No,Title,Status\nOS/1/2020,A vs B,Pending\n//,vs,Pending')).rows).toHaveLength(1)
})

test('a row that numbers the columns is no case', async () => {
    expect((await read('Sl,Case No,Title\n1,2,3\n1,OS 1/20,A v B')).rows).toMatchObject([{ line: 3 }])
})

test('the day of a diary’s page is the next date until the row has another', async () => {
    const { rows } = await read(
        'Date,Prev date,Case No,Next date\n1.3.27,1.2.27,OS 1/20,5.4.27\n15.3.27,1.2.27,OS 2/20,',
    )
    expect(rows.map(({ dates }) => dates)).toEqual([
        { lastDate: '2027-03-01', nextDate: '2027-04-05' },
        { lastDate: '2027-02-01', nextDate: '2027-03-15' },
    ])
    const today = await read('Date,Case No,Next date\n10.3.27,OS 1/20,5.4.27\n10.3.27,OS 2/20,')
    expect(nextDatesIn(today)).toEqual(['2027-04-05', '2027-03-10'])
})

test('neither the judgment appealed against nor a purpose ends a case, and a dropped date is doubted', async () => {
    const reading = await read(
        [
            'Case No,Date of judgment,Last date,Next date,Purpose',
            'RA 1/24,3.6.23,1.2.27,5.4.27,Arguments',
            'SC 2/24,,1.2.27,6.4.27,Conviction & sentence',
            'OS 3/24,1.2.27,1.2.27,7.4.27,',
        ].join('\n'),
    )
    expect(nextDatesIn(reading)).toEqual(['2027-04-05', '2027-04-06', undefined])
    expect(doubtsIn(reading)).toEqual(['4 decidedButListed'])
})

describe('words that may end a case', () => {
    const rowWith = async (heading, words, next) =>
        (await read(`Case No,Last date,Next date,${heading}\nSC 1/24,1.2.27,${next},${words}\nSC 2/24,,,Pending`))
            .rows[0]

    test.each([
        ['Stage', 'Convicted - for sentence', '2027-04-05', []],
        ['Status', 'Convicted - for sentence', '2027-03-08', []],
        ['Stage', 'Notice returned', '2027-04-05', []],
        ['Stage', 'Returned', '2027-04-05', ['mayHaveEnded']],
        ['Stage', 'Returned', '2027-03-08', ['mayHaveEnded']],
        ['Stage', 'Abated against D2', '2027-04-05', ['mayHaveEnded']],
        ['Stage', 'Partly withdrawn', '2027-04-05', ['mayHaveEnded']],
        ['Purpose', 'Conviction', '2027-03-08', ['mayHaveEnded']],
        ['Status', 'Dismissed - for restoration', '2027-03-10', ['mayHaveEnded']],
    ])('leave it its date: %s %j, next on %s', async (heading, words, nextDate, causes) => {
        const { dates, doubts } = await rowWith(heading, words, nextDate)
        expect([dates, doubts.map(({ cause }) => cause)]).toEqual([{ lastDate: '2027-02-01', nextDate }, causes])
    })

    test.each([
        ['Status', 'Disposed of', '5.4.27', 'disposed'],
        ['Status', 'Appeal allowed with costs', '5.4.27', 'disposed'],
        ['Stage', 'Dismissed for default', '5.4.27', 'disposed'],
        ['Status', 'Convicted', '8.3.27', 'disposed'],
        ['Stage', 'Convicted and sentenced', '1.2.27', 'disposed'],
        ['Stage', 'Returned', '', 'closed'],
    ])('end it: %s %j, next on %j', async (heading, result, next, ending) =>
        expect((await rowWith(heading, result, next)).dates).toMatchObject({ ending, result }),
    )
})

test('in an eCourts export only a decision ends a case, and no note repeats another case’s', async () => {
    const second = { note: 'same', purpose_name: 'CONVICTION', date_next_list: '2027-03-01' }
    const { rows } = await read(myCases(ecourtsCase(1, { note: 'File 9' }), ecourtsCase(2, second)))
    expect([rows[1].notes, rows[1].dates]).toEqual(['same', { lastDate: '2027-02-01', nextDate: '2027-03-01' }])
})

test('pasted cells keep their commas and quotation marks', () => {
    expect(readPastedCases('Case No\tCourt\r\nOS 1/20\t"A" Court, Pune\r\n')[0].rows[1].cells).toEqual([
        'OS 1/20',
        '"A" Court, Pune',
    ])
})

test('a row that an unquoted comma has shifted is doubted', async () => {
    expect(doubtsIn(await read('Case No,Court,Title\nOS 1/2020,CJM, Pune,A v B'))).toEqual(['2 extraCells'])
})

describe('a date', () => {
    test.each([
        '5.4.27',
        '05-04-2027',
        '5 April 2027',
        '5th Apr, 27',
        'Apr 5, 2027',
        'Monday, April 05, 2027',
        '05Apr2027',
        '2027-04-05',
        '2027/04/05 00:00:00',
        '2027-04-04T18:30:00.000Z',
        '05/04/2027 (Mon)',
        '५/४/२०२७',
        '46482',
        '05042027',
        '20270405',
    ])('written %j is 5 April', async (text) => {
        expect((await read(withNextDates(text))).rows).toMatchObject([
            { dates: { nextDate: '2027-04-05' }, doubts: [], notes: null },
        ])
    })

    test.each([
        ['5.4.27 for PE', '2027-04-05', []],
        ['5/4/2027 10:30 AM', '2027-04-05', []],
        ['5/4', '2027-04-05', ['2 noYear']],
        ['1.3.27, 5.4.27', '2027-04-05', ['2 severalDates']],
        ['5 & 6 April 2027', '2027-04-06', ['2 severalDates']],
        ['5.4.17', '2017-04-05', ['2 farOff']],
        ['5.4.2072', '2072-04-05', ['2 farOff']],
        ['ask clerk', undefined, ['2 notDate']],
    ])('written %j is also kept in the notes', async (text, date, doubts) => {
        const reading = await read(withNextDates(text))
        expect([nextDatesIn(reading), doubtsIn(reading), reading.rows[0].notes]).toEqual([
            [date],
            doubts,
            `Next date: ${text}`,
        ])
    })

    test('takes the order that its column proves, or else its country’s', async () => {
        expect(nextDatesIn(await read(withNextDates('4/5/27', '4/25/27')))).toEqual(['2027-04-05', '2027-04-25'])
        expect(nextDatesIn(await read(withNextDates('4/5/27'), { countryCode: 'US' }))).toEqual(['2027-04-05'])
        expect(nextDatesIn(await read('Case No,Last date,Next date\nOS 1/20,2/25/27,4/5/27'))).toEqual(['2027-04-05'])
    })

    test('that a spreadsheet may have turned round is asked about', async () => {
        const file = withNextDates('2027-05-04', '2027-11-05', '26/4/27')
        expect((await layoutIn(file)).columns[1].dates.from).toBe('mixed')
        const reading = await read(file, { choices: { orders: { 1: 'dayFirst' } } })
        expect(nextDatesIn(reading)).toEqual(['2027-04-05', '2027-05-11', '2027-04-26'])
    })

    test('in a column that proves both orders is asked about', async () => {
        const file = withNextDates('4/5/27', '4/25/27', '26/4/27')
        expect((await layoutIn(file)).columns[1].dates.from).toBe('mixed')
        const reading = await read(file, { choices: { orders: { 1: 'monthFirst' } } })
        expect(nextDatesIn(reading)).toEqual(['2027-04-05', '2027-04-25', '2027-04-26'])
        expect(doubtsIn(reading)).toEqual(['4 otherOrder'])
    })
})

test.each([
    [Buffer.from('d0cf11e0a1b11ae1', 'hex'), /\.xls.*save it as/],
    ['%PDF-1.7', /PDF/],
    ['<html><table>', /web page/],
    [zipSync({ 'content.xml': strToU8('<a/>') }), /not an Excel workbook/],
    [REGISTER.slice(0, 500), /damaged/],
    [myCases(ecourtsCase(1)).slice(0, -30), /cut short/],
    [Buffer.from('Title\nJosé v. State', 'latin1'), /CSV UTF-8/],
    ['Case No,Title\nOS 1/20,"A v B\nOS 2/20,C v D', /Line 2 has a quotation mark/],
])('a file that cannot be read says how to save it (%#)', (file, message) =>
    expect(read(file)).rejects.toThrow(message),
)

describe('a damaged file gives cases or a refusal', () => {
    const slips = fc.array(
        fc.tuple(
            fc.nat(),
            fc.nat(30),
            fc.oneof(
                fc.string({ unit: 'binary', maxLength: 4 }),
                fc.constantFrom(...'",\n\t\\<>9', 'null', '99999999', '[', '{}'),
            ),
        ),
        { minLength: 1, maxLength: 6 },
    )
    const damage = (file, edits) =>
        edits.reduce(
            (bytes, [at, cut, text]) =>
                Buffer.concat([
                    bytes.subarray(0, at % bytes.length),
                    Buffer.from(text),
                    bytes.subarray((at % bytes.length) + cut),
                ]),
            Buffer.from(file),
        )

    test.each([
        ['CSV', (edits) => damage(HAND_DIARY, edits)],
        ['eCourts text', (edits) => damage(myCases(ecourtsCase(1), ecourtsCase(2)), edits)],
        ['zip', (edits) => damage(REGISTER, edits)],
        ['sheet', (edits) => workbookOfXml({ Register: damage(REGISTER_XML, edits).toString() })],
    ])('in its %s', (_part, damaged) =>
        fc.assert(
            fc.asyncProperty(slips, async (edits) => {
                const result = await read(damaged(edits)).catch((error) => error)
                if (result instanceof Error) expect(result).toBeInstanceOf(Refusal)
                else expect(result.rows.length).toBeLessThan(16)
            }),
            { seed: 11, numRuns: Number(process.env.FUZZ_RUNS ?? 100) },
        ),
    )
})
