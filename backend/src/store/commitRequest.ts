import type { Actor } from '@advocate-diary/domain/operations/operation'
import { invalid, planExpired, removedFromFirm } from '@advocate-diary/domain/refusal'
import { entitlementOf } from '@advocate-diary/domain/subscription'
import { HEADERS } from '@advocate-diary/domain/wire'
import type { Caller } from '../auth/findSession'
import type { Db } from '../db/tables'
import { readCursor } from '../feed/cursor'
import type { MemberCall } from '../http/route'
import { type Ledger, withLedger } from './ledger'
import { Scope } from './scope'

const LONGEST_KEY = 200

export interface Commit {
    ledger: Ledger
    /** Reads inside the transaction. */
    scope: Scope
    actor: Actor
    /** The Idempotency-Key has been seen: reply from the rows as they are, and write nothing. */
    repeat: boolean
}

async function isRepeat(trx: Db, userId: string, key: string | undefined): Promise<boolean> {
    if (!key) return false
    if (key.length > LONGEST_KEY)
        throw invalid('Idempotency-Key', `Keep the key to ${LONGEST_KEY} characters or fewer.`)
    const insert = trx
        .insertInto('idempotencyKeys')
        .values({ userId, key })
        .onConflict((conflict) => conflict.doNothing())
    return !(await insert.executeTakeFirst()).numInsertedOrUpdatedRows
}

/** Runs a member's write: locks the firm, checks the cursor, key, membership and plan, and reports the position. */
export async function commitRequest<T>(
    { services, caller: earlier, request, reply }: MemberCall,
    { whenExpired, whenRemoved }: { whenExpired?: boolean; whenRemoved?: boolean },
    work: (commit: Commit) => Promise<T>,
): Promise<T> {
    const { userId, firmId, memberId } = earlier
    const cursor = request.headers[HEADERS.cursor] as string | undefined
    const key = request.headers[HEADERS.idempotencyKey] as string | undefined
    const { result, position } = await withLedger(services.db, firmId, async (ledger) => {
        // Read again under the lock, as a removal may have come first.
        const { status, ...firm } = await ledger.db
            .selectFrom('members')
            .innerJoin('firms', 'firms.id', 'members.firmId')
            .select(['status', 'plan', 'subscriptionState', 'trialEndsAt', 'timeZone'])
            .where('members.id', '=', memberId)
            .executeTakeFirstOrThrow()
        const caller: Caller = {
            ...earlier,
            status: status === 'active' ? status : 'removed',
            position: ledger.position,
        }
        const now = services.now()
        if (cursor) readCursor(cursor, caller)
        // A write that was stored before the plan or the membership ended still succeeds when it is repeated.
        const repeat = await isRepeat(ledger.db, userId, key)
        if (!repeat && !whenRemoved && caller.status === 'removed') throw removedFromFirm()
        if (!repeat && !whenExpired && entitlementOf(firm, now).state === 'expired') throw planExpired()
        const actor = { userId, firmId, now: new Date(now).toISOString() }
        const result = await work({ ledger, scope: new Scope(ledger.db, caller), actor, repeat })
        return { result, position: ledger.position }
    })
    reply.header(HEADERS.position, position)
    return result
}
