import { clientOf } from '@advocate-diary/domain/caseRules'
import { itemOf } from '@advocate-diary/domain/lists/keeper'
import { CASE_STATUSES, type Case } from '@advocate-diary/domain/model'
import {
    byCaseOrder,
    isSearch,
    type Searchable,
    searchCases,
    searchPreparer,
} from '@advocate-diary/domain/search/caseSearch'
import { useIsFocused, useLocalSearchParams } from 'expo-router'
import { useMemo } from 'react'
import type { Diary } from '@/src/data/diary'
import { useRows } from '@/src/data/hooks/useDiary'
import { type CaseFilters, casesMatching } from '@/src/data/rows/caseFilters'

function listedCases(diary: Diary, filters: CaseFilters): Case[] {
    return casesMatching(diary, filters).sort(byCaseOrder)
}

/** Prepared once for each change of the rows, and only when there is searching to do. */
function searchable({ rows }: Diary, cases: Case[] | null): Searchable[] {
    const prepare = searchPreparer({
        clientName: (matter) => clientOf(rows, matter)?.name,
        court: (id) => itemOf(rows, id),
    })
    return cases?.map(prepare) ?? []
}

/** The filters in the address, and the cases that pass them and the search. `typing` gets the search ready. */
export function useCaseList(query: string, typing: boolean): { filters: CaseFilters; cases: Case[] } {
    const { status, courtId, caseTypeId, stageId, purposeId, ownerId } = useLocalSearchParams<Record<string, string>>()
    const filters = useMemo(
        () => ({
            status: CASE_STATUSES.find((one) => one === status),
            courtId,
            caseTypeId,
            stageId,
            purposeId,
            ownerId,
        }),
        [status, courtId, caseTypeId, stageId, purposeId, ownerId],
    )
    const watched = purposeId ? (['cases', 'listItems', 'hearings'] as const) : (['cases', 'listItems'] as const)
    // A covered list stays mounted, and must not sort every case again for each outcome saved on Today.
    const shown = useIsFocused()
    const listed = useRows(shown ? watched : [], listedCases, filters)
    const entries = useRows(shown ? ['clients'] : [], searchable, typing || query ? listed : null)
    const cases = useMemo(() => (isSearch(query) ? searchCases(entries, query) : listed), [entries, listed, query])
    return { filters, cases }
}
