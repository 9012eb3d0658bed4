import { type ReactNode, useEffect, useEffectEvent, useId, useSyncExternalStore } from 'react'
import { KeyboardAvoidingView, Modal, Platform, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { Watched } from '@/src/data/watched'
import { usePalette } from './appearance'
import { closeOnBack } from './browserExits'
import { dropSecondTap } from './secondTap'

type Props = { name: string; onClose: () => void; clear?: boolean; style: StyleProp<ViewStyle>; children: ReactNode }

const stack = new Watched<{ open: string[] }>({ open: [] })

/** Whether a later overlay is open above this one. */
function useCovered(): boolean {
    const id = useId()
    useEffect(() => {
        stack.patch({ open: [...stack.get().open, id] })
        return () => stack.patch({ open: stack.get().open.filter((other) => other !== id) })
    }, [id])
    return useSyncExternalStore(stack.subscribe, () => stack.get().open.slice(0, -1).includes(id))
}

/** The layer under panels, dialogs and menus. Escape, Back and a tap outside ask it to close. */
export function Overlay({ name, onClose, clear, style, children }: Props): ReactNode {
    const palette = usePalette()
    // On the web each is a dialog of its own, and a screen reader must find only the top one.
    const hidden = useCovered() && Platform.OS === 'web'
    const close = useEffectEvent(onClose)
    useEffect(() => (Platform.OS === 'web' ? closeOnBack(() => close()) : undefined), [])
    useEffect(() => (Platform.OS === 'web' ? dropSecondTap : undefined), [])
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={name}
            aria-hidden={hidden || undefined}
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
