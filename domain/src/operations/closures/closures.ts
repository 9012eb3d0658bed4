import { checkListLink } from '../lists/checks'
import { alreadyMade, create, defineOperation, target, update } from '../operation'
import { checkDays } from './checkDays'

export const createClosure = defineOperation({
    name: 'createClosure',
    summary: 'Close the firm’s courts, or one complex, on a weekday or on dates. With `sitting` it makes an exception',
    method: 'POST',
    path: '/closures',
    input: (s) => s.fieldsOf('closures', ['typed']).partial().extend({ id: s.newId, updatedAt: s.updatedAt }),
    reads: ({ id, complexId }) => ({ closures: [id], listItems: [complexId] }),
    apply(input, rows, actor) {
        if (alreadyMade(rows, 'closures', input.id, actor)) return []
        const dated = typeof input.weekday !== 'number'
        const closure = { ...input, endsOn: input.endsOn ?? (dated ? input.startsOn : null) }
        checkDays(closure)
        checkListLink(rows, 'complex', input.complexId, 'complexId')
        return [create('closures', input.id, closure)]
    },
    reply: ({ id }, rows) => rows.get('closures', id),
})

export const updateClosure = defineOperation({
    name: 'updateClosure',
    summary: 'Change closed days',
    method: 'PATCH',
    path: '/closures/:id',
    input: (s) => s.fieldsOf('closures', ['typed']).partial().extend({ id: s.id, updatedAt: s.updatedAt }),
    reads: ({ id, complexId }) => ({ closures: [id], listItems: [complexId] }),
    apply({ id, updatedAt: _, ...fields }, rows, actor) {
        checkDays({ ...target(rows, 'closures', id, actor), ...fields })
        checkListLink(rows, 'complex', fields.complexId, 'complexId')
        return [update('closures', id, fields)]
    },
    reply: ({ id }, rows) => rows.get('closures', id),
})

export const deleteClosure = defineOperation({
    name: 'deleteClosure',
    summary: 'Remove closed days',
    method: 'DELETE',
    path: '/closures/:id',
    input: (s) => s.z.object({ id: s.id, updatedAt: s.updatedAt }),
    reads: ({ id }) => ({ closures: [id] }),
    apply: ({ id }, _rows, actor) => [update('closures', id, { deletedAt: actor.now })],
})
