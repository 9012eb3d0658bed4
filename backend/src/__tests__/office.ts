import { randomUUID } from 'node:crypto'
import { ENTITIES } from '@advocate-diary/domain/records/table'
import { onTestFinished } from 'vitest'
import { issueToken } from '../auth/tokens'
import { copyTables, tablesOf } from '../backup/copyTables'
import { openDatabase } from '../db/open'
import { startEpoch, startRun } from '../recovery/restores'
import { actingAs, openBackend } from './harness'

/** A firm whose server can be restored or lost, and whose users follow it there. */
export async function openOffice() {
    const first = await openBackend()
    const { clock } = first
    const office = { server: first, clock, call: (...request) => office.server.call(...request) }
    const replace = async (backup, finish) => {
        office.server = { ...(await openBackend({ now: () => clock.now })), clock }
        if (backup) await copyTables(await tablesOf(backup), backup, office.server.db)
        await finish?.(office.server.db)
        await startRun(office.server.db)
    }
    const owner = actingAs(office, await first.register('owner@example.com'))
    const junior = actingAs(office, await first.addColleague('junior@example.com', owner.firm))
    const court = await owner.add('/list-items', { kind: 'court', label: 'District Court' })

    return Object.assign(office, {
        owner,
        junior,
        court,
        async backUp() {
            const backup = await openDatabase({})
            onTestFinished(() => backup.destroy())
            await copyTables(await tablesOf(backup), office.server.db, backup)
            return backup
        },
        restore: (backup) => replace(backup, startEpoch),
        putFolderBack: (backup) => replace(backup),
        loseServer: () => replace(),
        signIn: async (email) => actingAs(office, await issueToken(office.server.services, email)),
        async addCase(user, fields) {
            const nextHearing = { id: randomUUID(), date: '2027-03-09' }
            const given = { caseNumber: 'OS 1/2027', title: 'A v B', courtId: court.id, nextHearing, ...fields }
            return { ...(await user.add('/cases', given)), hearingId: nextHearing.id }
        },
    })
}

/** What a device of this user holds after a full sync: its cursor, and the changes that it would put back. */
export async function deviceOf(user) {
    const { cursor, changes } = await user.sync()
    const own = changes.filter(
        ({ entity, row }) => entity !== 'firms' && (row.ownerId ?? user.user.id) === user.user.id,
    )
    return { cursor, changes: own.sort((a, b) => ENTITIES.indexOf(a.entity) - ENTITIES.indexOf(b.entity)) }
}

export function putBack(user, { changes }) {
    return user.ok('POST', '/sync/put-back', { changes })
}

export async function join(owner, user, fields) {
    const { id } = await owner.ok('POST', '/invitations', { email: user.user.email })
    return user.ok('POST', `/invitations/${id}/accept`, fields)
}

export async function memberOf(user) {
    return (await user.ok('GET', '/me')).member
}

export async function caseIdsOf(user) {
    return (await user.ok('GET', '/cases?limit=1000')).items.map(({ id }) => id).sort()
}
