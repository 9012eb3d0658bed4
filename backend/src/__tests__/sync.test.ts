import { randomUUID } from 'node:crypto'
import { describe, expect, onTestFinished, test, vi } from 'vitest'
import { Ledger } from '../store/ledger'
import { actingAs, DAY, freshDatabase, openFirm } from './harness'
import { memberOf } from './office'
import { builtCommand, overHttp } from './processes'

describe('many edits in a request', () => {
    const change = ({ id }, fields) => ({
        id: randomUUID(),
        name: 'updateCase',
        input: { id, ...fields },
        subjects: [id],
    })
    const send = async (user, edits) => (await user.ok('POST', '/sync/edits', { edits })).answers
    const statusesOf = (answers) => answers.map(({ status }) => status)

    test('each is applied, refused and repeated on its own, and a failure holds back only its case', async () => {
        vi.spyOn(console, 'error').mockImplementation(() => {})
        const { owner, addCase } = await openFirm()
        const [good, refused, failing] = [await addCase(owner), await addCase(owner), await addCase(owner)]
        const { store } = Ledger.prototype
        vi.spyOn(Ledger.prototype, 'store').mockImplementation(async function (rows) {
            await store.call(this, rows)
            if (rows[0].row.id === failing.id) throw new Error('The database failed.')
        })
        onTestFinished(() => vi.restoreAllMocks())
        const edits = [
            change(refused, { title: '' }),
            change(failing, { notes: 'Half stored' }),
            { ...change(good), name: 'ofALaterVersion', subjects: [] },
            ...[refused, failing, good].map((matter) => change(matter, { notes: 'Sent' })),
        ]
        const answers = await send(owner, edits)
        expect(statusesOf(answers)).toEqual([422, 500, 422, 424, 424, 200])
        expect(answers[0].fields).toEqual({ title: 'This is required.' })
        expect(await owner.ok('GET', `/cases/${good.id}`)).toMatchObject({ notes: 'Sent', seq: answers[5].position })
        expect((await owner.ok('GET', `/cases/${failing.id}`)).notes).toBe('')

        await owner.ok('PATCH', `/cases/${good.id}`, { notes: 'Later' })
        expect(statusesOf(await send(owner, edits))).toEqual(statusesOf(answers))
        expect((await owner.ok('GET', `/cases/${good.id}`)).notes).toBe('Later')
    })

    test('on an expired plan a case is still made private', async () => {
        const { owner, addCase, clock } = await openFirm()
        const [one, other] = [await addCase(owner), await addCase(owner, { visibility: 'firm' })]
        clock.now += 40 * DAY
        const edits = [change(one, { notes: 'Waits' }), change(other, { visibility: 'private' })]
        expect(statusesOf(await send(owner, edits))).toEqual([402, 200])
    })
})

describe('a request that waits', () => {
    /** Resolves once the server holds the request, with the reply that is to come. */
    async function waitOn({ app }, user) {
        const { size } = app.waitingRoom
        const reply = user.call('GET', `/sync?wait=50&cursor=${(await user.sync()).cursor}`)
        await vi.waitUntil(() => app.waitingRoom.size > size, 30_000)
        return { reply }
    }

    test('is answered by a commit, an invitation, a removal and the server’s stopping', {
        timeout: 45_000,
    }, async () => {
        const { backend, owner, colleague, addCase } = await openFirm()
        const rival = actingAs(backend, await backend.register('rival@example.com'))
        const answerTo = async (event) => {
            const { reply } = await waitOn(backend, colleague)
            await rival.add('/clients', { name: 'No news for another firm' })
            await event()
            return (await reply).body
        }
        const shared = await answerTo(() => addCase(owner, { visibility: 'firm', title: 'News' }))
        expect(shared.changes).toMatchObject([{ row: { title: 'News' } }])
        const invited = await answerTo(() => rival.ok('POST', '/invitations', { email: colleague.user.email }))
        expect(invited).toMatchObject({ changes: [], invitations: 1 })
        const { id } = await memberOf(colleague)
        expect((await answerTo(() => owner.ok('DELETE', `/members/${id}`))).code).toBe('scope_changed')
        expect((await answerTo(() => backend.app.close())).changes).toEqual([])
    })

    test('ends when its time is up or its caller hangs up, and is not held by a full server', async () => {
        const { backend, owner } = await openFirm()
        const { waitingRoom } = backend.app
        const { cursor } = await owner.sync()
        const timedOut = await owner.ok('GET', `/sync?wait=0.05&cursor=${cursor}`)
        expect([timedOut.nextCursor, timedOut.pollAfter]).toEqual([cursor, undefined])

        const caller = new AbortController()
        const path = `/sync?wait=50&cursor=${cursor}`
        const headers = { authorization: `Bearer ${owner.token}` }
        fetch(`${backend.url}/api${path}`, { headers, signal: caller.signal }).catch(() => {})
        await vi.waitUntil(() => waitingRoom.size === 1, 30_000)
        waitingRoom.capacity = 1
        expect(await owner.ok('GET', path)).toMatchObject({ nextCursor: cursor, pollAfter: 15 })
        caller.abort()
        await vi.waitUntil(() => waitingRoom.size === 0, 30_000)
    })

    describe.runIf(process.env.TEST_DATABASE_URL)('on PostgreSQL', () => {
        const start = builtCommand()

        test('is answered by another process’s commit', { timeout: 45_000 }, async () => {
            const { databaseUrl } = await freshDatabase()
            const { backend, owner } = await openFirm({ databaseUrl, now: Date.now })
            const elsewhere = actingAs(overHttp(await start({ DATABASE_URL: databaseUrl }).printed(/http:\S+/)), owner)
            const { reply } = await waitOn(backend, owner)
            const { id } = await elsewhere.add('/clients', { name: 'Sita' })
            expect((await reply).body.changes).toMatchObject([{ row: { id } }])
        })
    })
})
