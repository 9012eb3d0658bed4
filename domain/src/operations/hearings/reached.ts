import type { Hearing } from '../../model'
import type { Reader } from '../operation'

type Sitting = Pick<Hearing, 'date' | 'time'>

/** Whether two hearings of a case are one: on the same day, and not at different times. */
export function isSameSitting(a: Sitting, b: Sitting): boolean {
    return a.date === b.date && (!a.time || !b.time || a.time === b.time)
}

/** The hearing that an edit of this one reaches: the one that it joined, or itself. */
export function reached(hearing: Hearing, rows: Pick<Reader, 'get'>): Hearing {
    return (hearing.joinedToId && rows.get('hearings', hearing.joinedToId)) || hearing
}

export function reachedBy(id: string | null | undefined, rows: Pick<Reader, 'get'>): Hearing | undefined {
    const hearing = id ? rows.get('hearings', id) : undefined
    return hearing && reached(hearing, rows)
}
