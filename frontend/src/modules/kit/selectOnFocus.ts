import { Platform, type TextInputProps } from 'react-native'

/** Selects a field's text on focus. The web's `selectTextOnFocus` does so a moment late, and eats a fast first key. */
export function selectOnFocus(onFocus?: () => void): TextInputProps {
    if (Platform.OS !== 'web') return { selectTextOnFocus: true, onFocus }
    return {
        onFocus(event): void {
            const input = event.target as unknown as HTMLInputElement
            input.select()
            onFocus?.()
        },
    }
}
