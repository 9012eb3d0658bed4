import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '@/src/constants/metrics'
import { type Action, ActionButton } from '../../kit/ActionButton'
import type { IconName } from '../../kit/Icon'

/** Equal buttons side by side, which wrap under large text. */
export function ButtonBar({
    actions,
}: {
    actions: readonly (Action & { icon?: IconName; name?: string })[]
}): ReactNode {
    return (
        <View style={styles.bar}>
            {actions.map((action) => (
                <ActionButton key={action.label} {...action} kind="plain" style={styles.button} />
            ))}
        </View>
    )
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    button: { flexGrow: 1, paddingHorizontal: space.sm },
})
