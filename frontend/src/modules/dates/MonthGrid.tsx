import { addMonths, daysBetween, mondayOf } from '@advocate-diary/domain/dates/days'
import { monthAndYear } from '@advocate-diary/domain/dates/display'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDiary } from '@/src/data/hooks/useDiary'
import { useToday } from '@/src/data/hooks/useToday'
import { PlainIconButton } from '@/src/modules/dates/plain/PlainIconButton'
import { AppText } from '@/src/modules/kit/AppText'
import { DayCell } from './DayCell'
import { gridKeys } from './gridKeys'
import { MonthRemarks } from './MonthRemarks'
import { PlainView } from './plain/plainParts'
import { useSteady } from './plain/useSteady'
import { useCalendarDays } from './useCalendarDays'
import { WeekdayNames } from './WeekdayNames'

const SEVEN = [0, 1, 2, 3, 4, 5, 6]
/** The height of a day that names three cases. */
const LOWEST_NAMING = 76

type Props = {
    value: string | null
    onChoose: (date: string) => void
    /** Whose hearings are counted: the user's by default, and with null the whole firm's. */
    ownerId?: string | null
    /** The height for the weeks to fill. With it, each day names its cases. */
    height?: number
}

/** A month, Monday first, with the number of hearings under each day and the closed days shaded. */
export function MonthGrid({ value, onChoose, ownerId, height }: Props): ReactNode {
    const { t } = useTranslation()
    const today = useToday()
    const { userId } = useDiary()
    const [turned, setTurned] = useState({ from: value, months: 0 })
    if (turned.from !== value) setTurned({ from: value, months: 0 })
    const { months } = turned
    const month = addMonths(value ?? today, months).slice(0, 7)
    const first = `${month}-01`
    const days = useCalendarDays({
        first,
        length: daysBetween(first, addMonths(first, 1)),
        ownerId: ownerId === undefined ? userId : ownerId,
    })
    const blanks = daysBetween(mondayOf(first), first)
    const weeks = SEVEN.slice(0, Math.ceil((blanks + days.length) / 7))
    const dayHeight = height && Math.max(Math.floor(height / weeks.length), LOWEST_NAMING)
    const tabStop = value?.startsWith(month) ? value : first
    const choose = useSteady(onChoose)
    const turn = (by: number): void => setTurned({ from: value, months: months + by })
    return (
        <View>
            <View style={styles.line}>
                <PlainIconButton icon="chevron-left" name={t('hearings.previousMonth')} onPress={() => turn(-1)} />
                <AppText role="heading" aria-level={3} aria-live="polite" bold centred style={styles.share}>
                    {monthAndYear(first)}
                </AppText>
                <PlainIconButton icon="chevron-right" name={t('hearings.nextMonth')} onPress={() => turn(1)} />
            </View>
            <WeekdayNames />
            {/* Cells are keyed by their place, so that another month changes them and does not make them anew. */}
            <View {...gridKeys}>
                {weeks.map((week) => (
                    <PlainView key={week} style={styles.week}>
                        {SEVEN.map((column) => {
                            const day = days[week * 7 + column - blanks]
                            if (!day) return <PlainView key={column} style={styles.share} />
                            return (
                                <DayCell
                                    key={column}
                                    day={day}
                                    chosen={day.date === value}
                                    today={day.date === today}
                                    tabStop={day.date === tabStop}
                                    height={dayHeight}
                                    onChoose={choose}
                                />
                            )
                        })}
                    </PlainView>
                ))}
            </View>
            <MonthRemarks days={days} />
        </View>
    )
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center' },
    week: { flexDirection: 'row' },
    share: { flex: 1 },
})
