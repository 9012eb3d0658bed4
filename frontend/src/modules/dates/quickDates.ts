import { addDays, addMonths, weekdayOf } from '@advocate-diary/domain/dates/days'
import { dayList, hearingsListedOn } from '@advocate-diary/domain/dayList'
import type { Diary } from '@/src/data/diary'

const MOST_RECENT = 3

export interface QuickDate {
    reason: 'fixed' | 'given' | 'week' | 'fortnight' | 'month'
    date: string
    /** The user's hearings on that date. */
    load: number
}

/** The dates that a court gave on one day, the latest first: it tends to give the same few all day. */
function givenDates(diary: Diary, day: string, courtId: string | undefined): string[] {
    const entries = dayList(diary.rows, day, diary.userId).find(({ court }) => court?.id === courtId)?.entries ?? []
    return entries
        .sort((a, b) => ((a.hearing.outcomeAt ?? '') < (b.hearing.outcomeAt ?? '') ? 1 : -1))
        .flatMap(({ ending, nextDate }) => (ending === 'nextDate' && nextDate ? [nextDate] : []))
}

function offSunday(date: string): string {
    return weekdayOf(date) === 0 ? addDays(date, 1) : date
}

/** The likely next dates after `day` in a court. `fixed` is one that the case already has. */
export function quickDates(
    diary: Diary,
    day: string,
    courtId: string | undefined,
    fixed?: string,
): Record<'recent' | 'periods', QuickDate[]> {
    const quick = (reason: QuickDate['reason'], date: string): QuickDate => ({
        reason,
        date,
        load: hearingsListedOn(diary.rows, date, diary.userId).length,
    })
    const recent = new Set([...(fixed ? [fixed] : []), ...givenDates(diary, day, courtId)])
    return {
        recent: [...recent].slice(0, MOST_RECENT).map((date) => quick(date === fixed ? 'fixed' : 'given', date)),
        periods: [
            quick('week', addDays(day, 7)),
            quick('fortnight', addDays(day, 14)),
            quick('month', offSunday(addMonths(day, 1))),
        ],
    }
}
