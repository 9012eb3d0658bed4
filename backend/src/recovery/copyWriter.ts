import type { SettledRow } from '@advocate-diary/domain/operations/settle'
import { Refusal } from '@advocate-diary/domain/refusal'
import type { PutBackResult } from '@advocate-diary/domain/wire'
import type { Commit } from '../store/commitRequest'
import { type Arrival, joinLists } from '../store/joinLists'
import type { LoadedRows } from '../store/loadedRows'
import type { Copy } from './copies'
import { attempt, settleCopies } from './settleCopies'
import { endStrayAttending, keepUnshared } from './sharing'

/** A case, and then its parts from the latest back, as each hearing points at its next. */
function byDependence(a: Copy, b: Copy): number {
    const rank = ({ entity, fields }: Copy): string => (entity === 'cases' ? 'z' : String(fields.date ?? ''))
    return rank(a) < rank(b) ? 1 : -1
}

/** Stores copies over the loaded rows, and counts those that it takes and refuses. */
export class CopyWriter {
    readonly result: Omit<PutBackResult, 'cursor'> = { stored: 0, refused: [] }
    private readonly commit: Commit
    private readonly rows: LoadedRows

    constructor(commit: Commit, rows: LoadedRows) {
        this.commit = commit
        this.rows = rows
    }

    refuse({ index }: Pick<Copy, 'index'>, message: string): void {
        this.result.refused.push({ index, message })
    }

    /** Where labels have been taken since the restore, new items join their holders, and a change that clashes is left. */
    async storeLists(copies: readonly Copy[]): Promise<void> {
        const { rows, commit } = this
        if (!(await this.storeWhole(copies))) return
        const changes = copies.filter(({ id }) => rows.get('listItems', id))
        const additions = copies.filter(({ id }) => !rows.get('listItems', id))
        const clashing: Copy[] = []
        for (const copy of changes) if (await this.storeWhole([copy])) clashing.push(copy)
        const items = additions.map(({ id, fields }) => ({ ...fields, id }) as Arrival)
        const joined = attempt(() => joinLists(items, rows, commit.actor))
        if (joined instanceof Refusal) for (const copy of additions) this.refuse(copy, joined.message)
        else await this.store(additions, joined)
        for (const copy of clashing) await this.storeWhole([copy])
    }

    /** A group that does not hold together is stored row by row, so that one bad row costs no others. */
    async storeGroups(groups: readonly Copy[][]): Promise<void> {
        const tried = groups.map((copies) => ({ copies, settled: this.settle(copies) }))
        const whole = tried.flatMap(({ copies, settled }) => (settled instanceof Refusal ? [] : { copies, settled }))
        await this.store(
            whole.flatMap(({ copies }) => copies),
            whole.flatMap(({ settled }) => settled),
        )
        for (const { copies } of tried.filter(({ settled }) => settled instanceof Refusal)) {
            for (const copy of copies.sort(byDependence)) {
                const refusal = await this.storeWhole([copy])
                if (refusal) this.refuse(copy, refusal.message)
            }
        }
    }

    private settle(copies: readonly Copy[]): SettledRow[] | Refusal {
        return attempt(() => settleCopies(copies, this.rows, this.commit.actor))
    }

    /** Stores all of the copies, or gives the reason for storing none. */
    private async storeWhole(copies: readonly Copy[]): Promise<Refusal | undefined> {
        const settled = this.settle(copies)
        if (settled instanceof Refusal) return settled
        await this.store(copies, settled)
        return undefined
    }

    private async store(copies: readonly Copy[], settled: readonly SettledRow[]): Promise<void> {
        if (settled.length === 0) return
        const { ledger, requireRights } = this.commit
        requireRights()
        const keys = new Set(copies.map(({ entity, id }) => `${entity}/${id}`))
        const isCopy = ({ entity, row }: SettledRow): boolean => keys.has(`${entity}/${row.id}`)
        await keepUnshared(this.commit, settled)
        await endStrayAttending(this.commit, settled, this.rows)
        await ledger.storeCopies(settled.filter(isCopy))
        await ledger.store(settled.filter((each) => !isCopy(each)))
        for (const each of settled) this.rows.put(each)
        this.result.stored += copies.length
    }
}
