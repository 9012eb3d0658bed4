import { isRecorded } from '../../caseRules'
import { invalid } from '../../refusal'
import { defineOperation, target, update } from '../operation'

const RECORDED = 'This hearing already has an outcome. Correct or remove the outcome first.'

export const updateHearing = defineOperation({
    name: 'updateHearing',
    summary: 'Change, cancel or reschedule a hearing, or change the notes of its outcome',
    method: 'PATCH',
    path: '/hearings/:id',
    input: (s) => s.hearingFields.partial().extend({ id: s.id, updatedAt: s.updatedAt }),
    reads: ({ id, purposeId }) => ({ hearings: [id], listItems: [purposeId] }),
    apply({ id, updatedAt: _, ...fields }, rows, actor) {
        const hearing = target(rows, 'hearings', id, actor)
        const { state = hearing.state, date = hearing.date } = fields
        if (isRecorded(hearing)) {
            if (date !== hearing.date) throw invalid('date', RECORDED)
            if (state !== hearing.state) throw invalid('state', RECORDED)
        } else if (isRecorded({ ...hearing, state })) {
            throw invalid('state', 'Record an outcome to mark a hearing as done or adjourned.')
        }
        // An item number belongs to one day's list.
        const { itemNumber = date === hearing.date ? undefined : null } = fields
        return [update('hearings', id, { ...fields, itemNumber, cancelledWithCase: fields.state && false })]
    },
    reply: ({ id }, rows) => rows.get('hearings', id),
})
