import { itemOf } from '@advocate-diary/domain/lists/keeper'
import { CASE_STATUSES, type CaseStatus, type ListItem, type ListKind } from '@advocate-diary/domain/model'
import type { Diary } from '@/src/data/diary'
import { useRows } from '@/src/data/hooks/useDiary'
import { listIdsOn } from '@/src/data/rows/caseFilters'
import { i18n } from '@/src/locales/i18n'

export type Usage = Record<CaseStatus, number>
export type UsageById = ReadonlyMap<string, Usage>

/** The cases on each unmerged item, in one pass. The items in `merging` are counted as their first. */
function countUsage({ rows }: Pick<Diary, 'rows'>, kind: ListKind, merging: readonly string[] = []): UsageById {
    const joined = new Set(merging)
    const usage = new Map<string, Usage>()
    const countedOn = new Map<string | null, string | undefined>()
    for (const { id } of rows.listOf(kind)) {
        const keeper = itemOf(rows, id)?.id
        countedOn.set(id, keeper && joined.has(keeper) ? merging[0] : keeper)
    }
    for (const matter of rows.all('cases')) {
        if (matter.deletedAt) continue
        for (const id of new Set(listIdsOn(rows, matter, kind).map((stored) => countedOn.get(stored)))) {
            if (!id) continue
            const counts = usage.get(id) ?? { open: 0, disposed: 0, closed: 0 }
            counts[matter.status]++
            usage.set(id, counts)
        }
    }
    return usage
}

export function useUsage(kind: ListKind, merging?: readonly string[]): UsageById {
    return useRows(['listItems', 'cases', 'hearings'], countUsage, kind, merging)
}

/** "43 open cases, 12 closed" */
export function usageText(usage: Usage | undefined): string {
    if (!usage) return i18n.t('lists.unused')
    return CASE_STATUSES.filter((status) => usage[status] > 0)
        .map((status, at) => i18n.t(`lists.${at === 0 ? 'cases' : 'further'}.${status}`, { count: usage[status] }))
        .join(', ')
}

/** The likeliest keeper of a merge comes first: not archived, on the most cases, then as given. */
export function mostUsedFirst(items: readonly ListItem[], usage: UsageById): ListItem[] {
    const total = ({ id }: ListItem): number => Object.values(usage.get(id) ?? {}).reduce((sum, n) => sum + n, 0)
    return [...items].sort((a, b) => Number(a.archived) - Number(b.archived) || total(b) - total(a))
}
