import { notYours } from '../../refusal'
import type { Draft } from '../draft'
import { REPORTED_FIELDS } from '../reports/reported'

/** Its reporter alone corrects or withdraws a report, while it is open. The case's owner alone answers it. */
export function checkReporters(draft: Draft): void {
    const { userId } = draft.actor
    for (const { before, row } of draft.rowsOf('reports')) {
        if (!before) continue
        const mayCorrect = userId === row.reporterId && before.status === 'open'
        if (!mayCorrect && REPORTED_FIELDS.some((field) => row[field] !== before[field])) throw notYours()
        const withdrawn = mayCorrect && row.status === 'withdrawn'
        if (row.status !== before.status && userId !== row.ownerId && !withdrawn) throw notYours()
    }
}
