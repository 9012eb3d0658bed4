import { type ReactNode, useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { corner, size, space } from '@/src/constants/metrics'
import { AppText } from './AppText'
import { usePalette } from './appearance'
import { askToDiscard } from './ask'
import { IconButton } from './IconButton'
import { NoticeHost } from './NoticeHost'
import { Overlay } from './Overlay'
import { useWide } from './useWide'

type Props = {
    visible?: boolean
    title: string
    subtitle?: string
    onClose: () => void
    /** Asks before closing. */
    dirty?: boolean
    /** Takes the full height and neither scrolls nor pads, for a list of its own. */
    fill?: boolean
    /** Trims the frame, for content that needs all of a phone's height. */
    tall?: boolean
    /** Each new value scrolls back to the first fields, so that an error there is seen. */
    faultAtTop?: object
    footer?: ReactNode
    children: ReactNode
}

/** Sits at the bottom on a phone, and is a centred dialog from tablet width. To stack two, put one inside the other. */
export function Panel(props: Props): ReactNode {
    const { visible = true, title, subtitle, onClose, dirty, fill, tall, faultAtTop, footer, children } = props
    const { t } = useTranslation()
    const palette = usePalette()
    const insets = useSafeAreaInsets()
    const wide = useWide()
    const scroll = useRef<ScrollView>(null)
    useEffect(() => {
        if (faultAtTop) scroll.current?.scrollTo({ y: 0 })
    }, [faultAtTop])
    if (!visible) return null
    const close = async (): Promise<void> => {
        if (!dirty || (await askToDiscard())) onClose()
    }
    const shape = wide ? [styles.dialog, fill && styles.listDialog] : { paddingBottom: insets.bottom }
    return (
        <Overlay
            name={title}
            onClose={close}
            style={[wide ? styles.centre : styles.bottom, { paddingTop: tall ? space.xs : space.section }]}
        >
            <View style={[styles.panel, shape, fill && styles.fill, { backgroundColor: palette.surface }]}>
                {!wide && !tall && <View style={[styles.grabber, { backgroundColor: palette.border }]} />}
                <View style={styles.header}>
                    <View style={styles.titles}>
                        <AppText role="heading" aria-level={2} variant="heading" numberOfLines={2}>
                            {title}
                        </AppText>
                        {!!subtitle && (
                            <AppText variant="detail" tone="secondary" numberOfLines={tall ? 1 : 2}>
                                {subtitle}
                            </AppText>
                        )}
                    </View>
                    <IconButton icon="times" tone="secondary" name={t('kit.close')} onPress={close} />
                </View>
                {fill ? (
                    <View style={styles.fill}>{children}</View>
                ) : (
                    <ScrollView ref={scroll} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                        {children}
                    </ScrollView>
                )}
                {!!footer && (
                    <View style={[styles.footer, tall && styles.slimFooter, { borderColor: palette.hairline }]}>
                        {footer}
                    </View>
                )}
            </View>
            {Platform.OS === 'web' && <NoticeHost />}
        </Overlay>
    )
}

const styles = StyleSheet.create({
    bottom: { justifyContent: 'flex-end', marginBottom: 0 },
    centre: { alignItems: 'center', justifyContent: 'center', paddingBottom: space.section },
    panel: { flexShrink: 1, borderTopLeftRadius: corner.panel, borderTopRightRadius: corner.panel, overflow: 'hidden' },
    dialog: { width: size.dialog, paddingTop: space.sm, borderRadius: corner.panel },
    listDialog: { maxHeight: 820 },
    fill: { flex: 1 },
    grabber: { alignSelf: 'center', width: 36, height: space.xs, marginTop: space.sm, borderRadius: corner.round },
    header: { flexDirection: 'row', alignItems: 'center', padding: space.xs, paddingLeft: space.gutter },
    titles: { flex: 1, paddingVertical: space.xs },
    content: { gap: space.gutter, padding: space.gutter, paddingTop: space.xs },
    footer: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.md, borderTopWidth: 1 },
    slimFooter: { paddingVertical: space.sm },
})
