import { hasLaterOutcome, isRecorded } from '../../caseRules'
import { defineOperation, force, target, update } from '../operation'
import { dropDerived, laterOutcome, newerOutcome, outcomeIsNewer } from './nextHearing'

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
        const disposedHere = !hearing.nextHearingId && rows.get('cases', hearing.caseId)?.status === 'disposed'
        const cancelledHere = disposedHere ? rows.hearingsOf(hearing.caseId).filter((one) => one.cancelledWithCase) : []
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
            ...(disposedHere ? [update('cases', hearing.caseId, { status: 'open' })] : []),
            ...cancelledHere.map((one) => update('hearings', one.id, { state: 'scheduled', cancelledWithCase: false })),
        ]
    },
    reply: ({ id }, rows) => rows.get('hearings', id),
})
