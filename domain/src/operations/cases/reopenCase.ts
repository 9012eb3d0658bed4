import { defineOperation, update } from '../operation'

export const reopenCase = defineOperation({
    name: 'reopenCase',
    summary: 'Reopen a case, scheduling again the cancelled hearings named',
    method: 'POST',
    path: '/cases/:id/reopen',
    input: (s) => s.z.object({ id: s.id, restoreHearingIds: s.many(s.id).default([]), updatedAt: s.updatedAt }),
    reads: ({ id }) => ({ cases: [id] }),
    apply: ({ id, restoreHearingIds }, rows) => [
        update('cases', id, { status: 'open' }),
        ...rows
            .hearingsOf(id)
            .filter((hearing) => hearing.state === 'cancelled')
            .map((hearing) =>
                update('hearings', hearing.id, {
                    state: restoreHearingIds.includes(hearing.id) ? 'scheduled' : undefined,
                    cancelledWithCase: false,
                }),
            ),
    ],
    reply: ({ id }, rows) => rows.get('cases', id),
})
