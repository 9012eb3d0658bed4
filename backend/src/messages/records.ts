import { dateIn } from '@advocate-diary/domain/dates/days'
import { MESSAGES_A_DAY } from '@advocate-diary/domain/messages'
import type { Message } from '@advocate-diary/domain/model'
import { Refusal } from '@advocate-diary/domain/refusal'
import { toRow } from '../db/columns'
import type { Services } from '../services'
import { type Ledger, withLedger } from '../store/ledger'

export type Result = Pick<Message, 'state' | 'error' | 'providerId'>

export const QUEUED: Result = { state: 'queued', error: null, providerId: null }

export function failed(error: string): Result {
    return { state: 'failed', error, providerId: null }
}

/** Only the backend writes a message, and in order, so its fields need no stamps of their own. */
export async function storeMessage(ledger: Ledger, before: Message | undefined, row: Message): Promise<Message> {
    await ledger.store([{ entity: 'messages', before, row, stamps: { '*': Date.parse(row.updatedAt) }, changed: true }])
    return row
}

export async function firmsDay({ db, firmId }: Ledger, now: string): Promise<string> {
    const firm = await db.selectFrom('firms').select('timeZone').where('id', '=', firmId).executeTakeFirstOrThrow()
    return dateIn(firm.timeZone, Date.parse(now))
}

/** Counts a message against the firm's day, once however often it is tried. The firm's lock makes the count exact. */
export async function countForToday(ledger: Ledger, messageId: string, now: string): Promise<void> {
    const { db, firmId } = ledger
    const day = await firmsDay(ledger, now)
    await db.deleteFrom('messagesOfDay').where('firmId', '=', firmId).where('day', '<', day).execute()
    const counted = await db.selectFrom('messagesOfDay').select('messageId').where('firmId', '=', firmId).execute()
    if (counted.some((each) => each.messageId === messageId)) return
    if (counted.length >= MESSAGES_A_DAY) {
        const message = `Your firm has used its ${MESSAGES_A_DAY} messages for today. Send this one tomorrow.`
        throw new Refusal(429, 'daily_limit', message)
    }
    await db.insertInto('messagesOfDay').values({ firmId, day, messageId }).execute()
}

/** Stores how a try ended. A failure never overwrites what another process has stored since. */
export function recordResult({ db, now }: Services, queued: Message, result: Result): Promise<Message> {
    return withLedger(db, queued.firmId, async (ledger) => {
        const row = { ...queued, ...result, updatedAt: new Date(now()).toISOString() }
        const record = await ledger.db.selectFrom('messages').selectAll().where('id', '=', queued.id).executeTakeFirst()
        const superseded = !record || (record.seq !== queued.seq && result.state !== 'sent')
        return superseded ? row : storeMessage(ledger, toRow('messages', record), row)
    })
}
