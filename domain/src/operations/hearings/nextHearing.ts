import { v5 } from 'uuid'
import { isRecorded, isScheduled } from '../../caseRules'
import type { Hearing } from '../../model'
import { Refusal, unknownId } from '../../refusal'
import { force, type Reader, update, type Write } from '../operation'
import { newHearing } from './newHearing'

const NAMESPACE = '8f0c6c3e-5a54-4d0b-9f43-6d1b7e2a9c15'

/** The id of the hearing that this one's outcome makes. A retry or a second device arrives at the same id. */
export function derivedHearingId(hearingId: string): string {
    return v5(hearingId, NAMESPACE)
}

/** Whether this hearing's stored outcome disposed of its case. */
export function disposedAt(hearing: Hearing, rows: Reader): boolean {
    return isRecorded(hearing) && !hearing.nextHearingId && rows.get('cases', hearing.caseId)?.status === 'disposed'
}

function cancelledBy(hearing: Hearing, rows: Reader): Hearing[] {
    return disposedAt(hearing, rows) ? rows.hearingsOf(hearing.caseId).filter((one) => one.cancelledWithCase) : []
}

/** Schedules again what this hearing's disposal cancelled. */
export function restoreCancelled(hearing: Hearing, rows: Reader): Write[] {
    return cancelledBy(hearing, rows).map(({ id }) =>
        update('hearings', id, { state: 'scheduled', cancelledWithCase: false }),
    )
}

/** The id that an outcome gives its next hearing: one that the case already has on that date, or the derived one. */
export function nextHearingIdFor(hearing: Hearing, nextDate: string, rows: Reader): string {
    const derivedId = derivedHearingId(hearing.id)
    const standing = rows.hearingsOf(hearing.caseId).filter((one) => one.state !== 'cancelled')
    const sameDay = [...standing, ...cancelledBy(hearing, rows)].filter((one) => one.date === nextDate)
    return (sameDay.find(({ id }) => id === derivedId) ?? sameDay[0])?.id ?? derivedId
}

/** The hearing that the device chose, unless it has since been moved or cancelled. */
export function chosenNextId(hearing: Hearing, nextDate: string, seenId: string | undefined, rows: Reader): string {
    if (seenId === derivedHearingId(hearing.id)) return seenId
    const seen = seenId ? rows.get('hearings', seenId) : undefined
    if (seenId && seen?.caseId !== hearing.caseId) throw unknownId('nextHearingId')
    return seen?.date === nextDate && seen.state !== 'cancelled' ? seen.id : nextHearingIdFor(hearing, nextDate, rows)
}

function othersLeadingTo(nextId: string, hearing: Hearing, rows: Reader): Hearing[] {
    return rows.hearingsOf(hearing.caseId).filter((one) => one.id !== hearing.id && one.nextHearingId === nextId)
}

/** Before the derived hearing moves, gives other outcomes that lead to it a hearing of their own on its day. */
export function keepOthersDate(hearing: Hearing, date: string, rows: Reader): Write[] {
    const derived = rows.get('hearings', derivedHearingId(hearing.id))
    if (!derived || !isScheduled(derived) || derived.date === date) return []
    const others = othersLeadingTo(derived.id, hearing, rows).sort((a, b) => (a.id < b.id ? -1 : 1))
    const [first] = others
    if (!first) return []
    return [
        ...scheduleDerived(first, derived.date, undefined, rows),
        ...others.map(({ id }) => force('hearings', id, { nextHearingId: derivedHearingId(first.id) })),
    ]
}

/** Cancels the hearing that this one's outcome made, unless another outcome leads to it too. */
export function dropDerived(hearing: Hearing, rows: Reader): Write[] {
    const derived = rows.get('hearings', derivedHearingId(hearing.id))
    if (!derived || derived.id !== hearing.nextHearingId || !isScheduled(derived)) return []
    const needed = othersLeadingTo(derived.id, hearing, rows).length > 0
    return needed ? [] : [update('hearings', derived.id, { state: 'cancelled' })]
}

/** Makes, moves or revives the derived hearing. An undefined purpose is carried forward. */
export function scheduleDerived(
    hearing: Hearing,
    date: string,
    purposeId: string | null | undefined,
    rows: Reader,
): Write[] {
    const id = derivedHearingId(hearing.id)
    const derived = rows.get('hearings', id)
    const purpose = purposeId === undefined ? hearing.purposeId : purposeId
    if (!derived) return [newHearing(id, { caseId: hearing.caseId, date, purposeId: purpose })]
    if (isRecorded(derived)) {
        if (derived.date === date) return []
        throw laterOutcome()
    }
    // An item number belongs to one day's list.
    const fields = { date, purposeId, itemNumber: derived.date === date ? undefined : null }
    // An outcome with a next date must leave a scheduled hearing, whatever cancelled this one.
    return isScheduled(derived)
        ? [update('hearings', id, { ...fields, state: 'scheduled' })]
        : [force('hearings', id, { ...fields, state: 'scheduled', cancelledWithCase: false })]
}

export function laterOutcome(): Refusal {
    return new Refusal(422, 'later_outcome', 'A later hearing has an outcome, so only this one’s notes can change.')
}

export function newerOutcome(): Refusal {
    return new Refusal(
        409,
        'newer_outcome',
        'This hearing’s outcome was changed later on another device, and that stands.',
    )
}

/** Whether the stored outcome was recorded or removed after `stamp`. */
export function outcomeIsNewer(hearing: Hearing, stamp: string): boolean {
    return hearing.outcomeAt !== null && Date.parse(hearing.outcomeAt) > Date.parse(stamp)
}
