import { randomUUID } from 'node:crypto'
import { addDays } from '@advocate-diary/domain/dates/days'
import { newHearing } from '@advocate-diary/domain/operations/hearings/newHearing'
import { update } from '@advocate-diary/domain/operations/operation'
import fc from 'fast-check'
import { describe, expect, test, vi } from 'vitest'
import { issueToken } from '../auth/tokens'
import { Scope } from '../store/scope'
import { openFirm } from './harness'

const idsOf = (changes, entity) => changes.filter((change) => change.entity === entity).map(({ row }) => row?.id)

/** A case with one hearing and its own client. A closed one ended years ago. */
async function addMatter({ addCase }, user, { closed, ...fields } = {}) {
    const client = await user.add('/clients', { name: 'Sita', phone: '+919876543210', notes: 'Confidential' })
    const nextHearing = { id: randomUUID(), date: '2020-01-06' }
    const { id } = await addCase(user, { clientId: client.id, nextHearing, ...fields })
    if (closed) await user.ok('POST', `/hearings/${nextHearing.id}/outcome`, { disposed: true })
    return { id, hearingId: nextHearing.id, clientId: client.id }
}

/** What a device holds after these changes. */
function copyOf(changes) {
    const copy = new Map()
    for (const { row, id } of changes) {
        if (row) copy.set(row.id, row)
        else for (const held of copy.values()) if (held.id === id || held.caseId === id) copy.delete(held.id)
    }
    return copy
}

