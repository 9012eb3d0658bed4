import type { ListItem } from '@advocate-diary/domain/model'
import { memo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../kit/AppText'
import { Row } from '../../kit/Row'
import type { Mark } from '../../kit/RowMark'

type Props = { item: ListItem; usage: string; mark: Mark; checked?: boolean; onPress: (id: string) => void }

export const ItemRow = memo(function ItemRow({ item, usage, onPress, ...marking }: Props): ReactNode {
    const { t } = useTranslation()
    const facts = [item.archived && t('lists.archived'), item.code, item.group, usage].filter(Boolean).join(' · ')
    return (
        <Row
            {...marking}
            label={item.label}
            detail={facts}
            name={[item.label, facts, item.note].filter(Boolean).join(', ')}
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
