import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FieldButton } from '../kit/FieldButton'
import { ListFilterPanel } from '../lists/field/ListFilterPanel'
import { useLabel } from '../lists/useLabel'

type Props = { kind: 'court' | 'complex'; value: string | undefined; onChange: (id: string | undefined) => void }

/** Narrows the list to one court or one complex. */
export function PlaceFilter({ kind, value, onChange }: Props): ReactNode {
    const { t } = useTranslation()
    const label = useLabel(value)
    const [choosing, setChoosing] = useState(false)
    const choose = (id: string | undefined): void => {
        onChange(id)
        setChoosing(false)
    }
    return (
        <>
            <FieldButton
                label={t(`printing.column.${kind}`)}
                value={label || t(`printing.all.${kind}`)}
                onPress={() => setChoosing(true)}
            />
            {choosing && (
                <ListFilterPanel kind={kind} value={value} onChoose={choose} onClose={() => setChoosing(false)} />
            )}
        </>
    )
}
