import type { Fields } from '../../model'
import { create, type Write } from '../operation'

type Given = Pick<Fields<'hearings'>, 'caseId' | 'date'> &
    Partial<Pick<Fields<'hearings'>, 'time' | 'itemNumber' | 'purposeId'>>

/** A scheduled hearing with nothing recorded. */
export function newHearing(id: string, { caseId, date, time, itemNumber, purposeId }: Given): Write {
    return create('hearings', id, { caseId, date, time, itemNumber, purposeId })
}
