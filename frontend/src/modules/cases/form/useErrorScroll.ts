import { type RefObject, useCallback, useRef } from 'react'
import type { ScrollView, View } from 'react-native'

/** Gives the ref for the view around one field. */
export type Spot = (field: string) => (view: View | null) => void

interface ErrorScroll {
    scrollRef: RefObject<ScrollView | null>
    /** For the view that holds every field. */
    contentRef: RefObject<View | null>
    spot: Spot
    /** Scrolls to the highest of these fields. */
    reveal(fields: readonly string[]): void
}

// Leaves the field clear of the toast that reports the failed save.
const HEADROOM = 96

export function useErrorScroll(): ErrorScroll {
    const scrollRef = useRef<ScrollView>(null)
    const contentRef = useRef<View>(null)
    const spots = useRef(new Map<string, View | null>())
    const reveal = (fields: readonly string[]): void => {
        const content = contentRef.current
        if (!content) return
        let highest = Number.POSITIVE_INFINITY
        for (const field of fields) {
            spots.current.get(field)?.measureLayout(content, (_x, y) => {
                highest = Math.min(highest, y)
                scrollRef.current?.scrollTo({ y: Math.max(0, highest - HEADROOM), animated: false })
            })
        }
    }
    const spot = useCallback<Spot>((field) => (view) => void spots.current.set(field, view), [])
    return { scrollRef, contentRef, reveal, spot }
}
