import type { ListKind } from '@advocate-diary/domain/model'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyLine } from '../../kit/EmptyLine'
import { Group } from '../../kit/Group'
import type { MenuItem } from '../../kit/MoreMenu'
import { Row } from '../../kit/Row'

export function EmptyList({ kind, ways }: { kind: ListKind; ways: readonly MenuItem[] }): ReactNode {
    const { t } = useTranslation()
    return (
        <>
            <EmptyLine message={t(`lists.empty.${kind}`)} />
            <Group>
                {ways.map((way) => (
                    <Row key={way.label} mark="chevron" {...way} />
                ))}
            </Group>
        </>
    )
}
