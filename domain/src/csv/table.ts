import Papa from 'papaparse'
import { invalid } from '../refusal'
import { unguarded } from './formulas'
import { type Row, SAMPLE_ROWS } from './row'

/** Never found in text, so each line is one cell. */
export const NO_SEPARATOR = '\u001f'

const SEPARATORS = ['\t', ';', ',']

function parse(
    text: string,
    config: Papa.ParseConfig<string[]>,
    mostRows: number,
): { rows: Row[]; badQuoteLine?: number } {
    const rows: Row[] = []
    let line = 1
    let badQuoteLine: number | undefined
    Papa.parse<string[]>(text, {
        // The fast mode splits the whole text before the first row, so it cannot stop early.
        fastMode: false,
        ...config,
        newline: '\n',
        step({ data, errors }, parser) {
            if (errors.length > 0) badQuoteLine ??= line
            const cells = data.map((cell) => unguarded(cell.trim()).trim())
            if (cells.some(Boolean)) rows.push({ line, cells })
            line += data.join('').split('\n').length
            if (rows.length >= mostRows) parser.abort()
        },
    })
    return { rows, badQuoteLine }
}

/** Pasted text has cells only where it has tabs, and a quotation mark in it may be just that. */
export function pastedRows(text: string, mostRows = Infinity): Row[] {
    if (!/\S *\t/.test(text)) return parse(text, { delimiter: NO_SEPARATOR, fastMode: true }, mostRows).rows
    const quoted = parse(text, { delimiter: '\t' }, mostRows)
    return quoted.badQuoteLine ? parse(text, { delimiter: '\t', fastMode: true }, mostRows).rows : quoted.rows
}

/** The filled rows, up to `mostRows` of them. */
export function fileRows(text: string, separator: string, mostRows = Infinity): Row[] {
    // A space before an opening quotation mark would turn it into part of the cell.
    const loose = separator !== NO_SEPARATOR && text.includes(' "')
    const tight = loose ? text.replace(/("[^"]*")|(^|[,;|\t]) +(?=")/gm, '$1$2') : text
    const { rows, badQuoteLine } = parse(tight, { delimiter: separator }, mostRows)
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

/**
 * What parts a file's columns: the separator that gives the most known headings, or else one that makes a table.
 * In a file of one column, commas belong to the text.
 */
export function separatorIn(text: string, knownHeadings: (rows: Row[]) => number): string {
    const sample = text.trimStart().split('\n', SAMPLE_ROWS).join('\n')
    const rowsBy = (separator: string): Row[] => parse(sample, { delimiter: separator }, SAMPLE_ROWS).rows
    const [headed] = [...SEPARATORS, '|']
        .map((separator) => ({ separator, known: knownHeadings(rowsBy(separator)) }))
        .filter(({ known }) => known > 0)
        .sort((a, b) => b.known - a.known)
    return headed?.separator ?? SEPARATORS.find((each) => isTable(rowsBy(each), sample, each)) ?? NO_SEPARATOR
}
