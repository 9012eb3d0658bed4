import moment from 'moment'
import { dayOfMonth } from '../dates/display'
import type { Fields } from '../model'

export const WEEK_NAMES = ['First', 'Second', 'Third', 'Fourth', 'Fifth']

/** 2 for a month's second Saturday, or its second Monday. */
export function weekOfMonth(date: string): number {
    return Math.ceil(dayOfMonth(date) / 7)
}

/** "Every Sunday", or "Second and fourth Saturday". */
export function patternName(weekday: number, weeks: readonly number[]): string {
    const [first = 'Every', ...later] = WEEK_NAMES.filter((_, at) => weeks.includes(at + 1))
    const which = [first, ...later.map((name) => name.toLowerCase())].join(', ').replace(/, (\w+)$/, ' and $1')
    return `${which} ${moment.weekdays(weekday)}`
}

/** Why a closure closes this date: its reason, or else the day's place in its pattern. */
export function closureName({ reason, weekday, weeks }: Fields<'closures'>, date: string): string {
    if (reason || weekday === null) return reason ?? 'Court holiday'
    return patternName(weekday, weeks.length > 0 ? [weekOfMonth(date)] : [])
}
