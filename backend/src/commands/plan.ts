import { parseArgs } from 'node:util'
import { SUBSCRIPTION_STATES, type SubscriptionState } from '@advocate-diary/domain/model'
import { entitlementOf } from '@advocate-diary/domain/subscription'
import { withDatabase } from '../db/open'
import type { Db } from '../db/tables'
import { readPlans } from '../firms/plans'
import { withLedger } from '../store/ledger'
import { revised } from '../store/revised'
import type { Command } from './command'

const USAGE = `<owner's e-mail> --state <${SUBSCRIPTION_STATES.join('|')}> [--plan <name>]`

/** Without a name, the plan is the one that the owner chose, or else stays. Gives the line to print. */
async function setPlan(db: Db, email: string, subscriptionState: SubscriptionState, name?: string): Promise<string> {
    const owner = await db
        .selectFrom('members')
        .select('firmId')
        .where('email', '=', email)
        .where('role', '=', 'owner')
        .where('status', '=', 'active')
        .executeTakeFirst()
    if (!owner) throw new Error(`${email} owns no firm.`)
    return withLedger(db, owner.firmId, async (ledger) => {
        const firm = await ledger.db
            .selectFrom('firms')
            .selectAll()
            .where('id', '=', owner.firmId)
            .executeTakeFirstOrThrow()
        const plan = name ?? (subscriptionState === 'active' ? firm.chosenPlan : null) ?? firm.plan
        if (entitlementOf({ ...firm, subscriptionState }, Date.now()).state !== subscriptionState) {
            throw new Error(`The trial of ${email} ended on ${firm.trialEndsAt}. Use --state active instead.`)
        }
        // A choice that has been answered must not replace the plan at a later confirmation.
        const chosenPlan = subscriptionState === 'active' ? null : firm.chosenPlan
        await ledger.store([revised('firms', firm, { subscriptionState, plan, chosenPlan }, Date.now())])
        return `The firm of ${email} is now ${subscriptionState}, on the plan ${plan}.`
    })
}

export const plan: Command = {
    name: 'plan',
    usage: USAGE,
    summary: 'Set a firm’s subscription. It works while the server runs',
    async run(args, config) {
        const { values, positionals } = parseArgs({
            args,
            allowPositionals: true,
            options: { state: { type: 'string' }, plan: { type: 'string' } },
        })
        const [email] = positionals
        const state = SUBSCRIPTION_STATES.find((each) => each === values.state)
        if (!email || !state) throw new Error(`Usage: advocate-diary plan ${USAGE}`)
        const names = ['trial', ...readPlans(config.plansFile).map(({ name }) => name)]
        const name = names.find((each) => each.toLowerCase() === values.plan?.toLowerCase())
        if (values.plan && !name) throw new Error(`There is no plan “${values.plan}”. Choose from ${names.join(', ')}.`)
        console.log(await withDatabase(config.database, (db) => setPlan(db, email.trim().toLowerCase(), state, name)))
    },
}
