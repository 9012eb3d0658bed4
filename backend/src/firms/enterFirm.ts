import { randomUUID } from 'node:crypto'
import { DEFAULT_SETTINGS, type Fields, type Member } from '@advocate-diary/domain/model'
import { type Actor, create } from '@advocate-diary/domain/operations/operation'
import { type SettledRow, settleWrites } from '@advocate-diary/domain/operations/settle'
import { ENTITIES, isOwned } from '@advocate-diary/domain/records/table'
import type { User } from '@advocate-diary/domain/wire'
import { toRow } from '../db/columns'
import type { Db } from '../db/tables'
import type { Ledger, LockFirm } from '../store/ledger'
import { LoadedRows } from '../store/loadedRows'
import type { Scope } from '../store/scope'
import { unshareCases } from '../store/unshareCases'
import { labelsOf, ownedBy } from '../store/visibility'
import { bringLabels, earlierFirms } from './bringLabels'
import { reviseMember } from './reviseMember'

type Place = Pick<Member, 'id' | 'firmId' | 'role' | 'status' | 'displayName' | 'updatedAt'>

/** The rows that make a user an active member: their place in the firm, and their settings there. */
export function membershipRows(
    user: User,
    firmId: string,
    role: Member['role'],
    now: string,
    name?: string | null,
    settings: Fields<'settings'> = DEFAULT_SETTINGS,
): SettledRow[] {
    const { id: userId, email } = user
    const displayName = name ?? email.slice(0, email.indexOf('@'))
    const member = create('members', randomUUID(), { userId, email, displayName, role, status: 'active' })
    return settleWrites([member, create('settings', userId, settings)], now, new LoadedRows(), { userId, firmId, now })
        .rows
}

/**
 * The user's memberships and invitations, the latest first. It locks the user, so that two requests at once end in one
 * firm, and then each of those firms.
 */
export async function lockPlaces(trx: Db, lock: LockFirm, { id, email }: User): Promise<Place[]> {
    await trx.updateTable('users').set({ email }).where('id', '=', id).execute()
    const places = trx
        .selectFrom('members')
        .select(['id', 'firmId', 'role', 'status', 'displayName', 'updatedAt'])
        .where('email', '=', email)
    for (const { firmId } of await places.orderBy('firmId').execute()) await lock(firmId)
    return places.orderBy('updatedAt', 'desc').execute()
}

/** Moves all that the user owns in an earlier firm, private and under the same ids, so that queued edits still fit. */
async function bringCases(old: Ledger, from: Scope, ledger: Ledger, actor: Actor): Promise<void> {
    const owned = { firmId: old.firmId, ownerId: actor.userId }
    const cases = await old.db
        .selectFrom('cases')
        .select('id')
        .where((row) => row.and(owned))
        .execute()
    await unshareCases(
        old,
        from,
        cases.map(({ id }) => id),
        actor.now,
    )
    await bringLabels(ledger, from, labelsOf(from.viewer), actor)
    for (const entity of ENTITIES.filter(isOwned)) {
        if (entity !== 'settings') await ledger.renumber(entity, ownedBy(from.viewer, 'r'))
    }
    // A device that slept from an earlier time in this firm still has the cases that were purged meanwhile.
    const purged = await old.db
        .deleteFrom('removals')
        .where((row) => row.and({ ...owned, entity: 'cases', audience: 'owner' }))
        .returning(['id', 'ownerId'])
        .execute()
    await ledger.announceRemoval('cases', purged, 'owner')
}

/** Makes the user an active member, with the name, settings and diary that they had in their last firm. */
export async function enterFirm(
    lock: LockFirm,
    places: readonly Place[],
    { user, firmId, role, name }: { user: User; firmId: string; role: Member['role']; name?: string | null },
    time: number,
): Promise<Member> {
    const ledger = await lock(firmId)
    const { db } = ledger
    const actor = { userId: user.id, firmId, now: new Date(time).toISOString() }
    const memberships = places.filter(({ status }) => status !== 'invited')
    const last = memberships.find(({ status }) => status === 'active') ?? memberships[0]
    const returning = memberships.find((place) => place.firmId === firmId)

    const earlier = await db.deleteFrom('settings').where('id', '=', user.id).returningAll().execute()
    const kept = earlier.find((each) => each.firmId === last?.firmId)
    const settings = kept && toRow('settings', kept)
    if (settings && last?.firmId !== firmId) settings.defaultVisibility = 'private'
    const rows = membershipRows(user, firmId, role, actor.now, name ?? last?.displayName, settings)
    const made = rows[0]?.row as Member
    // A removed user's firm is the one with the latest date, so this must be it even after a wrong clock.
    const joinedAt = Math.max(time, ...memberships.map(({ updatedAt }) => Date.parse(updatedAt) + 2))
    made.updatedAt = new Date(joinedAt).toISOString()
    await ledger.store(returning ? rows.slice(1) : rows)
    const { displayName } = made
    const member = returning && (await reviseMember(ledger, returning.id, { status: 'active', displayName }, joinedAt))

    for (const from of await earlierFirms(db, actor))
        await bringCases(await lock(from.viewer.firmId), from, ledger, actor)
    return member ?? made
}
