import { randomUUID } from 'node:crypto'
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library'
import { Platform } from 'react-native'
import { openApp } from '@/test/app'
import { phone } from '@/test/phone'

const press = async (name) => void fireEvent.press(await screen.findByLabelText(name))

test('with no signal, the SMS app, the mail app and the share sheet get the text, and the log says only that', async () => {
    const [caseId, clientId, courtId] = [randomUUID(), randomUUID(), randomUUID()]
    const seed = async (call) => {
        await call('POST', '/list-items', { id: courtId, kind: 'court', label: 'Family Court' })
        await call('POST', '/clients', { id: clientId, name: 'Sita', phone: '+919876543210', email: 'a+b@example.com' })
        await call('POST', '/cases', { id: caseId, caseNumber: 'OS 7', title: 'Rao v. Rao', courtId, clientId })
    }
    const { call, diary } = await openApp({ path: `/cases/${caseId}`, seed })
    phone.connected = false
    const compose = async () => {
        await press('Message client')
        fireEvent.changeText(screen.getByLabelText('Message'), 'A & B?\n50%')
    }
    const logged = (count) => waitFor(() => expect(diary.rows.all('messages').length).toBe(count))

    await compose()
    phone.lacksAppFor = ['sms:']
    await press('Open in SMS app')
    await screen.findByText(/has no SMS app/)
    phone.lacksAppFor = []
    await press('Open in SMS app')
    await compose()
    await press('E-mail')
    await press('Open in mail app')
    await compose()
    await press('Share')
    await logged(3)
    expect([...phone.opened, ...phone.sharedTexts]).toEqual([
        `sms:+919876543210${Platform.OS === 'ios' ? '&' : '?'}body=A%20%26%20B%3F%0A50%25`,
        'mailto:a%2Bb@example.com?subject=OS%207&body=A%20%26%20B%3F%0D%0A50%25',
        'A & B?\n50%',
    ])
    await waitFor(() => expect(screen.getAllByText('Opened in your app').length).toBeGreaterThanOrEqual(3))

    phone.connected = true
    await act(() => diary.sync())
    expect((await call('GET', '/messages')).items).toMatchObject(
        ['+919876543210', 'a+b@example.com', ''].map((to) => ({ to, state: 'queued', viaDevice: true })),
    )
})
