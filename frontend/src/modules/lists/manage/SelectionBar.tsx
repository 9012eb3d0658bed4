import type { ListItem } from '@advocate-diary/domain/model'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ButtonBar } from './ButtonBar'
import { useArchive } from './useArchive'

type Props = {
    selected: readonly ListItem[]
    allTicked: boolean
    onTickAll: () => void
    onMerge: () => void
    /** Only courts move. */
    onMove?: () => void
    onDone: () => void
}

export function SelectionBar({ selected, allTicked, onTickAll, onMerge, onMove, onDone }: Props): ReactNode {
    const { t } = useTranslation()
    const setArchived = useArchive()
    const active = selected.filter((item) => !item.archived)
    const restoring = selected.length > 0 && active.length === 0
    const shelve = async (): Promise<void> => {
        if (await setArchived(restoring ? selected : active, !restoring)) onDone()
    }
    return (
        <ButtonBar
            actions={[
                { label: t(allTicked ? 'lists.selectNone' : 'lists.selectAll'), onPress: onTickAll },
                { label: t('lists.merge'), onPress: onMerge, disabled: selected.length < 2 },
                ...(onMove
                    ? [
                          {
                              label: t('lists.move'),
                              name: t('lists.moveTitle'),
                              onPress: onMove,
                              disabled: !selected.length,
                          },
                      ]
                    : []),
                {
                    label: t(restoring ? 'lists.restore' : 'lists.archive'),
                    onPress: shelve,
                    disabled: !selected.length,
                },
            ]}
        />
    )
}
