import type { Member } from '@advocate-diary/domain/model'
import type { Reader } from '@advocate-diary/domain/operations/operation'
import { RECORDS } from '@advocate-diary/domain/records/table'
import type { Ledger } from '../store/ledger'
import type { LoadedRows } from '../store/loadedRows'
import type { Copy, Revisions } from './copies'
import { withUnfoundedIds } from './unfoundedIds'

/** What the caller could have changed of a member by an ordinary call: their own name, or as the owner a removal. */
function allowedOfMember(copy: Copy, stored: Member | undefined, self: Member): Copy | undefined {
    if (copy.id === self.id) return { ...copy, fields: { displayName: copy.fields.displayName } }
    if (self.role !== 'owner' || stored?.status !== 'active') return undefined
    return { ...copy, fields: copy.fields.status === 'removed' ? { status: 'removed' } : {} }
}

/** As much of the copy as is to replace what the server has. */
export function newerPart(given: Copy, rows: Reader, revisions: Revisions, self: Member): Copy[] {
    const copy = given.entity === 'members' ? allowedOfMember(given, rows.get('members', given.id), self) : given
    if (!copy) return []
    const stored = rows.get(copy.entity, copy.id)
    // A colleague's row is passed on whole, to be refused like any other id that is taken.
    if (!stored || ('ownerId' in stored && stored.ownerId !== self.userId)) return [copy]
    if (revisions.gave(copy, stored)) return []
    const version = copy.remade ? revisions.lastPutBack(copy) : revisions.restoredVersion(copy, stored)
    return copy.version > version ? [revisions.withoutEdited(copy, stored)] : []
}

/** The new rows whose ids are another's, or may be kept for a row that another case has yet to get. */
export async function withTakenIds(ledger: Ledger, copies: readonly Copy[], rows: LoadedRows): Promise<Set<Copy>> {
    const made = copies.filter(({ entity, id }) => !RECORDS[entity].parentsId && !rows.get(entity, id))
    const found = await ledger.takenIds(made.map(({ id }) => id))
    const holders = new Map(found.map(({ id, entity }) => [id, entity]))
    // Another firm may have the same list item, as a junior may have put it back there.
    const isTaken = ({ entity, id }: Copy): boolean =>
        holders.has(id) && !(entity === 'listItems' && holders.get(id) === entity)
    const untaken = made.filter((copy) => !isTaken(copy))
    return new Set([...made.filter(isTaken), ...withUnfoundedIds(untaken, rows)])
}
