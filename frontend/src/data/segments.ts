import type { Change, RowChange } from '@advocate-diary/domain/wire'
import type { TextStore } from './host'

const PREFIX = 'rows/'
const ROWS_PER_SEGMENT = 1_000

/** Batches of rows, each written under a new key. */
export class Segments {
    private readonly store: TextStore
    private readonly newId: () => string

    constructor(store: TextStore, newId: () => string) {
        this.store = store
        this.newId = newId
    }

    /** Rejects if the segment is missing or damaged. */
    async read(key: string): Promise<RowChange[]> {
        const changes: unknown = JSON.parse((await this.store.get(key)) ?? '')
        if (!Array.isArray(changes)) throw new Error('A stored segment is damaged.')
        return changes
    }

    async write(changes: readonly Change[]): Promise<string[]> {
        const rows = changes.filter((change) => 'row' in change)
        const keys: string[] = []
        for (let start = 0; start < rows.length; start += ROWS_PER_SEGMENT) {
            const key = PREFIX + this.newId()
            await this.store.set(key, JSON.stringify(rows.slice(start, start + ROWS_PER_SEGMENT)))
            keys.push(key)
        }
        return keys
    }

    /** These segments, with new ones in place of those that held a removed row or a part of a removed case. */
    async without(keys: readonly string[], ids: ReadonlySet<string>): Promise<string[]> {
        const kept: string[] = []
        for (const key of keys) {
            const rest = await this.restOf(key, ids)
            kept.push(...(rest ? await this.write(rest) : [key]))
        }
        return kept
    }

    /** As `without`, for a store with no room for a second copy. A crash midway costs the segment, and so a fresh load. */
    async strikeOut(keys: readonly string[], ids: ReadonlySet<string>): Promise<void> {
        for (const key of keys) {
            const rest = await this.restOf(key, ids)
            if (!rest) continue
            await this.store.remove([key])
            await this.store.set(key, JSON.stringify(rest))
        }
    }

    /** Deletes every other segment, those that a crash left behind too. */
    async keepOnly(keys: readonly string[]): Promise<void> {
        const wanted = new Set(keys)
        await this.store.remove((await this.store.keys(PREFIX)).filter((key) => !wanted.has(key)))
    }

    /** Undefined where the segment holds nothing of these ids. */
    private async restOf(key: string, ids: ReadonlySet<string>): Promise<RowChange[] | undefined> {
        const rows = await this.read(key)
        const rest = rows.filter(({ row }) => !ids.has(row.id) && !('caseId' in row && ids.has(row.caseId)))
        return rest.length < rows.length ? rest : undefined
    }
}
