import { isScheduled, isStanding } from '../../caseRules'
import { isDerivedId } from '../../hearings/otherDates'
import type { Hearing } from '../../model'
import type { Draft } from '../draft'
import { isSameSitting } from '../hearings/reached'
import { clash, force } from '../operation'
import { storeLosses } from './clashes'

function join(draft: Draft, second: Hearing, first: Hearing): void {
    const { caseId, outcome: notes } = second
    if (notes && first.outcome && notes !== first.outcome) draft.write(clash({ caseId, hearingId: first.id, notes }))
    draft.write(
        force('hearings', first.id, {
            date: first.date,
            time: first.time ?? second.time,
            itemNumber: first.itemNumber ?? second.itemNumber,
            purposeId: first.purposeId ?? second.purposeId,
            outcome: first.outcome ?? notes,
            attendingId: first.attendingId ?? (isScheduled(first) ? second.attendingId : null),
            movedFrom: first.movedFrom.length > 0 ? first.movedFrom : second.movedFrom,
        }),
    )
    draft.write(force('hearings', second.id, { state: 'cancelled', hidden: true, joinedToId: first.id }))
    for (const { id, nextHearingId, joinedToId } of draft.hearingsOf(caseId)) {
        if (joinedToId === second.id) draft.write(force('hearings', id, { joinedToId: first.id }))
        if (nextHearingId === second.id) {
            draft.write(force('hearings', id, { nextHearingId: id === first.id ? null : first.id }))
        }
    }
}

/** When a hearing is undone, one that a user added and that had joined it stands by itself. */
function releaseJoined(draft: Draft, undone: Hearing): void {
    for (const { id, joinedToId, date } of draft.hearingsOf(undone.caseId)) {
        if (joinedToId !== undone.id || date !== undone.date || isDerivedId(id)) continue
        draft.write(force('hearings', id, { state: 'scheduled', hidden: false, joinedToId: null }))
    }
}

function wereStoredAsPair({ base }: Draft, a: Hearing, b: Hearing): boolean {
    const [first, second] = [base.get('hearings', a.id), base.get('hearings', b.id)]
    return Boolean(first && second && isStanding(first) && isStanding(second) && isSameSitting(first, second))
}

function joinUnless(draft: Draft, arePair: (a: Hearing, b: Hearing) => boolean): void {
    for (const { before, row } of draft.rowsOf('hearings')) {
        if (row.hidden && before && isScheduled(before)) releaseJoined(draft, row)
    }
    for (const { row } of draft.rowsOf('hearings').reverse()) {
        if (!isStanding(row)) continue
        const other = draft
            .hearingsOf(row.caseId)
            .find((one) => one !== row && isStanding(one) && isSameSitting(one, row) && !arePair(one, row))
        if (other && isScheduled(row)) join(draft, row, other)
        else if (other && isScheduled(other)) join(draft, other, row)
    }
}

/** A second hearing for a case's day joins the first, unless they have different times. */
export function joinHearings(draft: Draft): void {
    joinUnless(draft, (a, b) => wereStoredAsPair(draft, a, b))
}

/** A hearing that a device puts back joins one entered for its day since the loss. A pair that comes back whole stays. */
export function joinPutBack(draft: Draft, putBackIds: ReadonlySet<string>): void {
    joinUnless(draft, (a, b) => wereStoredAsPair(draft, a, b) || (putBackIds.has(a.id) && putBackIds.has(b.id)))
    storeLosses(draft)
}
