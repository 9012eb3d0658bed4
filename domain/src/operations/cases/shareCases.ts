import { defineOperation, named, update } from '../operation'

export const shareCases = defineOperation({
    name: 'shareCases',
    summary: 'Share cases with the firm, or make them private',
    method: 'POST',
    path: '/cases/share',
    input: (s) =>
        s.z.object({ caseIds: s.many(s.id), visibility: s.caseFields.shape.visibility, updatedAt: s.updatedAt }),
    reads: ({ caseIds }) => ({ cases: caseIds }),
    apply: ({ caseIds, visibility }, rows, actor) =>
        caseIds.map((id) => update('cases', named(rows, 'cases', id, actor, 'caseIds').id, { visibility })),
    whenExpired: ({ visibility }) => visibility === 'private',
})
