import { addDays } from '@advocate-diary/domain/dates/days'
import { longDate } from '@advocate-diary/domain/dates/display'
import { hearingsListedOn } from '@advocate-diary/domain/dayList'
import { itemOf } from '@advocate-diary/domain/lists/keeper'
import type { ListItem } from '@advocate-diary/domain/model'
import { useMemo } from 'react'
import type { Diary } from '@/src/data/diary'
import type { HolidayNames } from '@/src/data/holidays'
import { useRows } from '@/src/data/hooks/useDiary'
import { useHolidays } from '@/src/data/hooks/useHolidays'
import { i18n } from '@/src/locales/i18n'
import { spokenFacts } from '@/src/modules/kit/facts'

/** What a calendar says of a day. */
export interface CalendarDay {
    date: string
    /** All of it in words, starting with the long date. */
    name: string
    count: number
    closed: boolean
    /** The user already has a hearing in the complex of the court that a date is sought for. */
    there: boolean
}

interface Sought {
    monday: string
    weeks: number
    /** Null counts the whole firm's hearings. */
    ownerId: string | null
    courtId?: string
}

/** Where one goes for a court: its complex, or the court itself where it has none. */
export function placeOf({ rows }: Diary, courtId: string | undefined): ListItem | undefined {
    const court = itemOf(rows, courtId)
    return itemOf(rows, court?.complexId) ?? court
}

function calendarWeeks(
    diary: Diary,
    { monday, weeks, ownerId, courtId }: Sought,
    holidays: HolidayNames,
): CalendarDay[][] {
    const { rows } = diary
    const place = placeOf(diary, courtId)
    const alreadyIn = place && i18n.t('calendar.alreadyIn', { place: place.label })
    const dayOf = (date: string): CalendarDay => {
        const hearings = hearingsListedOn(rows, date, ownerId)
        const count = hearings.length
        const there =
            !!place && hearings.some(({ caseId }) => placeOf(diary, rows.get('cases', caseId)?.courtId) === place)
        const name = spokenFacts(
            longDate(date),
            i18n.t('hearings.count', { count }),
            holidays[date],
            there && alreadyIn,
        )
        return { date, name, count, closed: !!holidays[date], there }
    }
    return Array.from({ length: weeks }, (_, week) =>
        Array.from({ length: 7 }, (_, day) => dayOf(addDays(monday, week * 7 + day))),
    )
}

/** Some weeks from a Monday on, each of seven days. They span a year at most. */
export function useCalendarWeeks({ monday, weeks, ownerId, courtId }: Sought): CalendarDay[][] {
    const early = useHolidays(monday)
    const late = useHolidays(addDays(monday, weeks * 7 - 1))
    const holidays = useMemo(() => ({ ...early, ...late }), [early, late])
    const sought = useMemo(() => ({ monday, weeks, ownerId, courtId }), [monday, weeks, ownerId, courtId])
    return useRows(['hearings', 'cases', 'listItems'], calendarWeeks, sought, holidays)
}
