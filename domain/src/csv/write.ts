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

/** More rows for a file that `writeCsv` began. */
export function csvLines(rows: readonly (readonly CsvCell[])[]): string {
    // Most other cells are labels, which come again and again.
    const quoted = new Map<string, string>()
    const written = (cell: CsvCell): CsvCell => {
        if (typeof cell !== 'string' || cell === '' || PLAIN.test(cell)) return cell
        if (!quoted.has(cell)) quoted.set(cell, Papa.unparse([[cell]], OPTIONS))
        return quoted.get(cell)
    }
    return rows.map((row) => `${row.map(written).join(',')}\r\n`).join('')
}

/** A file that spreadsheets open as UTF-8, and in which no text runs as a formula. */
export function writeCsv(header: readonly string[], rows: readonly (readonly CsvCell[])[]): string {
    return `\uFEFF${csvLines([header, ...rows])}`
}
