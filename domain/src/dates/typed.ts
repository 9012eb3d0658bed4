import { writesMonthFirst } from '../countries'
import { isNumberWord, wordsOf } from '../text/labelKey'
import { addDays, dateOf, isDate, weekdayOf } from './days'
import { readRelativeDate } from './relative'

export type DateProblem = 'empty' | 'unreadable' | 'noSuchDay' | 'wrongWeekday'
export type TypedDate = { date: string; problem?: undefined } | { date?: undefined; problem: DateProblem }

/** A date without a year is the first one `after` a date, or the latest one `notAfter` it. */
export type YearRule = { after: string } | { notAfter: string }

export type DateContext = YearRule & {
    countryCode: string
    /** With it, `today`, `tomorrow` and `yesterday` are read. */
    today?: string
    /** With it, periods such as `6w` are read, and count from this day. */
    periodsFrom?: string
}

const MONTHS = 'january february march april may june july august september october november december'.split(' ')
const WEEKDAYS = 'sunday monday tuesday wednesday thursday friday saturday'.split(' ')
const FILLERS = new Set(['st', 'nd', 'rd', 'th', 'of'])
const LONGEST_LEAP_GAP = 8
const HALF_YEAR_DAYS = 183
const UNSPACED = /^(?:(\d\d)(\d\d)(\d\d|(?:19|20)\d\d)?|(\d{4})(\d\d)(\d\d))$/

/** The rule that takes the date nearest to a day, before or after it. */
export function nearestTo(day: string): YearRule {
    return { after: addDays(day, -HALF_YEAR_DAYS) }
}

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

/** The weekday, if one stands first or last, and the day, month and year. `140327` needs no marks between them. */
function partsOf(text: string, countryCode: string): { weekday: number; parts: string[] } {
    const words = wordsOf(text).filter((word) => !FILLERS.has(word))
    const named = [words[0], words.at(-1)].find((word) => indexOfName(WEEKDAYS, word ?? '') >= 0)
    const rest = words.filter((word) => word !== named)
    const spaced = UNSPACED.exec(rest.join(' '))?.slice(1).filter(Boolean) ?? rest
    return { weekday: indexOfName(WEEKDAYS, named ?? ''), parts: dayMonthYear(spaced, writesMonthFirst(countryCode)) }
}

function yearOf(date: string): number {
    return Number(date.slice(0, 4))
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

/** Reads `14/3`, `140327`, `March 14th`, `2027-03-14` or `6 weeks`. It never swaps day and month to make a date fit. */
export function readTypedDate(text: string, context: DateContext): TypedDate {
    if (!text.trim()) return { problem: 'empty' }
    const relative = readRelativeDate(text, context)
    if (relative) return { date: relative }
    const { weekday, parts } = partsOf(text, context.countryCode)
    if (!/^\d\d? \d\d?( \d\d| (19|20)\d\d)?$/.test(parts.join(' ')) || text.includes('+'))
        return { problem: 'unreadable' }
    const [day = 0, month = 0] = parts.map(Number)
    const start = 'after' in context ? context.after : context.notAfter
    const date = parts[2]
        ? withYear(parts[2], month, day, yearOf(context.today ?? start))
        : withoutYear(month, day, yearOf(start), context)
    if (!date) return { problem: 'noSuchDay' }
    return weekday < 0 || weekday === weekdayOf(date) ? { date } : { problem: 'wrongWeekday' }
}

/** Whether the text gives a day and a month, and leaves the year to be inferred. */
export function lacksYear(text: string, countryCode: string): boolean {
    return partsOf(text, countryCode).parts.length === 2
}
