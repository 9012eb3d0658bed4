import { isScheduled } from '../../caseRules'
import type { Case, Hearing } from '../../model'
import type { Draft } from '../draft'
import { dateClash } from '../hearings/reschedule'
import { clash, force, type Write } from '../operation'

/** Whether this edit gave the hearing its date. */
export function wasGiven(draft: Draft, { id }: Hearing): boolean {
    return draft.wrote('hearings', id, 'date') || draft.wrote('hearings', id, 'state')
}

function cancelWithCase({ id }: Hearing): Write {
    return force('hearings', id, { state: 'cancelled', cancelledWithCase: true })
}

/** Closing cancels the case's hearings, unless one of them is later than the closing and was unseen by it. */
function closing({ precedence, base }: Draft, matter: Case, scheduled: Hearing[]): Write[] {
    const { id, status } = matter
    const wasOpen = base.get('cases', id)?.status === 'open'
    if (!wasOpen || !scheduled.some((one) => precedence.losesTo('hearings', one.id, 'date', 'state'))) {
        return scheduled.map(cancelWithCase)
    }
    const kept = clash({ caseId: id, ending: status === 'closed' ? 'closed' : 'disposed' })
    return [force('cases', id, { status: 'open' }), ...(precedence.judged ? [kept] : [])]
}

/** A date reopens its case, unless its device had not seen the case closed. */
function reopening({ precedence }: Draft, { id }: Case, given: Hearing[]): Write[] {
    if (precedence.missed('cases', id, 'status') || precedence.losesTo('cases', id, 'status')) {
        return given.flatMap((hearing) => [dateClash(hearing), cancelWithCase(hearing)])
    }
    return given.length > 0 ? [force('cases', id, { status: 'open' })] : []
}

/** A case with a scheduled hearing is open. */
export function alignStatus(draft: Draft): void {
    for (const matter of draft.casesTouched()) {
        if (matter.status === 'open') continue
        const scheduled = draft.hearingsOf(matter.id).filter(isScheduled)
        const given = scheduled.filter((hearing) => wasGiven(draft, hearing))
        const closes = draft.wrote('cases', matter.id, 'status')
        for (const write of closes ? closing(draft, matter, scheduled) : reopening(draft, matter, given))
            draft.write(write)
    }
}
