import { isScheduled } from '../../caseRules'
import { dateClash } from '../hearings/reschedule'
import { defineOperation, type Reader, update, type Write } from '../operation'
import { type Precedence, precedenceOf } from '../precedence'

/** A call without `seen` may name the hearings that its user was shown. The case's other dates are kept as clashes. */
export function unshownDates(
    rows: Reader,
    caseId: string,
    shownIds: readonly string[] | undefined,
    precedence: Precedence,
): Write[] {
    if (!shownIds || precedence.informed) return []
    const shown = new Set(shownIds)
    return rows
        .hearingsOf(caseId)
        .filter((hearing) => isScheduled(hearing) && !shown.has(hearing.id))
        .map(dateClash)
}

export const closeCase = defineOperation({
    name: 'closeCase',
    summary: 'Close or dispose of a case, cancelling its scheduled hearings',
    method: 'POST',
    path: '/cases/:id/close',
    input: (s) =>
        s.z.object({
            id: s.id,
            status: s.z.enum(['closed', 'disposed']).default('closed'),
            cancelHearingIds: s.many(s.id).optional().describe('If given, the dates of any others are kept as clashes'),
            updatedAt: s.updatedAt,
        }),
    reads: ({ id }) => ({ cases: [id] }),
    apply: ({ id, status, cancelHearingIds, updatedAt }, rows) => [
        update('cases', id, { status }),
        ...unshownDates(rows, id, cancelHearingIds, precedenceOf(rows, updatedAt)),
    ],
    reply: ({ id }, rows) => rows.get('cases', id),
})
