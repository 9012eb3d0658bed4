import '@/src/locales/i18n'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { AppState } from 'react-native'
import { AppearanceRoot } from '../../kit/appearance'
import { PlanSummary } from '../PlanSummary'
import { localBilling } from './localBilling'

test('the entitlement is refreshed on return from the plan page', async () => {
    const trial = { plan: 'trial', state: 'trial', trialEndsAt: '2027-04-09' }
    const billing = localBilling(trial)
    const listen = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: () => undefined })
    render(
        <AppearanceRoot>
            <PlanSummary billing={billing} known={trial} owner />
        </AppearanceRoot>,
    )
    fireEvent.press(await screen.findByText('See plans'))
    expect(billing.pagesOpened).toBe(1)
    billing.next = { ...trial, plan: 'Yearly', state: 'active' }
    await act(async () => listen.mock.lastCall[1]('active'))
    expect(await screen.findByText('Active')).toBeTruthy()
})
