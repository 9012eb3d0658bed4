import type { ListItem } from '@advocate-diary/domain/model'
import { memo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiary } from '@/src/data/hooks/useDiary'
import { ChoicePicker } from '../../kit/ChoicePicker'
import { labelOf } from '../listItems'

type Props = {
    label: string
    items: readonly ListItem[]
    current: ListItem | undefined
    required?: boolean
    none?: string
    error?: string | null
    onChoose: (id: string | null) => void
}

/** Memoised, so that typing elsewhere in a form does not draw a long list's options again. */
export const ItemPicker = memo(function ItemPicker({
    items,
    current,
    required,
    none,
    onChoose,
    ...field
}: Props): ReactNode {
    const { t } = useTranslation()
    const { rows } = useDiary()
    const offered = items.map(({ id }) => ({ id, label: labelOf(rows, id) }))
    const blank = required ? [] : [{ id: '', label: none ?? t('listField.none') }]
    const archived = current?.archived
        ? [{ id: current.id, label: t('listField.archivedLabel', { label: labelOf(rows, current.id) }) }]
        : []
    return (
        <ChoicePicker
            {...field}
            choices={[...blank, ...archived, ...offered]}
            value={current?.id ?? null}
            onChange={(id) => onChoose(id || null)}
        />
    )
})
