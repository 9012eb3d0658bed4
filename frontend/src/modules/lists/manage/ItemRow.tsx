import type { ListItem } from '@advocate-diary/domain/model'
import { memo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../kit/AppText'
import { joinFacts, spokenFacts } from '../../kit/facts'
import { Row } from '../../kit/Row'
import type { Mark } from '../../kit/RowMark'
import { useLabel } from '../useLabel'

type Props = {
    item: ListItem
    usage: string
    mark: Mark
    checked?: boolean
    /** Its complex is the row above, and need not be named. */
    underComplex?: boolean
    onPress: (id: string) => void
}

export const ItemRow = memo(function ItemRow({ item, usage, underComplex, onPress, ...marking }: Props): ReactNode {
    const { t } = useTranslation()
    const complex = useLabel(underComplex ? null : item.complexId)
    const facts = joinFacts(item.archived && t('lists.archived'), item.code, complex, item.group, usage)
    return (
        <Row
            {...marking}
            label={item.label}
            detail={facts}
            name={spokenFacts(item.label, facts, item.note)}
            onPress={() => onPress(item.id)}
        >
            {!!item.note && (
                <AppText variant="detail" tone="secondary" numberOfLines={2}>
                    {item.note}
                </AppText>
            )}
        </Row>
    )
})
