import { reorderList } from '@advocate-diary/domain/operations/lists/reorderList'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiary } from '@/src/data/hooks/useDiary'
import type { IconName } from '../../kit/Icon'
import { PanelRows } from '../../kit/PanelRows'
import { Row } from '../../kit/Row'
import { useCanEdit } from '../../sync/useCanEdit'
import { useSave } from '../../sync/useSave'
import { FindPanel } from '../field/FindPanel'
import { itemsOf } from '../listItems'
import type { ItemPartProps } from './itemForm'
import { MergePanel } from './MergePanel'
import { TransferPanel } from './TransferPanel'
import { useArchive } from './useArchive'

export function ItemActions({ item, mayLeave, onDone }: ItemPartProps): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const canEdit = useCanEdit()
    const { save } = useSave()
    const setArchived = useArchive()
    const [step, setStep] = useState<'transfer' | 'find'>()
    const [merging, setMerging] = useState<string[]>()
    const { id, kind, label, archived } = item

    const row = (name: string, icon: IconName, act: () => unknown): ReactNode => (
        <Row
            label={t(`lists.${name}`)}
            icon={icon}
            disabled={!canEdit}
            onPress={async () => (await mayLeave()) && act()}
        />
    )
    const moveToTop = async (): Promise<void> => {
        const ids = [...new Set([id, ...itemsOf(diary.rows, kind).map((each) => each.id)])]
        if (await save(() => diary.perform(reorderList, { kind, ids }), t('lists.didMove', { label }))) onDone()
    }
    const shelve = async (): Promise<void> => {
        if (await setArchived([item], !archived)) onDone()
    }
    const closeStep = (): void => setStep(undefined)
    return (
        <>
            <PanelRows>
                {kind === 'court' && row('transferOpen', 'exchange', () => setStep('transfer'))}
                {row('mergeInto', 'compress', () => setStep('find'))}
                {!archived && row('moveToTop', 'angle-double-up', moveToTop)}
                {row(archived ? 'restore' : 'archive', archived ? 'undo' : 'archive', shelve)}
            </PanelRows>
            {step === 'transfer' && <TransferPanel court={item} onClose={closeStep} onMoved={onDone} />}
            {step === 'find' && (
                <FindPanel
                    kind={kind}
                    excludeIds={[id]}
                    onClose={closeStep}
                    onChoose={(chosen) => {
                        closeStep()
                        if (chosen !== id) setMerging([chosen, id])
                    }}
                />
            )}
            {merging && (
                <MergePanel kind={kind} ids={merging} onClose={() => setMerging(undefined)} onMerged={onDone} />
            )}
        </>
    )
}
