import type { Fields } from '../../model'
import { create, type Write } from '../operation'

type Given = Pick<Fields<'hearings'>, 'caseId' | 'date'> &
    Partial<Pick<Fields<'hearings'>, 'time' | 'itemNumber' | 'purposeId'>>

/** A scheduled hearing with nothing recorded. */
export function newHearing(id: string, given: Given): Write {
    return create('hearings', id, {
        caseId: given.caseId,
        date: given.date,
        time: given.time ?? null,
        itemNumber: given.itemNumber ?? null,
        purposeId: given.purposeId ?? null,
        state: 'scheduled',
        outcome: null,
        outcomeAt: null,
        nextHearingId: null,
        courtId: null,
        stageId: null,
        cancelledWithCase: false,
    })
}
