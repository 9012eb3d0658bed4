import type { ReactNode, Ref } from 'react'
import type { Role, StyleProp, TextInput, TextStyle, View, ViewStyle } from 'react-native'
import type { Tone } from '@/src/constants/palette'
import type { IconName } from '@/src/modules/kit/Icon'

export type PlainViewProps = {
    testID?: string
    'aria-hidden'?: boolean
    'aria-disabled'?: boolean
    style?: StyleProp<ViewStyle>
    children?: ReactNode
}

export type PlainTextProps = {
    role?: Role
    'aria-level'?: number
    'aria-hidden'?: boolean
    /** One or two. */
    numberOfLines?: number
    maxFontSizeMultiplier?: number
    style?: StyleProp<TextStyle>
    children?: ReactNode
}

export type PlainIconProps = { name: IconName; size: number; tone: Tone }

export type PlainButtonProps = {
    name: string
    selected?: boolean
    expanded?: boolean
    disabled?: boolean
    /** A browser's Tab key passes it by. */
    skipped?: boolean
    style?: StyleProp<ViewStyle>
    ref?: Ref<View>
    onPress: () => void
    children: ReactNode
}

/** One of a column of short number fields. It selects its text when it takes the focus. */
export type PlainInputProps = {
    name: string
    value: string
    placeholder: string | undefined
    invalid: boolean
    readOnly: boolean
    maxFontSizeMultiplier: number
    style: StyleProp<TextStyle>
    ref: Ref<TextInput>
    onChangeText: (text: string) => void
    onFocus: () => void
    onBlur: () => void
    /** Asks for the field below (1) or above (-1), and hears whether there is one. */
    onStep: (step: 1 | -1) => boolean
}
