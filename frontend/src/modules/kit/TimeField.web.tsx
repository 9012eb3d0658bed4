import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Field, useInputLook } from './Field'
import { IconButton } from './IconButton'
import type { TimeFieldProps } from './timeFieldProps'

export function TimeField({ value, onChange, clearable, disabled, ...field }: TimeFieldProps): ReactNode {
    const { t } = useTranslation()
    const { paddingHorizontal, ...look } = useInputLook(field.error)
    // A half-typed time reads as empty, and must not be overwritten while the user is still typing.
    const [halfTyped, setHalfTyped] = useState(false)
    return (
        <Field {...field}>
            <View style={styles.line}>
                <input
                    type="time"
                    aria-label={field.label}
                    aria-invalid={!!field.error}
                    disabled={disabled}
                    value={halfTyped ? '' : (value ?? '')}
                    onChange={({ target }) => {
                        setHalfTyped(target.value === '')
                        if (target.value || clearable) onChange(target.value || null)
                    }}
                    onBlur={() => setHalfTyped(false)}
                    style={{ ...look, ...browserReset, paddingInline: paddingHorizontal }}
                />
                {clearable && !!value && !disabled && (
                    <IconButton
                        icon="times-circle"
                        tone="secondary"
                        name={t('kit.clearTime')}
                        onPress={() => onChange(null)}
                    />
                )}
            </View>
        </Field>
    )
}

const browserReset = {
    flex: 1,
    minWidth: 0,
    boxSizing: 'border-box',
    borderStyle: 'solid',
    fontFamily: 'system-ui',
} as const

const styles = StyleSheet.create({ line: { flexDirection: 'row' } })
