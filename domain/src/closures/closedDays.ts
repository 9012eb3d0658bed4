import { daysBetween, weekdayOf } from '../dates/days'
import { complexIdOf, complexOf, itemOf } from '../lists/keeper'
import type { Fields, ListItem, Rows } from '../model'
import type { Reader } from '../operations/operation'
import { closureName, weekOfMonth } from './names'

export type Closure = Rows['closures']
export type Leave = Rows['leaves']

type ClosureFields = Fields<'closures'> & { id: string }

/** The days that a closure or a leave names. */
export type Days = Pick<Closure, 'startsOn' | 'endsOn'> & Partial<Pick<Closure, 'weekday' | 'weeks'>>

export interface ClosureRows extends Pick<Reader, 'get'> {
    all<E extends 'closures' | 'leaves'>(entity: E): readonly Rows[E][]
}

/** What the firm's closed days and the user's leave say of one day. */
export interface ClosedDay {
    /** Why courts do not sit, as "Second Saturday" or "Summer vacation". Without a complex it holds for all. */
    closed: { label: string; complex: ListItem | undefined }[]
    /** An exception makes it a working day, even if it is a Sunday or a public holiday. */
    sitting: boolean
    leave: Leave | undefined
}

export function covers({ startsOn, endsOn, weekday = null, weeks = [] }: Days, date: string): boolean {
    if ((startsOn && date < startsOn) || (endsOn && date > endsOn)) return false
    if (weekday === null) return startsOn !== null && endsOn !== null
    return weekday === weekdayOf(date) && (weeks.length === 0 || weeks.includes(weekOfMonth(date)))
}

/** Dates outweigh a weekly pattern, then a complex outweighs the firm, and then a working day a closed one. */
function weightOf({ weekday, complexId, sitting }: ClosureFields): number {
    return 4 * Number(weekday === null) + 2 * Number(complexId !== null) + Number(sitting)
}

function lastsAWeek({ weekday, startsOn, endsOn }: ClosureFields): boolean {
    return weekday === null && !!startsOn && !!endsOn && daysBetween(startsOn, endsOn) >= 6
}

/** Prepares to find the closure or exception that decides a day in a complex. Null is for courts without one. */
export function closureFinder(
    rows: Pick<Reader, 'get'>,
    all: readonly ClosureFields[],
): (date: string, complexId: string | null) => ClosureFields | undefined {
    const closures = all
        .filter(({ deletedAt }) => !deletedAt)
        .sort((a, b) => weightOf(b) - weightOf(a) || (a.id < b.id ? -1 : 1))
    return (date, complexId) => {
        const met = closures.filter((each) => covers(each, date) && [null, complexId].includes(complexIdOf(rows, each)))
        // Courts that sit through a vacation still keep their weekly days and holidays.
        return met[0]?.sitting && lastsAWeek(met[0]) ? met.find((each) => !lastsAWeek(each)) : met[0]
    }
}

/**
 * Prepares to say how a day stands; keep the result until a closure, a leave or a list changes. With a court, only its
 * complex and the firm count. Without one, every complex does.
 */
export function closedDays(rows: ClosureRows): (date: string, courtId?: string | null) => ClosedDay {
    const deciding = closureFinder(rows, rows.all('closures'))
    const leaves = rows.all('leaves').filter(({ deletedAt }) => !deletedAt)
    const everywhere = [...new Set([null, ...rows.all('closures').map((closure) => complexIdOf(rows, closure))])]
    return (date, courtId) => {
        const court = itemOf(rows, courtId)
        const found = (court ? [complexIdOf(rows, court)] : everywhere).map((complexId) => deciding(date, complexId))
        const closed = [...new Set(found)].flatMap((closure) =>
            closure && !closure.sitting ? { label: closureName(closure, date), complex: complexOf(rows, closure) } : [],
        )
        return { closed, sitting: found[0]?.sitting ?? false, leave: leaves.find((leave) => covers(leave, date)) }
    }
}
