import type { ComponentType, ReactNode } from 'react'
import { Pressable, StyleSheet, Text, View } from 'react-native'
import type { PlainButtonProps, PlainTextProps, PlainViewProps } from './plainProps'

// The parts of what is drawn by the hundred: a calendar's days and the board's rows.

export const PlainView: ComponentType<PlainViewProps> = View

export const PlainText: ComponentType<PlainTextProps> = Text

export function PlainButton({
    name,
    selected,
    expanded,
    disabled,
    style,
    ref,
    onPress,
    children,
}: PlainButtonProps): ReactNode {
    return (
        <Pressable
            ref={ref}
            role="button"
            aria-label={name}
            aria-selected={selected}
            aria-expanded={expanded}
            disabled={disabled}
            onPress={onPress}
            style={({ pressed }) => [style, pressed && styles.pressed]}
        >
            {children}
        </Pressable>
    )
}

const styles = StyleSheet.create({ pressed: { opacity: 0.5 } })
