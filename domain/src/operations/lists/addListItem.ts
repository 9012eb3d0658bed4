import { defineOperation } from '../operation'
import { additionWrites } from './addListItems'

export const addListItem = defineOperation({
    name: 'addListItem',
    summary: 'Add an item to a list. A label that the list already has is stored as merged into that item',
    method: 'POST',
    path: '/list-items',
    input: (s) =>
        s.listItemFields
            .partial()
            .extend({ id: s.newId, kind: s.listKind, label: s.listItemFields.shape.label, updatedAt: s.updatedAt }),
    reads: ({ id, kind }) => ({ lists: [kind, 'complex'], listItems: [id] }),
    apply: (input, rows) => additionWrites(input.kind, [input], rows),
    reply: ({ id }, rows) => rows.get('listItems', id),
})
