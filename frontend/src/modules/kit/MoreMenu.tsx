import { type ReactNode, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native'
import { corner, size, space } from '@/src/constants/metrics'
import { AppText } from './AppText'
import { usePalette } from './appearance'
import { Icon, type IconName } from './Icon'
import { IconButton } from './IconButton'
import { Overlay } from './Overlay'
import { Tappable } from './Tappable'

export type MenuItem = { label: string; onPress: () => void; icon?: IconName; disabled?: boolean }

/** A header's "more" button, with the menu that drops from it. */
export function MoreMenu({ items }: { items: readonly MenuItem[] }): ReactNode {
    const { t } = useTranslation()
    const palette = usePalette()
    const screen = useWindowDimensions()
    const button = useRef<View>(null)
    const [open, setOpen] = useState(false)
    const [place, setPlace] = useState<ViewStyle>()
    const show = (): void => {
        button.current?.measureInWindow((x, y, width, height) =>
            setPlace({ marginTop: 0, marginRight: 0, paddingTop: y + height, paddingRight: screen.width - x - width }),
        )
        setOpen(true)
    }
    return (
        <View ref={button} collapsable={false}>
            <IconButton icon="ellipsis-v" name={t('kit.more')} onPress={show} />
            {open && (
                <Overlay clear name={t('kit.more')} onClose={() => setOpen(false)} style={[styles.corner, place]}>
                    <ScrollView
                        role="menu"
                        style={[styles.menu, { backgroundColor: palette.surface, borderColor: palette.border }]}
                    >
                        {items.map(({ label, icon, disabled, onPress }) => (
                            <Tappable
                                key={label}
                                role="menuitem"
                                name={label}
                                disabled={disabled}
                                style={styles.item}
                                onPress={() => {
                                    setOpen(false)
                                    onPress()
                                }}
                            >
                                <AppText style={styles.label}>{label}</AppText>
                                {icon && <Icon name={icon} tone="secondary" />}
                            </Tappable>
                        ))}
                    </ScrollView>
                </Overlay>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    corner: { alignItems: 'flex-end', paddingTop: size.header, paddingRight: space.xs, paddingBottom: space.section },
    menu: { flexGrow: 0, width: 260, borderWidth: 1, borderRadius: corner.group, boxShadow: '0 4px 16px #00000033' },
    item: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        paddingHorizontal: space.gutter,
        paddingVertical: space.sm,
    },
    label: { flex: 1 },
})
