import type { FeePayment } from '@advocate-diary/domain/model'
import { createPayment } from '@advocate-diary/domain/operations/fees/createPayment'
import { deletePayment } from '@advocate-diary/domain/operations/fees/deletePayment'
import { updatePayment } from '@advocate-diary/domain/operations/fees/updatePayment'
import { invalid } from '@advocate-diary/domain/refusal'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiary } from '@/src/data/hooks/useDiary'
import { useToday } from '@/src/data/hooks/useToday'
import { DateField } from '@/src/modules/dates/DateField'
import { ActionButton } from '../kit/ActionButton'
import { agreesTo } from '../kit/ask'
import { FormPanel } from '../kit/FormPanel'
import { TextField } from '../kit/TextField'
import { useTouched } from '../kit/useTouched'
import { useSave } from '../sync/useSave'
import { useAmount } from './useAmount'

type Props = { caseId: string; currency: string; payment?: FeePayment; onClose: () => void }

export function PaymentPanel({ caseId, currency, payment, onClose }: Props): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const today = useToday()
    const { save, errors, busy } = useSave()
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
            await diary.perform(updatePayment, { ...changes, ...(amount.touched && { amountMinor }), id: payment.id })
        else await diary.perform(createPayment, { ...values, id: diary.newId(), caseId, amountMinor })
    }
    const onPress = async (): Promise<void> => {
        if (await save(write, t('fees.saved'))) onClose()
    }
    const remove = async (id: string): Promise<void> => {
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
            {payment && <ActionButton kind="danger" label={t('fees.delete')} onPress={() => remove(payment.id)} />}
        </FormPanel>
    )
}
