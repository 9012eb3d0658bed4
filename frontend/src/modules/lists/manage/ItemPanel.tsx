import type { ListItem } from '@advocate-diary/domain/model'
import { updateListItem } from '@advocate-diary/domain/operations/lists/updateListItem'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiary, useDiaryValue } from '@/src/data/hooks/useDiary'
import { ActionButton } from '../../kit/ActionButton'
import { askToDiscard } from '../../kit/ask'
import { Panel } from '../../kit/Panel'
import { useCanEdit } from '../../sync/useCanEdit'
import { useSave } from '../../sync/useSave'
import { ItemActions } from './ItemActions'
import { ItemFields } from './ItemFields'
import { ItemUsage } from './ItemUsage'
import { changesOf, holderOf, textsOf } from './itemForm'
import { MergedLabels } from './MergedLabels'
import { MergePanel } from './MergePanel'

export function ItemPanel({ id, onClose }: { id: string; onClose: () => void }): ReactNode {
    const item = useDiaryValue((_, diary) => diary.rows.get('listItems', id))
    return item && <ItemEditor item={item} onClose={onClose} />
}

function ItemEditor({ item, onClose }: { item: ListItem; onClose: () => void }): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const canEdit = useCanEdit()
    const { save, errors, setErrors, busy } = useSave()
    const [initial] = useState(() => textsOf(item))
    const [texts, setTexts] = useState(initial)
    const [merging, setMerging] = useState<string[]>()
    const changes = changesOf(initial, texts)
    const dirty = Object.keys(changes).length > 0

    const submit = async (): Promise<void> => {
        const holder = dirty ? holderOf(diary.rows, { ...item, ...changes }) : undefined
        if (holder) {
            setErrors({ label: t('lists.taken', { label: holder.label }) })
            setMerging([holder.id, item.id])
            return
        }
        const write = () => diary.perform(updateListItem, { id: item.id, ...changes })
        if (!dirty || (await save(write, t('lists.didSave', { label: texts.label.trim() })))) onClose()
    }
    const mayLeave = async (): Promise<boolean> => !dirty || (await askToDiscard())
    const part = { item, mayLeave, onDone: onClose }

    return (
        <Panel
            title={item.label}
            subtitle={item.archived ? t('lists.archivedNote') : undefined}
            dirty={dirty}
            onClose={onClose}
            footer={<ActionButton label={t('lists.save')} disabled={!canEdit} busy={busy} onPress={submit} />}
        >
            <ItemFields
                item={item}
                texts={texts}
                errors={errors}
                editable={canEdit}
                onChange={setTexts}
                onSubmit={submit}
            />
            <ItemUsage {...part} />
            <MergedLabels {...part} />
            <ItemActions {...part} />
            {merging && (
                <MergePanel
                    kind={item.kind}
                    ids={merging}
                    reason={t('lists.takenOffer')}
                    onClose={() => setMerging(undefined)}
                    onMerged={onClose}
                />
            )}
        </Panel>
    )
}
