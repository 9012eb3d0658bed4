import { CASE_STATUSES, CLIENT_SIDES, type Hearing } from '@advocate-diary/domain/model'
import { memo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { type TextInputProps, View } from 'react-native'
import { ClientField } from '../../clients/ClientField'
import { PhoneField } from '../../clients/PhoneField'
import { DateField } from '../../dates/DateField'
import { HearingDateField } from '../../dates/HearingDateField'
import { Field } from '../../kit/Field'
import { Segments } from '../../kit/Segments'
import { TextField } from '../../kit/TextField'
import { ListField } from '../../lists/field/ListField'
import { SharingSwitch } from '../SharingSwitch'
import type { CaseValues } from './caseValues'
import type { CaseSetters } from './useCaseForm'
import type { Spot } from './useErrorScroll'

// Each field is memoised and gets only its own value, so that a key press draws one field and not the whole form.

export type CaseFieldProps<Name extends keyof CaseValues> = CaseSetters & {
    field: Name
    value: CaseValues[Name]
    error: string | undefined
    spot: Spot
}

type TextName = 'caseNumber' | 'cnr' | 'otherNumbers' | 'title' | 'opposingParty' | 'opposingLawyerName' | 'notes'
type TextProps = CaseFieldProps<TextName> & { hint?: string } & Omit<TextInputProps, 'value'>

export const CaseText = memo(function CaseText(props: TextProps): ReactNode {
    const { field, value, spot, set, setNextDate: _date, setProblem: _problem, ...input } = props
    const { t } = useTranslation()
    const blank = ['cnr', 'opposingParty', 'opposingLawyerName'].includes(field) ? null : ''
    return (
        <View ref={spot(field)}>
            <TextField
                label={t(`cases.field.${field}`)}
                value={value ?? ''}
                autoCapitalize="words"
                autoComplete="off"
                autoCorrect={false}
                onChangeText={(text) => set(field, text || blank)}
                {...input}
            />
        </View>
    )
})

const LIST_KIND = { courtId: 'court', caseTypeId: 'caseType', stageId: 'stage', nextPurposeId: 'purpose' } as const
type ListProps = CaseFieldProps<keyof typeof LIST_KIND> & { caseNumber?: string; caseTypeId?: string | null }

export const CaseList = memo(function CaseList(props: ListProps): ReactNode {
    const { field, value, error, spot, set, caseNumber, caseTypeId } = props
    const { t } = useTranslation()
    const kind = LIST_KIND[field]
    return (
        <View ref={spot(field)}>
            <ListField
                {...{ kind, value, error, caseNumber, caseTypeId }}
                label={t(`cases.list.${kind}`)}
                required={kind === 'court'}
                onChange={(id) => set(field, id)}
            />
        </View>
    )
})

type NextDateProps = CaseFieldProps<'nextDate'> & { caseId?: string; courtId: string | null; hearing?: Hearing }

export const NextDate = memo(function NextDate(props: NextDateProps): ReactNode {
    const { field, value, error, spot, setNextDate, setProblem, caseId, courtId, hearing } = props
    const { t } = useTranslation()
    return (
        <View ref={spot(field)}>
            <HearingDateField
                {...{ value, caseId, courtId, hearing }}
                label={t('cases.field.nextDate')}
                error={error || null}
                onChange={setNextDate}
                onProblem={(problem) => setProblem(field, problem)}
            />
        </View>
    )
})

export const FilingDate = memo(function FilingDate(props: CaseFieldProps<'filingDate'>): ReactNode {
    const { field, value, error, spot, set, setProblem } = props
    const { t } = useTranslation()
    return (
        <View ref={spot(field)}>
            <DateField
                past
                label={t('cases.field.filingDate')}
                value={value}
                error={error || null}
                onChange={(date) => set(field, date)}
                onProblem={(problem) => setProblem(field, problem)}
            />
        </View>
    )
})

export const CaseClient = memo(function CaseClient(props: CaseFieldProps<'clientId'>): ReactNode {
    const { field, value, error, spot, set } = props
    return (
        <View ref={spot(field)}>
            <ClientField value={value} error={error} onChange={(id) => set(field, id)} />
        </View>
    )
})

export const ClientSide = memo(function ClientSide({ field, value, set }: CaseFieldProps<'clientSide'>): ReactNode {
    const { t } = useTranslation()
    return (
        <Field label={t('cases.field.clientSide')}>
            <Segments
                label={t('cases.field.clientSide')}
                choices={CLIENT_SIDES.map((id) => ({ id, label: t(`cases.side.${id}`) }))}
                value={value}
                onChange={(side) => set(field, side === value ? null : side)}
            />
        </Field>
    )
})

export const LawyerPhone = memo(function LawyerPhone(props: CaseFieldProps<'opposingLawyerPhone'>): ReactNode {
    const { field, value, error, spot, set } = props
    const { t } = useTranslation()
    return (
        <View ref={spot(field)}>
            <PhoneField
                label={t('cases.field.opposingLawyerPhone')}
                value={value}
                error={error}
                onChange={(typed) => set(field, typed)}
            />
        </View>
    )
})

export const CaseStatus = memo(function CaseStatus({ field, value, set }: CaseFieldProps<'status'>): ReactNode {
    const { t } = useTranslation()
    return (
        <Field label={t('cases.field.status')}>
            <Segments
                label={t('cases.field.status')}
                choices={CASE_STATUSES.map((id) => ({ id, label: t(`cases.status.${id}`) }))}
                value={value}
                onChange={(status) => set(field, status)}
            />
        </Field>
    )
})

export const CaseSharing = memo(function CaseSharing(
    props: CaseFieldProps<'visibility'> & { caseId?: string },
): ReactNode {
    const { field, value, set, caseId } = props
    return <SharingSwitch caseId={caseId} value={value} onChange={(visibility) => set(field, visibility)} />
})
