import { isScheduled } from '../../caseRules'
import type { Case, Hearing } from '../../model'
import { newHearing } from '../hearings/newHearing'
import { outcomeWrites } from '../hearings/outcome'
import { clash, type Reader, update, type Write } from '../operation'
import { blanksFilled, type KnownCase } from './entries'
import { endsCase, judgeDates, type Verdict } from './judgeDates'

export interface Setting {
    rows: Reader
    today: string
    updatedAt: string
    /** The rows as these writes would leave them. */
    after(writes: readonly Write[]): Reader
}

/** Records each day that was heard. One's outcome schedules the next, so each is settled before the next is read. */
function carryForward(entry: KnownCase, { heard, nextDate, ending }: Verdict, setting: Setting): Write[] {
    const writes: Write[] = []
    const scheduledOn = (date: string, rows: Reader): Hearing | undefined =>
        rows.hearingsOf(entry.id).find((hearing) => isScheduled(hearing) && hearing.date === date)
    for (const [at, date] of heard.entries()) {
        if (at === 0 && !scheduledOn(date, setting.rows))
            writes.push(newHearing(entry.hearingId, { caseId: entry.id, date }))
        const rows = setting.after(writes)
        const next = heard[at + 1] ?? nextDate
        const result = next
            ? { nextDate: next, nextPurposeId: next === entry.nextDate ? entry.purposeId : undefined }
            : { ending: endsCase(ending) ? ('disposed' as const) : ending, outcome: entry.result }
        const given = { ...result, state: 'done' as const, imported: true, updatedAt: setting.updatedAt }
        const hearing = scheduledOn(date, rows)
        if (hearing)
            writes.push(
                ...outcomeWrites({ ...given, id: hearing.id }, hearing, rows.get('cases', entry.id) as Case, rows),
            )
    }
    return writes
}

function differenceWrites(entry: KnownCase, rival: Hearing | null): Write[] {
    const { id: caseId, nextDate: date, purposeId, choice, ending } = entry
    if (endsCase(ending)) return choice === 'file' ? [update('cases', caseId, { status: ending })] : []
    if (!date) return []
    if (choice !== 'file') {
        return [
            clash({
                caseId,
                hearingId: rival?.id ?? null,
                date,
                purposeId,
                imported: true,
                status: choice && 'rejected',
            }),
        ]
    }
    return [
        rival
            ? update('hearings', rival.id, { date, itemNumber: null, purposeId: rival.purposeId ?? purposeId })
            : newHearing(entry.hearingId, { caseId, date, purposeId }),
    ]
}

/** Checks a case against a file's row. The dates are judged here, as the case may have moved on since the preview. */
export function knownCaseWrites(entry: KnownCase, matter: Case, setting: Setting): Write[] {
    const verdict = judgeDates(matter, entry, setting.today, setting.rows)
    if (matter.deletedAt || verdict.stale) return []
    const { id: caseId, purposeId, courtId } = entry
    const { heard, nextDate, ending, contradicts } = verdict
    const agreed = setting.rows.hearingsOf(caseId).find((hearing) => isScheduled(hearing) && hearing.date === nextDate)
    const writes = carryForward(entry, verdict, setting)
    if (nextDate && !agreed && heard.length === 0)
        writes.push(newHearing(entry.hearingId, { caseId, date: nextDate, purposeId }))
    if (agreed && agreed.date === entry.nextDate && !agreed.purposeId)
        writes.push(update('hearings', agreed.id, { purposeId }))
    if (contradicts !== undefined) writes.push(...differenceWrites(entry, contradicts))
    const status = endsCase(ending) ? ending : undefined
    return [...writes, update('cases', caseId, { ...blanksFilled(matter, entry.fields), courtId, status })]
}
