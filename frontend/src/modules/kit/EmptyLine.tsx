import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '@/src/constants/metrics'
import { type Action, ActionButton } from './ActionButton'
import { AppText } from './AppText'

export function EmptyLine({ message, action }: { message: string; action?: Action }): ReactNode {
    return (
        <View style={styles.empty}>
            <AppText tone="secondary" centred>
                {message}
            </AppText>
            {action && <ActionButton {...action} />}
        </View>
    )
}

const styles = StyleSheet.create({
    empty: { alignItems: 'center', gap: space.gutter, paddingHorizontal: space.gutter, paddingVertical: space.xxl },
})
