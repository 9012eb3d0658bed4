import type { ReactNode } from 'react'
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native'
import { corner, space } from '@/src/constants/metrics'
import { AppText } from './AppText'
import { usePalette } from './appearance'
import { Icon, type IconName } from './Icon'
import { Tappable } from './Tappable'
import { useSlow } from './useSlow'

export type Action = { label: string; onPress: () => void; disabled?: boolean; busy?: boolean }

type Props = Action & {
    kind?: keyof typeof tones
    icon?: IconName
    /** The accessible name, where the label alone would be ambiguous. */
    name?: string
    style?: StyleProp<ViewStyle>
}

const tones = { accent: 'onAccent', plain: 'text', danger: 'error', text: 'accent' } as const

export function ActionButton({ label, kind = 'accent', icon, name = label, style, ...rest }: Props): ReactNode {
    const palette = usePalette()
    const slow = useSlow(!!rest.busy)
    const tone = tones[kind]
    const outlined = { backgroundColor: palette.surface, borderColor: palette.border, borderWidth: 1 }
    const ground = { accent: { backgroundColor: palette.accent }, plain: outlined, danger: outlined, text: styles.text }
    return (
        <Tappable {...rest} role="button" name={name} style={[styles.button, ground[kind], style]}>
            {slow && <ActivityIndicator aria-hidden color={palette[tone]} />}
            {icon && !slow && <Icon name={icon} size={16} tone={tone} />}
            <AppText bold centred tone={tone} style={styles.label}>
                {label}
            </AppText>
        </Tappable>
    )
}

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingHorizontal: space.gutter,
        paddingVertical: space.sm,
        borderRadius: corner.control,
    },
    text: { paddingHorizontal: space.md },
    label: { flexShrink: 1 },
})
