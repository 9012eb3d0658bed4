import { shortDate } from '@advocate-diary/domain/dates/display'
import type { Case } from '@advocate-diary/domain/model'
import { memo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { space } from '@/src/constants/metrics'
import { useDiary, useDiaryValue } from '@/src/data/hooks/useDiary'
import { hearingsInOrder, nextHearingAmong } from '@/src/data/rows/caseHearings'
import { AppText } from '../../kit/AppText'
import { usePalette } from '../../kit/appearance'
import { joinFacts, spokenFacts } from '../../kit/facts'
import { Tappable } from '../../kit/Tappable'
import { shortLabelOf } from '../../lists/listItems'
import { useLabel } from '../../lists/useLabel'

type Props = { matter: Case; today: string; chosen: boolean; notSynced: boolean; onOpen: (id: string) => void }

export const CaseRow = memo(function CaseRow({ matter, today, chosen, notSynced, onOpen }: Props): ReactNode {
    const { t } = useTranslation()
    const palette = usePalette()
    const diary = useDiary()
    const court = useDiaryValue(() => shortLabelOf(diary.rows, matter.courtId))
    const stage = useLabel(matter.stageId)
    const date = useDiaryValue(() => nextHearingAmong(hearingsInOrder(diary, matter.id), today)?.date)
    const open = matter.status === 'open'
    const dated = date && (date === today ? t('cases.today') : shortDate(date, today))
    const standing = open ? (dated ?? t('cases.dateAwaited')) : t(`cases.status.${matter.status}`)
    const facts = joinFacts(matter.ownerId !== diary.userId && t('cases.sharedWithYou'), court, stage)
    return (
        <Tappable
            role="button"
            testID="case-row"
            name={spokenFacts(matter.caseNumber, standing, matter.title, facts, notSynced && t('cases.notSynced'))}
            style={[styles.row, chosen && { backgroundColor: palette.wash }]}
            onPress={() => onOpen(matter.id)}
        >
            <View style={styles.line}>
                <AppText bold style={styles.number}>
                    {matter.caseNumber}
                </AppText>
                <AppText variant="detail" tone={open && (!date || date < today) ? 'warning' : 'secondary'}>
                    {standing}
                </AppText>
            </View>
            <AppText variant="detail" numberOfLines={2}>
                {matter.title}
            </AppText>
            <AppText variant="detail" tone="secondary" numberOfLines={1}>
                {facts}
            </AppText>
            {notSynced && (
                <AppText variant="label" tone="error">
                    {t('cases.notSynced')}
                </AppText>
            )}
        </Tappable>
    )
})

const styles = StyleSheet.create({
    row: { gap: space.hair, paddingHorizontal: space.gutter, paddingVertical: 10 },
    line: { flexDirection: 'row', alignItems: 'baseline', gap: space.md },
    number: { flex: 1 },
})
