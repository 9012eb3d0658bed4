import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { corner, size, space } from '@/src/constants/metrics'
import { type Action, ActionButton } from './ActionButton'
import { AppText } from './AppText'
import { usePalette } from './appearance'
import { Icon } from './Icon'

const icons = { info: 'info-circle', warning: 'exclamation-triangle', error: 'exclamation-circle' } as const

type Props = { tone?: keyof typeof icons; message: string; action?: Action }

export function Banner({ tone = 'info', message, action }: Props): ReactNode {
    const palette = usePalette()
    return (
        <View
            role={tone === 'error' ? 'alert' : 'status'}
            style={[styles.banner, { backgroundColor: palette.surface, borderColor: palette[tone] }]}
        >
            <Icon name={icons[tone]} tone={tone} />
            <AppText variant="detail" style={styles.message}>
                {message}
            </AppText>
            {action && <ActionButton {...action} kind="text" style={styles.action} />}
        </View>
    )
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: size.target,
        paddingLeft: space.gutter,
        borderWidth: 1,
        borderRadius: corner.group,
    },
    message: { flex: 1, padding: space.md },
    action: { maxWidth: '40%' },
})
