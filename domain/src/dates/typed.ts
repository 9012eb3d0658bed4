import { writesMonthFirst } from '../countries'
import { isNumberWord, wordsOf } from '../text/labelKey'
import { dateOf, isDate, weekdayOf } from './days'

export type DateProblem = 'empty' | 'unreadable' | 'noSuchDay' | 'wrongWeekday'
export type TypedDate = { date: string; problem?: undefined } | { date?: undefined; problem: DateProblem }

/** A date without a year is the first one `after` a date, or the latest one `notAfter` it. */
export type DateContext = { countryCode: string } & ({ after: string } | { notAfter: string })

const MONTHS = 'january february march april may june july august september october november december'.split(' ')
const WEEKDAYS = 'sunday monday tuesday wednesday thursday friday saturday'.split(' ')
const FILLERS = new Set(['st', 'nd', 'rd', 'th', 'of'])
const LONGEST_LEAP_GAP = 8

function indexOfName(names: string[], word: string): number {
    return word.length < 3 ? -1 : names.findIndex((name) => name.startsWith(word))
}

/** The day, the month and perhaps the year, in that order. */
function dayMonthYear(words: string[], monthFirst: boolean): string[] {
    const numbers = words.filter(isNumberWord)
    const names = words.filter((word) => !isNumberWord(word))
    const yearFirst = numbers[0]?.length === 4
    if (names.length === 0) {
        if (yearFirst) return numbers.reverse()
        return monthFirst ? [...numbers.slice(0, 2).reverse(), ...numbers.slice(2)] : numbers
    }
    const month = names.length === 1 ? indexOfName(MONTHS, names[0] ?? '') + 1 : 0
    const [day, ...rest] = yearFirst ? numbers.reverse() : numbers
    return month && day ? [day, String(month), ...rest] : []
}

function withYear(year: string, month: number, day: number, thisYear: number): string | undefined {
    // Two digits reach 20 years ahead, and otherwise back: old cases are still in court.
    const latest = thisYear + 20
    const date = dateOf(year.length === 4 ? Number(year) : latest - ((latest - Number(year)) % 100), month, day)
    return isDate(date) ? date : undefined
}

function withoutYear(month: number, day: number, thisYear: number, context: DateContext): string | undefined {
    for (let years = 0; years <= LONGEST_LEAP_GAP; years++) {
        const date = dateOf('after' in context ? thisYear + years : thisYear - years, month, day)
        if (isDate(date) && ('after' in context ? date > context.after : date <= context.notAfter)) return date
    }
    return undefined
}

/** Reads `14/3`, `14-03-27`, `14 Mar`, `March 14th` or `2027-03-14`. It never swaps day and month to make a date fit. */
export function readTypedDate(text: string, context: DateContext): TypedDate {
    if (!text.trim()) return { problem: 'empty' }
    const words = wordsOf(text).filter((word) => !FILLERS.has(word))
    const weekday = indexOfName(WEEKDAYS, words[0] ?? '')
    const parts = dayMonthYear(words.slice(weekday < 0 ? 0 : 1), writesMonthFirst(context.countryCode))
    if (!/^\d\d? \d\d?( \d\d| (19|20)\d\d)?$/.test(parts.join(' '))) return { problem: 'unreadable' }
    const [day = 0, month = 0] = parts.map(Number)
    const thisYear = Number(('after' in context ? context.after : context.notAfter).slice(0, 4))
    const date = parts[2] ? withYear(parts[2], month, day, thisYear) : withoutYear(month, day, thisYear, context)
    if (!date) return { problem: 'noSuchDay' }
    return weekday < 0 || weekday === weekdayOf(date) ? { date } : { problem: 'wrongWeekday' }
}
