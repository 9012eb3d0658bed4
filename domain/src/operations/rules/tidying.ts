import { isRecorded, isScheduled, isStanding } from '../../caseRules'
import type { Hearing } from '../../model'
import type { Draft } from '../draft'

const MOVES_KEPT = 100

/** A move leaves a line in the timeline. Undo, which writes these fields itself, leaves none. */
function traceMove(draft: Draft, before: Hearing, row: Hearing): void {
    if (!draft.wrote('hearings', row.id, 'passedOver')) row.passedOver = false
    if (isScheduled(before) && isScheduled(row) && !draft.wrote('hearings', row.id, 'movedFrom')) {
        row.movedFrom = [...before.movedFrom, before.date].slice(-MOVES_KEPT)
    }
    // Taken off the day on which it joined another, it stands alone again.
    if (row.joinedToId) row.state = 'scheduled'
}

/** Brings each written hearing's other fields into line with its date and state. */
export function tidyHearings(draft: Draft): void {
    for (const { before, row } of draft.rowsOf('hearings')) {
        if (before && row.date !== before.date) traceMove(draft, before, row)
        if (isStanding(row)) Object.assign(row, { hidden: false, joinedToId: null, cancelledWithCase: false })
        else if (row.hidden) row.cancelledWithCase = false
        if (!isRecorded(row)) Object.assign(row, { ending: null, nextHearingId: null, imported: false })
        else if (row.ending && row.ending !== 'nextDate') row.nextHearingId = null
    }
}
