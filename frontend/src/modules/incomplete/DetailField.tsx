import type { Gap } from '@advocate-diary/domain/caseRules'
import type { Case } from '@advocate-diary/domain/model'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ClientField } from '../clients/ClientField'
import { TextField } from '../kit/TextField'
import { ListField } from '../lists/field/ListField'

export type Detail = Exclude<Gap, 'nextHearing'>

type Props = {
    detail: Detail
    /** The one case that it is for, whose number and type suggest values. */
    matter?: Case
    value: string | null
    error: string | undefined
    onChange: (value: string | null) => void
    onSubmit: () => void
}

export function DetailField({ detail, matter, onSubmit, ...field }: Props): ReactNode {
    const { t } = useTranslation()
    const label = t(`incomplete.gap.${detail}`)
    if (detail === 'clientId') return <ClientField {...field} />
    if (detail === 'caseTypeId')
        return <ListField kind="caseType" label={label} caseNumber={matter?.caseNumber} {...field} />
    if (detail === 'stageId') return <ListField kind="stage" label={label} caseTypeId={matter?.caseTypeId} {...field} />
    return (
        <TextField
            label={label}
            error={field.error}
            value={field.value ?? ''}
            autoCapitalize="words"
            onChangeText={field.onChange}
            onSubmitEditing={onSubmit}
        />
    )
}
