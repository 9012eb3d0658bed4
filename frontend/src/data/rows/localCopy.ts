import type { AnyRow, Entity, Member, Rows } from '@advocate-diary/domain/model'
import type { Actor } from '@advocate-diary/domain/operations/operation'
import { type SettledRow, settle } from '@advocate-diary/domain/operations/settle'
import { CASE_PARTS, ENTITIES } from '@advocate-diary/domain/records/table'
import type { Change, RowChange } from '@advocate-diary/domain/wire'
import { type Edit, operationOf } from '../edits/editQueue'
import { Tables } from './tables'

interface Covered {
    entity: Entity
    id: string
    /** The backend's row under the device's own; undefined where the backend has none yet. */
    row: AnyRow | undefined
}

/** The backend's rows with the device's queued edits applied on top. */
export class LocalCopy {
    readonly tables = new Tables()
    readonly owner: Omit<Actor, 'now'>
    private readonly covered = new Map<string, Covered>()
    private readonly editsToShow: () => readonly Edit[]
    private edits: readonly Edit[] = []

    constructor(owner: Omit<Actor, 'now'>, editsToShow: () => readonly Edit[]) {
        this.owner = owner
        this.editsToShow = editsToShow
    }

    get ownMember(): Member | undefined {
        return this.tables.all('members').find(({ userId }) => userId === this.owner.userId)
    }

    /** How many rows the edits change. */
    get editedCount(): number {
        return this.covered.size
    }

    /** What an edit would write. Throws a `Refusal` if it cannot be done. */
    private preview(edit: Pick<Edit, 'name' | 'input'>): SettledRow[] {
        const actor = { ...this.owner, now: edit.input.updatedAt }
        return settle(operationOf(edit), edit.input, this.tables, actor).rows.filter(({ changed }) => changed)
    }

    /** Takes in the backend's changes, under the edits. `afresh` drops every earlier row first. */
    receive(changes: readonly Change[], afresh = false): void {
        if (changes.length === 0 && !afresh) return
        this.uncover()
        if (afresh) this.tables.clear()
        for (const change of changes) {
            if ('row' in change) this.tables.putIfNewer(change.entity, change.row)
            else this.drop(change.entity, change.id)
        }
        this.edits = this.editsToShow()
        this.cover(this.edits)
    }

    /** Shows the edits as they now are. Where they only add to those shown, the earlier ones are not applied again. */
    showEdits(): void {
        const edits = this.editsToShow()
        if (edits === this.edits) return
        const extended = this.edits.every(
            ({ id, input }, at) => id === edits[at]?.id && input.updatedAt === edits[at].input.updatedAt,
        )
        if (!extended) this.uncover()
        this.cover(extended ? edits.slice(this.edits.length) : edits)
        this.edits = edits
    }

    /** The cases that the edits touch, with their clients, and other rows by their own ids. */
    get editedIds(): Set<unknown> {
        const withClient = (id: string): unknown[] => [id, this.backendRow('cases', id)?.clientId]
        return new Set(this.edits.flatMap(({ subjects, input }) => [...subjects.flatMap(withClient), input.clientId]))
    }

    /** The row without the edits. */
    backendRow<E extends Entity>(entity: E, id: string): Rows[E] | undefined {
        const covered = this.covered.size > 0 ? this.covered.get(`${entity}/${id}`) : undefined
        return covered ? (covered.row as Rows[E] | undefined) : this.tables.get(entity, id)
    }

    /** The backend's rows alone, as they are stored. */
    backendRows(): RowChange[] {
        return ENTITIES.flatMap((entity) =>
            this.tables.all(entity).flatMap(({ id }) => {
                const row = this.backendRow(entity, id)
                return row ? ({ entity, row } as RowChange) : []
            }),
        )
    }

    /** Whether this is a colleague's row that is no longer here. */
    isWithdrawn({ entity, row }: RowChange): boolean {
        return 'ownerId' in row && row.ownerId !== this.owner.userId && !this.tables.get(entity, row.id)
    }

    private cover(edits: readonly Edit[]): void {
        for (const edit of edits) {
            try {
                for (const { entity, before, row } of this.preview(edit)) {
                    const key = `${entity}/${row.id}`
                    if (!this.covered.has(key)) this.covered.set(key, { entity, id: row.id, row: before })
                    this.tables.put(entity, row.id, row)
                }
            } catch {
                // The backend has the last word on an edit that no longer fits, or that another version wrote.
            }
        }
    }

    private uncover(): void {
        for (const { entity, id, row } of this.covered.values()) this.tables.put(entity, id, row)
        this.covered.clear()
    }

    private drop(entity: Entity, id: string): void {
        this.tables.put(entity, id, undefined)
        if (entity !== 'cases') return
        for (const part of CASE_PARTS) {
            for (const row of [...this.tables.partsOf(part, id)]) this.tables.put(part, row.id, undefined)
        }
    }
}
