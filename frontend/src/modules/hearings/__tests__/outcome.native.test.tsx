import { randomUUID } from 'node:crypto'
import { act, fireEvent, screen } from 'expo-router/testing-library'
import { openApp } from '@/test/app'
import { phone } from '@/test/phone'

const NOW = new Date('2027-03-10T11:00:00').getTime()

test('an outcome is recorded in three taps with no signal, and is sent later', async () => {
    const seed = async (call) => {
        const add = async (path, fields) => (await call('POST', path, { id: randomUUID(), ...fields })).id
        const courtId = await add('/list-items', { kind: 'court', label: 'Saket Court 12' })
        const caseId = await add('/cases', { caseNumber: 'OS 7/2027', title: 'Rao v. Rao', courtId })
        await add('/hearings', { caseId, date: '2027-03-10' })
        return caseId
    }
    const { diary, call, seeded: caseId } = await openApp({ now: NOW, seed })

    phone.connected = false
    fireEvent.press(await screen.findByLabelText('Record outcome, OS 7/2027'))
    // Text that is already a date stays as typed, as the year may be still to come.
    fireEvent.changeText(screen.getByLabelText('Next date'), '14/4')
    expect(screen.getByDisplayValue('14/4')).toBeTruthy()
    fireEvent.press(screen.getByLabelText(/^Friday, 28 May 2027/))
    fireEvent.press(screen.getByLabelText('Save'))
    expect(await screen.findByLabelText('Correct outcome, OS 7/2027, Done, Fri 28 May')).toBeTruthy()
    expect(screen.getByText('1 of 1 recorded')).toBeTruthy()

    phone.connected = true
    await act(() => diary.sync())
    const { items } = await call('GET', `/hearings?caseId=${caseId}`)
    expect(items.map(({ date, state }) => `${date} ${state}`).sort()).toEqual([
        '2027-03-10 done',
        '2027-05-28 scheduled',
    ])
})
