import { type RefObject, useDeferredValue, useEffect, useRef } from 'react'
import { Platform, type TextInput } from 'react-native'

/**
 * Props that focus a panel's input as it opens. On the web that waits one render, until which a panel underneath
 * would take the focus back, and the panel would not know where to return it on closing.
 */
export function useFirstFocus(): { ref: RefObject<TextInput | null>; autoFocus: boolean } {
    const ref = useRef<TextInput>(null)
    const opened = useDeferredValue(true, false)
    useEffect(() => {
        if (opened && Platform.OS === 'web') ref.current?.focus()
    }, [opened])
    return { ref, autoFocus: Platform.OS !== 'web' }
}
