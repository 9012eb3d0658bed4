import type { core, ZodType } from 'zod'
import { hasLaterOutcome, isRecorded } from '../caseRules'
import { LIMITS } from '../limits'
import type { Entity, Hearing } from '../model'
import { ENTITIES, LIST_LINKS, RECORDS } from '../records/table'
import { laterOutcome, newerOutcome, outcomeIsNewer } from './hearings/nextHearing'
import { defineOperation, named, type Reader, type Write } from './operation'
import { changedFields, type SettledRow, sameValue } from './settle'

type Values = Record<string, unknown>

export interface UndoStep {
    entity: Entity
    id: string
    wrote: Values
    before: Values
}

const UNDOABLE = ENTITIES.filter((entity) => RECORDS[entity].unmade)
const PUT_BACK = ['typed', 'managed'] as const

function pick(row: object, fields: readonly string[]): Values {
    return Object.fromEntries(fields.map((field) => [field, (row as Values)[field]]))
}

/** The steps that undo an action, from the rows that it settled. */
export function undoStepsOf(settled: readonly SettledRow[]): UndoStep[] {
    return settled.flatMap(({ entity, before, row }) => {
        const { unmade, fields } = RECORDS[entity]
        if (!unmade) return []
        const isPutBack = (name: string): boolean => PUT_BACK.some((source) => source === fields[name]?.source)
        const earlier = before ? pick(before, changedFields(before, row).filter(isPutBack)) : unmade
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

function linksIn(steps: readonly UndoStep[], fieldsOf: (entity: Entity) => string[]): (string | null | undefined)[] {
    return steps.flatMap(({ entity, before }) => fieldsOf(entity).map((name) => before[name] as string | null))
}

export const undo = defineOperation({
    name: 'undo',
    summary: 'Undo an action: put back each earlier value where the field still holds what the action wrote',
    method: 'POST',
    path: '/undo',
    input(s) {
        const step = (entity: Entity): ZodType<UndoStep, UndoStep> & core.$ZodTypeDiscriminable => {
            const values = s.z.object(s.fieldsOf(entity, PUT_BACK).shape as core.$ZodShape).partial()
            return s.z.object({ entity: s.z.literal(entity), id: s.id, wrote: values, before: values })
        }
        const steps = s.z.discriminatedUnion('entity', UNDOABLE.map(step) as [ReturnType<typeof step>])
        return s.z.object({ steps: s.many(steps, 3 * LIMITS.batch), actionAt: s.instant, updatedAt: s.updatedAt })
    },
    reads: ({ steps }) => ({
        ...Object.fromEntries(UNDOABLE.map((entity) => [entity, idsIn(steps, entity)])),
        listsOf: idsIn(steps, 'listItems'),
        clients: [...idsIn(steps, 'clients'), ...linksIn(steps, () => ['clientId'])],
        listItems: linksIn(steps, (entity) => LIST_LINKS[entity].map(([name]) => name)),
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
