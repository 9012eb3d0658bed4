import { isScheduled } from '@advocate-diary/domain/caseRules'
import { LIMITS } from '@advocate-diary/domain/limits'
import { type RowChange, SYNC_LIMITS } from '@advocate-diary/domain/wire'

const MOST_BYTES_A_CHARACTER = 3
/** Older than any real copy, so an outline replaces no row, and every copy replaces it. */
const OUTLINED_AT = new Date(0).toISOString()

function fitsRequest(rows: readonly RowChange[]): boolean {
    const bytes = JSON.stringify({ changes: rows }).length * MOST_BYTES_A_CHARACTER
    return rows.length <= SYNC_LIMITS.putBack && bytes <= LIMITS.requestBytes
}

function halvedToFit(rows: RowChange[]): RowChange[][] {
    if (rows.length < 2 || fitsRequest(rows)) return [rows]
    const half = Math.ceil(rows.length / 2)
    return [rows.slice(0, half), rows.slice(half)].flatMap(halvedToFit)
}

/** Hearings can only be made together: each points at its next, whose id follows from its own or from a clash's. */
function outlineOf(change: RowChange): RowChange[] {
    const { entity, row } = change
    if (entity === 'cases') return [{ entity, row: { ...row, updatedAt: OUTLINED_AT } }]
    if (entity === 'hearings') return [{ entity, row: { ...row, outcome: null, updatedAt: OUTLINED_AT } }]
    return entity === 'clashes' && row.date ? [change] : []
}

/** A case's status is checked against its hearings, and a scheduled hearing joins one that has yet to leave its day. */
function goesLast({ entity, row }: RowChange): boolean {
    return entity === 'cases' || (entity === 'hearings' && isScheduled(row))
}

/** A case's rows as groups that each fit a request. One that is too large goes as an outline, and then whole. */
export function groupsOfCase(rows: RowChange[]): RowChange[][] {
    if (fitsRequest(rows)) return [rows]
    return [rows.flatMap(outlineOf), rows.filter((row) => !goesLast(row)), rows.filter(goesLast)].flatMap(halvedToFit)
}
