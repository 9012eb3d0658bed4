import { isScheduled } from '@advocate-diary/domain/caseRules'
import { shortDate } from '@advocate-diary/domain/dates/display'
import { CASE_STATUSES, CLIENT_SIDES } from '@advocate-diary/domain/model'
import { numberKey } from '@advocate-diary/domain/search/caseNumbers'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { type TextInputProps, View } from 'react-native'
import { useRows } from '@/src/data/hooks/useDiary'
import { useToday } from '@/src/data/hooks/useToday'
import { datesOf } from '@/src/data/rows/caseHearings'
import { DateField } from '@/src/modules/dates/DateField'
import { ClientField } from '../../clients/ClientField'
import { PhoneField } from '../../clients/PhoneField'
import { HearingDateField } from '../../dates/HearingDateField'
import { Banner } from '../../kit/Banner'
import { Field } from '../../kit/Field'
import { Group } from '../../kit/Group'
import { Segments } from '../../kit/Segments'
import { TextField } from '../../kit/TextField'
import { ListField } from '../../lists/field/ListField'
import { SharingSwitch } from '../SharingSwitch'
import type { CaseValues } from './caseValues'
import { numbersInCourt } from './sameNumber'
import type { CaseDraft } from './useCaseForm'

type Props = { form: CaseDraft; spot: (field: keyof CaseValues) => (view: View | null) => void }

type TextName = 'caseNumber' | 'cnr' | 'otherNumbers' | 'title' | 'opposingParty' | 'opposingLawyerName' | 'notes'

function CaseText({
    form,
    spot,
    field,
    ...input
}: Props & TextInputProps & { field: TextName; hint?: string }): ReactNode {
    const { t } = useTranslation()
    const ofPart = Object.entries(form.errors).find(([name]) => name.startsWith(`${field}.`))
    const blank = ['cnr', 'opposingParty', 'opposingLawyerName'].includes(field) ? null : ''
    return (
        <View ref={spot(field)}>
            <TextField
                label={t(`cases.field.${field}`)}
                value={form.values[field] ?? ''}
                error={form.errors[field] ?? ofPart?.[1]}
                autoCapitalize="words"
                autoComplete="off"
                autoCorrect={false}
                onChangeText={(text) => form.set(field, text || blank)}
                {...input}
            />
        </View>
    )
}

const LIST_KIND = { courtId: 'court', caseTypeId: 'caseType', stageId: 'stage', nextPurposeId: 'purpose' } as const

function CaseList({ form, spot, field }: Props & { field: keyof typeof LIST_KIND }): ReactNode {
    const { t } = useTranslation()
    const kind = LIST_KIND[field]
    return (
        <View ref={spot(field)}>
            <ListField
                kind={kind}
                label={t(`cases.list.${kind}`)}
                required={kind === 'court'}
                value={form.values[field]}
                error={form.errors[field]}
                caseNumber={kind === 'caseType' ? form.values.caseNumber : undefined}
                caseTypeId={kind === 'caseType' ? undefined : form.values.caseTypeId}
                onChange={(id) => form.set(field, id)}
            />
        </View>
    )
}

export function CourtFields(props: Props): ReactNode {
    const { t } = useTranslation()
    const { values, matter, busy } = props.form
    const numbers = useRows(['cases', 'listItems'], numbersInCourt, values.courtId, matter?.id)
    // While it is being saved, a new case would find itself.
    const twin = values.caseNumber && !(busy && !matter) ? numbers.get(numberKey(values.caseNumber)) : undefined
    return (
        <Group padded footnote={t('cases.requiredNote')}>
            <CaseText
                {...props}
                field="caseNumber"
                placeholder={t('cases.numberExample')}
                autoCapitalize="characters"
                autoFocus={!matter}
            />
            {twin && (
                <Banner
                    tone="warning"
                    message={t('cases.sameNumber', { number: twin.caseNumber, title: twin.title })}
                />
            )}
            <CaseText {...props} field="title" placeholder={t('cases.titleExample')} />
            <CaseList {...props} field="courtId" />
            <CaseList {...props} field="caseTypeId" />
            <CaseList {...props} field="stageId" />
        </Group>
    )
}

