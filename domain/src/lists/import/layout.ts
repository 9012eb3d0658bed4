import { filledCount, mostly, type Row, SAMPLE_ROWS, valuesIn } from '../../csv/row'
import { looksLikeCode } from './codes'
import { findHeader, type Role, roleOf } from './headings'

export interface ImportColumn {
    index: number
    heading: string | null
    /** Its first value. */
    example: string
}

export interface ImportOptions {
    /** The index of the column that holds the labels. */
    column?: number
    /** Whether the table starts with a row of headings. */
    header?: boolean
    /** Whether `CODE - Name` is split in two. */
    splitCodes?: boolean
}

export interface Layout {
    header: Row | undefined
    body: Row[]
    columns: ImportColumn[]
    places: { label: number } & Partial<Record<Role, number>>
    unclear: boolean
}

const MOST_COLUMNS = 50

function columnsOf(header: Row | undefined, body: readonly Row[]): ImportColumn[] {
    const columns: ImportColumn[] = []
    for (let index = 0; index < MOST_COLUMNS; index++) {
        const example = body.find(({ cells }) => cells[index])?.cells[index]
        if (example) columns.push({ index, heading: header?.cells[index] || null, example })
    }
    return columns
}

/** Without a heading to go by, labels are the column with the most varied text, and codes are short beside it. */
function guessPlaces(
    columns: ImportColumn[],
    sample: readonly Row[],
): { label: number; code?: number; unclear: boolean } {
    const wordy = columns.filter((column) =>
        mostly(valuesIn(sample, column.index), (value) => /[^\d\s.)-]/.test(value)),
    )
    const weight = (column: ImportColumn): number => [...new Set(valuesIn(sample, column.index))].join('').length
    const [label, ...others] = wordy.sort((a, b) => weight(b) - weight(a))
    const values = others.length === 1 && others[0] ? valuesIn(sample, others[0].index) : []
    const coded = mostly(values, looksLikeCode) && new Set(values).size > values.length / 2
    return {
        label: (label ?? columns[0])?.index ?? 0,
        code: coded ? others[0]?.index : undefined,
        unclear: others.length > 0 && !coded,
    }
}

function headerOf(rows: readonly Row[], wanted: boolean | undefined): Row | undefined {
    if (wanted === false) return undefined
    const wide = rows.slice(0, SAMPLE_ROWS).find((row) => filledCount(row) > 1)
    return findHeader(rows, Boolean(wide)) ?? (wanted ? (wide ?? rows[0]) : undefined)
}

/** Which rows hold items, and which column holds what. */
export function layoutOf(rows: readonly Row[], options: ImportOptions): Layout {
    const header = headerOf(rows, options.header)
    const body = rows.slice(header ? rows.indexOf(header) + 1 : 0)
    const columns = columnsOf(header, body)
    const roles = header?.cells.slice(0, MOST_COLUMNS).map(roleOf) ?? []
    const named: Partial<Record<Role, number>> = {}
    roles.forEach((role, index) => {
        if (role && role !== 'other' && role !== 'serial') named[role] ??= index
    })
    const candidates = columns.filter(({ index }) => [undefined, 'other', 'label', 'complex'].includes(roles[index]))
    const guess = guessPlaces(candidates, body.slice(0, SAMPLE_ROWS))
    const label = options.column ?? named.label ?? guess.label
    const code = header ? named.code : guess.code
    const labelHeadings = roles.filter((role) => role === 'label').length
    const unclear = labelHeadings > 0 ? labelHeadings > 1 : guess.unclear
    const others = Object.entries({ ...named, code }).filter(([, index]) => index !== label)
    return { header, body, columns, places: { ...Object.fromEntries(others), label }, unclear }
}
