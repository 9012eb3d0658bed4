import { isScheduled } from '../../caseRules'
import { defineOperation, type Reader, update, type Write, writtenAt } from '../operation'

/** Cancels those of the case's scheduled hearings that the user was shown, and no others. */
export function cancelShown(rows: Reader, caseId: string, shownIds: readonly string[], updatedAt: string): Write[] {
    // A case that a later edit keeps open keeps its hearings, as nothing would offer them back.
    const decidedLater = writtenAt(rows.stampsOf?.('cases', caseId), 'status') > Date.parse(updatedAt)
    if (decidedLater && rows.get('cases', caseId)?.status === 'open') return []
    return rows
        .hearingsOf(caseId)
        .filter((hearing) => isScheduled(hearing) && shownIds.includes(hearing.id))
        .map(({ id }) => update('hearings', id, { state: 'cancelled', cancelledWithCase: true }))
}

export const closeCase = defineOperation({
    name: 'closeCase',
    summary: 'Close or dispose of a case, cancelling the hearings named',
    method: 'POST',
    path: '/cases/:id/close',
    input: (s) =>
        s.z.object({
            id: s.id,
            status: s.z.enum(['closed', 'disposed']).default('closed'),
            cancelHearingIds: s.many(s.id).default([]),
            updatedAt: s.updatedAt,
        }),
    reads: ({ id }) => ({ cases: [id] }),
    apply: ({ id, status, cancelHearingIds, updatedAt }, rows) => [
        update('cases', id, { status }),
        ...cancelShown(rows, id, cancelHearingIds, updatedAt),
    ],
    reply: ({ id }, rows) => rows.get('cases', id),
})
