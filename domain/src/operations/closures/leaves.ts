import { alreadyMade, create, defineOperation, target, update } from '../operation'
import { checkDays } from './checkDays'

export const createLeave = defineOperation({
    name: 'createLeave',
    summary: 'Add the caller’s own leave. Without `endsOn` it is one day',
    method: 'POST',
    path: '/leaves',
    input: (s) =>
        s.fieldsOf('leaves', ['typed']).partial().extend({ id: s.newId, startsOn: s.date, updatedAt: s.updatedAt }),
    reads: ({ id }) => ({ leaves: [id] }),
    apply({ id, startsOn, endsOn = startsOn, reason }, rows, actor) {
        if (alreadyMade(rows, 'leaves', id, actor)) return []
        checkDays({ startsOn, endsOn })
        return [create('leaves', id, { startsOn, endsOn, reason })]
    },
    reply: ({ id }, rows) => rows.get('leaves', id),
})

export const updateLeave = defineOperation({
    name: 'updateLeave',
    summary: 'Change a leave',
    method: 'PATCH',
    path: '/leaves/:id',
    input: (s) => s.fieldsOf('leaves', ['typed']).partial().extend({ id: s.id, updatedAt: s.updatedAt }),
    reads: ({ id }) => ({ leaves: [id] }),
    apply({ id, updatedAt: _, ...fields }, rows, actor) {
        checkDays({ ...target(rows, 'leaves', id, actor), ...fields })
        return [update('leaves', id, fields)]
    },
    reply: ({ id }, rows) => rows.get('leaves', id),
})

export const deleteLeave = defineOperation({
    name: 'deleteLeave',
    summary: 'Remove a leave',
    method: 'DELETE',
    path: '/leaves/:id',
    input: (s) => s.z.object({ id: s.id, updatedAt: s.updatedAt }),
    reads: ({ id }) => ({ leaves: [id] }),
    apply: ({ id }, _rows, actor) => [update('leaves', id, { deletedAt: actor.now })],
})
