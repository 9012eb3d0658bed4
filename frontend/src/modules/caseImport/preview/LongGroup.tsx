import { type ReactElement, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Group } from '../../kit/Group'
import { Row } from '../../kit/Row'

type Props<Item> = { heading?: string; footnote?: string; items: readonly Item[]; row: (item: Item) => ReactElement }

const FIRST_SHOWN = 10
const MORE_SHOWN = 100

/** A group that starts with a few of its rows, and is left out while it has none. */
export function LongGroup<Item>({ items, row, ...group }: Props<Item>): ReactNode {
    const { t } = useTranslation()
    const [shown, setShown] = useState(FIRST_SHOWN)
    if (items.length === 0) return null
    return (
        <Group {...group}>
            {items.slice(0, shown).map(row)}
            {items.length > shown && (
                <Row
                    tone="accent"
                    label={t('caseImport.more')}
                    value={(items.length - shown).toLocaleString('en')}
                    onPress={() => setShown(shown + MORE_SHOWN)}
                />
            )}
        </Group>
    )
}
