import { isRecorded } from '@advocate-diary/domain/caseRules'
import { shortDate } from '@advocate-diary/domain/dates/display'
import { derivedHearingId } from '@advocate-diary/domain/operations/hearings/nextHearing'
import { removeOutcome } from '@advocate-diary/domain/operations/hearings/removeOutcome'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { Saved } from '@/src/data/diary'
import { useDiary } from '@/src/data/hooks/useDiary'
import { useLeaveGuard } from '@/src/modules/kit/useLeaveGuard'
import { useSave } from '@/src/modules/sync/useSave'
import { agreesTo } from '../../kit/ask'
import { changedParts, type OutcomeDraft, type OutcomeView, saveOutcome } from './outcomeDraft'

export interface OutcomeForm {
    draft: OutcomeDraft
    dirty: boolean
    busy: boolean
    errors: Record<string, string>

    change(parts: Partial<OutcomeDraft>): void
    setDateProblem(message: string | null): void
    submit(): Promise<void>
    remove(): Promise<void>
}

/** Keeps only what the user changed, so that the rest follows edits that arrive from other devices. */
export function useOutcomeForm(view: OutcomeView, onClose: () => void): OutcomeForm {
    const { t } = useTranslation()
    const diary = useDiary()
    const { save, errors, setErrors, busy } = useSave()
    const [changes, setChanges] = useState<Partial<OutcomeDraft>>({})
    const [dateProblem, setDateProblem] = useState<string | null>(null)

    const { hearing, matter, start } = view
    const draft = { ...start, ...changes }
    const changed = changedParts(draft, start)
    useLeaveGuard(changed.includes('notes'))

    const savedText = (): string => {
        const { caseNumber } = matter
        if (isRecorded(hearing) && changed.join() === 'notes') return t('hearings.savedNotes', { caseNumber })
        if (draft.nextDate)
            return t('hearings.savedNext', { caseNumber, date: shortDate(draft.nextDate, hearing.date) })
        return t(draft.ending === 'disposed' ? 'hearings.savedDisposed' : 'hearings.savedAwaited', { caseNumber })
    }

    const saveAndClose = async (work: () => Promise<Saved>, done: string): Promise<void> => {
        if (await save(work, done)) onClose()
    }

    return {
        draft,
        dirty: changed.length > 0,
        busy,
        errors,
        setDateProblem,
        change(parts: Partial<OutcomeDraft>): void {
            setChanges((earlier) => ({ ...earlier, ...parts }))
            setErrors({})
        },
        async submit(): Promise<void> {
            const missing = draft.nextDate || draft.ending ? null : t('hearings.chooseNext')
            const nextDate = dateProblem ?? missing
            if (nextDate) return setErrors({ nextDate })
            if (isRecorded(hearing) && changed.length === 0) return onClose()
            await saveAndClose(() => saveOutcome(diary, view, draft), savedText())
        },
        async remove(): Promise<void> {
            const cancels = hearing.nextHearingId === derivedHearingId(hearing.id) && view.nextDate
            const agreed = await agreesTo(t('hearings.remove'), {
                title: t('hearings.removeTitle'),
                message: cancels
                    ? t('hearings.removeMessageNext', { date: shortDate(cancels, hearing.date) })
                    : t('hearings.removeMessage'),
            })
            if (!agreed) return

            await saveAndClose(() => diary.perform(removeOutcome, { id: hearing.id }), t('hearings.removed'))
        },
    }
}
