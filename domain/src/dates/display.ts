import moment from 'moment'
import { daysBetween, weekdayOf } from './days'

// A calendar names a hundred days at once, so the names are joined here: moment's format parses its pattern each time.
const WEEKDAYS = moment.weekdays()
const SHORT_WEEKDAYS = moment.weekdaysShort()
const MONTHS = moment.months()
const SHORT_MONTHS = moment.monthsShort()

function monthIndex(date: string): number {
    return Number(date.slice(5, 7)) - 1
}

export function dayOfMonth(date: string): number {
    return Number(date.slice(8, 10))
}

/** Sunday, 14 March 2027 */
export function longDate(date: string): string {
    return `${WEEKDAYS[weekdayOf(date)]}, ${dayOfMonth(date)} ${monthAndYear(date)}`
}

/** 14 Mar 2027, without the year where `today` is given and in the same one. */
export function dayAndMonth(date: string, today?: string): string {
    const year = date.slice(0, 4)
    return `${dayOfMonth(date)} ${shortMonth(date)}${today?.startsWith(year) ? '' : ` ${year}`}`
}

/** Sun 14 Mar 2027, without the year where `today` is given and in the same one. */
export function shortDate(date: string, today?: string): string {
    return `${SHORT_WEEKDAYS[weekdayOf(date)]} ${dayAndMonth(date, today)}`
}

/** Mar */
export function shortMonth(date: string): string {
    return SHORT_MONTHS[monthIndex(date)] ?? ''
}

/** March 2027 */
export function monthAndYear(date: string): string {
    return `${MONTHS[monthIndex(date)]} ${date.slice(0, 4)}`
}

/** 2:30 pm */
export function clockTime(time: string): string {
    return moment.utc(`2000-01-01T${time}`).format('h:mm a')
}

/** How far apart two dates are, in the unit that people would use. */
export function spanBetween(one: string, other: string): { count: number; unit: 'days' | 'months' | 'years' } {
    const days = Math.abs(daysBetween(one, other))
    if (days < 60) return { count: days, unit: 'days' }
    const months = Math.round(moment.duration(days, 'days').asMonths())
    return months === 12 || months >= 24
        ? { count: Math.round(months / 12), unit: 'years' }
        : { count: months, unit: 'months' }
}
