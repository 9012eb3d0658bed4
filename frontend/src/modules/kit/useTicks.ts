import { useCallback, useState } from 'react'

interface Ticks {
    ticked: ReadonlySet<string>
    toggle(id: string): void
    tickOnly(ids: readonly string[]): void
}

export function useTicks(initial: readonly string[] = []): Ticks {
    const [ticked, setTicked] = useState(() => new Set(initial))
    const toggle = useCallback((id: string): void => {
        setTicked((earlier) => {
            const next = new Set(earlier)
            if (!next.delete(id)) next.add(id)
            return next
        })
    }, [])
    return { ticked, toggle, tickOnly: (ids) => setTicked(new Set(ids)) }
}
