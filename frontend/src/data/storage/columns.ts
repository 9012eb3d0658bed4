import type { AnyRow } from '@advocate-diary/domain/model'
import type { RowChange } from '@advocate-diary/domain/wire'
import { known } from '../rows/knownRows'

// Rows are stored by column, with each name and each repeated value once. That is a third of the text to read at a start.

type Values = Record<string, unknown>

/** A field's distinct values, and each row's index into them unless every row has its own. */
type Column = [field: string, values: unknown[], indexes?: number[]]

/** Rows of one kind with the same fields: the first whole, and the columns in which any differs from it. */
interface Block extends Pick<RowChange, 'entity' | 'row'> {
    count: number
    columns: Column[]
}

function columnOf(field: string, rows: readonly AnyRow[]): Column {
    const distinct = new Map<unknown, number>()
    const values: unknown[] = []
    const indexes = rows.map((row) => {
        const value = (row as unknown as Values)[field]
        const key = typeof value === 'object' && value ? JSON.stringify(value) : value
        if (!distinct.has(key)) distinct.set(key, values.push(value) - 1)
        return distinct.get(key) as number
    })
    return values.length === rows.length ? [field, values] : [field, values, indexes]
}

export function segmentText(changes: readonly RowChange[]): string {
    const groups = new Map<string, [RowChange, AnyRow[]]>()
    for (const change of changes) {
        const key = `${change.entity} ${Object.keys(change.row)}`
        if (!groups.get(key)?.[1].push(change.row)) groups.set(key, [change, [change.row]])
    }
    const blocks = [...groups.values()].map(([first, rows]): Block => {
        const columns = Object.keys(first.row).map((field) => columnOf(field, rows))
        return { ...first, count: rows.length, columns: columns.filter(([, values]) => values.length > 1) }
    })
    return JSON.stringify({ blocks })
}

/** Throws if the text is damaged. A segment of format 1 is a plain list of rows. */
export function segmentRows(text: string): RowChange[] {
    const stored: RowChange[] | { blocks: (Block & RowChange)[] } = JSON.parse(text)
    if (Array.isArray(stored)) return known(stored)
    const changes: RowChange[] = []
    for (const { entity, row: first, count, columns } of known(stored.blocks)) {
        const rows: Values[] = []
        for (let at = 0; at < count; at++) {
            const row = { ...first }
            rows.push(row)
            changes.push({ entity, row } as RowChange)
        }
        for (const column of columns) fill(rows, column)
    }
    return changes
}

function fill(rows: readonly Values[], [field, values, indexes]: Column): void {
    for (let at = 0; at < rows.length; at++) (rows[at] as Values)[field] = values[indexes?.[at] ?? at]
}
