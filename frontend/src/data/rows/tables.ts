import type { AnyRow, Case, Entity, Hearing, ListItem, ListKind, Rows } from '@advocate-diary/domain/model'
import type { Reader } from '@advocate-diary/domain/operations/operation'
import { type CasePart, ENTITIES } from '@advocate-diary/domain/records/table'

const NONE: readonly never[] = []

/** The rows of one entity, grouped by one field. */
class Grouping {
    private readonly groups = new Map<string, AnyRow[]>()
    /** Rows taken out of a group when it is next read, so that changing all of a long list is one pass over it. */
    private readonly leaving = new Map<AnyRow[], Set<AnyRow>>()
    private readonly field: string

    constructor(field: string, rows: Map<string, AnyRow>) {
        this.field = field
        rows.forEach((row) => void this.groupOf(row)?.push(row))
    }

    get(key: string): readonly AnyRow[] {
        const group = this.groups.get(key)
        const leaving = group && this.leaving.get(group)
        if (group && leaving) {
            let kept = 0
            for (const row of group) if (!leaving.has(row)) group[kept++] = row
            group.length = kept
            this.leaving.delete(group)
        }
        return group ?? NONE
    }

    swap(old: AnyRow | undefined, row: AnyRow | undefined): void {
        const from = old && this.groupOf(old)
        if (from) this.leaving.set(from, (this.leaving.get(from) ?? new Set<AnyRow>()).add(old))
        const to = row && this.groupOf(row)
        if (to && !this.leaving.get(to)?.delete(row)) to.push(row)
    }

    private groupOf(row: AnyRow): AnyRow[] | undefined {
        const key = row[this.field as keyof AnyRow] as string
        // Only scheduled hearings are looked up by state: the other groups would be as large as the history.
        if (this.field === 'state' && key !== 'scheduled') return undefined
        let group = this.groups.get(key)
        if (!group) {
            group = []
            this.groups.set(key, group)
        }
        return group
    }
}

interface Table {
    rows: Map<string, AnyRow>
    /** Each is made when it is first read. */
    groupings: Map<string, Grouping>
    version: number
}

/** Rows in memory, with their indexes. A row is never changed in place; the arrays returned are, so copy to sort. */
export class Tables implements Reader {
    private readonly tables = {} as Record<Entity, Table>

    constructor() {
        for (const entity of ENTITIES) this.empty(entity, 0)
    }

    get<E extends Entity>(entity: E, id: string): Rows[E] | undefined {
        return this.tables[entity].rows.get(id) as Rows[E] | undefined
    }

    /** Every row, deleted ones included. */
    all<E extends Entity>(entity: E): Rows[E][] {
        return [...this.tables[entity].rows.values()] as Rows[E][]
    }

    rowsWith<E extends Entity>(entity: E, field: string, key: string): readonly Rows[E][] {
        const { rows, groupings } = this.tables[entity]
        if (!groupings.has(field)) groupings.set(field, new Grouping(field, rows))
        return groupings.get(field)?.get(key) as readonly Rows[E][]
    }

    partsOf<E extends CasePart>(entity: E, caseId: string): readonly Rows[E][] {
        return this.rowsWith(entity, 'caseId', caseId)
    }

    hearingsOf(caseId: string): readonly Hearing[] {
        return this.partsOf('hearings', caseId)
    }

    /** Cancelled hearings and those of deleted cases included. */
    hearingsOn(date: string): readonly Hearing[] {
        return this.rowsWith('hearings', 'date', date)
    }

    /** Those of deleted cases included. */
    scheduledHearings(): readonly Hearing[] {
        return this.rowsWith('hearings', 'state', 'scheduled')
    }

    listOf(kind: ListKind): readonly ListItem[] {
        return this.rowsWith('listItems', 'kind', kind)
    }

    casesOfClient(clientId: string): Case[] {
        return this.all('cases').filter((matter) => matter.clientId === clientId)
    }

    /** A number that grows whenever a row of these entities changes. */
    version(entities: readonly Entity[] = ENTITIES): number {
        return entities.reduce((sum, entity) => sum + this.tables[entity].version, 0)
    }

    /** Stores a row, or with undefined drops it. */
    put(entity: Entity, id: string, row: AnyRow | undefined): void {
        const table = this.tables[entity]
        replace(table, id, table.rows.get(id), row)
    }

    /** Stores a row of the backend's, unless a later version of it is here. */
    putIfNewer(entity: Entity, row: AnyRow): void {
        const table = this.tables[entity]
        const old = table.rows.get(row.id)
        if (!old || row.seq >= old.seq) replace(table, row.id, old, row)
    }

    clear(): void {
        for (const entity of ENTITIES) this.empty(entity, this.tables[entity].version + 1)
    }

    private empty(entity: Entity, version: number): void {
        this.tables[entity] = { rows: new Map(), groupings: new Map(), version }
    }
}

function replace(table: Table, id: string, old: AnyRow | undefined, row: AnyRow | undefined): void {
    if (row) table.rows.set(id, row)
    else table.rows.delete(id)
    if (table.groupings.size > 0) for (const grouping of table.groupings.values()) grouping.swap(old, row)
    table.version++
}

/** What screens may do with the local copy. */
export type DiaryRows = Omit<Tables, 'put' | 'putIfNewer' | 'clear'>
