import { type CourtDay, dayList } from '@advocate-diary/domain/dayList'
import { remembering } from '@advocate-diary/domain/remembering'
import type { Diary } from '@/src/data/diary'
import { useRows } from '@/src/data/hooks/useDiary'
import { DAY_ROWS } from '@/src/modules/dates/dayRows'
import { useShownOwner } from '@/src/modules/firm/WholeFirm'

export type DayOn = (date: string) => CourtDay[]

function daysOf({ rows }: Diary, ownerId: string | null): DayOn {
    return remembering((date) => dayList(rows, date, ownerId))
}

/** Gives each day's list: the user's own, or the whole firm's if that is switched on. */
export function useDays(): DayOn {
    return useRows(DAY_ROWS, daysOf, useShownOwner())
}
