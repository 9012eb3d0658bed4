import { agreeFee } from '@advocate-diary/domain/operations/fees/agreeFee'
import { deleteAgreement } from '@advocate-diary/domain/operations/fees/deleteAgreement'
import { updateAgreement } from '@advocate-diary/domain/operations/fees/updateAgreement'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiary } from '@/src/data/hooks/useDiary'
import { FormPanel } from '../kit/FormPanel'
import { TextField } from '../kit/TextField'
import { performOrRestore } from '../sync/restoring'
import { useSave } from '../sync/useSave'
import type { FeeTotals } from './feeTotals'
import { useAmount } from './useAmount'

type Props = { caseId: string; totals: FeeTotals; onClose: () => void }

export function AgreementPanel({ caseId, totals, onClose }: Props): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const { save, errors, busy } = useSave()
    const [opened] = useState(totals.agreement)
    const { agreement = opened, currency } = totals
    const amount = useAmount(agreement?.amountMinor, currency)
    const emptied = !!agreement && !amount.field.value.trim()
    const [notes, setNotes] = useState<string>()
    const write = async (): Promise<void> => {
        // An amount that was not touched is not sent, as another device may have changed it.
        if (agreement && !amount.touched) await performOrRestore(diary, updateAgreement, { id: caseId, notes })
        else if (emptied) await diary.perform(deleteAgreement, { id: caseId })
        else
            await performOrRestore(diary, agreeFee, {
                caseId,
                amountMinor: amount.read(),
                currency,
                notes: agreement ? notes : (notes ?? ''),
            })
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
                hint={emptied ? t('fees.emptied') : amount.field.hint}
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
