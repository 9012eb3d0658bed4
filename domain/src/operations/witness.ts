import { isScheduled } from '../caseRules'
import type { AnyRow, Entity, Hearing } from '../model'
import type { Actor, Operation, Reader, Stamped } from './operation'
import { MARK_SEPARATOR, markOf } from './precedence'
import { REPORTED_FIELDS } from './reports/reported'
import { type SettledRow, settle } from './settle'

/** The fields by which the backend judges an edit, besides those that it writes. */
const JUDGED_BY: Partial<Record<Entity, readonly string[]>> = {
    cases: ['status', 'deletedAt', 'madePrivateAt'],
    hearings: ['date', 'state', 'ending', 'outcome'],
    reports: REPORTED_FIELDS,
}

function marksOf(settled: readonly SettledRow[], rows: Reader): string[] {
    const marks = new Set<string>()
    const mark = (entity: Entity, row: AnyRow | undefined, written: readonly string[] = []): void => {
        if (row) for (const field of [...written, ...(JUDGED_BY[entity] ?? [])]) marks.add(markOf(entity, row, field))
    }
    for (const { entity, before, row, stamps } of settled) {
        // A device keeps no stamps, so these name the fields that this edit wrote.
        mark(entity, before, Object.keys(stamps))
        if (entity === 'hearings') {
            mark('cases', rows.get('cases', (row as Hearing).caseId))
            mark(entity, rows.get(entity, (before as Hearing | undefined)?.nextHearingId ?? ''))
        } else if (entity === 'cases' && 'deletedAt' in stamps) {
            for (const hearing of rows.hearingsOf(row.id).filter(isScheduled)) mark('hearings', hearing)
        }
    }
    return [...marks]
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
    return {
        input: { ...input, seen: marksOf(settled, rows).join(MARK_SEPARATOR) },
        rows: settled.filter(({ changed }) => changed),
    }
}
