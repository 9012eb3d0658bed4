import { isScheduled } from '@advocate-diary/domain/caseRules'
import type { Hearing } from '@advocate-diary/domain/model'
import { dateClash } from '@advocate-diary/domain/operations/hearings/reschedule'
import type { Write } from '@advocate-diary/domain/operations/operation'
import { settleWrites } from '@advocate-diary/domain/operations/settle'
import type { Commit } from '../store/commitRequest'
import type { LoadedRows } from '../store/loadedRows'
import type { Copy, Revisions } from './copies'

/** The hearing's date from since the restore, and its date in the lost history, each unless the other side knew it. */
function unseenDates(stored: Hearing, copy: Copy | undefined, revisions: Revisions): Hearing[] {
    const edited = revisions.edited({ entity: 'hearings', id: stored.id })
    if (!['id', 'date', 'state'].some((name) => edited.has(name))) return []
    if (!copy) return [stored]
    const lost = { ...stored, ...copy.fields, caseId: stored.caseId, purposeId: stored.purposeId }
    const knew = (one: Hearing, { date }: Hearing): boolean => [one.date, ...one.movedFrom].includes(date)
    const hadChanged = edited.has('id') || copy.version > revisions.restoredVersion(copy, stored)
    return [
        ...(edited.has('state') || !knew(lost, stored) ? [stored] : []),
        ...(hadChanged && !knew(stored, lost) ? [lost] : []),
    ]
}

/** A clash for each of the user's dates that could leave the diary unseen. Read it before the copies are stored. */
export function datesAtStake(copies: readonly Copy[], rows: LoadedRows, revisions: Revisions, userId: string): Write[] {
    const hearings = new Map(copies.filter(({ entity }) => entity === 'hearings').map((copy) => [copy.id, copy]))
    return rows
        .all('hearings')
        .filter(({ ownerId, caseId }) => ownerId === userId && !rows.get('cases', caseId)?.deletedAt)
        .flatMap((stored) => unseenDates(stored, hearings.get(stored.id), revisions))
        .filter(isScheduled)
        .map(dateClash)
}

/** Stores the clashes, but for dates that the diary now has. One that the user has answered is not opened again. */
export async function storeClashes(commit: Commit, atStake: readonly Write[], rows: LoadedRows): Promise<void> {
    const { ledger, actor } = commit
    const clashes = settleWrites(atStake, actor.now, rows, actor).rows.filter(({ before }) => !before)
    if (clashes.length === 0) return
    commit.requireRights()
    await ledger.store(clashes)
}
