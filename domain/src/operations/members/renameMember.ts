import { LIMITS } from '../../limits'
import { notYours } from '../../refusal'
import { defineOperation, target, update } from '../operation'

export const renameMember = defineOperation({
    name: 'renameMember',
    summary: 'Change one’s own name in the firm',
    method: 'PATCH',
    path: '/members/:id',
    input: (s) => s.z.object({ id: s.id, displayName: s.filled(LIMITS.label), updatedAt: s.updatedAt }),
    reads: ({ id }) => ({ members: [id] }),
    apply({ id, displayName }, rows, actor) {
        if (target(rows, 'members', id, actor).userId !== actor.userId) throw notYours()
        return [update('members', id, { displayName })]
    },
    reply: ({ id }, rows) => rows.get('members', id),
})
