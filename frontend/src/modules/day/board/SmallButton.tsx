import { memo, type ReactNode } from 'react'
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native'
import { size } from '@/src/constants/metrics'
import { PlainButton } from '@/src/modules/dates/plain/plainParts'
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
        <PlainButton
            name={name}
            expanded={expanded}
            onPress={onPress}
            style={[styles.button, dense && styles.dense, style]}
        >
            <SteadyIcon name={icon} size={17} />
        </PlainButton>
    )
}

const styles = StyleSheet.create({
    button: {
        flexShrink: 0,
        width: size.target,
        height: size.target,
        alignItems: 'center',
        justifyContent: 'center',
        outlineOffset: -2,
    },
    dense: { width: DENSE, height: DENSE },
})
