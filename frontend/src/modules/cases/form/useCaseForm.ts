import type { Case } from '@advocate-diary/domain/model'
import { Refusal } from '@advocate-diary/domain/refusal'
import { useState } from 'react'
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

/** What "Save and add another" carries to the next case. */
export type Carried = Partial<Pick<CaseValues, 'courtId' | 'nextDate'>>

export interface CaseDraft extends Touched<CaseValues>, Omit<Shown, 'matter'> {
    matter: Case | undefined
    errors: FieldErrors
    dirty: boolean
    busy: boolean
    /** Notes text that is not a date, which blocks the save. */
    setProblem(field: 'filingDate' | 'nextDate', problem: string | null): void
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
    const { values, changes } = touched
    const [problems, setProblems] = useState<Problems>({})
    const { save, errors, setErrors, busy } = useSave()

    const nextDateProblem = (): Problems[string] => {
        if (values.status !== 'open') return null
        const strayPurpose = !next && !values.nextDate && values.nextPurposeId
        return problems.nextDate ?? (strayPurpose ? t('cases.purposeNeedsDate') : null)
    }
    const store = async (id: string): Promise<unknown> => {
        const { phone, problem } = await checkPhone(changes.opposingLawyerPhone, diary.firm.countryCode)
        const edits = 'opposingLawyerPhone' in changes ? { ...changes, opposingLawyerPhone: phone } : changes
        const whole = { ...values, ...edits }
        const own = { ...problems, nextDate: nextDateProblem(), opposingLawyerPhone: problem }
        await checkFields((shapes) => shapes.caseFields, whole, own)
        return matter ? saveCaseChanges(diary, { matter, hearings, next }, edits) : saveNewCase(diary, id, whole)
    }
    const dirty = Object.keys(changes).length > 0 || Object.values(problems).some(Boolean)
    const submit = async (): Promise<string | undefined> => {
        if (matter && !dirty) return matter.id
        const id = matter?.id ?? diary.newId()
        const work = (): Promise<unknown> =>
            store(id).catch((error) => {
                if (error instanceof Refusal) onFaults(Object.keys(error.fields ?? {}))
                throw error
            })
        return (await save(work, t('cases.saved', { number: values.caseNumber.trim() }))) ? id : undefined
    }
    const clearError = (field: string): void => {
        if (errors[field]) setErrors({ ...errors, [field]: '' })
    }
    return {
        values,
        changes,
        matter,
        hearings,
        next,
        errors,
        dirty,
        busy,
        submit,
        set: (field, value) => {
            touched.set(field, value)
            clearError(field)
        },
        setProblem: (field, problem) => {
            setProblems((earlier) => ({ ...earlier, [field]: problem }))
            clearError(field)
        },
    }
}
