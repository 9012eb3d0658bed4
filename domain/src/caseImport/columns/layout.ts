import { writesMonthFirst } from '../../countries'
import { headingWords } from '../../csv/headings'
import { filledCount, type Row, SAMPLE_ROWS, valuesIn } from '../../csv/row'
import { type DateOrder, mayBeTurned, orderProvenBy } from '../cells/dates'
import { isDitto, meansNothing } from '../cells/words'
import type { CaseSheet } from '../files/sheet'
import { guessRoles } from './guessRoles'
import { type Header, headerOf } from './header'
import { isDateRole, mayRepeat, type Role } from './roles'

export interface Column {
    index: number
    heading: string
    /** Its first value. */
    example: string
    role: Role
    /** For a column of dates in figures. */
    dates?: { order: DateOrder; from: 'cells' | 'country' | 'user' | 'mixed'; turned: boolean }
}

/** What the user chose in place of the guesses, by column. */
export interface ColumnChoices {
    roles?: Record<number, Role>
    orders?: Record<number, DateOrder>
    /** The orders chosen for an earlier file, which give way to what this one's dates prove. */
    earlierOrders?: Record<number, DateOrder>
}

export interface Layout {
    sheet: CaseSheet
    /** Equal for files with the same headings, and empty without any. */
    signature: string
    /** How many cells the header has. */
    width: number
    columns: Column[]
    /** The rows above the header. */
    titles: Row[]
    body: Row[]
}

/** A date whose day and month are both figures, and come first. */
const IN_FIGURES = /(^|[^\d./-])\d\d?[./\s-]+\d\d?($|[./\s-])|^\d{6}$|[^\0-\xff]/

function repeatsHeader(row: Row, header: Header): boolean {
    return header.rows.some(({ cells }) => {
        const same = row.cells.filter((cell, at) => cell && cell.toLowerCase() === cells[at]?.toLowerCase())
        return same.length > filledCount(row) / 2
    })
}

function guessedColumns(headings: readonly string[], body: readonly Row[]): Column[] {
    const full = body.filter((row) => filledCount(row) > 2)
    const width = body.reduce((widest, { cells }) => Math.max(widest, cells.length), 0)
    const samples = Array.from({ length: width }, (_, index) => {
        // Totals and the headings of sections would blur what a column holds.
        const [values = []] = [full, body].map((rows) => valuesIn(rows, index)).filter(({ length }) => length > 0)
        const telling = values.slice(0, SAMPLE_ROWS).filter((value) => !isDitto(value) && !meansNothing(value))
        const heading = headings[index]?.replace(/\s+/g, ' ') ?? ''
        return { index, heading, values: telling, example: telling[0] ?? values[0] ?? '' }
    }).filter(({ example }) => example)
    const roles = guessRoles(samples)
    return samples.map(({ values: _, ...column }, at) => ({ ...column, role: roles[at] ?? 'extra' }))
}

/** Which rows may be cases, and which column holds what. */
export function layoutOf(sheet: CaseSheet): Layout {
    const { rows, fixed } = sheet
    if (fixed) {
        const columns = fixed.map((column, index) => ({ ...column, index, example: '' }))
        return { sheet, signature: '', width: fixed.length, columns, titles: [], body: rows }
    }
    const header = headerOf(rows)
    const start = header.rows[0]?.line ?? 0
    const body = rows.filter((row) => row.line > start && !repeatsHeader(row, header))
    return {
        sheet,
        signature: header.headings.map(headingWords).join(),
        width: header.headings.length,
        columns: guessedColumns(header.headings, body),
        titles: rows.filter(({ line }) => line < start),
        body,
    }
}

/** The sheet that is most like a register of cases: the most roles, and among near equals the most rows. */
export function likeliestSheet(layouts: readonly Layout[]): number {
    const weights = layouts.map(({ columns, body }) => {
        const known = columns.filter(({ role }) => !mayRepeat(role))
        const cases = body.filter(({ cells }) => known.filter(({ index }) => cells[index]).length > 1)
        return known.length * Math.log(2 + cases.length)
    })
    return Math.max(0, weights.indexOf(Math.max(...weights)))
}

function withRoles(columns: readonly Column[], roles: Record<number, Role> = {}): Column[] {
    const chosen = columns.map(({ index }) => roles[index])
    return columns.map((column, at) => {
        const displaced = !mayRepeat(column.role) && chosen.includes(column.role)
        return { ...column, role: chosen[at] ?? (displaced ? 'extra' : column.role) }
    })
}

/** Lays the user's choices over the guesses, and settles the order of day and month for each column of dates. */
export function settleColumns(layout: Layout, choices: ColumnChoices, countryCode: string): Layout {
    const columns = withRoles(layout.columns, choices.roles)
    const dated = columns.flatMap((column) => {
        const values = isDateRole(column.role) ? [...new Set(valuesIn(layout.body, column.index))] : []
        const figures = values.filter((value) => IN_FIGURES.test(value))
        return figures.length > 0
            ? {
                  column,
                  turned: mayBeTurned(values),
                  proven: [...new Set(figures.flatMap((each) => orderProvenBy(each) ?? []))],
              }
            : []
    })
    const inFile = [...new Set(dated.flatMap(({ proven }) => proven))]
    const usual = writesMonthFirst(countryCode) ? 'monthFirst' : 'dayFirst'
    for (const { column, proven, turned } of dated) {
        const earlier = proven.length === 0 ? choices.earlierOrders : undefined
        const chosen = choices.orders?.[column.index] ?? earlier?.[column.index]
        const [order, rival] = proven.length > 0 ? proven : inFile
        if (chosen) column.dates = { order: chosen, from: 'user', turned }
        else if (order && !rival && !turned) column.dates = { order, from: 'cells', turned }
        else column.dates = { order: usual, from: proven.length > 1 || turned ? 'mixed' : 'country', turned }
    }
    return { ...layout, columns }
}
