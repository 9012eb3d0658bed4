// Calendar arithmetic on `YYYY-MM-DD` text. It runs in UTC, where every day has the same length.

export const MINUTE_MS = 60_000
export const DAY_MS = 24 * 60 * MINUTE_MS
const DATE = /^[1-9]\d{3}-\d\d-\d\d$/
const zoneFormats = new Map<string, Intl.DateTimeFormat>()

/** The text for these parts, whether or not such a day exists. January is 1. */
export function dateOf(year: number, month: number, day: number): string {
    return `${String(year).padStart(4, '0')}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`
}

function msOf(date: string): number {
    return Date.UTC(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8, 10)))
}

function utcDate(ms: number): string {
    const at = new Date(ms)
    return dateOf(at.getUTCFullYear(), at.getUTCMonth() + 1, at.getUTCDate())
}

export function isDate(text: string): boolean {
    return DATE.test(text) && utcDate(msOf(text)) === text
}

export function addDays(date: string, days: number): string {
    return utcDate(msOf(date) + days * DAY_MS)
}

/** Keeps the day of the month, or takes the last day of a shorter month. */
export function addMonths(date: string, months: number): string {
    const year = Number(date.slice(0, 4))
    const month = Number(date.slice(5, 7)) - 1 + months
    return utcDate(Math.min(Date.UTC(year, month, Number(date.slice(8, 10))), Date.UTC(year, month + 1, 0)))
}

/** Positive when `to` is the later. */
export function daysBetween(from: string, to: string): number {
    return (msOf(to) - msOf(from)) / DAY_MS
}

/** 0 for Sunday to 6 for Saturday. */
export function weekdayOf(date: string): number {
    return new Date(msOf(date)).getUTCDay()
}

/** The Monday on or before a date. */
export function mondayOf(date: string): string {
    return addDays(date, -((weekdayOf(date) + 6) % 7))
}

/** The date on this device at that instant. */
export function localDate(ms: number): string {
    const at = new Date(ms)
    return dateOf(at.getFullYear(), at.getMonth() + 1, at.getDate())
}

/** The date in an IANA time zone at that instant. An unknown zone throws a RangeError. */
export function dateIn(timeZone: string, ms: number): string {
    let format = zoneFormats.get(timeZone)
    if (!format) {
        format = new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: 'numeric', day: 'numeric' })
        zoneFormats.set(timeZone, format)
    }
    const [month = 0, day = 0, year = 0] = (format.format(ms).match(/\d+/g) ?? []).map(Number)
    return dateOf(year, month, day)
}
