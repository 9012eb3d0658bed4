import { Platform } from 'react-native'

/** Whether this is a computer, with a keyboard at hand and a pointer that hits small targets. */
export function hasMouse(): boolean {
    return Platform.OS === 'web' && !window.matchMedia('(pointer: coarse)').matches
}
