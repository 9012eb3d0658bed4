import type { JSXElementConstructor, ReactNode } from 'react'
import { Keyboard, Pressable, StyleSheet, Text, TextInput, View } from 'react-native'
import { Icon } from '@/src/modules/kit/Icon'
import type { PlainButtonProps, PlainIconProps, PlainInputProps, PlainTextProps, PlainViewProps } from './plainProps'

// The parts of what is drawn by the hundred: a calendar's days and the board's rows.

export const PlainView: JSXElementConstructor<PlainViewProps> = View

export const PlainText: JSXElementConstructor<PlainTextProps> = Text

export const PlainIcon: JSXElementConstructor<PlainIconProps> = Icon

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

export function PlainInput({ name, invalid, onStep, ...input }: PlainInputProps): ReactNode {
    return (
        <TextInput
            {...input}
            aria-label={name}
            aria-invalid={invalid}
            keyboardType="numbers-and-punctuation"
            enterKeyHint="next"
            autoComplete="off"
            autoCorrect={false}
            selectTextOnFocus
            submitBehavior="submit"
            onSubmitEditing={() => onStep(1) || Keyboard.dismiss()}
        />
    )
}

const styles = StyleSheet.create({ pressed: { opacity: 0.5 } })
