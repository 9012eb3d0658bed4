import type { ReactNode, Ref } from 'react'
import { TextInput, type TextInputProps } from 'react-native'
import { usePalette } from './appearance'
import { useEcho } from './useEcho'

/** The base of everything that is typed into. */
export function TextBox(props: TextInputProps & { ref?: Ref<TextInput> }): ReactNode {
    const [value, onChangeText] = useEcho(props.value, props.onChangeText)
    return (
        <TextInput placeholderTextColor={usePalette().secondary} {...props} value={value} onChangeText={onChangeText} />
    )
}
