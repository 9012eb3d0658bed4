import type { Entity, Firm, Member, Rows, SubscriptionState } from './model'

export interface User {
    id: string
    email: string
}

export interface Account {
    user: User
    firm: Firm | null
    member: Member | null
    invitations: { id: string; firmId: string; firmName: string }[]
    /** Whether this backend can send e-mail. */
    canSendMail: boolean
}

export interface NewFirm {
    name: string
    countryCode: string
    displayName?: string | null
    timeZone?: string | null
    /** False for a firm whose own lists are about to be put back. */
    starterLists?: boolean
}

export interface Entitlement {
    plan: string
    state: SubscriptionState
    trialEndsAt: string
}

export interface Holiday {
    date: string
    name: string
    countryCode: string
}

export type RowChange = { [E in Entity]: { entity: E; row: Rows[E] } }[Entity]

/** A bare id: drop the row, and for a case all that hangs on it. */
export interface Removal {
    entity: Entity
    id: string
}

export type Change = RowChange | Removal

export interface FeedPage {
    /** In the order of their numbers. */
    changes: Change[]
    nextCursor: string
    hasMore: boolean
    /** The phase that `nextCursor` reads: a first sync runs through all three. */
    phase: 'current' | 'history' | 'live'
    /** The feed number that `nextCursor` has passed. A first sync gives 0, until it sends changes made since it began. */
    position: number
    /** Rows of this page's phase that are still to come. A page of new changes has none, even amid history. */
    remaining?: number
    /** Changes when a backup is restored. */
    epoch: string
    serverTime: string
    /** How many invitations wait for the caller. */
    invitations?: number
    /** The request could not be held open: ask again after this many seconds. */
    pollAfter?: number
}

export const SYNC_LIMITS = {
    /** Edits in one request. */
    edits: 200,
    /** Changes in one request that puts a diary back. */
    putBack: 2_000,
    /** Seconds for which a request for the feed is held open. */
    wait: 50,
} as const

/** One of the edits in `POST /sync/edits`. */
export interface SentEdit {
    /** Its idempotency key. */
    id: string
    /** The operation's. */
    name: string
    input: object
    /** It is not tried if an earlier edit of the request, with one of these, has failed. */
    subjects?: readonly string[]
}

export type EditAnswer =
    | { status: 200; position: number }
    | { status: number; code: string; message: string; fields?: Record<string, string> }

/** The status of an edit that was not tried. */
export const HELD_BACK = 424

/** The reply to `POST /sync/put-back`. */
export interface PutBackResult {
    /** How many rows the server took as newer than its own. */
    stored: number
    /** Rows that the server lacks and cannot take, by their place in the request. */
    refused: { index: number; message: string }[]
    /** Proves the history that now holds these rows. It is for checking, and not for reading from. */
    cursor: string
}

export const HEADERS = {
    idempotencyKey: 'idempotency-key',
    /** On a write: the device's cursor, so that an edit never lands in another firm or epoch. */
    cursor: 'feed-cursor',
    /** On a write's reply: the feed number that covers it. */
    position: 'feed-position',
} as const
