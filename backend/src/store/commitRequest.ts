import type { Actor } from '@advocate-diary/domain/operations/operation'
import { invalid, planExpired, removedFromFirm } from '@advocate-diary/domain/refusal'
import { entitlementOf } from '@advocate-diary/domain/subscription'
import { HEADERS } from '@advocate-diary/domain/wire'
import { z } from 'zod'
import type { Caller } from '../auth/findSession'
import type { Db } from '../db/tables'
import { checkWriteCursor, scopeChanged } from '../feed/cursor'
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
    /** For an exempt write that turns out to be an ordinary one: 403 if removed, 402 if expired. */
    requireRights(): void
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

/** What a write may do that others may not. */
export interface Exemptions {
    whenExpired?: boolean
    whenRemoved?: boolean
}

export const CURSOR_HEADER = z.object({
    [HEADERS.cursor]: z.string().optional().describe('The device’s cursor: 410 if its feed has been replaced'),
})

/** Keeps a write out of a firm or a history other than the one that its device has seen. */
export async function checkCursor({ services, caller, request }: MemberCall): Promise<void> {
    const cursor = request.headers[HEADERS.cursor] as string | undefined
    if (cursor) await checkWriteCursor(services.db, cursor, caller)
}

/** Runs one write of a member: locks the firm, and checks the key, the membership and the plan. */
export function commitWrite<T>(
    { services, caller: earlier, request }: MemberCall,
    key: string | undefined,
    { whenExpired, whenRemoved }: Exemptions,
    work: (commit: Commit) => Promise<T>,
): Promise<{ result: T; position: number }> {
    const { userId, firmId, memberId } = earlier
    return withLedger(services.db, firmId, async (ledger) => {
        // Read again under the lock, as a removal may have come first.
        const { status, ...firm } = await ledger.db
            .selectFrom('members')
            .innerJoin('firms', 'firms.id', 'members.firmId')
            .select(['status', 'plan', 'subscriptionState', 'trialEndsAt', 'timeZone'])
            .where('members.id', '=', memberId)
            .executeTakeFirstOrThrow()
        const caller: Caller = { ...earlier, status: status === 'active' ? status : 'removed' }
        if (caller.status !== earlier.status && request.headers[HEADERS.cursor]) throw scopeChanged()
        const now = services.now()
        const requireRights = (exempt: Exemptions = {}): void => {
            if (!exempt.whenRemoved && caller.status === 'removed') throw removedFromFirm()
            if (!exempt.whenExpired && entitlementOf(firm, now).state === 'expired') throw planExpired()
        }
        // A write that was stored before the plan or the membership ended still succeeds when it is repeated.
        const repeat = await isRepeat(ledger.db, userId, key)
        if (!repeat) requireRights({ whenExpired, whenRemoved })
        const actor = { userId, firmId, now: new Date(now).toISOString() }
        const result = await work({ ledger, scope: new Scope(ledger.db, caller), actor, repeat, requireRights })
        return { result, position: ledger.position }
    })
}

/** Runs a request that is one write, with the cursor and the key in its headers, and reports the position. */
export async function commitRequest<T>(
    call: MemberCall,
    exemptions: Exemptions,
    work: (commit: Commit) => Promise<T>,
): Promise<T> {
    await checkCursor(call)
    const key = call.request.headers[HEADERS.idempotencyKey] as string | undefined
    const { result, position } = await commitWrite(call, key, exemptions, work)
    call.reply.header(HEADERS.position, position)
    return result
}
