import type { Row } from '../../csv/row'
import { LIMITS } from '../../limits'
import type { CaseRow, Mends } from '../caseRow'
import { knownHeadings } from '../columns/header'
import type { Column, Layout } from '../columns/layout'
import { mayRepeat, ROLES, type Role } from '../columns/roles'
import { looksLikeDate } from './dates'
import { cutTo, noted, RowCells } from './rowCells'
import { clientIn } from './rowClient'
import { dateAt, datesIn, type Locale } from './rowDates'
import { caseNumberIn, caseTypeIn, cnrIn, courtIn, partNumberAndTitle, titleIn } from './rowNames'
import { isDitto, looksLikeCaseNumber, meansNothing, sideIn, VERSUS } from './words'
import { statusUnder } from './yesNo'

export interface Reading {
    rows: CaseRow[]
    /** Titles, totals and the headings of sections. */
    leftOut: Row[]
}

const TOTAL = /^((grand|sub)[ -]?)?(totals?|count|sum|कुल)(?![a-z])/i
const NAMING: Role[] = ['caseNumber', 'cnr', 'title', 'petitioner', 'respondent', 'client']

/** Whether the row is a case, and not a total, a remark or the heading of a section. */
function isCase(row: Row, cells: RowCells, known: readonly Column[]): boolean {
    // A register may number its columns, under their headings.
    const marks = row.cells.filter(Boolean).map((cell) => cell.replace(/[().-]/g, ''))
    if (marks.length > 2 && marks.every((mark, at) => mark === String(at + 1))) return false
    const names = NAMING.map((role) => cells.text(role)).filter(Boolean)
    if (names.some((name) => looksLikeCaseNumber(name) || VERSUS.test(name)) || /\d{6}/.test(cells.text('cnr')))
        return true
    const filled = known.map(({ role }) => cells.text(role)).filter(Boolean)
    if (filled.length > 1 && filled.some(looksLikeDate)) return true
    if (row.cells.some((cell) => TOTAL.test(cell)) || knownHeadings([row]) > Math.max(2, filled.length - 2))
        return false
    return names.length > 0 && (filled.length > 1 || known.length === 1)
}

/** A court's own export leaves these out for good reasons, so only a spreadsheet's gaps are asked about. */
function doubtGaps(cells: RowCells, row: Pick<CaseRow, 'caseNumber' | 'title'>): void {
    if (!row.caseNumber && cells.column('caseNumber')) cells.doubt('caseNumber', 'noNumber')
    if (!row.title && (cells.column('title') ?? cells.column('petitioner'))) cells.doubt('title', 'noTitle')
    if (!cells.text('court') && cells.column('court')) cells.doubt('court', 'noCourt')
}

function caseRowOf(cells: RowCells, otherNumbers: string[], { sheet }: Layout, locale: Locale): CaseRow {
    partNumberAndTitle(cells)
    const names = { caseNumber: caseNumberIn(cells), title: titleIn(cells), clientSide: sideIn(cells.text('side')) }
    if (!sheet.fixed) doubtGaps(cells, names)
    if (!names.clientSide || /\d/.test(cells.text('side'))) cells.keep('side')
    const row = {
        ...names,
        line: cells.line,
        cnr: cnrIn(cells),
        otherNumbers: otherNumbers.slice(0, LIMITS.otherNumbers),
        court: courtIn(cells),
        place: cells.name('place'),
        district: cells.name('district'),
        caseType: caseTypeIn(cells, names.caseNumber),
        stage: cells.name('stage'),
        purpose: cells.name('purpose'),
        dates: datesIn(cells, locale, Boolean(sheet.fixed)),
        filingDate: dateAt(cells, 'filingDate', locale),
        client: clientIn(cells, names, locale.countryCode),
        opposingParty: cells.name('opposingParty', LIMITS.title),
        opposingLawyerName: cells.name('opposingLawyer'),
        opposingLawyerPhone: cells.name('opposingPhone'),
        doubts: cells.doubts,
    }
    const notes = [...cells.notes].join('\n')
    if (notes.length > LIMITS.notes) row.doubts.push({ line: row.line, cause: 'tooLong', text: cutTo(notes, 40) })
    return { ...row, notes: cutTo(notes, LIMITS.notes) || null }
}

/** Sorts a row's cells by role. A ditto mark takes the cell `above`, and `texts` is what the next row's marks take. */
function sortCells(
    row: Row,
    cells: RowCells,
    columns: readonly Column[],
    above: readonly string[] | null,
    mends: Mends,
): { texts: string[]; otherNumbers: string[] } {
    const otherNumbers: string[] = []
    const texts = columns.map((column, at) => {
        const { role, index, heading } = column
        const given = (mends[`${row.line}/${role}`] ?? row.cells[index] ?? '').slice(0, LIMITS.notes + 1).trim()
        if (!given || role === 'none') return ''
        const own = role === 'status' ? statusUnder(heading, given) : given
        const text = above && isDitto(given) ? (above[at] ?? '') : own
        if (!text && !mayRepeat(role)) cells.doubt(role, 'nothingAbove', given)
        if (meansNothing(text)) return ''
        if (role === 'otherNumber')
            otherNumbers.push(cutTo(/^\d/.test(text) ? `${heading} ${text}` : text, LIMITS.label))
        else if (mayRepeat(role)) cells.notes.add(role === 'notes' ? text : noted(column, text))
        else cells.set(role, text)
        return text
    })
    return { texts, otherNumbers: otherNumbers.filter(Boolean) }
}

/** Reads each row of the sheet as a case, and yields after each so that the caller can paint. */
export function* readRows(layout: Layout, mends: Mends, locale: Locale): Generator<void, Reading> {
    const { columns, sheet, width } = layout
    const known = columns.filter(({ role }) => !mayRepeat(role))
    const byRole = new Map(known.map((column) => [column.role, column]))
    const lacking = Object.keys(mends).length > 0 ? ROLES.filter((role) => !byRole.has(role)) : []
    const reading: Reading = { rows: [], leftOut: [...layout.titles] }
    let above: string[] = []
    for (const row of layout.body) {
        const cells = new RowCells(row.line, byRole)
        const { texts, otherNumbers } = sortCells(row, cells, columns, sheet.fixed ? null : above, mends)
        for (const role of lacking) cells.set(role, mends[`${row.line}/${role}`]?.trim() ?? '')
        if (sheet.separated && width > 0 && row.cells.slice(width).some(Boolean)) {
            cells.doubts.push({ line: row.line, cause: 'extraCells', text: '' })
        }
        if (isCase(row, cells, known)) {
            reading.rows.push(caseRowOf(cells, otherNumbers, layout, locale))
            above = texts
        } else if (row.cells.some((cell) => /[^\d.-]/.test(cell)) || texts.some(Boolean)) {
            reading.leftOut.push(row)
        }
        yield
    }
    return reading
}
