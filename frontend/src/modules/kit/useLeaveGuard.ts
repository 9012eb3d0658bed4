import { useIsFocused, useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useEffect, useMemo, useRef } from 'react'
import { Platform } from 'react-native'
import { askToDiscard } from './ask'
import { guardHistory, guardUnload } from './browserExits'

/** Asks before a screen with unsaved changes is left. Call the result after a save, just before leaving. */
export function useLeaveGuard(dirty: boolean): () => void {
    const navigation = useNavigation()
    const focused = useIsFocused()
    const released = useRef(false)
    const guard = useMemo(
        () => ({
            holds: (): boolean => !released.current,
            mayLeave: async (): Promise<boolean> => {
                released.current ||= await askToDiscard()
                return released.current
            },
        }),
        [],
    )

    usePreventRemove(dirty, async ({ data }) => {
        if (await guard.mayLeave()) navigation.dispatch(data.action)
    })
    useEffect(() => {
        if (dirty && focused) released.current = false
    }, [dirty, focused])

    const inBrowser = dirty && Platform.OS === 'web'
    useEffect(() => (inBrowser ? guardUnload(guard) : undefined), [inBrowser, guard])
    useEffect(() => (inBrowser && focused ? guardHistory(guard) : undefined), [inBrowser, focused, guard])

    return () => {
        released.current = true
    }
}