describe('a first sync', () => {
    test.each([3, 1000])('sends current rows, then history, in pages of %i', async (limit) => {
        const firm = await openFirm()
        const old = await addMatter(firm, firm.owner, { closed: true })
        const open = await addMatter(firm, firm.owner)
        const caseless = await firm.owner.add('/clients', { name: 'No case yet' })
        const { pages } = await firm.owner.sync(undefined, limit)
        const split = pages.findIndex(({ phase }) => phase !== 'current') + 1
        const [current, history] = [pages.slice(0, split), pages.slice(split)].map((part) =>
            part.flatMap(({ changes }) => changes),
        )
        expect(['cases', 'hearings', 'clients'].map((entity) => idsOf(current, entity))).toEqual([
            [open.id],
            [open.hearingId],
            [open.clientId],
        ])
        expect([idsOf(current, 'members').length, idsOf(current, 'settings')]).toEqual([2, [firm.owner.user.id]])
        expect(history.map(({ row }) => row.id)).toEqual([old.clientId, old.id, old.hearingId, caseless.id])
        const numbers = current.map(({ row }) => row.seq)
        expect(numbers).toEqual([...new Set(numbers)].sort((a, b) => a - b))
        expect(pages[0].remaining).toBe(current.length - pages[0].changes.length)
        expect(pages[split].remaining).toBe(history.length - pages[split].changes.length)
        expect(pages.map(({ position }) => position)).toEqual([...pages.slice(1).map(() => 0), caseless.seq])
    })

    test('finds a few open cases among many closed ones, though one is edited in the middle of a page', async () => {
        const firm = await openFirm()
        const open = []
        for (let n = 0; n < 6; n++) open.push(await addMatter(firm, firm.owner))
        // Nothing but hearings follows the first page, so no other rows can fill a page that came short.
        const later = []
        for (const { id } of open) later.push(await firm.owner.add('/hearings', { caseId: id, date: '2027-06-01' }))
        const closed = []
        while (closed.length < 10) closed.push((await addMatter(firm, firm.colleague, { closed: true })).id)
        const past = (n) => ({ caseId: closed[n % 10], date: addDays('2010-01-01', n) })
        await firm.colleague.write(
            Array.from({ length: 3000 }, (_, n) => newHearing(randomUUID(), past(n))),
            { cases: closed },
        )
        // Of the numbers before these, only that of the colleague's settings is not sent.
        const first = await firm.owner.ok('GET', `/sync?limit=${later[0].seq - 2}`)
        const select = Scope.prototype.select
        const spy = vi.spyOn(Scope.prototype, 'select').mockImplementation(async function (entity, query) {
            if (entity !== 'hearings') return select.call(this, entity, query)
            spy.mockRestore()
            await firm.owner.ok('PATCH', `/hearings/${later[0].id}`, { itemNumber: '7' })
            return this.select(entity, query)
        })
        const { changes } = await firm.owner.sync(first.nextCursor, 2)
        const hearings = idsOf([...first.changes, ...changes], 'hearings')
        expect(hearings).toEqual([
            ...open.map(({ hearingId }) => hearingId),
            ...[...later.slice(1), later[0]].map(({ id }) => id),
        ])
    })

    test('misses nothing, whatever is edited, shared or deleted between its pages', async () => {
        const firm = await openFirm()
        const matters = []
        for (let n = 0; n < 8; n++) {
            const user = n % 2 ? firm.owner : firm.colleague
            matters.push({ user, ...(await addMatter(firm, user, { closed: n % 4 < 2, visibility: 'firm' })) })
        }
        const edits = [
            (m) => ['PATCH', `/cases/${m.id}`, { visibility: 'firm' }],
            (m) => ['PATCH', `/cases/${m.id}`, { visibility: 'private' }],
            (m) => ['PATCH', `/cases/${m.id}`, { clientId: null }],
            (m) => ['PATCH', `/cases/${m.id}`, { clientId: m.clientId }],
            (m) => ['PATCH', `/hearings/${m.hearingId}`, { outcome: randomUUID() }],
            (m) => ['POST', `/cases/${m.id}/reopen`],
            (m) => ['POST', `/cases/${m.id}/close`],
            (m) => ['POST', `/cases/${m.id}/restore`],
            (m) => ['DELETE', `/cases/${m.id}`],
        ]
        const step = fc.tuple(fc.constantFrom(...edits), fc.constantFrom(...matters), fc.integer({ min: 1, max: 4 }))
        const fixed = (await firm.owner.ok('GET', '/list-items?limit=1000')).items.length
        for (const steps of fc.sample(fc.array(step, { minLength: 12, maxLength: 20 }), { seed: 7, numRuns: 15 })) {
            let page = await firm.owner.ok('GET', `/sync?limit=${fixed}`)
            const changes = [...page.changes]
            for (const [edit, matter, limit] of steps) {
                await matter.user.ok(...edit(matter))
                page = await firm.owner.ok('GET', `/sync?limit=${limit}&cursor=${page.nextCursor}`)
                changes.push(...page.changes)
            }
            changes.push(...(await firm.owner.sync(page.nextCursor)).changes)
            expect(copyOf(changes)).toEqual(copyOf((await firm.owner.sync()).changes))
        }
    })
})

test('the feed sends and counts only the kinds that the caller names, and ignores names that it does not know', async () => {
    const firm = await openFirm()
    const { owner, colleague } = firm
    const old = await addMatter(firm, owner, { closed: true })
    const shared = await addMatter(firm, colleague, { visibility: 'firm' })
    const open = await addMatter(firm, owner)
    const { changes, pages, cursor } = await owner.sync(undefined, 1, ['hearings', 'horoscopes'])
    expect(changes.map(({ row }) => row.id)).toEqual([shared.hearingId, open.hearingId, old.hearingId])
    expect(pages.map(({ remaining }) => remaining)).toEqual([1, 0, 0])
    await colleague.ok('PATCH', `/cases/${shared.id}`, { visibility: 'private' })
    await owner.ok('PATCH', `/hearings/${open.hearingId}`, { itemNumber: '7' })
    expect((await owner.sync(cursor, 1, ['hearings'])).changes).toMatchObject([{ row: { itemNumber: '7' } }])
    expect((await owner.sync(undefined, 1, ['horoscopes'])).changes).toEqual([])
    const unnamed = await owner.ok('GET', '/sync')
    expect(new Set(unnamed.changes.map(({ entity }) => entity))).toEqual(
        new Set(['firms', 'members', 'settings', 'listItems', 'clients', 'cases', 'hearings']),
    )
})

