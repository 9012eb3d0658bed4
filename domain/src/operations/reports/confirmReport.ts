import type { Report } from '../../model'
import { RECORDED_STATES } from '../../records/kinds/hearings'
import { Refusal } from '../../refusal'
import { type Outcome, outcomeWrites, shownOf } from '../hearings/outcome'
import { resultShapes, shownShapes } from '../hearings/outcomeShapes'
import { reached, reachedBy } from '../hearings/reached'
import { outcomeReply } from '../hearings/recordOutcome'
import { defineOperation, force, target } from '../operation'
import { precedenceOf } from '../precedence'
import { REPORTED_FIELDS, reportWrite, successorId } from './reported'

type Result = Pick<Outcome, (typeof REPORTED_FIELDS)[number]>

/** What a report says, with the owner's changes laid over it. */
function resultOfReport(report: Report, changes: Partial<Outcome>): Result {
    const { heardOn = report.heardOn, state = report.state } = changes
    const { outcome = report.outcome, stageId = report.stageId, nextPurposeId = report.nextPurposeId } = changes
    const endsAnew = changes.nextDate !== undefined || changes.ending !== undefined || changes.disposed
    const { ending, nextDate } = endsAnew ? changes : report
    return { heardOn, state, outcome, stageId, nextPurposeId, ending, nextDate }
}

export const confirmReport = defineOperation({
    name: 'confirmReport',
    summary: 'Record a colleague’s report as the outcome. Any field that is given replaces the report’s',
    method: 'POST',
    path: '/reports/:id/confirm',
    input: (s) =>
        s.z.object({
            id: s.id,
            state: s.z.enum(RECORDED_STATES).optional(),
            ...resultShapes(s),
            ...shownShapes(s),
            heardOn: s.date.optional(),
            updatedAt: s.updatedAt,
        }),
    // The owner confirms what they read, whatever the reporter has made of it since.
    shown(input, rows) {
        const report = rows.get('reports', input.id)
        if (!report) return {}
        const result = resultOfReport(report, input)
        return { ...result, ...shownOf(reachedBy(report.hearingId, rows), { ...input, ...result }, rows) }
    },
    reads: (input) => ({
        reports: [input.id],
        listItems: [input.stageId, input.nextPurposeId, input.heardCourtId, input.heardStageId],
    }),
    apply(input, rows, actor) {
        const report = target(rows, 'reports', input.id, actor)
        const matter = target(rows, 'cases', report.caseId, actor)
        const precedence = precedenceOf(rows, input.updatedAt)
        if (!precedence.judged && report.status === 'confirmed') return []
        if (!precedence.judged && report.status === 'withdrawn') {
            throw new Refusal(409, 'report_withdrawn', 'This report was withdrawn by its reporter.')
        }
        const hearing = reached(target(rows, 'hearings', report.hearingId, actor), rows)
        const confirmed = resultOfReport(report, input)
        const { outcome, stageId, nextPurposeId, ...result } = confirmed
        // What a report leaves blank stays as it is.
        const filled = {
            outcome: outcome ?? undefined,
            stageId: stageId ?? undefined,
            nextPurposeId: nextPurposeId ?? undefined,
        }
        const restores = matter.deletedAt && !precedence.missed('cases', matter.id, 'deletedAt')
        const leftOut = REPORTED_FIELDS.filter((field) => report[field] !== (confirmed[field] ?? null))
        const corrected = report.status === 'open' && precedence.missed('reports', report.id, ...leftOut)
        return [
            ...outcomeWrites({ ...input, ...result, ...filled, id: report.hearingId }, hearing, matter, rows),
            force('hearings', hearing.id, { attendingId: report.reporterId, formerAttendingId: null }),
            ...(restores ? [force('cases', matter.id, { deletedAt: null })] : []),
            force('reports', report.id, { status: 'confirmed' }),
            ...(corrected
                ? [
                      reportWrite(
                          successorId(report, rows, () => false),
                          report,
                          rows,
                      ),
                  ]
                : []),
        ]
    },
    reply({ id }, rows) {
        const report = rows.get('reports', id)
        return { ...outcomeReply(report?.hearingId, rows), report }
    },
})
