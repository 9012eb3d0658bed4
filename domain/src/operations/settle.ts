import { derivedFields } from '../caseRules'
import type { AnyRow } from '../model'
import { isCasePart, isOwned } from '../records/table'
import { Draft, type Touched } from './draft'
import { checkIntegrity } from './integrity'
import {
    type Actor,
    force,
    type Operation,
    type Reader,
    type Stamped,
    target,
    type Write,
    writtenAt,
} from './operation'

export interface SettledRow extends Touched {
    /** False where only stamps moved: the backend stores those, but the feed has nothing new to say. */
    changed: boolean
}

export interface Settlement {
    rows: SettledRow[]
    /** The rows as they are afterwards, for the reply. */
    after: Reader
}

export function sameValue(a: unknown, b: unknown): boolean {
    return a === b || (Array.isArray(a) && JSON.stringify(a) === JSON.stringify(b))
}

/** The names of the fields in which a row differs from its earlier self. */
export function changedFields(before: AnyRow | undefined, row: AnyRow): string[] {
    const earlier = (before ?? {}) as Record<string, unknown>
    return Object.entries(row).flatMap(([field, value]) => (sameValue(earlier[field], value) ? [] : field))
}

function applyWrite(draft: Draft, { entity, id, fields, mode }: Write, stamp: number, actor: Actor): void {
    if (mode === 'create') {
        const matter = isCasePart(entity) ? draft.get('cases', fields.caseId as string) : undefined
        const owner = isOwned(entity) && { ownerId: matter?.ownerId ?? actor.userId }
        const updatedAt = new Date(stamp).toISOString()
        draft.add(entity, { ...fields, ...owner, id, firmId: actor.firmId, seq: 0, updatedAt } as AnyRow, stamp)
        return
    }
    const { row, stamps } = draft.open(entity, target(draft, entity, id, actor))
    for (const [field, value] of Object.entries(fields)) {
        const written = writtenAt(stamps, field)
        if (value === undefined || (mode === 'update' && written > stamp)) continue
        // The stamp moves even where the value stays, so that an older edit which arrives later still loses.
        stamps[field] = Math.max(written, stamp)
        Object.assign(row, { [field]: value })
    }
}

/** Linking a client that another device deleted brings the client back. */
function restoreLinkedClients(draft: Draft, stamp: number, actor: Actor): void {
    for (const { before, row } of draft.rowsOf('cases')) {
        if (row.clientId && row.clientId !== before?.clientId && draft.get('clients', row.clientId)?.deletedAt) {
            applyWrite(draft, force('clients', row.clientId, { deletedAt: null }), stamp, actor)
        }
    }
}

function deriveCases(draft: Draft): void {
    const ids = new Set([
        ...draft.rowsOf('cases').map(({ row }) => row.id),
        ...draft.rowsOf('hearings').map(({ row }) => row.caseId),
    ])
    for (const id of ids) {
        const matter = draft.get('cases', id)
        if (!matter) continue
        const derived = derivedFields(matter, draft.hearingsOf(id))
        if (derived.incomplete !== matter.incomplete || derived.activeUntil !== matter.activeUntil) {
            Object.assign(draft.open('cases', matter).row, derived)
        }
    }
}

/** Turns writes into whole rows: the last stamp wins each field, links are checked, and derived fields follow. */
export function settleWrites(writes: readonly Write[], updatedAt: string, rows: Reader, actor: Actor): Settlement {
    const stamp = Date.parse(updatedAt)
    const draft = new Draft(rows)
    for (const write of writes) applyWrite(draft, write, stamp, actor)
    checkIntegrity(draft, actor)
    restoreLinkedClients(draft, stamp, actor)
    deriveCases(draft)
    const settled = [...draft.touched.values()].map((touched) => {
        const { before, row } = touched
        const changed = changedFields(before, row).length > 0
        if (changed && stamp > Date.parse(row.updatedAt)) row.updatedAt = new Date(stamp).toISOString()
        return { ...touched, changed }
    })
    return { rows: settled, after: draft }
}

/** Runs an operation against `rows` without changing them. Throws a `Refusal` if it cannot be done. */
export function settle<Input extends Stamped>(
    operation: Operation<Input>,
    input: Input,
    rows: Reader,
    actor: Actor,
): Settlement {
    return settleWrites(operation.apply(input, rows, actor), input.updatedAt, rows, actor)
}
