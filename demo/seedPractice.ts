import { toRow } from '@advocate-diary/backend/db/columns'
import type { Db } from '@advocate-diary/backend/db/tables'
import { withLedger } from '@advocate-diary/backend/store/ledger'
import type { Firm } from '@advocate-diary/domain/model'
import type { SettledRow } from '@advocate-diary/domain/operations/settle'
import { Practice, type PracticeSize } from './practice'

const BATCH = 20_000

/** Fills a new firm with a generated practice, as its owner's. */
export async function seedPractice(db: Db, firm: Firm, size: PracticeSize): Promise<void> {
    const records = await db.selectFrom('listItems').selectAll().where('firmId', '=', firm.id).execute()
    const listItems = records.map((record) => toRow('listItems', record))
    let batch: SettledRow[] = []
    for (const { entity, row } of new Practice(size, { firmId: firm.id, ownerId: firm.ownerId, listItems }).rows()) {
        batch.push({ entity, row, before: undefined, stamps: { '*': Date.parse(row.updatedAt) }, changed: true })
        if (batch.length < BATCH) continue
        await withLedger(db, firm.id, (ledger) => ledger.store(batch))
        batch = []
    }
    await withLedger(db, firm.id, (ledger) => ledger.store(batch))
}
