import { Tabs } from 'expo-router/js-tabs'
import type { ReactNode } from 'react'
import { DiaryGate } from '@/src/modules/account/DiaryGate'
import { usePalette } from '@/src/modules/kit/appearance'
import { useWide } from '@/src/modules/kit/useWide'
import { TabBar, tabs } from './TabBar'
import { TabShortcuts } from './TabShortcuts'

export function TabsFrame(): ReactNode {
    const palette = usePalette()
    const tabBarPosition = useWide() ? 'left' : 'bottom'
    return (
        <DiaryGate>
            <TabShortcuts />
            <Tabs
                backBehavior="history"
                tabBar={(props) => <TabBar {...props} />}
                screenOptions={{ headerShown: false, tabBarPosition, sceneStyle: { backgroundColor: palette.page } }}
            >
                {tabs.map(({ group }) => (
                    <Tabs.Screen key={group} name={group} />
                ))}
            </Tabs>
        </DiaryGate>
    )
}
