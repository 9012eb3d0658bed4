import { isRecorded } from '@advocate-diary/domain/caseRules'
import { shortDate } from '@advocate-diary/domain/dates/display'
import { isDerivedId, soleNextOf } from '@advocate-diary/domain/hearings/otherDates'
import { removeOutcome } from '@advocate-diary/domain/operations/hearings/removeOutcome'
import { seenOf } from '@advocate-diary/domain/operations/witness'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { Saved } from '@/src/data/diary'
import { useDiary } from '@/src/data/hooks/useDiary'
import { askAboutOutcomes } from '@/src/modules/dates/askAboutDate'
import { useDeadlineDraft } from '@/src/modules/deadlines/useDeadlineDraft'
import { agreesTo } from '@/src/modules/kit/ask'
import { useLeaveGuard } from '@/src/modules/kit/useLeaveGuard'
import { useTicks } from '@/src/modules/kit/useTicks'
import { restoreCaseFirst } from '@/src/modules/sync/restoring'
import { useSave } from '@/src/modules/sync/useSave'
import { dropNotes, keepNotes, readNotes } from './notesDraft'
import { changedParts, type OutcomeDraft, type OutcomeView } from './outcomeDraft'
import { saveOutcome } from './saveOutcome'

export interface OutcomeForm {
    draft: OutcomeDraft
    /** The hearing's date when the panel opened. */
    heardOn: string
    deadline: ReturnType<typeof useDeadlineDraft>
    companions: ReturnType<typeof useTicks>
    dirty: boolean
    busy: boolean
    errors: Record<string, string>

    change(parts: Partial<OutcomeDraft>): void
    changeDate(date: string | null, inferred: boolean): void
    setDateProblem(message: string | null): void
    submit(): Promise<void>
    remove(): Promise<void>
    close(): void
}

/** Keeps only what the user changed, so that the rest follows edits that arrive from other devices. */
export function useOutcomeForm(view: OutcomeView, onClose: () => void): OutcomeForm {
    const { t } = useTranslation()
    const diary = useDiary()
    const { hearing, matter, start } = view
    const { save, errors, setErrors, busy } = useSave()
    const [{ heardOn, seen, seenNotes }] = useState(() => ({
        heardOn: hearing.date,
        seen: seenOf(diary.rows, matter.id),
        seenNotes: start.notes,
    }))
    const [changes, setChanges] = useState<Partial<OutcomeDraft>>({})
    const [inferred, setInferred] = useState(false)
    const [dateProblem, setDateProblem] = useState<string | null>(null)
    const deadline = useDeadlineDraft(heardOn)
    const ticks = useTicks()

    const draft = { ...start, ...changes }
    const changed = changedParts(draft, start)
    const companions = view.companions.map((entry) => entry.hearing).filter(({ id }) => ticks.ticked.has(id))
    const dirty = changed.length > 0 || companions.length > 0 || deadline.dirty
    useLeaveGuard(changed.includes('notes'))

    useEffect(() => {
        void readNotes(diary, hearing.id, seenNotes).then(
            (notes) => notes && setChanges((typed) => ({ notes, ...typed })),
        )
    }, [diary, hearing.id, seenNotes])

    const close = (): void => {
        dropNotes(diary, hearing.id)
        onClose()
    }
    const change = (parts: Partial<OutcomeDraft>): void => {
        if (parts.notes !== undefined) keepNotes(diary, hearing.id, parts.notes, seenNotes)
        setChanges((earlier) => ({ ...earlier, ...parts }))
        setErrors({})
    }
    const savedText = (): string => {
        const count = companions.length
        const caseNumber =
            count > 0 ? t('hearings.andOthers', { caseNumber: matter.caseNumber, count }) : matter.caseNumber
        if (isRecorded(hearing) && changed.join() === 'notes') return t('hearings.saved.notes', { caseNumber })
        if (draft.ending === 'nextDate' && !draft.nextDate) return t('hearings.saved.corrected', { caseNumber })
        const date = draft.nextDate && shortDate(draft.nextDate, heardOn)
        const result = t(`hearings.saved.${draft.ending}`, { caseNumber, date })
        return view.reporting ? t('hearings.saved.report', { result }) : result
    }

    const submit = async (): Promise<void> => {
        const endsAnew = !isRecorded(hearing) || changed.includes('nextDate') || changed.includes('ending')
        const heard = endsAnew ? [hearing, ...companions] : companions
        const undated = heard.length > 0 && draft.ending === 'nextDate' && !draft.nextDate
        const nextDate = dateProblem ?? (undated ? t('hearings.chooseNext') : null)
        if (nextDate) return setErrors({ nextDate })
        if (isRecorded(hearing) && !dirty) return close()
        const moves = await askAboutOutcomes(diary, heard, draft.nextDate ? { date: draft.nextDate, inferred } : null)
        if (!moves) return
        const work = async (): Promise<Saved | undefined> => {
            await deadline.check()
            await restoreCaseFirst(diary, matter.id)
            return deadline.saveAfter(
                await saveOutcome(diary, view, draft, { heardOn, seen, companions, moves }),
                matter.id,
            )
        }
        if (await save(work, savedText())) close()
    }
    const remove = async (): Promise<void> => {
        const shown = { id: hearing.id, seen: seenOf(diary.rows, matter.id) }
        const next = soleNextOf(hearing, diary.rows.hearingsOf(matter.id))
        const agreed = await agreesTo(t('hearings.remove'), {
            title: t('hearings.removeTitle'),
            message:
                next && isDerivedId(next.id)
                    ? t('hearings.removeMessageNext', { date: shortDate(next.date, hearing.date) })
                    : t('hearings.removeMessage'),
        })
        if (agreed && (await save(() => diary.perform(removeOutcome, shown), t('hearings.removed')))) close()
    }

    return {
        draft,
        heardOn,
        deadline,
        companions: ticks,
        dirty,
        busy,
        errors,
        change,
        changeDate(nextDate: string | null, lacksYear: boolean): void {
            setInferred(lacksYear)
            change({ nextDate, ending: 'nextDate' })
        },
        setDateProblem,
        submit,
        remove,
        close,
    }
}
