import { itemOf } from '@advocate-diary/domain/lists/keeper'
import type { ListItem, ListKind } from '@advocate-diary/domain/model'
import { useState } from 'react'
import type { Diary } from '@/src/data/diary'
import { useRows } from '@/src/data/hooks/useDiary'
import { usualItems } from './habits'
import { LISTS, typeSuggesterOf } from './prepared'

export interface Clues {
    /** Suggests the case types whose code or alias it holds. */
    caseNumber?: string
    /** Its group ranks stages and purposes, and the user's cases of this type suggest them. */
    caseTypeId?: string | null
    /** The current stage or purpose, whose usual successors are suggested. */
    followsId?: string | null
}

function typesNamedBy(diary: Diary, caseNumber: string | undefined, firstValue: string | null): ListItem[] {
    const types = caseNumber ? typeSuggesterOf(diary)(caseNumber) : []
    const saved = itemOf(diary.rows, firstValue)
    return saved && types.includes(saved) ? [] : types
}

function usualIfAsked(
    diary: Diary,
    kind: ListKind | null,
    typeId: string | null,
    followsId: string | null,
): ListItem[] {
    return kind ? usualItems(diary, kind, typeId, followsId) : []
}

/** Choosing one leaves the suggestions as they are, so that the form does not jump under the thumb. */
export function useSuggestions(kind: ListKind, value: string | null, clues: Clues): ListItem[] {
    const { caseNumber, caseTypeId = null, followsId } = clues
    const [firstValue] = useState(value)
    const asked = !firstValue || !value || followsId !== undefined
    const named = useRows(LISTS, typesNamedBy, kind === 'caseType' ? caseNumber : undefined, firstValue)
    // Read when the field opens. Following every hearing would go through the whole diary again at each save.
    const usual = useRows(LISTS, usualIfAsked, asked ? kind : null, caseTypeId, followsId ?? null)
    return named.length > 0 ? named : usual
}
