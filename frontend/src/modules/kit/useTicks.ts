import { useCallback, useState } from 'react'

interface Ticks {
    ticked: ReadonlySet<string>
    toggle(id: string): void
    tickOnly(ids: readonly string[]): void
}

export function toggled(ticked: ReadonlySet<string>, id: string): Set<string> {
    const next = new Set(ticked)
    if (!next.delete(id)) next.add(id)
    return next
}

export function useTicks(initial: readonly string[] = []): Ticks {
    const [ticked, setTicked] = useState(() => new Set(initial))
    const toggle = useCallback((id: string): void => setTicked((earlier) => toggled(earlier, id)), [])
    return { ticked, toggle, tickOnly: (ids) => setTicked(new Set(ids)) }
}
