import { AccessibilityInfo } from 'react-native'
import Toast from 'react-native-toast-message'
import type { Action } from './ActionButton'

export type Notice = { tone?: 'success' | 'info' | 'error'; action?: Action }

/** Reports a result at the top of the page. It stays longer when there is something to read or undo. */
export function notify(message: string, notice: Notice = {}): void {
    const visibilityTime = notice.action || notice.tone === 'error' ? 7000 : 3000
    Toast.show({ type: 'notice', text1: message, props: notice, visibilityTime })
    AccessibilityInfo.announceForAccessibility(message)
}
