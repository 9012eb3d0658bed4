import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { corner, space } from '@/src/constants/metrics'
import { AppText } from './AppText'
import { usePalette } from './appearance'
import { Icon, type IconName } from './Icon'
import { Tappable } from './Tappable'

type Props = {
    label: string
    onPress: () => void
    selected?: boolean
    icon?: IconName
    name?: string
    disabled?: boolean
}

export function Pill({ label, icon, name = label, ...rest }: Props): ReactNode {
    const palette = usePalette()
    const ground = rest.selected
        ? { backgroundColor: palette.strongWash, borderColor: palette.accent }
        : { backgroundColor: palette.surface, borderColor: palette.border }
    return (
        <Tappable {...rest} role="button" name={name} style={styles.target}>
            <View style={[styles.pill, ground]}>
                <AppText variant="label" style={styles.label}>
                    {label}
                </AppText>
                {icon && <Icon name={icon} size={14} tone="text" />}
            </View>
        </Tappable>
    )
}

/** Wraps onto more lines, or with `scroll` stays on one. */
export function PillRow({ scroll, children }: { scroll?: boolean; children: ReactNode }): ReactNode {
    if (!scroll) return <View style={[styles.row, styles.wrap]}>{children}</View>
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scroll}
            contentContainerStyle={styles.row}
        >
            {children}
        </ScrollView>
    )
}

const styles = StyleSheet.create({
    target: { maxWidth: '100%', borderRadius: corner.panel },
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.sm,
        minHeight: 36,
        paddingHorizontal: space.md,
        borderWidth: 1,
        borderRadius: corner.panel,
    },
    label: { flexShrink: 1 },
    row: { flexDirection: 'row', columnGap: space.sm },
    wrap: { flexWrap: 'wrap' },
    scroll: { flexGrow: 0, flexShrink: 0 },
})
