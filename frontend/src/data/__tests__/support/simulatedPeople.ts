import { issueToken } from '@advocate-diary/backend/auth/tokens'
import { isShared } from '@advocate-diary/domain/caseRules'

// What simulated people do when the app asks something of them.

export async function signInAgain({ server }, device) {
    const { online } = device
    device.online = true
    device.store.capacity = Number.POSITIVE_INFINITY
    await device.start()
    // A device that shows the server a lost history is signed out by that.
    do {
        await server.db.deleteFrom('signInCodes').execute()
        await device.signIn(device.email)
    } while (!(await device.isSignedIn()))
    device.online = online
}

/** A call that the firm's owner makes from elsewhere. */
export async function callAsOwner({ server, emails }, ...request) {
    return server.call((await issueToken(server.services, emails[0])).token, ...request)
}

/** Gets a person without a firm into one: by Put back, by a new invitation, or at times by starting their own. */
export async function findFirm(simulation, { session, diary, email }) {
    await session.refreshAccount()
    if (session.state.get().account.member?.status === 'active') return
    if (diary?.state.get().serverLacks === 'no_firm' && diary.member.role === 'owner') return session.putBack(diary)
    const [owner, , leaver] = simulation.emails
    if (email === owner || (email === leaver && simulation.chance(0.3))) {
        return session.createFirm({ name: 'Chambers', countryCode: 'IN' })
    }
    await callAsOwner(simulation, 'POST', '/invitations', { email })
    await session.refreshAccount()
    const [invitation] = session.state.get().account.invitations
    if (invitation) await session.acceptInvitation(invitation.id)
}

export async function resumeSharing({ chance, losses }, { diary, email }) {
    const { loading, serverLacks } = diary.state.get()
    if (!diary.member.sharingPaused || diary.readOnly || loading || serverLacks) return
    const kept = diary.rows.all('cases').filter((one) => one.ownerId === diary.userId && isShared(one) && chance(0.8))
    const caseIds = kept.map(({ id }) => id)
    losses.allowSharing(email, caseIds)
    await diary.writeNow('/sharing/resume', { caseIds })
}
