import { longDate } from '@advocate-diary/domain/dates/display'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { corner, space } from '@/src/constants/metrics'
import { useHolidays } from '@/src/data/hooks/useHolidays'
import { MonthGrid } from '@/src/modules/dates/MonthGrid'
import { useAskedDate } from '@/src/modules/dates/useAskedDate'
import { DayHearings } from '@/src/modules/day/DayHearings'
import { EmptyDay } from '@/src/modules/day/EmptyDay'
import { useDay } from '@/src/modules/day/useDay'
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
const WIDEST = 1200

function openCase(id: string): void {
    router.push(`/cases/${id}`)
}

export function MonthScreen(): ReactNode {
    const { t } = useTranslation()
    const palette = usePalette()
    const { today, date, goTo } = useAskedDate()
    const ownerId = useShownOwner()
    const day = useDay(date)
    const holiday = useHolidays(date)[date]
    const beside = useWindowDimensions().width >= BESIDE_FROM
    // Today also turns the grid back when only the month has moved.
    const [returns, setReturns] = useState(0)
    const goToToday = (): void => {
        setReturns(returns + 1)
        goTo(today)
    }

    const count = day.reduce((sum, { entries }) => sum + entries.length, 0)
    const month = (
        <View style={[styles.month, { backgroundColor: palette.surface }]}>
            <MonthGrid key={returns} value={date} ownerId={ownerId} onChoose={goTo} />
        </View>
    )
    const header = (
        <>
            {!beside && month}
            <LoadingProgress />
            <View style={styles.day}>
                <View style={styles.fill}>
                    <AppText role="heading" aria-level={2} variant="heading">
                        {longDate(date)}
                    </AppText>
                    <AppText variant="detail" tone="secondary">
                        {joinFacts(count > 0 && t('hearings.count', { count }), holiday)}
                    </AppText>
                </View>
                <SyncChip />
            </View>
        </>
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
                <View style={styles.fill}>
                    <DayHearings
                        date={date}
                        day={day}
                        wide={false}
                        header={header}
                        empty={<EmptyDay date={date} today={today} onGo={goTo} />}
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
    aside: { flexGrow: 0, width: '44%', paddingHorizontal: space.gutter },
    month: { padding: space.xs, borderRadius: corner.group },
    day: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.sm, paddingTop: space.sm },
})
