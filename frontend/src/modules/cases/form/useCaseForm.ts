import { otherDatesOf } from '@advocate-diary/domain/hearings/otherDates'
import type { Case, Hearing } from '@advocate-diary/domain/model'
import { seenOf } from '@advocate-diary/domain/operations/witness'
import { Refusal } from '@advocate-diary/domain/refusal'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiary, useDiaryValue, useRows } from '@/src/data/hooks/useDiary'
import { useToday } from '@/src/data/hooks/useToday'
import { cancelledByClosing, hearingsInOrder, nextHearingAmong } from '@/src/data/rows/caseHearings'
import { checkPhone } from '../../clients/checkPhone'
import { type Touched, useTouched } from '../../kit/useTouched'
import { checkFields, type Problems } from '../../sync/checkFields'
import { type FieldErrors, useSave } from '../../sync/useSave'
import { type CaseValues, valuesOf } from './caseValues'
import { type Shown, saveCaseChanges, saveNewCase } from './saveCase'
import { type Answers, useQuestions } from './useQuestions'

/** What "Save and add another" carries to the next case. */
export type Carried = Partial<Pick<CaseValues, 'courtId' | 'nextDate'>>

/** Each clears its field's error, and stays the same function while the form is open. */
export interface CaseSetters extends Pick<Touched<CaseValues>, 'set'> {
    setNextDate(date: string | null, inferred: boolean): void
    /** Notes text that is not a date, which blocks the save. */
    setProblem(field: 'filingDate' | 'nextDate', problem: string | null): void
}

export interface CaseDraft extends Touched<CaseValues>, CaseSetters, Pick<Shown, 'next' | 'due'> {
    hearings: readonly Hearing[]
    matter: Case | undefined
    errors: FieldErrors
    dirty: boolean
    busy: boolean
    /** Resolves to the case's id once it is stored. */
    submit(): Promise<string | undefined>
}

/** The state of Case Edit, for a stored case or a new one. `onFaults` gets the fields that blocked a save. */
export function useCaseForm(
    matter: Case | undefined,
    carried: Carried,
    onFaults: (fields: string[]) => void,
): CaseDraft {
    const { t } = useTranslation()
    const diary = useDiary()
    const today = useToday()
    const visibility = useDiaryValue(() => diary.settings.defaultVisibility)
    const hearings = useRows(['hearings'], hearingsInOrder, matter?.id)
    // Reopening a case offers back the date that closing it cancelled.
    const offered = matter?.status === 'open' ? [] : cancelledByClosing(hearings)
    const next = nextHearingAmong(hearings, today) ?? offered.find(({ date }) => date >= today)
    const touched = useTouched({ ...valuesOf(matter, next, visibility), ...carried })
    const { values, changes, set } = touched
    const earlier = changes.nextDate ? otherDatesOf(hearings, changes.nextDate, today).due : undefined
    const due = !!earlier && earlier.date === next?.date
    const [id] = useState(() => matter?.id ?? diary.newId())
    const [hearingId] = useState(() => diary.newId())
    const [inferred, setInferred] = useState(false)
    const askBeforeSaving = useQuestions({ matter, next, due, inferred }, touched)
    const [problems, setProblems] = useState<Problems>({})
    const { save, errors, setErrors, busy } = useSave()

    const nextDateProblem = (): Problems[string] => {
        if (values.status !== 'open') return null
        const strayPurpose = !next && !values.nextDate && values.nextPurposeId
        return problems.nextDate ?? (strayPurpose ? t('cases.purposeNeedsDate') : null)
    }
    /** The changes as they are to be stored. */
    const checked = async (): Promise<Partial<CaseValues>> => {
        const { phone, problem } = await checkPhone(changes.opposingLawyerPhone, diary.firm.countryCode)
        const edits = 'opposingLawyerPhone' in changes ? { ...changes, opposingLawyerPhone: phone } : changes
        const own = { ...problems, nextDate: nextDateProblem(), opposingLawyerPhone: problem }
        await checkFields((shapes) => shapes.caseFields, { ...values, ...edits }, own).catch((error) => {
            if (error instanceof Refusal) onFaults(Object.keys(error.fields ?? {}))
            throw error
        })
        return edits
    }
    const store = async ({ notes, ...agreed }: Answers, seen: string): Promise<unknown> => {
        const edits = { ...(await checked()), ...(notes && { notes }) }
        return matter
            ? saveCaseChanges(diary, { matter, next, due, hearingId, seen, ...agreed }, edits)
            : saveNewCase(diary, id, hearingId, { ...values, ...edits })
    }
    const dirty = Object.keys(changes).length > 0 || Object.values(problems).some(Boolean)
    const submit = async (): Promise<string | undefined> => {
        if (matter && !dirty) return id
        const seen = seenOf(diary.rows, id)
        if (!(await save(checked))) return undefined
        const agreed = await askBeforeSaving()
        const done = t('cases.saved', { number: values.caseNumber.trim() })
        return agreed && (await save(() => store(agreed, seen), done)) ? id : undefined
    }
    const setters = useMemo((): CaseSetters => {
        const clearError = (field: string): void =>
            setErrors((shown) => (shown[field] ? { ...shown, [field]: '' } : shown))
        return {
            set: (field, value) => {
                set(field, value)
                clearError(field)
            },
            setNextDate: (date, lackedYear) => {
                set('nextDate', date)
                setInferred(lackedYear)
                clearError('nextDate')
            },
            setProblem: (field, problem) => {
                setProblems((noted) => ((noted[field] ?? null) === problem ? noted : { ...noted, [field]: problem }))
                clearError(field)
            },
        }
    }, [set, setErrors])
    return { values, changes, matter, hearings, next, due, errors, dirty, busy, submit, ...setters }
}
