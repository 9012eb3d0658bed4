import { hasLaterOutcome, isRecorded, isScheduled, isStanding } from '../../caseRules'
import type { Case, Ending, Hearing } from '../../model'
import { invalid } from '../../refusal'
import { unshownDates } from '../cases/closeCase'
import { clash, create, force, type Reader, update, type Write } from '../operation'
import { type Precedence, precedenceOf } from '../precedence'
import { derivedHearingId, dropNext, ownNextOf, type Result, resultOf, scheduleNext, undoDisposal } from './nextHearing'
import { isSameSitting, reachedBy } from './reached'
import { dateClash, unseenCancellation } from './reschedule'
import { hearingMoved, laterOutcome, losesToOutcome, newerOutcome, unseenOutcome } from './rivalOutcomes'

export interface Outcome {
    /** The id by which the caller knows the hearing. */
    id: string
    state: 'done' | 'adjourned'
    outcome?: string | null
    /** The case's new stage, only where the user changed it. */
    stageId?: string | null
    nextDate?: string | null
    nextPurposeId?: string | null
    /** `nextDate` with no date given leaves whatever followed as it is. */
    ending?: Ending
    disposed?: boolean
    /** A hearing still to come, which takes the next date. */
    moveHearingId?: string
    imported?: boolean
    /** What the device showed. */
    heardOn?: string
    heardCourtId?: string
    heardStageId?: string | null
    cancelHearingIds?: string[]
    updatedAt: string
}

/** An outcome beside what is stored. */
interface Recording {
    given: Outcome
    heardOn: string
    ending: Ending
    hearing: Hearing
    matter: Case
    stored: Result | undefined
    /** The stored outcome has this day, ending and next date. */
    same: boolean
    /** A later hearing has an outcome, so this one no longer speaks for the case. */
    superseded: boolean
    rows: Reader
    precedence: Precedence
}

/** The ending that an outcome's fields state, if they state one. Refuses fields that contradict each other. */
export function statedEnding(
    given: Pick<Outcome, 'nextDate' | 'ending' | 'disposed'>,
    heardOn: string,
): Ending | undefined {
    const ending = given.disposed ? 'disposed' : given.ending
    if (!given.nextDate) return ending
    if (given.nextDate <= heardOn) throw invalid('nextDate', 'The next date must be after this hearing’s date.')
    if (ending === 'disposed') throw invalid('nextDate', 'A disposed case has no next date. Choose one.')
    if (ending && ending !== 'nextDate') throw invalid('nextDate', 'That ending has no next date. Choose one.')
    return 'nextDate'
}

/** A correction that only repeats a date which closing cancelled does not bring it back. */
function repeatsClosedDate({ nextDate }: Outcome, hearing: Hearing, rows: Reader): boolean {
    const next = reachedBy(hearing.nextHearingId, rows)
    return (
        Boolean(next?.cancelledWithCase) &&
        next?.date === nextDate &&
        rows.get('cases', hearing.caseId)?.status !== 'open'
    )
}

function recordingOf(typed: Outcome, named: Hearing, matter: Case, rows: Reader): Recording {
    const precedence = precedenceOf(rows, typed.updatedAt)
    const { heardOn = named.date } = typed
    if (heardOn < named.date && !precedence.informed) throw hearingMoved(named)
    const hearings = rows.hearingsOf(matter.id)
    // If it has left that day and the case has another hearing there, that is the one which was heard.
    const heard = { date: heardOn, time: named.time }
    const hearing = [named, ...hearings].find((one) => isStanding(one) && isSameSitting(one, heard)) ?? named
    const stored = resultOf(hearing, rows)
    const stated =
        statedEnding(typed, heardOn) ?? (stored?.ending === 'nextDate' && !stored.next ? 'nextDate' : 'awaited')
    const given = !precedence.informed && repeatsClosedDate(typed, hearing, rows) ? { ...typed, nextDate: null } : typed
    const ending = stated === 'nextDate' && !given.nextDate ? (stored?.ending ?? 'awaited') : stated
    const same =
        hearing.date === heardOn &&
        stored?.ending === ending &&
        (!given.nextDate || given.nextDate === stored.next?.date)
    const superseded = hasLaterOutcome({ ...hearing, date: heardOn }, hearings)
    return { given, heardOn, ending, hearing, matter, stored, same, superseded, rows, precedence }
}

function notesOf({ given, hearing }: Recording): Write {
    return update('hearings', hearing.id, { outcome: given.outcome })
}

/** Keeps an outcome that gives way, with a hidden next hearing for its device's later edits to reach. */
function keptAside(recording: Recording): Write[] {
    const { given, ending, hearing, same, superseded, rows } = recording
    const { caseId } = hearing
    const { state, nextDate: date, nextPurposeId: purposeId } = given
    const nextId = derivedHearingId(given.id)
    const hidden = { state: 'cancelled', hidden: true, joinedToId: same ? hearing.nextHearingId : null } as const
    return [
        notesOf(recording),
        clash({ caseId, hearingId: hearing.id, state, ending, date, purposeId }),
        ...(date && !rows.get('hearings', nextId) ? [create('hearings', nextId, { ...hidden, caseId, date })] : []),
        ...(superseded ? [] : [update('cases', caseId, { stageId: given.stageId })]),
    ]
}

