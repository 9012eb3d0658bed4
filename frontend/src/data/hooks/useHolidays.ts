import { useEffect, useSyncExternalStore } from 'react'
import type { HolidayNames } from '../holidays'
import { useDiary, useDiaryValue } from './useDiary'

const NONE: HolidayNames = {}

/** The holidays of the year in which a date or month falls. Empty until they are at hand. */
export function useHolidays(dateOrMonth: string): HolidayNames {
    const { holidays } = useDiary()
    const year = Number(dateOrMonth.slice(0, 4))
    const reachable = useDiaryValue((state) => state.reachable)
    // A connection that returns is a reason to try again.
    useEffect(() => void holidays.load(year), [holidays, year, reachable])
    return useSyncExternalStore(holidays.years.subscribe, () => holidays.years.get()[year] ?? NONE)
}
