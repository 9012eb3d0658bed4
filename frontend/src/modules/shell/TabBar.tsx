import { router } from 'expo-router'
import type { BottomTabBarProps } from 'expo-router/js-tabs'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { corner, space } from '@/src/constants/metrics'
import { AppText } from '@/src/modules/kit/AppText'
import { usePalette } from '@/src/modules/kit/appearance'
import { Icon } from '@/src/modules/kit/Icon'
import { Tappable } from '@/src/modules/kit/Tappable'
import { useWide } from '@/src/modules/kit/useWide'

/** A link to a case, which every tab can show, opens in the group that sorts first, which is Cases. */
export const tabs = [
    { group: '(day)', home: '/', label: 'shell.today', icon: 'gavel' },
    { group: '(month)', home: '/calendar', label: 'shell.calendar', icon: 'calendar' },
    { group: '(cases)', home: '/cases', label: 'shell.cases', icon: 'briefcase' },
    { group: '(settings)', home: '/settings', label: 'shell.settings', icon: 'cog' },
] as const

/** Along the bottom on a phone, and a side rail from tablet width. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
    const { t } = useTranslation()
    const palette = usePalette()
    const wide = useWide()
    const current = state.routes[state.index]?.name
    const open = ({ group, home }: (typeof tabs)[number]): void => {
        const visited = state.routes.some((route) => route.name === group && route.state)
        if (group === current) router.dismissTo(home)
        else if (visited) navigation.navigate(group)
        else router.navigate(home)
    }
    const shape = wide
        ? [styles.rail, { paddingTop: insets.top + space.sm, paddingLeft: insets.left }]
        : [styles.bar, { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }]
    return (
        <View role="tablist" style={[shape, { backgroundColor: palette.surface, borderColor: palette.border }]}>
            {tabs.map((tab) => {
                const selected = tab.group === current
                const tone = selected ? 'accent' : 'secondary'
                return (
                    <Tappable
                        key={tab.group}
                        role="tab"
                        name={t(tab.label)}
                        selected={selected}
                        onPress={() => open(tab)}
                        style={[styles.tab, wide ? styles.railTab : styles.barTab]}
                    >
                        <View style={[styles.icon, selected && { backgroundColor: palette.strongWash }]}>
                            <Icon name={tab.icon} size={19} tone={tone} />
                        </View>
                        <AppText variant="caption" bold={selected} tone={tone} maxFontSizeMultiplier={1.4}>
                            {t(tab.label)}
                        </AppText>
                    </Tappable>
                )
            })}
        </View>
    )
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', borderTopWidth: 1 },
    rail: { borderRightWidth: 1 },
    tab: { alignItems: 'center', gap: space.hair },
    barTab: { flex: 1, paddingVertical: 6 },
    railTab: { width: 88, paddingVertical: space.md },
    icon: { width: 56, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: corner.panel },
})
