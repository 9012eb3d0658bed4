import { hasLaterOutcome, isScheduled, isStanding } from '@advocate-diary/domain/caseRules'
import { type DayEntry, dayEntry, dayList } from '@advocate-diary/domain/dayList'
import { openReportOn } from '@advocate-diary/domain/hearings/reports'
import type { Ending, Hearing, Report } from '@advocate-diary/domain/model'
import type { Diary } from '@/src/data/diary'
import { hearingsInOrder } from '@/src/data/rows/caseHearings'

export interface OutcomeDraft {
    state: 'done' | 'adjourned'
    ending: Ending
    /** Only with the ending `nextDate`. */
    nextDate: string | null
    stageId: string | null
    purposeId: string | null
    notes: string
}

export interface OutcomeView extends DayEntry {
    /** What the form shows until the user changes it. */
    start: OutcomeDraft
    /** The case is a colleague's, so the outcome goes to them as a report. */
    reporting: boolean
    /** The open report that the form starts from: the user's own, or on their own case a colleague's. */
    report: Report | undefined
    /** A later hearing has an outcome, so this one no longer speaks for the case. */
    superseded: boolean
    /** The case's other scheduled hearings, which disposal cancels. */
    scheduled: Hearing[]
    /** The case's first hearing after this one. */
    fixedDate: string | undefined
    /** Other cases that came to this court and day from the same last date, and still need an outcome. */
    companions: DayEntry[]
}

function companionsOf({ rows }: Diary, { hearing, matter, court, previousDate }: DayEntry): DayEntry[] {
    if (!previousDate) return []
    const listed = dayList(rows, hearing.date, matter.ownerId).find((one) => one.court === court)?.entries ?? []
    return listed.filter(
        (other) =>
            other.matter.id !== matter.id &&
            other.matter.ownerId === matter.ownerId &&
            other.previousDate === previousDate &&
            isScheduled(other.hearing) &&
            !other.hearing.tentative &&
            !openReportOn(rows, other.hearing),
    )
}

function asStored({ hearing, matter, ending, nextDate }: DayEntry, next: Hearing | undefined): OutcomeDraft {
    const gaveDate = ending === 'nextDate'
    return {
        state: hearing.state === 'adjourned' ? 'adjourned' : 'done',
        ending: ending ?? 'nextDate',
        nextDate: gaveDate ? nextDate : null,
        stageId: matter.stageId,
        purposeId: ((gaveDate && next) || hearing).purposeId,
        notes: hearing.outcome ?? '',
    }
}

function asReported({ hearing, matter }: DayEntry, report: Report): OutcomeDraft {
    return {
        state: report.state,
        ending: report.ending,
        nextDate: report.nextDate,
        stageId: report.stageId ?? matter.stageId,
        purposeId: report.nextPurposeId ?? hearing.purposeId,
        notes: report.outcome ?? '',
    }
}

export function outcomeViewOf(diary: Diary, hearingId: string): OutcomeView | undefined {
    const { rows, userId } = diary
    const hearing = rows.get('hearings', hearingId)
    const matter = hearing && rows.get('cases', hearing.caseId)
    if (!hearing || !matter) return undefined
    const entry = dayEntry(rows, hearing, matter)
    const hearings = hearingsInOrder(diary, matter.id)
    const next = hearings.find((one) => one.date > hearing.date && isStanding(one))
    const reporting = matter.ownerId !== userId
    const report = entry.ending ? undefined : openReportOn(rows, hearing, reporting ? userId : undefined)
    return {
        ...entry,
        start: report ? asReported(entry, report) : asStored(entry, next),
        reporting,
        report,
        superseded: hasLaterOutcome(hearing, hearings),
        scheduled: hearings.filter((one) => isScheduled(one) && one.id !== hearing.id),
        fixedDate: next?.date,
        companions: companionsOf(diary, entry),
    }
}

export function changedParts(draft: OutcomeDraft, start: OutcomeDraft): (keyof OutcomeDraft)[] {
    return (Object.keys(draft) as (keyof OutcomeDraft)[]).filter((part) => draft[part] !== start[part])
}
