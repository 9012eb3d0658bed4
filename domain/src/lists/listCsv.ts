import Papa from 'papaparse'
import { writeCsv } from '../csv/write'
import type { ListItem } from '../model'
import { choicesOf } from './choices'

// Aliases share one cell, as a row within the row, so that an alias may hold the separator too.
const ALIAS_FORMAT = { delimiter: ';', newline: '\n' } as const

export function aliasesIn(cell: string): string[] {
    if (!cell) return []
    return Papa.parse<string[]>(cell, ALIAS_FORMAT)
        .data.flat()
        .map((alias) => alias.trim())
}

/** A list's unmerged items in list order, as a file that imports back unchanged. */
export function listCsv(items: readonly ListItem[]): string {
    return writeCsv(
        ['Label', 'Code', 'Note', 'Group', 'Aliases', 'Archived'],
        choicesOf(items).map(({ item }) => [
            item.label,
            item.code,
            item.note,
            item.group,
            Papa.unparse([item.aliases], ALIAS_FORMAT),
            item.archived ? 'yes' : 'no',
        ]),
    )
}
