import { type Entity, LIST_KINDS, type Member } from '@advocate-diary/domain/model'
import { notesClash } from '@advocate-diary/domain/operations/rules/clashes'
import { perEntity, RECORDS } from '@advocate-diary/domain/records/table'
import { Refusal } from '@advocate-diary/domain/refusal'
import { endAttending } from '../firms/endAttending'
import type { Commit } from '../store/commitRequest'
import { idFrom } from '../store/idFrom'
import { type LoadedRows, loadReads } from '../store/loadedRows'
import { type Copy, Revisions, readCopy } from './copies'
import { CopyWriter } from './copyWriter'
import { datesAtStake, storeClashes } from './datesAtStake'
import { newerPart, withTakenIds } from './newerCopies'
import { notesAtStake } from './notesAtStake'
import { erasedIds, putBackPurges, putBackWithdrawals } from './removals'
import { attempt, caseIdOf } from './settleCopies'

/** A row that a device holds, or the bare id of one that the lost feed told it to drop. */
type Held = { entity: Entity; row: Record<string, unknown> } | { entity: Entity; id: string }

function grouped(copies: readonly Copy[], keyOf: (copy: Copy) => unknown): Copy[][] {
    const groups = new Map<unknown, Copy[]>()
    for (const copy of copies) {
        const group = groups.get(keyOf(copy)) ?? []
        group.push(copy)
        groups.set(keyOf(copy), group)
    }
    return [...groups.values()]
}

function bareIds(held: readonly Held[], wanted: Entity): string[] {
    return [...new Set(held.flatMap((each) => (each.entity === wanted && 'id' in each ? each.id : [])))]
}

/** The rows that keep their kinds' rules, each id once, and the faults of the others. */
function readCopies(held: readonly Held[], { actor }: Commit): { copies: Copy[]; faults: Map<number, string> } {
    const faults = new Map<number, string>()
    const copies = new Map<string, Copy>()
    for (const [index, each] of held.entries()) {
        if (!('row' in each) || each.entity === 'firms') continue
        const copy = attempt(() => readCopy(index, each.entity, each.row, actor))
        if (copy instanceof Refusal) faults.set(index, copy.message)
        else copies.set(RECORDS[copy.entity].parentsId ? `${copy.entity}/${copy.id}` : copy.id, copy)
    }
    return { copies: [...copies.values()], faults }
}

/** An owner and a junior may each put the lost firm's closed days back into a firm of their own. */
async function renameSharedClosures(copies: readonly Copy[], { ledger: { db, firmId } }: Commit): Promise<void> {
    const closures = new Map(copies.flatMap((copy) => (copy.entity === 'closures' ? [[copy.id, copy] as const] : [])))
    if (closures.size === 0) return
    const elsewhere = db.selectFrom('closures').select('id').where('firmId', '<>', firmId)
    for (const { id } of await elsewhere.where('id', 'in', [...closures.keys()]).execute()) {
        Object.assign(closures.get(id) as Copy, { id: idFrom(`${firmId} ${id}`) })
    }
}

function loadFor(copies: readonly Copy[], { scope }: Commit): Promise<LoadedRows> {
    const ids = perEntity((entity) => copies.filter((copy) => copy.entity === entity).map(({ id }) => id))
    return loadReads(scope, {
        ...ids,
        cases: copies.map(caseIdOf),
        members: [...ids.members, scope.viewer.memberId],
        clients: [...ids.clients, ...copies.map(({ fields }) => fields.clientId as string | undefined)],
        lists: LIST_KINDS,
        settings: true,
    })
}

/** Stores what a device holds of its user's diary, wherever that is newer than what the server has. */
export async function putBack(commit: Commit, held: readonly Held[]): Promise<CopyWriter['result']> {
    const { ledger, scope, actor } = commit
    await putBackPurges(commit, bareIds(held, 'cases'))
    await putBackWithdrawals(commit, bareIds(held, 'members'))

    const { copies, faults } = readCopies(held, commit)
    await renameSharedClosures(copies, commit)
    const rows = await loadFor(copies, commit)
    const ids = copies.flatMap((copy) => [copy.id, caseIdOf(copy) ?? copy.id])
    const revisions = await Revisions.load(ledger, rows)
    const erased = await erasedIds(commit, ids)
    const self = rows.get('members', scope.viewer.memberId) as Member
    const newer = copies
        .filter((copy) => !erased.has(copy.id) && !erased.has(caseIdOf(copy) ?? copy.id))
        .flatMap((copy) => newerPart(copy, rows, revisions, self))
    const dates = datesAtStake(copies, rows, revisions, actor.userId)
    const notes = notesAtStake(copies, rows, revisions, actor.userId)
    const taken = await withTakenIds(ledger, newer, rows)

    const writer = new CopyWriter(commit, rows)
    for (const [index, message] of faults) writer.refuse({ index }, message)
    for (const copy of taken) writer.refuse(copy, 'Another record on the server has this one’s id.')
    const free = newer.filter((copy) => !taken.has(copy))
    // Rows go in before the rows that point at them.
    await writer.storeLists(free.filter(({ entity }) => entity === 'listItems'))
    await writer.storeGroups(free.filter((copy) => copy.entity !== 'listItems' && !caseIdOf(copy)).map((one) => [one]))
    await writer.storeGroups(grouped(free.filter(caseIdOf), caseIdOf))
    await storeClashes(commit, [...dates, ...notes.flatMap((each) => notesClash(each, rows))], rows)
    for (const { id, fields } of free.filter(({ entity }) => entity === 'members')) {
        const userId = fields.status === 'removed' && rows.get('members', id)?.userId
        if (userId) await endAttending(ledger, userId, Date.parse(actor.now))
    }
    return writer.result
}
