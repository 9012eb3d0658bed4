import { hearingsListedOn } from '@advocate-diary/domain/dayList'
import moment from 'moment'
import type { Diary } from '@/src/data/diary'

export interface MonthDay {
    date: string
    count: number
}

/** The weeks of a `YYYY-MM` month, Monday first, with null for the days of other months. */
export function monthWeeks(diary: Diary, month: string, ownerId: string | null): (MonthDay | null)[][] {
    const first = moment.utc(month, 'YYYY-MM')
    const cells: (MonthDay | null)[] = Array(first.isoWeekday() - 1).fill(null)
    for (const day = first.clone(); day.month() === first.month(); day.add(1, 'day')) {
        const date = day.format('YYYY-MM-DD')
        cells.push({ date, count: hearingsListedOn(diary.rows, date, ownerId).length })
    }
    while (cells.length % 7 > 0) cells.push(null)
    return Array.from({ length: cells.length / 7 }, (_, week) => cells.slice(week * 7, week * 7 + 7))
}
