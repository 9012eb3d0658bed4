import { randomBytes, randomUUID } from 'node:crypto'
import { DAY_MS } from '@advocate-diary/domain/dates/days'
import { Refusal } from '@advocate-diary/domain/refusal'
import type { User } from '@advocate-diary/domain/wire'
import type { Db } from '../db/tables'
import type { Services } from '../services'
import { type Caller, findSession } from './findSession'
import { hashOf } from './secrets'

const LAPSE_MS = 90 * DAY_MS

export interface Session {
    user: User
    tokenHash: string
    /** Null until the user makes or joins a firm. */
    caller: Caller | null
}

/** Registers the address if it is new, and starts a session for it. */
export async function issueToken({ db, now }: Services, email: string): Promise<{ token: string; user: User }> {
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
        .values({ hash: hashOf(token), userId: user.id, usedAt: now() })
        .execute()
    return { token, user }
}

export async function revokeToken(db: Db, tokenHash: string): Promise<void> {
    await db.deleteFrom('tokens').where('hash', '=', tokenHash).execute()
}

export async function sessionOf({ db, now }: Services, authorization: string | undefined): Promise<Session> {
    const tokenHash = hashOf(/^Bearer (\S+)$/i.exec(authorization ?? '')?.[1] ?? '')
    const found = await findSession(db, tokenHash)
    const time = now()
    if (!found || found.usedAt < time - LAPSE_MS) throw new Refusal(401, 'signed_out', 'Sign in to continue.')
    const { userId, email, usedAt, memberId, firmId, status, memberSeq, position, epoch } = found
    // Noted once a day, so that reading does not write.
    if (usedAt < time - DAY_MS)
        await db.updateTable('tokens').set({ usedAt: time }).where('hash', '=', tokenHash).execute()
    const caller = memberId ? { userId, firmId, memberId, status, memberSeq, position, epoch } : null
    return { user: { id: userId, email }, tokenHash, caller }
}
