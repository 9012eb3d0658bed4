import { isScheduled } from '../../caseRules'
import { complexOf, itemOf } from '../../lists/keeper'
import type { Case, ListItem } from '../../model'
import { blanksFilled, type KnownCase } from '../../operations/imports/entries'
import { endsCase, judgeDates, type Verdict } from '../../operations/imports/judgeDates'
import { numberKey } from '../../search/caseNumbers'
import { labelKey } from '../../text/labelKey'
import { fieldsOf, type Planning } from './fields'
import { isNoCourt, type PlacedRow } from './identity'

/** How a row stands to the diary's case. */
export interface Comparison {
    verdict: Verdict
    /** The scheduled dates, before the import. */
    scheduled: string[]
    /** The blanks that the row fills. */
    fills: string[]
    courts?: { diary: string; file: string }
    /** Left out where nothing changes. */
    entry?: KnownCase
}

function compareCourts(
    matter: Case,
    row: PlacedRow,
    { labels, choices }: Planning,
): Pick<Comparison, 'courts'> & { courtId?: string } {
    const [diary, file] = [matter, row].map(({ courtId }) => itemOf(labels, courtId)) as [ListItem, ListItem]
    if (!row.court || labelKey(diary.label) === labelKey(file.label)) return {}
    if (isNoCourt(diary)) return { courtId: row.courtId }
    const apart = complexOf(labels, diary) !== complexOf(labels, file)
    const nameOf = (court: ListItem): string =>
        [court.label, apart && complexOf(labels, court)?.label].filter(Boolean).join(', ')
    const courts = { diary: nameOf(diary), file: nameOf(file) }
    return { courts, courtId: choices.courts?.[row.line] === 'file' ? row.courtId : undefined }
}

export function compare(matter: Case, row: PlacedRow, planning: Planning): Comparison {
    const { rows, today, choices, labels, newId } = planning
    const verdict = judgeDates(matter, row.dates, today, rows)
    const hearings = rows.hearingsOf(matter.id).filter(isScheduled)
    const scheduled = hearings.map(({ date }) => date).sort()
    if (verdict.stale) return { verdict, scheduled, fills: [] }

    const { courts, courtId } = compareCourts(matter, row, planning)
    const renumbered =
        row.caseNumber && matter.caseNumber !== matter.cnr && numberKey(row.caseNumber) !== numberKey(matter.caseNumber)
    const otherNumbers = row.otherNumbers.concat((renumbered && row.caseNumber) || [])
    const fields = blanksFilled(
        matter,
        fieldsOf({ ...row, otherNumbers, client: matter.clientId ? null : row.client }, planning),
    )
    const purposeId = row.purpose ? labels.idOf('purpose', row.purpose) : undefined
    const lacksPurpose = hearings.some((hearing) => hearing.date === row.dates.nextDate && !hearing.purposeId)
    const fills = [
        ...Object.keys(fields),
        courtId && !courts && 'courtId',
        purposeId && lacksPurpose && 'purposeId',
    ].flatMap((name) => name || [])

    const differs = verdict.contradicts !== undefined
    const choice = differs ? choices.dates?.[row.line] : undefined
    const changes = [
        fills.length > 0 || courtId,
        verdict.heard.length > 0 || endsCase(verdict.ending),
        verdict.nextDate && !scheduled.includes(verdict.nextDate),
        differs && (row.dates.nextDate || choice === 'file'),
    ].some(Boolean)
    const entry = changes
        ? { id: matter.id, hearingId: newId(), ...row.dates, purposeId, fields, courtId, choice }
        : undefined
    return { verdict, scheduled, fills, courts, entry }
}
