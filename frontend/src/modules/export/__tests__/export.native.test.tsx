import { randomBytes } from 'node:crypto'
import { perEntity } from '@advocate-diary/domain/records/table'
import { fireEvent, screen, waitFor } from 'expo-router/testing-library'
import JSZip from 'jszip'
import { setImmediate as asMicrotask } from 'react-native/Libraries/Core/Timers/immediateShim'
import { openApp } from '@/test/app'
import { phone } from '@/test/phone'
import { buildExport } from '../buildExport'

test('the export reaches the share sheet, and leaves the phone at sign-out', async () => {
    await openApp({ path: '/settings' })
    fireEvent.press(await screen.findByText('Export all data'))
    await waitFor(() => expect(phone.shared).toHaveLength(1))
    const zip = await JSZip.loadAsync(phone.shared[0].content.toString('base64'), { base64: true })
    expect(Object.keys(zip.files)).toEqual(expect.arrayContaining(['cases.csv', 'cases.json']))

    const cached = () => [...phone.files.keys()].filter((uri) => uri.startsWith('file:///cache'))
    expect(cached()).toHaveLength(1)
    fireEvent.press(screen.getByText('Sign out'))
    await screen.findByText('Cancel')
    fireEvent.press(screen.getAllByText('Sign out').at(-1))
    await screen.findByText('Send code')
    expect(cached()).toEqual([])
})

test('the screen gets turns while the export is compressed, though setImmediate gives it none', async () => {
    const clients = Array.from({ length: 500 }, (_, id) => ({ id: `${id}`, notes: randomBytes(1000).toString('hex') }))
    const diary = {
        sync: async () => undefined,
        state: { get: () => ({ edits: [], serverLacks: 'everything' }) },
        exported: async () => ({ ...perEntity(() => []), clients }),
    }
    let readings = 0
    const spies = [
        jest.spyOn(global, 'setImmediate').mockImplementation(asMicrotask),
        jest.spyOn(Date, 'now').mockImplementation(() => 30 * readings++),
    ]
    let progress = 0
    const drawn = new Set()
    const bytes = await buildExport(diary, (share) => {
        progress = share
        setTimeout(() => drawn.add(progress))
    }).finally(() => spies.map((spy) => spy.mockRestore()))

    expect([...drawn].filter((share) => share > 0.7 && share < 1).length).toBeGreaterThan(10)
    const zip = await JSZip.loadAsync(bytes, { checkCRC32: true })
    expect(JSON.parse(await zip.file('clients.json').async('string'))).toEqual(clients)
})
