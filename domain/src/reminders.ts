import { addDays } from './dates/days'
import { itemOf } from './lists/keeper'
import type { Hearing, Settings } from './model'
import type { Reader } from './operations/operation'

/** A scheduled hearing, with no party's name: a reminder shows on a locked screen. */
export interface Reminded {
    date: string
    caseNumber: string
    court: string
}

export interface Reminder {
    /** The day of the hearings. */
    day: string
    /** The day on which it is given, at the user's reminder time. */
    givenOn: string
    title: string
    body: string
}

/** What a reminder may say of these hearings. Those of deleted cases are left out. */
export function remindedOf(hearings: readonly Hearing[], rows: Pick<Reader, 'get'>): Reminded[] {
    return hearings.flatMap(({ date, caseId }) => {
        const matter = rows.get('cases', caseId)
        if (!matter || matter.deletedAt) return []
        return { date, caseNumber: matter.caseNumber, court: itemOf(rows, matter.courtId)?.label ?? '' }
    })
}

function summary(hearings: readonly Reminded[]): string {
    const [first] = hearings as [Reminded]
    if (hearings.length === 1) return `${first.caseNumber} in ${first.court}`
    const courts = new Set(hearings.map(({ court }) => court)).size
    return `${hearings.length} hearings in ${courts === 1 ? first.court : `${courts} courts`}`
}

/** One reminder for each day with hearings, and one the day before if that is on, earliest first. */
export function remindersFor(hearings: readonly Reminded[], { dayBefore }: Pick<Settings, 'dayBefore'>): Reminder[] {
    const days = new Map<string, Reminded[]>()
    for (const hearing of hearings) {
        const day = days.get(hearing.date)
        if (day) day.push(hearing)
        else days.set(hearing.date, [hearing])
    }
    return [...days.keys()].sort().flatMap((day) => {
        const body = summary(days.get(day) ?? [])
        const onTheDay = { day, givenOn: day, title: 'In court today', body }
        return dayBefore ? [{ day, givenOn: addDays(day, -1), title: 'In court tomorrow', body }, onTheDay] : [onTheDay]
    })
}
