type NavigateEvent = Event & {
    navigationType: string
    userInitiated: boolean
    destination: { key: string; sameDocument: boolean }
}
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
function onTraversal(handle: (event: NavigateEvent, navigation: BrowserNavigation) => void): () => void {
    const { navigation } = window as unknown as { navigation?: BrowserNavigation }
    if (!navigation) return () => undefined
    const onNavigate = (event: Event): void => {
        const { navigationType, destination, cancelable, defaultPrevented } = event as NavigateEvent
        if (navigationType !== 'traverse' || !destination.sameDocument || !cancelable || defaultPrevented) return
        handle(event as NavigateEvent, navigation)
    }
    navigation.addEventListener('navigate', onNavigate)
    return () => navigation.removeEventListener('navigate', onNavigate)
}

/** One for each open overlay, the top one last. */
let closers: (() => void)[] = []

function closerFor({ userInitiated }: NavigateEvent): (() => void) | undefined {
    return userInitiated ? closers.at(-1) : undefined
}

/** Gives the browser's Back to an overlay, as Android does, so that the screen under it does not change. */
export function closeOnBack(close: () => void): () => void {
    closers = [...closers, close]
    const stop = onTraversal((event) => {
        if (closerFor(event) !== close) return
        event.preventDefault()
        close()
    })
    return () => {
        closers = closers.filter((other) => other !== close)
        stop()
    }
}

export function guardHistory({ holds, mayLeave }: Guard): () => void {
    return onTraversal(async (event, navigation) => {
        if (closerFor(event) || !holds()) return
        event.preventDefault()
        const { key } = event.destination
        if (await mayLeave()) navigation.traverseTo(key)
    })
}
