import type { AnyRow, Entity, Rows } from '@advocate-diary/domain/model'
import type { ColumnKind } from '@advocate-diary/domain/records/fields'
import { BASE_FIELDS } from '@advocate-diary/domain/records/record'
import { fieldsWhere, perEntity, RECORDS } from '@advocate-diary/domain/records/table'

export type DbRecord = Record<string, unknown>

function columnsOfKind(entity: Entity, wanted: ColumnKind): string[] {
    return fieldsWhere(entity, ({ column }) => column === wanted).map(([name]) => name)
}

/** Each entity's table has its name and these columns. */
export const COLUMN_NAMES = perEntity((entity) => [
    ...BASE_FIELDS[RECORDS[entity].parent],
    ...Object.keys(RECORDS[entity].fields),
])
const FLAGS = perEntity((entity) => columnsOfKind(entity, 'flag'))
const AS_JSON = perEntity((entity) => columnsOfKind(entity, 'json'))

/** Converts in place, as a feed page does this a thousand times. */
export function toRow<E extends Entity>(entity: E, record: DbRecord): Rows[E] {
    for (const name of FLAGS[entity]) record[name] = record[name] === 1
    for (const name of AS_JSON[entity]) record[name] = record[name] === '[]' ? [] : JSON.parse(record[name] as string)
    return record as unknown as Rows[E]
}

export function toRecord(entity: Entity, row: AnyRow): DbRecord {
    const record: DbRecord = {}
    for (const name of COLUMN_NAMES[entity]) record[name] = row[name as keyof AnyRow]
    for (const name of FLAGS[entity]) record[name] = record[name] ? 1 : 0
    for (const name of AS_JSON[entity]) record[name] = JSON.stringify(record[name])
    return record
}
