import { useSyncExternalStore } from 'react'
import { Watched } from '@/src/data/watched'

// An import goes on after its screen is left, and a second one meanwhile would double its cases.
const work = new Watched<{ share: number | null }>({ share: null })

export function pause(milliseconds = 0): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve, milliseconds))
}

/** How far the import or undo that is running has got, from 0 to 1. Null while none is. */
export function useWork(): number | null {
    return useSyncExternalStore(work.subscribe, () => work.get().share)
}

export async function withProgress<T>(run: (onProgress: (share: number) => Promise<void>) => Promise<T>): Promise<T> {
    work.patch({ share: 0 })
    try {
        return await run((share) => {
            work.patch({ share })
            return pause()
        })
    } finally {
        work.patch({ share: null })
    }
}
