import { longDate } from '@advocate-diary/domain/dates/display'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { corner, space } from '@/src/constants/metrics'
import { MonthGrid } from '@/src/modules/dates/MonthGrid'
import { useAskedDate } from '@/src/modules/dates/useAskedDate'
import { useCalendarDay } from '@/src/modules/dates/useCalendarDays'
import { DayHearings } from '@/src/modules/day/DayHearings'
import { EmptyDay } from '@/src/modules/day/EmptyDay'
import { useDays } from '@/src/modules/day/useDays'
import { useDayShortcuts } from '@/src/modules/day/useShortcuts'
import { DayDeadlines } from '@/src/modules/deadlines/DayDeadlines'
import { useShownOwner, WholeFirmSwitch } from '@/src/modules/firm/WholeFirm'
import { ActionButton } from '@/src/modules/kit/ActionButton'
import { AppText } from '@/src/modules/kit/AppText'
import { usePalette } from '@/src/modules/kit/appearance'
import { Page } from '@/src/modules/kit/Page'
import { ExportListButton } from '@/src/modules/printing/PrintButtons'
import { LoadingProgress } from '@/src/modules/sync/LoadingProgress'
import { SyncChip } from '@/src/modules/sync/SyncChip'
import { joinFacts } from '../kit/facts'

const BESIDE_FROM = 900
const NAMES_FROM = 1100
const WIDEST = 1800
/** A month of the fewest weeks, with its bar and the day's heading. */
const LOWEST_MONTH = 300
/** What stands above and below the weeks of a month that fills the window. */
const AROUND_WEEKS = 190

function openCase(id: string): void {
    router.push(`/cases/${id}`)
}

export function MonthScreen(): ReactNode {
    const { t } = useTranslation()
    const palette = usePalette()
    const { today, date, goTo } = useAskedDate()
    const ownerId = useShownOwner()
    const dayOn = useDays()
    const { cases, remarks } = useCalendarDay(date, ownerId)
    const count = cases.length
    const { width, height, fontScale } = useWindowDimensions()
    const beside = width / fontScale >= BESIDE_FROM
    // Today also turns the grid back when only the month has moved.
    const [returns, setReturns] = useState(0)
    const goToToday = (): void => {
        setReturns(returns + 1)
        goTo(today)
    }
    useDayShortcuts(date, today, (next) => (next === today ? goToToday() : goTo(next)))

    const month = (
        <View style={[styles.month, { backgroundColor: palette.surface }]}>
            <MonthGrid
                key={returns}
                value={date}
                ownerId={ownerId}
                height={width / fontScale >= NAMES_FROM ? height - AROUND_WEEKS : undefined}
                onChoose={goTo}
            />
        </View>
    )
    const header = (
        <View style={styles.header}>
            {!beside && month}
            <LoadingProgress />
            <View style={styles.day}>
                <View style={styles.fill}>
                    <AppText role="heading" aria-level={2} variant="heading">
                        {longDate(date)}
                    </AppText>
                    <AppText variant="detail" tone="secondary">
                        {joinFacts(count > 0 && t('hearings.count', { count }), ...remarks)}
                    </AppText>
                </View>
                <SyncChip />
            </View>
            <DayDeadlines date={date} ownerId={ownerId} onOpenCase={openCase} />
        </View>
    )
    return (
        <Page
            fill
            maxWidth={WIDEST}
            title={t('calendar.title')}
            top={<WholeFirmSwitch />}
            right={<ExportListButton date={date} />}
            left={
                <ActionButton
                    kind="text"
                    label={t('hearings.today')}
                    name={t('hearings.backToToday')}
                    onPress={goToToday}
                />
            }
        >
            <View style={styles.panes}>
                {beside && <ScrollView style={styles.aside}>{month}</ScrollView>}
                <View style={beside ? styles.list : styles.fill}>
                    <DayHearings
                        date={date}
                        dayOn={dayOn}
                        wide={false}
                        header={header}
                        monthHeight={beside ? 0 : LOWEST_MONTH}
                        footer={count === 0 && <EmptyDay date={date} today={today} onGo={goTo} />}
                        openCaseId={null}
                        onOpen={openCase}
                    />
                </View>
            </View>
        </Page>
    )
}

const styles = StyleSheet.create({
    panes: { flex: 1, flexDirection: 'row' },
    fill: { flex: 1 },
    aside: { flex: 1, paddingHorizontal: space.gutter },
    list: { width: 390 },
    month: { padding: space.xs, borderRadius: corner.group },
    header: { gap: space.sm, paddingHorizontal: space.sm },
    day: { flexDirection: 'row', alignItems: 'center' },
})
