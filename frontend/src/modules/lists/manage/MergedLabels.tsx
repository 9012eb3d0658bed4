import { itemOf } from '@advocate-diary/domain/lists/keeper'
import type { ListItem } from '@advocate-diary/domain/model'
import { updateListItem } from '@advocate-diary/domain/operations/lists/updateListItem'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { Diary } from '@/src/data/diary'
import { useDiary, useRows } from '@/src/data/hooks/useDiary'
import { ActionButton } from '../../kit/ActionButton'
import { joinFacts } from '../../kit/facts'
import { OneFieldPanel } from '../../kit/OneFieldPanel'
import { PanelRows } from '../../kit/PanelRows'
import { Row } from '../../kit/Row'
import { useCanEdit } from '../../sync/useCanEdit'
import { useSave } from '../../sync/useSave'
import { labelOf } from '../listItems'
import { holderOf, type ItemPartProps } from './itemForm'

/** The items that were merged into this one. A repeated label whose adding was undone is left out. */
function mergedInto({ rows }: Diary, item: ListItem): ListItem[] {
    return rows
        .listOf(item.kind)
        .filter((other) => other.mergedIntoId && !other.undone && !(other.mergedOnAdd && other.archived))
        .filter((other) => itemOf(rows, other.id)?.id === item.id)
}

export function MergedLabels({ item, mayLeave, onDone }: ItemPartProps): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const canEdit = useCanEdit()
    const { save, errors, busy } = useSave()
    const merged = useRows(['listItems'], mergedInto, item)
    const [renaming, setRenaming] = useState<ListItem>()
    if (merged.length === 0) return null

    const unmerge = async ({ id, label }: ListItem, newLabel?: string): Promise<void> => {
        const write = () => diary.perform(updateListItem, { id, mergedIntoId: null, label: newLabel })
        if (await save(write, t('lists.didUnmerge', { label: newLabel ?? label }))) onDone()
    }
    const begin = async (other: ListItem): Promise<void> => {
        if (!(await mayLeave())) return
        if (holderOf(diary.rows, other)) setRenaming(other)
        else await unmerge(other)
    }
    return (
        <>
            <PanelRows heading={t('lists.mergedHere')}>
                {merged.map((other) => (
                    <Row
                        key={other.id}
                        label={other.label}
                        detail={joinFacts(
                            other.mergedOnAdd ? t('lists.addedTwice') : other.code,
                            labelOf(diary.rows, other.complexId),
                        )}
                        trailing={
                            <ActionButton
                                kind="text"
                                label={t('lists.unmerge')}
                                name={t('lists.unmergeNamed', { label: other.label })}
                                disabled={!canEdit}
                                onPress={() => begin(other)}
                            />
                        }
                    />
                ))}
            </PanelRows>
            {renaming && (
                <OneFieldPanel
                    title={t('lists.newLabel')}
                    action={t('lists.unmerge')}
                    field={{
                        label: t('lists.label'),
                        value: renaming.label,
                        hint: t('lists.newLabelHint', { label: renaming.label }),
                        error: errors.label,
                    }}
                    busy={busy}
                    onSubmit={(label) => unmerge(renaming, label)}
                    onClose={() => setRenaming(undefined)}
                />
            )}
        </>
    )
}
