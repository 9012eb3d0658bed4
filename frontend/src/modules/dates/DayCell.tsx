import { dayAndMonth, dayOfMonth } from '@advocate-diary/domain/dates/display'
import { memo, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { corner, size, space, textStyles } from '@/src/constants/metrics'
import type { Palette } from '@/src/constants/palette'
import { i18n } from '@/src/locales/i18n'
import { usePalette } from '@/src/modules/kit/appearance'
import type { CalendarDay } from './calendarDays'
import { PlainButton, PlainText, PlainView } from './plain/plainParts'

const LARGEST_TEXT = 1.5
const NUMBER_LINE = 20

type Props = {
    day: CalendarDay
    chosen: boolean
    today: boolean
    /** The one day of its calendar at which Tab stops. */
    tabStop: boolean
    disabled?: boolean
    /** Months run on, so every other one is tinted. */
    runsOn?: boolean
    namesMonth?: boolean
    /** Given a height, the day names as many of its cases as fit. */
    height?: number
    onChoose: (date: string) => void
}

type Colours = { ground?: string; number: string; load: string }

function coloursOf({ day, chosen, runsOn, height }: Props, palette: Palette): Colours {
    const shaded = (ground: string, ink = palette.text): Colours => ({ ground, number: ink, load: ink })
    if (chosen) return height ? shaded(palette.strongWash) : shaded(palette.accent, palette.onAccent)
    if (day.closed) return shaded(palette.holiday)
    if (day.leave) return shaded(palette.leave)
    return {
        ground: runsOn && Number(day.date.slice(5, 7)) % 2 === 0 ? palette.fill : undefined,
        number: day.sunday || day.closures.length > 0 ? palette.warning : palette.text,
        load: day.there ? palette.text : palette.secondary,
    }
}

function loadText({ cases, closed, leave }: CalendarDay): string {
    if (cases.length > 0) return String(cases.length)
    return closed || leave ? i18n.t(closed ? 'calendar.closed' : 'calendar.leave') : ''
}

/** The case numbers that fit a height, each with its parties on a light day. */
function caseNames({ cases }: CalendarDay, height: number): string {
    const room = Math.floor((height - NUMBER_LINE - space.sm) / textStyles.caption.lineHeight)
    if (cases.length * 2 <= room)
        return cases.map(({ caseNumber, title }) => `${caseNumber}\n  ${title.slice(0, 40)}`).join('\n')
    const numbers = cases.slice(0, cases.length > room ? room - 1 : room).map(({ caseNumber }) => caseNumber)
    const more = cases.length - numbers.length
    return [...numbers, more > 0 ? i18n.t('calendar.more', { more }) : ''].join('\n')
}

/** A day's button. What the day holds lies over it, so that its visible label for voice control is the date alone. */
export const DayCell = memo(function DayCell(props: Props): ReactNode {
    const { day, chosen, today, disabled, namesMonth, height } = props
    const palette = usePalette()
    const colours = coloursOf(props, palette)
    const borderColor = today ? palette.accent : height ? palette.fill : undefined
    const partlyClosed = day.closures.length > 0 && !day.closed
    const load = loadText(day)
    return (
        <PlainView aria-disabled={disabled} style={[styles.cell, disabled && styles.faint]}>
            <PlainButton
                name={day.name}
                selected={chosen}
                skipped={!props.tabStop}
                disabled={disabled}
                onPress={() => props.onChoose(day.date)}
                style={[styles.button, { height, borderColor, backgroundColor: colours.ground }]}
            >
                <PlainText
                    maxFontSizeMultiplier={LARGEST_TEXT}
                    style={[
                        styles.number,
                        (chosen || today) && styles.bold,

                        partlyClosed && styles.partlyClosed,
                        { color: colours.number },
                    ]}
                >
                    {namesMonth ? ' ' : dayOfMonth(day.date)}
                </PlainText>
            </PlainButton>
            {namesMonth && (
                <PlainText
                    aria-hidden
                    numberOfLines={1}
                    maxFontSizeMultiplier={1}
                    style={[styles.number, styles.first, { color: colours.number }]}
                >
                    {dayAndMonth(day.date, day.date)}
                </PlainText>
            )}
            {!!load && (
                <PlainText
                    aria-hidden
                    numberOfLines={1}
                    maxFontSizeMultiplier={day.cases.length > 0 ? LARGEST_TEXT : 1}
                    style={[
                        styles.load,
                        height ? styles.inCorner : styles.beneath,
                        { color: colours.load },
                        day.there && { backgroundColor: palette.strongWash },
                    ]}
                >
                    {load}
                </PlainText>
            )}
            {!!height && (
                <PlainView aria-hidden style={styles.names}>
                    <PlainText maxFontSizeMultiplier={1} style={[styles.unwrapped, { color: palette.text }]}>
                        {caseNames(day, height)}
                    </PlainText>
                </PlainView>
            )}
            {day.deadlines > 0 && <PlainView style={[styles.deadline, { backgroundColor: palette.error }]} />}
        </PlainView>
    )
})

const styles = StyleSheet.create({
    cell: { position: 'relative', flex: 1 },
    faint: { opacity: 0.45 },
    button: {
        flexGrow: 1,
        minHeight: size.target,
        paddingTop: space.hair,
        paddingBottom: NUMBER_LINE,
        borderWidth: 1,
        borderColor: 'transparent',
        outlineOffset: -2,
    },
    number: { fontSize: textStyles.body.fontSize, lineHeight: NUMBER_LINE, fontWeight: '500', textAlign: 'center' },
    bold: { fontWeight: '700' },
    first: {
        position: 'absolute',
        top: 3,
        left: 0,
        right: 0,
        pointerEvents: 'none',
        fontSize: textStyles.label.fontSize,
        fontWeight: '700',
    },
    partlyClosed: { textDecorationLine: 'underline' },
    load: {
        ...textStyles.caption,
        position: 'absolute',
        pointerEvents: 'none',
        minWidth: '50%',
        maxWidth: '100%',
        borderRadius: corner.control,
        overflow: 'hidden',
    },
    beneath: { bottom: space.xs, alignSelf: 'center', textAlign: 'center' },
    inCorner: { top: space.xs + 1, left: space.xs },
    names: {
        position: 'absolute',
        left: space.xs,
        right: space.xs,
        bottom: space.xs,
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
