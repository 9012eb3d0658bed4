import { isRecorded, isScheduled } from '../caseRules'
import type { Hearing } from '../model'
import { daysBetween } from './days'

const FAR_AHEAD_DAYS = 180
const LONG_PAST_DAYS = 30

/**
 * The day of the hearing that a new date follows: the case's latest that is recorded or past.
 * For a hearing that is being changed, only those before it count.
 */
export function previousHearingDate(
    hearings: readonly Hearing[],
    today: string,
    changed?: Hearing,
): string | undefined {
    return hearings
        .filter((one) => isRecorded(one) || (isScheduled(one) && one.date < today))
        .map(({ date }) => date)
        .filter((date) => !changed || date < changed.date)
        .sort()
        .at(-1)
}

export interface GivenDate {
    date: string
    /** It was typed without a year. */
    inferred?: boolean
}

/** Why a screen asks before it saves a hearing for this date, if it does. */
export function doubtAbout(
    { date, inferred }: GivenDate,
    today: string,
    previous: string | undefined,
): 'before' | 'sameDay' | 'far' | 'past' | undefined {
    if (previous && date < previous) return 'before'
    if (date === previous) return 'sameDay'
    const ahead = daysBetween(today, date)
    if (ahead > FAR_AHEAD_DAYS) return 'far'
    return inferred && ahead < -LONG_PAST_DAYS ? 'past' : undefined
}
