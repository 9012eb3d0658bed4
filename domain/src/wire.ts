import type { Entity, Firm, Member, Rows, SubscriptionState } from './model'

export interface User {
    id: string
    email: string
}

export interface Account {
    user: User
    firm: Firm | null
    member: Member | null
    invitations: { id: string; firmName: string }[]
    /** Whether this backend can send e-mail. */
    canSendMail: boolean
}

export interface NewFirm {
    name: string
    countryCode: string
    displayName?: string | null
    timeZone?: string | null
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
}

export const HEADERS = {
    idempotencyKey: 'idempotency-key',
    /** On a write: the device's cursor, so that an edit never lands in another firm or epoch. */
    cursor: 'feed-cursor',
    /** On a write's reply: the feed number that covers it. */
    position: 'feed-position',
} as const
