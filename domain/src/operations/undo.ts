import { hasLaterOutcome, isRecorded } from '../caseRules'
import { LIMITS } from '../limits'
import type { Hearing } from '../model'
import { laterOutcome, newerOutcome, outcomeIsNewer } from './hearings/nextHearing'
import { defineOperation, named, type Reader, type Write } from './operation'
import { changedFields, type SettledRow, sameValue } from './settle'

type Values = Record<string, unknown>

export interface UndoStep {
    entity: 'cases' | 'hearings' | 'listItems'
    id: string
    wrote: Values
    before: Values
}

// These follow from other fields or guard against stale edits, so they are never put back.
const KEPT = ['seq', 'updatedAt', 'incomplete', 'activeUntil', 'outcomeAt', 'deletedAt']

// A row that the action made is cancelled or archived, never removed.
const UNMADE: Partial<Record<string, Values>> = { hearings: { state: 'cancelled' }, listItems: { archived: true } }

function pick(row: object, fields: readonly string[]): Values {
    return Object.fromEntries(fields.map((field) => [field, (row as Values)[field]]))
}

/** The steps that undo an action, from the rows that it settled. */
export function undoStepsOf(settled: readonly SettledRow[]): UndoStep[] {
    return settled.flatMap(({ entity, before, row }) => {
        if (entity !== 'cases' && entity !== 'hearings' && entity !== 'listItems') return []
        const fields = changedFields(before, row).filter((field) => !KEPT.includes(field))
        const earlier = before ? pick(before, fields) : (UNMADE[entity] ?? {})
        const names = Object.keys(earlier)
        return names.length > 0 ? [{ entity, id: row.id, wrote: pick(row, names), before: earlier }] : []
    })
}

/** An outcome is undone whole or not at all: half of one would lose a date. */
function checkOutcomeStands(hearing: Hearing, step: UndoStep, actionAt: string, rows: Reader): void {
    if (outcomeIsNewer(hearing, actionAt)) throw newerOutcome()
    const undoesResult = 'state' in step.before || 'nextHearingId' in step.before
    if (undoesResult && isRecorded(hearing) && hasLaterOutcome(hearing, rows.hearingsOf(hearing.caseId))) {
        throw laterOutcome()
    }
}

function idsIn(steps: readonly UndoStep[], entity: UndoStep['entity']): string[] {
    return steps.filter((step) => step.entity === entity).map(({ id }) => id)
}

function linksIn(steps: readonly UndoStep[], fields: readonly string[]): (string | null | undefined)[] {
    return steps.flatMap(({ before }) => fields.map((field) => before[field] as string | null | undefined))
}

export const undo = defineOperation({
    name: 'undo',
    summary: 'Undo an action: put back each earlier value where the field still holds what the action wrote',
    method: 'POST',
    path: '/undo',
    input(s) {
        const link = s.id.nullable()
        const fields = {
            cases: s.caseFields.partial(),
            hearings: s.hearingFields
                .extend({ nextHearingId: link, courtId: link, stageId: link, cancelledWithCase: s.z.boolean() })
                .partial(),
            listItems: s.listItemFields.extend({ mergedIntoId: link, mergedOnAdd: s.z.boolean() }).partial(),
        }
        const step = <E extends UndoStep['entity']>(entity: E) =>
            s.z.object({ entity: s.z.literal(entity), id: s.id, wrote: fields[entity], before: fields[entity] })
        const steps = s.z.discriminatedUnion('entity', [step('cases'), step('hearings'), step('listItems')])
        return s.z.object({ steps: s.many(steps, 3 * LIMITS.batch), actionAt: s.instant, updatedAt: s.updatedAt })
    },
    reads: ({ steps }) => ({
        cases: idsIn(steps, 'cases'),
        hearings: idsIn(steps, 'hearings'),
        listsOf: idsIn(steps, 'listItems'),
        clients: linksIn(steps, ['clientId']),
        listItems: linksIn(steps, ['courtId', 'caseTypeId', 'stageId', 'purposeId']),
    }),
    apply: ({ steps, actionAt }, rows, actor) =>
        steps.map((step: UndoStep): Write => {
            const row = named(rows, step.entity, step.id, actor, 'steps')
            if (step.entity === 'hearings') checkOutcomeStands(row as Hearing, step, actionAt, rows)
            const now = pick(row, Object.keys(step.before))
            const intact = Object.keys(now).filter((field) => sameValue(now[field], step.wrote[field]))
            return { entity: step.entity, id: step.id, fields: pick(step.before, intact), mode: 'update' }
        }),
})
