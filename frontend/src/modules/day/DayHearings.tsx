import type { CourtDay } from '@advocate-diary/domain/dayList'
import { remembering } from '@advocate-diary/domain/remembering'
import { type ReactNode, useCallback, useEffect, useMemo, useRef, useState } from 'react'
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native'
import { space } from '@/src/constants/metrics'
import type { Diary } from '@/src/data/diary'
import { useDiary, useRows } from '@/src/data/hooks/useDiary'
import { AttendingPanel } from '@/src/modules/colleagues/AttendingPanel'
import { DAY_ROWS } from '@/src/modules/dates/dayRows'
import { useCramped } from '@/src/modules/dates/useCramped'
import { colleaguesOf } from '@/src/modules/firm/members'
import { hasMouse } from '@/src/modules/hearings/hasMouse'
import { OutcomePanel } from '@/src/modules/hearings/OutcomePanel'
import { LastSynced } from '@/src/modules/sync/LastSynced'
import { useCanEdit } from '@/src/modules/sync/useCanEdit'
import { useNotSynced } from '@/src/modules/sync/useNotSynced'
import { reportFailure } from '@/src/modules/sync/useSave'
import { BoardScroll } from './board/BoardScroll'
import { type BoardControls, type BoardLayout, hasColumns } from './board/boardControls'
import { type BoardLine, boardLines } from './board/boardLines'
import { HearingRow } from './board/HearingRow'
import { saveLeftItemNumbers } from './board/itemDrafts'
import { PlaceHeading } from './board/PlaceHeading'
import { useDayKeys } from './board/useDayKeys'
import { NotSittingPanel } from './NotSittingPanel'
import type { DayOn } from './useDays'

/** The least that stands above the list. */
const FRAME_HEIGHT = 108
const LAST_SYNCED = <LastSynced />

type Props = {
    date: string
    dayOn: DayOn
    wide: boolean
    /** Hides what is recorded. */
    remaining?: boolean
    /** Scrolls with the list. */
    header: ReactNode
    /** The height of a month in the header, which stays in place as the date changes. */
    monthHeight?: number
    footer: ReactNode
    openCaseId: string | null
    onOpen: (caseId: string) => void
}

function hasColleagues(diary: Diary): boolean {
    return colleaguesOf(diary).some(({ status }) => status === 'active')
}

function linesOfDays(diary: Diary, remaining: boolean, courtHeadings: boolean): (day: CourtDay[]) => BoardLine[] {
    return remembering((day) => boardLines(diary, day, remaining, courtHeadings))
}

/** The board: a day's hearings by complex and court, and the panels that open from it. */
export function DayHearings({
    date,
    dayOn,
    wide,
    remaining = false,
    header,
    monthHeight = 0,
    footer,
    openCaseId,
    onOpen,
}: Props): ReactNode {
    const diary = useDiary()
    const { height } = useWindowDimensions()
    const [mouse] = useState(hasMouse)
    const narrow: BoardLayout = useCramped() ? 'stacked' : 'compact'
    const layout: BoardLayout = wide ? (mouse ? 'dense' : 'columns') : narrow
    const dense = layout === 'dense'
    const canEdit = useCanEdit()
    const notSynced = useNotSynced()
    const inFirm = useRows(['members'], hasColleagues)
    const { courts, keys } = useDayKeys(dayOn(date))
    const linesOf = useRows([...DAY_ROWS, 'members', 'firms'], linesOfDays, remaining, !hasColumns(layout))
    const linesOn = useCallback((other: string) => linesOf(dayOn(other)), [linesOf, dayOn])

    const [briefId, setBriefId] = useState<string | null>(null)
    const [recording, setRecording] = useState<string | null>(null)
    // Each panel holds its own day, as the list's may change under it at midnight.
    const [notSitting, setNotSitting] = useState<{ date: string; courtId: string | undefined }>()
    const [attending, setAttending] = useState<{ date: string; hearingIds: string[] }>()
    const controls = useMemo<BoardControls>(
        () => ({
            ...keys,
            openCase: onOpen,
            record: setRecording,
            toggleBrief: (id) => setBriefId((shown) => (shown === id ? null : id)),
            adjourn: ({ entries: [first] }) =>
                first && setNotSitting({ date: first.hearing.date, courtId: first.court?.id }),
            nameAttending: (hearings) =>
                hearings[0] && setAttending({ date: hearings[0].date, hearingIds: hearings.map(({ id }) => id) }),
        }),
        [keys, onOpen],
    )

    useEffect(() => {
        if (canEdit) saveLeftItemNumbers(diary).catch(reportFailure)
    }, [diary, canEdit])

    // When the panel closes, Enter is ready to open the next hearing that needs an outcome.
    const lastRecording = useRef<string | null>(null)
    useEffect(() => {
        if (Platform.OS === 'web' && !recording && lastRecording.current) keys.focusOutcome(lastRecording.current)
        lastRecording.current = recording
    }, [recording, keys])

    const draw = (line: BoardLine, key: string): ReactNode =>
        line.kind === 'hearing' ? (
            <HearingRow
                key={key}
                line={line}
                layout={layout}
                selected={line.entry.matter.id === openCaseId}
                briefShown={line.key === briefId}
                notSynced={notSynced.has(line.entry.matter.id)}
                inFirm={inFirm}
                controls={controls}
            />
        ) : (
            <PlaceHeading key={key} place={line} dense={dense} inFirm={inFirm} controls={controls} />
        )
    return (
        <>
            <BoardScroll
                date={date}
                lines={linesOf(courts)}
                linesOn={linesOn}
                layout={layout}
                height={height - FRAME_HEIGHT - monthHeight}
                rewinds={monthHeight === 0}
                style={wide && styles.wide}
                header={header}
                footer={
                    <View style={styles.foot}>
                        {footer}
                        {LAST_SYNCED}
                    </View>
                }
                draw={draw}
            />
            {notSitting && <NotSittingPanel {...notSitting} onClose={() => setNotSitting(undefined)} />}
            {attending && <AttendingPanel {...attending} onClose={() => setAttending(undefined)} />}
            {recording && <OutcomePanel hearingId={recording} onClose={() => setRecording(null)} />}
        </>
    )
}

const styles = StyleSheet.create({
    wide: { paddingHorizontal: space.gutter },
    foot: { gap: space.gutter, paddingHorizontal: space.sm, paddingVertical: space.gutter },
})
