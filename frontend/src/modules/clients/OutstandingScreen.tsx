import { formatMoney } from '@advocate-diary/domain/money'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiary, useDiaryValue, useRows } from '@/src/data/hooks/useDiary'
import { type AmountOwed, amountsOwed } from '../fees/amountsOwed'
import { EmptyLine } from '../kit/EmptyLine'
import { joinFacts } from '../kit/facts'
import { GroupList } from '../kit/GroupList'
import { MissingScreen } from '../kit/MissingScreen'
import { Page } from '../kit/Page'
import { Row } from '../kit/Row'

export function OutstandingScreen(): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const on = useDiaryValue(() => diary.settings.feeModule)
    const loading = useDiaryValue((state) => state.loading !== null)
    const owed = useRows(['cases', 'clients', 'feeAgreements', 'feePayments'], amountsOwed)
    if (!on) return <MissingScreen />
    const money = (amountMinor: number, currency: string): string =>
        formatMoney(amountMinor, currency, diary.firm.countryCode)
    const totals = new Map<string, number>()
    for (const { currency, amountMinor } of owed) totals.set(currency, (totals.get(currency) ?? 0) + amountMinor)
    const amount = [...totals].map(([currency, total]) => money(total, currency)).join(' + ')
    const row = ({ client, cases, amountMinor, currency }: AmountOwed): ReactNode => (
        <Row
            label={client?.name ?? t('cases.noClient')}
            detail={cases.length > 1 ? t('cases.count', { count: cases.length }) : cases[0].caseNumber}
            value={money(amountMinor, currency)}
            mark="chevron"
            onPress={() => router.push(client ? `/clients/${client.id}` : `/cases/${cases[0].id}`)}
        />
    )
    return (
        <Page
            fill
            title={t('clients.outstanding')}
            subtitle={joinFacts(amount && t('clients.total', { amount }), loading && t('cases.stillLoading'))}
            back="/clients"
        >
            <GroupList items={owed} row={row} empty={<EmptyLine message={t('clients.noneOutstanding')} />} />
        </Page>
    )
}
