import { randomUUID } from 'node:crypto'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { openApp } from '@/test/app'
import { phone } from '@/test/phone'
import { itemsOf } from '../../listItems'

async function openCourts() {
    const items = ['High Court', 'Family Court', 'जिला न्यायालय'].map((label) => ({ id: randomUUID(), label }))
    const seed = (call) => call('POST', '/list-items/batch', { kind: 'court', items })
    const { diary } = await openApp({ path: '/settings/lists/court', seed })
    phone.connected = false
    return () => itemsOf(diary.rows, 'court').map(({ label }) => label)
}

async function press(name, role = 'button') {
    const target = await screen.findByRole(role, { name })
    await act(async () => fireEvent.press(target))
}

it('saves a dragged order on Done, and not before', async () => {
    const labels = await openCourts()
    await press('More')
    await press('Reorder', 'menuitem')
    fireEvent(await screen.findByTestId('drag-list'), 'reorder', { from: 2, to: 0 })
    expect(labels()[0]).toBe('High Court')
    await press('Done')
    await waitFor(() => expect(labels()).toEqual(['जिला न्यायालय', 'High Court', 'Family Court']))
})

it('offers the list to the share sheet as CSV', async () => {
    await openCourts()
    await press('More')
    await press('Export CSV', 'menuitem')
    await waitFor(() => expect(phone.shared).toHaveLength(1))
    expect(phone.shared[0]).toMatchObject({ uri: expect.stringMatching(/courts\.csv$/), mimeType: 'text/csv' })
    expect(String(phone.shared[0].content)).toContain('जिला न्यायालय')
})
