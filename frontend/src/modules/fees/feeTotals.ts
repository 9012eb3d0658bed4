import type { FeeAgreement, FeePayment } from '@advocate-diary/domain/model'
import { currencyOf } from '@advocate-diary/domain/money'
import type { DiaryRows } from '@/src/data/rows/tables'

export interface FeeTotals {
    agreement: FeeAgreement | undefined
    /** The latest first. */
    payments: FeePayment[]
    currency: string
    /** In minor units. Below 0, `outstanding` is an overpayment. */
    agreed: number
    received: number
    outstanding: number
}

export function feeTotals(rows: DiaryRows, caseId: string): FeeTotals {
    const agreement = rows.partsOf('feeAgreements', caseId).find(({ deletedAt }) => !deletedAt)
    const payments = rows.partsOf('feePayments', caseId).filter(({ deletedAt }) => !deletedAt)
    payments.sort((a, b) => (a.receivedOn + a.id > b.receivedOn + b.id ? -1 : 1))
    const currency = agreement?.currency ?? currencyOf(rows.all('firms')[0]?.countryCode ?? '')
    const agreed = agreement?.amountMinor ?? 0
    const received = payments.reduce((sum, { amountMinor }) => sum + amountMinor, 0)
    return { agreement, payments, currency, agreed, received, outstanding: agreed - received }
}
