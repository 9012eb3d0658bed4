import { isDerivedId } from '../../hearings/otherDates'
import { openReportOn } from '../../hearings/reports'
import type { Hearing } from '../../model'
import { RECORDED_STATES } from '../../records/kinds/hearings'
import { invalid, notFound, unknownId } from '../../refusal'
import { derivedId } from '../derivedId'
import { statedEnding } from '../hearings/outcome'
import { resultShapes } from '../hearings/outcomeShapes'
import { reachedBy } from '../hearings/reached'
import { type Actor, defineOperation, type Reader } from '../operation'
import { precedenceOf } from '../precedence'
import { REPORTED_FIELDS, reportName, reportWrite, successorId } from './reported'

/** Without an id, a report corrects the caller's open one on that hearing. */
function reportIdOf(id: string | undefined, hearing: Hearing, rows: Reader, { userId }: Actor): string {
    return id ?? openReportOn(rows, hearing, userId)?.id ?? derivedId(reportName(hearing.id, userId))
}

export const reportHearing = defineOperation({
    name: 'reportHearing',
    summary:
        'Report a hearing to its case’s owner, or correct your report. The case changes only once that is confirmed',
    method: 'POST',
    path: '/hearings/:hearingId/report',
    input: (s) =>
        s.z.object({
            hearingId: s.id,
            id: s.id.optional().describe('The report’s own id'),
            state: s.z.enum(RECORDED_STATES).default('done'),
            ...resultShapes(s),
            heardOn: s.date.optional(),
            updatedAt: s.updatedAt,
        }),
    shown: ({ hearingId, heardOn }, rows) => ({ heardOn: heardOn ?? reachedBy(hearingId, rows)?.date }),
    reads: ({ hearingId, stageId, nextPurposeId }) => ({ hearings: [hearingId], listItems: [stageId, nextPurposeId] }),
    apply(input, rows, actor) {
        const hearing = reachedBy(input.hearingId, rows)
        if (!hearing) throw notFound()
        const {
            state,
            heardOn = hearing.date,
            nextDate = null,
            nextPurposeId = null,
            stageId = null,
            outcome = null,
        } = input
        const ending = statedEnding(input, heardOn) ?? 'awaited'
        if (ending === 'nextDate' && !nextDate) throw invalid('nextDate', 'Give the next date.')
        const about = { caseId: hearing.caseId, hearingId: hearing.id, reporterId: actor.userId }
        const fields = { ...about, heardOn, state, ending, nextDate, nextPurposeId, stageId, outcome }

        const id = reportIdOf(input.id, hearing, rows, actor)
        const earlier = rows.get('reports', id)
        if (!earlier) {
            if (input.id && isDerivedId(id)) throw unknownId('id')
            return [reportWrite(id, fields, rows)]
        }
        if (earlier.reporterId !== actor.userId || earlier.caseId !== hearing.caseId) throw unknownId('id')
        const precedence = precedenceOf(rows, input.updatedAt)
        // A device knows its own earlier correction under the id that it gave, wherever that was then stored.
        const wasSeen = (report: typeof earlier): boolean => {
            const changed = REPORTED_FIELDS.filter((name) => report[name] !== fields[name])
            return [report, { ...report, id }].some((row) => !precedence.missedIn('reports', row, changed))
        }
        if (earlier.status === 'open' && wasSeen(earlier)) return [reportWrite(id, fields, rows)]
        const repeated =
            earlier.status === 'confirmed' && REPORTED_FIELDS.every((name) => earlier[name] === fields[name])
        return repeated ? [] : [reportWrite(successorId(earlier, rows, wasSeen), fields, rows)]
    },
    reply({ hearingId, id }, rows, actor) {
        const hearing = reachedBy(hearingId, rows)
        const report = hearing && rows.get('reports', reportIdOf(id, hearing, rows, actor))
        return !report || report.status === 'open'
            ? report
            : (rows.get(
                  'reports',
                  successorId(report, rows, () => true),
              ) ?? report)
    },
})
