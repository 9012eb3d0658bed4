import { addDays } from '@advocate-diary/domain/dates/days'
import { remembering } from '@advocate-diary/domain/remembering'
import { type ReactNode, useLayoutEffect, useRef, useState } from 'react'
import { type NativeScrollEvent, Platform, ScrollView, type StyleProp, StyleSheet, type ViewStyle } from 'react-native'
import { drawPages } from '@/src/modules/dates/plain/pages'
import { PlainView } from '@/src/modules/dates/plain/plainParts'
import { usePainted } from '@/src/modules/dates/plain/usePainted'
import { type BoardLayout, ROW_HEIGHTS } from './boardControls'
import type { BoardLine } from './boardLines'

/** More than any usual day has. A longer one is drawn on as it is scrolled. */
const STRETCH = 120
const LOWEST_HEADING = 26

type Props = {
    date: string
    lines: BoardLine[]
    linesOn: (date: string) => BoardLine[]
    layout: BoardLayout
    /** How much of the list is in sight before any scrolling. */
    height: number
    /** Another day starts from the top. */
    rewinds: boolean
    header: ReactNode
    footer: ReactNode
    style: StyleProp<ViewStyle>
    draw: (line: BoardLine, key: string) => ReactNode
}

function firstScreenful(lines: BoardLine[], height: number, layout: BoardLayout): BoardLine[] {
    let left = height
    const last = lines.findIndex(({ kind }) => {
        left -= kind === 'hearing' ? ROW_HEIGHTS[layout] : LOWEST_HEADING
        return left <= 0
    })
    return last < 0 ? lines : lines.slice(0, last + 1)
}

/** Numbers a day's hearings as they are first drawn. A row stays with its hearing, and a phone reuses it for the next day. */
function newSlots(): (hearingId: string) => string {
    let taken = 0
    return remembering(() => String(taken++))
}

/** In a browser, a complex's heading sticks by its own style. */
function stickyIndices(lines: BoardLine[]): number[] {
    return Platform.OS === 'web' ? [] : lines.flatMap(({ kind }, at) => (kind === 'complex' ? [at + 1] : []))
}

/** Shows a new day's first screenful at once. The rest, and the days beside it, are drawn in the background. */
export function BoardScroll(props: Props): ReactNode {
    const { date, lines, linesOn, layout, height, rewinds, header, footer, style, draw } = props
    const scroll = useRef<ScrollView>(null)
    const scrolled = useRef(false)
    const [reach, setReach] = useState(STRETCH)
    const [slotsOn] = useState(() => remembering<string, ReturnType<typeof newSlots>>(newSlots))
    const painted = usePainted(date)
    const paintedLinesOn = usePainted(linesOn) ?? linesOn
    const beside = painted ? [addDays(painted, -1), painted, addDays(painted, 1)] : []
    const drawnOn = (day: string): BoardLine[] => {
        const all = day === date ? lines : paintedLinesOn(day)
        return day === painted ? all.slice(0, reach) : firstScreenful(all, height, layout)
    }

    useLayoutEffect(() => {
        if (date && rewinds && scrolled.current) scroll.current?.scrollTo({ y: 0, animated: false })
    }, [date, rewinds])
    const follow = ({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void => {
        scrolled.current = contentOffset.y > 0
        const nearEnd = contentOffset.y + 3 * layoutMeasurement.height > contentSize.height
        if (nearEnd && painted === date && reach < lines.length) setReach(reach + STRETCH)
    }
    return (
        <PlainView style={styles.frame}>
            <ScrollView
                style={styles.scroll}
                ref={scroll}
                stickyHeaderIndices={stickyIndices(drawnOn(date))}
                keyboardShouldPersistTaps="handled"
                scrollEventThrottle={100}
                onScroll={({ nativeEvent }) => follow(nativeEvent)}
                contentContainerStyle={style}
            >
                <PlainView style={styles.end}>{header}</PlainView>
                {drawPages(date, beside, (day) =>
                    drawnOn(day).map((line) => draw(line, line.kind === 'hearing' ? slotsOn(day)(line.key) : line.key)),
                )}
                <PlainView style={styles.end}>{footer}</PlainView>
            </ScrollView>
        </PlainView>
    )
}

const styles = StyleSheet.create({
    frame: { position: 'relative', flex: 1 },
    // A browser then lays out a change in the list without the screens around it.
    scroll: { position: 'absolute', inset: 0, ...Platform.select<object>({ web: { contain: 'strict' } }) },
    end: { flexShrink: 0 },
})
