import type { ReactNode } from 'react'
import { KeyboardAvoidingView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { usePalette } from './appearance'
import { Layer } from './Layer'
import type { LayerProps } from './layerProps'

type Props = LayerProps & { clear?: boolean; style: StyleProp<ViewStyle> }

/** The ground under panels, dialogs and menus. Escape, Back and a tap outside ask it to close. */
export function Overlay({ name, onClose, clear, style, children }: Props): ReactNode {
    const palette = usePalette()
    const { top, right, bottom, left } = useSafeAreaInsets()
    const safe = { marginTop: top, marginRight: right, marginBottom: bottom, marginLeft: left }
    return (
        <Layer name={name} onClose={onClose}>
            <View
                onStartShouldSetResponder={() => true}
                onResponderRelease={onClose}
                style={[StyleSheet.absoluteFill, !clear && { backgroundColor: palette.scrim }]}
            />
            <KeyboardAvoidingView behavior="padding" style={styles.layer}>
                <View onAccessibilityEscape={onClose} style={[styles.layer, safe, style]}>
                    {children}
                </View>
            </KeyboardAvoidingView>
        </Layer>
    )
}

const styles = StyleSheet.create({ layer: { flex: 1, pointerEvents: 'box-none' } })
