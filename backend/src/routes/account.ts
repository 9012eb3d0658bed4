import { isCountry } from '@advocate-diary/domain/countries'
import { LIMITS } from '@advocate-diary/domain/limits'
import { SUBSCRIPTION_STATES } from '@advocate-diary/domain/model'
import { shapes } from '@advocate-diary/domain/operations/shapes'
import { notFound } from '@advocate-diary/domain/refusal'
import { entitlementOf } from '@advocate-diary/domain/subscription'
import type { Account } from '@advocate-diary/domain/wire'
import { z } from 'zod'
import { checkMayMakeFirm } from '../auth/admission'
import { createFirm } from '../firms/createFirm'
import { rowShape } from '../http/openApi'
import { defineRoute } from '../http/route'
import { Scope } from '../store/scope'

function isTimeZone(timeZone: string): boolean {
    try {
        return Boolean(new Intl.DateTimeFormat('en', { timeZone }))
    } catch {
        return false
    }
}

export const accountRoutes = [
    defineRoute({
        method: 'GET',
        path: '/me',
        summary: 'The user, their firm and membership if any, and the invitations that wait for them',
        access: 'user',
        output: z.object({
            user: z.object({ id: z.string(), email: z.string() }),
            firm: rowShape('firms').nullable(),
            member: rowShape('members').nullable(),
            invitations: z.array(z.object({ id: z.string(), firmId: z.string(), firmName: z.string() })),
            canSendMail: z.boolean(),
        }),
        async handle(_input, { services: { db, sendMail }, session: { user, caller } }): Promise<Account> {
            const scope = caller && new Scope(db, caller)
            const invitations = await db
                .selectFrom('members')
                .innerJoin('firms', 'firms.id', 'members.firmId')
                .select(['members.id', 'members.firmId', 'firms.name as firmName'])
                .where('email', '=', user.email)
                .where('status', '=', 'invited')
                .execute()
            return {
                user,
                firm: (await scope?.get('firms', scope.viewer.firmId)) ?? null,
                member: (await scope?.get('members', scope.viewer.memberId)) ?? null,
                invitations,
                canSendMail: Boolean(sendMail),
            }
        },
    }),
    defineRoute({
        method: 'POST',
        path: '/firms',
        summary: 'Create a firm, on what is left of the user’s one trial. Their cases come along, private',
        access: 'user',
        input: z.object({
            name: shapes.filled(LIMITS.label),
            countryCode: shapes
                .filled(LIMITS.label)
                .toUpperCase()
                .refine(isCountry, 'Give a two-letter country code, as IN.'),
            displayName: shapes.orEmpty(shapes.text(LIMITS.label)).optional(),
            timeZone: shapes
                .orEmpty(shapes.text(LIMITS.label).refine(isTimeZone, 'Give a time zone, as Asia/Kolkata.'))
                .optional(),
            starterLists: z.boolean().optional().describe('False for a firm whose own lists are about to be put back'),
        }),
        output: rowShape('firms'),
        async handle(input, { services, session }) {
            await checkMayMakeFirm(services, session.user.email)
            return createFirm(services, session.user, input)
        },
    }),
    defineRoute({
        method: 'GET',
        path: '/entitlement',
        summary: 'The firm’s plan and its state today',
        access: 'member',
        output: z.object({ plan: z.string(), state: z.enum(SUBSCRIPTION_STATES), trialEndsAt: z.iso.date() }),
        async handle(_input, { services, scope, caller }) {
            const firm = await scope.get('firms', caller.firmId)
            if (!firm) throw notFound()
            return entitlementOf(firm, services.now())
        },
    }),
    defineRoute({
        method: 'GET',
        path: '/settings',
        summary: 'The user’s settings',
        access: 'member',
        output: rowShape('settings'),
        handle: (_input, { scope, caller }) => scope.get('settings', caller.userId),
    }),
]
