import { defineOperation, update } from '../operation'

export const updateCase = defineOperation({
    name: 'updateCase',
    summary: 'Change fields of a case',
    method: 'PATCH',
    path: '/cases/:id',
    input: (s) => s.caseFields.partial().extend({ id: s.id, updatedAt: s.updatedAt }),
    reads: (input) => ({
        cases: [input.id],
        clients: [input.clientId],
        listItems: [input.courtId, input.caseTypeId, input.stageId],
    }),
    apply: ({ id, updatedAt: _, ...fields }) => [update('cases', id, fields)],
    reply: ({ id }, rows) => rows.get('cases', id),
    // Nobody has to pay to end a colleague's access.
    whenExpired: ({ id: _id, updatedAt: _at, visibility, ...rest }) =>
        visibility === 'private' && Object.values(rest).every((value) => value === undefined),
})
