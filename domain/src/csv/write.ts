import Papa from 'papaparse'
import { remembering } from '../remembering'
import { NEEDS_GUARD } from './formulas'

export type CsvCell = string | number | boolean | null | undefined

const OPTIONS = {
    escapeFormulae: NEEDS_GUARD,
    // Some spreadsheets split at these as well.
    quotes: (cell: CsvCell) => typeof cell === 'string' && /[;\t]/.test(cell),
}

/** Text that needs neither quotes nor a guard. Nearly every cell of an export is such, and the library is slow to see it. */
const PLAIN = /^\w[\w ./:()-]*(?<! )$/

/** More rows for a file that `writeCsv` began. */
export function csvLines<Row>(rows: readonly Row[], columns: readonly ((row: Row) => CsvCell)[]): string {
    // Most other cells are labels, which come again and again.
    const quoted = remembering((cell: string) => Papa.unparse([[cell]], OPTIONS))
    const above = columns.map((): CsvCell => '')
    const line = columns.map(() => '')
    let text = ''
    for (const row of rows) {
        for (let at = 0; at < columns.length; at++) {
            const cell = columns[at]?.(row) ?? ''
            // Most cells repeat the one above.
            if (cell === above[at]) continue
            above[at] = cell
            line[at] = typeof cell !== 'string' || PLAIN.test(cell) ? String(cell) : quoted(cell)
        }
        text += `${line.join(',')}\r\n`
    }
    return text
}

/** A file that spreadsheets open as UTF-8, and in which no text runs as a formula. */
export function writeCsv(header: readonly string[], rows: readonly (readonly CsvCell[])[]): string {
    const columns = header.map((_, at) => (row: readonly CsvCell[]) => row[at])
    return `\uFEFF${csvLines([header, ...rows], columns)}`
}
