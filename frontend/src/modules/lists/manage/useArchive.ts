import type { ListItem } from '@advocate-diary/domain/model'
import { archiveListItems } from '@advocate-diary/domain/operations/lists/archiveListItems'
import { useTranslation } from 'react-i18next'
import { useDiary } from '@/src/data/hooks/useDiary'
import { useSave } from '../../sync/useSave'

/** Archives or restores items in one edit, and resolves to whether it was saved. */
export function useArchive(): (items: readonly ListItem[], archived: boolean) => Promise<boolean> {
    const { t } = useTranslation()
    const diary = useDiary()
    const { save } = useSave()
    return (items, archived) =>
        save(
            () => diary.perform(archiveListItems, { ids: items.map(({ id }) => id), archived }),
            t(archived ? 'lists.didArchive' : 'lists.didRestore', { count: items.length, label: items[0]?.label }),
        )
}
