import type { Fields, Report } from '../../model'
import { freeId } from '../derivedId'
import { create, force, type Reader, type Write } from '../operation'

/** What a reporter says. */
export const REPORTED_FIELDS = [
    'heardOn',
    'state',
    'ending',
    'nextDate',
    'nextPurposeId',
    'stageId',
    'outcome',
] as const

/** The id of the report that takes corrections once this one has been answered. */
export function successorId({ id }: Report, rows: Reader): string {
    return freeId(`report ${id}`, (each) => (rows.get('reports', each)?.status ?? 'open') !== 'open')
}

/** Makes an open report, or replaces what one says. */
export function reportWrite(id: string, fields: Omit<Fields<'reports'>, 'status'>, rows: Reader): Write {
    return (rows.get('reports', id) ? force : create)('reports', id, { ...fields, status: 'open' })
}
