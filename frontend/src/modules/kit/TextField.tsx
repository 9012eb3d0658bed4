import type { ReactNode, Ref } from 'react'
import { StyleSheet, TextInput, type TextInputProps } from 'react-native'
import { space } from '@/src/constants/metrics'
import { usePalette } from './appearance'
import { Field, type FieldProps, useInputLook } from './Field'

type Props = FieldProps & TextInputProps & { ref?: Ref<TextInput> }

export function TextField({ label, error, hint, style, ...input }: Props): ReactNode {
    const palette = usePalette()
    const look = useInputLook(error)
    return (
        <Field label={label} error={error} hint={hint}>
            <TextInput
                aria-label={label}
                aria-invalid={!!error}
                placeholderTextColor={palette.secondary}
                {...input}
                style={[look, input.multiline && styles.multiline, style]}
            />
        </Field>
    )
}

const styles = StyleSheet.create({
    multiline: { minHeight: 96, paddingVertical: space.md, textAlignVertical: 'top' },
})
