import type { ReactNode, Ref } from 'react'
import { Platform, Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { size } from '@/src/constants/metrics'
import { usePalette } from './appearance'

type Props = {
    role: 'button' | 'checkbox' | 'radio' | 'switch' | 'tab' | 'menuitem'
    name: string
    onPress: () => void
    disabled?: boolean
    busy?: boolean
    checked?: boolean
    selected?: boolean
    style?: StyleProp<ViewStyle>
    testID?: string
    ref?: Ref<View>
    children: ReactNode
}

/** react-native-web gives Space to buttons only, and ARIA calls a selected button "pressed". */
function webProps({ role, selected, disabled, busy, onPress }: Props): object {
    if (role === 'button') return { 'aria-selected': undefined, 'aria-pressed': selected }
    return {
        onKeyDown: (event: KeyboardEvent): void => {
            if (event.key !== ' ' || disabled || busy) return
            event.preventDefault()
            if (!event.repeat) onPress()
        },
    }
}

/** The base of everything that can be pressed. */
export function Tappable(props: Props): ReactNode {
    const { name, disabled, busy, checked, selected, style, children, ...rest } = props
    const palette = usePalette()
    const borderRadius = StyleSheet.flatten(style)?.borderRadius
    return (
        <Pressable
            {...rest}
            aria-label={name}
            aria-checked={checked}
            aria-selected={selected}
            aria-busy={busy}
            disabled={disabled || busy}
            {...(Platform.OS === 'web' && webProps(props))}
            style={({ pressed }) => [styles.base, style, pressed && styles.pressed, disabled && styles.disabled]}
        >
            {({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => (
                <>
                    {(pressed || hovered) && (
                        <View style={[styles.shade, { borderRadius, backgroundColor: palette.fill }]} />
                    )}
                    {children}
                </>
            )}
        </Pressable>
    )
}

const styles = StyleSheet.create({
    // The browser's focus ring is drawn inside, where a rounded group cannot clip it.
    base: { minHeight: size.target, minWidth: size.target, justifyContent: 'center', outlineOffset: -2 },
    shade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
    pressed: { opacity: 0.7 },
    disabled: { opacity: 0.45 },
})
