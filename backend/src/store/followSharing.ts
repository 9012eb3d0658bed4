import { isShared } from '@advocate-diary/domain/caseRules'
import type { Case } from '@advocate-diary/domain/model'
import type { SettledRow } from '@advocate-diary/domain/operations/settle'
import { CASE_PARTS, RECORDS } from '@advocate-diary/domain/records/table'
import { sql } from 'kysely'
import { batchesOf } from '../db/tables'
import type { Ledger } from './ledger'
import { oneOf } from './scope'
import { pausedMembers, sharedIn } from './visibility'

const SHARED_PARTS = CASE_PARTS.filter((entity) => RECORDS[entity].seenBy === 'caseReaders')

/** Tells colleagues to drop cases that were shared. They hold none of a member whose sharing is paused. */
async function withdrawCases(ledger: Ledger, cases: readonly Pick<Case, 'id' | 'ownerId'>[]): Promise<void> {
    if (cases.length === 0) return
    const paused = (await pausedMembers(ledger.firmId).execute(ledger.db)).rows.map(({ userId }) => userId)
    const held = cases.filter(({ ownerId }) => !paused.includes(ownerId))
    await ledger.announceRemoval('cases', held, 'colleagues')
}

/** Sends colleagues what hangs on cases that they have just been given. */
export async function sendParts(ledger: Ledger, caseIds: readonly string[]): Promise<void> {
    for (const batch of batchesOf(caseIds)) {
        for (const part of SHARED_PARTS) await ledger.renumber(part, oneOf('caseId', batch))
    }
}

/** The cases that the user has marked as shared in this firm, whether or not their sharing is paused. */
export function sharedCasesOf({ db, firmId }: Ledger, ownerId: string): Promise<Pick<Case, 'id' | 'ownerId'>[]> {
    return db
        .selectFrom('cases')
        .select(['id', 'ownerId'])
        .where((row) => row.and({ firmId, ownerId, visibility: 'firm', deletedAt: null }))
        .execute()
}

export async function followSharing(ledger: Ledger, edits: readonly SettledRow[]): Promise<void> {
    const turned = edits.flatMap(({ entity, before, row }) =>
        entity === 'cases' && isShared(before as Case) !== isShared(row as Case) ? (row as Case) : [],
    )
    await withdrawCases(
        ledger,
        turned.filter((matter) => !isShared(matter)),
    )
    await sendParts(
        ledger,
        turned.filter(isShared).map(({ id }) => id),
    )
    // Colleagues get a client only as the card on a shared case.
    for (const clientIds of batchesOf(edits.filter(({ entity }) => entity === 'clients').map(({ row }) => row.id))) {
        await ledger.renumber('cases', sql`${oneOf('clientId', clientIds)} and ${sharedIn(ledger.firmId, 'r')}`)
    }
}
