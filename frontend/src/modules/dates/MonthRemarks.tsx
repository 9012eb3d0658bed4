import { dayOfMonth, shortDate, shortMonth } from '@advocate-diary/domain/dates/display'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '@/src/constants/metrics'
import { AppText } from '@/src/modules/kit/AppText'
import type { CalendarDay } from './calendarDays'

/** "Mon 22 Mar" for one date of a month, and "3–8, 22 May" for several. */
function datesText(dates: string[]): string {
    const [first = ''] = dates
    if (dates.length === 1) return shortDate(first, first)
    const days = dates.map(dayOfMonth)
    const ends = days.filter((day) => !days.includes(day + 1))
    const runs = days
        .filter((day) => !days.includes(day - 1))
        .map((start, at) => (start === ends[at] ? start : `${start}–${ends[at]}`))
    return `${runs.join(', ')} ${shortMonth(first)}`
}

/** Names a month's holidays, closed days and leave, as a day's cell is too narrow for that. */
export function MonthRemarks({ days }: { days: CalendarDay[] }): ReactNode {
    return (
        <View style={styles.names}>
            {[...new Set(days.flatMap(({ remarks }) => remarks))].map((remark) => (
                <AppText key={remark} variant="caption" tone="secondary" style={styles.name}>
                    <AppText variant="caption" bold tone="warning">
                        {datesText(days.filter(({ remarks }) => remarks.includes(remark)).map(({ date }) => date))}
                    </AppText>
                    {` ${remark}`}
                </AppText>
            ))}
        </View>
    )
}

const styles = StyleSheet.create({
    names: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.gutter, rowGap: space.hair, padding: space.xs },
    name: { flexShrink: 1 },
})
