import { createHmac, timingSafeEqual } from 'node:crypto'
import { Refusal } from '@advocate-diary/domain/refusal'
import type { Caller } from '../auth/findSession'
import type { Db } from '../db/tables'
import { packCursor } from '../http/opaque'
import { type HistoryProof, isInHistory, noticeLostLeaving, noticeRestore } from '../recovery/restores'

export interface FirstSync {
    phase: 'current' | 'history'
    after: number
    /** The feed's position when the sync began. Rows with later numbers are in neither phase. */
    start: number
    /** A case is current if it is active until this day or later. */
    cutoff: string
    /** Rows to come in this phase, once counted. */
    remaining?: number
    /** How far the changes since `start` have been sent, between pages of history. */
    told?: number
    /** The last page was of such changes, so this one is history's. */
    yielded?: boolean
}

export type Place = FirstSync | { phase: 'live'; after: number }

/** It holds the count of invitations so that a new one is news, as any change is. */
interface Cursor extends HistoryProof, Pick<Caller, 'userId' | 'status' | 'invitations'> {
    place: Place
}

function signed(content: string, key: string): string {
    return `${content}.${createHmac('sha256', key).update(content).digest('base64url')}`
}

/** `last` is the caller's cursor, once verified. It is given again if it says the same. */
export function writeCursor(place: Place, caller: Caller, last?: string): string {
    const { firmId, userId, status, invitations, epoch, run, position, mark } = caller
    const cursor: Cursor = { firmId, userId, status, invitations, epoch, run, position, mark, place }
    const content = packCursor(cursor)
    return last?.startsWith(`${content}.`) ? last : signed(content, caller.cursorKey)
}

function verified(text: string, key: string): Cursor | undefined {
    const [content = ''] = text.split('.', 1)
    const [given, expected] = [Buffer.from(text), Buffer.from(signed(content, key))]
    const isGenuine = given.length === expected.length && timingSafeEqual(given, expected)
    return isGenuine ? JSON.parse(Buffer.from(content, 'base64url').toString()) : undefined
}

export function scopeChanged(): Refusal {
    return new Refusal(410, 'scope_changed', 'Your place in the firm has changed, so the diary must be loaded again.')
}

/** Whether the database has lost the cursor's history. The first such cursor makes that a restore. */
async function isLost(db: Db, cursor: Cursor): Promise<boolean> {
    if (await isInHistory(db, cursor)) return false
    await noticeRestore(db, cursor)
    return true
}

async function refuseIfStale(db: Db, cursor: Cursor, caller: Caller): Promise<void> {
    const sameFirm = cursor.firmId === caller.firmId
    const isLatest = sameFirm && cursor.epoch === caller.epoch && cursor.mark === caller.mark
    if (!isLatest && (await isLost(db, cursor))) {
        const hadLeft = !sameFirm && cursor.userId === caller.userId && caller.status === 'active'
        if (hadLeft) await noticeLostLeaving(db, cursor, caller)
        throw new Refusal(410, 'new_epoch', 'The server was restored from a backup, so the diary must be loaded again.')
    }
    if (!sameFirm || cursor.userId !== caller.userId || cursor.status !== caller.status) throw scopeChanged()
}

/** The place in the feed, or 410 if what the device holds no longer follows from this feed. */
export async function readCursor(db: Db, text: string, caller: Caller): Promise<Place> {
    const cursor = verified(text, caller.cursorKey)
    if (!cursor) {
        throw new Refusal(
            410,
            'unknown_cursor',
            'This server did not give that cursor, so the diary must be loaded again.',
        )
    }
    await refuseIfStale(db, cursor, caller)
    return cursor.place
}

/** As `readCursor`, but a cursor that proves nothing does not stop a write. */
export async function checkWriteCursor(db: Db, text: string, caller: Caller): Promise<void> {
    const cursor = verified(text, caller.cursorKey)
    if (cursor) await refuseIfStale(db, cursor, caller)
}

async function cursorKeyOf(db: Db): Promise<string> {
    return (await db.selectFrom('installation').select('cursorKey').executeTakeFirstOrThrow()).cursorKey
}

/** A user whom the database knows in no firm may be the first to prove that it has lost some of its history. */
export async function checkStrangersCursor(db: Db, text: string): Promise<void> {
    const cursor = verified(text, await cursorKeyOf(db))
    if (cursor) await isLost(db, cursor)
}
