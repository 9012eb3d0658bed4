import type { Entity, Rows } from '@advocate-diary/domain/model'
import type { Kysely } from 'kysely'

type Cell<T> = T extends boolean ? number : T extends object ? string : T

type EntityTables = {
    [E in Entity]: { [F in Exclude<keyof Rows[E], 'clientCard'>]: Cell<Rows[E][F]> } & { stamps: string }
}

interface Tables extends EntityTables {
    /** One row. */
    installation: { version: number; epoch: string }
    /** The last number given out in each firm's change feed. */
    feeds: { firmId: string; position: number }
    removals: { firmId: string; seq: number; entity: Entity; id: string; ownerId: string; audience: Audience }
    users: { id: string; email: string; createdAt: string }
    /** One for each device that is signed in. */
    tokens: { id: string; name: string; hash: string; userId: string; usedAt: number }
    /** Those ended from another device, which is to be told so. */
    signedOutTokens: { hash: string }
    /** Who may register a firm where sign-up is closed. */
    admissions: { email: string }
    /** The SMS that all firms on trial have tried on a day, in UTC. */
    trialSms: { day: string; tries: number }
    /** One row an address. `sentAt` is a JSON array of the times of the last day's codes. */
    signInCodes: { email: string; hash: string | null; expiresAt: number; tries: number; sentAt: string }
    /** The plan that an owner chose, and their latest link to the plan page. */
    planChoices: { firmId: string; chosen: string | null; linkHash: string; linkExpiresAt: number }
    idempotencyKeys: { userId: string; key: string }
    /** A turn is one reminder e-mail, or a day's reminder time as a whole. Until `heldUntil` no process takes it. */
    reminderTurns: { userId: string; turn: string; done: number; heldUntil: number }
    /** The messages that count against a firm's limit for the day. */
    messagesOfDay: { firmId: string; day: string; messageId: string }
}

/** Who is told that a row has gone. */
export type Audience = 'owner' | 'colleagues'

/** The database, or a transaction in it. */
export type Db = Kysely<Tables>

/** Splits values so that a statement stays under both databases' limits on parameters. */
export function* batchesOf<T>(values: readonly T[]): Generator<T[]> {
    const size = 250
    for (let start = 0; start < values.length; start += size) yield values.slice(start, start + size)
}
