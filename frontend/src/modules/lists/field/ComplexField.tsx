import { itemOf } from '@advocate-diary/domain/lists/keeper'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiaryValue, useRows } from '@/src/data/hooks/useDiary'
import { ItemPicker } from './ItemPicker'
import { LISTS, offeredItems } from './prepared'

type Props = {
    value: string | null
    /** What having none is called. */
    none?: string
    error?: string
    onChange: (id: string | null) => void
}

/** A court's complex. A firm that has none never sees it. */
export function ComplexField({ value, none, error, onChange }: Props): ReactNode {
    const { t } = useTranslation()
    const items = useRows(LISTS, offeredItems, 'complex', null)
    const current = useDiaryValue((_, diary) => itemOf(diary.rows, value))
    if (items.length === 0 && !current) return null
    return (
        <ItemPicker
            label={t('lists.complex')}
            items={items}
            current={current}
            none={none}
            error={error}
            onChoose={onChange}
        />
    )
}
