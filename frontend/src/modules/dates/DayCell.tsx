import { dayOfMonth } from '@advocate-diary/domain/dates/display'
import { memo, type ReactNode } from 'react'
import { Platform, Pressable, StyleSheet, Text, View } from 'react-native'
import { corner, space, textStyles } from '@/src/constants/metrics'
import { usePalette } from '@/src/modules/kit/appearance'
import type { CalendarDay } from './useCalendarWeeks'

const LARGEST_TEXT = 1.5
// ARIA calls a selected button "pressed".
const CHOSEN = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected'

type Props = {
    day: CalendarDay
    chosen: boolean
    today: boolean
    disabled?: boolean
    /** Sets every other month apart, where months run on. */
    tinted?: boolean
    onChoose: (date: string) => void
}

/** A day's button, with its number of hearings. It is drawn by the hundred, so it is built of the plainest parts. */
export const DayCell = memo(function DayCell({ day, chosen, today, disabled, tinted, onChoose }: Props): ReactNode {
    const palette = usePalette()
    const ground = chosen ? palette.accent : day.closed ? palette.holiday : tinted ? palette.fill : undefined
    const color = chosen ? palette.onAccent : palette.text
    const filled = day.there !== chosen
    return (
        <View aria-disabled={disabled} style={[styles.cell, disabled && styles.faint]}>
            <Pressable
                role="button"
                aria-label={day.name}
                {...{ [CHOSEN]: chosen }}
                disabled={disabled}
                onPress={() => onChoose(day.date)}
                style={({ pressed }) => [
                    styles.button,
                    { backgroundColor: pressed ? palette.strongWash : ground },
                    today && { borderColor: palette.accent },
                ]}
            >
                <Text
                    maxFontSizeMultiplier={LARGEST_TEXT}
                    style={[styles.number, (chosen || today) && styles.bold, { color }]}
                >
                    {`${dayOfMonth(day.date)}\n `}
                </Text>
            </Pressable>
            {/* The count lies over the blank line, outside the button, whose visible label for voice control is the day alone. */}
            {day.count > 0 && (
                <Text
                    aria-hidden
                    maxFontSizeMultiplier={LARGEST_TEXT}
                    style={[
                        styles.count,
                        { color: filled ? palette.onAccent : palette.text },
                        day.there && { backgroundColor: chosen ? palette.surface : palette.accent },
                    ]}
                >
                    {day.count}
                </Text>
            )}
        </View>
    )
})

const styles = StyleSheet.create({
    cell: { flex: 1 },
    faint: { opacity: 0.45 },
    button: { minHeight: 44, justifyContent: 'center', borderWidth: 1, borderColor: 'transparent', outlineOffset: -2 },
    number: { fontSize: textStyles.body.fontSize, lineHeight: 20, fontWeight: '500', textAlign: 'center' },
    bold: { fontWeight: '700' },
    count: {
        ...textStyles.caption,
        position: 'absolute',
        bottom: space.xs,
        alignSelf: 'center',
        pointerEvents: 'none',
        minWidth: 22,
        paddingHorizontal: space.xs,
        borderRadius: corner.control,
        overflow: 'hidden',
        textAlign: 'center',
    },
})
