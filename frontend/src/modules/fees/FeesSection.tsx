import { shortDate } from '@advocate-diary/domain/dates/display'
import { formatMoney } from '@advocate-diary/domain/money'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { Diary } from '@/src/data/diary'
import { useDiary, useDiaryValue, useRows } from '@/src/data/hooks/useDiary'
import { Banner } from '../kit/Banner'
import { joinFacts } from '../kit/facts'
import { Group } from '../kit/Group'
import { Row } from '../kit/Row'
import { useCanEdit } from '../sync/useCanEdit'
import { AgreementPanel } from './AgreementPanel'
import { type FeeTotals, feeTotals } from './feeTotals'
import { PaymentPanel } from './PaymentPanel'

function totalsOf({ rows }: Diary, caseId: string): FeeTotals {
    return feeTotals(rows, caseId)
}

/** The fees of one's own case, while the fee module is on. */
export function FeesSection({ caseId }: { caseId: string }): ReactNode {
    const { t } = useTranslation()
    const { firm } = useDiary()
    const on = useDiaryValue((_state, diary) => diary.settings.feeModule)
    const canEdit = useCanEdit()
    const totals = useRows(['feeAgreements', 'feePayments'], totalsOf, caseId)
    /** The agreement, a new payment, or a payment's id. */
    const [open, setOpen] = useState<string | null>(null)
    if (!on) return null
    const { agreement, payments, currency, outstanding } = totals
    const money = (amountMinor: number): string => formatMoney(amountMinor, currency, firm.countryCode)
    const opener = (what: string): { mark?: 'chevron'; onPress?: () => void } =>
        canEdit ? { mark: 'chevron', onPress: () => setOpen(what) } : {}
    const close = (): void => setOpen(null)
    return (
        <>
            <Group heading={t('fees.title')}>
                <Row
                    label={t('fees.agreed')}
                    detail={agreement?.notes}
                    value={agreement ? money(totals.agreed) : t('fees.notSet')}
                    {...opener('agreement')}
                />
                <Row label={t('fees.received')} value={money(totals.received)} />
                {agreement && <Row label={t('fees.outstanding')} value={money(outstanding)} />}
                {payments.map(({ id, receivedOn, mode, note, amountMinor }) => (
                    <Row
                        key={id}
                        label={shortDate(receivedOn)}
                        detail={joinFacts(mode, note)}
                        value={money(amountMinor)}
                        {...opener(id)}
                    />
                ))}
                <Row
                    icon="plus"
                    tone="accent"
                    label={t('fees.add')}
                    disabled={!canEdit}
                    onPress={() => setOpen('payment')}
                />
            </Group>
            {agreement && outstanding < 0 && (
                <Banner tone="warning" message={t('fees.overpaid', { amount: money(-outstanding) })} />
            )}
            {open === 'agreement' && <AgreementPanel caseId={caseId} totals={totals} onClose={close} />}
            {open && open !== 'agreement' && (
                <PaymentPanel
                    caseId={caseId}
                    currency={currency}
                    paymentId={open === 'payment' ? undefined : open}
                    onClose={close}
                />
            )}
        </>
    )
}
