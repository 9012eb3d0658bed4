import type { Entity, Rows } from '@advocate-diary/domain/model'
import type { Generated, Kysely } from 'kysely'

type Cell<T> = T extends boolean ? number : T extends object ? string : T

type EntityTables = {
    [E in Entity]: { [F in Exclude<keyof Rows[E], 'clientCard'>]: Cell<Rows[E][F]> } & { stamps: string }
}

interface Tables extends EntityTables {
    /** One row. `run` changes each time that a server starts. */
    installation: { version: number; epoch: string; cursorKey: Generated<string>; run: Generated<string> }
    feeds: {
        firmId: string
        /** The last number given out in the firm's change feed, and that commit's mark. */
        position: number
        mark: Generated<string>
        /** Follows the installation's in the firm's epoch, and changes at each restore. */
        epoch: Generated<string>
        /** The position at the last restore, and at the last start of a server. */
        restoredAt: Generated<number>
        startedAt: Generated<number>
    }
    /** `entities` names the kinds whose rows it numbered, with commas between them. */
    commits: { firmId: string; position: number; mark: string; entities: string }
    /** The histories that have been counted as restores. */
    lostEpochs: { firmId: string; epoch: string }
    revisions: Revision
    /** On how many days the server has seen a case deleted, after the first. */
    deletions: { caseId: string; deletedAt: string; seenOn: string; days: number }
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
    /** An owner's latest link to the plan page. */
    planChoices: { firmId: string; linkHash: string; linkExpiresAt: number }
    idempotencyKeys: { userId: string; key: string }
    /** A turn is one reminder e-mail, or a day's reminder time as a whole. Until `heldUntil` no process takes it. */
    reminderTurns: { userId: string; turn: string; done: number; heldUntil: number }
    /** The messages that count against a firm's limit for the day. */
    messagesOfDay: { firmId: string; day: string; messageId: string }
}

/** A change to a stored row since the firm's last restore. Adding a hearing to a stored case changes its `id`. */
export interface Revision {
    firmId: string
    id: string
    seq: number
    entity: Entity
    /** An edit's `editedFields`, with commas between them. Null where a device's copy was put back. */
    fields: string | null
    /** The `updatedAt` that the edit replaced, or that of the copy. */
    version: string
    /** The `updatedAt` that the row had until then. */
    replaced: string | null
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
