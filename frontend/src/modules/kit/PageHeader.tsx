import type { Href } from 'expo-router'
import { type ReactNode, useContext, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { size, space } from '@/src/constants/metrics'
import { type Action, ActionButton } from './ActionButton'
import { AppText } from './AppText'
import { IconButton } from './IconButton'
import { type MenuItem, MoreMenu } from './MoreMenu'
import { BesideList } from './TwoPane'
import { useBack } from './useBack'

export type PageHeaderProps = {
    title: string
    subtitle?: string
    /** Shows Back, which goes here when there is no screen to return to. */
    back?: Href
    left?: ReactNode
    right?: ReactNode
    /** The one text action, such as Save. */
    action?: Action
    menu?: readonly MenuItem[]
}

export function PageHeader({ title, subtitle, back, left, right, action, menu }: PageHeaderProps): ReactNode {
    const { t } = useTranslation()
    const goBack = useBack(back ?? '/')
    const besideList = useContext(BesideList)
    // Each side keeps room for its buttons, so a long title wraps and never runs under them.
    const [leftWidth, setLeftWidth] = useState(0)
    const [rightWidth, setRightWidth] = useState(0)
    return (
        <View style={styles.header}>
            <View style={[styles.side, { minWidth: leftWidth }]}>
                <View style={styles.buttons} onLayout={(event) => setLeftWidth(event.nativeEvent.layout.width)}>
                    {!!back && !besideList && <IconButton icon="chevron-left" name={t('kit.back')} onPress={goBack} />}
                    {left}
                </View>
            </View>
            <View style={styles.titles}>
                <AppText role="heading" aria-level={1} variant="heading" centred numberOfLines={2}>
                    {title}
                </AppText>
                {!!subtitle && (
                    <AppText variant="caption" tone="secondary" centred>
                        {subtitle}
                    </AppText>
                )}
            </View>
            <View style={[styles.side, styles.end, { minWidth: rightWidth }]}>
                <View style={styles.buttons} onLayout={(event) => setRightWidth(event.nativeEvent.layout.width)}>
                    {right}
                    {action && <ActionButton {...action} kind="text" />}
                    {!!menu?.length && <MoreMenu items={menu} />}
                </View>
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', minHeight: size.header, paddingHorizontal: space.xs },
    side: { flexGrow: 1, flexBasis: 0, flexDirection: 'row' },
    end: { justifyContent: 'flex-end' },
    buttons: { flexDirection: 'row', alignItems: 'center' },
    titles: { flexShrink: 1, padding: space.xs },
})
