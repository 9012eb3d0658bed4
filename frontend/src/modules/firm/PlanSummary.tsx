import { shortDate } from '@advocate-diary/domain/dates/display'
import type { Entitlement } from '@advocate-diary/domain/wire'
import { type ReactNode, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AppState } from 'react-native'
import { Group } from '../kit/Group'
import { Row } from '../kit/Row'
import { useSave } from '../sync/useSave'
import type { BillingService } from './billing'

type Props = { billing: BillingService; known: Entitlement; owner: boolean }

/** Shows `known` at once, and asks again whenever the user comes back from the plan page. */
export function PlanSummary({ billing, known, owner }: Props): ReactNode {
    const { t } = useTranslation()
    const { save, busy } = useSave()
    const [{ plan, state, trialEndsAt }, setEntitlement] = useState(known)
    useEffect(() => {
        const read = (): void => void billing.refresh().then(billing.getEntitlement).then(setEntitlement)
        read()
        const foreground = AppState.addEventListener('change', (now) => now === 'active' && read())
        return () => foreground.remove()
    }, [billing])
    return (
        <Group footnote={owner ? undefined : t('firm.ownerChoosesPlan')}>
            <Row label={t('account.plan')} value={plan === 'trial' ? t('account.freeTrial') : plan} />
            <Row label={t('account.state')} value={t(`account.state.${state}`)} />
            <Row label={t('account.trialEnds')} value={shortDate(trialEndsAt)} />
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
