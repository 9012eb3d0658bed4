import DataLoader from 'dataloader'
import { sql } from 'kysely'
import type { Db } from '../db/tables'
import type { Viewer } from '../store/visibility'

/** A member of a firm, and where that firm's feed stood when the request came. */
export interface Caller extends Viewer {
    /** Changes at each restore. */
    epoch: string
    position: number
    /** Of the commit that reached that position. */
    mark: string
    /** Changes each time that a server starts. */
    run: string
    cursorKey: string
    /** How many invitations wait for the user. */
    invitations: number
}

type SessionRecord = Omit<Caller, 'memberId'> & { hash: string; memberId: string | null; email: string; usedAt: number }

/** Null until the user makes or joins a firm. */
export function callerOf(record: SessionRecord): Caller | null {
    const { userId, firmId, memberId, status, memberSeq, position, epoch, mark, run, cursorKey, invitations } = record
    if (!memberId) return null
    return { userId, firmId, memberId, status, memberSeq, position, epoch, mark, run, cursorKey, invitations }
}

const MOST_AT_ONCE = 64

async function findSessions(db: Db, hashes: readonly string[]): Promise<(SessionRecord | undefined)[]> {
    const { rows } = await sql<SessionRecord>`
        select t.hash, t."userId", t."usedAt", u.email, m.id as "memberId", m."firmId", m.status, m.seq as "memberSeq",
            f.position, f.mark, i.epoch || f.epoch as epoch, i.run, i."cursorKey",
            (select count(*) from members w where w.email = u.email and w.status = 'invited') as invitations
        from tokens t
        join users u on u.id = t."userId"
        left join members m on m."userId" = t."userId" and m.status <> 'invited'
        left join feeds f on f."firmId" = m."firmId"
        left join installation i on true
        where t.hash in (${sql.join(hashes)})
        order by m.status, m."updatedAt" desc`.execute(db)
    // A user's firm is the one in which they are active, or else the one that removed them last.
    return hashes.map((hash) => rows.find((row) => row.hash === hash))
}

const loaders = new WeakMap<Db, DataLoader<string, SessionRecord | undefined>>()

/** A sync with nothing new costs only this query, so requests that arrive together share it. Nothing is cached. */
export function findSession(db: Db, tokenHash: string): Promise<SessionRecord | undefined> {
    let loader = loaders.get(db)
    if (!loader) {
        const options = { cache: false, maxBatchSize: MOST_AT_ONCE, batchScheduleFn: setImmediate }
        loader = new DataLoader((hashes) => findSessions(db, hashes), options)
        loaders.set(db, loader)
    }
    return loader.load(tokenHash)
}
