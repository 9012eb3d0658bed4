import { isScheduled } from '@advocate-diary/domain/caseRules'
import { shortDate } from '@advocate-diary/domain/dates/display'
import { numberKey } from '@advocate-diary/domain/search/caseNumbers'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useRows } from '@/src/data/hooks/useDiary'
import { useToday } from '@/src/data/hooks/useToday'
import { datesOf } from '@/src/data/rows/caseHearings'
import { Banner } from '../../kit/Banner'
import { Group } from '../../kit/Group'
import {
    CaseClient,
    type CaseFieldProps,
    CaseList,
    CaseSharing,
    CaseStatus,
    CaseText,
    ClientSide,
    FilingDate,
    LawyerPhone,
    NextDate,
} from './CaseFields'
import type { CaseValues } from './caseValues'
import { numbersInCourt } from './sameNumber'
import type { CaseDraft } from './useCaseForm'
import type { Spot } from './useErrorScroll'

type Props = { form: CaseDraft; spot: Spot }

function fieldOf<Name extends keyof CaseValues>({ form, spot }: Props, field: Name): CaseFieldProps<Name> {
    const { values, errors, set, setNextDate, setProblem } = form
    const ofPart = Object.entries(errors).find(([name]) => name.startsWith(`${field}.`))
    return { field, value: values[field], error: errors[field] ?? ofPart?.[1], spot, set, setNextDate, setProblem }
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
                {...fieldOf(props, 'caseNumber')}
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
            <CaseText {...fieldOf(props, 'title')} placeholder={t('cases.titleExample')} />
            <CaseList {...fieldOf(props, 'courtId')} caseTypeId={values.caseTypeId} />
            <CaseList {...fieldOf(props, 'caseTypeId')} caseNumber={values.caseNumber} />
            <CaseList {...fieldOf(props, 'stageId')} caseTypeId={values.caseTypeId} />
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
    const { matter, values, next } = props.form
    return (
        <Group padded heading={t('cases.nextHearing')} footnote={useNextDateNote(props.form)}>
            <NextDate {...fieldOf(props, 'nextDate')} caseId={matter?.id} courtId={values.courtId} hearing={next} />
            <CaseList {...fieldOf(props, 'nextPurposeId')} caseTypeId={values.caseTypeId} />
        </Group>
    )
}

export function PartyFields(props: Props): ReactNode {
    const { t } = useTranslation()
    return (
        <Group padded heading={t('cases.parties')}>
            <CaseClient {...fieldOf(props, 'clientId')} />
            <ClientSide {...fieldOf(props, 'clientSide')} />
            <CaseText {...fieldOf(props, 'opposingParty')} />
            <CaseText {...fieldOf(props, 'opposingLawyerName')} />
            <LawyerPhone {...fieldOf(props, 'opposingLawyerPhone')} />
        </Group>
    )
}

export function RecordFields(props: Props): ReactNode {
    const { t } = useTranslation()
    const { changes, hearings, matter } = props.form
    const cancelled = changes.status && changes.status !== 'open' ? hearings.filter(isScheduled) : []
    return (
        <>
            <Group padded heading={t('cases.record')}>
                <CaseText {...fieldOf(props, 'cnr')} placeholder={t('cases.cnrExample')} autoCapitalize="characters" />
                <CaseText
                    {...fieldOf(props, 'otherNumbers')}
                    hint={t('cases.otherNumbersHint')}
                    autoCapitalize="characters"
                />
                <FilingDate {...fieldOf(props, 'filingDate')} />
                <CaseStatus {...fieldOf(props, 'status')} />
                {cancelled.length > 0 && (
                    <Banner
                        tone="warning"
                        message={t('cases.savingCancels', { count: cancelled.length, dates: datesOf(cancelled) })}
                    />
                )}
                <CaseText {...fieldOf(props, 'notes')} multiline autoCapitalize="sentences" autoCorrect />
            </Group>
            <CaseSharing {...fieldOf(props, 'visibility')} caseId={matter?.id} />
        </>
    )
}
