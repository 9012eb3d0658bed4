import type { Case } from '@advocate-diary/domain/model'
import type { Sought } from '@advocate-diary/domain/search/query'
import { memo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { space } from '@/src/constants/metrics'
import { useDiary } from '@/src/data/hooks/useDiary'
import { AppText } from '../../kit/AppText'
import { usePalette } from '../../kit/appearance'
import { joinFacts, spokenFacts } from '../../kit/facts'
import { RowMark } from '../../kit/RowMark'
import { Tappable } from '../../kit/Tappable'
import { TableCells } from './CaseTable'
import { type CaseLine, useCaseLine } from './useCaseLine'

function StackedLines({ line }: { line: CaseLine }): ReactNode {
    return (
        <>
            <View style={styles.first}>
                <AppText bold style={styles.number}>
                    {line.number}
                </AppText>
                <AppText variant="detail" tone={line.pressing ? 'warning' : 'secondary'}>
                    {line.standing}
                </AppText>
            </View>
            <AppText variant="detail" numberOfLines={2}>
                {line.title}
            </AppText>
            <AppText variant="detail" tone="secondary">
                {joinFacts(line.sharing, line.court, line.stage)}
            </AppText>
        </>
    )
}

type Props = {
    matter: Case
    today: string
    table: boolean
    sought: Sought | undefined
    chosen: boolean
    /** Given while cases are being selected. */
    ticked: boolean | undefined
    notSynced: boolean
    onPress: (id: string) => void
}

export const CaseRow = memo(function CaseRow(props: Props): ReactNode {
    const { matter, today, table, sought, chosen, ticked, notSynced, onPress } = props
    const { t } = useTranslation()
    const palette = usePalette()
    const own = useDiary().userId === matter.ownerId
    const selecting = ticked !== undefined
    const line = useCaseLine(matter, today, sought, selecting)
    const facts = table
        ? [line.title, line.court, joinFacts(line.stage, line.sharing), line.standing]
        : [line.standing, line.title, joinFacts(line.sharing, line.court, line.stage)]
    return (
        <Tappable
            role={selecting ? 'checkbox' : 'button'}
            testID="case-row"
            name={spokenFacts(line.number, ...facts, line.matched, notSynced && t('cases.notSynced'))}
            checked={ticked}
            disabled={selecting && !own}
            style={[styles.row, chosen && { backgroundColor: palette.wash }]}
            onPress={() => onPress(matter.id)}
        >
            <View style={styles.lines}>
                {table ? <TableCells line={line} /> : <StackedLines line={line} />}
                {!!line.matched && (
                    <AppText variant="detail" tone="info" numberOfLines={3}>
                        {line.matched}
                    </AppText>
                )}
                {notSynced && (
                    <AppText variant="label" tone="error">
                        {t('cases.notSynced')}
                    </AppText>
                )}
            </View>
            {selecting && <RowMark mark="checkbox" checked={ticked} />}
        </Tappable>
    )
})

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        paddingHorizontal: space.gutter,
        paddingVertical: 10,
    },
    lines: { flex: 1, gap: space.hair },
    first: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.md },
    number: { flexGrow: 1, flexShrink: 1 },
})
