import { openBackend } from '@advocate-diary/backend/__tests__/harness'
import { withLedger } from '@advocate-diary/backend/store/ledger'
import { revised } from '@advocate-diary/backend/store/revised'
import { createCase } from '@advocate-diary/domain/operations/cases/createCase'
import { seedPractice } from '../../../../../demo/seedPractice'
import { TestDevice } from './testDevice'

export const EMAIL = 'owner@example.com'
export const TODAY = '2027-03-10'
export const HOUR = 3_600_000

/** Changes a firm's or a member's row, as whoever runs the server or owns the firm would. */
export function changeRow(server, firm, entity, where, fields) {
    return withLedger(server.db, firm.id, async (ledger) => {
        const record = await ledger.db
            .selectFrom(entity)
            .selectAll()
            .where((eb) => eb.and(where))
            .executeTakeFirstOrThrow()
        await ledger.store([revised(entity, record, fields, Date.parse(record.updatedAt))])
    })
}

/** A generated practice on a backend whose clock the test moves. `device()` signs another device in. */
export async function openPractice(cases = 30, location = {}) {
    const server = await openBackend(location)
    const { clock } = server
    const { firm, token } = await server.register(EMAIL)
    await seedPractice(server.db, firm, { cases, today: TODAY, open: 600, hearingsToday: 25 })
    const device = (email = EMAIL, setUp = {}) =>
        Object.assign(new TestDevice(server, { now: () => clock.now }), setUp).signIn(email)
    const read = async (path) => (await server.call(token, 'GET', path)).body
    return { server, clock, firm, device, read }
}

export function todaysHearings({ diary }) {
    return [...diary.rows.hearingsOn(TODAY)].sort((a, b) => (a.id < b.id ? -1 : 1))
}

export function scheduledDates({ diary }, caseId) {
    return diary.rows.hearingsOf(caseId).flatMap(({ state, date }) => (state === 'scheduled' ? date : []))
}

export async function addCase({ diary }, fields) {
    const id = diary.newId()
    await diary.perform(createCase, {
        id,
        caseNumber: 'OS 1/2027',
        title: 'A v B',
        courtId: diary.rows.listOf('court')[0].id,
        ...fields,
    })
    return id
}

export async function syncAll(...devices) {
    for (const device of devices) await device.diary.sync()
}

/** The owner invites the device's user, who accepts. */
export async function join(owner, device) {
    const { session } = device
    await owner.diary.api.call('POST', '/invitations', { data: { email: session.state.get().account.user.email } })
    await session.refreshAccount()
    await session.acceptInvitation(session.state.get().account.invitations[0].id)
    await syncAll(device)
}
