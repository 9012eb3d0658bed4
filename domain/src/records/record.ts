import type { output } from 'zod'
import type { Field } from './fields'

type Parent = 'none' | 'firm' | 'user' | 'case'
type FieldSet = Record<string, Field>

/** One kind of record. Its table, routes, place in the feed, copy on a device, undo and export follow from this. */
export interface RecordKind<Fields extends FieldSet = FieldSet, Of extends Parent = Parent> {
    /** A user's row has `ownerId`. A case's row has `caseId` and the case's owner, and goes wherever the case goes. */
    parent: Of
    /** `caseReaders` are the owner and, while the case is shared, the owner's colleagues. */
    seenBy: 'firm' | 'owner' | 'caseReaders'
    fields: Fields
    /** It has no id of its own, but goes by its parent's. */
    parentsId?: true
    /** The field of a case that names this row. A device loads it with that case. */
    namedByCase?: string
    /** The backend loads these rows for every operation that reads their case. */
    readWithCase?: true
    /** What Undo writes to a row that the action made. Null where Undo leaves the kind alone. */
    unmade: Partial<Record<NoInfer<keyof Fields>, unknown>> | null
    /** The order and filters of `GET /<name>`. `period` is the date that `from` and `to` bound. Null for no route. */
    listed: { orderBy: Names<Fields>; filters?: Names<Fields>; period?: Names<Fields>[number] } | null
}

type Names<Fields> = readonly NoInfer<keyof Fields & string>[]

export function defineRecord<Fields extends FieldSet, Of extends Parent>(
    kind: RecordKind<Fields, Of> & (Of extends 'case' ? { fields: { caseId: Field } } : unknown),
): RecordKind<Fields, Of> {
    return kind
}

interface Stored {
    id: string
    /** The row's number in its firm's change feed; 0 until the backend has it. */
    seq: number
    updatedAt: string
}

interface InFirm extends Stored {
    firmId: string
}

interface Owned extends InFirm {
    /** A user's id. */
    ownerId: string
}

interface Bases {
    none: Stored
    firm: InFirm
    user: Owned
    case: Owned
}

const STORED = ['id', 'seq', 'updatedAt'] as const
const OWNED = [...STORED, 'firmId', 'ownerId'] as const

/** The fields that every row has, before those that its kind declares. */
export const BASE_FIELDS: { [Of in Parent]: readonly (keyof Bases[Of])[] } = {
    none: STORED,
    firm: [...STORED, 'firmId'],
    user: OWNED,
    case: OWNED,
}

export type ValuesOf<Fields extends FieldSet> = { [Name in keyof Fields]: output<ReturnType<Fields[Name]['rule']>> }

export type RowOf<Kind extends { fields: FieldSet; parent: Parent }> = Bases[Kind['parent']] & ValuesOf<Kind['fields']>
