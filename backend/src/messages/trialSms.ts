import { Refusal } from '@advocate-diary/domain/refusal'
import { sql } from 'kysely'
import type { Services } from '../services'
import type { Ledger } from '../store/ledger'

export const TRIAL_SMS_PER_DAY = 200

/** Anyone can start a trial and each SMS costs whoever runs the server, so all firms on trial share one allowance. */
export async function countTrialSms({ db, firmId }: Ledger, services: Services): Promise<void> {
    const { sendSms, now, trialSmsPerDay = TRIAL_SMS_PER_DAY } = services
    const firm = await db.selectFrom('firms').select('subscriptionState').where('id', '=', firmId).executeTakeFirst()
    if (!sendSms || firm?.subscriptionState !== 'trial') return
    const { tries } = await db
        .insertInto('trialSms')
        .values({ day: new Date(now()).toISOString().slice(0, 10), tries: 1 })
        .onConflict((conflict) => conflict.column('day').doUpdateSet({ tries: sql`"trialSms".tries + 1` }))
        .returning('tries')
        .executeTakeFirstOrThrow()
    if (tries <= trialSmsPerDay) return
    const message = 'This server’s SMS for firms on trial are used up for today. Send it tomorrow, or choose a plan.'
    throw new Refusal(429, 'trial_sms_limit', message)
}
