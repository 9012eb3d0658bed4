import { isRecorded } from '@advocate-diary/domain/caseRules'
import { itemOf } from '@advocate-diary/domain/lists/keeper'
import { suggestNext } from '@advocate-diary/domain/lists/suggestions'
import { CASE_LIST_FIELDS, type Case, type ListItem, type ListKind } from '@advocate-diary/domain/model'
import type { Diary } from '@/src/data/diary'
import { hearingsInOrder } from '@/src/data/rows/caseHearings'
import { oncePerChange } from './prepared'

const HABIT_ROWS = ['listItems', 'cases', 'hearings'] as const

const MOST_SUGGESTED = 3

function ownCases({ rows, userId }: Diary): Case[] {
    return rows.all('cases').filter((matter) => matter.ownerId === userId && !matter.deletedAt)
}

function mostUsed(diary: Diary, kind: 'court' | 'caseType'): ListItem[] {
    const counts = new Map<ListItem, number>()
    for (const matter of ownCases(diary)) {
        const item = matter.status === 'open' && itemOf(diary.rows, matter[CASE_LIST_FIELDS[kind]])
        if (item && !item.archived) counts.set(item, (counts.get(item) ?? 0) + 1)
    }
    const ranked = [...counts].sort(([a, countA], [b, countB]) => countB - countA || a.order - b.order)
    return ranked.slice(0, MOST_SUGGESTED).map(([item]) => item)
}

function historyOf(diary: Diary, matter: Case, kind: 'stage' | 'purpose'): (string | null)[] {
    const hearings = hearingsInOrder(diary, matter.id).filter(({ state }) => state !== 'cancelled')
    if (kind === 'purpose') return hearings.map(({ purposeId }) => purposeId)
    return [...hearings.filter(isRecorded).map(({ stageId }) => stageId), matter.stageId]
}

/** From the user's own cases: their busiest courts or types, or what usually follows a stage or purpose. */
export const usualItems = oncePerChange(
    HABIT_ROWS,
    (diary, kind: ListKind, caseTypeId: string | null, currentId: string | null): ListItem[] => {
        if (kind === 'complex') return []
        if (kind === 'court' || kind === 'caseType') return mostUsed(diary, kind)
        const type = itemOf(diary.rows, caseTypeId)
        const histories = ownCases(diary)
            .filter((matter) => itemOf(diary.rows, matter.caseTypeId) === type)
            .map((matter) => historyOf(diary, matter, kind))
        return suggestNext({ items: diary.rows.listOf(kind), histories, currentId, group: type?.group })
    },
)
