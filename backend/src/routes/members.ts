import { LIMITS } from '@advocate-diary/domain/limits'
import { shapes } from '@advocate-diary/domain/operations/shapes'
import { z } from 'zod'
import { declineInvitation, invite } from '../firms/invitations'
import { acceptInvitation, leaveFirm, removeMember } from '../firms/members'
import { rowShape } from '../http/openApi'
import { defineRoute, type Route } from '../http/route'
import { commitRequest } from '../store/commitRequest'

function inviteRoute(path: string): Route {
    return defineRoute({
        method: 'POST',
        path,
        summary: 'Invite a colleague by e-mail, or send again a mail that did not go. For the firm’s owner',
        access: 'member',
        input: z.object({ email: shapes.userEmail }),
        output: rowShape('members'),
        config: { rateLimit: { max: 60, timeWindow: '1 minute' } },
        handle: ({ email }, call) => invite(call, email),
    })
}

export const memberRoutes = [
    inviteRoute('/invitations'),
    inviteRoute('/members'),
    defineRoute({
        method: 'POST',
        path: '/invitations/:id/accept',
        summary: 'Join the firm that sent this invitation. The user’s cases come along, private',
        access: 'user',
        input: z.object({
            id: shapes.id,
            displayName: shapes.orEmpty(shapes.text(LIMITS.label)).optional(),
            leave: z.boolean().optional().describe('Leave the present firm for it'),
        }),
        output: rowShape('members'),
        handle: (input, { services, session }) => acceptInvitation(services, session.user, input),
    }),
    defineRoute({
        method: 'POST',
        path: '/invitations/:id/decline',
        summary: 'Turn an invitation down',
        access: 'user',
        input: z.object({ id: shapes.id }),
        async handle({ id }, { services, session }) {
            await declineInvitation(services, session.user, id)
            return {}
        },
    }),
    defineRoute({
        method: 'DELETE',
        path: '/members/:id',
        summary: 'Remove a member or withdraw an invitation. For the firm’s owner, on an expired plan too',
        access: 'member',
        input: z.object({ id: shapes.id }),
        handle: ({ id }, call) =>
            commitRequest(call, { whenExpired: true }, async (commit) => {
                if (!commit.repeat) await removeMember(commit, id)
                return {}
            }),
    }),
    defineRoute({
        method: 'POST',
        path: '/firms/leave',
        summary: 'Leave the firm. For any member but its owner, on an expired plan too',
        access: 'member',
        handle: (_input, call) =>
            commitRequest(call, { whenExpired: true, whenRemoved: true }, async (commit) => {
                if (!commit.repeat) await leaveFirm(commit)
                return {}
            }),
    }),
]