/** What saving will do to the hearing that is already there, where that may surprise. */
function useNextDateNote({ next, due, changes }: CaseDraft): string | undefined {
    const { t } = useTranslation()
    const today = useToday()
    if (!next) return undefined
    if (changes.nextDate === undefined) return next.date < today ? t('cases.nextDatePast') : undefined
    const date = shortDate(next.date)
    if (changes.nextDate === null) return t('cases.savingCancels', { count: 1, dates: date })
    return t(due ? 'cases.savingAdjourns' : 'cases.savingMoves', { date })
}

export function NextDateFields(props: Props): ReactNode {
    const { t } = useTranslation()
    const { form, spot } = props
    return (
        <Group padded heading={t('cases.nextHearing')} footnote={useNextDateNote(form)}>
            <View ref={spot('nextDate')}>
                <HearingDateField
                    label={t('cases.field.nextDate')}
                    caseId={form.matter?.id}
                    courtId={form.values.courtId}
                    hearing={form.next}
                    value={form.values.nextDate}
                    error={form.errors.nextDate || null}
                    onChange={form.setNextDate}
                    onProblem={(problem) => form.setProblem('nextDate', problem)}
                />
            </View>
            <CaseList {...props} field="nextPurposeId" />
        </Group>
    )
}

export function PartyFields(props: Props): ReactNode {
    const { t } = useTranslation()
    const { spot } = props
    const { values, errors, set } = props.form
    return (
        <Group padded heading={t('cases.parties')}>
            <View ref={spot('clientId')}>
                <ClientField value={values.clientId} error={errors.clientId} onChange={(id) => set('clientId', id)} />
            </View>
            <Field label={t('cases.field.clientSide')}>
                <Segments
                    label={t('cases.field.clientSide')}
                    choices={CLIENT_SIDES.map((id) => ({ id, label: t(`cases.side.${id}`) }))}
                    value={values.clientSide}
                    onChange={(side) => set('clientSide', side === values.clientSide ? null : side)}
                />
            </Field>
            <CaseText {...props} field="opposingParty" />
            <CaseText {...props} field="opposingLawyerName" />
            <View ref={spot('opposingLawyerPhone')}>
                <PhoneField
                    label={t('cases.field.opposingLawyerPhone')}
                    value={values.opposingLawyerPhone}
                    error={errors.opposingLawyerPhone}
                    onChange={(typed) => set('opposingLawyerPhone', typed)}
                />
            </View>
        </Group>
    )
}

export function RecordFields(props: Props): ReactNode {
    const { t } = useTranslation()
    const { spot } = props
    const { values, changes, errors, hearings, set, setProblem } = props.form
    const cancelled = changes.status && changes.status !== 'open' ? hearings.filter(isScheduled) : []
    return (
        <>
            <Group padded heading={t('cases.record')}>
                <CaseText {...props} field="cnr" placeholder={t('cases.cnrExample')} autoCapitalize="characters" />
                <CaseText
                    {...props}
                    field="otherNumbers"
                    hint={t('cases.otherNumbersHint')}
                    autoCapitalize="characters"
                />
                <View ref={spot('filingDate')}>
                    <DateField
                        past
                        label={t('cases.field.filingDate')}
                        value={values.filingDate}
                        error={errors.filingDate || null}
                        onChange={(date) => set('filingDate', date)}
                        onProblem={(problem) => setProblem('filingDate', problem)}
                    />
                </View>
                <Field label={t('cases.field.status')}>
                    <Segments
                        label={t('cases.field.status')}
                        choices={CASE_STATUSES.map((id) => ({ id, label: t(`cases.status.${id}`) }))}
                        value={values.status}
                        onChange={(status) => set('status', status)}
                    />
                </Field>
                {cancelled.length > 0 && (
                    <Banner
                        tone="warning"
                        message={t('cases.savingCancels', { count: cancelled.length, dates: datesOf(cancelled) })}
                    />
                )}
                <CaseText {...props} field="notes" multiline autoCapitalize="sentences" autoCorrect />
            </Group>
            <SharingSwitch
                caseId={props.form.matter?.id}
                value={values.visibility}
                onChange={(visibility) => set('visibility', visibility)}
            />
        </>
    )
}
