import { hasLaterOutcome, isRecorded } from '../../caseRules'
import { defineOperation, force, target } from '../operation'
import { precedenceOf } from '../precedence'
import { dropNext, undoDisposal } from './nextHearing'
import { reached, reachedBy } from './reached'
import { laterOutcome, losesToOutcome, newerOutcome, unseenOutcome } from './rivalOutcomes'

export const removeOutcome = defineOperation({
    name: 'removeOutcome',
    summary: 'Remove a case’s latest outcome, and the hearing that it made',
    method: 'DELETE',
    path: '/hearings/:id/outcome',
    input: (s) => s.z.object({ id: s.id, updatedAt: s.updatedAt }),
    reads: ({ id }) => ({ hearings: [id] }),
    apply({ id, updatedAt }, rows, actor) {
        const hearing = reached(target(rows, 'hearings', id, actor), rows)
        const precedence = precedenceOf(rows, updatedAt)
        if (!isRecorded(hearing)) return []
        if (losesToOutcome(hearing, precedence)) throw newerOutcome()
        if (hasLaterOutcome(hearing, rows.hearingsOf(hearing.caseId))) throw laterOutcome()
        return [
            force('hearings', hearing.id, {
                state: 'scheduled',
                outcome: null,
                outcomeAt: new Date(updatedAt).toISOString(),
                courtId: null,
                stageId: null,
            }),
            ...dropNext(hearing, rows, precedence),
            ...undoDisposal(hearing, rows),
            ...unseenOutcome(hearing, rows, precedence),
        ]
    },
    reply: ({ id }, rows) => reachedBy(id, rows),
})
