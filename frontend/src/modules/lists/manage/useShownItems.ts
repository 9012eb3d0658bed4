import type { ListFinder } from '@advocate-diary/domain/lists/find'
import type { ListItem, ListKind } from '@advocate-diary/domain/model'
import { useMemo, useState } from 'react'
import type { Diary } from '@/src/data/diary'
import { useRows } from '@/src/data/hooks/useDiary'
import { wholeFinderOf } from '../field/prepared'
import { itemsOf } from '../listItems'
import type { UsageById } from './usage'

type Shelf = 'active' | 'archived'
export type Shelves = Record<Shelf, ListItem[]>

/** An item whose adding was undone is among the archived only while a case has it. */
function shelvesOf({ rows }: Diary, kind: ListKind, usage: UsageById): Shelves {
    const items = [...itemsOf(rows, kind), ...rows.listOf(kind).filter(({ id, undone }) => undone && usage.has(id))]
    return { active: items.filter((item) => !item.archived), archived: items.filter((item) => item.archived) }
}

function finderOf(diary: Diary, kind: ListKind, searching: boolean): ListFinder | undefined {
    return searching ? wholeFinderOf(diary, kind) : undefined
}

type Shown = Shelves & { shown: ListItem[]; shelf: Shelf; setShelf: (shelf: Shelf) => void }

/** One shelf of a list, or what a search finds on both. */
export function useShownItems(kind: ListKind, sought: string, usage: UsageById): Shown {
    const shelves = useRows(['listItems'], shelvesOf, kind, usage)
    const [shelf, setShelf] = useState<Shelf>('active')
    if (shelf === 'archived' && shelves.archived.length === 0) setShelf('active')
    const find = useRows(['listItems'], finderOf, kind, sought !== '')
    const found = useMemo(() => find?.(sought), [find, sought])
    return { ...shelves, shown: found ?? shelves[shelf], shelf, setShelf }
}
