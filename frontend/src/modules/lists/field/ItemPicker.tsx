import type { ListItem } from '@advocate-diary/domain/model'
import { memo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ChoicePicker } from '../../kit/ChoicePicker'

type Props = {
    label: string
    items: readonly ListItem[]
    current: ListItem | undefined
    required?: boolean
    error?: string | null
    onChoose: (id: string | null) => void
}

/** Memoised, so that typing elsewhere in a form does not draw a long list's options again. */
export const ItemPicker = memo(function ItemPicker({ items, current, required, onChoose, ...field }: Props): ReactNode {
    const { t } = useTranslation()
    const none = required ? [] : [{ id: '', label: t('listField.none') }]
    const archived = current?.archived
        ? [{ id: current.id, label: t('listField.archivedLabel', { label: current.label }) }]
        : []
    return (
        <ChoicePicker
            {...field}
            choices={[...none, ...archived, ...items]}
            value={current?.id ?? null}
            onChange={(id) => onChoose(id || null)}
        />
    )
})
