import { hasLaterOutcome, isRecorded } from '../../caseRules'
import { defineOperation, force, target, update } from '../operation'
import { disposedAt, dropDerived, laterOutcome, newerOutcome, outcomeIsNewer, restoreCancelled } from './nextHearing'

export const removeOutcome = defineOperation({
    name: 'removeOutcome',
    summary: 'Remove a case’s latest outcome, and cancel the hearing that it made',
    method: 'DELETE',
    path: '/hearings/:id/outcome',
    input: (s) => s.z.object({ id: s.id, updatedAt: s.updatedAt }),
    reads: ({ id }) => ({ hearings: [id] }),
    apply({ id, updatedAt }, rows, actor) {
        const hearing = target(rows, 'hearings', id, actor)
        if (!isRecorded(hearing)) return []
        if (outcomeIsNewer(hearing, updatedAt)) throw newerOutcome()
        if (hasLaterOutcome(hearing, rows.hearingsOf(hearing.caseId))) throw laterOutcome()
        return [
            force('hearings', id, {
                state: 'scheduled',
                outcome: null,
                outcomeAt: new Date(updatedAt).toISOString(),
                nextHearingId: null,
                courtId: null,
                stageId: null,
            }),
            ...dropDerived(hearing, rows),
            ...(disposedAt(hearing, rows) ? [update('cases', hearing.caseId, { status: 'open' })] : []),
            ...restoreCancelled(hearing, rows),
        ]
    },
    reply: ({ id }, rows) => rows.get('hearings', id),
})
