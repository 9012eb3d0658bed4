import type { ListDraft, ListKind } from '@advocate-diary/domain/model'
import { addListItems } from '@advocate-diary/domain/operations/lists/addListItems'
import { archiveListItems } from '@advocate-diary/domain/operations/lists/archiveListItems'
import { labelKey } from '@advocate-diary/domain/text/labelKey'
import { useTranslation } from 'react-i18next'
import type { Diary, Saved } from '@/src/data/diary'
import { useDiary } from '@/src/data/hooks/useDiary'
import { useSave } from '../../sync/useSave'
import { itemsOf } from '../listItems'

export interface Adding {
    kind: ListKind
    busy: boolean
    error: string | undefined
}

function addDrafts(diary: Diary, kind: ListKind, drafts: readonly ListDraft[]): Promise<Saved> {
    const known = new Map(itemsOf(diary.rows, kind).map(({ id, label }) => [labelKey(label), id]))
    const ids = drafts.flatMap(({ label }) => known.get(labelKey(label)) ?? [])
    // Adding restores an archived label too, but stores a second row for it, which is needless when all are known.
    if (ids.length === drafts.length) return diary.perform(archiveListItems, { ids, archived: false })
    return diary.perform(addListItems, { kind, items: drafts.map((draft) => ({ ...draft, id: diary.newId() })) })
}

/** Adds or restores many items as one operation with one Undo, and then calls `onAdded`. */
export function useAddDrafts(
    kind: ListKind,
    onAdded: () => void,
): Adding & { add(drafts: readonly ListDraft[]): void } {
    const { t } = useTranslation()
    const diary = useDiary()
    const { save, errors, busy } = useSave()
    const add = async (drafts: readonly ListDraft[]): Promise<void> => {
        const done = t(`listField.addedCount.${kind}`, { count: drafts.length })
        if (await save(() => addDrafts(diary, kind, drafts), done)) onAdded()
    }
    return { kind, busy, error: Object.values(errors)[0], add }
}
