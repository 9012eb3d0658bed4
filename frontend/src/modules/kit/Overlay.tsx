import type { ReactNode } from 'react'
import { KeyboardAvoidingView, Modal, Platform, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { usePalette } from './appearance'

type Props = { name: string; onClose: () => void; clear?: boolean; style: StyleProp<ViewStyle>; children: ReactNode }

/** The layer under panels, dialogs and menus. Escape, Android's back and a tap outside ask it to close. */
export function Overlay({ name, onClose, clear, style, children }: Props): ReactNode {
    const palette = usePalette()
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={name}
            // The web's modal takes the keyboard only once its animation has ended.
            animationType={Platform.OS === 'web' || clear ? 'none' : 'fade'}
            supportedOrientations={['portrait', 'landscape']}
            onRequestClose={onClose}
        >
            <View
                onStartShouldSetResponder={() => true}
                onResponderRelease={onClose}
                style={[StyleSheet.absoluteFill, !clear && { backgroundColor: palette.scrim }]}
            />
            <KeyboardAvoidingView behavior="padding" style={styles.layer}>
                <View onAccessibilityEscape={onClose} style={[styles.layer, style]}>
                    {children}
                </View>
            </KeyboardAvoidingView>
        </Modal>
    )
}

const styles = StyleSheet.create({ layer: { flex: 1, pointerEvents: 'box-none' } })
