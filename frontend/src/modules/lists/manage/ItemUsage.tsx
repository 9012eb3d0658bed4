import { CASE_STATUSES, type CaseStatus } from '@advocate-diary/domain/model'
import { useRouter } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { LIST_FILTERS } from '@/src/data/rows/caseFilters'
import { PanelRows } from '../../kit/PanelRows'
import { Row } from '../../kit/Row'
import type { ItemPartProps } from './itemForm'
import { UsageNote } from './UsageNote'
import { useUsage } from './usage'

export function ItemUsage({ item, mayLeave, onDone }: ItemPartProps): ReactNode {
    const { t } = useTranslation()
    const router = useRouter()
    const usage = useUsage(item.kind).get(item.id)
    const openCases = async (status: CaseStatus): Promise<void> => {
        if (!(await mayLeave())) return
        onDone()
        router.push({ pathname: '/cases', params: { status, [LIST_FILTERS[item.kind]]: item.id } })
    }
    return (
        <PanelRows heading={t('lists.usage')} footnote={<UsageNote kind={item.kind} />}>
            {usage ? (
                CASE_STATUSES.filter((status) => usage[status] > 0).map((status) => (
                    <Row
                        key={status}
                        label={t(`lists.cases.${status}`, { count: usage[status] })}
                        mark="chevron"
                        onPress={() => openCases(status)}
                    />
                ))
            ) : (
                <Row label={t('lists.unused')} tone="secondary" />
            )}
        </PanelRows>
    )
}
