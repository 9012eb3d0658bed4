import { addDays, weekdayOf } from '@advocate-diary/domain/dates/days'
import type { Random } from './random'

const HEARINGS_PER_CASE = 10
const SUNDAY = 0

/** Of the gaps from one hearing to the next in district courts, how many in a hundred are up to so many days. */
const GAPS = [
    [7, 1],
    [14, 5],
    [21, 11],
    [28, 25],
    [42, 44],
    [56, 64],
    [70, 79],
    [84, 88],
    [112, 96],
    [180, 100],
] as const

function gap(random: Random): number {
    const share = random.below(100)
    const band = GAPS.findIndex(([, upTo]) => share < upTo)
    const [shortest, longest] = [GAPS[band - 1]?.[0] ?? 3, GAPS[band]?.[0] ?? 0]
    return shortest + 1 + random.below(longest - shortest)
}

/** A Sunday gives way to the day on either side of it. */
function sittingDay(date: string, instead: 1 | -1): string {
    return weekdayOf(date) === SUNDAY ? addDays(date, instead) : date
}

/** A case's hearings, oldest first. Only a pending case's last one is still to come. */
export function hearingDates(random: Random, today: string, last: 'today' | 'pending' | 'past'): string[] {
    const days = gap(random)
    const ahead = { today: 0, pending: 1 + random.below(days - 2), past: -(40 + random.below(3_000)) }[last]
    let date = last === 'today' ? today : sittingDay(addDays(today, ahead), 1)
    const dates = [date]
    for (let back = days; dates.length < HEARINGS_PER_CASE; back = gap(random)) {
        date = sittingDay(addDays(date, -back), -1)
        dates.unshift(date)
    }
    return dates
}
