import { addMonths } from '@advocate-diary/domain/dates/days'
import { longDate } from '@advocate-diary/domain/dates/display'
import { createPayment } from '@advocate-diary/domain/operations/fees/createPayment'
import { deletePayment } from '@advocate-diary/domain/operations/fees/deletePayment'
import { updatePayment } from '@advocate-diary/domain/operations/fees/updatePayment'
import { invalid } from '@advocate-diary/domain/refusal'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiary, useDiaryValue } from '@/src/data/hooks/useDiary'
import { useToday } from '@/src/data/hooks/useToday'
import { i18n } from '@/src/locales/i18n'
import { DateField } from '@/src/modules/dates/DateField'
import { spanText } from '../dates/spanText'
import { ActionButton } from '../kit/ActionButton'
import { agreesTo, ask } from '../kit/ask'
import { FormPanel } from '../kit/FormPanel'
import { TextField } from '../kit/TextField'
import { useTouched } from '../kit/useTouched'
import { performOrRestore } from '../sync/restoring'
import { useSave } from '../sync/useSave'
import { useAmount } from './useAmount'

type Props = { caseId: string; currency: string; paymentId?: string; onClose: () => void }

/** An older payment is more often a slip in the year. */
const USUAL_MONTHS_BACK = 60

async function isMeant(date: string, today: string): Promise<boolean> {
    if (date <= today && date >= addMonths(today, -USUAL_MONTHS_BACK)) return true
    const answer = await ask({
        title: i18n.t('fees.farTitle', { date: longDate(date) }),
        message: i18n.t(date > today ? 'fees.farAhead' : 'fees.farBack', { span: spanText(today, date) }),
        choices: [{ id: 'save', label: i18n.t('fees.farSave') }],
        cancelLabel: i18n.t('fees.farChange'),
    })
    return answer !== null
}

export function PaymentPanel({ caseId, currency, paymentId, onClose }: Props): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const today = useToday()
    const { save, errors, busy } = useSave()
    const [id] = useState(() => paymentId ?? diary.newId())
    const payment = useDiaryValue(() => (paymentId ? diary.rows.get('feePayments', id) : undefined))
    const amount = useAmount(payment?.amountMinor, currency)
    const { values, changes, set } = useTouched({
        receivedOn: payment?.receivedOn ?? today,
        mode: payment?.mode ?? '',
        note: payment?.note ?? '',
    })
    const [dateProblem, setDateProblem] = useState<string | null>(null)
    const write = async (): Promise<void> => {
        const amountMinor = amount.read()
        if (dateProblem) throw invalid('receivedOn', dateProblem)
        if (payment)
            await performOrRestore(diary, updatePayment, { ...changes, ...(amount.touched && { amountMinor }), id })
        else await performOrRestore(diary, createPayment, { ...values, id, caseId, amountMinor })
    }
    const onPress = async (): Promise<void> => {
        if (changes.receivedOn && !(await isMeant(changes.receivedOn, today))) return
        if (await save(write, t('fees.saved'))) onClose()
    }
    const remove = async (): Promise<void> => {
        const agreed = await agreesTo(t('fees.delete'), {
            title: t('fees.deleteTitle'),
            message: t('fees.deleteMessage'),
        })
        if (agreed && (await save(() => diary.perform(deletePayment, { id })))) onClose()
    }
    return (
        <FormPanel
            title={t('fees.payment')}
            dirty={amount.touched || Object.keys(changes).length > 0}
            submit={{ label: t('fees.save'), onPress }}
            {...{ busy, onClose }}
        >
            <TextField
                label={t('fees.amount')}
                {...amount.field}
                error={errors.amountMinor}
                autoFocus={!payment}
                onSubmitEditing={onPress}
            />
            <DateField
                past
                label={t('fees.receivedOn')}
                value={values.receivedOn || null}
                error={errors.receivedOn}
                onChange={(date) => set('receivedOn', date ?? '')}
                onProblem={setDateProblem}
            />
            <TextField
                label={t('fees.mode')}
                placeholder={t('fees.modeExample')}
                value={values.mode}
                error={errors.mode}
                onChangeText={(mode) => set('mode', mode)}
            />
            <TextField
                label={t('fees.note')}
                value={values.note}
                error={errors.note}
                onChangeText={(note) => set('note', note)}
            />
            {payment && <ActionButton kind="danger" label={t('fees.delete')} onPress={remove} />}
        </FormPanel>
    )
}
