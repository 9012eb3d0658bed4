import { shapes } from '@advocate-diary/domain/operations/shapes'
import { z } from 'zod'
import { checkMaySignIn } from '../auth/admission'
import { redeemCode, sendCode } from '../auth/codes'
import { deviceName } from '../auth/deviceName'
import { issueToken, revokeToken } from '../auth/tokens'
import { defineRoute } from '../http/route'

const email = shapes.userEmail
const code = shapes.filled(40).regex(/^\d{6}$/, 'Give the six digits of the code.')

export const signInRoutes = [
    defineRoute({
        method: 'POST',
        path: '/auth/code',
        summary: 'Send a sign-in code. The reply is the same whether or not the address is known',
        access: 'public',
        input: z.object({ email }),
        // Each address has its own limits. This one stops a single remote sender from mailing many addresses.
        config: { rateLimit: { max: 30, timeWindow: 60_000, allowList: ['127.0.0.1', '::1', '::ffff:127.0.0.1'] } },
        async handle(input, { services }) {
            await sendCode(services, input.email)
            return {}
        },
    }),
    defineRoute({
        method: 'POST',
        path: '/auth/verify',
        summary: 'Exchange a code for a token, registering the address if it is new',
        access: 'public',
        input: z.object({ email, code }),
        output: z.object({ token: z.string(), user: z.object({ id: z.string(), email: z.string() }) }),
        async handle(input, { services, request }) {
            await redeemCode(services, input.email, input.code)
            await checkMaySignIn(services, input.email)
            return issueToken(services, input.email, deviceName(request.headers['user-agent']))
        },
    }),
    defineRoute({
        method: 'POST',
        path: '/auth/sign-out',
        summary: 'End this token',
        access: 'user',
        async handle(_input, { services, session }) {
            await revokeToken(services.db, session.tokenHash)
            return {}
        },
    }),
]
