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

/** A column's filled cells. */
export function valuesIn(rows: readonly Row[], column: number): string[] {
    return rows.map(({ cells }) => cells[column] ?? '').filter(Boolean)
}

export function mostly(values: readonly string[], test: (value: string) => unknown): boolean {
    return values.filter((value) => test(value)).length > values.length / 2
}
