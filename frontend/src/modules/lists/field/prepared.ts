import { additionJudge } from '@advocate-diary/domain/lists/addition'
import { caseTypeSuggester } from '@advocate-diary/domain/lists/caseTypes'
import { activeItems } from '@advocate-diary/domain/lists/choices'
import { listFinder } from '@advocate-diary/domain/lists/find'
import { byCourtOrder } from '@advocate-diary/domain/lists/keeper'
import { rankByGroup } from '@advocate-diary/domain/lists/suggestions'
import type { Entity, ListKind } from '@advocate-diary/domain/model'
import type { Diary } from '@/src/data/diary'

type Select<Args extends unknown[], T> = (diary: Diary, ...args: Args) => T

/** `select`, with its results shared by every field on screen until a row of `entities` changes. */
export function oncePerChange<Args extends (string | null)[], T>(
    entities: readonly Entity[],
    select: Select<Args, T>,
): Select<Args, T> {
    const kept = new WeakMap<Diary, { version: number; results: Map<string, T> }>()
    return (diary, ...args) => {
        const version = diary.rows.version(entities)
        const last = kept.get(diary)
        const results = last?.version === version ? last.results : new Map<string, T>()
        kept.set(diary, { version, results })
        const key = JSON.stringify(args)
        if (!results.has(key)) results.set(key, select(diary, ...args))
        return results.get(key) as T
    }
}

export const LISTS = ['listItems'] as const

/** What the picker offers: list order, with the items of other groups than the case type's last. */
export const offeredItems = oncePerChange(LISTS, ({ rows }, kind: ListKind, group: string | null) =>
    rankByGroup(activeItems(rows.listOf(kind)).sort(byCourtOrder(rows)), group),
)

export const finderOf = oncePerChange(LISTS, ({ rows }, kind: ListKind) =>
    listFinder(rows.listOf(kind), { complexes: rows.listOf('complex') }),
)

/** Archived items stay on their cases, so filters and the list's own screen find them too. */
export const wholeFinderOf = oncePerChange(LISTS, ({ rows }, kind: ListKind) =>
    listFinder(rows.listOf(kind), { withArchived: true, complexes: rows.listOf('complex') }),
)

export const judgeOf = oncePerChange(LISTS, ({ rows }, kind: ListKind) =>
    additionJudge(rows.listOf(kind), rows.listOf('complex')),
)

export const typeSuggesterOf = oncePerChange(LISTS, ({ rows }) => caseTypeSuggester(rows.listOf('caseType')))
