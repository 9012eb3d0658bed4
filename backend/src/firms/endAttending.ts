import type { Ledger } from '../store/ledger'
import { revised } from '../store/revised'

/** Takes a member who has gone off the hearings that they were to attend. Each one's owner is told. */
export async function endAttending(ledger: Ledger, userId: string, now: number): Promise<void> {
    const hearings = await ledger.db
        .selectFrom('hearings')
        .selectAll()
        .where((row) => row.and({ attendingId: userId, firmId: ledger.firmId }))
        .where('state', 'in', ['scheduled', 'cancelled'])
        .execute()
    const ended = { attendingId: null, formerAttendingId: userId }
    await ledger.store(hearings.map((record) => revised('hearings', record, ended, now)))
}
