import { CASE_STATUSES, type Case } from '@advocate-diary/domain/model'
import { useIsFocused, useLocalSearchParams } from 'expo-router'
import { useMemo } from 'react'
import type { Diary } from '@/src/data/diary'
import { useRows } from '@/src/data/hooks'
import { type CaseFilters, casesMatching } from '../caseFilters'

/** Open cases first, then the latest changed. */
function byListOrder(a: Case, b: Case): number {
    const byStatus = Number(b.status === 'open') - Number(a.status === 'open')
    if (byStatus !== 0) return byStatus
    if (a.updatedAt !== b.updatedAt) return a.updatedAt > b.updatedAt ? -1 : 1
    return a.id < b.id ? -1 : 1
}

function listedCases(diary: Diary, filters: CaseFilters): Case[] {
    return casesMatching(diary, filters).sort(byListOrder)
}

/** The filters in the address, and the cases that pass them. */
export function useCaseList(): { filters: CaseFilters; cases: Case[] } {
    const { status, courtId, caseTypeId, stageId, purposeId } = useLocalSearchParams<Record<string, string>>()
    const filters = useMemo(
        () => ({ status: CASE_STATUSES.find((one) => one === status), courtId, caseTypeId, stageId, purposeId }),
        [status, courtId, caseTypeId, stageId, purposeId],
    )
    const watched = purposeId ? (['cases', 'listItems', 'hearings'] as const) : (['cases', 'listItems'] as const)
    // A covered list stays mounted, and must not sort every case again for each outcome saved on Today.
    return { filters, cases: useRows(useIsFocused() ? watched : [], listedCases, filters) }
}
