import { clockTime, shortDate } from '@advocate-diary/domain/dates/display'
import type { DayEntry } from '@advocate-diary/domain/dayList'
import { memo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { corner, size, space } from '@/src/constants/metrics'
import { useDiaryValue } from '@/src/data/hooks/useDiary'
import { advocateName } from '@/src/modules/firm/members'
import { AppText } from '@/src/modules/kit/AppText'
import { usePalette } from '@/src/modules/kit/appearance'
import { joinFacts } from '@/src/modules/kit/facts'
import { GroupItem } from '@/src/modules/kit/Group'
import { Tappable } from '@/src/modules/kit/Tappable'
import { useCanEdit } from '@/src/modules/sync/useCanEdit'
import { ItemNumber } from './ItemNumber'
import { OUTCOME_WIDTH, OutcomeButton } from './OutcomeButton'
import type { DayKeys } from './useDayKeys'

type Props = DayEntry & {
    first: boolean
    last: boolean
    /** Lays the facts out in columns. */
    wide: boolean
    selected: boolean
    notSynced: boolean
    keys: DayKeys
    onOpen: (caseId: string) => void
    onOutcome: (hearingId: string) => void
}

export const HearingRow = memo(function HearingRow(props: Props): ReactNode {
    const { hearing, matter, stage, purpose, previousDate, wide, keys } = props
    const { t } = useTranslation()
    const palette = usePalette()
    const editable = useCanEdit(matter.ownerId)
    const colleague = useDiaryValue(
        (_, diary) => matter.ownerId !== diary.userId && advocateName(diary, matter.ownerId),
    )
    const business = joinFacts(colleague, stage?.label, purpose?.label !== stage?.label && purpose?.label)
    const previous = previousDate && t('hearings.previous', { date: shortDate(previousDate, hearing.date) })
    const when = joinFacts(hearing.time && clockTime(hearing.time), previous)
    return (
        <GroupItem first={props.first} last={props.last}>
            <View
                testID="hearing-row"
                style={[styles.row, wide && styles.wideRow, props.selected && { backgroundColor: palette.wash }]}
            >
                <ItemNumber hearing={hearing} caseNumber={matter.caseNumber} editable={editable} keys={keys} />
                <Tappable
                    role="button"
                    name={joinFacts(
                        matter.caseNumber,
                        matter.title,
                        business,
                        when,
                        props.notSynced && t('hearings.notSynced'),
                    )}
                    onPress={() => props.onOpen(matter.id)}
                    style={[styles.facts, wide && styles.columns]}
                >
                    <View style={wide ? [styles.columns, styles.half] : styles.besideButton}>
                        <View style={wide && styles.minor}>
                            <AppText bold>{matter.caseNumber}</AppText>
                            {props.notSynced && (
                                <AppText variant="caption" bold tone="warning">
                                    {t('hearings.notSynced')}
                                </AppText>
                            )}
                        </View>
                        <AppText variant="detail" numberOfLines={2} style={wide && styles.major}>
                            {matter.title}
                        </AppText>
                    </View>
                    <View style={wide ? [styles.columns, styles.half] : styles.underButton}>
                        <AppText
                            variant={wide ? 'detail' : 'caption'}
                            tone="secondary"
                            style={wide ? styles.major : styles.wraps}
                        >
                            {business}
                        </AppText>
                        <AppText variant="caption" tone="secondary" style={wide ? styles.minor : styles.wraps}>
                            {when}
                        </AppText>
                    </View>
                </Tappable>
                <OutcomeButton
                    ref={(button) => keys.outcomeRef(hearing.id, editable ? button : null)}
                    hearing={hearing}
                    matter={matter}
                    nextDate={props.nextDate}
                    wide={wide}
                    disabled={!editable}
                    onPress={() => props.onOutcome(hearing.id)}
                />
            </View>
        </GroupItem>
    )
})

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: space.xs, padding: space.sm },
    wideRow: { alignItems: 'center', paddingVertical: space.xs },
    facts: { flex: 1, paddingHorizontal: space.xs, borderRadius: corner.control },
    besideButton: { minHeight: size.target, justifyContent: 'center', paddingRight: OUTCOME_WIDTH },
    underButton: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: space.sm,
        paddingTop: space.hair,
    },
    wraps: { flexShrink: 1 },
    columns: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    half: { flex: 1 },
    minor: { flex: 2 },
    major: { flex: 3 },
})
