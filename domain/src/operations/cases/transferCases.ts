import { checkListLink } from '../lists/checks'
import { defineOperation, named, update } from '../operation'

export const transferCases = defineOperation({
    name: 'transferCases',
    summary: 'Move cases to another court. Recorded hearings keep theirs',
    method: 'POST',
    path: '/cases/transfer',
    input: (s) => s.z.object({ caseIds: s.many(s.id), courtId: s.id, updatedAt: s.updatedAt }),
    reads: ({ caseIds, courtId }) => ({ cases: caseIds, listItems: [courtId] }),
    apply({ caseIds, courtId }, rows, actor) {
        checkListLink(rows, 'court', courtId, 'courtId')
        return caseIds.map((id) => update('cases', named(rows, 'cases', id, actor, 'caseIds').id, { courtId }))
    },
})
