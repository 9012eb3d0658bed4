import { isScheduled } from '@advocate-diary/domain/caseRules'
import { closureFinder, covers } from '@advocate-diary/domain/closures/closedDays'
import { type DayEntry, dayList } from '@advocate-diary/domain/dayList'
import { complexIdOf } from '@advocate-diary/domain/lists/keeper'
import type { Diary } from '@/src/data/diary'
import { completed, type DaysOff } from './daysOff'

export const WITHIN_ROWS = ['closures', 'leaves', 'listItems', 'cases', 'hearings'] as const

/** The hearings still to come that fall in a leave or in closed days, saved or not. Working days are left out. */
export function hearingsWithin(
    { rows, userId }: Pick<Diary, 'rows' | 'userId'>,
    typed: DaysOff,
    today: string,
): DayEntry[] {
    const days = completed(typed)
    if (days.sort === 'sitting') return []
    const dates = [...new Set(rows.scheduledHearings().map(({ date }) => date))].filter(
        (date) => date >= today && covers(days, date),
    )
    const entries = dates
        .sort()
        .flatMap((date) => dayList(rows, date, days.sort === 'leave' ? userId : null))
        .flatMap((court) => court.entries.filter(({ hearing }) => isScheduled(hearing)))
    if (days.sort === 'leave') return entries
    const others = rows.all('closures').filter(({ id }) => id !== days.id)
    const deciding = closureFinder(rows, [...others, { ...days, sitting: false, deletedAt: null }])
    return entries.filter(({ hearing, court }) => {
        const complexId = complexIdOf(rows, court ?? {})
        return (
            [null, complexId].includes(complexIdOf(rows, days)) && deciding(hearing.date, complexId)?.sitting === false
        )
    })
}
