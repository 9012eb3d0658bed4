import { randomBytes } from 'node:crypto'
import { entitlementOf } from '@advocate-diary/domain/subscription'
import type { FastifyReply } from 'fastify'
import { z } from 'zod'
import { hashOf } from '../auth/secrets'
import { LAPSED_PAGE, planPage } from '../firms/planPage'
import { readPlans } from '../firms/plans'
import { requireOwner } from '../firms/requireOwner'
import { defineRoute } from '../http/route'
import type { Services } from '../services'
import { withLedger } from '../store/ledger'
import { revised } from '../store/revised'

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
        .select(['firmId', 'chosenPlan', 'name', 'email', 'plan', 'subscriptionState', 'trialEndsAt', 'timeZone'])
        .where('linkHash', '=', hashOf(token))
        .where('linkExpiresAt', '>', now())
        .executeTakeFirst()
    if (!firm) {
        reply.code(404)
        return LAPSED_PAGE
    }
    const entitlement = entitlementOf(firm, now())
    const named = plans.find(({ name }) => name === choice)?.name
    // Choosing the plan that is running takes back an earlier choice.
    const chosen = entitlement.state === 'active' && named === firm.plan ? null : (named ?? firm.chosenPlan)
    if (chosen !== firm.chosenPlan) {
        await withLedger(db, firm.firmId, async (ledger) => {
            const record = ledger.db.selectFrom('firms').selectAll().where('id', '=', firm.firmId)
            await ledger.store([
                revised('firms', await record.executeTakeFirstOrThrow(), { chosenPlan: chosen }, now()),
            ])
        })
        const confirm = 'Confirm it with: advocate-diary plan <e-mail> --state active'
        log(chosen ? `${firm.email} chose the plan ${chosen}. ${confirm}` : `${firm.email} keeps the plan ${named}.`)
    }
    return planPage({ token, firmName: firm.name, entitlement, plans, chosen })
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
                .values({ firmId, ...link })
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
