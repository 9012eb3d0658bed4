import { randomBytes, randomUUID } from 'node:crypto'
import { DAY_MS } from '@advocate-diary/domain/dates/days'
import { Refusal } from '@advocate-diary/domain/refusal'
import type { User } from '@advocate-diary/domain/wire'
import { newsOf } from '../db/news'
import type { Db } from '../db/tables'
import type { Services } from '../services'
import { type Caller, callerOf, findSession } from './findSession'
import { hashOf } from './secrets'
import { lastUse, noteUse } from './tokenUse'

const LAPSE_MS = 90 * DAY_MS

export interface Session {
    user: User
    tokenHash: string
    /** Null until the user makes or joins a firm. */
    caller: Caller | null
    /** The count of news before the caller was read. */
    newsCount: number
}

/** Registers the address if it is new, and starts a session for it. */
export async function issueToken(
    { db, now }: Services,
    email: string,
    name = '',
): Promise<{ token: string; user: User }> {
    const user = await db
        .insertInto('users')
        .values({ id: randomUUID(), email, createdAt: new Date(now()).toISOString() })
        .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
        .returning(['id', 'email'])
        .executeTakeFirstOrThrow()
    const token = randomBytes(32).toString('base64url')
    await db
        .deleteFrom('tokens')
        .where('userId', '=', user.id)
        .where('usedAt', '<', now() - LAPSE_MS)
        .execute()
    await db
        .insertInto('tokens')
        .values({ id: randomUUID(), name, hash: hashOf(token), userId: user.id, usedAt: now() })
        .execute()
    return { token, user }
}

export async function revokeToken(db: Db, tokenHash: string): Promise<void> {
    await db.deleteFrom('tokens').where('hash', '=', tokenHash).execute()
}

export function hasLapsed(usedAt: number, now: number): boolean {
    return usedAt < now - LAPSE_MS
}

async function refusalOf(db: Db, tokenHash: string): Promise<Refusal> {
    return (await db.selectFrom('signedOutTokens').select('hash').where('hash', '=', tokenHash).executeTakeFirst())
        ? new Refusal(401, 'signed_out_elsewhere', 'This device was signed out from another one.')
        : new Refusal(401, 'signed_out', 'Sign in to continue.')
}

export async function sessionOf({ db, now }: Services, authorization: string | undefined): Promise<Session> {
    const tokenHash = hashOf(/^Bearer (\S+)$/i.exec(authorization ?? '')?.[1] ?? '')
    const newsCount = newsOf(db).count
    const found = await findSession(db, tokenHash)
    const time = now()
    if (!found || hasLapsed(lastUse(db, found), time)) throw await refusalOf(db, tokenHash)
    noteUse(db, tokenHash, time)
    return { user: { id: found.userId, email: found.email }, tokenHash, caller: callerOf(found), newsCount }
}
