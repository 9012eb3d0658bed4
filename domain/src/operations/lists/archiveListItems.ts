import { LIMITS } from '../../limits'
import { defineOperation, named, update } from '../operation'

export const archiveListItems = defineOperation({
    name: 'archiveListItems',
    summary: 'Archive or restore several list items',
    method: 'POST',
    path: '/list-items/archive',
    input: (s) =>
        s.z.object({
            ids: s.many(s.id, LIMITS.listItems),
            archived: s.z.boolean().default(true),
            updatedAt: s.updatedAt,
        }),
    reads: ({ ids }) => ({ listItems: ids }),
    apply: ({ ids, archived }, rows, actor) =>
        ids.map((id) => update('listItems', named(rows, 'listItems', id, actor, 'ids').id, { archived })),
})
