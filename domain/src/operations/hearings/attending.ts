import { isShared } from '../../caseRules'
import type { Case, Hearing } from '../../model'
import { invalid, unknownId } from '../../refusal'
import { type Reader, update, type Write } from '../operation'
import type { Precedence } from '../precedence'

/** Names who attends a hearing, or with null nobody. A colleague who left while the edit waited is a former one. */
export function attendingWrite(
    hearing: Hearing,
    matter: Case,
    userId: string | null,
    rows: Reader,
    precedence: Precedence,
): Write {
    const attendingId = userId === hearing.ownerId ? null : userId
    const active = !attendingId || rows.all('members').some((one) => one.userId === userId && one.status === 'active')
    if (!precedence.judged) {
        if (!active) throw unknownId('attendingId')
        if (attendingId && !isShared(matter)) throw invalid('attendingId', 'Share this case with the firm first.')
    }
    const fields = active ? { attendingId, formerAttendingId: null } : { attendingId: null, formerAttendingId: userId }
    return update('hearings', hearing.id, fields)
}
