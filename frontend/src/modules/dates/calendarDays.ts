import { closedDays } from '@advocate-diary/domain/closures/closedDays'
import { addDays, weekdayOf } from '@advocate-diary/domain/dates/days'
import { longDate } from '@advocate-diary/domain/dates/display'
import { hearingsListedOn } from '@advocate-diary/domain/dayList'
import { deadlinesBetween } from '@advocate-diary/domain/deadlines'
import { itemOf } from '@advocate-diary/domain/lists/keeper'
import type { Case, ListItem } from '@advocate-diary/domain/model'
import type { Diary } from '@/src/data/diary'
import type { HolidayNames } from '@/src/data/holidays'
import { i18n } from '@/src/locales/i18n'
import { spokenFacts } from '@/src/modules/kit/facts'

/** What a calendar says of a day. */
export interface CalendarDay {
    date: string
    /** All of it in words, starting with the long date. */
    name: string
    /** One for each hearing. */
    cases: Case[]
    deadlines: number
    /** None of these three holds on a day that an exception makes a working day. */
    sunday: boolean
    holiday: string | undefined
    closures: string[]
    /** The court asked about is closed, or without one, every court. */
    closed: boolean
    leave: boolean
    /** The holiday, the closures and the leave, in words. */
    remarks: string[]
    /** The user already has a hearing in the complex of the court asked about. */
    there: boolean
}

/** Each number of hearings in words, kept because translating is the slowest part of naming a day. */
const loads: string[] = []

export interface AskedDays {
    first: string
    length: number
    /** Null counts the whole firm's hearings. */
    ownerId: string | null
    courtId?: string
}

/** Where one goes for a court: its complex, or the court itself where it has none. */
export function placeOf({ rows }: Diary, courtId: string | undefined): ListItem | undefined {
    const court = itemOf(rows, courtId)
    return itemOf(rows, court?.complexId) ?? court
}

export function calendarDays(
    diary: Diary,
    { first, length, ownerId, courtId }: AskedDays,
    holidays: HolidayNames,
): CalendarDay[] {
    const { rows } = diary
    const place = placeOf(diary, courtId)
    const alreadyIn = place && i18n.t('calendar.alreadyIn', { place: place.label })
    const closedOn = closedDays(rows)
    const due = deadlinesBetween(rows, first, addDays(first, length - 1), ownerId)
    return Array.from({ length }, (_, position) => {
        const date = addDays(first, position)
        const cases = hearingsListedOn(rows, date, ownerId).map(({ caseId }) => rows.get('cases', caseId) as Case)
        const deadlines = due.filter(({ deadline }) => deadline.dueOn === date).length
        const there = !!place && cases.some((matter) => placeOf(diary, matter.courtId) === place)
        const { closed, sitting, leave } = closedOn(date, courtId)
        const holiday = sitting ? undefined : holidays[date]
        const closures = closed.map(({ label, complex }) => (complex ? `${label} (${complex.label})` : label))
        const remarks = [...(holiday ? [holiday] : []), ...closures, ...(leave ? [i18n.t('calendar.onLeave')] : [])]
        loads[cases.length] ??= i18n.t('hearings.count', { count: cases.length })
        const dueThen = deadlines > 0 && i18n.t('deadlines.count', { count: deadlines })
        return {
            date,
            name: spokenFacts(longDate(date), loads[cases.length], ...remarks, dueThen, there && alreadyIn),
            cases,
            deadlines,
            sunday: !sitting && weekdayOf(date) === 0,
            holiday,
            closures,
            closed: !!holiday || closed.some(({ complex }) => !!place || !complex),
            leave: !!leave,
            remarks,
            there,
        }
    })
}
