import { issueToken } from '@advocate-diary/backend/auth/tokens'
import { toRow } from '@advocate-diary/backend/db/columns'
import { derivedFields } from '@advocate-diary/domain/caseRules'
import { ENTITIES } from '@advocate-diary/domain/records/table'
import { labelKey } from '@advocate-diary/domain/text/labelKey'
import { SYNC_LIMITS } from '@advocate-diary/domain/wire'
import { expect } from 'vitest'

// Who sees what, said again on purpose: the backend's own rule must not judge itself. Any other kind is its owner's alone.
const FIRMS_KINDS = ['listItems', 'members', 'closures']
const SHARED_PARTS = ['hearings', 'deadlines', 'reports']

async function storedRows(db) {
    const stored = {}
    for (const entity of ENTITIES) {
        const records = await db.selectFrom(entity).selectAll().orderBy('id').orderBy('seq').execute()
        stored[entity] = records.map(({ stamps: _stamps, searchKey: _key, ...record }) => toRow(entity, record))
    }
    return stored
}

function visibleTo(userId, firmId, stored) {
    const inFirm = (entity) => stored[entity].filter((row) => (row.firmId ?? row.id) === firmId)
    const memberOf = (id) => inFirm('members').find((member) => member.userId === id)
    const active = memberOf(userId).status === 'active'
    const isShared = (one) =>
        active && one.visibility === 'firm' && !one.deletedAt && !memberOf(one.ownerId).sharingPaused
    const shared = new Set(inFirm('cases').flatMap((one) => (isShared(one) ? one.id : [])))
    const own = (row) => row.ownerId === userId
    const card = ({ clientId }) => {
        const client = stored.clients.find(({ id }) => id === clientId)
        return client ? { name: client.name, phone: client.phone, email: client.email } : null
    }
    const seen = (entity) => {
        if (entity === 'firms' || FIRMS_KINDS.includes(entity)) return active ? inFirm(entity) : undefined
        if (entity !== 'cases') {
            return inFirm(entity).filter((row) => own(row) || (SHARED_PARTS.includes(entity) && shared.has(row.caseId)))
        }
        return inFirm(entity).flatMap((row) =>
            own(row) ? row : shared.has(row.id) ? { ...row, clientCard: card(row) } : [],
        )
    }
    return Object.fromEntries(ENTITIES.map((entity) => [entity, seen(entity)]).filter(([, rows]) => rows))
}

const byId = (rows) => Object.fromEntries(rows.map((row) => [row.id, row]))

function expectDeviceMatches({ diary, store }, stored) {
    expect(diary.state.get()).toMatchObject({ serverLacks: null, loading: null })
    const held = diary.held.copy.backendRows()
    const visible = visibleTo(diary.userId, diary.firm.id, stored)
    for (const [entity, rows] of Object.entries(visible)) {
        expect(byId(held.filter((one) => one.entity === entity).map(({ row }) => row)), entity).toEqual(byId(rows))
    }
    const seen = byId(visible.cases)
    // A refused report stays with its reporter, and names its case.
    const text = [...store.values].flatMap(([key, value]) => (key.includes('/queue/') ? [] : value)).join()
    const unseen = stored.cases.filter(({ id }) => !seen[id])
    // A copy of a leaver's case has the title of the case itself.
    const shows = (title) => text.includes(`"${title}"`) && !visible.cases.some((one) => one.title === title)
    expect(unseen.filter(({ id, title }) => text.includes(id) || shows(title))).toEqual([])
    expect(
        unseen.filter(({ ownerId }) => ownerId === diary.userId),
        'stranded cases',
    ).toEqual([])
}

function expectSoundRows(stored) {
    const hearings = byId(stored.hearings)
    const partsOf = (entity, id) => stored[entity].filter(({ caseId }) => caseId === id)
    for (const matter of stored.cases)
        expect(matter).toMatchObject(
            derivedFields(matter, partsOf('hearings', matter.id), partsOf('deadlines', matter.id)),
        )
    for (const { caseId, nextHearingId } of stored.hearings) {
        if (nextHearingId) expect(hearings[nextHearingId].caseId).toBe(caseId)
    }
    const labels = stored.listItems
        .filter((item) => !item.mergedIntoId)
        .map((item) => `${item.firmId}/${item.kind}/${item.complexId}/${labelKey(item.label)}`)
    expect(labels.filter((label, at) => labels.indexOf(label) < at)).toEqual([])
}

/** However late a copy of an edit arrives, it succeeds and changes nothing. */
async function expectAppliedOnce({ server, emails, applied, losses }, stored) {
    for (const email of emails) {
        const { token } = await issueToken(server.services, email)
        const theirs = [...applied.values()].filter((one) => one.user.email === email && one.losses === losses.count)
        while (theirs.length > 0) {
            const edits = theirs.slice(0, SYNC_LIMITS.edits).map(({ edit }) => edit)
            const { answers } = (await server.call(token, 'POST', '/sync/edits', { edits })).body
            expect(answers.filter(({ status }) => status !== 200)).toEqual([])
            theirs.splice(0, answers.length)
        }
    }
    expect(await storedRows(server.db)).toEqual(stored)
}

/** What must hold once every device has synced. */
export async function expectSoundAtRest(simulation) {
    const { needingAttention, applied, devices, losses } = simulation
    const stored = await storedRows(simulation.server.db)
    expect(simulation.faults).toEqual([])
    expectSoundRows(stored)
    simulation.dates.atRest(stored)
    losses.expectMadeGood(stored, simulation.purgedIds)
    for (const device of devices) expectDeviceMatches(device, stored)
    const isAccountedFor = (id) =>
        needingAttention.has(id) ? applied.get(id)?.losses !== losses.count : applied.has(id)
    expect([...simulation.saved.keys()].filter((id) => !isAccountedFor(id))).toEqual([])
    const edits = devices.flatMap((device) => device.edits)
    expect(edits.filter(({ id }) => !needingAttention.has(id))).toEqual([])
    expect(edits.filter(({ refusal }) => refusal && ![403, 404, 409, 422].includes(refusal.status))).toEqual([])
    await expectAppliedOnce(simulation, stored)
}
