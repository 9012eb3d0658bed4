import Papa from 'papaparse'
import { NEEDS_GUARD } from './formulas'

export type CsvCell = string | number | boolean | null | undefined

/** A file that spreadsheets open as UTF-8, and in which no text runs as a formula. */
export function writeCsv(header: readonly string[], rows: readonly (readonly CsvCell[])[]): string {
    const body = Papa.unparse([header, ...rows], {
        newline: '\r\n',
        escapeFormulae: NEEDS_GUARD,
        // Some spreadsheets split at these as well.
        quotes: (cell: CsvCell) => typeof cell === 'string' && /[;\t]/.test(cell),
    })
    return `\uFEFF${body}\r\n`
}
