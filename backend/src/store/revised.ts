import type { Entity, Rows } from '@advocate-diary/domain/model'
import type { SettledRow } from '@advocate-diary/domain/operations/settle'
import { type DbRecord, toRow } from '../db/columns'

/** A stored record with fields that the server itself decides, for `Ledger.store`. No stamp outranks these. */
export function revised<E extends Entity>(
    entity: E,
    record: DbRecord,
    fields: Partial<Rows[E]>,
    now: number,
): SettledRow {
    const { stamps, ...columns } = record
    const before = toRow(entity, columns)
    const row = { ...before, ...fields, updatedAt: new Date(now).toISOString() }
    return { entity, before, row, stamps: JSON.parse(stamps as string), changed: true }
}
