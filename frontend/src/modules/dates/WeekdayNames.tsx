import moment from 'moment'
import { memo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/src/modules/kit/AppText'

const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0]

/** The head of a calendar's seven columns, which start `indent` from the left. */
export const WeekdayNames = memo(function WeekdayNames({ indent = 0 }: { indent?: number }): ReactNode {
    return (
        <View aria-hidden style={[styles.line, { paddingLeft: indent }]}>
            {MONDAY_FIRST.map((weekday) => (
                <AppText
                    key={weekday}
                    variant="caption"
                    tone="secondary"
                    centred
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.5}
                    style={styles.name}
                >
                    {moment.weekdaysShort(weekday)}
                </AppText>
            ))}
        </View>
    )
})

const styles = StyleSheet.create({ line: { flexDirection: 'row' }, name: { flex: 1 } })
