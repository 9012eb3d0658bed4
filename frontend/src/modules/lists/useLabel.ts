import { useDiaryValue } from '@/src/data/hooks/useDiary'
import { labelOf } from './listItems'

/** A list item's label as it is now, through renames and merges. */
export function useLabel(id: string | null | undefined): string {
    return useDiaryValue((_, diary) => labelOf(diary.rows, id))
}
