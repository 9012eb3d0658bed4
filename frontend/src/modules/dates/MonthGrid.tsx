import { addMonths } from '@advocate-diary/domain/dates/days'
import { longDate, monthAndYear } from '@advocate-diary/domain/dates/display'
import moment from 'moment'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { corner, space } from '@/src/constants/metrics'
import { useDiary, useRows } from '@/src/data/hooks/useDiary'
import { useHolidays } from '@/src/data/hooks/useHolidays'
import { useToday } from '@/src/data/hooks/useToday'
import { MonthHolidays } from '@/src/modules/dates/MonthHolidays'
import { AppText } from '@/src/modules/kit/AppText'
import { usePalette } from '@/src/modules/kit/appearance'
import { spokenFacts } from '@/src/modules/kit/facts'
import { IconButton } from '@/src/modules/kit/IconButton'
import { Tappable } from '@/src/modules/kit/Tappable'
import { type MonthDay, monthWeeks } from './monthWeeks'

const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0]

type DayProps = MonthDay & {
    holiday: string | undefined
    chosen: boolean
    today: boolean
    disabled: boolean
    onChoose: (date: string) => void
}

function DayCell({ date, count, holiday, chosen, today, disabled, onChoose }: DayProps): ReactNode {
    const { t } = useTranslation()
    const palette = usePalette()
    return (
        <View aria-disabled={disabled}>
            <Tappable
                role="button"
                name={spokenFacts(longDate(date), t('hearings.count', { count }), holiday)}
                selected={chosen}
                disabled={disabled}
                onPress={() => onChoose(date)}
                style={[
                    styles.cell,
                    !!holiday && { backgroundColor: palette.holiday },
                    today && { borderColor: palette.accent },
                    chosen && { backgroundColor: palette.accent },
                ]}
            >
                <AppText centred bold={chosen || today} tone={chosen ? 'onAccent' : 'text'} maxFontSizeMultiplier={1.5}>
                    {Number(date.slice(8))}
                </AppText>
                <AppText variant="caption" maxFontSizeMultiplier={1.5}>
                    {' '}
                </AppText>
            </Tappable>
            {/* The count lies over the blank line, outside the button, whose visible label for voice control is the day alone. */}
            {count > 0 && (
                <View
                    aria-hidden
                    style={[styles.count, !chosen && { backgroundColor: palette.strongWash }, disabled && styles.faint]}
                >
                    <AppText variant="caption" centred tone={chosen ? 'onAccent' : 'text'} maxFontSizeMultiplier={1.5}>
                        {count}
                    </AppText>
                </View>
            )}
        </View>
    )
}

type Props = {
    value: string | null
    onChoose: (date: string) => void
    /** This date and those before it cannot be chosen. */
    after?: string
    /** Whose hearings are counted: the user's by default, and with null the whole firm's. */
    ownerId?: string | null
}

/** A month, Monday first, with the number of hearings under each day and the public holidays shaded. */
export function MonthGrid({ value, onChoose, after, ownerId }: Props): ReactNode {
    const { t } = useTranslation()
    const today = useToday()
    const [turned, setTurned] = useState({ from: value, months: 0 })
    const months = turned.from === value ? turned.months : 0
    const month = addMonths(value ?? after ?? today, months).slice(0, 7)
    const { userId } = useDiary()
    const weeks = useRows(['hearings', 'cases'], monthWeeks, month, ownerId === undefined ? userId : ownerId)
    const holidays = useHolidays(month)
    const turn = (by: number): void => setTurned({ from: value, months: months + by })
    return (
        <View>
            <View style={styles.line}>
                <IconButton
                    icon="chevron-left"
                    name={t('hearings.previousMonth')}
                    disabled={!!after && month <= after.slice(0, 7)}
                    onPress={() => turn(-1)}
                />
                <AppText role="heading" aria-level={3} aria-live="polite" bold centred style={styles.share}>
                    {monthAndYear(`${month}-01`)}
                </AppText>
                <IconButton icon="chevron-right" name={t('hearings.nextMonth')} onPress={() => turn(1)} />
            </View>
            <View aria-hidden style={styles.line}>
                {MONDAY_FIRST.map((weekday) => (
                    <AppText key={weekday} variant="caption" tone="secondary" centred style={styles.share}>
                        {moment.weekdaysShort(weekday)}
                    </AppText>
                ))}
            </View>
            {weeks.map((week) => (
                <View key={week.find(Boolean)?.date} style={styles.line}>
                    {MONDAY_FIRST.map((weekday, column) => {
                        const day = week[column]
                        return (
                            <View key={weekday} style={styles.share}>
                                {day && (
                                    <DayCell
                                        {...day}
                                        holiday={holidays[day.date]}
                                        chosen={day.date === value}
                                        today={day.date === today}
                                        disabled={!!after && day.date <= after}
                                        onChoose={onChoose}
                                    />
                                )}
                            </View>
                        )
                    })}
                </View>
            ))}
            <MonthHolidays month={month} holidays={holidays} />
        </View>
    )
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', marginBottom: space.hair },
    share: { flex: 1 },
    cell: {
        minWidth: 0,
        alignItems: 'center',
        borderWidth: 1,
        borderColor: 'transparent',
        borderRadius: corner.control,
    },
    faint: { opacity: 0.45 },
    count: {
        position: 'absolute',
        bottom: 3,
        alignSelf: 'center',
        pointerEvents: 'none',
        minWidth: 22,
        paddingHorizontal: space.xs,
        borderRadius: corner.round,
    },
})
