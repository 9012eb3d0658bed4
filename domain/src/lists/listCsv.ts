import Papa from 'papaparse'
import { writeCsv } from '../csv/write'
import type { ListItem } from '../model'
import { standingItems } from './choices'
import { byCourtOrder, complexOf, readerOf } from './keeper'

// Aliases share one cell, as a row within the row, so that an alias may hold the separator too.
const ALIAS_FORMAT = { delimiter: ';', newline: '\n' } as const

export function aliasesIn(cell: string): string[] {
    if (!cell) return []
    return Papa.parse<string[]>(cell, ALIAS_FORMAT)
        .data.flat()
        .map((alias) => alias.trim())
}

/** A list's unmerged items in list order, as a file that imports back unchanged. Courts name their complexes. */
export function listCsv(items: readonly ListItem[], complexes: readonly ListItem[] = []): string {
    const rows = readerOf(complexes)
    const standing = standingItems(items).sort(byCourtOrder(rows))
    const placed = standing.some((item) => complexOf(rows, item))
    return writeCsv(
        ['Label', 'Code', 'Note', 'Group', 'Aliases', 'Archived', ...(placed ? ['Complex'] : [])],
        standing.map((item) => [
            item.label,
            item.code,
            item.note,
            item.group,
            Papa.unparse([item.aliases], ALIAS_FORMAT),
            item.archived ? 'yes' : 'no',
            ...(placed ? [complexOf(rows, item)?.label ?? null] : []),
        ]),
    )
}
