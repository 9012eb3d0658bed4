import type { Hearing } from '../../model'
import { Refusal } from '../../refusal'
import { clash, type Reader, type Write } from '../operation'
import type { Precedence } from '../precedence'
import { resultOf } from './nextHearing'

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

export function hearingMoved({ date }: Hearing): Refusal {
    return new Refusal(409, 'hearing_moved', `This hearing was moved to ${date} on another device.`)
}

/** Whether the stored outcome was recorded or removed after the edit, or after `stamp`. */
export function outcomeIsNewer({ outcomeAt }: Hearing, precedence: Precedence, stamp?: number): boolean {
    return outcomeAt !== null && precedence.precedes(Date.parse(outcomeAt), stamp)
}

function missedOutcome({ id, nextHearingId }: Hearing, precedence: Precedence): boolean {
    return precedence.missed('hearings', id, 'state', 'ending') || precedence.missed('hearings', nextHearingId, 'date')
}

/** Whether the stored outcome is later than the edit, which may not have seen it. */
export function losesToOutcome(hearing: Hearing, precedence: Precedence): boolean {
    return outcomeIsNewer(hearing, precedence) && (!precedence.informed || missedOutcome(hearing, precedence))
}

/** Keeps the stored outcome, where the edit that replaces it had not seen it. */
export function unseenOutcome(hearing: Hearing, rows: Reader, precedence: Precedence): Write[] {
    const stored = resultOf(hearing, rows)
    if (!stored || !missedOutcome(hearing, precedence)) return []
    const { state, ending, next } = stored
    const place = next && { date: next.date, time: next.time, purposeId: next.purposeId }
    return [clash({ caseId: hearing.caseId, hearingId: hearing.id, state, ending, ...place })]
}
