import { isScheduled, isStanding } from '../../caseRules'
import { isDerivedId, soleNextOf } from '../../hearings/otherDates'
import { endingOf } from '../../hearings/timeline'
import type { Ending, Hearing } from '../../model'
import { derivedId, freeId } from '../derivedId'
import { force, type Reader, update, type Write } from '../operation'
import type { Precedence } from '../precedence'
import { newHearing } from './newHearing'
import { reachedBy } from './reached'
import { hearingToMove, reschedule } from './reschedule'

/** A stored outcome, notes aside. */
export interface Result {
    state: 'done' | 'adjourned'
    ending: Ending
    /** The hearing that it led to, unless that was cancelled. */
    next: Hearing | undefined
}

export interface NextDate {
    /** The id by which the caller knows the recorded hearing. */
    id: string
    nextDate: string
    nextPurposeId?: string | null
    moveHearingId?: string
}

/** The id of the hearing that this one's outcome makes. A retry or a second device arrives at the same id. */
export function derivedHearingId(hearingId: string): string {
    return derivedId(hearingId)
}

export function resultOf(hearing: Hearing, rows: Reader): Result | undefined {
    const matter = rows.get('cases', hearing.caseId)
    const ending = matter && endingOf(hearing, matter, rows.hearingsOf(matter.id))
    const next = reachedBy(hearing.nextHearingId, rows)
    if (!ending) return undefined
    return { state: hearing.state as Result['state'], ending, next: next && isStanding(next) ? next : undefined }
}

/** The scheduled hearing that this one's outcome made, which a correction moves or drops. */
export function ownNextOf(hearing: Hearing, rows: Reader): Hearing | undefined {
    const next = soleNextOf(hearing, rows.hearingsOf(hearing.caseId))
    return next && isDerivedId(next.id) ? next : undefined
}

/** Takes the stored outcome's next date away. One that the edit had not seen goes too, and so becomes a clash. */
export function dropNext(hearing: Hearing, rows: Reader, precedence: Precedence): Write[] {
    const next = soleNextOf(hearing, rows.hearingsOf(hearing.caseId))
    if (!next) return []
    const unseen = precedence.missed('hearings', hearing.id, 'ending') && precedence.missed('hearings', next.id, 'date')
    if (!isDerivedId(next.id) && !unseen) return []
    return [(precedence.judged ? force : update)('hearings', next.id, { state: 'cancelled', hidden: true })]
}

/** Reopens a case that this hearing's stored outcome disposed of, with the hearings that were cancelled then. */
export function undoDisposal(hearing: Hearing, rows: Reader): Write[] {
    const { caseId } = hearing
    if (resultOf(hearing, rows)?.ending !== 'disposed' || rows.get('cases', caseId)?.status !== 'disposed') return []
    const cancelled = rows.hearingsOf(caseId).filter((one) => one.cancelledWithCase)
    return [
        force('cases', caseId, { status: 'open' }),
        ...cancelled.map(({ id }) => force('hearings', id, { state: 'scheduled' })),
    ]
}

/** Makes or revives a hearing of the outcome's own. If the case has that day already, it joins the one there. */
function makeNext(given: NextDate, hearing: Hearing, rows: Reader): Write {
    const { nextDate: date, nextPurposeId: purposeId = hearing.purposeId } = given
    const id = freeId(given.id, (each) => {
        const taken = rows.get('hearings', each)
        return taken !== undefined && isStanding(taken) && taken.date !== date
    })
    const earlier = rows.get('hearings', id)
    if (!earlier) return newHearing(id, { caseId: hearing.caseId, date, purposeId })
    if (isStanding(earlier)) return force('hearings', id, { date })
    const blank = earlier.date === date ? {} : { time: null, itemNumber: null, attendingId: null, movedFrom: [] }
    return force('hearings', id, { ...blank, date, purposeId, state: 'scheduled' })
}

/** Gives the case an outcome's next date, and says which hearing has it. */
export function scheduleNext(
    given: NextDate,
    hearing: Hearing,
    rows: Reader,
    precedence: Precedence,
): { nextId: string; writes: Write[] } {
    const chosen = hearingToMove(given.moveHearingId, hearing.caseId, rows, precedence)
    // Later edits from the same device name the id that it derived, so that one must come to exist.
    const own = rows.get('hearings', derivedHearingId(given.id)) && ownNextOf(hearing, rows)
    const moved = chosen && chosen.id !== hearing.id ? chosen : own
    const writes = moved
        ? reschedule(moved, { date: given.nextDate, purposeId: given.nextPurposeId }, precedence)
        : [makeNext(given, hearing, rows)]
    const nextId = moved?.id ?? (writes[0] as Write).id
    const linked = reachedBy(hearing.nextHearingId, rows)
    const stays = linked && isScheduled(linked) && (linked.id === nextId || linked.date === given.nextDate)
    return { nextId, writes: stays ? writes : [...dropNext(hearing, rows, precedence), ...writes] }
}
