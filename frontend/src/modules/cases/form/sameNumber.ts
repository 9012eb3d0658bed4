import type { Case } from '@advocate-diary/domain/model'
import { labelKey, wordsOf } from '@advocate-diary/domain/text/labelKey'
import type { Diary } from '@/src/data/diary'
import { casesMatching } from '../caseFilters'

/** Equal for `O.S. No. 0123 of 2024` and `OS 123/2024`. */
export function numberKey(caseNumber: string): string {
    const words = wordsOf(caseNumber).filter((word) => word !== 'no' && word !== 'of')
    return labelKey(words.map((word) => word.replace(/^0+(?=\d)/, '')).join(' '))
}

/** The user's other cases in a court, by the key of their number. */
export function numbersInCourt(diary: Diary, courtId: string | null, exceptId: string | undefined): Map<string, Case> {
    const cases = courtId ? casesMatching(diary, { courtId }) : []
    const others = cases.filter(({ id, ownerId }) => ownerId === diary.userId && id !== exceptId)
    return new Map(others.map((matter) => [numberKey(matter.caseNumber), matter]))
}
