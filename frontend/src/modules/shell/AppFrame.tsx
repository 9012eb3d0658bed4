import '@/src/locales/i18n'
import { Stack } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { type ReactNode, useEffect } from 'react'
import { runSession } from '@/src/data/device'
import { AppearanceRoot, useAppearance, usePalette } from '@/src/modules/kit/appearance'
import { LayerHost } from '@/src/modules/kit/Layer'
import { NoticeHost } from '@/src/modules/kit/NoticeHost'
import { QuestionHost } from '@/src/modules/kit/QuestionHost'

function RootStack(): ReactNode {
    const { scheme } = useAppearance()
    const palette = usePalette()
    return (
        <>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.page } }} />
        </>
    )
}

export function AppFrame(): ReactNode {
    useEffect(() => runSession(), [])
    return (
        <AppearanceRoot>
            <LayerHost>
                <RootStack />
                <QuestionHost />
            </LayerHost>
            <NoticeHost />
        </AppearanceRoot>
    )
}
