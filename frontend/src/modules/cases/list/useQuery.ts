import { router, useIsFocused, useLocalSearchParams } from 'expo-router'
import { useEffect, useState } from 'react'

// Changing the address redraws the navigators, so it follows the typing and does not pace it.
const ADDRESS_DELAY_MS = 400

/** The search text, kept in the address as `q`. */
export function useQuery(): [string, (text: string) => void] {
    const q = String(useLocalSearchParams().q ?? '')
    const shown = useIsFocused()
    const [{ text, seen, sent }, setState] = useState({ text: q, seen: q, sent: q })
    // An address that this hook did not write, such as a link's, replaces the text.
    if (q !== seen) setState({ text: q === sent ? text : q, seen: q, sent: q })
    useEffect(() => {
        if (text === sent || !shown) return
        const timer = setTimeout(() => {
            setState((state) => ({ ...state, sent: text }))
            router.setParams({ q: text || undefined })
        }, ADDRESS_DELAY_MS)
        return () => clearTimeout(timer)
    }, [text, sent, shown])
    return [text, (typed) => setState((state) => ({ ...state, text: typed }))]
}
