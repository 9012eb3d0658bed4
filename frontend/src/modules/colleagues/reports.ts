import { isRecorded, isScheduled } from '@advocate-diary/domain/caseRules'
import { shortDate } from '@advocate-diary/domain/dates/display'
import { otherDatesOf } from '@advocate-diary/domain/hearings/otherDates'
import { openReportOn } from '@advocate-diary/domain/hearings/reports'
import type { Case, Ending, Hearing, Report } from '@advocate-diary/domain/model'
import { resultOf } from '@advocate-diary/domain/operations/hearings/nextHearing'
import { reachedBy } from '@advocate-diary/domain/operations/hearings/reached'
import { confirmReport } from '@advocate-diary/domain/operations/reports/confirmReport'
import type { Diary, Saved } from '@/src/data/diary'
import { datesOf } from '@/src/data/rows/caseHearings'
import { i18n } from '@/src/locales/i18n'
import { moveOrKeep } from '@/src/modules/dates/askAboutDate'

export interface ReportView {
    report: Report
    hearing: Hearing
    matter: Case
    /** Why it must be read by itself, and so is left out of Confirm all. */
    doubt: string | undefined
    /** Record outcome starts from this report, and not from a stored outcome or another report. */
    changeable: boolean
}

export function resultText(ending: Ending, nextDate: string | null | undefined): string {
    return nextDate ? i18n.t('clashes.next', { date: shortDate(nextDate) }) : i18n.t(`clashes.ending.${ending}`)
}

function doubtAbout(
    { ending }: Report,
    hearing: Hearing,
    matter: Case,
    twice: boolean,
    rows: Diary['rows'],
): string | undefined {
    const stored = resultOf(hearing, rows)
    if (stored) return i18n.t('colleagues.doubt.recorded', { result: resultText(stored.ending, stored.next?.date) })
    if (matter.deletedAt) return i18n.t('colleagues.doubt.deleted')
    if (matter.status !== 'open') return i18n.t('colleagues.doubt.finished')
    const others = rows.hearingsOf(matter.id).filter((one) => isScheduled(one) && one.id !== hearing.id)
    if (ending === 'disposed' && others.length > 0) return i18n.t('colleagues.doubt.listed', { dates: datesOf(others) })
    return twice ? i18n.t('colleagues.doubt.twice') : undefined
}

export function reportViewsOf({ rows }: Diary, reports: readonly Report[]): ReportView[] {
    const views = reports.flatMap((report) => {
        const hearing = reachedBy(report.hearingId, rows)
        const matter = rows.get('cases', report.caseId)
        const twice = reports.some((one) => one !== report && one.hearingId === report.hearingId)
        if (!hearing || !matter) return []
        const changeable = !isRecorded(hearing) && openReportOn(rows, hearing)?.id === report.id
        return { report, hearing, matter, changeable, doubt: doubtAbout(report, hearing, matter, twice, rows) }
    })
    const keyOf = ({ report }: ReportView): string =>
        [report.heardOn, report.reporterId, report.updatedAt, report.id].join()
    return views.sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1))
}

/** Asks about dates that the cases already have, and gives the confirming of them all, with one Undo. Nothing if the user goes back. */
export async function confirmAfterAsking(
    diary: Diary,
    views: readonly ReportView[],
    today: string,
): Promise<(() => Promise<Saved>) | undefined> {
    const inputs: { id: string; moveHearingId: string | undefined }[] = []
    for (const { report, hearing, matter } of views) {
        const { id, nextDate } = report
        const { toCome } = nextDate ? otherDatesOf(diary.rows.hearingsOf(matter.id), nextDate, today, hearing) : {}
        const agreed = await moveOrKeep(toCome, nextDate ?? '', matter.caseNumber)
        if (!agreed) return undefined
        inputs.push({ id, moveHearingId: agreed.move?.id })
    }
    return async () => {
        const saved: Saved[] = []
        for (const input of inputs) saved.unshift(await diary.perform(confirmReport, input))
        return {
            undo: async () => {
                for (const one of saved) await one.undo()
            },
        }
    }
}
