import { router } from 'expo-router'
import { type ReactNode, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiary, useDiaryValue } from '@/src/data/hooks/useDiary'
import { ActionButton } from '../kit/ActionButton'
import { Page } from '../kit/Page'
import { backendBilling } from './billing'
import { PlanSummary } from './PlanSummary'

function FirmPlan(): ReactNode {
    const diary = useDiary()
    const firm = useDiaryValue(() => diary.firm)
    const billing = useMemo(() => backendBilling(diary), [diary])
    return (
        <PlanSummary
            key={firm.seq}
            billing={billing}
            known={diary.entitlement}
            chosen={firm.chosenPlan}
            owner={firm.ownerId === diary.userId}
        />
    )
}

export function SubscriptionScreen(): ReactNode {
    const { t } = useTranslation()
    return (
        <Page title={t('account.subscription')} back="/settings">
            <FirmPlan />
        </Page>
    )
}

/** The subscription as a new firm first sees it, on the way to Today. */
export function WelcomeScreen(): ReactNode {
    const { t } = useTranslation()
    return (
        <Page title={t('account.subscription')}>
            <FirmPlan />
            <ActionButton label={t('account.continue')} onPress={() => router.replace('/')} />
        </Page>
    )
}
