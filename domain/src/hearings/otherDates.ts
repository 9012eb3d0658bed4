import { isScheduled, isStanding } from '../caseRules'
import type { Hearing } from '../model'

export interface OtherDates {
    /** A hearing of today or earlier with no outcome. It is never moved: the new date is its outcome. */
    due?: Hearing
    /** The first hearing still to come. The user says whether to move it or keep both. */
    toCome?: Hearing
}

/** The scheduled hearing to which this outcome, and no other, leads. */
export function soleNextOf(hearing: Hearing, hearings: readonly Hearing[]): Hearing | undefined {
    const next = hearings.find(({ id }) => id === hearing.nextHearingId)
    if (!next || !isScheduled(next)) return undefined
    return hearings.some((one) => one.id !== hearing.id && one.nextHearingId === next.id) ? undefined : next
}

/** Whether an outcome made the hearing with this id. Users' own ids are never of version 5. */
export function isDerivedId(id: string): boolean {
    return id[14] === '5'
}

/** What giving a case this date meets. `recording` is the hearing whose outcome gives it, if any. */
export function otherDatesOf(
    hearings: readonly Hearing[],
    date: string,
    today: string,
    recording?: Hearing,
): OtherDates {
    const next = recording && soleNextOf(recording, hearings)
    // A correction moves the hearing that its own outcome made, without a question.
    const own = [recording?.id, next && isDerivedId(next.id) && next.id]
    const others = hearings
        .filter((one) => isScheduled(one) && !own.includes(one.id))
        .sort((a, b) => (a.date < b.date ? -1 : 1))
    const hasDate = hearings.some((one) => one.date === date && isStanding(one))
    const after = recording && recording.date > today ? recording.date : today
    return {
        due: recording ? undefined : others.filter((one) => one.date <= today && one.date < date).at(-1),
        toCome: hasDate || date < today ? undefined : others.find((one) => one.date > after),
    }
}
