import { useFocusEffect } from 'expo-router'
import { BottomTabBarHeightContext } from 'expo-router/js-tabs'
import { type ReactNode, type Ref, useCallback, useContext } from 'react'
import { useTranslation } from 'react-i18next'
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { size, space } from '@/src/constants/metrics'
import { usePalette } from './appearance'
import { PageHeader, type PageHeaderProps } from './PageHeader'
import { BesideList } from './TwoPane'

type Props = PageHeaderProps & {
    /** Neither scrolls nor pads, for a screen with a list of its own. */
    fill?: boolean
    maxWidth?: number
    /** Pinned under the header. */
    top?: ReactNode
    footer?: ReactNode
    scrollRef?: Ref<ScrollView>
    children?: ReactNode
}

function useDocumentTitle(title: string): void {
    const { t } = useTranslation()
    const besideList = useContext(BesideList)
    useFocusEffect(
        useCallback(() => {
            if (Platform.OS === 'web' && !besideList) document.title = `${title} · ${t('kit.appName')}`
        }, [title, besideList, t]),
    )
}

/** The frame of every screen. */
export function Page({ fill, maxWidth = size.content, top, footer, scrollRef, children, ...header }: Props): ReactNode {
    const palette = usePalette()
    const insets = useSafeAreaInsets()
    const aboveTabs = !!useContext(BottomTabBarHeightContext)
    useDocumentTitle(header.title)
    const column = [styles.column, { maxWidth }]
    const safe = {
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: aboveTabs ? 0 : insets.bottom,
    }
    return (
        <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: palette.page }]}>
            <View style={[styles.fill, safe]}>
                <View style={column}>
                    <PageHeader {...header} />
                    {!!top && <View style={styles.top}>{top}</View>}
                </View>
                {fill ? (
                    <View style={[styles.fill, column]}>{children}</View>
                ) : (
                    <ScrollView
                        ref={scrollRef}
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={[column, styles.content]}
                    >
                        {children}
                    </ScrollView>
                )}
                {!!footer && <View style={[column, styles.footer]}>{footer}</View>}
            </View>
        </KeyboardAvoidingView>
    )
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    column: { width: '100%', alignSelf: 'center' },
    top: { gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: space.sm },
    content: { gap: space.section, padding: space.gutter, paddingTop: space.sm, paddingBottom: space.xl },
    footer: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.md },
})