describe('sharing', () => {
    test('a private case puts nothing in a colleague’s feed, even when it is deleted', async () => {
        const firm = await openFirm()
        const { cursor } = await firm.owner.sync()
        const { id } = await addMatter(firm, firm.colleague)
        const { headers } = await firm.colleague.call('DELETE', `/cases/${id}`)
        expect((await firm.owner.sync(cursor)).pages).toMatchObject([
            { changes: [], position: Number(headers['feed-position']) },
        ])
    })

    test('a case comes with its history and client’s card, and goes as a bare id', async () => {
        const firm = await openFirm()
        const { owner, colleague } = firm
        const { id, hearingId, clientId } = await addMatter(firm, owner)
        let { cursor } = await colleague.sync()
        const own = await owner.sync()
        const news = async () => {
            const read = await colleague.sync(cursor, 1)
            cursor = read.cursor
            return read.changes
        }
        const whole = [{ row: { id } }, { row: { id: hearingId } }]
        await owner.ok('PATCH', `/cases/${id}`, { visibility: 'firm' })
        expect(await news()).toMatchObject(whole)
        await owner.write([update('clients', clientId, { name: 'Sita Devi' })], { clients: [clientId] })
        expect((await news()).map(({ row }) => row.clientCard)).toEqual([
            { name: 'Sita Devi', phone: '+919876543210', email: null },
        ])
        await owner.ok('DELETE', `/cases/${id}`)
        expect(await news()).toEqual([{ entity: 'cases', id }])
        await owner.ok('POST', `/cases/${id}/restore`)
        expect(await news()).toMatchObject(whole)
        await owner.ok('PATCH', `/cases/${id}`, { visibility: 'private' })
        expect(await news()).toEqual([{ entity: 'cases', id }])
        expect((await owner.sync(own.cursor)).changes.filter(({ row }) => !row)).toEqual([])
    })

    test('a removed member must load afresh, and gets their own rows with their labels', async () => {
        const firm = await openFirm()
        const { owner, colleague, court } = firm
        await addMatter(firm, owner, { visibility: 'firm' })
        const own = await addMatter(firm, colleague, { visibility: 'firm' })
        const { cursor } = await colleague.sync()
        await firm.remove(colleague)
        const keeper = await owner.add('/list-items', { kind: 'court', label: 'City Civil Court' })
        const unused = await owner.add('/list-items', { kind: 'court', label: 'Tribunal' })
        await owner.ok('PATCH', `/list-items/${court.id}`, { mergedIntoId: keeper.id })
        expect(await colleague.call('GET', `/sync?cursor=${cursor}`)).toMatchObject({
            status: 410,
            body: { code: 'scope_changed' },
        })
        const { changes } = await colleague.sync()
        expect([idsOf(changes, 'cases'), idsOf(changes, 'hearings')]).toEqual([[own.id], [own.hearingId]])
        expect(idsOf(changes, 'members')).toHaveLength(1)
        expect([court, keeper, unused].map(({ id }) => idsOf(changes, 'listItems').includes(id))).toEqual([
            true,
            true,
            false,
        ])
        await owner.ok('GET', `/cases/${own.id}`)
    })
})

test('a cursor of another firm or epoch is 410, on a write too', async () => {
    const { backend, colleague, remove } = await openFirm()
    const edit = async (cursor) =>
        (await colleague.call('PATCH', '/settings', { feeModule: true }, { 'feed-cursor': cursor })).body
    const old = await colleague.sync()
    await remove(colleague)
    await colleague.ok('POST', '/firms', { name: 'Own chambers', countryCode: 'IN' })
    expect((await edit(old.cursor)).code).toBe('scope_changed')
    const { cursor } = await colleague.sync()
    expect((await edit(cursor)).feeModule).toBe(true)
    await backend.db.updateTable('installation').set({ epoch: 'restored' }).execute()
    expect((await edit(cursor)).code).toBe('new_epoch')
    const { token } = await issueToken(backend.services, colleague.user.email)
    expect(await backend.call(token, 'GET', `/sync?cursor=${cursor}`)).toMatchObject({
        status: 410,
        body: { code: 'new_epoch' },
    })
})
