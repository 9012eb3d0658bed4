import { LIMITS } from '../../limits'
import { COURT_LISTS } from '../../records/listKinds'
import { defineOperation, named, update } from '../operation'

export const updateListItems = defineOperation({
    name: 'updateListItems',
    summary: 'Change the code, note, group, aliases or complex of several list items',
    method: 'POST',
    path: '/list-items/details',
    input(s) {
        const details = s.listItemFields.omit({ label: true, order: true, archived: true }).partial()
        return s.z.object({ items: s.many(details.extend({ id: s.id }), LIMITS.listItems), updatedAt: s.updatedAt })
    },
    reads: ({ items }) => ({ listItems: items.map(({ id }) => id), lists: COURT_LISTS }),
    apply: ({ items }, rows, actor) =>
        items.map(({ id, ...details }) =>
            update('listItems', named(rows, 'listItems', id, actor, 'items').id, details),
        ),
})
