import { addDays } from '@advocate-diary/domain/dates/days'
import { useMemo } from 'react'
import { useRows } from '@/src/data/hooks/useDiary'
import { useHolidays } from '@/src/data/hooks/useHolidays'
import { type AskedDays, type CalendarDay, calendarDays } from './calendarDays'
import { DAY_ROWS } from './dayRows'

const CALENDAR_ROWS = [...DAY_ROWS, 'closures', 'leaves', 'deadlines'] as const

/** A run of days, of a year at most. */
export function useCalendarDays({ first, length, ownerId, courtId }: AskedDays): CalendarDay[] {
    const early = useHolidays(first)
    const late = useHolidays(addDays(first, length - 1))
    const holidays = useMemo(() => ({ ...early, ...late }), [early, late])
    const asked = useMemo(() => ({ first, length, ownerId, courtId }), [first, length, ownerId, courtId])
    return useRows(CALENDAR_ROWS, calendarDays, asked, holidays)
}

export function useCalendarDay(date: string, ownerId: string | null, courtId?: string): CalendarDay {
    return useCalendarDays({ first: date, length: 1, ownerId, courtId })[0] as CalendarDay
}
