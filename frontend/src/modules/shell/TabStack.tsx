import { Stack, useIsFocused } from 'expo-router'
import type { ReactNode } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { usePalette } from '@/src/modules/kit/appearance'

export function TabStack(): ReactNode {
    const palette = usePalette()
    // On the web a covered tab stays in the page, where the keyboard could still reach it.
    const covered = !useIsFocused() && Platform.OS === 'web'
    return (
        <View style={[styles.tab, covered && styles.covered]}>
            <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.page } }} />
        </View>
    )
}

const styles = StyleSheet.create({ tab: { flex: 1 }, covered: { display: 'none' } })
