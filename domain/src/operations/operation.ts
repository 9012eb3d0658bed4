import type { ZodType } from 'zod'
import type { Case, Entity, Fields, Hearing, ListItem, ListKind, NewFields, Rows } from '../model'
import { type CasePart, RECORDS } from '../records/table'
import { notFound, notYours, unknownId } from '../refusal'
import type { Shapes } from './shapes'

/** When each field of a row was last written, in milliseconds. `*` covers the fields not named. */
export type Stamps = Record<string, number>

export function writtenAt(stamps: Stamps | undefined, field: string): number {
    return stamps?.[field] ?? stamps?.['*'] ?? 0
}

/** The rows that the actor may see, deleted ones included: the local copy, or what the backend loaded for `Reads`. */
export interface Reader {
    get<E extends Entity>(entity: E, id: string): Rows[E] | undefined
    partsOf<E extends CasePart>(entity: E, caseId: string): readonly Rows[E][]
    hearingsOf(caseId: string): readonly Hearing[]
    /** Every item of a list, archived and merged ones too, in no order. */
    listOf(kind: ListKind): readonly ListItem[]
    casesOfClient(clientId: string): readonly Case[]
    /** Only the backend keeps stamps. On a device, its own waiting edits always show. */
    stampsOf?(entity: Entity, id: string): Stamps | undefined
}

type Ids = readonly (string | null | undefined)[]

/** What the backend loads, by id. A case's row brings its case, and a case the kinds that are `readWithCase`. */
export interface Reads extends Partial<Record<Exclude<Entity, 'settings'>, Ids>> {
    /** Whole lists, by kind or by one of their items. */
    lists?: readonly ListKind[]
    listsOf?: Ids
    casesOfClients?: Ids
    /** Members, by their users' ids. */
    users?: Ids
    /** The actor's own. */
    settings?: boolean
}

export interface Actor {
    userId: string
    firmId: string
    /** When the operation is applied: on the backend, its receipt. */
    now: string
}

export interface Write {
    entity: Entity
    id: string
    /** Undefined values are left out. */
    fields: Record<string, unknown>
    /** `force` skips the stamp check, for an operation that has settled the conflict itself. */
    mode: 'create' | 'update' | 'force'
}

export interface Stamped {
    updatedAt: string
}

/** One edit, written once: the device applies it at once, and the backend applies it in a transaction. */
export interface Operation<Input extends Stamped = Stamped, Typed = unknown> {
    /** Stored in edit queues, so it never changes. */
    name: string
    summary: string
    method: 'POST' | 'PATCH' | 'DELETE'
    /** Under `/api`. Its parameters are fields of the input. */
    path: string
    /** Takes the shapes as an argument, so that applying a stored operation does not load zod. */
    input(shapes: Shapes): ZodType<Input, Typed>
    reads(input: Input): Reads
    apply(input: Input, rows: Reader, actor: Actor): Write[]
    /** The reply's body, from the rows as they are after the write. Without it the reply is `{}`. */
    reply?(input: Input, rows: Reader, actor: Actor): unknown
    /** Whether it still works once the plan has expired. */
    whenExpired?(input: Input): boolean
    /** Whether it still works for a removed member. */
    whenRemoved?(input: Input): boolean
}

export function defineOperation<Input extends Stamped, Typed>(
    operation: Operation<Input, Typed>,
): Operation<Input, Typed> {
    return operation
}

/** A new row. Fields left out get their defaults, and whatever the kind does not declare is dropped. */
export function create<E extends Entity>(entity: E, id: string, given: NewFields<E>): Write {
    const declared = RECORDS[entity].fields
    const fields: Write['fields'] = {}
    for (const name in declared) fields[name] = (given as Write['fields'])[name] ?? declared[name]?.initial
    return { entity, id, fields, mode: 'create' }
}

export function update<E extends Entity>(entity: E, id: string, fields: Partial<Fields<E>>): Write {
    return { entity, id, fields, mode: 'update' }
}

export function force<E extends Entity>(entity: E, id: string, fields: Partial<Fields<E>>): Write {
    return { entity, id, fields, mode: 'force' }
}

/** Colleagues share the lists. Any other row is its owner's to change. */
function mayChange(row: Rows[Entity], actor: Actor): boolean {
    return !('ownerId' in row) || row.ownerId === actor.userId
}

/** The row that the path names: 404 if unseen, 403 if someone else's. */
export function target<E extends Entity>(rows: Reader, entity: E, id: string, actor: Actor): Rows[E] {
    const row = rows.get(entity, id)
    if (!row) throw notFound()
    if (!mayChange(row, actor)) throw notYours()
    return row
}

/** A row that a field of the body names: 422 unless the actor may use it. */
export function named<E extends Entity>(rows: Reader, entity: E, id: string, actor: Actor, field: string): Rows[E] {
    const row = rows.get(entity, id)
    if (!row || !mayChange(row, actor)) throw unknownId(field)
    return row
}

/** Whether the actor has made this row already, which makes a repeated create harmless. */
export function alreadyMade(rows: Reader, entity: Entity, id: string, actor: Actor): boolean {
    return rows.get(entity, id) !== undefined && Boolean(named(rows, entity, id, actor, 'id'))
}
