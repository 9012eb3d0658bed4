import { addMonths, daysBetween, mondayOf } from '@advocate-diary/domain/dates/days'
import { monthAndYear } from '@advocate-diary/domain/dates/display'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDiary } from '@/src/data/hooks/useDiary'
import { useHolidays } from '@/src/data/hooks/useHolidays'
import { useToday } from '@/src/data/hooks/useToday'
import { AppText } from '@/src/modules/kit/AppText'
import { IconButton } from '@/src/modules/kit/IconButton'
import { DayCell } from './DayCell'
import { MonthHolidays } from './MonthHolidays'
import { useCalendarWeeks } from './useCalendarWeeks'
import { useSteady } from './useSteady'
import { WeekdayNames } from './WeekdayNames'

type Props = {
    value: string | null
    onChoose: (date: string) => void
    /** Whose hearings are counted: the user's by default, and with null the whole firm's. */
    ownerId?: string | null
}

/** A month, Monday first, with the number of hearings under each day and the closed days shaded. */
export function MonthGrid({ value, onChoose, ownerId }: Props): ReactNode {
    const { t } = useTranslation()
    const today = useToday()
    const { userId } = useDiary()
    const [turned, setTurned] = useState({ from: value, months: 0 })
    const months = turned.from === value ? turned.months : 0
    const month = addMonths(value ?? today, months).slice(0, 7)
    const first = `${month}-01`
    const monday = mondayOf(first)
    const weeks = useCalendarWeeks({
        monday,
        weeks: Math.ceil(daysBetween(monday, addMonths(first, 1)) / 7),
        ownerId: ownerId === undefined ? userId : ownerId,
    })
    const choose = useSteady(onChoose)
    const turn = (by: number): void => setTurned({ from: value, months: months + by })
    return (
        <View>
            <View style={styles.line}>
                <IconButton icon="chevron-left" name={t('hearings.previousMonth')} onPress={() => turn(-1)} />
                <AppText role="heading" aria-level={3} aria-live="polite" bold centred style={styles.share}>
                    {monthAndYear(first)}
                </AppText>
                <IconButton icon="chevron-right" name={t('hearings.nextMonth')} onPress={() => turn(1)} />
            </View>
            <WeekdayNames />
            {weeks.map((week) => (
                <View key={week[0]?.date} style={styles.line}>
                    {week.map((day) =>
                        day.date.startsWith(month) ? (
                            <DayCell
                                key={day.date}
                                day={day}
                                chosen={day.date === value}
                                today={day.date === today}
                                onChoose={choose}
                            />
                        ) : (
                            <View key={day.date} style={styles.share} />
                        ),
                    )}
                </View>
            ))}
            <MonthHolidays month={month} holidays={useHolidays(month)} />
        </View>
    )
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', alignItems: 'center' }, share: { flex: 1 } })
