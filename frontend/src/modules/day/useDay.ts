import { type CourtDay, dayList } from '@advocate-diary/domain/dayList'
import type { Diary } from '@/src/data/diary'
import { useRows } from '@/src/data/hooks/useDiary'
import { DAY_ROWS } from '@/src/modules/dates/dayRows'
import { useShownOwner } from '@/src/modules/firm/WholeFirm'

function dayOf({ rows }: Diary, date: string, ownerId: string | null): CourtDay[] {
    return dayList(rows, date, ownerId)
}

/** A day's list: the user's own, or the whole firm's if that is switched on. */
export function useDay(date: string): CourtDay[] {
    return useRows(DAY_ROWS, dayOf, date, useShownOwner())
}
