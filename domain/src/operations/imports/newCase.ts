import { derivedHearingId } from '../hearings/nextHearing'
import { create, type Write } from '../operation'
import type { NewCase } from './entries'
import { endsCase } from './judgeDates'

/** A case with its last hearing, recorded at `outcomeAt`, and its next. */
export function newCaseWrites(entry: NewCase, outcomeAt: string): Write[] {
    const { id: caseId, hearingId, fields, lastDate, ending, purposeId } = entry
    const nextDate = ending ? undefined : entry.nextDate
    const nextId = lastDate && nextDate ? derivedHearingId(hearingId) : hearingId
    const writes = [create('cases', caseId, { ...fields, status: endsCase(ending) ? ending : 'open' })]
    if (lastDate) {
        writes.push(
            create('hearings', hearingId, {
                caseId,
                date: lastDate,
                state: 'done',
                imported: true,
                outcome: entry.result || null,
                outcomeAt,
                courtId: fields.courtId,
                ending: nextDate ? 'nextDate' : endsCase(ending) ? 'disposed' : (ending ?? 'awaited'),
                nextHearingId: nextDate && nextId,
                purposeId: nextDate ? null : purposeId,
            }),
        )
    }
    if (nextDate) writes.push(create('hearings', nextId, { caseId, date: nextDate, purposeId }))
    return writes
}
