import { randomUUID } from 'node:crypto'
import { act, fireEvent, screen } from 'expo-router/testing-library'
import { openApp } from '@/test/app'
import { phone } from '@/test/phone'

test('with no signal, a case is found by a similar spelling, and a deadline is added to it and ticked', async () => {
    const seed = async (call) => {
        const court = await call('POST', '/list-items', { id: randomUUID(), kind: 'court', label: 'District Court' })
        await call('POST', '/cases', {
            id: randomUUID(),
            caseNumber: 'OS 7/2027',
            title: 'Lakshmi v. Irfan',
            courtId: court.id,
        })
    }
    const { call, diary } = await openApp({ path: '/cases', now: new Date('2027-03-10T11:00:00').getTime(), seed })
    phone.connected = false
    fireEvent.changeText(await screen.findByLabelText('Search cases'), 'Laxmi vs Irfan')
    fireEvent.press(await screen.findByText('Similar spelling'))
    fireEvent.press(await screen.findByLabelText('Add deadline'))
    fireEvent.changeText(await screen.findByLabelText('What is due'), 'File the reply')
    fireEvent.press(screen.getByLabelText('Due in 2 weeks'))
    fireEvent.press(screen.getByLabelText('Save'))
    fireEvent.press(await screen.findByLabelText('Done: File the reply'))
    await screen.findByText('Done, was due Wed 24 Mar')

    phone.connected = true
    await act(() => diary.sync())
    expect((await call('GET', '/deadlines')).items).toMatchObject([{ dueOn: '2027-03-24', done: true }])
})
