import { addDays } from '@advocate-diary/domain/dates/days'
import { useIsFocused } from 'expo-router'
import { useEffect, useEffectEvent } from 'react'
import { Platform } from 'react-native'

function isShortcut(event: KeyboardEvent): boolean {
    if (event.defaultPrevented || event.ctrlKey || event.metaKey || event.altKey) return false
    const typing = event.target instanceof Element && event.target.closest('input, textarea, select')
    return !typing && !document.querySelector('[aria-modal]')
}

/**
 * Single keys at a computer, by their lower-case names. They rest while a field or a panel has the keyboard.
 * A screen's keys come before the app's.
 */
export function useShortcuts(owner: 'screen' | 'app', actions: Record<string, (() => void) | undefined>): void {
    const focused = useIsFocused()
    const onKey = useEffectEvent((event: KeyboardEvent) => {
        const action = isShortcut(event) && actions[event.key.toLowerCase()]
        if (!action) return
        event.preventDefault()
        action()
    })
    useEffect(() => {
        if (Platform.OS !== 'web' || !focused) return undefined
        const target: GlobalEventHandlers = owner === 'screen' ? document : window
        const listener = (event: KeyboardEvent): void => onKey(event)
        target.addEventListener('keydown', listener)
        return () => target.removeEventListener('keydown', listener)
    }, [owner, focused])
}

export function useDayShortcuts(date: string, today: string, goTo: (date: string) => void): void {
    useShortcuts('screen', {
        arrowleft: () => goTo(addDays(date, -1)),
        arrowright: () => goTo(addDays(date, 1)),
        t: () => goTo(today),
    })
}
