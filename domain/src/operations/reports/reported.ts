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

/** What a report's id is derived from: the ids of its hearing and reporter, or that of the report before it. */
export function reportName(...ids: string[]): string {
    return `report ${ids.join(' ')}`
}

/** The id of the report that takes a correction which this one cannot: a new one, or an open one that it `replaces`. */
export function successorId({ id }: Report, rows: Reader, replaces: (open: Report) => boolean): string {
    return freeId(reportName(id), (each) => {
        const held = rows.get('reports', each)
        return held !== undefined && !(held.status === 'open' && replaces(held))
    })
}

/** Makes an open report, or replaces what one says. */
export function reportWrite(id: string, fields: Omit<Fields<'reports'>, 'status'>, rows: Reader): Write {
    return (rows.get('reports', id) ? force : create)('reports', id, { ...fields, status: 'open' })
}
