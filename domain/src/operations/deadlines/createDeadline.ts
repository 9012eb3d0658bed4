import { ifDeletedShape, restoring } from '../../deletion'
import { alreadyMade, create, defineOperation, named } from '../operation'

export const createDeadline = defineOperation({
    name: 'createDeadline',
    summary: 'Add a deadline to a case',
    method: 'POST',
    path: '/deadlines',
    input: (s) =>
        s
            .fieldsOf('deadlines', ['typed'])
            .partial({ done: true })
            .extend({ id: s.newId, caseId: s.id, ifDeleted: ifDeletedShape(s), updatedAt: s.updatedAt }),
    reads: ({ id, caseId }) => ({ deadlines: [id], cases: [caseId] }),
    apply(input, rows, actor) {
        named(rows, 'cases', input.caseId, actor, 'caseId')
        if (alreadyMade(rows, 'deadlines', input.id, actor)) return []
        return [...restoring(rows, 'cases', input.caseId, input.ifDeleted), create('deadlines', input.id, input)]
    },
    reply: ({ id }, rows) => rows.get('deadlines', id),
})
