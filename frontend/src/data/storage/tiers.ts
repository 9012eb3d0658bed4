import { RECENT_DAYS } from '@advocate-diary/domain/caseRules'
import { addDays, localDate } from '@advocate-diary/domain/dates/days'
import type { AnyRow } from '@advocate-diary/domain/model'
import { followsCase } from '@advocate-diary/domain/records/table'
import type { RowChange } from '@advocate-diary/domain/wire'
import type { LocalCopy } from '../rows/localCopy'

export type Tiers = Record<'current' | 'history', RowChange[]>

function rootOf(row: AnyRow): string {
    return 'caseId' in row ? row.caseId : row.id
}

/** Splits rows into the history and those that a start needs first: of active cases, and of cases with edits waiting. */
export function splitTiers(rows: readonly RowChange[], copy: LocalCopy, now: number): Tiers {
    const cutoff = addDays(localDate(now), -RECENT_DAYS)
    const needed = copy.editedIds
    for (const { id, clientId, activeUntil } of copy.tables.all('cases')) {
        if (activeUntil >= cutoff) needed.add(id).add(clientId)
    }
    const tiers: Tiers = { current: [], history: [] }
    for (const change of rows) {
        const { entity, row } = change
        tiers[!followsCase(entity) || needed.has(rootOf(row)) ? 'current' : 'history'].push(change)
    }
    return tiers
}

/** The backend's rows without which the waiting edits could not be shown. */
export function editedRows(copy: LocalCopy): RowChange[] {
    const { editedIds } = copy
    return copy.backendRows().filter(({ row }) => editedIds.has(rootOf(row)))
}
