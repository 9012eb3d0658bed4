import { randomBytes, randomUUID } from 'node:crypto'
import { DAY_MS } from '@advocate-diary/domain/dates/days'
import { Refusal } from '@advocate-diary/domain/refusal'
import type { User } from '@advocate-diary/domain/wire'
import { type CompiledQuery, sql } from 'kysely'
import type { Db } from '../db/tables'
import type { Services } from '../services'
import type { Viewer } from '../store/visibility'
import { hashOf } from './secrets'

const LAPSE_MS = 90 * DAY_MS

/** A member of a firm, and where that firm's feed stood when the request came. */
export interface Caller extends Viewer {
    epoch: string
    position: number
}

export interface Session {
    user: User
    tokenHash: string
    /** Null until the user makes or joins a firm. */
    caller: Caller | null
}

type SessionRecord = Omit<Caller, 'memberId'> & { memberId: string | null; email: string; usedAt: number }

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

// A user's firm is the one in which they are active, or else the one that removed them last.
const SESSION_QUERY = sql`
    select t."userId", t."usedAt", u.email, m.id as "memberId", m."firmId", m.status, m.seq as "memberSeq",
        f.position, (select epoch from installation) as epoch
    from tokens t
    join users u on u.id = t."userId"
    left join members m on m."userId" = t."userId" and m.status <> 'invited'
    left join feeds f on f."firmId" = m."firmId"
    where t.hash = ${''}
    order by m.status, m."updatedAt" desc
    limit 1`

// This query is the whole cost of a sync with nothing new, so it is compiled once for each database.
const compiledQueries = new WeakMap<Db, CompiledQuery>()

async function findSession(db: Db, tokenHash: string): Promise<SessionRecord | undefined> {
    const query = compiledQueries.get(db) ?? SESSION_QUERY.compile(db)
    compiledQueries.set(db, query)
    return (
        await db.executeQuery<SessionRecord>({
            sql: query.sql,
            query: query.query,
            queryId: query.queryId,
            parameters: [tokenHash],
        })
    ).rows[0]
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
