import { hasLaterOutcome, isRecorded } from '../../caseRules'
import type { Case, Hearing } from '../../model'
import { invalid, Refusal } from '../../refusal'
import { cancelShown } from '../cases/closeCase'
import { checkListLink } from '../integrity'
import { force, type Reader, update, type Write } from '../operation'
import {
    chosenNextId,
    derivedHearingId,
    dropDerived,
    keepOthersDate,
    laterOutcome,
    newerOutcome,
    outcomeIsNewer,
    restoreCancelled,
    scheduleDerived,
} from './nextHearing'

export interface Outcome {
    state: 'done' | 'adjourned'
    outcome?: string | null
    /** The case's new stage, only where the user changed it. */
    stageId?: string | null
    nextDate?: string | null
    nextPurposeId?: string | null
    disposed?: boolean
    /** What the device saw. */
    heardOn?: string
    heardCourtId?: string
    heardStageId?: string | null
    nextHearingId?: string
    cancelHearingIds?: string[]
    updatedAt: string
}

/** Whether the stored outcome has the same result, notes aside. */
function sameResult(given: Outcome, hearing: Hearing, matter: Case, rows: Reader): boolean {
    const next = hearing.nextHearingId ? rows.get('hearings', hearing.nextHearingId) : undefined
    if (given.state !== hearing.state || (given.nextDate ?? null) !== (next?.date ?? null)) return false
    return Boolean(next) || Boolean(given.disposed) === (matter.status === 'disposed')
}

function addsNothing(given: Outcome, hearing: Hearing, matter: Case, rows: Reader): boolean {
    const next = hearing.nextHearingId ? rows.get('hearings', hearing.nextHearingId) : undefined
    return (
        sameResult(given, hearing, matter, rows) &&
        (!given.outcome || given.outcome === hearing.outcome) &&
        (given.stageId === undefined || given.stageId === matter.stageId) &&
        (!given.nextPurposeId || !next || given.nextPurposeId === next.purposeId)
    )
}

function checkOutcome(given: Outcome, hearing: Hearing, rows: Reader): void {
    // Recording it now would strike off a date that this device never saw.
    if (given.heardOn && given.heardOn < hearing.date) {
        throw new Refusal(409, 'hearing_moved', `This hearing was moved to ${hearing.date} on another device.`)
    }
    if (given.nextDate && given.nextDate <= hearing.date) {
        throw invalid('nextDate', 'The next date must be after this hearing’s date.')
    }
    if (given.nextDate && given.disposed) throw invalid('nextDate', 'A disposed case has no next date. Choose one.')
    checkListLink(rows, 'purpose', given.nextPurposeId, 'nextPurposeId')
    checkListLink(rows, 'stage', given.stageId, 'stageId')
}

function nextWrites(given: Outcome, hearing: Hearing, nextId: string | null, rows: Reader): Write[] {
    if (given.nextDate && nextId === derivedHearingId(hearing.id)) {
        return [
            ...keepOthersDate(hearing, given.nextDate, rows),
            ...scheduleDerived(hearing, given.nextDate, given.nextPurposeId, rows),
        ]
    }
    const linked = nextId ? rows.get('hearings', nextId) : undefined
    // A hearing that was already there keeps its own purpose.
    const purposeId = linked?.purposeId ?? given.nextPurposeId
    const write = linked?.state === 'cancelled' ? force : update
    const keep = linked && !isRecorded(linked) ? [write('hearings', linked.id, { state: 'scheduled', purposeId })] : []
    return [...dropDerived(hearing, rows), ...keep]
}

function caseWrites(given: Outcome, hearing: Hearing, rows: Reader): Write[] {
    // The outcome's own next hearing is dropped for good, not cancelled with the case.
    const own = [hearing.id, ...dropDerived(hearing, rows).map(({ id }) => id)]
    const shown = (given.cancelHearingIds ?? []).filter((id) => !own.includes(id))
    return [
        update('cases', hearing.caseId, { status: given.disposed ? 'disposed' : 'open', stageId: given.stageId }),
        ...(given.disposed
            ? cancelShown(rows, hearing.caseId, shown, given.updatedAt)
            : restoreCancelled(hearing, rows)),
    ]
}

/** What recording or correcting one hearing's outcome writes. */
export function outcomeWrites(given: Outcome, hearing: Hearing, matter: Case, rows: Reader): Write[] {
    checkOutcome(given, hearing, rows)
    if (outcomeIsNewer(hearing, given.updatedAt)) {
        if (addsNothing(given, hearing, matter, rows)) return []
        throw newerOutcome()
    }
    const notes = update('hearings', hearing.id, { outcome: given.outcome })
    const superseded = hasLaterOutcome(hearing, rows.hearingsOf(matter.id))
    if (superseded && isRecorded(hearing)) {
        // The case's status now speaks for a later hearing, so it is left out of the comparison.
        if (sameResult({ ...given, disposed: matter.status === 'disposed' }, hearing, matter, rows)) return [notes]
        throw laterOutcome()
    }
    const nextId = given.nextDate ? chosenNextId(hearing, given.nextDate, given.nextHearingId, rows) : null
    const day = isRecorded(hearing) ? hearing : matter
    return [
        force('hearings', hearing.id, {
            state: given.state,
            outcomeAt: new Date(given.updatedAt).toISOString(),
            nextHearingId: nextId,
            courtId: given.heardCourtId ?? day.courtId,
            stageId: given.heardStageId === undefined ? day.stageId : given.heardStageId,
            cancelledWithCase: false,
        }),
        notes,
        ...nextWrites(given, hearing, nextId, rows),
        ...(superseded ? [] : caseWrites(given, hearing, rows)),
    ]
}
