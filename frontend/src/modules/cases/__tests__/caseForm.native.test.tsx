import { randomUUID } from 'node:crypto'
import { act, fireEvent, screen } from 'expo-router/testing-library'
import { openApp } from '@/test/app'
import { phone } from '@/test/phone'

test('Case Edit blocks a case with no court, and then saves it with no signal', async () => {
    const { call, diary, seeded } = await openApp({
        path: '/cases/new',
        now: new Date('2027-03-10T11:00:00').getTime(),
        seed: (call) => call('POST', '/list-items', { id: randomUUID(), kind: 'court', label: 'District Court' }),
    })
    phone.connected = false
    fireEvent.changeText(await screen.findByLabelText('Case number'), 'O.S. 7/2027')
    fireEvent.changeText(screen.getByLabelText('Title'), 'Rao v. Mehta')
    fireEvent.changeText(screen.getByLabelText('Next date'), '24/3')
    fireEvent.changeText(screen.getByLabelText('Opposing lawyer’s phone'), '98765 43210')
    fireEvent.press(screen.getByLabelText('Save'))
    await screen.findByText('This is required.')
    expect(diary.rows.all('cases')).toEqual([])

    fireEvent.press(screen.getByLabelText(/^Find or add.*Court/i))
    fireEvent.press(await screen.findByText('District Court'))
    fireEvent.press(screen.getByLabelText('Save'))
    await screen.findByText('Next: Wednesday, 24 March 2027')

    phone.connected = true
    await act(() => diary.sync())
    expect((await call('GET', '/cases')).items).toMatchObject([
        { caseNumber: 'O.S. 7/2027', courtId: seeded.id, opposingLawyerPhone: '+919876543210' },
    ])
})
