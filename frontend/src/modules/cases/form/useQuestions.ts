import type { Case } from '@advocate-diary/domain/model'
import { useDiary } from '@/src/data/hooks/useDiary'
import { askAboutDate } from '../../dates/askAboutDate'
import type { Touched } from '../../kit/useTouched'
import { mayReplaceDate, notesToKeep, useChangedUnseen } from '../arrivals'
import type { CaseValues } from './caseValues'
import type { Shown } from './saveCase'

export type Answers = Pick<Shown, 'move' | 'follows'> & { notes?: string }

type Setting = Pick<Shown, 'next' | 'due'> & { matter: Case | undefined; inferred: boolean }

/** What the case form asks before it saves. Null means that the user went back. */
export function useQuestions(
    { matter, next, due, inferred }: Setting,
    { values, changes }: Touched<CaseValues>,
): () => Promise<Answers | null> {
    const diary = useDiary()
    const notesUnseen = useChangedUnseen(matter?.notes, 'notes' in changes)
    const dateUnseen = useChangedUnseen(next?.date, 'nextDate' in changes)
    const aboutDate = async (): Promise<Answers | null> => {
        if (values.status !== 'open') return {}
        if (next && dateUnseen && !due && !(await mayReplaceDate(next.date))) return null
        const date = changes.nextDate
        return date ? askAboutDate(diary, { date, inferred, caseId: matter?.id, hearing: due ? undefined : next }) : {}
    }
    return async () => {
        const agreed = await aboutDate()
        if (!agreed || !notesUnseen || !matter?.notes || matter.notes === values.notes.trim()) return agreed
        const notes = await notesToKeep(matter.notes, values.notes)
        return notes === null ? null : { ...agreed, notes }
    }
}
