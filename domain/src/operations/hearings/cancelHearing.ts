import { defineOperation } from '../operation'
import { updateHearing } from './updateHearing'

export const cancelHearing = defineOperation({
    name: 'cancelHearing',
    summary: 'Cancel a hearing. It stays in the case’s history',
    method: 'DELETE',
    path: '/hearings/:id',
    input: (s) => s.z.object({ id: s.id, updatedAt: s.updatedAt }),
    reads: ({ id }) => ({ hearings: [id] }),
    apply: (input, rows, actor) => updateHearing.apply({ ...input, state: 'cancelled' }, rows, actor),
})
