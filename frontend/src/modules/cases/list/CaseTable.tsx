import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { space } from '@/src/constants/metrics'
import { AppText } from '../../kit/AppText'
import { joinFacts } from '../../kit/facts'
import { Icon } from '../../kit/Icon'
import { Tappable } from '../../kit/Tappable'
import type { CaseLine } from './useCaseLine'
import type { Order } from './useCaseList'

const ICONS = { soonest: 'long-arrow-up', latest: 'long-arrow-down', found: 'sort' } as const
/** A row's checkbox with the gap before it. */
const TICK_WIDTH = 34

export function TableCells({ line }: { line: CaseLine }): ReactNode {
    return (
        <View style={styles.cells}>
            <AppText variant="detail" bold style={styles.caseNumber}>
                {line.number}
            </AppText>
            <AppText variant="detail" numberOfLines={2} style={styles.title}>
                {line.title}
            </AppText>
            <AppText variant="detail" tone="secondary" style={styles.court}>
                {line.court}
            </AppText>
            <AppText variant="detail" tone="secondary" style={styles.stage}>
                {joinFacts(line.stage, line.sharing)}
            </AppText>
            <AppText variant="detail" tone={line.pressing ? 'warning' : 'text'} style={styles.nextDate}>
                {line.standing}
            </AppText>
        </View>
    )
}

type Props = { order: Order; selecting: boolean; onOrder: (order: Order) => void }

export function TableHeadings({ order, selecting, onOrder }: Props): ReactNode {
    const { t } = useTranslation()
    return (
        <View style={[styles.cells, styles.headings, selecting && { marginRight: TICK_WIDTH }]}>
            {(['caseNumber', 'title', 'court', 'stage'] as const).map((column) => (
                <AppText key={column} variant="label" tone="secondary" style={styles[column]}>
                    {t(`cases.field.${column}`)}
                </AppText>
            ))}
            <Tappable
                role="button"
                name={t(`cases.order.${order}`)}
                style={[styles.nextDate, styles.sort]}
                onPress={() => onOrder(order === 'soonest' ? 'latest' : 'soonest')}
            >
                <AppText variant="label" tone="accent">
                    {t('cases.field.nextDate')}
                </AppText>
                <Icon name={ICONS[order]} size={14} tone="accent" />
            </Tappable>
        </View>
    )
}

const styles = StyleSheet.create({
    cells: { flexDirection: 'row', alignItems: 'center', gap: space.gutter },
    headings: { paddingHorizontal: 2 * space.gutter },
    caseNumber: { width: 160 },
    title: { flex: 5 },
    court: { flex: 5 },
    stage: { flex: 3 },
    nextDate: { width: 130 },
    sort: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: space.sm },
})
