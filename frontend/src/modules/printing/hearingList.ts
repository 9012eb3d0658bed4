import { type CourtDay, dayList } from '@advocate-diary/domain/dayList'
import { itemOf } from '@advocate-diary/domain/lists/keeper'
import type { DiaryRows } from '@/src/data/rows/tables'

/** Both ends are included. */
export interface Period {
    from: string
    to: string
    courtId?: string
}

export interface ListedDay {
    date: string
    courts: CourtDay[]
}

/** The days of a period that have hearings, in order. A null owner is the whole firm. */
export function listedDays(rows: DiaryRows, { from, to, courtId }: Period, ownerId: string | null): ListedDay[] {
    const dates = new Set<string>()
    for (const { date } of rows.all('hearings')) if (date >= from && date <= to) dates.add(date)
    const wanted = itemOf(rows, courtId)?.id
    return [...dates].sort().flatMap((date) => {
        const courts = dayList(rows, date, ownerId).filter(({ court }) => !courtId || court?.id === wanted)
        return courts.length > 0 ? [{ date, courts }] : []
    })
}

export function hearingsIn(days: readonly ListedDay[]): number {
    return days.flatMap(({ courts }) => courts).reduce((sum, { entries }) => sum + entries.length, 0)
}
