import { KEPT_DELETED_DAYS } from '@advocate-diary/domain/caseRules'
import { DAY_MS } from '@advocate-diary/domain/dates/days'
import { CASE_PARTS } from '@advocate-diary/domain/records/table'
import { batchesOf } from '../db/tables'
import type { Services } from '../services'
import { withLedger } from '../store/ledger'

/** Erases the cases that can no longer be restored, with all that hangs on them. */
export async function purgeCases({ db, now }: Services): Promise<void> {
    const cutoff = new Date(now() - KEPT_DELETED_DAYS * DAY_MS).toISOString()
    const firms = await db.selectFrom('cases').select('firmId').distinct().where('deletedAt', '<', cutoff).execute()
    for (const { firmId } of firms) {
        await withLedger(db, firmId, async (ledger) => {
            const purged = await ledger.db
                .deleteFrom('cases')
                .where('firmId', '=', firmId)
                .where('deletedAt', '<', cutoff)
                .returning(['id', 'ownerId'])
                .execute()
            for (const ids of batchesOf(purged.map(({ id }) => id))) {
                for (const entity of CASE_PARTS) await ledger.db.deleteFrom(entity).where('caseId', 'in', ids).execute()
            }
            // Colleagues were told to drop a shared case when it was deleted.
            await ledger.announceRemoval('cases', purged, 'owner')
        })
    }
}
