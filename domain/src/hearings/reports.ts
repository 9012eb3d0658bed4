import type { Hearing, Report } from '../model'
import type { Reader } from '../operations/operation'

/** A report of this hearing that its owner has yet to confirm or dismiss: this reporter's, or anyone's. */
export function openReportOn(rows: Pick<Reader, 'partsOf'>, hearing: Hearing, reporterId?: string): Report | undefined {
    return rows
        .partsOf('reports', hearing.caseId)
        .find(
            (one) =>
                one.hearingId === hearing.id &&
                one.status === 'open' &&
                one.reporterId === (reporterId ?? one.reporterId),
        )
}
