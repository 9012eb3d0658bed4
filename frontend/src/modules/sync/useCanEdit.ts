import { useDiaryValue } from '@/src/data/hooks/useDiary'

/** False once the plan has expired or the user was removed, and for a row that `ownerId` says is a colleague's. */
export function useCanEdit(ownerId?: string): boolean {
    return useDiaryValue((_state, diary) => !diary.readOnly && (ownerId ?? diary.userId) === diary.userId)
}
