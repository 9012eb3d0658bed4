import { addDays, mondayOf } from '@advocate-diary/domain/dates/days'
import { dayOfMonth, shortMonth } from '@advocate-diary/domain/dates/display'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { space, textStyles } from '@/src/constants/metrics'
import { useDiary, useDiaryValue } from '@/src/data/hooks/useDiary'
import { ActionButton } from '@/src/modules/kit/ActionButton'
import { AppText } from '@/src/modules/kit/AppText'
import { usePalette } from '@/src/modules/kit/appearance'
import { placeOf } from './calendarDays'
import { DayCell } from './DayCell'
import { gridKeys } from './gridKeys'
import { PlainText, PlainView } from './plain/plainParts'
import { useSteady } from './plain/useSteady'
import { useCalendarDays } from './useCalendarDays'
import { useCramped } from './useCramped'
import { WeekdayNames } from './WeekdayNames'

/** Twelve weeks hold more than four in five of the dates that courts give. */
const WEEKS = 12
const MOST_WEEKS = 4 * WEEKS
const MONTH_WIDTH = 32

type Props = {
    value: string | null
    today: string
    /** This date and those before it cannot be chosen. */
    after: string | undefined
    courtId: string | undefined
    onChoose: (date: string) => void
}

/** Twelve weeks from this one, running on through the months, with the user's load on each day. */
export function WeeksGrid({ value, today, after = '', courtId, onChoose }: Props): ReactNode {
    const { t } = useTranslation()
    const palette = usePalette()
    const cramped = useCramped()
    const [shown, setShown] = useState({ monday: mondayOf(after > today ? after : today), weeks: WEEKS })
    const days = useCalendarDays({ first: shown.monday, length: shown.weeks * 7, ownerId: useDiary().userId, courtId })
    const weeks = Array.from({ length: shown.weeks }, (_, week) => days.slice(week * 7, week * 7 + 7))
    const tabStop = days.find(({ date }) => date === value) ?? days.find(({ date }) => date > after)
    const place = useDiaryValue((_, diary) => placeOf(diary, courtId)?.label)
    const choose = useSteady(onChoose)
    const grown = Math.min(shown.weeks + WEEKS, MOST_WEEKS)
    const showFrom = (weeksOn: number): void => setShown({ monday: addDays(shown.monday, weeksOn * 7), weeks: grown })
    return (
        <View style={styles.grid}>
            <WeekdayNames indent={MONTH_WIDTH} />
            <View {...gridKeys}>
                {weeks.map((week, row) => {
                    const monday = addDays(shown.monday, row * 7)
                    return (
                        <PlainView key={monday} style={styles.week}>
                            <PlainText
                                aria-hidden
                                maxFontSizeMultiplier={1.2}
                                style={[styles.month, { color: palette.secondary }]}
                            >
                                {shortMonth(monday)}
                            </PlainText>
                            {week.map((day) => (
                                <DayCell
                                    key={day.date}
                                    day={day}
                                    chosen={day.date === value}
                                    today={day.date === today}
                                    tabStop={day === tabStop}
                                    disabled={day.date <= after}
                                    runsOn
                                    namesMonth={!cramped && dayOfMonth(day.date) === 1}
                                    onChoose={choose}
                                />
                            ))}
                        </PlainView>
                    )
                })}
            </View>
            <View style={styles.more}>
                <ActionButton
                    kind="text"
                    label={t('hearings.laterWeeks')}
                    onPress={() => showFrom(shown.weeks + WEEKS - grown)}
                />
                {addDays(shown.monday, -1) > after && (
                    <ActionButton kind="text" label={t('hearings.earlierWeeks')} onPress={() => showFrom(-WEEKS)} />
                )}
                <AppText variant="caption" tone="secondary" style={styles.legend}>
                    {t('calendar.legend')}
                    {days.some(({ there }) => there) && ` ${t('calendar.legendThere', { place })}`}
                </AppText>
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    // Into the margins, so that a day is wide enough for a thumb on a small phone.
    grid: { marginHorizontal: -space.sm },
    week: { flexDirection: 'row' },
    month: { ...textStyles.caption, width: MONTH_WIDTH, paddingTop: 6, fontWeight: '600' },
    legend: { flexGrow: 1, flexShrink: 1, flexBasis: 180, paddingLeft: space.sm },
    more: { flexDirection: 'row-reverse', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
})
