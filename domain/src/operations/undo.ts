import type { core, ZodType } from 'zod'
import { hasLaterOutcome, isRecorded, isScheduled } from '../caseRules'
import { LIMITS } from '../limits'
import type { AnyRow, Entity, Hearing } from '../model'
import { COURT_LISTS } from '../records/listKinds'
import { ENTITIES, LIST_LINKS, RECORDS } from '../records/table'
import { reached } from './hearings/reached'
import { laterOutcome, newerOutcome, outcomeIsNewer } from './hearings/rivalOutcomes'
import { defineOperation, force, named, type Reader, update, type Write } from './operation'
import { type Precedence, precedenceOf } from './precedence'
import { changedFields, type SettledRow, sameValue } from './settle'
import type { Shapes } from './shapes'

type Values = Record<string, unknown>

export interface UndoStep {
    entity: Entity
    id: string
    wrote: Values
    before: Values
}

interface Undoing {
    /** The ids of the hearings that the steps reach. */
    undone: ReadonlySet<string>
    rows: Reader
    precedence: Precedence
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

function idsIn(steps: readonly UndoStep[], entity: UndoStep['entity']): string[] {
    return steps.filter((step) => step.entity === entity).map(({ id }) => id)
}

function linksIn(steps: readonly UndoStep[], fieldsOf: (entity: Entity) => string[]): (string | null | undefined)[] {
    return steps.flatMap(({ entity, before }) => fieldsOf(entity).map((name) => before[name] as string | null))
}

export function undoStepsShape(s: Shapes): ZodType<UndoStep[], UndoStep[]> {
    const step = (entity: Entity): ZodType<UndoStep, UndoStep> & core.$ZodTypeDiscriminable => {
        const values = s.z.object(s.fieldsOf(entity, PUT_BACK).shape as core.$ZodShape).partial()
        return s.z.object({ entity: s.z.literal(entity), id: s.id, wrote: values, before: values })
    }
    return s.many(s.z.discriminatedUnion('entity', UNDOABLE.map(step) as [ReturnType<typeof step>]), 3 * LIMITS.batch)
}

/** The earlier values of the fields that still hold what the action wrote. */
export function intactIn(row: AnyRow, { before, wrote }: UndoStep): Values {
    const now = pick(row, Object.keys(before))
    return pick(
        before,
        Object.keys(now).filter((field) => sameValue(now[field], wrote[field])),
    )
}

/** An outcome is undone whole or not at all: half of one would lose a date. */
function checkOutcomeStands(hearing: Hearing, step: UndoStep, rows: Reader): void {
    const parts = ['state', 'ending', 'nextHearingId'].filter((field) => field in step.before)
    if (parts.length === 0 || !isRecorded(hearing)) return
    if (hasLaterOutcome(hearing, rows.hearingsOf(hearing.caseId))) throw laterOutcome()
    const intact = intactIn(hearing, step)
    if (parts.some((field) => field !== 'nextHearingId' && !(field in intact))) throw newerOutcome()
}

/** Whether an action that is not being undone has also given the case this hearing. */
function isGivenAgain({ id, caseId }: Hearing, step: UndoStep, { undone, rows, precedence }: Undoing): boolean {
    const others = rows.hearingsOf(caseId).filter((one) => !undone.has(one.id))
    // Hiding it releases the hearings that joined it, but cancelling it does not.
    if (step.before.hidden) return others.some(({ nextHearingId }) => nextHearingId === id)
    return !precedence.informed && others.some(({ joinedToId }) => joinedToId === id)
}

/** When a move is undone, a hearing that has joined it on the new day stays there. */
function leaveJoined(moved: Hearing, { undone, rows }: Undoing): Write[] {
    if (!isScheduled(moved) || moved.movedFrom.includes(moved.date)) return []
    return rows
        .hearingsOf(moved.caseId)
        .filter(({ id, joinedToId, date }) => joinedToId === moved.id && date === moved.date && !undone.has(id))
        .map(({ id }) => force('hearings', id, { state: 'scheduled' }))
}

function undoHearing(made: Hearing, step: UndoStep, undoing: Undoing): Write[] {
    const { rows, precedence } = undoing
    if (step.before.state === 'cancelled') {
        // Undoing the second of two joined hearings leaves the first.
        if (made.joinedToId) return [force('hearings', made.id, { joinedToId: null })]
        if (isGivenAgain(made, step, undoing)) return []
    }
    const ownMove = 'joinedToId' in step.before || step.wrote.date === made.date
    const hearing = ownMove ? made : reached(made, rows)
    checkOutcomeStands(hearing, step, rows)
    const fields = intactIn(hearing, step)
    // A caller that puts back only the next hearing means the ending to go with it.
    if (!precedence.informed && 'nextHearingId' in fields) fields.ending ??= fields.nextHearingId ? 'nextDate' : null
    return [update('hearings', hearing.id, fields), ...('date' in fields ? leaveJoined(hearing, undoing) : [])]
}

export const undo = defineOperation({
    name: 'undo',
    summary: 'Undo an action: put back each earlier value where the field still holds what the action wrote',
    method: 'POST',
    path: '/undo',
    input: (s) => s.z.object({ steps: undoStepsShape(s), actionAt: s.instant, updatedAt: s.updatedAt }),
    reads: ({ steps }) => ({
        ...Object.fromEntries(UNDOABLE.map((entity) => [entity, idsIn(steps, entity)])),
        lists: steps.some(({ entity }) => entity === 'listItems') ? COURT_LISTS : [],
        listsOf: idsIn(steps, 'listItems'),
        clients: [...idsIn(steps, 'clients'), ...linksIn(steps, () => ['clientId'])],
        listItems: linksIn(steps, (entity) => LIST_LINKS[entity].map(([name]) => name)),
        users: linksIn(steps, () => ['attendingId']),
    }),
    apply({ steps, actionAt, updatedAt }, rows, actor) {
        const precedence = precedenceOf(rows, updatedAt)
        const undone = new Set(
            idsIn(steps, 'hearings').flatMap((id) => [id, rows.get('hearings', id)?.joinedToId ?? id]),
        )
        return steps.flatMap((step): Write[] => {
            const row = named(rows, step.entity, step.id, actor, 'steps')
            if (step.entity !== 'hearings') return [update(step.entity, step.id, intactIn(row, step))]
            if (outcomeIsNewer(row as Hearing, precedence, Date.parse(actionAt))) throw newerOutcome()
            return undoHearing(row as Hearing, step, { undone, rows, precedence })
        })
    },
})
