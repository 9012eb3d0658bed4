import type { Deadline } from '@advocate-diary/domain/deadlines'
import { createDeadline } from '@advocate-diary/domain/operations/deadlines/createDeadline'
import { deleteDeadline } from '@advocate-diary/domain/operations/deadlines/deleteDeadline'
import { useState } from 'react'
import type { Saved } from '@/src/data/diary'
import { useDiary } from '@/src/data/hooks/useDiary'
import { type Touched, useTouched } from '../kit/useTouched'
import { checkFields } from '../sync/checkFields'
import { performOrRestore } from '../sync/restoring'
import type { FieldErrors } from '../sync/useSave'

export interface DeadlineDraft extends Touched<Pick<Deadline, 'text' | 'dueOn'>> {
    /** The day from which a period counts. */
    from: string
    errors: FieldErrors
    dirty: boolean
    /** Notes text that is not a date, which blocks the save. */
    setProblem(problem: string | null): void
    /** Rejects, and shows its errors, if the deadline is begun but not whole. */
    check(): Promise<void>
    /** Adds the deadline, if one was typed. Undoing the result undoes `earlier` too. */
    saveAfter(earlier: Saved | undefined, caseId: string): Promise<Saved | undefined>
}

/** A deadline as it is being typed: a new one, or changes to `stored`. */
export function useDeadlineDraft(from: string, stored?: Deadline): DeadlineDraft {
    const diary = useDiary()
    const [id] = useState(() => diary.newId())
    const { values, changes, set } = useTouched({ text: stored?.text ?? '', dueOn: stored?.dueOn ?? '' })
    const [problem, setProblem] = useState<string | null>(null)
    const [errors, setErrors] = useState<FieldErrors>({})
    const dirty = Object.keys(changes).length > 0 || !!problem
    return {
        from,
        values,
        changes,
        errors,
        dirty,
        setProblem,
        set(field, value) {
            set(field, value)
            setErrors((earlier) => ({ ...earlier, [field]: '' }))
        },
        async check() {
            if (!dirty) return
            const whole = { ...values, done: false }
            await checkFields((s) => s.fieldsOf('deadlines', ['typed']), whole, { dueOn: problem }).catch((refusal) => {
                setErrors(refusal.fields ?? {})
                throw refusal
            })
        },
        async saveAfter(earlier, caseId) {
            if (!dirty) return earlier
            await performOrRestore(diary, createDeadline, { ...values, id, caseId })
            return {
                async undo() {
                    await earlier?.undo()
                    await diary.perform(deleteDeadline, { id })
                },
            }
        },
    }
}
