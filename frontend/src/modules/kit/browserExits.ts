type NavigateEvent = Event & { navigationType: string; destination: { key: string; sameDocument: boolean } }
type BrowserNavigation = EventTarget & { traverseTo: (key: string) => void }

type Guard = { holds: () => boolean; mayLeave: () => Promise<boolean> }

/** Asks before the tab closes or reloads. Returns the function that stops asking. */
export function guardUnload({ holds }: Guard): () => void {
    const onUnload = (event: Event): void => {
        if (holds()) event.preventDefault()
    }
    window.addEventListener('beforeunload', onUnload)
    return () => window.removeEventListener('beforeunload', onUnload)
}

/** The router cannot stop the browser's Back and Forward buttons, but the browser's Navigation API can. */
export function guardHistory({ holds, mayLeave }: Guard): () => void {
    const { navigation } = window as unknown as { navigation?: BrowserNavigation }
    const onNavigate = async (event: Event): Promise<void> => {
        const { navigationType, destination } = event as NavigateEvent
        if (navigationType !== 'traverse' || !destination.sameDocument || !event.cancelable || !holds()) return
        event.preventDefault()
        const { key } = destination
        if (await mayLeave()) navigation?.traverseTo(key)
    }
    navigation?.addEventListener('navigate', onNavigate)
    return () => navigation?.removeEventListener('navigate', onNavigate)
}
