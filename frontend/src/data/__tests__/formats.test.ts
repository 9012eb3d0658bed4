import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { gunzipSync } from 'node:zlib'
import { startStandIn } from '@advocate-diary/backend/standIn'
import { describe, expect, onTestFinished, test } from 'vitest'
import { TestDevice } from './support/testDevice'

// Earlier releases wrote these files, with a queue that holds each operation. Never write them again.
describe.each(['database1', '0.1.0'])('what was stored by %s', (release) => {
    const fixture = (name) => gunzipSync(readFileSync(new URL(`formats/${release}/${name}.gz`, import.meta.url)))
    const { now, exported, shown, queued } = JSON.parse(fixture('expected.json'))
    const stored = () => new Map(JSON.parse(fixture('device.json')))

    async function openDatabase() {
        const folder = mkdtempSync(join(tmpdir(), 'formats-'))
        writeFileSync(join(folder, 'diary.sqlite'), fixture('diary.sqlite'))
        const server = await startStandIn({ file: join(folder, 'diary.sqlite'), now: () => now })
        onTestFinished(() => server.close().then(() => rmSync(folder, { recursive: true })))
        return server
    }

    function expectShown({ diary }) {
        for (const [entity, rows] of Object.entries(shown)) {
            expect(diary.rows.all(entity)).toHaveLength(rows.length)
            for (const { seq: _seq, updatedAt: _at, deletedAt, ...row } of rows) {
                // One queue gives a date to a closed case, and a case with a scheduled hearing is open.
                const listed = shown.hearings.some(({ caseId, state }) => caseId === row.id && state === 'scheduled')
                const expected = entity === 'cases' && listed ? { ...row, status: 'open' } : row
                expect(diary.rows.get(entity, row.id)).toMatchObject(expected)
                // The backend dates a deletion from its receipt.
                expect(Boolean(diary.rows.get(entity, row.id).deletedAt)).toBe(Boolean(deletedAt))
            }
        }
    }

    test('the database opens whole, and can be searched', async () => {
        const server = await openDatabase()
        expect((await server.call(stored().get('token'), 'GET', '/export')).body).toMatchObject(exported)
        const matter = exported.cases.find(({ clientId, deletedAt }) => clientId && !deletedAt)
        const q = `${matter.caseNumber} ${exported.clients.find(({ id }) => id === matter.clientId).name}`
        const { body } = await server.call(stored().get('token'), 'GET', `/cases?${new URLSearchParams({ q })}`)
        expect(body.items[0].id).toBe(matter.id)
    })

    test('the device’s copy and queue open whole, and the queue is sent', async () => {
        const device = new TestDevice(await openDatabase(), { now: () => now })
        device.store.values = stored()
        await device.start()
        await device.diary.catchUp()
        expect(device.requests).toEqual([])
        expect(device.edits.map(({ name }) => name)).toEqual(queued)
        expectShown(device)

        await device.diary.sync()
        expect(device.edits).toEqual([])
        expectShown(device)
    })
})
