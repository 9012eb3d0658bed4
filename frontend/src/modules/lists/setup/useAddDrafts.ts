import type { PlacedDraft } from '@advocate-diary/domain/lists/import/preview'
import type { ListKind } from '@advocate-diary/domain/model'
import { useTranslation } from 'react-i18next'
import { useDiary } from '@/src/data/hooks/useDiary'
import { joinFacts } from '../../kit/facts'
import { useSave } from '../../sync/useSave'
import { addDrafts, type Filling } from './addDrafts'

export interface Adding {
    kind: ListKind
    busy: boolean
    error: string | undefined
}

/** Saves what `addDrafts` does, says so, and then calls `onAdded`. */
export function useAddDrafts(
    kind: ListKind,
    onAdded: () => void,
): Adding & { add(drafts: readonly PlacedDraft[], fillings?: readonly Filling[]): void } {
    const { t } = useTranslation()
    const diary = useDiary()
    const { save, errors, busy } = useSave()
    const add = async (drafts: readonly PlacedDraft[], fillings: readonly Filling[] = []): Promise<void> => {
        const done = joinFacts(
            drafts.length > 0 && t(`listField.addedCount.${kind}`, { count: drafts.length }),
            fillings.length > 0 && t('listField.didFill', { count: fillings.length }),
        )
        if (await save(() => addDrafts(diary, kind, drafts, fillings), done)) onAdded()
    }
    return { kind, busy, error: Object.values(errors)[0], add }
}
