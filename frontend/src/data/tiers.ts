import { RECENT_DAYS } from '@advocate-diary/domain/caseRules'
import { addDays, localDate } from '@advocate-diary/domain/dates/days'
import type { RowChange } from '@advocate-diary/domain/wire'

/** Splits rows into those that a start needs first and the history that can follow. */
export function splitTiers(rows: readonly RowChange[], now: number): { current: RowChange[]; history: RowChange[] } {
    const cutoff = addDays(localDate(now), -RECENT_DAYS)
    const needed = new Set<string | null>()
    for (const { entity, row } of rows) {
        if (entity === 'cases' && row.activeUntil >= cutoff) needed.add(row.id).add(row.clientId)
    }
    const tiers = { current: [] as RowChange[], history: [] as RowChange[] }
    for (const change of rows) {
        const { entity, row } = change
        const tiered = entity === 'cases' || entity === 'clients' || 'caseId' in row
        const current = !tiered || needed.has('caseId' in row ? row.caseId : row.id)
        tiers[current ? 'current' : 'history'].push(change)
    }
    return tiers
}
