import type { Case, Client } from '@advocate-diary/domain/model'
import type { Diary } from '@/src/data/diary'
import { feeTotals } from './feeTotals'

/** What one client owes in one currency. A case without a client stands alone. */
export interface AmountOwed {
    id: string
    client: Client | undefined
    cases: [Case, ...Case[]]
    currency: string
    amountMinor: number
}

/** The largest first. An overpaid case is not set against another, and a deleted one does not count. */
export function amountsOwed({ rows }: Pick<Diary, 'rows'>): AmountOwed[] {
    const owed = new Map<string, AmountOwed>()
    for (const { caseId } of rows.all('feeAgreements')) {
        const matter = rows.get('cases', caseId)
        const { outstanding, currency } = feeTotals(rows, caseId)
        if (!matter || matter.deletedAt || outstanding <= 0) continue
        const id = `${matter.clientId ?? caseId} ${currency}`
        const earlier = owed.get(id)
        if (earlier) {
            earlier.cases.push(matter)
            earlier.amountMinor += outstanding
        } else {
            const client = rows.get('clients', matter.clientId ?? '')
            owed.set(id, { id, client, cases: [matter], currency, amountMinor: outstanding })
        }
    }
    return [...owed.values()].sort((a, b) => b.amountMinor - a.amountMinor)
}
