import { getRandomValues } from 'expo-crypto'
import { addNetworkStateListener } from 'expo-network'
import { AppState } from 'react-native'
import { v4 } from 'uuid'
import { apiIsRefused, apiUrl } from '../platform/apiUrl'
import { tabs } from '../platform/tabs'
import { textStore } from '../platform/textStore'
import { tokenStore } from '../platform/tokenStore'
import { Session } from './session'

const POLL_EVERY_MS = 15_000

function defer(work: () => void): void {
    requestAnimationFrame(() => setTimeout(work, 0))
}

/** This device's one session. */
export const session = new Session({
    apiUrl,
    apiIsRefused,
    store: textStore,
    tokens: tokenStore,
    tabs,
    now: () => Date.now(),
    defer,
    newId: () => v4({ random: getRandomValues(new Uint8Array(16)) }),
})

/** Opens the stored diary and keeps it in step with the backend and other tabs. Returns a function that stops. */
export function runSession(): () => void {
    const inFront = (): boolean => AppState.currentState !== 'background'
    const refreshAccount = (): void => {
        if (session.state.get().account) session.refreshAccount().catch(() => undefined)
    }
    // A request that was held open over another network, or through a sleep, may be dead, so it is made anew.
    const sync = (): void => {
        session.state.get().diary?.syncing.listen(inFront())
        void session.state.get().diary?.sync()
    }
    const wake = (): void => {
        sync()
        session.state.get().diary?.holidays.loadAhead()
        refreshAccount()
    }
    // Without a firm there is no feed to bring word of an invitation.
    const poll = (): void => (diary ? diary.syncing.poll() : refreshAccount())
    let { diary } = session.state.get()
    const stopWatching = session.state.subscribe(() => {
        if (diary === session.state.get().diary) return
        diary = session.state.get().diary
        // Today draws before the history is read.
        defer(wake)
    })
    const stopListening = tabs.listen(() => void session.resume().then(() => session.state.get().diary?.catchUp()))
    const timer = setInterval(() => inFront() && poll(), POLL_EVERY_MS)
    const foreground = AppState.addEventListener('change', (state) => {
        if (state === 'active') wake()
        else if (state === 'background') diary?.syncing.listen(false)
    })
    const network = addNetworkStateListener(({ isConnected }) => isConnected && sync())
    void session.resume()
    return () => {
        diary?.syncing.listen(false)
        stopWatching()
        stopListening()
        clearInterval(timer)
        foreground.remove()
        network.remove()
    }
}
