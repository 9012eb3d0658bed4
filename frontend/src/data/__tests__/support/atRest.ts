import { issueToken } from '@advocate-diary/backend/auth/tokens'
import { toRow } from '@advocate-diary/backend/db/columns'
import { derivedFields } from '@advocate-diary/domain/caseRules'
import { derivedHearingId } from '@advocate-diary/domain/operations/hearings/nextHearing'
import { ENTITIES } from '@advocate-diary/domain/records/table'
import { labelKey } from '@advocate-diary/domain/text/labelKey'
import { expect } from 'vitest'

async function storedRows(db, firmId) {
    const stored = {}
    for (const entity of ENTITIES) {
        const records = await db
            .selectFrom(entity)
            .selectAll()
            .where(entity === 'firms' ? 'id' : 'firmId', '=', firmId)
            .orderBy('id')
            .execute()
        stored[entity] = records.map(({ stamps: _stamps, searchKey: _key, ...record }) => toRow(entity, record))
    }
    return stored
}

/** The visibility rule, said again on purpose: the backend's own must not judge itself. */
function visibleTo(user, stored) {
    const active = stored.members.some(({ userId, status }) => userId === user.id && status === 'active')
    const shared = new Set(
        stored.cases.filter((one) => active && one.visibility === 'firm' && !one.deletedAt).map(({ id }) => id),
    )
    const own = (row) => row.ownerId === user.id
    const card = ({ clientId }) => {
        const client = stored.clients.find(({ id }) => id === clientId)
        return client ? { name: client.name, phone: client.phone, email: client.email } : null
    }
    return {
        cases: stored.cases
            .filter((row) => own(row) || shared.has(row.id))
            .map((row) => (own(row) ? row : { ...row, clientCard: card(row) })),
        hearings: stored.hearings.filter((row) => own(row) || shared.has(row.caseId)),
        ...Object.fromEntries(
            ['clients', 'settings', 'feeAgreements', 'feePayments', 'messages'].map((entity) => [
                entity,
                stored[entity].filter(own),
            ]),
        ),
        ...(active && { listItems: stored.listItems, members: stored.members, firms: stored.firms }),
    }
}

const byId = (rows) => Object.fromEntries(rows.map((row) => [row.id, row]))

function expectDeviceMatches(device, stored) {
    const held = device.diary.replica.copy.backendRows()
    const visible = visibleTo(device.user, stored)
    for (const [entity, rows] of Object.entries(visible)) {
        expect(byId(held.filter((one) => one.entity === entity).map(({ row }) => row)), entity).toEqual(byId(rows))
    }
    const seen = byId(visible.cases)
    const { text } = device.store
    expect(
        stored.cases.filter(({ id, title }) => !seen[id] && (text.includes(id) || text.includes(`"${title}"`))),
    ).toEqual([])
}

function expectSoundRows(stored, { applied }) {
    const hearings = byId(stored.hearings)
    for (const matter of stored.cases) {
        expect(matter).toMatchObject(
            derivedFields(
                matter,
                stored.hearings.filter(({ caseId }) => caseId === matter.id),
            ),
        )
    }
    const derivable = new Set(stored.hearings.map(({ id }) => derivedHearingId(id)))
    const typed = [...applied.values()]
        .flatMap(({ request }) => (/^\/api\/(cases|hearings)\?/.test(request.url) ? request.payload : []))
        .join()
    for (const { id, caseId, nextHearingId } of stored.hearings) {
        if (nextHearingId) expect(hearings[nextHearingId].caseId).toBe(caseId)
        // An outcome can make only the one hearing whose id follows from its own.
        expect(derivable.has(id) || typed.includes(id), id).toBe(true)
    }
    const labels = stored.listItems
        .filter((item) => !item.mergedIntoId)
        .map((item) => `${item.kind}/${labelKey(item.label)}`)
    expect(new Set(labels).size).toBe(labels.length)
}

/** However late a copy of a request arrives, it succeeds and changes nothing. */
async function expectAppliedOnce({ server, firm, users, applied }, stored) {
    const tokens = new Map()
    for (const { user } of users) tokens.set(user.id, (await issueToken(server.services, user.email)).token)
    for (const [key, { request, user }] of applied) {
        const authorization = `Bearer ${tokens.get(user.id)}`
        const headers = { authorization, 'content-type': 'application/json', 'idempotency-key': key }
        expect((await server.app.inject({ ...request, headers })).statusCode, request.url).toBe(200)
    }
    expect(await storedRows(server.db, firm.id)).toEqual(stored)
}

/** What must hold once every device has synced. */
export async function expectSoundAtRest(simulation) {
    const stored = await storedRows(simulation.server.db, simulation.firm.id)
    expect(simulation.faults).toEqual([])
    expectSoundRows(stored, simulation)
    for (const device of simulation.devices) expectDeviceMatches(device, stored)
    const { needingAttention, applied } = simulation
    expect([...simulation.saved].filter((id) => applied.has(id) === needingAttention.has(id))).toEqual([])
    const refusals = simulation.devices.flatMap(({ edits }) => edits.flatMap(({ refusal }) => refusal ?? []))
    expect(refusals.filter(({ status }) => ![403, 404, 409, 422].includes(status))).toEqual([])
    for (const matter of stored.cases) expect(matter.notes).toBe(simulation.notes.get(matter.id)?.text ?? '')
    await expectAppliedOnce(simulation, stored)
}
