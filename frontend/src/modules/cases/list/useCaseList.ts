import { CASE_STATUSES, type Case } from '@advocate-diary/domain/model'
import { byCaseOrder, type Found, searchCases } from '@advocate-diary/domain/search/caseSearch'
import { type Searchable, searchPreparer } from '@advocate-diary/domain/search/keys'
import { isSearch } from '@advocate-diary/domain/search/query'
import { useIsFocused, useLocalSearchParams } from 'expo-router'
import { useMemo } from 'react'
import type { Diary } from '@/src/data/diary'
import { useRows } from '@/src/data/hooks/useDiary'
import { useToday } from '@/src/data/hooks/useToday'
import { type CaseFilters, casesMatching } from '@/src/data/rows/caseFilters'
import { byNextDate } from '@/src/data/rows/caseHearings'

/** By next date either way, or as found: the best match, and then the latest changed. */
export const ORDERS = ['soonest', 'latest', 'found'] as const

export type Order = (typeof ORDERS)[number]

function listedCases(diary: Diary, filters: CaseFilters): Case[] {
    return casesMatching(diary, filters).sort(byCaseOrder)
}

/** Prepared once for each change of the rows, and only when there is searching to do. */
function searchable({ rows }: Diary, cases: Case[] | null): Searchable[] {
    return cases?.map(searchPreparer(rows)) ?? []
}

function inOrder(diary: Diary, found: Found, order: Order, today: string): Found {
    if (order === 'found') return found
    const sorted = (cases: Case[]): Case[] => byNextDate(diary, cases, today, order === 'soonest' ? 1 : -1)
    return { direct: sorted(found.direct), loose: sorted(found.loose) }
}

export function useCaseFilters(): CaseFilters {
    const { status, complexId, courtId, caseTypeId, stageId, purposeId, ownerId } =
        useLocalSearchParams<Record<string, string>>()
    return useMemo(
        () => ({
            status: CASE_STATUSES.find((one) => one === status),
            complexId,
            courtId,
            caseTypeId,
            stageId,
            purposeId,
            ownerId,
        }),
        [status, complexId, courtId, caseTypeId, stageId, purposeId, ownerId],
    )
}

/** The cases that pass the filters and the search. `typing` gets the search ready. */
export function useCaseList(filters: CaseFilters, query: string, typing: boolean, order: Order): Found {
    const watched = filters.purposeId
        ? (['cases', 'listItems', 'hearings'] as const)
        : (['cases', 'listItems'] as const)
    // A covered list stays mounted, and must not sort every case again for each outcome saved on Today.
    const shown = useIsFocused()
    const listed = useRows(shown ? watched : [], listedCases, filters)
    const entries = useRows(shown ? ['clients'] : [], searchable, typing || query ? listed : null)
    const found = useMemo(
        () => (isSearch(query) ? searchCases(entries, query) : { direct: listed, loose: [] }),
        [entries, listed, query],
    )
    return useRows(shown ? ['hearings'] : [], inOrder, found, order, useToday())
}
