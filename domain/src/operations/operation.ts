import type { ZodObject, ZodType } from 'zod'
import type { Case, Entity, Fields, Hearing, ListItem, ListKind, Member, NewFields, Rows } from '../model'
import { type CasePart, RECORDS } from '../records/table'
import { notFound, notYours, unknownId } from '../refusal'
import type { Precedence } from './precedence'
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
    all(entity: 'members'): readonly Member[]
    /** Only the backend keeps stamps. On a device, its own waiting edits always show. */
    stampsOf?(entity: Entity, id: string): Stamps | undefined
    /** Set while an edit is being settled. */
    precedence?: Precedence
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
    mode: 'create' | 'update' | 'force' | 'clash'
}

export interface Stamped {
    updatedAt: string
    /** What its device had seen, as `witness` gives it. An edit without this is ordered by `updatedAt` alone. */
    seen?: string
    /** Set by `asReceived`: the stamp that the caller gave, or null for none. */
    claimedAt?: string | null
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
    /** What a device adds to the input from the rows that it shows, so that no screen has to. */
    shown?(input: Input, rows: Reader): NoInfer<Partial<Input>>
    reads(input: Input): Reads
    apply(input: Input, rows: Reader, actor: Actor): Write[]
    /** The reply's body, from the rows as they are after the write. Without it the reply is `{}`. */
    reply?(input: Input, rows: Reader, actor: Actor): unknown
    /** Whether it still works once the plan has expired. */
    whenExpired?(input: Input): boolean
    /** Whether it still works for a removed member. */
    whenRemoved?(input: Input): boolean
}

/** Every operation's input also takes `seen`. */
export function defineOperation<Input extends Stamped, Typed>(
    operation: Operation<Input, Typed>,
): Operation<Input, Typed & Pick<Stamped, 'seen'>> {
    type Shape = ZodType<Input, Typed & Pick<Stamped, 'seen'>>
    const input = (s: Shapes): Shape =>
        (operation.input(s) as unknown as ZodObject).safeExtend({ seen: s.seen }) as unknown as Shape
    return { ...operation, input }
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

/** Keeps a date, an ending or notes that the diary does not take. `settle` gives it its id. */
export function clash(given: NewFields<'clashes'>): Write {
    return { ...create('clashes', '', given), mode: 'clash' }
}

/** Colleagues share the lists, and a report is also its reporter's. Any other row is its owner's to change. */
function mayChange(row: Rows[Entity], actor: Actor): boolean {
    return (
        !('ownerId' in row) || row.ownerId === actor.userId || ('reporterId' in row && row.reporterId === actor.userId)
    )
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
