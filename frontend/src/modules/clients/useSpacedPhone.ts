import { useEffect, useSyncExternalStore } from 'react'
import { Watched } from '@/src/data/watched'

const loaded = new Watched<{ spacedPhone?: (stored: string) => string }>({})

function load(): void {
    import('@/src/data/largeTools').then(
        ({ spacedPhone }) => loaded.patch({ spacedPhone }),
        () => undefined,
    )
}

/** Groups a number's digits for reading. They stay ungrouped until the numbering plans, which are large, have loaded. */
export function useSpacedPhone(): (stored: string | null | undefined) => string | undefined {
    const { spacedPhone } = useSyncExternalStore(loaded.subscribe, loaded.get)
    useEffect(load, [])
    return (stored) => (stored ? (spacedPhone?.(stored) ?? stored) : undefined)
}
