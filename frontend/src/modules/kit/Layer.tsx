import {
    createContext,
    type Dispatch,
    type ReactNode,
    type SetStateAction,
    Suspense,
    useContext,
    useEffect,
    useEffectEvent,
    useId,
    useLayoutEffect,
    useState,
} from 'react'
import {
    AccessibilityInfo,
    Animated,
    BackHandler,
    Keyboard,
    Platform,
    StyleSheet,
    useAnimatedValue,
    View,
} from 'react-native'
import { DiaryContext } from '@/src/data/hooks/useDiary'
import type { LayerProps } from './layerProps'
import { LayerDepth } from './useEcho'

const FADE_MS = 150

/** The open layers by id, the top one last. */
type Layers = ReadonlyMap<string, ReactNode>

const SetLayers = createContext<Dispatch<SetStateAction<Layers>>>(() => {
    throw new Error('A panel needs a LayerHost above it.')
})

/**
 * Draws its children in the host, over the whole app. They keep the diary and the app's own contexts, but not the
 * screen's: a route's parameters reach them as props.
 */
export function Layer({ name, onClose, children }: LayerProps): ReactNode {
    const id = useId()
    const setLayers = useContext(SetLayers)
    const diary = useContext(DiaryContext)
    const depth = useContext(LayerDepth) + 1
    useLayoutEffect(() => {
        const layer = (
            <DiaryContext value={diary}>
                <LayerDepth value={depth}>{children}</LayerDepth>
            </DiaryContext>
        )
        setLayers((layers) => new Map(layers).set(id, layer))
    }, [setLayers, id, diary, depth, children])
    useLayoutEffect(() => {
        // The field that is now covered would otherwise go on taking the keys.
        Keyboard.dismiss()
        return () => setLayers((layers) => new Map([...layers].filter(([other]) => other !== id)))
    }, [setLayers, id])

    const close = useEffectEvent(onClose)
    useEffect(() => {
        const back = BackHandler.addEventListener('hardwareBackPress', () => {
            close()
            return true
        })
        return () => back.remove()
    }, [])
    useEffect(() => void AccessibilityInfo.announceForAccessibility(name), [name])
    return null
}

/** Android announces no keyboard that stays up for a new layer's field, so its KeyboardAvoidingView makes no room. */
function useKeyboardLeftUp(): number {
    const [height, setHeight] = useState(() => (Platform.OS === 'android' && Keyboard.metrics()?.height) || 0)
    useLayoutEffect(() => {
        const shown = Keyboard.addListener('keyboardDidShow', () => setHeight(0))
        const hidden = Keyboard.addListener('keyboardDidHide', () => setHeight(0))
        return () => {
            shown.remove()
            hidden.remove()
        }
    }, [])
    return height
}

function FadingIn({ covered, children }: { covered: boolean; children: ReactNode }): ReactNode {
    const opacity = useAnimatedValue(0)
    const paddingBottom = useKeyboardLeftUp()
    useEffect(
        () => Animated.timing(opacity, { toValue: 1, duration: FADE_MS, useNativeDriver: true }).start(),
        [opacity],
    )
    return (
        <Animated.View aria-hidden={covered} style={[StyleSheet.absoluteFill, { opacity, paddingBottom }]}>
            <Suspense>{children}</Suspense>
        </Animated.View>
    )
}

/** Layers are plain views, because iOS drops a modal that opens or closes while another does. */
export function LayerHost({ children }: { children: ReactNode }): ReactNode {
    const [layers, setLayers] = useState<Layers>(new Map())
    return (
        <SetLayers value={setLayers}>
            <View collapsable={false} aria-hidden={layers.size > 0} style={styles.screen}>
                {children}
            </View>
            {[...layers].map(([id, layer], index) => (
                <FadingIn key={id} covered={index < layers.size - 1}>
                    {layer}
                </FadingIn>
            ))}
        </SetLayers>
    )
}

const styles = StyleSheet.create({ screen: { flex: 1 } })
