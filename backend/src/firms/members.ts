import { randomUUID } from 'node:crypto'
import type { Member } from '@advocate-diary/domain/model'
import { create } from '@advocate-diary/domain/operations/operation'
import { settleWrites } from '@advocate-diary/domain/operations/settle'
import { invalid, notFound, Refusal } from '@advocate-diary/domain/refusal'
import type { User } from '@advocate-diary/domain/wire'
import type { Db } from '../db/tables'
import type { Services } from '../services'
import type { Commit } from '../store/commitRequest'
import { Ledger } from '../store/ledger'
import { LoadedRows } from '../store/loadedRows'
import { revised } from '../store/revised'
import type { Scope } from '../store/scope'
import { lockUser, membershipRows } from './createFirm'

const MOST_INVITATIONS = 50

export async function requireOwner(scope: Scope): Promise<void> {
    const { viewer } = scope
    const firm = await scope.get('firms', viewer.firmId)
    if (firm?.ownerId !== viewer.userId || viewer.status !== 'active')
        throw new Refusal(403, 'owner_only', 'Only the firm’s owner can do this.')
}

/** Inviting an address again changes nothing, and `fresh` is then false. */
export async function invite(
    { ledger, scope, actor }: Commit,
    email: string,
): Promise<{ member: Member; fresh: boolean }> {
    await requireOwner(scope)
    const members = (await scope.select('members')).filter(({ status }) => status !== 'removed')
    const known = members.find((member) => member.email === email)
    if (known?.status === 'active') throw invalid('email', 'This person is already in the firm.')
    if (known) return { member: known, fresh: false }
    if (members.filter(({ status }) => status === 'invited').length >= MOST_INVITATIONS) {
        throw invalid('email', `At most ${MOST_INVITATIONS} invitations can wait at once. Withdraw one first.`)
    }
    const write = create('members', randomUUID(), {
        userId: null,
        email,
        displayName: email,
        role: 'member',
        status: 'invited',
    })
    const { rows } = settleWrites([write], actor.now, new LoadedRows(), actor)
    await ledger.store(rows)
    return { member: rows[0]?.row as Member, fresh: true }
}

async function dropInvitation(ledger: Ledger, id: string): Promise<boolean> {
    const gone = await ledger.db
        .deleteFrom('members')
        .where('id', '=', id)
        .where('status', '=', 'invited')
        .executeTakeFirst()
    // With no owner, it is announced to every member.
    if (gone.numDeletedRows) await ledger.announceRemoval('members', [{ id, ownerId: '' }], 'colleagues')
    return gone.numDeletedRows > 0
}

async function setStatus(ledger: Ledger, id: string, status: Member['status'], now: number): Promise<void> {
    const record = await ledger.db.selectFrom('members').selectAll().where('id', '=', id).executeTakeFirstOrThrow()
    if (record.status !== status) await ledger.store([revised('members', record, { status }, now)])
}

/** Removes a member, or withdraws an invitation. */
export async function removeMember({ ledger, scope, actor }: Commit, id: string): Promise<void> {
    const member = await scope.get('members', id)
    if (!member) throw notFound()
    await requireOwner(scope)
    if (member.role === 'owner') throw new Refusal(403, 'owner_stays', 'The firm’s owner cannot be removed.')
    if (!(await dropInvitation(ledger, id))) await setStatus(ledger, id, 'removed', Date.parse(actor.now))
}

/** Only an owner with no cases or colleagues may leave their firm for another. */
async function leave(ledger: Ledger, { id, role }: Pick<Member, 'id' | 'role'>, now: number): Promise<void> {
    const { db, firmId } = ledger
    const others = db
        .selectFrom('members')
        .select('id')
        .where('firmId', '=', firmId)
        .where('id', '<>', id)
        .where('status', '<>', 'removed')
    const cases = db.selectFrom('cases').select('id').where('firmId', '=', firmId).where('deletedAt', 'is', null)
    if (role !== 'owner' || (await others.limit(1).executeTakeFirst()) || (await cases.limit(1).executeTakeFirst())) {
        throw new Refusal(
            409,
            'already_in_firm',
            'You can be in one firm at a time, and yours has cases or colleagues.',
        )
    }
    await setStatus(ledger, id, 'removed', now)
}

async function join(trx: Db, user: User, invitationId: string, now: number): Promise<Member> {
    await lockUser(trx, user)
    const places = await trx.selectFrom('members').selectAll().where('email', '=', user.email).execute()
    const invitation = places.find(({ id, status }) => id === invitationId && status === 'invited')
    if (!invitation) throw notFound()
    const present = places.find(({ status }) => status === 'active')
    if (present) await leave(await Ledger.lock(trx, present.firmId), present, now)
    const ledger = await Ledger.lock(trx, invitation.firmId)
    if (!(await dropInvitation(ledger, invitationId))) throw notFound()
    const earlier = places.find(({ firmId, status }) => firmId === invitation.firmId && status === 'removed')
    const rows = earlier
        ? [revised('members', earlier, { status: 'active' }, now)]
        : membershipRows(user, invitation.firmId, 'member', new Date(now).toISOString())
    await ledger.store(rows)
    return rows[0]?.row as Member
}

export function acceptInvitation({ db, now }: Services, user: User, invitationId: string): Promise<Member> {
    return db.transaction().execute((trx) => join(trx, user, invitationId, now()))
}
