import { defineOperation, named, update } from '../operation'
import { blanksFilled } from './entries'

export const fillCases = defineOperation({
    name: 'fillCases',
    summary: 'Give many cases a type, stage, client or opposing lawyer. A case that has one keeps it',
    method: 'POST',
    path: '/cases/fill',
    input: (s) =>
        s.caseFields
            .pick({ caseTypeId: true, stageId: true, clientId: true, opposingLawyerName: true })
            .partial()
            .extend({ caseIds: s.many(s.id), updatedAt: s.updatedAt }),
    reads: ({ caseIds, clientId, caseTypeId, stageId }) => ({
        cases: caseIds,
        clients: [clientId],
        listItems: [caseTypeId, stageId],
    }),
    apply: ({ caseIds, caseTypeId, stageId, clientId, opposingLawyerName }, rows, actor) =>
        caseIds.map((id) =>
            update(
                'cases',
                id,
                blanksFilled(named(rows, 'cases', id, actor, 'caseIds'), {
                    caseTypeId,
                    stageId,
                    clientId,
                    opposingLawyerName,
                }),
            ),
        ),
})
