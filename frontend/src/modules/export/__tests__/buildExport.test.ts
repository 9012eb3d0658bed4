import JSZip from 'jszip'
import { expect, test } from 'vitest'
import { Api } from '@/src/data/sync/api'
import { buildExport } from '../buildExport'

test('an edit that is sent only while the export downloads is still in the zip', async () => {
    const state = { edits: [{ name: 'updateCase', input: { notes: 'Bring the deed' } }] }
    const call = async () => {
        state.edits = []
        return new JSZip().file('cases.json', '[]').generateAsync({ type: 'arraybuffer' })
    }
    const diary = { sync: async () => undefined, state: { get: () => state }, api: { call }, rows: { all: () => [] } }
    const zip = await JSZip.loadAsync(await buildExport(diary, () => undefined))
    expect(await zip.file('unsent-edits.json').async('string')).toContain('Bring the deed')
})

test.each([
    ['{"code":"busy","message":"An export is running…"}', { status: 503, message: 'An export is running…' }],
    ['<html>Service unavailable</html>', { status: 0, code: 'unreachable' }],
])('an export that is refused with %s says why', async (body, refusal) => {
    const adapter = async (config) => ({
        status: 503,
        data: new TextEncoder().encode(body).buffer,
        headers: {},
        config,
    })
    const api = new Api({ apiUrl: '', adapter })
    const diary = { sync: async () => undefined, state: { get: () => ({ edits: [] }) }, api, rows: { all: () => [] } }
    await expect(buildExport(diary, () => undefined)).rejects.toMatchObject(refusal)
})
