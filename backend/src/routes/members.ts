import { shapes } from '@advocate-diary/domain/operations/shapes'
import { z } from 'zod'
import { acceptInvitation, invite, removeMember } from '../firms/members'
import { rowShape } from '../http/openApi'
import { defineRoute, type Route } from '../http/route'
import { commitRequest } from '../store/commitRequest'

function inviteRoute(path: string): Route {
    return defineRoute({
        method: 'POST',
        path,
        summary: 'Invite a colleague by e-mail. For the firm’s owner',
        access: 'member',
        input: z.object({ email: shapes.userEmail }),
        output: rowShape('members'),
        config: { rateLimit: { max: 60, timeWindow: '1 minute' } },
        async handle({ email }, call) {
            const { member, fresh } = await commitRequest(call, {}, (commit) => invite(commit, email))
            const { sendMail, publicUrl, log } = call.services
            const firm = await call.scope.get('firms', call.caller.firmId)
            const text = `${call.session.user.email} has invited you to ${firm?.name} on Advocate Diary.\n\nSign in with this address${publicUrl ? ` at ${publicUrl}` : ''}, and you will be asked whether to join.`
            // The invitation waits at sign-in whether or not the mail arrives.
            if (fresh)
                await sendMail?.({ to: email, subject: 'An invitation to Advocate Diary', text }).catch(() =>
                    log('The mail server did not take an invitation.'),
                )
            return member
        },
    })
}

export const memberRoutes = [
    inviteRoute('/invitations'),
    inviteRoute('/members'),
    defineRoute({
        method: 'POST',
        path: '/invitations/:id/accept',
        summary: 'Join the firm that sent this invitation',
        access: 'user',
        input: z.object({ id: shapes.id }),
        output: rowShape('members'),
        handle: ({ id }, { services, session }) => acceptInvitation(services, session.user, id),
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
]
