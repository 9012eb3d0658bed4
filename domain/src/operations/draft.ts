import type { AnyRow, Case, Entity, Fields, Hearing, ListItem, ListKind, Member, Rows } from '../model'
import { type CasePart, isCasePart, isOwned, RECORDS } from '../records/table'
import { type Actor, type Reader, type Stamps, target, type Write } from './operation'
import type { Precedence } from './precedence'

export interface Touched {
    entity: Entity
    before: AnyRow | undefined
    row: AnyRow
    stamps: Stamps
}

/** A reader with an operation's writes laid over it, while they are being settled. */
export class Draft implements Reader {
    readonly touched = new Map<string, Touched>()
    /** What gave way, to be stored as clashes. */
    readonly losses: Fields<'clashes'>[] = []
    readonly base: Reader
    readonly actor: Actor
    readonly precedence: Precedence
    private readonly written = new Set<string>()
    private readonly madeParts = new Map<string, AnyRow[]>()

    constructor(base: Reader, actor: Actor, precedence: Precedence) {
        this.base = base
        this.actor = actor
        this.precedence = precedence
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

    all(entity: 'members'): Member[] {
        return this.fresh(entity, this.base.all(entity))
    }

    stampsOf(entity: Entity, id: string): Stamps | undefined {
        return this.base.stampsOf?.(entity, id)
    }

    rowsOf<E extends Entity>(entity: E): { before: Rows[E] | undefined; row: Rows[E] }[] {
        const all = [...this.touched.values()].filter((each) => each.entity === entity)
        return all as unknown as { before: Rows[E] | undefined; row: Rows[E] }[]
    }

    /** The cases whose own rows or hearings were touched. */
    casesTouched(): Case[] {
        const ids = new Set([
            ...this.rowsOf('cases').map(({ row }) => row.id),
            ...this.rowsOf('hearings').map(({ row }) => row.caseId),
        ])
        return [...ids].flatMap((id) => this.get('cases', id) ?? [])
    }

    /** Whether the row was made or a write of this field stood, even one that left its value as it was. */
    wrote(entity: Entity, id: string, field: string): boolean {
        return this.written.has(`${entity}/${id}/${field}`) || !this.base.get(entity, id)
    }

    write(write: Write): void {
        if (write.mode === 'clash') this.losses.push(write.fields as Fields<'clashes'>)
        else if (write.mode === 'create') this.add(write)
        else this.change(write)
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

    private add({ entity, id, fields }: Write): void {
        const { stamp } = this.precedence
        const matter = isCasePart(entity) ? this.get('cases', fields.caseId as string) : undefined
        const owner = isOwned(entity) && { ownerId: matter?.ownerId ?? this.actor.userId }
        const updatedAt = new Date(stamp).toISOString()
        const row = { ...fields, ...owner, id, firmId: this.actor.firmId, seq: 0, updatedAt } as AnyRow
        this.touched.set(`${entity}/${id}`, { entity, before: undefined, row, stamps: { '*': stamp } })
        if (!isCasePart(entity)) return
        const key = `${entity}/${fields.caseId}`
        this.madeParts.set(key, [...(this.madeParts.get(key) ?? []), row])
    }

    private change({ entity, id, fields, mode }: Write): void {
        const { precedence } = this
        const { row, stamps } = this.open(entity, target(this, entity, id, this.actor))
        for (const [field, value] of Object.entries(fields)) {
            if (value === undefined || !(field in RECORDS[entity].fields)) continue
            if (mode === 'update' && precedence.losesTo(entity, id, field)) continue
            // The stamp moves even where the value stays, so that an older edit which arrives later still loses.
            if (!precedence.precedes(precedence.writtenAt(entity, id, field))) stamps[field] = precedence.stamp
            this.written.add(`${entity}/${id}/${field}`)
            Object.assign(row, { [field]: value })
        }
    }

    private fresh<E extends Entity>(entity: E, rows: readonly Rows[E][]): Rows[E][] {
        return rows.map((row) => this.get(entity, row.id) ?? row)
    }
}
