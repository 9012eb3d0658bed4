import { defineOperation, update } from '../operation'

export const archiveListItem = defineOperation({
    name: 'archiveListItem',
    summary: 'Archive a list item. It stays on its cases',
    method: 'DELETE',
    path: '/list-items/:id',
    input: (s) => s.z.object({ id: s.id, updatedAt: s.updatedAt }),
    reads: ({ id }) => ({ listItems: [id] }),
    apply: ({ id }) => [update('listItems', id, { archived: true })],
})
