import { previousHearingDate } from '@advocate-diary/domain/dates/hearingDates'
import { nearestTo } from '@advocate-diary/domain/dates/typed'
import type { Hearing } from '@advocate-diary/domain/model'
import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '@/src/constants/metrics'
import type { Diary } from '@/src/data/diary'
import { useRows } from '@/src/data/hooks/useDiary'
import { useToday } from '@/src/data/hooks/useToday'
import { DateBox, type DateBoxProps } from './DateBox'
import { DateWarnings } from './DateWarnings'
import { DAY_ROWS } from './dayRows'
import { QuickTile } from './QuickTile'
import { type QuickDate, quickDates } from './quickDates'
import { WeeksGrid } from './WeeksGrid'

type Props = DateBoxProps & {
    /** None for a case that is not saved yet. */
    caseId?: string
    courtId: string | null | undefined
    /** The hearing whose date is being changed. */
    hearing?: Hearing
    /** With `after`, a later date that the case already has. */
    fixed?: string
    /** The weeks are always shown, not only when asked for. */
    open?: boolean
}

function previousOf({ rows }: Diary, caseId: string | undefined, today: string, hearing?: Hearing): string | undefined {
    return caseId && previousHearingDate(rows.hearingsOf(caseId), today, hearing)
}

function likelyAfter(diary: Diary, day?: string, courtId?: string, fixed?: string): ReturnType<typeof quickDates> {
    return day ? quickDates(diary, day, courtId, fixed) : { recent: [], periods: [] }
}

/** A hearing's date: typed, or tapped among twelve weeks. `after` is the day in court on which it is being given. */
export function HearingDateField({ caseId, courtId: court, hearing, fixed, open, ...box }: Props): ReactNode {
    const { value, after } = box
    const courtId = court ?? undefined
    const today = useToday()
    const [asked, setAsked] = useState(false)
    const [picks, setPicks] = useState(0)
    const previous = useRows(['hearings'], previousOf, caseId ?? hearing?.caseId, today, hearing)
    const { recent, periods } = useRows(DAY_ROWS, likelyAfter, after, courtId, fixed)
    const follows = after ?? previous
    const pick = (date: string): void => {
        setAsked(false)
        setPicks(picks + 1)
        box.onChange(date, false)
    }
    const tiles = (dates: QuickDate[]): ReactNode =>
        dates.map((one) => (
            <QuickTile key={one.date} {...one} day={today} chosen={one.date === value} onChoose={pick} />
        ))
    return (
        <View style={styles.whole}>
            <DateBox
                {...box}
                yearRule={follows ? { after: follows } : nearestTo(today)}
                periodsFrom={after ?? hearing?.date ?? today}
                picks={picks}
                calendar={asked ? 'hide' : 'show'}
                // Weeks that are always shown are hidden only by the keyboard, which the button puts away.
                onCalendar={() => setAsked(!open && !asked)}
                beside={tiles(recent.slice(0, 1))}
            />
            {!!value && <DateWarnings date={value} today={today} courtId={courtId} />}
            {(open || asked) && (
                <WeeksGrid value={value} today={today} after={after} courtId={courtId} onChoose={pick} />
            )}
            {recent.length > 1 && <View style={styles.tiles}>{tiles(recent.slice(1))}</View>}
            {periods.length > 0 && <View style={styles.tiles}>{tiles(periods)}</View>}
        </View>
    )
}

const styles = StyleSheet.create({ whole: { gap: space.xs }, tiles: { flexDirection: 'row', gap: space.sm } })
