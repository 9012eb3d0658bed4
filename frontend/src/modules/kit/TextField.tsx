import type { ReactNode, Ref } from 'react'
import { StyleSheet, type TextInput, type TextInputProps } from 'react-native'
import { space } from '@/src/constants/metrics'
import { Field, type FieldProps, useInputLook } from './Field'
import { TextBox } from './TextBox'

type Props = FieldProps & TextInputProps & { ref?: Ref<TextInput> }

export function TextField({ label, error, hint, style, ...input }: Props): ReactNode {
    const look = useInputLook(error)
    return (
        <Field label={label} error={error} hint={hint}>
            <TextBox
                aria-label={label}
                aria-invalid={!!error}
                {...input}
                style={[look, input.multiline && styles.multiline, style]}
            />
        </Field>
    )
}

const styles = StyleSheet.create({
    multiline: { minHeight: 96, paddingVertical: space.md, textAlignVertical: 'top' },
})
