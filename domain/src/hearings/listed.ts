import { isStanding } from '../caseRules'
import type { Clash, Hearing, Report, Rows } from '../model'
import type { Reader } from '../operations/operation'
import { DEFAULTS } from '../records/table'

/** A hearing, or a date that waits for its owner's word. That one has its clash's or report's id, and takes no edits. */
export interface Listed extends Hearing {
    tentative?: 'clash' | 'report'
}

export interface ListedRows extends Pick<Reader, 'get' | 'hearingsOf'> {
    all<E extends 'clashes' | 'reports'>(entity: E): readonly Rows[E][]
    /** A device's index, which spares reading years of answered reports. */
    rowsWith?<E extends 'clashes' | 'reports'>(entity: E, field: 'status', key: 'open'): readonly Rows[E][]
}

export interface LooseEnds {
    /** Hearings before today that nobody has recorded or reported. */
    unrecorded: Hearing[]
    clashes: Clash[]
    reports: Report[]
    /** Hearings whose colleague no longer attends. */
    unattended: Hearing[]
}

/** Whose diary a hearing is in: its case's owner's, and that of the colleague who attends. */
export function isInDiaryOf(hearing: Pick<Hearing, 'ownerId' | 'attendingId'>, userId: string): boolean {
    return hearing.ownerId === userId || hearing.attendingId === userId
}

/** Whether days' lists and reminders show it. A tentative date shows even though its case was deleted. */
export function isListed(hearing: Listed, rows: Pick<Reader, 'get'>): boolean {
    const matter = isStanding(hearing) ? rows.get('cases', hearing.caseId) : undefined
    return matter !== undefined && (matter.deletedAt === null || hearing.tentative !== undefined)
}

function stillOpen<E extends 'clashes' | 'reports'>(rows: ListedRows, entity: E): readonly Rows[E][] {
    return rows.rowsWith?.(entity, 'status', 'open') ?? rows.all(entity).filter(({ status }) => status === 'open')
}

function standIn({ id, seq, updatedAt, firmId, ownerId, caseId }: Clash | Report, fields: Partial<Listed>): Listed {
    return { ...DEFAULTS.hearings, id, seq, updatedAt, firmId, ownerId, caseId, ...fields } as Listed
}

/** The dates in open clashes and reports, as scheduled hearings: one for each day that the case does not have. */
export function tentativeHearings(rows: ListedRows, onDate?: string): Listed[] {
    const found = new Map<string, Listed>()
    const add = (source: Clash | Report, date: string | null, fields: Partial<Listed>): void => {
        if (!date || (onDate && date !== onDate)) return
        if (rows.hearingsOf(source.caseId).some((one) => one.date === date && isListed(one, rows))) return
        found.set(`${source.caseId} ${date}`, standIn(source, { ...fields, date }))
    }
    for (const report of stillOpen(rows, 'reports')) {
        add(report, report.nextDate, { tentative: 'report', purposeId: report.nextPurposeId })
    }
    for (const clash of stillOpen(rows, 'clashes')) {
        add(clash, clash.date, { tentative: 'clash', time: clash.time, purposeId: clash.purposeId })
    }
    return [...found.values()]
}

/** What waits for this user's word, in their own cases. */
export function looseEndsOf(
    rows: ListedRows & { scheduledHearings(): readonly Hearing[] },
    userId: string,
    today: string,
): LooseEnds {
    const isOwn = ({ ownerId }: { ownerId: string }): boolean => ownerId === userId
    const reports = stillOpen(rows, 'reports').filter((report) => isOwn(report) && rows.get('cases', report.caseId))
    const reported = new Set(reports.map(({ hearingId }) => hearingId))
    const scheduledWhere = (test: (hearing: Hearing) => unknown): Hearing[] =>
        rows.scheduledHearings().filter((hearing) => test(hearing) && isOwn(hearing) && isListed(hearing, rows))
    return {
        unrecorded: scheduledWhere(({ id, date }) => date < today && !reported.has(id)),
        clashes: stillOpen(rows, 'clashes').filter(({ caseId }) => rows.get('cases', caseId)),
        reports,
        unattended: scheduledWhere(({ date, formerAttendingId }) => formerAttendingId && date >= today),
    }
}
