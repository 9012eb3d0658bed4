import { KEPT_DELETED_DAYS } from '@advocate-diary/domain/caseRules'
import { DAY_MS } from '@advocate-diary/domain/dates/days'
import { CASE_PARTS } from '@advocate-diary/domain/records/table'
import { sql } from 'kysely'
import { batchesOf, type Db } from '../db/tables'
import type { Services } from '../services'
import { withLedger } from '../store/ledger'

/** Counts the days that the server sees each deleted case through. However far its clock jumps, that is one day. */
async function countDay(db: Db, today: string): Promise<void> {
    await sql`delete from deletions where not exists (
        select 1 from cases c where c.id = deletions."caseId" and c."deletedAt" = deletions."deletedAt")`.execute(db)
    await sql`insert into deletions select id, "deletedAt", ${today}, 0 from cases
        where "deletedAt" is not null on conflict do nothing`.execute(db)
    await sql`update deletions set "seenOn" = ${today}, days = days + case when "seenOn" < ${today} then 1 else 0 end
        where "seenOn" <> ${today}`.execute(db)
}

/** Erases the cases that can no longer be restored, with all that hangs on them. One with a clash to settle waits. */
export async function purgeCases({ db, now }: Services): Promise<void> {
    await countDay(db, new Date(now()).toISOString().slice(0, 10))
    const cutoff = new Date(now() - KEPT_DELETED_DAYS * DAY_MS).toISOString()
    const isDue = sql<boolean>`cases.id in (
        select d."caseId" from deletions d where d.days >= ${KEPT_DELETED_DAYS} and d."deletedAt" < ${cutoff})
        and cases."deletedAt" < ${cutoff}
        and not exists (select 1 from clashes x where x."caseId" = cases.id and x.status = 'open')`
    for (const { firmId } of await db.selectFrom('cases').select('firmId').distinct().where(isDue).execute()) {
        await withLedger(db, firmId, async (ledger) => {
            const purged = await ledger.db
                .deleteFrom('cases')
                .where('firmId', '=', firmId)
                .where(isDue)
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
