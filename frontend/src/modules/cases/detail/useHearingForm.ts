import { shortDate } from '@advocate-diary/domain/dates/display'
import type { Case, Hearing } from '@advocate-diary/domain/model'
import { cancelHearing } from '@advocate-diary/domain/operations/hearings/cancelHearing'
import { createHearing } from '@advocate-diary/domain/operations/hearings/createHearing'
import { updateHearing } from '@advocate-diary/domain/operations/hearings/updateHearing'
import { seenOf } from '@advocate-diary/domain/operations/witness'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { Saved } from '@/src/data/diary'
import { useDiary } from '@/src/data/hooks/useDiary'
import { askAboutDate } from '../../dates/askAboutDate'
import { agreesTo } from '../../kit/ask'
import { type Touched, useTouched } from '../../kit/useTouched'
import { checkFields } from '../../sync/checkFields'
import { restoreCaseFirst } from '../../sync/restoring'
import { type FieldErrors, useSave } from '../../sync/useSave'
import { mayReplaceDate, useChangedUnseen } from '../arrivals'

type HearingValues = Pick<Hearing, 'time' | 'purposeId'> & { date: string | null }

interface HearingForm extends Omit<Touched<HearingValues>, 'changes'> {
    itemNumber: string
    errors: FieldErrors
    dirty: boolean
    busy: boolean
    setDate(date: string | null, inferred: boolean): void
    /** Notes text that is not a date, which blocks the save. */
    setProblem(problem: string | null): void
    setItemNumber(text: string): void
    /** These resolve to whether the panel is finished with. */
    submit(): Promise<boolean>
    cancel(hearing: Hearing): Promise<boolean>
}

/** The state of Add hearing, Edit hearing and Schedule again. */
export function useHearingForm({ id: caseId, status }: Case, hearing: Hearing | undefined): HearingForm {
    const { t } = useTranslation()
    const diary = useDiary()
    const [newId] = useState(() => diary.newId())
    const { date = null, time = null, purposeId = null, state } = hearing ?? {}
    const { values, changes, set } = useTouched<HearingValues>({ date, time, purposeId })
    const [typedItem, setItemNumber] = useState<string>()
    const [inferred, setInferred] = useState(false)
    const [problem, setProblem] = useState<string | null>(null)
    const { save, errors, setErrors, busy } = useSave()
    const movedUnseen = useChangedUnseen(date, 'date' in changes)
    const dirty = Object.keys(changes).length > 0 || typedItem !== undefined || !!problem

    const write = async (
        date: string,
        seen: string,
        { move, follows }: { move?: Hearing; follows?: Hearing },
    ): Promise<Saved> => {
        await restoreCaseFirst(diary, caseId)
        const fields = { ...changes, itemNumber: typedItem, seen }
        if (!hearing || move) {
            const others = { moveHearingId: move?.id, followsHearingId: follows?.id }
            return diary.perform(createHearing, { ...fields, id: newId, caseId, date, ...others })
        }
        const again = state === 'cancelled' ? 'scheduled' : undefined
        return diary.perform(updateHearing, {
            ...fields,
            id: hearing.id,
            date: changes.date ?? undefined,
            state: again,
        })
    }
    const submit = async (): Promise<boolean> => {
        if (state === 'scheduled' && !dirty) return true
        const seen = seenOf(diary.rows, caseId)
        const valid = await save(() =>
            checkFields((shapes) => shapes.hearingFields.partial(), values, { date: problem }),
        )
        const { date } = values
        if (!valid || !date) return false
        if (hearing && movedUnseen && !(await mayReplaceDate(hearing.date))) return false
        const agreed = await askAboutDate(diary, { date, inferred, caseId, hearing })
        const done = t(status === 'open' ? 'cases.hearingSaved' : 'cases.reopenedFor', { date: shortDate(date) })
        return !!agreed && save(() => write(date, seen, agreed), done)
    }
    const cancel = async ({ id, date }: Hearing): Promise<boolean> => {
        const agreed = await agreesTo(t('cases.cancelHearing'), {
            title: t('cases.cancelTitle', { date: shortDate(date) }),
            message: t('cases.cancelMessage'),
            cancelLabel: t('cases.keepHearing'),
        })
        const now = diary.rows.get('hearings', id)
        // A date that arrived while the question was open has not been seen.
        if (agreed && now && now.date !== date) return cancel(now)
        return agreed && save(() => diary.perform(cancelHearing, { id }), t('cases.hearingCancelled'))
    }
    return {
        ...{ values, set, errors, dirty, busy, setProblem, setItemNumber, submit, cancel },
        // A stored item number belongs to the old day's list, but a typed one stays.
        itemNumber: typedItem ?? (changes.date ? null : hearing?.itemNumber) ?? '',
        setDate(date, lackedYear) {
            set('date', date)
            setInferred(lackedYear)
            setErrors({})
        },
    }
}
