import { fireEvent, screen } from 'expo-router/testing-library'
import { openApp } from '@/test/app'

test('the app starts on a phone, and moves between its screens', async () => {
    await openApp({ path: '/settings' })

    fireEvent.press(await screen.findByText('Subscription'))

    await screen.findByText(/trial ends/i)
    expect(screen).toHavePathname('/settings/subscription')
})
