import { DEFAULT_SETTINGS } from '../../model'
import { unknownId } from '../../refusal'
import { newHearing } from '../hearings/newHearing'
import { alreadyMade, create, defineOperation } from '../operation'

export const createCase = defineOperation({
    name: 'createCase',
    summary: 'Create a case, and with `nextHearing` its first hearing',
    method: 'POST',
    path: '/cases',
    input: (s) =>
        s.caseFields.partial().extend({
            ...s.caseFields.pick({ caseNumber: true, title: true, courtId: true }).shape,
            id: s.newId,
            nextHearing: s.hearingFields
                .pick({ time: true, purposeId: true })
                .partial()
                .extend({ id: s.newId, date: s.date })
                .nullish(),
            updatedAt: s.updatedAt,
        }),
    reads: (input) => ({
        cases: [input.id],
        hearings: [input.nextHearing?.id],
        clients: [input.clientId],
        listItems: [input.courtId, input.caseTypeId, input.stageId, input.nextHearing?.purposeId],
        settings: true,
    }),
    apply(input, rows, actor) {
        const { id, nextHearing } = input
        if (alreadyMade(rows, 'cases', id, actor)) return []
        if (nextHearing && rows.get('hearings', nextHearing.id)) throw unknownId('id')
        const visibility =
            input.visibility ?? (rows.get('settings', actor.userId) ?? DEFAULT_SETTINGS).defaultVisibility
        const made = create('cases', id, { ...input, visibility })
        return nextHearing ? [made, newHearing(nextHearing.id, { ...nextHearing, caseId: id })] : [made]
    },
    reply: ({ id }, rows) => rows.get('cases', id),
})
