export interface Row {
    /** Where the row starts in the text, counted from 1. */
    line: number
    cells: string[]
}

/** How many rows are looked at to tell a table's layout. */
export const SAMPLE_ROWS = 200

export function filledCount(row: Row | undefined): number {
    return row?.cells.filter(Boolean).length ?? 0
}
