import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { corner, space } from '@/src/constants/metrics'
import type { Tone } from '@/src/constants/palette'
import { AppText } from './AppText'
import { usePalette } from './appearance'
import { Icon, type IconName } from './Icon'
import { Tappable } from './Tappable'

type Props = { icon: IconName; name: string; onPress: () => void; badge?: number; tone?: Tone; disabled?: boolean }

export function IconButton({ icon, name, badge, tone = 'accent', ...rest }: Props): ReactNode {
    const palette = usePalette()
    return (
        <Tappable {...rest} role="button" name={badge ? `${name}, ${badge}` : name} style={styles.button}>
            <Icon name={icon} size={20} tone={tone} />
            {!!badge && (
                <View style={[styles.badge, { backgroundColor: palette.error }]}>
                    <AppText variant="caption" bold centred maxFontSizeMultiplier={1.3} style={{ color: palette.page }}>
                        {badge > 99 ? '99+' : badge}
                    </AppText>
                </View>
            )}
        </Tappable>
    )
}

const styles = StyleSheet.create({
    button: { alignItems: 'center', borderRadius: corner.control },
    badge: {
        position: 'absolute',
        top: space.xs,
        right: space.hair,
        minWidth: 18,
        paddingHorizontal: space.xs,
        paddingVertical: 1,
        borderRadius: corner.round,
    },
})
