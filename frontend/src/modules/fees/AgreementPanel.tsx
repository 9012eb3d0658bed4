import { agreeFee } from '@advocate-diary/domain/operations/fees/agreeFee'
import { updateAgreement } from '@advocate-diary/domain/operations/fees/updateAgreement'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiary } from '@/src/data/hooks/useDiary'
import { FormPanel } from '../kit/FormPanel'
import { TextField } from '../kit/TextField'
import { useSave } from '../sync/useSave'
import type { FeeTotals } from './feeTotals'
import { useAmount } from './useAmount'

type Props = { caseId: string; totals: FeeTotals; onClose: () => void }

export function AgreementPanel({ caseId, totals: { agreement, currency }, onClose }: Props): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const { save, errors, busy } = useSave()
    const amount = useAmount(agreement?.amountMinor, currency)
    const [notes, setNotes] = useState<string>()
    const write = async (): Promise<void> => {
        // An amount that was not touched is not sent, as another device may have changed it.
        if (agreement && !amount.touched) await diary.perform(updateAgreement, { id: caseId, notes })
        else await diary.perform(agreeFee, { caseId, amountMinor: amount.read(), currency, notes })
    }
    const onPress = async (): Promise<void> => {
        if (await save(write, t('fees.saved'))) onClose()
    }
    return (
        <FormPanel
            title={t('fees.agreed')}
            dirty={amount.touched || notes !== undefined}
            submit={{ label: t('fees.save'), onPress }}
            {...{ busy, onClose }}
        >
            <TextField
                label={t('fees.amount')}
                {...amount.field}
                error={errors.amountMinor}
                autoFocus
                onSubmitEditing={onPress}
            />
            <TextField
                label={t('fees.notes')}
                multiline
                value={notes ?? agreement?.notes ?? ''}
                error={errors.notes}
                onChangeText={setNotes}
            />
        </FormPanel>
    )
}
