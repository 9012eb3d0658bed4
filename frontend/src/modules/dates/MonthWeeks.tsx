import { addMonths, daysBetween, mondayOf } from '@advocate-diary/domain/dates/days'
import { memo, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { DayCell } from './DayCell'
import { gridKeys } from './gridKeys'
import { MonthRemarks } from './MonthRemarks'
import { PlainView } from './plain/plainParts'
import { useCalendarDays } from './useCalendarDays'

const SEVEN = [0, 1, 2, 3, 4, 5, 6]
/** The height of a day that names three cases. */
const LOWEST_NAMING = 76

type Props = {
    first: string
    /** Null unless it is in this month. */
    chosen: string | null
    today: string
    ownerId: string | null
    height: number | undefined
    onChoose: (date: string) => void
}

/** The days of one month, Monday first, and its remarks. */
export const MonthWeeks = memo(function MonthWeeks({
    first,
    chosen,
    today,
    ownerId,
    height,
    onChoose,
}: Props): ReactNode {
    const days = useCalendarDays({ first, length: daysBetween(first, addMonths(first, 1)), ownerId })
    const blanks = daysBetween(mondayOf(first), first)
    const weeks = SEVEN.slice(0, Math.ceil((blanks + days.length) / 7))
    const dayHeight = height && Math.max(Math.floor(height / weeks.length), LOWEST_NAMING)
    return (
        <>
            {/* Cells are keyed by their place, so that a phone changes them for another month and makes none anew. */}
            <PlainView {...gridKeys}>
                {weeks.map((week) => (
                    <PlainView key={week} style={styles.week}>
                        {SEVEN.map((column) => {
                            const day = days[week * 7 + column - blanks]
                            if (!day) return <PlainView key={column} style={styles.blank} />
                            return (
                                <DayCell
                                    key={column}
                                    day={day}
                                    chosen={day.date === chosen}
                                    today={day.date === today}
                                    tabStop={day.date === (chosen ?? first)}
                                    height={dayHeight}
                                    onChoose={onChoose}
                                />
                            )
                        })}
                    </PlainView>
                ))}
            </PlainView>
            <MonthRemarks days={days} />
        </>
    )
})

const styles = StyleSheet.create({ week: { flexDirection: 'row' }, blank: { flex: 1 } })
