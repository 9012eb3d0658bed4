import { addDays, daysBetween } from '../../dates/days'
import { LIMITS } from '../../limits'
import type { FileDates } from '../../operations/imports/judgeDates'
import type { DateRole } from '../columns/roles'
import { readDateCell } from './dates'
import type { RowCells } from './rowCells'
import { statusIn, waitingIn } from './words'

export interface Locale {
    today: string
    countryCode: string
    timeZone: string
}

const HALF_YEAR = 183
const FAR_OFF_DAYS = 366

/** A date without a year is the first `after` that day; unless it is given, the latest that has come. */
export function dateAt(cells: RowCells, role: DateRole, { today, timeZone }: Locale, after?: string): string | null {
    const text = cells.text(role)
    if (!text) return null
    const { order = 'dayFirst', turned } = cells.column(role)?.dates ?? {}
    const { date, doubt, more } = readDateCell(text, { order, turned, timeZone, after: after ?? addDays(today, -365) })
    if (doubt === 'notDate' && (waitingIn(text) || statusIn(text))) return null
    if (doubt) cells.doubt(role, doubt)
    if (more) cells.keep(role)
    return date ?? null
}

/** How the case ended and in what words, wherever the row says so. */
function endIn(cells: RowCells): Pick<FileDates, 'ending' | 'result'> | undefined {
    const stated = statusIn(cells.text('status'))
    if (!stated) cells.keep('status')
    for (const role of stated ? (['status'] as const) : (['nextDate', 'stage', 'purpose'] as const)) {
        const ending = statusIn(cells.text(role))
        if (ending && ending !== 'open') return { ending, result: cells.name(role, LIMITS.title) ?? undefined }
    }
    return undefined
}

function openDates(cells: RowCells, last: string | null, next: string | null, today: string): FileDates {
    if (!next) {
        if (last && last > today) return { nextDate: last }
        return { lastDate: last ?? undefined, ending: waitingIn(cells.text('nextDate')) }
    }
    if (daysBetween(today, next) > FAR_OFF_DAYS) cells.doubt('nextDate', 'farOff')
    if (last && last > next) cells.doubt(last > today ? 'lastDate' : 'nextDate', 'lastAfterNext')
    if (last && last > next) cells.keep('lastDate')
    if (!last || last >= next) return { nextDate: next }
    if (last > today) cells.doubt('lastDate', 'lastAhead')
    return { lastDate: last, nextDate: next }
}

/** A decision overrides any next date, and a next date that equals the last says nothing of an outcome. */
export function datesIn(cells: RowCells, locale: Locale): FileDates {
    const { today } = locale
    const last = dateAt(cells, 'lastDate', locale)
    const next = dateAt(cells, 'nextDate', locale, last ?? addDays(today, -HALF_YEAR))
    const decided = dateAt(cells, 'decidedOn', locale)
    const result = cells.name('decision', LIMITS.title) ?? undefined
    const end = endIn(cells)
    if (decided && statusIn(cells.text('status')) !== 'open') {
        if (decided > today) cells.doubt('decidedOn', 'lastAhead')
        return { lastDate: decided, ending: 'disposed', result: result ?? end?.result }
    }
    cells.keep('decidedOn')
    cells.keep('decision')
    if (!end) return openDates(cells, last, next, today)
    if (next && next > today) cells.doubt('status', 'decidedButListed', end.result)
    // A register's last "next date" is the day on which the case ended.
    const days = [last, next].flatMap((day) => (day && day <= today ? day : []))
    return { ...end, lastDate: days.sort().at(-1) }
}
