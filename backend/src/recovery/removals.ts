import { force } from '@advocate-diary/domain/operations/operation'
import { settleWrites } from '@advocate-diary/domain/operations/settle'
import { batchesOf } from '../db/tables'
import { dropInvitation } from '../firms/invitations'
import type { Commit } from '../store/commitRequest'
import { loadReads } from '../store/loadedRows'
import { Revisions } from './copies'
import { datesAtStake } from './datesAtStake'

/** Those of the ids whose rows the server has erased for this user. */
export async function erasedIds({ ledger, actor }: Commit, ids: readonly string[]): Promise<Set<string>> {
    const erased = new Set<string>()
    const own = ledger.db
        .selectFrom('removals')
        .select('id')
        .where('ownerId', '=', actor.userId)
        .where('audience', '=', 'owner')
    for (const batch of batchesOf([...new Set(ids)])) {
        for (const { id } of await own.where('id', 'in', batch).execute()) erased.add(id)
    }
    return erased
}

/**
 * Takes a device's word that these cases of its user were purged. One that the server lacks is barred from coming
 * back. One that it has is only deleted, as an ordinary call could do no more, and a date may have been added since.
 */
export async function putBackPurges(commit: Commit, ids: readonly string[]): Promise<void> {
    const { ledger, scope, actor } = commit
    const rows = await loadReads(scope, { cases: ids })
    const erased = await erasedIds(commit, ids)
    const revisions = await Revisions.load(ledger, rows)
    const unknown = ids.filter((id) => !erased.has(id) && !rows.get('cases', id))
    const standing = rows
        .all('cases')
        .filter(
            ({ id, ownerId }) =>
                ownerId === actor.userId && !revisions.edited({ entity: 'cases', id }).has('deletedAt'),
        )
    if (unknown.length + standing.length === 0) return
    commit.requireRights()
    await ledger.announceRemoval(
        'cases',
        unknown.map((id) => ({ id, ownerId: actor.userId })),
        'owner',
    )
    const writes = [
        ...standing.map(({ id }) => force('cases', id, { deletedAt: actor.now })),
        ...datesAtStake([], rows, revisions, actor.userId),
    ]
    await ledger.store(settleWrites(writes, actor.now, rows, actor).rows)
}

/** Withdraws again the invitations that the lost feed had ended, if the caller owns the firm. */
export async function putBackWithdrawals({ ledger, scope }: Commit, ids: readonly string[]): Promise<void> {
    if (ids.length === 0) return
    const members = await scope.select('members')
    if (members.find(({ id }) => id === scope.viewer.memberId)?.role !== 'owner') return
    for (const { id } of members) if (ids.includes(id)) await dropInvitation(ledger, id)
}
