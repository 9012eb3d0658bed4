import moment from 'moment'

// Read as UTC, so that no time zone can move the day.
function show(date: string, pattern: string): string {
    return moment.utc(date).format(pattern)
}

/** Sunday, 14 March 2027 */
export function longDate(date: string): string {
    return show(date, 'dddd, D MMMM YYYY')
}

/** Sun 14 Mar 2027, without the year where `today` is given and in the same one. */
export function shortDate(date: string, today?: string): string {
    return show(date, today?.slice(0, 4) === date.slice(0, 4) ? 'ddd D MMM' : 'ddd D MMM YYYY')
}

/** March 2027 */
export function monthAndYear(date: string): string {
    return show(date, 'MMMM YYYY')
}

/** 2:30 pm */
export function clockTime(time: string): string {
    return show(`2000-01-01T${time}`, 'h:mm a')
}
