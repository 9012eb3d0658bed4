import { isRecorded, isScheduled, isStanding } from '../../caseRules'
import type { Fields, Hearing } from '../../model'
import { unknownId } from '../../refusal'
import { clash, force, type Reader, update, type Write } from '../operation'
import type { Precedence } from '../precedence'
import { reachedBy } from './reached'

type Place = Pick<Hearing, 'date'> & Partial<Pick<Fields<'hearings'>, 'time' | 'itemNumber' | 'purposeId'>>

export function dateClash({ id, caseId, date, time, purposeId }: Pick<Hearing, 'id' | 'caseId'> & Place): Write {
    return clash({ caseId, hearingId: id, date, time, purposeId })
}

export function cancellationClash({ id, caseId }: Hearing): Write {
    return clash({ caseId, hearingId: id, ending: 'cancelled' })
}

/** Keeps a user's cancellation of this hearing, where the edit that brings it back had not seen that. */
export function unseenCancellation(hearing: Hearing, precedence: Precedence): Write[] {
    const byUser = !isStanding(hearing) && !hearing.cancelledWithCase && !hearing.hidden
    return byUser && precedence.missed('hearings', hearing.id, 'state') ? [cancellationClash(hearing)] : []
}

/** Schedules a hearing on this day. If an outcome or a later unseen edit stands in the way, the day becomes a clash. */
export function reschedule(hearing: Hearing, place: Place, precedence: Precedence): Write[] {
    const { id, caseId } = hearing
    const { date, time, purposeId } = place
    const stays = isStanding(hearing) && date === hearing.date
    // An item number belongs to one day's list.
    const { itemNumber = date === hearing.date ? undefined : null } = place
    const details = update('hearings', id, { time, purposeId, itemNumber })
    if (isRecorded(hearing) || (precedence.judged && precedence.losesTo('hearings', id, 'date', 'state'))) {
        return stays ? [details] : [dateClash({ ...place, id, caseId })]
    }
    return [
        (precedence.judged ? force : update)('hearings', id, { date, state: 'scheduled' }),
        details,
        ...unseenCancellation(hearing, precedence),
    ]
}

/** The hearing that the user chose to move, unless it has since been heard or undone. */
export function hearingToMove(
    id: string | undefined,
    caseId: string,
    rows: Reader,
    precedence: Precedence,
): Hearing | undefined {
    const hearing = reachedBy(id, rows)
    if (hearing?.caseId !== caseId) {
        if (id && !precedence.informed) throw unknownId('moveHearingId')
        return undefined
    }
    return isScheduled(hearing) || unseenCancellation(hearing, precedence).length > 0 ? hearing : undefined
}
