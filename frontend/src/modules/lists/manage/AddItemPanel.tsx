import type { ListKind } from '@advocate-diary/domain/model'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { loadShapes } from '@/src/data/diary'
import { OneFieldPanel } from '../../kit/OneFieldPanel'
import { useSave } from '../../sync/useSave'
import { useAddLabel } from '../field/useAddLabel'

type Props = { kind: ListKind; typed: string; onClose: () => void }

export function AddItemPanel({ kind, typed, onClose }: Props): ReactNode {
    const { t } = useTranslation()
    const addLabel = useAddLabel(kind)
    const { save, errors, busy } = useSave()
    const add = async (label: string): Promise<void> => {
        // Checked here first, so that a fault shows at the field.
        const { shapes, parseOrRefuse } = await loadShapes()
        parseOrRefuse(shapes.listItemFields.partial(), { label })
        if (await addLabel(label)) onClose()
    }
    return (
        <OneFieldPanel
            title={t(`lists.new.${kind}`)}
            action={t('lists.add')}
            field={{ label: t('lists.label'), value: typed, error: errors.label }}
            busy={busy}
            onSubmit={(label) => void save(() => add(label))}
            onClose={onClose}
        />
    )
}
