import { cnrOf } from '../../cnr'
import { headerAmong } from '../../csv/headings'
import { filledCount, type Row } from '../../csv/row'
import { looksLikeDate } from '../cells/dates'
import { looksLikeCaseNumber } from '../cells/words'
import { roleOfHeading } from './headings'

const TITLE_ROWS = 30

export interface Header {
    headings: string[]
    /** One row, or two where a heading such as "Date" stands over "Previous" and "Next". */
    rows: Row[]
}

function holdsData({ cells }: Row): boolean {
    return cells.some(
        (cell) =>
            /^\d+$/.test(cell) ||
            cnrOf(cell) ||
            looksLikeCaseNumber(cell) ||
            (looksLikeDate(cell) && !roleOfHeading(cell)),
    )
}

function rolesIn(row: Row): number {
    return holdsData(row) ? 0 : new Set(row.cells.map(roleOfHeading).filter(Boolean)).size
}

/** One familiar word proves a header only in the first row of a file that has no second column. */
function mainRow(rows: readonly Row[]): Row | undefined {
    const top = rows.slice(0, TITLE_ROWS)
    const narrow = top.every((row) => filledCount(row) === 1)
    return headerAmong(top, (row, at) => (rolesIn(row) > (narrow && at === 0 ? 0 : 1) ? rolesIn(row) : 0))
}

export function knownHeadings(rows: readonly Row[]): number {
    const row = mainRow(rows)
    return row && filledCount(row) > 1 ? rolesIn(row) : 0
}

/** Two rows are one header where the lower has a heading under a gap in the upper. */
function areTiers(upper: Row | undefined, lower: Row | undefined): boolean {
    if (!upper || !lower || lower.line !== upper.line + 1 || rolesIn(upper) < 2 || rolesIn(lower) < 2) return false
    return (
        lower.cells.some((cell, at) => !upper.cells[at] && roleOfHeading(cell)) &&
        !upper.cells.some((cell) => cell.includes(':'))
    )
}

export function headerOf(rows: readonly Row[]): Header {
    const main = mainRow(rows)
    if (!main) return { headings: [], rows: [] }
    const at = rows.indexOf(main)
    const start = [at, at - 1].find((first) => areTiers(rows[first], rows[first + 1]))
    if (start === undefined) return { headings: main.cells, rows: [main] }
    const tiers = rows.slice(start, start + 2)
    const width = Math.max(...tiers.map(({ cells }) => cells.length))
    const headings = Array.from({ length: width }, (_, column) =>
        [...new Set(tiers.map(({ cells }) => cells[column] ?? ''))].join(' ').trim(),
    )
    return { headings, rows: tiers }
}
