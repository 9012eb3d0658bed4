import { randomUUID } from 'node:crypto'
import { fireEvent, screen, waitFor } from 'expo-router/testing-library'
import { openApp } from '@/test/app'
import { phone } from '@/test/phone'

test('with no signal, the list reaches the printer, and the share sheet as PDF and CSV', async () => {
    const seed = async (call) => {
        const add = async (path, fields) => (await call('POST', path, { id: randomUUID(), ...fields })).id
        const courtId = await add('/list-items', { kind: 'court', label: 'Saket Court 12' })
        const caseId = await add('/cases', { caseNumber: 'OS 7/2027', title: 'राम v. Rao', courtId })
        await add('/hearings', { caseId, date: '2027-03-10' })
    }
    await openApp({ path: '/print', now: new Date('2027-03-10T11:00:00').getTime(), seed })
    phone.connected = false
    const take = async (label, count) => {
        fireEvent.press(await screen.findByLabelText(label))
        await waitFor(() => expect(phone.shared).toHaveLength(count))
        await waitFor(() => expect(screen.getByLabelText(label)).not.toBeBusy())
    }

    await take('Share PDF', 1)
    await take('Export CSV', 2)
    await take('Print or save as PDF', 2)
    expect(
        phone.shared.map(({ uri, mimeType, content }) => [uri, mimeType, `${content}`.includes('राम v. Rao')]),
    ).toEqual([
        ['file:///cache/shared/hearings-2027-03-10.pdf', 'application/pdf', true],
        ['file:///cache/shared/hearings-2027-03-10.csv', 'text/csv', true],
    ])
    expect(phone.printed).toMatchObject(
        Array(2).fill({ width: 595, height: 842, html: expect.stringContaining('OS 7/2027') }),
    )
})
