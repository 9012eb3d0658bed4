import { shortDate } from '@advocate-diary/domain/dates/display'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiaryValue } from '@/src/data/hooks'
import { ActionButton } from '../kit/ActionButton'
import { Group } from '../kit/Group'
import { Page } from '../kit/Page'
import { Row } from '../kit/Row'

function PlanSummary(): ReactNode {
    const { t } = useTranslation()
    const { plan, trialEndsAt } = useDiaryValue((_state, diary) => diary.firm)
    const state = useDiaryValue((_state, diary) => diary.entitlement.state)
    return (
        <Group>
            <Row label={t('account.plan')} value={plan === 'trial' ? t('account.freeTrial') : plan} />
            <Row label={t('account.state')} value={t(`account.state.${state}`)} />
            <Row label={t('account.trialEnds')} value={shortDate(trialEndsAt)} />
        </Group>
    )
}

export function SubscriptionScreen(): ReactNode {
    const { t } = useTranslation()
    return (
        <Page title={t('account.subscription')} back="/settings">
            <PlanSummary />
        </Page>
    )
}

/** The subscription as a new firm first sees it, on the way to Today. */
export function WelcomeScreen(): ReactNode {
    const { t } = useTranslation()
    return (
        <Page title={t('account.subscription')}>
            <PlanSummary />
            <ActionButton label={t('account.continue')} onPress={() => router.replace('/')} />
        </Page>
    )
}
