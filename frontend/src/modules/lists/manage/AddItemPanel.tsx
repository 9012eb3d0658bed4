import type { ListKind } from '@advocate-diary/domain/model'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { loadShapes } from '@/src/data/diary'
import { useDiary } from '@/src/data/hooks/useDiary'
import { FormPanel } from '../../kit/FormPanel'
import { TextField } from '../../kit/TextField'
import { useSave } from '../../sync/useSave'
import { ComplexField } from '../field/ComplexField'
import { judgeOf } from '../field/prepared'
import { useAddLabel } from '../field/useAddLabel'
import { labelOf } from '../listItems'

type Props = { kind: ListKind; typed: string; onClose: () => void }

export function AddItemPanel({ kind, typed, onClose }: Props): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const addLabel = useAddLabel(kind)
    const { save, errors, setErrors, busy } = useSave()
    const [label, setLabel] = useState(typed)
    const [complexId, setComplexId] = useState<string | null>(null)
    const add = async (): Promise<void> => {
        // Checked here first, so that a fault shows at the field.
        const { shapes, parseOrRefuse } = await loadShapes()
        parseOrRefuse(shapes.listItemFields.partial(), { label })
        if (await addLabel(label, complexId)) onClose()
    }
    const submit = (): void => {
        const found = judgeOf(diary, kind)(label, complexId)
        if (found.verdict === 'same')
            setErrors({ label: t('lists.taken', { label: labelOf(diary.rows, found.item.id) }) })
        else void save(add)
    }
    return (
        <FormPanel
            title={t(`lists.new.${kind}`)}
            dirty={label !== typed}
            busy={busy}
            submit={{ label: t('lists.add'), onPress: submit }}
            onClose={onClose}
        >
            <TextField
                autoFocus
                label={t('lists.label')}
                value={label}
                error={errors.label}
                onChangeText={setLabel}
                onSubmitEditing={submit}
            />
            {kind === 'court' && <ComplexField value={complexId} error={errors.complexId} onChange={setComplexId} />}
        </FormPanel>
    )
}
