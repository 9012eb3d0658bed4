import { addDays, daysBetween } from '../../dates/days'
import { LIMITS } from '../../limits'
import type { FileDates } from '../../operations/imports/judgeDates'
import type { DateRole } from '../columns/roles'
import { readDateCell } from './dates'
import type { RowCells } from './rowCells'
import { isDecision, statusIn, waitingIn } from './words'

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

/**
 * How the case ended and in what words, wherever the row says so. Only a plain decision overrides a date to come, and
 * the purpose of that date ends nothing. A stage or purpose may also be that of a date which has passed unrecorded.
 */
function endIn(
    cells: RowCells,
    last: string | null,
    next: string | null,
    today: string,
): Pick<FileDates, 'ending' | 'result'> | undefined {
    const stated = statusIn(cells.text('status'))
    if (!stated) cells.keep('status')
    const toCome = (next ?? '') >= today
    const unheard = toCome || (next ?? '') > (last ?? '')
    let guess: string | undefined
    for (const role of stated ? (['status'] as const) : (['nextDate', 'stage', 'purpose'] as const)) {
        const text = cells.text(role)
        const ending = role === 'purpose' && toCome ? undefined : statusIn(text)
        if (!ending || ending === 'open') continue
        const listed = role === 'stage' || role === 'purpose' ? unheard : toCome
        if (!listed || isDecision(text)) return { ending, result: cells.name(role, LIMITS.title) ?? undefined }
        guess = text
    }
    if (guess) cells.doubt('status', 'mayHaveEnded', guess)
    return undefined
}

function openDates(cells: RowCells, last: string | null, next: string | null, today: string): FileDates {
    if (!next) {
        const ending = waitingIn(cells.text('nextDate'))
        if (last && (last > today || (last === today && !ending))) return { nextDate: last }
        return { lastDate: last ?? undefined, ending }
    }
    if (daysBetween(today, next) > FAR_OFF_DAYS) cells.doubt('nextDate', 'farOff')
    if (last && last > next) cells.doubt(last > today ? 'lastDate' : 'nextDate', 'lastAfterNext')
    if (last && last > next) cells.keep('lastDate')
    if (!last || last >= next) return { nextDate: next }
    if (last > today) cells.doubt('lastDate', 'lastAhead')
    return { lastDate: last, nextDate: next }
}

/** An appeal that is still being heard has a judgment too: the one that it is against. */
function goesOn(cells: RowCells, decided: string, last: string | null, next: string | null): boolean {
    return statusIn(cells.text('status')) === 'open' || Boolean(next && last && last > decided)
}

/** A diary's page has its own day between the two. That is the next date until the row says what followed it. */
function lastAndNext(cells: RowCells, locale: Locale): [last: string | null, next: string | null] {
    const previous = dateAt(cells, 'lastDate', locale)
    const after = previous ?? addDays(locale.today, -HALF_YEAR)
    const listed = dateAt(cells, 'listedOn', locale, after)
    const next = dateAt(cells, 'nextDate', locale, after)
    if (listed && listed > (previous ?? '')) return cells.text('nextDate') ? [listed, next] : [previous, listed]
    cells.keep('listedOn')
    return [previous, next]
}

/** A decision overrides any next date, and a next date that equals the last says nothing of an outcome. */
export function datesIn(cells: RowCells, locale: Locale, fromCourt: boolean): FileDates {
    const { today } = locale
    const [last, next] = lastAndNext(cells, locale)
    const decided = dateAt(cells, 'decidedOn', locale)
    const result = cells.name('decision', LIMITS.title) ?? undefined
    const over = decided && (fromCourt || !goesOn(cells, decided, last, next))
    const end = fromCourt ? undefined : endIn(cells, last, over ? null : next, today)
    if (decided && (over || end)) {
        if (decided > today) cells.doubt('decidedOn', 'lastAhead')
        else if (!fromCourt && next && next > today) cells.doubt('decidedOn', 'decidedButListed')
        return { lastDate: decided, ending: 'disposed', result: result ?? end?.result }
    }
    cells.keep('decidedOn')
    cells.keep('decision')
    // A court's own old dates are no slips of the pen.
    if (!end && !fromCourt && next && daysBetween(next, today) > FAR_OFF_DAYS) cells.doubt('nextDate', 'farOff')
    if (!end) return openDates(cells, last, next, today)
    if (next && next > today) cells.doubt('status', 'decidedButListed', end.result)
    // A register's last "next date" is the day on which the case ended.
    const days = [last, next].flatMap((day) => (day && day <= today ? day : []))
    return { ...end, lastDate: days.sort().at(-1) }
}
