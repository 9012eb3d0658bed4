import { type CsvCell, csvLines, writeCsv } from './csv/write'
import { keeperOf } from './lists/keeper'
import { shelvedBy } from './lists/shelves'
import type { AnyRow, Entity, ListItem, Rows } from './model'
import { currencyOf, decimalsOf } from './money'
import { BASE_FIELDS } from './records/record'
import { dashedName, ENTITIES, LIST_LINKS, perEntity, RECORDS } from './records/table'

export type Exported = { [E in Entity]: Rows[E][] }

export const EXPORT_FILE_COUNT = 2 * ENTITIES.length
const BATCH = 1_000

/** The next part of a file's text. */
export interface Piece {
    name: string
    text: string
}

/** Any row, by the fields that the export looks at. */
type Loose = AnyRow & Partial<Rows['feePayments'] & Pick<Rows['hearings'], 'hidden'> & Pick<ListItem, 'undone'>>

type Column = [heading: string, read: (row: Loose) => CsvCell]

/**
 * Writes each kind of record as exact JSON, and as CSV with labels beside ids and the deleted rows in a file apart.
 * Give it the kinds in their declared order, in any batches, but the lists in one.
 */
export class ExportWriter {
    private readonly items = new Map<string, ListItem>()
    /** A case's number or a client's name. */
    private readonly names = new Map<string, string>()
    /** By case where a fee is agreed, and by firm. */
    private readonly currencies = new Map<string | undefined, string>()
    private readonly deletedCases = new Set<string | undefined>()
    private readonly begun = new Set<string>()
    private readonly columns = perEntity((entity) => {
        const { parent, fields } = RECORDS[entity]
        return [...BASE_FIELDS[parent], ...Object.keys(fields)].flatMap((field) => this.columnsFor(entity, field))
    })

    write(entity: Entity, rows: readonly AnyRow[]): Piece[] {
        if (rows.length === 0) return []
        this.note({ [entity]: rows })
        const name = dashedName(entity)
        const json = `${name}.json`
        const folders = shelvedBy(rows as readonly Loose[], (row) => (this.isDeleted(row) ? 'deleted/' : ''))
        return [
            { name: json, text: (this.begins(json) ? '[' : ',') + JSON.stringify(rows).slice(1, -1) },
            ...[...folders].map(([folder, its]) => this.csv(`${folder}${name}.csv`, entity, its)),
        ]
    }

    /** Closes a kind's files. One without rows has them too. */
    end(entity: Entity): Piece[] {
        const name = dashedName(entity)
        return [
            { name: `${name}.json`, text: this.begins(`${name}.json`) ? '[]' : ']' },
            this.csv(`${name}.csv`, entity, []),
        ]
    }

    private begins(name: string): boolean {
        return !this.begun.has(name) && Boolean(this.begun.add(name))
    }

    private note({
        firms = [],
        listItems = [],
        clients = [],
        cases = [],
        feeAgreements = [],
    }: Partial<Exported>): void {
        for (const firm of firms) this.currencies.set(firm.id, currencyOf(firm.countryCode))
        for (const fee of feeAgreements) this.currencies.set(fee.caseId, fee.currency)
        for (const item of listItems) this.items.set(item.id, item)
        for (const client of clients) this.names.set(client.id, client.name)
        for (const matter of cases) {
            this.names.set(matter.id, matter.caseNumber)
            if (matter.deletedAt) this.deletedCases.add(matter.id)
        }
    }

    private isDeleted(row: Loose): boolean {
        return Boolean(row.deletedAt || row.hidden || row.undone) || this.deletedCases.has(row.caseId)
    }

    private csv(name: string, entity: Entity, rows: readonly Loose[]): Piece {
        const columns = this.columns[entity]
        const headings = this.begins(name)
            ? writeCsv(
                  columns.map(([heading]) => heading),
                  [],
              )
            : ''
        const readers = columns.map(([, read]) => read)
        return { name, text: headings + csvLines(rows, readers) }
    }

    /** A field's own column, and those that make it readable. */
    private columnsFor(entity: Entity, field: string): Column[] {
        const { fields } = RECORDS[entity]
        const value = (row: Loose): string => row[field as 'id']
        const label = (row: Loose): CsvCell => keeperOf(value(row), (id) => this.items.get(id))?.label
        const name = (row: Loose): CsvCell => this.names.get(value(row))
        const currency = (row: Loose): string =>
            this.currencies.get(row.caseId) ?? this.currencies.get(row.firmId) ?? ''
        const amount: Column = ['amount', (row) => Number(row.amountMinor) / 10 ** decimalsOf(currency(row))]
        const beside: Record<string, Column[]> = {
            ...Object.fromEntries(LIST_LINKS[entity].map(([link, list]) => [link, [[list, label]]])),
            mergedIntoId: [['mergedInto', label]],
            caseId: [['caseNumber', name]],
            clientId: [['client', name]],
            amountMinor: 'currency' in fields ? [amount] : [amount, ['currency', currency]],
        }
        const lines = (row: Loose): string => (value(row) as unknown as string[]).join('\n')
        return [[field, fields[field]?.column === 'json' ? lines : value], ...(beside[field] ?? [])]
    }
}

/** The files of rows that are all at hand, a batch at a time. */
export function* exportFiles(data: Exported): Generator<Piece> {
    const writer = new ExportWriter()
    for (const entity of ENTITIES) {
        const rows: AnyRow[] = data[entity]
        const batch = entity === 'listItems' ? rows.length : BATCH
        for (let from = 0; from < rows.length; from += batch)
            yield* writer.write(entity, rows.slice(from, from + batch))
        yield* writer.end(entity)
    }
}
