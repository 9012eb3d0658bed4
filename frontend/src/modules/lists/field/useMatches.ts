import { itemOf } from '@advocate-diary/domain/lists/keeper'
import type { ListItem, ListKind } from '@advocate-diary/domain/model'
import { labelKey } from '@advocate-diary/domain/text/labelKey'
import { useMemo, useSyncExternalStore } from 'react'
import { recentChoicesOf } from '@/src/data/choices/recentChoices'
import type { Diary } from '@/src/data/diary'
import { useDiary, useRows } from '@/src/data/hooks/useDiary'
import { finderOf, LISTS, offeredItems } from './prepared'

function stillOffered({ rows }: Diary, ids: readonly string[] = []): ListItem[] {
    return ids.flatMap((id) => itemOf(rows, id) ?? []).filter(({ archived }) => !archived)
}

/** What Find lists for a query, best first, and which of those the user chose lately. */
export function useMatches(
    kind: ListKind,
    query: string,
    group: string | null,
): { matches: ListItem[]; recent: ListItem[] } {
    const { ids } = recentChoicesOf(useDiary())
    const recentIds = useSyncExternalStore(ids.subscribe, () => ids.get()[kind])
    const recent = useRows(LISTS, stillOffered, recentIds)
    const offered = useRows(LISTS, offeredItems, kind, group)
    const find = useRows(LISTS, finderOf, kind)
    const unfiltered = useMemo(() => [...new Set([...recent, ...offered])], [recent, offered])
    if (!query) return { matches: unfiltered, recent }
    const latest = recent.map(({ id }) => id)
    return { matches: labelKey(query) ? find(query, latest) : [], recent }
}
