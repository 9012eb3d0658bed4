import Papa from 'papaparse'
import { NEEDS_GUARD } from './formulas'

export type CsvCell = string | number | boolean | null | undefined

const OPTIONS = {
    escapeFormulae: NEEDS_GUARD,
    // Some spreadsheets split at these as well.
    quotes: (cell: CsvCell) => typeof cell === 'string' && /[;\t]/.test(cell),
}

/** Text that needs neither quotes nor a guard. Nearly every cell of an export is such, and the library is slow to see it. */
const PLAIN = /^\w[\w ./:()-]*(?<! )$/

function written(cell: CsvCell): CsvCell {
    return typeof cell !== 'string' || cell === '' || PLAIN.test(cell) ? cell : Papa.unparse([[cell]], OPTIONS)
}

/** More rows for a file that `writeCsv` began. */
export function csvLines(rows: readonly (readonly CsvCell[])[]): string {
    return rows.map((row) => `${row.map(written).join(',')}\r\n`).join('')
}

/** A file that spreadsheets open as UTF-8, and in which no text runs as a formula. */
export function writeCsv(header: readonly string[], rows: readonly (readonly CsvCell[])[]): string {
    return `\uFEFF${csvLines([header, ...rows])}`
}
