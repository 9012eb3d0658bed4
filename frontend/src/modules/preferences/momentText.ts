import { localDate } from '@advocate-diary/domain/dates/days'
import { shortDate } from '@advocate-diary/domain/dates/display'
import moment from 'moment'

/** Sun 14 Mar, 2:30 pm */
export function momentText(instant: string, today: string): string {
    return `${shortDate(localDate(Date.parse(instant)), today)}, ${moment(instant).format('h:mm a')}`
}
