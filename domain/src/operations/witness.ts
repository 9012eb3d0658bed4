import { isScheduled } from '../caseRules'
import type { AnyRow, Entity, Hearing } from '../model'
import type { Actor, Operation, Reader, Stamped } from './operation'
import { MARK_SEPARATOR, markOf } from './precedence'
import { REPORTED_FIELDS } from './reports/reported'
import { type SettledRow, settle } from './settle'

const HEARING_FIELDS = ['date', 'state', 'ending']

/** The fields by which the backend judges an edit, besides those that it writes. */
const JUDGED_BY: Partial<Record<Entity, readonly string[]>> = {
    cases: ['status', 'deletedAt', 'madePrivateAt'],
    hearings: HEARING_FIELDS,
    reports: REPORTED_FIELDS,
}

/** A hearing's notes count only if the edit takes them away: the backend may have them on another that it writes. */
function fieldsReplaced({ entity, before, row, stamps }: SettledRow): string[] {
    // A device keeps no stamps, so these name the fields that this edit wrote.
    const written = Object.keys(stamps)
    if (entity !== 'hearings') return written
    const { outcome, hidden } = row as Hearing
    const keepsNotes = !hidden && outcome === (before as Hearing | undefined)?.outcome
    return keepsNotes ? written.filter((field) => field !== 'outcome') : [...written, 'outcome']
}

function marksOf(settled: readonly SettledRow[], rows: Reader): string[] {
    const marks = new Set<string>()
    const mark = (entity: Entity, row: AnyRow | undefined, written: readonly string[] = []): void => {
        if (row) for (const field of [...written, ...(JUDGED_BY[entity] ?? [])]) marks.add(markOf(entity, row, field))
    }
    for (const change of settled) {
        const { entity, before, row, stamps } = change
        mark(entity, before, fieldsReplaced(change))
        if (entity === 'hearings') {
            mark('cases', rows.get('cases', (row as Hearing).caseId))
            mark(entity, rows.get(entity, (before as Hearing | undefined)?.nextHearingId ?? ''))
        } else if (entity === 'cases' && 'deletedAt' in stamps) {
            for (const hearing of rows.hearingsOf(row.id).filter(isScheduled)) mark('hearings', hearing)
        }
    }
    return [...marks]
}

function datesAndNotesOf(rows: Reader, caseId: string): string[] {
    const matter = rows.get('cases', caseId)
    if (!matter) return []
    const ofParts = (part: 'hearings' | 'reports', fields: readonly string[]): string[] =>
        rows.partsOf(part, caseId).flatMap((row) => fields.map((field) => markOf(part, row, field)))
    return [
        markOf('cases', matter, 'notes'),
        ...ofParts('hearings', [...HEARING_FIELDS, 'outcome']),
        ...ofParts('reports', REPORTED_FIELDS),
    ]
}

/** A form takes this as it opens, and saves it as `seen`: a date or note that arrives while the user types is unseen. */
export function seenOf(rows: Reader, caseId: string): string {
    return datesAndNotesOf(rows, caseId).join(MARK_SEPARATOR)
}

function arrivedSince(opened: string, settled: readonly SettledRow[], rows: Reader): Set<string> {
    const shown = new Set(opened.split(MARK_SEPARATOR))
    const caseIds = new Set(settled.map(({ row }) => ('caseId' in row ? row.caseId : row.id)))
    return new Set([...caseIds].flatMap((id) => datesAndNotesOf(rows, id)).filter((mark) => !shown.has(mark)))
}

/** Tries an edit on a device's rows. Gives the rows that it changes, and its input with what the device had seen. */
export function witness<Input extends Stamped>(
    operation: Operation<Input>,
    typed: Input,
    rows: Reader,
    actor: Actor,
): { input: Input; rows: SettledRow[] } {
    const input = { ...typed, ...operation.shown?.(typed, rows), seen: '' }
    const settled = settle(operation, input, rows, actor).rows
    const unseen = typed.seen === undefined ? undefined : arrivedSince(typed.seen, settled, rows)
    const marks = marksOf(settled, rows).filter((mark) => !unseen?.has(mark))
    return {
        input: { ...input, seen: marks.join(MARK_SEPARATOR) },
        rows: settled.filter(({ changed }) => changed),
    }
}
