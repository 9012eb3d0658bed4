import type { Closure, Leave } from '@advocate-diary/domain/closures/closedDays'
import { patternName } from '@advocate-diary/domain/closures/names'
import { dayAndMonth, shortDate } from '@advocate-diary/domain/dates/display'
import type { Fields } from '@advocate-diary/domain/model'
import { createClosure, deleteClosure, updateClosure } from '@advocate-diary/domain/operations/closures/closures'
import { createLeave, deleteLeave, updateLeave } from '@advocate-diary/domain/operations/closures/leaves'
import { invalid } from '@advocate-diary/domain/refusal'
import type { Diary } from '@/src/data/diary'
import { i18n } from '@/src/locales/i18n'
import { joinFacts } from '../kit/facts'

export const SORTS = ['closed', 'sitting', 'leave'] as const
export type Sort = (typeof SORTS)[number]

/** A closure, an exception or a leave, in the one shape that the screen and its form use. */
export type DaysOff = Omit<Fields<'closures'>, 'sitting' | 'deletedAt'> & { id: string; sort: Sort; stored: boolean }

const BLANK = { complexId: null, weekday: null, weeks: [], startsOn: null, endsOn: null, reason: null }

export function newDaysOff(id: string, sort: Sort): DaysOff {
    return { ...BLANK, id, sort, stored: false }
}

export function storedDaysOff(row: Closure | Leave): DaysOff {
    const sort = 'sitting' in row ? (row.sitting ? 'sitting' : 'closed') : 'leave'
    return { ...BLANK, ...row, sort, stored: true }
}

/** Dates without a last day are one day. */
export function completed(days: DaysOff): DaysOff {
    return days.weekday === null ? { ...days, endsOn: days.endsOn ?? days.startsOn } : days
}

function datesText({ startsOn, endsOn }: DaysOff): string | false {
    if (startsOn && startsOn === endsOn) return shortDate(startsOn)
    const [from, to] = [startsOn && dayAndMonth(startsOn, endsOn ?? undefined), endsOn && dayAndMonth(endsOn)]
    return (
        Boolean(from || to) &&
        i18n.t(from && to ? 'closures.range' : from ? 'closures.from' : 'closures.until', { from, to })
    )
}

/** "Second and fourth Saturday", or "3 May to 29 May 2027". */
export function daysText(days: DaysOff): string {
    return joinFacts(days.weekday !== null && patternName(days.weekday, days.weeks), datesText(days))
}

export async function saveDaysOff(diary: Diary, typed: DaysOff): Promise<void> {
    const { id, sort, stored, complexId, weekday, weeks, startsOn, endsOn, reason } = completed(typed)
    if (sort !== 'leave') {
        const closure = { id, complexId, weekday, weeks, startsOn, endsOn, reason, sitting: sort === 'sitting' }
        await diary.perform(stored ? updateClosure : createClosure, closure)
    } else if (startsOn && endsOn) {
        const leave = { id, startsOn, endsOn, reason }
        await (stored ? diary.perform(updateLeave, leave) : diary.perform(createLeave, leave))
    } else {
        throw invalid('startsOn', i18n.t('closures.needsFirstDay'))
    }
}

export async function removeDaysOff(diary: Diary, { id, sort }: DaysOff): Promise<void> {
    await diary.perform(sort === 'leave' ? deleteLeave : deleteClosure, { id })
}
