import { fireEvent, screen, waitFor } from 'expo-router/testing-library'
import JSZip from 'jszip'
import { openApp } from '@/test/app'
import { phone } from '@/test/phone'

test('the export reaches the share sheet', async () => {
    await openApp({ path: '/settings' })
    fireEvent.press(await screen.findByText('Export all data'))
    await waitFor(() => expect(phone.shared).toHaveLength(1))
    const zip = await JSZip.loadAsync(phone.shared[0].content.toString('base64'), { base64: true })
    expect(Object.keys(zip.files)).toEqual(expect.arrayContaining(['cases.csv', 'cases.json']))
})
