import type { ListItem } from '../../model'

/** Items in the given order, each with its label as its id. */
export function listOf(...rows: (string | (Partial<ListItem> & { label: string }))[]): ListItem[] {
    return rows.map((row, order) => {
        const fields = typeof row === 'string' ? { label: row } : row
        const stored = { id: fields.label, seq: 0, updatedAt: '', firmId: 'firm', kind: 'court' as const, order }
        const blank = { code: null, note: null, group: null, aliases: [], complexId: null, mergedIntoId: null }
        return { ...stored, ...blank, archived: false, mergedOnAdd: false, undone: false, ...fields }
    })
}

export function labelsOf(rows: readonly { label: string }[]): string[] {
    return rows.map(({ label }) => label)
}
