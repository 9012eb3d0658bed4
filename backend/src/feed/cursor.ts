import { Refusal } from '@advocate-diary/domain/refusal'
import { z } from 'zod'
import type { Caller } from '../auth/findSession'
import { packCursor, unpackCursor } from '../http/opaque'

const count = z.int().min(0)

const FIRST_SYNC = z.object({
    phase: z.enum(['current', 'history']),
    after: count,
    /** The feed's position when the sync began. Rows with later numbers are in neither phase. */
    start: count,
    /** A case is current if it is active until this day or later. */
    cutoff: z.iso.date(),
    /** Rows to come in this phase, once counted. */
    remaining: count.optional(),
    /** How far the changes since `start` have been sent, between pages of history. */
    told: count.optional(),
    /** The last page was of such changes, so this one is history's. */
    yielded: z.boolean().optional(),
})

const PLACE = z.discriminatedUnion('phase', [FIRST_SYNC, z.object({ phase: z.literal('live'), after: count })])
const CURSOR = z.tuple([z.string(), z.string(), PLACE])

export type FirstSync = z.output<typeof FIRST_SYNC>
export type Place = z.output<typeof PLACE>

function scopeOf({ firmId, userId, status }: Caller): string {
    return `${firmId} ${userId} ${status}`
}

export function writeCursor(place: Place, caller: Caller): string {
    return packCursor([caller.epoch, scopeOf(caller), place])
}

/** The place in the feed, or 410 if what the device holds no longer follows from this feed. */
export function readCursor(text: string, caller: Caller): Place {
    const [epoch, scope, place] = unpackCursor(text, CURSOR)
    const sameScope = scope === scopeOf(caller)
    // A cursor ahead of the feed means that an older copy of the database was put back by hand.
    const ahead = sameScope && (place.phase === 'live' ? place.after : (place.told ?? place.start)) > caller.position
    if (epoch !== caller.epoch || ahead) {
        throw new Refusal(410, 'new_epoch', 'The server was restored from a backup, so the diary must be loaded again.')
    }
    if (!sameScope) {
        throw new Refusal(
            410,
            'scope_changed',
            'Your place in the firm has changed, so the diary must be loaded again.',
        )
    }
    return place
}
