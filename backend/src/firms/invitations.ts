import { randomUUID } from 'node:crypto'
import type { Member } from '@advocate-diary/domain/model'
import { create } from '@advocate-diary/domain/operations/operation'
import { settleWrites } from '@advocate-diary/domain/operations/settle'
import { invalid, notFound } from '@advocate-diary/domain/refusal'
import type { User } from '@advocate-diary/domain/wire'
import type { MemberCall } from '../http/route'
import type { Services } from '../services'
import { type Commit, commitRequest } from '../store/commitRequest'
import { type Ledger, withLedger } from '../store/ledger'
import { LoadedRows } from '../store/loadedRows'
import { requireOwner } from './requireOwner'
import { reviseMember } from './reviseMember'

const MOST_INVITATIONS = 50

/** Inviting an address again changes nothing, and `fresh` is then false. */
async function storeInvitation(
    { ledger, scope, actor, repeat }: Commit,
    email: string,
    unmailed: boolean,
): Promise<{ member: Member; fresh: boolean }> {
    await requireOwner(scope)
    const members = (await scope.select('members')).filter(({ status }) => status !== 'removed')
    const known = members.find((member) => member.email === email)
    if (known?.status === 'active') throw invalid('email', 'This person is already in the firm.')
    if (known) return { member: known, fresh: false }
    if (repeat) throw notFound()
    if (members.filter(({ status }) => status === 'invited').length >= MOST_INVITATIONS) {
        throw invalid('email', `At most ${MOST_INVITATIONS} invitations can wait at once. Withdraw one first.`)
    }
    const fields = { email, displayName: email, role: 'member', status: 'invited', unmailed } as const
    const { rows } = settleWrites([create('members', randomUUID(), fields)], actor.now, new LoadedRows(), actor)
    await ledger.store(rows)
    ledger.topics.add(email)
    return { member: rows[0]?.row as Member, fresh: true }
}

/** Whether the mail server took it. */
async function mailInvitation({ services, session, scope, caller }: MemberCall, to: string): Promise<boolean> {
    const { sendMail, publicUrl, log } = services
    if (!sendMail) return false
    const firm = await scope.get('firms', caller.firmId)
    const text = `${session.user.email} has invited you to ${firm?.name} on Advocate Diary.\n\nSign in with this address${publicUrl ? ` at ${publicUrl}` : ''}, and you will be asked whether to join.`
    try {
        await sendMail({ to, subject: 'An invitation to Advocate Diary', text })
        return true
    } catch {
        log('The mail server did not take an invitation.')
        return false
    }
}

/** The invitation waits at sign-in whether or not its mail goes. Inviting again sends a mail that has not gone. */
export async function invite(call: MemberCall, email: string): Promise<Member> {
    const { db, now, sendMail } = call.services
    const { member, fresh } = await commitRequest(call, {}, (commit) => storeInvitation(commit, email, !sendMail))
    const unmailed = (fresh || member.unmailed) && !(await mailInvitation(call, email))
    if (unmailed === member.unmailed) return member
    return (
        (await withLedger(db, member.firmId, (ledger) => reviseMember(ledger, member.id, { unmailed }, now()))) ??
        member
    )
}

/** False if there is no such invitation. */
export async function dropInvitation(ledger: Ledger, id: string): Promise<boolean> {
    const gone = await ledger.db
        .deleteFrom('members')
        .where('id', '=', id)
        .where('status', '=', 'invited')
        .returning('email')
        .executeTakeFirst()
    if (!gone) return false
    // With no owner, it is announced to every member.
    await ledger.announceRemoval('members', [{ id, ownerId: '' }], 'colleagues')
    ledger.topics.add(gone.email)
    return true
}

export async function declineInvitation({ db }: Services, { email }: User, id: string): Promise<void> {
    const invitation = await db
        .selectFrom('members')
        .select('firmId')
        .where((row) => row.and({ id, email, status: 'invited' }))
        .executeTakeFirst()
    if (!invitation) throw notFound()
    await withLedger(db, invitation.firmId, (ledger) => dropInvitation(ledger, id))
}
