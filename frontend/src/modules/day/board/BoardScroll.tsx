import { type ReactNode, useLayoutEffect, useMemo, useRef, useState } from 'react'
import { type NativeScrollEvent, Platform, ScrollView, type StyleProp, StyleSheet, type ViewStyle } from 'react-native'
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
    /** How many lines are in sight before any scrolling. */
    inSight: number
    /** Another day starts from the top. */
    rewinds: boolean
    header: ReactNode
    footer: ReactNode
    style: StyleProp<ViewStyle>
    draw: (line: BoardLine, key: string) => ReactNode
}

export function linesToFill(lines: readonly BoardLine[], height: number, layout: BoardLayout): number {
    let left = height
    const last = lines.findIndex(({ kind }) => {
        left -= kind === 'hearing' ? ROW_HEIGHTS[layout] : LOWEST_HEADING
        return left <= 0
    })
    return last < 0 ? lines.length : last + 1
}

/** Numbers a day's hearings as they are first drawn. Within the day a row stays with its hearing, and the next day reuses it. */
function newSlots(): (hearingId: string) => string {
    const slots = new Map<string, string>()
    return (hearingId) => {
        const slot = slots.get(hearingId) ?? String(slots.size)
        slots.set(hearingId, slot)
        return slot
    }
}

/** Draws a new day's first screenful at once, and the rest in the background, where the next tap can overtake it. */
export function BoardScroll({ date, lines, inSight, rewinds, header, footer, style, draw }: Props): ReactNode {
    const scroll = useRef<ScrollView>(null)
    const scrolled = useRef(false)
    const [reach, setReach] = useState(STRETCH)
    const { slotOf } = useMemo(() => ({ date, slotOf: newSlots() }), [date])
    const settled = usePainted(date) === date
    const drawn = lines.slice(0, settled ? reach : inSight)

    useLayoutEffect(() => {
        if (date && rewinds && scrolled.current) scroll.current?.scrollTo({ y: 0, animated: false })
    }, [date, rewinds])
    const follow = ({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void => {
        scrolled.current = contentOffset.y > 0
        const nearEnd = contentOffset.y + 3 * layoutMeasurement.height > contentSize.height
        if (nearEnd && settled && reach < lines.length) setReach(reach + STRETCH)
    }
    return (
        <PlainView style={styles.frame}>
            <ScrollView
                style={styles.scroll}
                ref={scroll}
                stickyHeaderIndices={drawn.flatMap(({ kind }, at) => (kind === 'complex' ? [at + 1] : []))}
                keyboardShouldPersistTaps="handled"
                scrollEventThrottle={100}
                onScroll={({ nativeEvent }) => follow(nativeEvent)}
                contentContainerStyle={style}
            >
                <PlainView style={styles.end}>{header}</PlainView>
                {drawn.map((line) => draw(line, line.kind === 'hearing' ? slotOf(line.key) : line.key))}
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
