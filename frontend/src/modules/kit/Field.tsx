import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { corner, size, space, textStyles } from '@/src/constants/metrics'
import { AppText } from './AppText'
import { usePalette } from './appearance'

export type FieldProps = { label: string; error?: string | null; hint?: string }

type InputLook = typeof box & { color: string; backgroundColor: string; borderColor: string }

const box = {
    minHeight: size.target,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: corner.control,
    fontSize: textStyles.body.fontSize,
}

/** The look that every input shares. */
export function useInputLook(error?: string | null): InputLook {
    const palette = usePalette()
    return {
        ...box,
        color: palette.text,
        backgroundColor: palette.fill,
        borderColor: error ? palette.error : palette.border,
    }
}

/** A label above any control, and its error or hint below. */
export function Field({ label, error, hint, children }: FieldProps & { children: ReactNode }): ReactNode {
    return (
        <View style={styles.field}>
            <AppText variant="label" tone="secondary">
                {label}
            </AppText>
            {children}
            {!!error && (
                <AppText role="alert" variant="detail" tone="error">
                    {error}
                </AppText>
            )}
            {!error && !!hint && (
                <AppText variant="caption" tone="secondary">
                    {hint}
                </AppText>
            )}
        </View>
    )
}

const styles = StyleSheet.create({ field: { gap: space.xs } })
