import { dayOfMonth } from '@advocate-diary/domain/dates/display'
import { memo, type ReactNode } from 'react'
import { Platform, Pressable, StyleSheet, Text, View } from 'react-native'
import { corner, size, space, textStyles } from '@/src/constants/metrics'
import type { Palette } from '@/src/constants/palette'
import { i18n } from '@/src/locales/i18n'
import { usePalette } from '@/src/modules/kit/appearance'
import type { CalendarDay } from './calendarDays'

const LARGEST_TEXT = 1.5
const NUMBER_LINE = 20
// ARIA calls a selected button "pressed".
const CHOSEN = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected'

type Props = {
    day: CalendarDay
    chosen: boolean
    today: boolean
    /** The one day of its calendar at which Tab stops. */
    tabStop: boolean
    disabled?: boolean
    /** Sets every other month apart, where months run on. */
    tinted?: boolean
    /** Given a height, the day names as many of its cases as fit. */
    height?: number
    onChoose: (date: string) => void
}

function groundOf({ day, chosen, tinted, height }: Props, palette: Palette): string | undefined {
    if (chosen) return height ? palette.strongWash : palette.accent
    if (day.closed) return palette.holiday
    if (day.leave) return palette.leave
    return tinted ? palette.fill : undefined
}

function load({ day, chosen }: Props, palette: Palette): ReactNode {
    const away = day.closed ? 'calendar.closed' : day.leave && 'calendar.leave'
    const text = day.cases.length || (away && i18n.t(away))
    if (!text) return null
    const quiet = away ? palette.text : palette.secondary
    const look = day.there
        ? {
              color: chosen ? palette.text : palette.onAccent,
              backgroundColor: chosen ? palette.surface : palette.accent,
          }
        : { color: chosen ? palette.onAccent : quiet }
    return (
        <Text aria-hidden maxFontSizeMultiplier={day.cases.length > 0 ? LARGEST_TEXT : 1} style={[styles.load, look]}>
            {text}
        </Text>
    )
}

function caseNames({ cases }: CalendarDay, height: number, palette: Palette): ReactNode {
    const room = Math.floor((height - NUMBER_LINE - space.sm) / textStyles.caption.lineHeight)
    const named = cases.length > room ? cases.slice(0, room - 1) : cases
    const lines = named.map(({ caseNumber, title }) => `${caseNumber}  ${title}`.slice(0, 40))
    if (named !== cases) lines.push(i18n.t('calendar.more', { more: cases.length - named.length }))
    return (
        <View aria-hidden style={styles.names}>
            <Text maxFontSizeMultiplier={1} style={[styles.unwrapped, { color: palette.text }]}>
                {lines.join('\n')}
            </Text>
        </View>
    )
}

/**
 * A day's button. It is drawn by the hundred, so it is built of the plainest parts.
 * What it holds lies over it, so that its visible label for voice control is the day alone.
 */
export const DayCell = memo(function DayCell(props: Props): ReactNode {
    const { day, chosen, today, disabled, height } = props
    const palette = usePalette()
    const ground = groundOf(props, palette)
    const warned = !ground && (day.sunday || day.closures.length > 0)
    const color =
        chosen && !height
            ? palette.onAccent
            : warned || (day.sunday && ground === palette.fill)
              ? palette.warning
              : palette.text
    const borderColor = today ? palette.accent : height ? palette.hairline : 'transparent'
    return (
        <View aria-disabled={disabled} style={[styles.cell, disabled && styles.faint]}>
            <Pressable
                role="button"
                aria-label={day.name}
                {...{ [CHOSEN]: chosen }}
                tabIndex={props.tabStop || Platform.OS !== 'web' ? 0 : -1}
                disabled={disabled}
                onPress={() => props.onChoose(day.date)}
                style={({ pressed }) => [
                    styles.button,
                    { height, borderColor, backgroundColor: pressed ? palette.strongWash : ground },
                ]}
            >
                <Text
                    maxFontSizeMultiplier={LARGEST_TEXT}
                    style={[
                        styles.number,
                        (chosen || today) && styles.bold,
                        day.closures.length > 0 && !day.closed && styles.partlyClosed,
                        { color },
                    ]}
                >
                    {`${dayOfMonth(day.date)}\n `}
                </Text>
            </Pressable>
            {height ? caseNames(day, height, palette) : load(props, palette)}
            {day.deadlines > 0 && <View style={[styles.deadline, { backgroundColor: palette.error }]} />}
        </View>
    )
})

const styles = StyleSheet.create({
    cell: { flex: 1 },
    faint: { opacity: 0.45 },
    button: { minHeight: size.target, paddingTop: space.hair, borderWidth: 1, outlineOffset: -2 },
    number: { fontSize: textStyles.body.fontSize, lineHeight: NUMBER_LINE, fontWeight: '500', textAlign: 'center' },
    bold: { fontWeight: '700' },
    partlyClosed: { textDecorationLine: 'underline' },
    load: {
        ...textStyles.caption,
        position: 'absolute',
        bottom: space.xs,
        alignSelf: 'center',
        pointerEvents: 'none',
        minWidth: 24,
        paddingHorizontal: space.hair,
        borderRadius: corner.control,
        overflow: 'hidden',
        textAlign: 'center',
    },
    names: {
        position: 'absolute',
        inset: space.xs,
        top: NUMBER_LINE + space.xs,
        overflow: 'hidden',
        pointerEvents: 'none',
    },
    unwrapped: { ...textStyles.caption, width: 600 },
    deadline: {
        position: 'absolute',
        top: space.xs,
        right: space.xs,
        width: 7,
        height: 7,
        borderRadius: corner.round,
        pointerEvents: 'none',
    },
})
