import type { Case } from '@advocate-diary/domain/model'
import { formatMoney } from '@advocate-diary/domain/money'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { Diary } from '@/src/data/diary'
import { useDiary, useDiaryValue, useRows } from '@/src/data/hooks/useDiary'
import { useToday } from '@/src/data/hooks/useToday'
import { byNextDate, standingOf } from '@/src/data/rows/caseHearings'
import { feeTotals } from '../fees/feeTotals'
import { joinFacts } from '../kit/facts'
import { Group } from '../kit/Group'
import { Row } from '../kit/Row'

function casesOf(diary: Diary, clientId: string, today: string): Case[] {
    const undeleted = diary.rows.casesOfClient(clientId).filter(({ deletedAt }) => !deletedAt)
    return byNextDate(diary, undeleted, today)
}

function ClientCase({ matter, today }: { matter: Case; today: string }): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const standing = useDiaryValue(() => standingOf(diary, matter, today).text)
    const amount = useDiaryValue(() => {
        const { outstanding, currency } = feeTotals(diary.rows, matter.id)
        return diary.settings.feeModule && outstanding > 0 && formatMoney(outstanding, currency, diary.firm.countryCode)
    })
    return (
        <Row
            label={matter.caseNumber}
            detail={joinFacts(matter.title, amount && t('clients.owes', { amount }))}
            value={standing}
            mark="chevron"
            onPress={() => router.push(`/cases/${matter.id}`)}
        />
    )
}

/** A client's cases, by their next dates. */
export function ClientCases({ clientId }: { clientId: string }): ReactNode {
    const { t } = useTranslation()
    const today = useToday()
    const cases = useRows(['cases', 'hearings'], casesOf, clientId, today)
    return (
        <Group heading={t('clients.cases')}>
            {cases.length === 0 && <Row tone="secondary" label={t('clients.noCases')} />}
            {cases.map((matter) => (
                <ClientCase key={matter.id} matter={matter} today={today} />
            ))}
        </Group>
    )
}
