import { expect, test } from 'vitest'
import { readListFile } from '../../lists/import/read'
import { headingWords } from '../headings'

test.each([
    ["Name of the Client's Adv.", 'name client adv'],
    ['N.D.O.H.', 'ndoh'],
    ['Next\nDate', 'next date'],
    ['opposingLawyerName', 'opposing lawyer name'],
    ['Case #', 'case no'],
])('the heading %j reads as %j', (heading, words) => expect(headingWords(heading)).toBe(words))

test.each([
    ['Sl. No.,Name of the Court,Name of the Judge\n1,CJM,Smt. Lakshmi Venkataraman', { label: 'CJM' }],
    ["S.N.;Judge's name;Name of Hon'ble Court\n1;Smt. Lakshmi Venkataraman;CJM", { label: 'CJM' }],
    [
        'Sl. No.,Name of the Court,Short name,Remarks\n1,Family Court,FC,Second floor of the annexe',
        { label: 'Family Court', code: 'FC', note: 'Second floor of the annexe' },
    ],
    ['#|Abbr.|Type of case\n1|OS|Suit', { label: 'Suit', code: 'OS' }],
])('a list file headed as %j gives the right columns', (text, draft) => {
    expect(readListFile(Buffer.from(text))).toMatchObject({ drafts: [draft], unclear: false })
})
