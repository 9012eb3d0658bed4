import type { ReactNode, Ref } from 'react'
import type { StyleProp, TextStyle, View, ViewStyle } from 'react-native'

export type PlainViewProps = {
    testID?: string
    'aria-hidden'?: boolean
    'aria-disabled'?: boolean
    style?: StyleProp<ViewStyle>
    children?: ReactNode
}

export type PlainTextProps = {
    role?: 'heading'
    'aria-level'?: number
    'aria-hidden'?: boolean
    numberOfLines?: 1 | 2
    maxFontSizeMultiplier?: number
    style?: StyleProp<TextStyle>
    children?: ReactNode
}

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
