import type { AnyRow, Case, Entity, Hearing, ListItem, ListKind, Rows } from '../model'
import { type CasePart, isCasePart } from '../records/table'
import type { Reader, Stamps } from './operation'

export interface Touched {
    entity: Entity
    before: AnyRow | undefined
    row: AnyRow
    stamps: Stamps
}

/** A reader with an operation's writes laid over it, while they are being settled. */
export class Draft implements Reader {
    readonly touched = new Map<string, Touched>()
    private readonly base: Reader
    private readonly madeParts = new Map<string, AnyRow[]>()

    constructor(base: Reader) {
        this.base = base
    }

    get<E extends Entity>(entity: E, id: string): Rows[E] | undefined {
        return (this.touched.get(`${entity}/${id}`)?.row as Rows[E] | undefined) ?? this.base.get(entity, id)
    }

    partsOf<E extends CasePart>(entity: E, caseId: string): Rows[E][] {
        const made = (this.madeParts.get(`${entity}/${caseId}`) ?? []) as Rows[E][]
        return this.fresh(entity, [...this.base.partsOf(entity, caseId), ...made])
    }

    hearingsOf(caseId: string): Hearing[] {
        return this.partsOf('hearings', caseId)
    }

    listOf(kind: ListKind): ListItem[] {
        const made = this.rowsOf('listItems').filter(({ before, row }) => !before && row.kind === kind)
        return [...this.fresh('listItems', this.base.listOf(kind)), ...made.map(({ row }) => row)]
    }

    casesOfClient(clientId: string): Case[] {
        return this.fresh('cases', this.base.casesOfClient(clientId))
    }

    rowsOf<E extends Entity>(entity: E): { before: Rows[E] | undefined; row: Rows[E] }[] {
        const all = [...this.touched.values()].filter((each) => each.entity === entity)
        return all as unknown as { before: Rows[E] | undefined; row: Rows[E] }[]
    }

    add(entity: Entity, row: AnyRow, stamp: number): void {
        this.touched.set(`${entity}/${row.id}`, { entity, before: undefined, row, stamps: { '*': stamp } })
        if (!isCasePart(entity)) return
        const key = `${entity}/${(row as Rows[CasePart]).caseId}`
        this.madeParts.set(key, [...(this.madeParts.get(key) ?? []), row])
    }

    /** A copy of an existing row that may be changed in place. */
    open(entity: Entity, row: AnyRow): Touched {
        const key = `${entity}/${row.id}`
        const touched = this.touched.get(key) ?? {
            entity,
            before: row,
            row: { ...row },
            stamps: { ...this.base.stampsOf?.(entity, row.id) },
        }
        this.touched.set(key, touched)
        return touched
    }

    private fresh<E extends Entity>(entity: E, rows: readonly Rows[E][]): Rows[E][] {
        return rows.map((row) => this.get(entity, row.id) ?? row)
    }
}
