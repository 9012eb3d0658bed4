import Papa from 'papaparse'
import { unguarded } from '../../csv/formulas'
import { invalid } from '../../refusal'
import { findHeader, isPlainLabelHeading, roleOf } from './headings'
import { type Row, SAMPLE_ROWS } from './row'

/** Never found in text, so each line is one cell. */
export const NO_SEPARATOR = '\u001f'

const SEPARATORS = ['\t', ';', ',']

function parse(text: string, config: Papa.ParseConfig<string[]>): { rows: Row[]; badQuoteLine?: number } {
    const { data, errors } = Papa.parse<string[]>(text, { ...config, newline: '\n' })
    const rows: Row[] = []
    let line = 1
    let badQuoteLine: number | undefined
    data.forEach((raw, at) => {
        if (errors[0]?.row === at) badQuoteLine = line
        const cells = raw.map((cell) => unguarded(cell.trim()).trim())
        if (cells.some(Boolean)) rows.push({ line, cells })
        line += raw.join('').split('\n').length
    })
    return { rows, badQuoteLine }
}

/** Pasted text has cells only where it has tabs, and a quotation mark in it may be just that. */
export function pastedRows(text: string): Row[] {
    if (!/\S *\t/.test(text)) return parse(text, { delimiter: NO_SEPARATOR, fastMode: true }).rows
    const quoted = parse(text, { delimiter: '\t' })
    return quoted.badQuoteLine ? parse(text, { delimiter: '\t', fastMode: true }).rows : quoted.rows
}

export function fileRows(text: string, separator: string): Row[] {
    // A space before an opening quotation mark would turn it into part of the cell.
    const tight = separator === NO_SEPARATOR ? text : text.replace(/("(?:[^"]|"")*")|([,;]) +(?=")/g, '$1$2')
    const { rows, badQuoteLine } = parse(tight, { delimiter: separator })
    if (!badQuoteLine) return rows
    throw invalid('file', `Line ${badQuoteLine} has a quotation mark out of place. Mend it and try again.`, 'bad_quote')
}

/** Most lines are split, and not as prose is: "Civil Judge, Pune" has a space after its comma. */
function isTable(rows: Row[], sample: string, separator: string): boolean {
    const split = rows.filter(({ cells }) => cells.length > 1).length
    const spaced = separator === '\t' ? 0 : sample.split(`${separator} `).length - 1
    const all = sample.split(separator).length - 1
    return split >= rows.length * 0.75 && spaced <= all / 2
}

/** What parts a file's columns. In a file of one column, commas belong to the labels. */
export function separatorOf(text: string): string {
    const sample = text.trimStart().split('\n', SAMPLE_ROWS).join('\n')
    const tries = SEPARATORS.map((separator) => ({ separator, rows: parse(sample, { delimiter: separator }).rows }))
    const [headed] = tries
        .map(({ separator, rows }) => ({ separator, known: findHeader(rows, true)?.cells.filter(roleOf).length ?? 0 }))
        .filter(({ known }) => known > 0)
        .sort((a, b) => b.known - a.known)
    if (headed) return headed.separator
    const table = tries.find(({ separator, rows }) => {
        const top = rows[0]?.cells ?? []
        return !(top.length === 1 && isPlainLabelHeading(top[0] ?? '')) && isTable(rows, sample, separator)
    })
    return table?.separator ?? NO_SEPARATOR
}
