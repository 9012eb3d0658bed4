import { act, fireEvent, screen } from '@testing-library/react-native'
import { openApp } from '@/test/app'
import { phone } from '@/test/phone'

async function press(name, role = 'button') {
    const target = await screen.findByRole(role, { name })
    await act(async () => fireEvent.press(target))
}

it('adds second and fourth Saturdays with no connection', async () => {
    const { diary } = await openApp({ path: '/settings/closed-days' })
    phone.connected = false
    await press('Add closed days')
    await press('Weekly', 'radio')
    await press('Fourth')
    await press('Second')
    await press('Save')
    await screen.findByRole('button', { name: 'Second and fourth Saturday' })
    expect(diary.rows.all('closures')).toMatchObject([{ weekday: 6, weeks: [2, 4], complexId: null }])
})
