import { randomInt } from 'node:crypto'
import { DAY_MS } from '@advocate-diary/domain/dates/days'
import { invalid, Refusal } from '@advocate-diary/domain/refusal'
import type { Services } from '../services'
import { hashOf } from './secrets'

const CODE_MINUTES = 10
const TRIES = 5
const ALLOWANCES = [
    { within: DAY_MS, codes: 10, wait: 'tomorrow' },
    { within: DAY_MS / 24, codes: 5, wait: 'in an hour' },
]

/** Replaces the address's code. Its row stays locked while the limits are counted. */
async function issueCode({ db, now }: Services, email: string): Promise<string> {
    const time = now()
    const code = String(randomInt(1_000_000)).padStart(6, '0')
    await db
        .deleteFrom('signInCodes')
        .where('expiresAt', '<', time - DAY_MS)
        .execute()
    await db.transaction().execute(async (trx) => {
        const row = await trx
            .insertInto('signInCodes')
            .values({ email, hash: null, expiresAt: time, tries: 0, sentAt: '[]' })
            .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
            .returning('sentAt')
            .executeTakeFirstOrThrow()
        const sent = (JSON.parse(row.sentAt) as number[]).filter((at) => at > time - DAY_MS)
        const spent = ALLOWANCES.find(({ within, codes }) => sent.filter((at) => at > time - within).length >= codes)
        if (spent) {
            throw new Refusal(
                429,
                'too_many_codes',
                `Too many codes were sent to this address. Try again ${spent.wait}.`,
            )
        }
        await trx
            .updateTable('signInCodes')
            .set({
                hash: hashOf(`${email} ${code}`),
                expiresAt: time + CODE_MINUTES * 60_000,
                tries: 0,
                sentAt: JSON.stringify([...sent, time]),
            })
            .where('email', '=', email)
            .execute()
    })
    return code
}

export async function sendCode(services: Services, email: string): Promise<void> {
    const code = await issueCode(services, email)
    if (!services.sendMail) return services.log(`Sign-in code for ${email}: ${code}`)
    try {
        await services.sendMail({
            to: email,
            subject: 'Your Advocate Diary sign-in code',
            text: `Your sign-in code is ${code}.\n\nIt works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this message.\n`,
        })
    } catch (error) {
        services.log(`A sign-in code could not be sent through SMTP_URL (${(error as NodeJS.ErrnoException).code}).`)
        throw new Refusal(503, 'mail_failed', 'The code could not be sent. Check the address, or try again shortly.')
    }
}

/** Uses the code up, or refuses. Each step is one conditional update, so tries at the same moment all count. */
export async function redeemCode({ db, now }: Services, email: string, code: string): Promise<void> {
    const ofAddress = db.updateTable('signInCodes').where('email', '=', email)
    const tried = await ofAddress
        .set((row) => ({ tries: row('tries', '+', 1) }))
        .where('tries', '<', TRIES)
        .where('expiresAt', '>', now())
        .where('hash', 'is not', null)
        .executeTakeFirst()
    if (!tried.numUpdatedRows) throw invalid('code', 'This code no longer works. Ask for a new one.', 'code_spent')
    const used = await ofAddress
        .set({ hash: null })
        .where('hash', '=', hashOf(`${email} ${code}`))
        .executeTakeFirst()
    if (!used.numUpdatedRows) throw invalid('code', 'This is not the code that was last sent. Check it.', 'wrong_code')
}
