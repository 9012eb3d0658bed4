import { memo, type ReactNode } from 'react'
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native'
import { size } from '@/src/constants/metrics'
import { Icon, type IconName } from '@/src/modules/kit/Icon'
import { DENSE } from './boardControls'

const SteadyIcon = memo(Icon)

type Props = {
    icon: IconName
    name: string
    dense: boolean
    expanded?: boolean
    style?: StyleProp<ViewStyle>
    onPress: () => void
}

/** A quiet icon button in a row or a heading. */
export function SmallButton({ icon, name, dense, expanded, style, onPress }: Props): ReactNode {
    return (
        <Pressable
            role="button"
            aria-label={name}
            aria-expanded={expanded}
            onPress={onPress}
            style={({ pressed }) => [styles.button, dense && styles.dense, style, pressed && styles.pressed]}
        >
            <SteadyIcon name={icon} size={17} />
        </Pressable>
    )
}

const styles = StyleSheet.create({
    button: {
        width: size.target,
        height: size.target,
        alignItems: 'center',
        justifyContent: 'center',
        outlineOffset: -2,
    },
    dense: { width: DENSE, height: DENSE },
    pressed: { opacity: 0.5 },
})
