import { addDays, mondayOf } from '@advocate-diary/domain/dates/days'
import { dayOfMonth, shortMonth } from '@advocate-diary/domain/dates/display'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { space } from '@/src/constants/metrics'
import { useDiary, useDiaryValue } from '@/src/data/hooks/useDiary'
import { ActionButton } from '@/src/modules/kit/ActionButton'
import { AppText } from '@/src/modules/kit/AppText'
import { placeOf } from './calendarDays'
import { DayCell } from './DayCell'
import { gridKeys } from './gridKeys'
import { useCalendarDays } from './useCalendarDays'
import { useSteady } from './useSteady'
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
                    const sunday = addDays(shown.monday, row * 7 + 6)
                    return (
                        <View key={sunday} style={styles.week}>
                            <AppText
                                aria-hidden
                                variant="caption"
                                bold
                                maxFontSizeMultiplier={1.2}
                                style={styles.month}
                            >
                                {row === 0 || dayOfMonth(sunday) <= 7 ? shortMonth(sunday) : ''}
                            </AppText>
                            {week.map((day) => (
                                <DayCell
                                    key={day.date}
                                    day={day}
                                    chosen={day.date === value}
                                    today={day.date === today}
                                    tabStop={day === tabStop}
                                    disabled={day.date <= after}
                                    tinted={Number(day.date.slice(5, 7)) % 2 === 0}
                                    onChoose={choose}
                                />
                            ))}
                        </View>
                    )
                })}
            </View>
            <AppText variant="caption" tone="secondary" style={styles.legend}>
                {t('calendar.legend')}
                {days.some(({ there }) => there) && ` ${t('calendar.legendThere', { place })}`}
            </AppText>
            <View style={styles.more}>
                <ActionButton
                    kind="text"
                    label={t('hearings.laterWeeks')}
                    onPress={() => showFrom(shown.weeks + WEEKS - grown)}
                />
                {addDays(shown.monday, -1) > after && (
                    <ActionButton kind="text" label={t('hearings.earlierWeeks')} onPress={() => showFrom(-WEEKS)} />
                )}
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    // Into the margins, so that a day is wide enough for a thumb on a small phone.
    grid: { marginHorizontal: -space.sm },
    week: { flexDirection: 'row', alignItems: 'center' },
    month: { width: MONTH_WIDTH },
    legend: { paddingHorizontal: space.sm, paddingTop: space.xs },
    more: { flexDirection: 'row-reverse', flexWrap: 'wrap', justifyContent: 'space-between' },
})
