import { force } from '@advocate-diary/domain/operations/operation'
import { settleWrites } from '@advocate-diary/domain/operations/settle'
import { batchesOf } from '../db/tables'
import type { Ledger } from './ledger'
import { loadReads } from './loadedRows'
import type { Scope } from './scope'

/** Makes cases of the scope's user private, whatever their stamps say. */
export async function unshareCases(ledger: Ledger, scope: Scope, ids: readonly string[], now: string): Promise<void> {
    const actor = { userId: scope.viewer.userId, firmId: ledger.firmId, now }
    for (const batch of batchesOf(ids)) {
        const writes = batch.map((id) => force('cases', id, { visibility: 'private' }))
        const { rows } = settleWrites(writes, now, await loadReads(scope, { cases: batch }), actor)
        // Their versions barely move, so that a newer copy which a device has yet to put back is still the newer.
        for (const { before, row } of rows) row.updatedAt = (before ?? row).updatedAt
        await ledger.store(rows)
    }
}
