import type { RowChange } from '@advocate-diary/domain/wire'
import type { TextStore } from '../host'
import { segmentRows, segmentText } from './columns'

const PREFIX = 'rows/'
const READ_LAST = `${PREFIX}last-`
const ROWS_PER_SEGMENT = 1_000

export type RowTest = (change: RowChange) => boolean

function versionOf({ entity, row }: RowChange): string {
    return `${entity}/${row.id}/${row.seq}/${row.updatedAt}`
}

export function isReadLast(key: string): boolean {
    return key.startsWith(READ_LAST)
}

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
        return segmentRows((await this.store.get(key)) ?? '')
    }

    async write(rows: readonly RowChange[], prefix = PREFIX): Promise<string[]> {
        const keys: string[] = []
        for (let start = 0; start < rows.length; start += ROWS_PER_SEGMENT) {
            const key = prefix + this.newId()
            await this.store.set(key, segmentText(rows.slice(start, start + ROWS_PER_SEGMENT)))
            keys.push(key)
        }
        return keys
    }

    /** Puts the rows that a start can do without for a moment into segments of their own. */
    async writeApart(rows: readonly RowChange[], canWait: RowTest): Promise<string[]> {
        const first = await this.write(rows.filter((change) => !canWait(change)))
        return [...first, ...(await this.write(rows.filter(canWait), READ_LAST))]
    }

    /** Those of the rows that these segments do not hold in the same version. */
    async lacking(keys: readonly string[], rows: readonly RowChange[]): Promise<RowChange[]> {
        const sought = new Map(rows.map((change) => [versionOf(change), change]))
        for (const key of keys) {
            if (sought.size === 0) break
            for (const change of await this.read(key)) sought.delete(versionOf(change))
        }
        return [...sought.values()]
    }

    /** These segments, with new ones in place of those that held a row that has gone. */
    async without(keys: readonly string[], isGone: RowTest): Promise<string[]> {
        const kept: string[] = []
        for (const key of keys) {
            const rest = await this.restOf(key, isGone)
            kept.push(...(rest ? await this.write(rest, isReadLast(key) ? READ_LAST : PREFIX) : [key]))
        }
        return kept
    }

    /** Takes rows out where they lie, for a store with no room for a second copy. */
    async strikeOut(keys: readonly string[], isGone: RowTest): Promise<void> {
        for (const key of keys) {
            const rest = await this.restOf(key, isGone)
            if (rest) await this.store.set(key, segmentText(rest))
        }
    }

    /** Takes out, where they lie, all rows but these versions. */
    async narrowTo(keys: readonly string[], rows: readonly RowChange[]): Promise<void> {
        const wanted = new Set(rows.map(versionOf))
        await this.strikeOut(keys, (change) => !wanted.has(versionOf(change)))
    }

    /** Deletes every other segment, those that a crash left behind too. */
    async keepOnly(keys: readonly string[]): Promise<void> {
        const wanted = new Set(keys)
        await this.store.remove((await this.store.keys(PREFIX)).filter((key) => !wanted.has(key)))
    }

    /** Undefined where nothing of the segment has gone. */
    private async restOf(key: string, isGone: RowTest): Promise<RowChange[] | undefined> {
        const rows = await this.read(key)
        const rest = rows.filter((change) => !isGone(change))
        return rest.length < rows.length ? rest : undefined
    }
}
