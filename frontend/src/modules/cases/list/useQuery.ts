import { router, useIsFocused, useLocalSearchParams } from 'expo-router'
import { useEffect, useState } from 'react'
import { useDiary } from '@/src/data/hooks/useDiary'

// Changing the address redraws the navigators, so it follows the typing and does not pace it.
const ADDRESS_DELAY_MS = 400
const KEY = 'search'

/** The search text. A link may give it as `q`, but it is kept with the diary: a browser's history outlives sign-out. */
export function useQuery(): [string, (text: string) => void] {
    const { store } = useDiary()
    const params = useLocalSearchParams()
    const q = String(params.q ?? '')
    const shown = useIsFocused()
    const [reloaded] = useState(Boolean(params.searching) && !q)
    const [{ text, seen, kept }, setState] = useState({ text: q, seen: q, kept: '' })
    if (q !== seen) setState({ text: q || text, seen: q, kept })
    useEffect(() => {
        if (!reloaded) return
        const restore = (stored = ''): void =>
            setState((state) => ({ ...state, text: state.text || stored, kept: stored }))
        store.get(KEY).then(restore, () => undefined)
    }, [reloaded, store])
    useEffect(() => {
        if ((text === kept && !q) || !shown) return
        const timer = setTimeout(async () => {
            await store.set(KEY, text).catch(() => undefined)
            setState((state) => ({ ...state, kept: text }))
            router.setParams({ q: undefined, searching: text ? 'yes' : undefined })
        }, ADDRESS_DELAY_MS)
        return () => clearTimeout(timer)
    }, [text, kept, q, shown, store])
    return [text, (typed) => setState((state) => ({ ...state, text: typed }))]
}
