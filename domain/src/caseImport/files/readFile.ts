import { SAMPLE_ROWS } from '../../csv/row'
import { fileRows, pastedRows, separatorIn } from '../../csv/table'
import { textOf, withPlainBreaks } from '../../csv/text'
import { knownHeadings } from '../columns/header'
import { ecourtsSheet, isEcourtsExport } from './ecourts'
import { FILE_LIMITS, MOST_ROWS, refused, tooLarge, tooManyRows, tooWide } from './limits'
import type { CaseSheet } from './sheet'
import { workbookSheets } from './workbook'

const SAVE_AS = 'save it as “Excel Workbook (.xlsx)” or “CSV UTF-8”'
const OTHERWISE = 'Import the spreadsheet that it came from, or the eCourts app’s myCases.txt.'
const LONGEST_LINE = 200_000

/** Other kinds of file, by their first bytes. */
const OTHER_KINDS: [RegExp, string][] = [
    [
        /^\xd0\xcf/,
        `This is an older Office file, such as .xls, or one with a password. Open it, and ${SAVE_AS} without a password.`,
    ],
    [/^%PDF/, `A PDF cannot be imported. ${OTHERWISE} Or copy its table into a spreadsheet, and ${SAVE_AS}.`],
    [/^(\xff\xd8\xff|\x89PNG|GIF8|RIFF|.{4}ftyp)/s, `A picture cannot be imported. ${OTHERWISE}`],
    [
        /^(\xef\xbb\xbf)?\s*(<[?!a-z]|\{\\rtf|\{\s*"|\[\s*\{)/i,
        `This is a document or a web page, not a spreadsheet. Copy its table into a spreadsheet, and ${SAVE_AS}.`,
    ],
]

function checkKind(start: string): void {
    const message = OTHER_KINDS.find(([pattern]) => pattern.test(start))?.[1]
    if (message) throw refused('other_kind', message)
}

/** A spreadsheet saves its formatted empty rows too, and may have a million. */
function withoutEmptyEnd(text: string): string {
    let end = text.length
    while (end > 0 && ',;\t \n'.includes(text.charAt(end - 1))) end--
    return text.slice(0, end)
}

/** Refuses what would be slow or costly even to split. */
function checkLines(text: string): void {
    for (let start = 0, line = 1; start < text.length; line++) {
        const end = text.indexOf('\n', start) + 1 || text.length
        if (end - start > LONGEST_LINE || (line <= SAMPLE_ROWS && end > 10 * LONGEST_LINE)) {
            throw refused('too_wide', `Line ${line} is too long for a case. Remove the columns that are not needed.`)
        }
        if (line > 20 * MOST_ROWS) throw tooManyRows()
        start = end
    }
}

function textSheet(given: string, pasted: boolean): CaseSheet {
    if (isEcourtsExport(given)) return ecourtsSheet(given)
    const text = withoutEmptyEnd(withPlainBreaks(given))
    checkLines(text)
    const separated = !(pasted && text.includes('\t'))
    const rows = separated
        ? fileRows(text, separatorIn(text, knownHeadings), MOST_ROWS + 1)
        : pastedRows(text, MOST_ROWS + 1)
    if (rows.length > MOST_ROWS) throw tooManyRows()
    const wide = rows.find(({ cells }) => cells.slice(FILE_LIMITS.columns).some(Boolean))
    if (wide) throw tooWide(wide.line)
    return { name: '', rows, separated }
}

/** Reads cells that were copied from a spreadsheet. */
export function readPastedCases(text: string): CaseSheet[] {
    if (text.length > FILE_LIMITS.bytes) throw tooLarge()
    return [textSheet(text, true)]
}

/** Reads a file of cases, whose kind is told by its content. One that cannot be read throws a Refusal that says why. */
export async function readCaseFile(bytes: Uint8Array): Promise<CaseSheet[]> {
    if (bytes.length > FILE_LIMITS.bytes) throw tooLarge()
    const start = String.fromCharCode(...bytes.subarray(0, 2_000))
    if (start.startsWith('PK\x03\x04')) {
        const sheets = await workbookSheets(bytes)
        if (sheets) return sheets
        throw refused(
            'other_kind',
            `This is not an Excel workbook. Open it in its own program, and ${SAVE_AS}. Or copy its table, and paste the cells.`,
        )
    }
    if (!start.includes('cino')) checkKind(start)
    return [textSheet(textOf(bytes), false)]
}
