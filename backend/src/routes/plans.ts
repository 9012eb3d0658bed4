import { randomBytes } from 'node:crypto'
import { entitlementOf } from '@advocate-diary/domain/subscription'
import type { FastifyReply } from 'fastify'
import { z } from 'zod'
import { hashOf } from '../auth/secrets'
import { requireOwner } from '../firms/members'
import { LAPSED_PAGE, planPage } from '../firms/planPage'
import { readPlans } from '../firms/plans'
import { defineRoute } from '../http/route'
import type { Services } from '../services'

const LINK_MS = 15 * 60_000

/** The plan page for a link's token, after recording `choice` if it names a plan. */
async function showPlans(
    { db, now, log, plans = readPlans() }: Services,
    reply: FastifyReply,
    token: string,
    choice?: string,
): Promise<string> {
    reply.type('text/html; charset=utf-8')
    const firm = await db
        .selectFrom('planChoices')
        .innerJoin('firms', 'firms.id', 'planChoices.firmId')
        .innerJoin('users', 'users.id', 'firms.ownerId')
        .select(['firmId', 'chosen', 'name', 'email', 'plan', 'subscriptionState', 'trialEndsAt', 'timeZone'])
        .where('linkHash', '=', hashOf(token))
        .where('linkExpiresAt', '>', now())
        .executeTakeFirst()
    if (!firm) {
        reply.code(404)
        return LAPSED_PAGE
    }
    const chosen = plans.find(({ name }) => name === choice)?.name ?? firm.chosen
    if (chosen !== firm.chosen) {
        await db.updateTable('planChoices').set({ chosen }).where('firmId', '=', firm.firmId).execute()
        log(`${firm.email} chose the plan ${chosen}. Confirm it with: advocate-diary plan <e-mail> --state active`)
    }
    return planPage({ token, firmName: firm.name, entitlement: entitlementOf(firm, now()), plans, chosen })
}

export const planRoutes = [
    defineRoute({
        method: 'POST',
        path: '/plan-link',
        summary: 'The address of the plan page, good for 15 minutes. For the firm’s owner',
        access: 'member',
        output: z.object({ url: z.string() }),
        async handle(_input, { services: { db, now, planPageUrl }, scope, caller: { firmId } }) {
            await requireOwner(scope)
            if (planPageUrl) return { url: planPageUrl }
            const token = randomBytes(32).toString('base64url')
            const link = { linkHash: hashOf(token), linkExpiresAt: now() + LINK_MS }
            await db
                .insertInto('planChoices')
                .values({ firmId, chosen: null, ...link })
                .onConflict((conflict) => conflict.column('firmId').doUpdateSet(link))
                .execute()
            return { url: `/api/plan-page/${token}` }
        },
    }),
    defineRoute({
        method: 'GET',
        path: '/plan-page/:token',
        summary: 'The plan page, as HTML',
        access: 'public',
        input: z.object({ token: z.string() }),
        handle: ({ token }, { services, reply }) => showPlans(services, reply, token),
    }),
    defineRoute({
        method: 'POST',
        path: '/plan-page/:token/:plan',
        summary: 'Record the choice of a plan. It takes no payment and changes no entitlement',
        access: 'public',
        input: z.object({ token: z.string(), plan: z.string() }),
        handle: ({ token, plan }, { services, reply }) => showPlans(services, reply, token, plan),
    }),
]
