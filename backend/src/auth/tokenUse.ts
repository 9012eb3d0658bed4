import { setImmediate as nextTurn } from 'node:timers/promises'
import { MINUTE_MS } from '@advocate-diary/domain/dates/days'
import { batchesOf, type Db } from '../db/tables'

// A token's use is noted in memory and stored once a minute, so that reading never writes, and a full disk stops no read.

const unstored = new WeakMap<Db, Map<string, number>>()

export function noteUse(db: Db, tokenHash: string, time: number): void {
    unstored.set(db, (unstored.get(db) ?? new Map<string, number>()).set(tokenHash, time))
}

export function lastUse(db: Db, { hash, usedAt }: { hash: string; usedAt: number }): number {
    return unstored.get(db)?.get(hash) ?? usedAt
}

export async function storeTokenUse({ db }: { db: Db }): Promise<void> {
    const uses = unstored.get(db) ?? new Map<string, number>()
    const byMinute = new Map<number, [string, number][]>()
    for (const use of uses) {
        const minute = use[1] - (use[1] % MINUTE_MS)
        if (!byMinute.get(minute)?.push(use)) byMinute.set(minute, [use])
    }
    for (const [usedAt, ofMinute] of byMinute) {
        for (const batch of batchesOf(ofMinute)) {
            const hashes = batch.map(([hash]) => hash)
            await db.updateTable('tokens').set({ usedAt }).where('hash', 'in', hashes).execute()
            for (const [hash, time] of batch) if (uses.get(hash) === time) uses.delete(hash)
            await nextTurn()
        }
    }
}
