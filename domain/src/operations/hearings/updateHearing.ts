import { isRecorded, isScheduled } from '../../caseRules'
import type { Fields, Hearing } from '../../model'
import { invalid } from '../../refusal'
import { defineOperation, force, target, update, type Write } from '../operation'
import { type Precedence, precedenceOf } from '../precedence'
import { attendingWrite } from './attending'
import { reached, reachedBy } from './reached'
import { cancellationClash, reschedule } from './reschedule'

type Changes = Partial<Fields<'hearings'>>

const RECORDED = 'This hearing already has an outcome. Correct or remove the outcome first.'

function plainWrites(hearing: Hearing, changes: Changes): Write[] {
    const { state = hearing.state, date = hearing.date } = changes
    if (isRecorded(hearing)) {
        if (date !== hearing.date) throw invalid('date', RECORDED)
        if (state !== hearing.state) throw invalid('state', RECORDED)
    } else if (isRecorded({ ...hearing, state })) {
        throw invalid('state', 'Record an outcome to mark a hearing as done or adjourned.')
    }
    // An item number belongs to one day's list.
    const { itemNumber = date === hearing.date ? undefined : null } = changes
    return [update('hearings', hearing.id, { ...changes, itemNumber, cancelledWithCase: changes.state && false })]
}

/** For a hearing that was moved, cancelled or recorded where this edit's device had not seen it. */
function rivalWrites(hearing: Hearing, changes: Changes, precedence: Precedence): Write[] {
    const { id } = hearing
    const { date, state, outcome, time, purposeId, itemNumber, passedOver } = changes
    if (state ? state === 'scheduled' : date) {
        const place = { ...changes, date: date ?? hearing.date }
        return [update('hearings', id, { outcome }), ...reschedule(hearing, place, precedence)]
    }
    const ofItsDay = precedence.missed('hearings', id, 'date') ? {} : { itemNumber, passedOver }
    const details = update('hearings', id, { ...ofItsDay, outcome, time, purposeId })
    if (state !== 'cancelled') return [details]
    const stands = isRecorded(hearing) || precedence.losesTo('hearings', id, 'date', 'state')
    return [details, stands ? cancellationClash(hearing) : force('hearings', id, { state, cancelledWithCase: false })]
}

export const updateHearing = defineOperation({
    name: 'updateHearing',
    summary: 'Change, cancel or reschedule a hearing, or change the notes of its outcome',
    method: 'PATCH',
    path: '/hearings/:id',
    input: (s) => s.hearingFields.partial().extend({ id: s.id, updatedAt: s.updatedAt }),
    // A move and a scheduling both mean "on this day", whatever becomes of the hearing meanwhile.
    shown({ id, date, state }, rows) {
        const hearing = reachedBy(id, rows)
        if (!hearing || (state ?? hearing.state) !== 'scheduled') return {}
        const stays = isScheduled(hearing) && (date ?? hearing.date) === hearing.date
        return stays
            ? { date: undefined, state: undefined }
            : { date: date ?? hearing.date, state: 'scheduled' as const }
    },
    reads: ({ id, purposeId, attendingId }) => ({ hearings: [id], listItems: [purposeId], users: [attendingId] }),
    apply({ id, updatedAt, attendingId, ...changes }, rows, actor) {
        const hearing = reached(target(rows, 'hearings', id, actor), rows)
        const matter = target(rows, 'cases', hearing.caseId, actor)
        const precedence = precedenceOf(rows, updatedAt)
        const unseen = precedence.missed('hearings', hearing.id, 'state')
        return [
            ...(unseen ? rivalWrites(hearing, changes, precedence) : plainWrites(hearing, changes)),
            ...(attendingId === undefined ? [] : [attendingWrite(hearing, matter, attendingId, rows, precedence)]),
        ]
    },
    reply: ({ id }, rows) => reachedBy(id, rows),
})
