import { isScheduled, isStanding, RECENT_DAYS } from '@advocate-diary/domain/caseRules'
import { addDays, localDate } from '@advocate-diary/domain/dates/days'
import type { AnyRow } from '@advocate-diary/domain/model'
import { followsCase } from '@advocate-diary/domain/records/table'
import { remembering } from '@advocate-diary/domain/remembering'
import type { RowChange } from '@advocate-diary/domain/wire'
import type { LocalCopy } from '../rows/localCopy'
import type { RowTest } from './segments'

export type SortedRows = Record<'current' | 'history', RowChange[]>

/** The id of the case that a row hangs on, or else its own. */
export function rootOf(row: AnyRow): string {
    return 'caseId' in row ? row.caseId : row.id
}

/** Splits rows into the history and those that a start needs first: of active cases, and of cases with edits waiting. */
export function splitCurrent(rows: readonly RowChange[], copy: LocalCopy, now: number): SortedRows {
    const cutoff = addDays(localDate(now), -RECENT_DAYS)
    const needed = copy.editedIds
    for (const { id, clientId, activeUntil } of copy.tables.all('cases')) {
        if (activeUntil >= cutoff) needed.add(id).add(clientId)
    }
    const sorted: SortedRows = { current: [], history: [] }
    for (const change of rows) {
        const { entity, row } = change
        sorted[!followsCase(entity) || needed.has(rootOf(row)) ? 'current' : 'history'].push(change)
    }
    return sorted
}

/** Picks out the hearings that no day from today on lists, or gives as a previous date. */
export function isBygone({ tables }: LocalCopy, now: number): RowTest {
    const today = localDate(now)
    const lastDateOf = remembering((caseId: string) =>
        tables
            .hearingsOf(caseId)
            .reduce((last, one) => (one.date > last && one.date < today && isStanding(one) ? one.date : last), ''),
    )
    return (change) =>
        change.entity === 'hearings' && !isScheduled(change.row) && change.row.date < lastDateOf(change.row.caseId)
}

/** The backend's rows without which the waiting edits could not be shown. */
export function editedRows(copy: LocalCopy): RowChange[] {
    const { editedIds } = copy
    return copy.backendRows().filter(({ row }) => editedIds.has(rootOf(row)))
}
