import type { Case } from '@advocate-diary/domain/model'
import { numberKey } from '@advocate-diary/domain/search/caseNumbers'
import type { Diary } from '@/src/data/diary'
import { casesMatching } from '@/src/data/rows/caseFilters'

/** The user's other cases in a court, by the key of their number. */
export function numbersInCourt(diary: Diary, courtId: string | null, exceptId: string | undefined): Map<string, Case> {
    const cases = courtId ? casesMatching(diary, { courtId }) : []
    const others = cases.filter(({ id, ownerId }) => ownerId === diary.userId && id !== exceptId)
    return new Map(others.map((matter) => [numberKey(matter.caseNumber), matter]))
}
