import { type CsvCell, writeCsv } from './csv/write'
import { keeperOf } from './lists/keeper'
import type { AnyRow, Entity, Rows } from './model'
import { dashedName, ENTITIES, LIST_LINKS } from './records/table'

export type Exported = { [E in Entity]: Rows[E][] }

export const EXPORT_FILE_COUNT = 2 * ENTITIES.length

type Labeller = (id: string) => string | undefined

interface Column {
    heading: string
    read(row: AnyRow): CsvCell
}

function byId<Row extends AnyRow>(rows: readonly Row[]): Map<string, Row> {
    return new Map(rows.map((row) => [row.id, row]))
}

/** For each field that holds an id: the column that goes beside it, and how to fill it. */
function labelColumns(data: Exported): Partial<Record<string, [string, Labeller]>> {
    const [items, cases, clients] = [byId(data.listItems), byId(data.cases), byId(data.clients)]
    const label: Labeller = (id) => keeperOf(id, (each) => items.get(each))?.label
    return {
        ...Object.fromEntries(
            Object.values(LIST_LINKS).flatMap((links) => links.map(([name, list]) => [name, [list, label]])),
        ),
        mergedIntoId: ['mergedInto', label],
        caseId: ['caseNumber', (id) => cases.get(id)?.caseNumber],
        clientId: ['client', (id) => clients.get(id)?.name],
    }
}

function csvOf(rows: readonly AnyRow[], labels: ReturnType<typeof labelColumns>): string {
    const columns = Object.keys(rows[0] ?? { id: '' }).flatMap((field): Column[] => {
        const read = (row: AnyRow): CsvCell => {
            const value = row[field as keyof AnyRow] as CsvCell | string[]
            return Array.isArray(value) ? value.join('\n') : value
        }
        const own = { heading: field, read }
        if (!labels[field]) return [own]
        const [heading, label] = labels[field]
        return [own, { heading, read: (row) => read(row) && label(read(row) as string) }]
    })
    return writeCsv(
        columns.map(({ heading }) => heading),
        rows.map((row) => columns.map(({ read }) => read(row))),
    )
}

/** Each entity as exact JSON and as CSV with labels beside ids, one file at a time. */
export function* exportFiles(data: Exported): Generator<{ name: string; text: string }> {
    const labels = labelColumns(data)
    for (const entity of ENTITIES) {
        const [name, rows] = [dashedName(entity), data[entity]]
        yield { name: `${name}.json`, text: JSON.stringify(rows) }
        yield { name: `${name}.csv`, text: csvOf(rows, labels) }
    }
}
