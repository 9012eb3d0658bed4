import type { Member } from '@advocate-diary/domain/model'
import { notFound, Refusal } from '@advocate-diary/domain/refusal'
import type { User } from '@advocate-diary/domain/wire'
import type { Services } from '../services'
import type { Commit } from '../store/commitRequest'
import { type Ledger, withLedgers } from '../store/ledger'
import { endAttending } from './endAttending'
import { enterFirm, lockPlaces } from './enterFirm'
import { dropInvitation } from './invitations'
import { requireOwner } from './requireOwner'
import { reviseMember } from './reviseMember'

function ownerStays(): Refusal {
    return new Refusal(403, 'owner_stays', 'The firm’s owner cannot leave or be removed.')
}

async function endMembership(ledger: Ledger, id: string, now: number): Promise<void> {
    const member = await reviseMember(ledger, id, { status: 'removed' }, now)
    if (member?.userId) await endAttending(ledger, member.userId, now)
}

/** Removes a member, or withdraws an invitation. */
export async function removeMember({ ledger, scope, actor }: Commit, id: string): Promise<void> {
    const member = await scope.get('members', id)
    if (!member) throw notFound()
    await requireOwner(scope)
    if (member.role === 'owner') throw ownerStays()
    if (member.status === 'invited') await dropInvitation(ledger, id)
    if (member.status === 'active') await endMembership(ledger, id, Date.parse(actor.now))
}

/** The member's cases stay where they are, read-only, until they make or join a firm. */
export async function leaveFirm({ ledger, scope, actor }: Commit): Promise<void> {
    const self = await scope.get('members', scope.viewer.memberId)
    if (self?.status !== 'active') return
    if (self.role === 'owner') throw ownerStays()
    await endMembership(ledger, self.id, Date.parse(actor.now))
}

/** An owner with colleagues stays. Anyone else may go if they `mean` to, and an owner with nothing there in any case. */
async function checkFreeToGo(
    { db, firmId }: Ledger,
    { id, role }: Pick<Member, 'id' | 'role'>,
    mean: boolean,
): Promise<void> {
    const refusal = (why: string): Refusal =>
        new Refusal(409, 'already_in_firm', `You can be in one firm at a time. ${why}`)
    const others = db
        .selectFrom('members')
        .select('id')
        .where('firmId', '=', firmId)
        .where('id', '<>', id)
        .where('status', '<>', 'removed')
    const cases = db.selectFrom('cases').select('id').where('firmId', '=', firmId).where('deletedAt', 'is', null)
    if (role === 'owner' && (await others.limit(1).executeTakeFirst())) {
        throw refusal('Remove your colleagues and invitations first.')
    }
    if (!mean && (role !== 'owner' || (await cases.limit(1).executeTakeFirst()))) {
        throw refusal('Joining this one means leaving yours.')
    }
}

export function acceptInvitation(
    { db, now }: Services,
    user: User,
    { id, displayName: name, leave = false }: { id: string; displayName?: string | null; leave?: boolean },
): Promise<Member> {
    return withLedgers(db, async (lock, trx) => {
        const places = await lockPlaces(trx, lock, user)
        const invitation = places.find((place) => place.id === id && place.status === 'invited')
        if (!invitation) throw notFound()
        const present = places.find(({ status }) => status === 'active')
        if (present) {
            await checkFreeToGo(await lock(present.firmId), present, leave)
            await endMembership(await lock(present.firmId), present.id, now())
        }
        const { firmId } = invitation
        await dropInvitation(await lock(firmId), id)
        return enterFirm(lock, places, { user, firmId, role: 'member', name }, now())
    })
}
