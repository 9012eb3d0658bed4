import { shortDate } from '@advocate-diary/domain/dates/display'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '@/src/constants/metrics'
import type { HolidayNames } from '@/src/data/holidays'
import { AppText } from '@/src/modules/kit/AppText'

/** Names a month's shaded days, as a day's cell is too narrow for a name. */
export function MonthHolidays({ month, holidays }: { month: string; holidays: HolidayNames }): ReactNode {
    const dates = Object.keys(holidays).filter((date) => date.startsWith(month))
    return (
        <View style={styles.names}>
            {dates.map((date) => (
                <AppText key={date} variant="caption" tone="secondary">
                    <AppText variant="caption" bold tone="warning">
                        {shortDate(date, date)}
                    </AppText>
                    {` ${holidays[date]}`}
                </AppText>
            ))}
        </View>
    )
}

const styles = StyleSheet.create({
    names: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.gutter, rowGap: space.hair, padding: space.xs },
})
