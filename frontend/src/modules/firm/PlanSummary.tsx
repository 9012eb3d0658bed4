import { shortDate } from '@advocate-diary/domain/dates/display'
import type { Entitlement } from '@advocate-diary/domain/wire'
import { type ReactNode, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AppState } from 'react-native'
import { Group } from '../kit/Group'
import { Row } from '../kit/Row'
import { useSave } from '../sync/useSave'
import type { BillingService } from './billing'

type Props = { billing: BillingService; known: Entitlement; owner: boolean; chosen?: string | null }

/** Shows `known` at once, and asks again whenever the user comes back from the plan page. */
export function PlanSummary({ billing, known, owner, chosen }: Props): ReactNode {
    const { t } = useTranslation()
    const { save, busy } = useSave()
    const [{ plan, state, trialEndsAt }, setEntitlement] = useState(known)
    useEffect(() => {
        const read = (): void => void billing.refresh().then(billing.getEntitlement).then(setEntitlement)
        read()
        const foreground = AppState.addEventListener('change', (now) => now === 'active' && read())
        return () => foreground.remove()
    }, [billing])
    // A subscription can be activated without naming a plan, and is then no trial either.
    const isTrial = state === 'trial' || (state === 'expired' && plan === 'trial')
    const name = isTrial ? t('account.freeTrial') : plan === 'trial' ? t('firm.unnamedPlan') : plan
    return (
        <Group footnote={owner ? undefined : t('firm.ownerChoosesPlan')}>
            <Row label={t('account.plan')} value={name} />
            <Row label={t('account.state')} value={t(`account.state.${state}`)} />
            {isTrial && (
                <Row
                    label={t(state === 'trial' ? 'account.trialEnds' : 'firm.trialEnded')}
                    value={shortDate(trialEndsAt)}
                />
            )}
            {!!chosen && <Row label={t('firm.chosenPlan')} detail={t('firm.chosenWaits')} value={chosen} />}
            {owner && (
                <Row
                    icon="external-link"
                    tone="accent"
                    label={t('firm.seePlans')}
                    disabled={busy}
                    onPress={() => save(billing.openPlanPage)}
                />
            )}
        </Group>
    )
}
