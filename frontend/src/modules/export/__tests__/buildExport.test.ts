import JSZip from 'jszip'
import { expect, test } from 'vitest'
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
