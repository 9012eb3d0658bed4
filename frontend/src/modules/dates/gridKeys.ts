import { Platform } from 'react-native'

const STEPS: Record<string, number | undefined> = { ArrowLeft: -1, ArrowRight: 1, ArrowUp: -7, ArrowDown: 7 }

function onKeyDown(event: KeyboardEvent): void {
    const step = STEPS[event.key]
    if (!step || event.altKey || event.metaKey) return
    event.preventDefault()
    const days = [...(event.currentTarget as HTMLElement).querySelectorAll('button')]
    days[days.indexOf(event.target as HTMLButtonElement) + step]?.focus()
}

/** For the view around a calendar's days. Tab stops at one of them, and the arrow keys move among the rest. */
export const gridKeys = Platform.OS === 'web' ? { onKeyDown } : {}
