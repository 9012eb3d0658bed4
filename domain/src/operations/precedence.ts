import type { AnyRow, Entity } from '../model'
import { type Reader, type Stamped, writtenAt } from './operation'

/** A stamp this far past the server's time comes from a wrong clock. */
const DOUBTFUL_MS = 5 * 60_000

export const MARK_SEPARATOR = '.'

/** FNV-1a. */
function hashOf(text: string): string {
    let hash = 0x811c9dc5
    for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193)
    return (hash >>> 0).toString(36)
}

/** A short stand-in for one field's value. It outlives restores and moves between firms, which feed numbers do not. */
export function markOf(entity: Entity, row: AnyRow, field: string): string {
    const values = row as unknown as Record<string, unknown>
    // A hearing goes by its case and day, since two devices may know it under different ids.
    const subject = entity === 'hearings' ? `${values.date} ${values.caseId}` : row.id
    // The backend dates a deletion itself.
    const value = field === 'deletedAt' ? Boolean(values[field]) : values[field]
    return subject.slice(-3) + hashOf(JSON.stringify([subject, field, value]))
}

/** An edit as the backend takes it: stamped no later than its own clock, and by that clock if it brought no stamp. */
export function asReceived<Input extends Stamped>(given: Input, stamped: boolean, now: string): Input {
    const claimedAt = stamped ? new Date(given.updatedAt).toISOString() : null
    return { ...given, claimedAt, updatedAt: claimedAt && Date.parse(claimedAt) < Date.parse(now) ? claimedAt : now }
}

/** Decides between one edit and what is stored. It replaces what it had seen; only for the rest do clocks count. */
export class Precedence {
    readonly stamp: number
    /** The stamp as its device gave it. */
    readonly claimedAt: string
    /** The edit says what it had seen. */
    readonly informed: boolean
    /** What gives way is kept as a clash. Only the backend judges: on a device, its own waiting edits always show. */
    readonly judged: boolean
    private readonly unstamped: boolean
    private readonly marks: ReadonlySet<string>
    private readonly stored: Reader
    private readonly now: number

    constructor({ updatedAt, seen, claimedAt }: Stamped, stored: Reader, now: string) {
        this.stamp = Date.parse(updatedAt)
        this.claimedAt = claimedAt ?? updatedAt
        this.informed = seen !== undefined
        this.judged = this.informed && stored.stampsOf !== undefined
        this.unstamped = claimedAt === null
        this.marks = new Set(this.judged ? seen?.split(MARK_SEPARATOR) : [])
        this.stored = stored
        this.now = Date.parse(now)
    }

    /** Whether the edit is known not to have seen the stored value of one of these fields. */
    missed(entity: Entity, id: string | null, ...fields: string[]): boolean {
        const row = this.judged && id ? this.stored.get(entity, id) : undefined
        return row !== undefined && this.missedIn(entity, row, fields)
    }

    missedIn(entity: Entity, row: AnyRow, fields: readonly string[]): boolean {
        return this.judged && fields.some((field) => !this.marks.has(markOf(entity, row, field)))
    }

    /** Whether one of these fields was written later, by an edit that this one may not have seen. */
    losesTo(entity: Entity, id: string, ...fields: string[]): boolean {
        return fields.some(
            (field) =>
                (!this.informed || this.missed(entity, id, field)) && this.precedes(this.writtenAt(entity, id, field)),
        )
    }

    /** Whether a stored stamp is later than this one. One from the future was made by a wrong clock, and outranks nothing. */
    precedes(stored: number, stamp = this.stamp): boolean {
        return stamp < stored && stored <= this.now
    }

    /** Whether nothing but a wrong clock, the caller's or once the server's, would put this edit after a field's last. */
    doubts(entity: Entity, id: string, field: string): boolean {
        if (this.unstamped) return false
        return Date.parse(this.claimedAt) > this.now + DOUBTFUL_MS || this.writtenAt(entity, id, field) > this.now
    }

    writtenAt(entity: Entity, id: string, field: string): number {
        return writtenAt(this.stored.stampsOf?.(entity, id), field)
    }
}

/** That of the edit being settled. Outside one, an edit meets no rival. */
export function precedenceOf(rows: Reader, updatedAt: string, now = updatedAt): Precedence {
    return rows.precedence ?? new Precedence({ updatedAt }, rows, now)
}
