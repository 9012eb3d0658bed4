import { type CourtDay, dayList } from '@advocate-diary/domain/dayList'
import { type DeadlineEntry, deadlinesBetween } from '@advocate-diary/domain/deadlines'
import { tentativeHearings } from '@advocate-diary/domain/hearings/listed'
import { itemOf } from '@advocate-diary/domain/lists/keeper'
import { shelvedBy } from '@advocate-diary/domain/lists/shelves'
import type { ListItem } from '@advocate-diary/domain/model'
import type { DiaryRows } from '@/src/data/rows/tables'

/** Both ends are included. */
export interface Period {
    from: string
    to: string
    courtId?: string
    complexId?: string
}

export interface ListedDay {
    date: string
    courts: CourtDay[]
    deadlines: DeadlineEntry[]
}

/** The days of a period that have hearings or deadlines, in order. A null owner is the whole firm. */
export function listedDays(
    rows: DiaryRows,
    { from, to, courtId, complexId }: Period,
    ownerId: string | null,
): ListedDay[] {
    const isWanted = (court: ListItem | undefined): boolean =>
        (!courtId || court === itemOf(rows, courtId)) &&
        (!complexId || itemOf(rows, court?.complexId) === itemOf(rows, complexId))
    const due = shelvedBy(
        deadlinesBetween(rows, from, to, ownerId).filter(({ matter }) => isWanted(itemOf(rows, matter.courtId))),
        ({ deadline }) => deadline.dueOn,
    )
    const dates = new Set(due.keys())
    for (const { date } of [...rows.all('hearings'), ...tentativeHearings(rows)])
        if (date >= from && date <= to) dates.add(date)
    return [...dates].sort().flatMap((date) => {
        const courts = dayList(rows, date, ownerId).filter(({ court }) => isWanted(court))
        const deadlines = due.get(date) ?? []
        return courts.length + deadlines.length > 0 ? [{ date, courts, deadlines }] : []
    })
}

export function hearingsIn(days: readonly Pick<ListedDay, 'courts'>[]): number {
    return days.flatMap(({ courts }) => courts).reduce((sum, { entries }) => sum + entries.length, 0)
}
