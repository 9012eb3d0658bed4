import { fireEvent, screen, waitFor } from 'expo-router/testing-library'
import JSZip from 'jszip'
import { openApp } from '@/test/app'
import { phone } from '@/test/phone'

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
