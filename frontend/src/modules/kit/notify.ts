import { AccessibilityInfo } from 'react-native'
import Toast from 'react-native-toast-message'
import type { Action } from './ActionButton'

export type Notice = { tone?: 'success' | 'info' | 'error'; action?: Action }

let latest: { message: string; notice: Notice; until: number } | undefined

/** Shows the latest notice for the time that it has left. */
export function showLatest(): void {
    const visibilityTime = (latest?.until ?? 0) - Date.now()
    if (latest && visibilityTime > 0)
        Toast.show({ type: 'notice', text1: latest.message, props: latest.notice, visibilityTime })
}

export function dismissNotice(): void {
    latest = undefined
    Toast.hide()
}

/** A new try makes the last failure old news. */
export function dismissFailure(): void {
    if (latest?.notice.tone === 'error') dismissNotice()
}

/** Reports a result at the top of the page. It stays longer when there is something to read or undo. */
export function notify(message: string, notice: Notice = {}): void {
    latest = { message, notice, until: Date.now() + (notice.action || notice.tone === 'error' ? 7000 : 3000) }
    showLatest()
    AccessibilityInfo.announceForAccessibility(message)
}
