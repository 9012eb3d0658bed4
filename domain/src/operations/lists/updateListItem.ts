import { COURT_LISTS } from '../../records/listKinds'
import { labelKey } from '../../text/labelKey'
import { defineOperation, target, update } from '../operation'
import { mergeWrites } from './mergeListItems'

export const updateListItem = defineOperation({
    name: 'updateListItem',
    summary: 'Change a list item. `mergedIntoId` merges it into another, and null unmerges it',
    method: 'PATCH',
    path: '/list-items/:id',
    input: (s) => s.listItemFields.partial().extend({ id: s.id, mergedIntoId: s.id.nullish(), updatedAt: s.updatedAt }),
    reads: ({ id }) => ({ listsOf: [id], lists: COURT_LISTS }),
    apply({ id, updatedAt: _, mergedIntoId, ...fields }, rows, actor) {
        const item = target(rows, 'listItems', id, actor)
        const edit = update('listItems', id, fields)
        if (mergedIntoId) return [edit, ...mergeWrites([item], mergedIntoId, rows)]
        const corrected = item.mergedOnAdd && labelKey(fields.label ?? item.label) !== labelKey(item.label)
        const freed = mergedIntoId === null || corrected
        return freed ? [edit, update('listItems', id, { mergedIntoId: null, mergedOnAdd: false })] : [edit]
    },
    reply: ({ id }, rows) => rows.get('listItems', id),
})
