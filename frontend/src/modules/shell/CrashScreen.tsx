import type { ErrorBoundaryProps } from 'expo-router'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { i18n } from '@/src/locales/i18n'
import { AppText } from '@/src/modules/kit/AppText'
import { AppearanceRoot, usePalette } from '@/src/modules/kit/appearance'
import { EmptyLine } from '@/src/modules/kit/EmptyLine'

function Apology({ retry }: { retry: () => void }): ReactNode {
    return (
        <View style={[styles.screen, { backgroundColor: usePalette().page }]}>
            <AppText role="heading" variant="title" centred>
                {i18n.t('shell.crashTitle')}
            </AppText>
            <EmptyLine
                message={i18n.t('shell.crashMessage')}
                action={{ label: i18n.t('shell.tryAgain'), onPress: retry }}
            />
        </View>
    )
}

/** Takes the place of the root layout, so it brings its own theme. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
    return (
        <AppearanceRoot>
            <Apology retry={retry} />
        </AppearanceRoot>
    )
}

const styles = StyleSheet.create({ screen: { flex: 1, justifyContent: 'center' } })