function addsNothing({ given, hearing, matter, stored }: Recording): boolean {
    return (
        (!given.outcome || given.outcome === hearing.outcome) &&
        (given.stageId === undefined || given.stageId === matter.stageId) &&
        (!given.nextPurposeId || !stored?.next || given.nextPurposeId === stored.next.purposeId)
    )
}

/** An outcome that cannot stand is a clash. Where none is kept it is refused, unless it says what is stored. */
function givingWay(recording: Recording): Write[] {
    const { given, heardOn, hearing, precedence } = recording
    if (precedence.judged) return keptAside(recording)
    const same = recording.same && given.state === hearing.state
    if (losesToOutcome(hearing, precedence)) {
        if (same && addsNothing(recording)) return []
        throw newerOutcome()
    }
    if (same) return [notesOf(recording)]
    throw heardOn === hearing.date ? laterOutcome() : hearingMoved(hearing)
}

/** The case's status changes only with the ending. */
function statusWrites({ given, ending, hearing, matter, stored, rows, precedence }: Recording): Write[] {
    if (ending === stored?.ending) return []
    if (ending === 'disposed') {
        const shown = given.cancelHearingIds && [...given.cancelHearingIds, hearing.id, derivedHearingId(given.id)]
        return [update('cases', matter.id, { status: 'disposed' }), ...unshownDates(rows, matter.id, shown, precedence)]
    }
    const reopens = !precedence.missed('cases', matter.id, 'status')
    return [...undoDisposal(hearing, rows), ...(reopens ? [update('cases', matter.id, { status: 'open' })] : [])]
}

function whatFollows({ given, ending, hearing, stored, rows, precedence }: Recording): {
    nextId: string | null
    writes: Write[]
} {
    if (given.nextDate) return scheduleNext({ ...given, nextDate: given.nextDate }, hearing, rows, precedence)
    if (ending !== 'nextDate') return { nextId: null, writes: dropNext(hearing, rows, precedence) }
    const next = stored?.next && isScheduled(stored.next) ? [stored.next] : []
    const writes = next.map(({ id }) => update('hearings', id, { purposeId: given.nextPurposeId }))
    return { nextId: hearing.nextHearingId, writes }
}

function recorded(recording: Recording): Write[] {
    const { given, heardOn, ending, hearing, matter, superseded, rows, precedence } = recording
    const { nextId, writes } = whatFollows(recording)
    const day = isRecorded(hearing) ? hearing : matter
    const wasThere = hearing.movedFrom.lastIndexOf(heardOn)
    const movedAway = heardOn !== hearing.date
    return [
        force('hearings', hearing.id, {
            date: heardOn,
            state: given.state,
            ending,
            outcomeAt: new Date(given.updatedAt).toISOString(),
            imported: given.imported ?? false,
            nextHearingId: nextId,
            courtId: given.heardCourtId ?? day.courtId,
            stageId: given.heardStageId === undefined ? day.stageId : given.heardStageId,
            movedFrom: movedAway && wasThere >= 0 ? hearing.movedFrom.slice(0, wasThere) : undefined,
        }),
        notesOf(recording),
        ...(superseded ? [] : [update('cases', matter.id, { stageId: given.stageId }), ...statusWrites(recording)]),
        ...writes,
        ...unseenOutcome(hearing, rows, precedence),
        ...unseenCancellation(hearing, precedence),
        ...(movedAway && isScheduled(hearing) ? [dateClash(hearing)] : []),
    ]
}

/** What recording or correcting one hearing's outcome writes. It is recorded on the day that its device showed. */
export function outcomeWrites(given: Outcome, named: Hearing, matter: Case, rows: Reader): Write[] {
    const recording = recordingOf(given, named, matter, rows)
    const { hearing, heardOn, superseded, precedence } = recording
    const settled = isRecorded(hearing) && (superseded || heardOn !== hearing.date)
    return settled || losesToOutcome(hearing, precedence) ? givingWay(recording) : recorded(recording)
}

/** What a device showed of a hearing whose outcome is given there. */
export function shownOf(
    hearing: Hearing | undefined,
    given: Pick<Outcome, 'heardOn' | 'moveHearingId'>,
    rows: Reader,
): Pick<Outcome, 'heardOn' | 'heardCourtId' | 'heardStageId' | 'moveHearingId'> {
    const day = hearing && (isRecorded(hearing) ? hearing : rows.get('cases', hearing.caseId))
    if (!hearing || !day) return {}
    return {
        heardOn: given.heardOn ?? hearing.date,
        heardCourtId: day.courtId ?? undefined,
        heardStageId: day.stageId,
        moveHearingId: given.moveHearingId ?? ownNextOf(hearing, rows)?.id,
    }
}
