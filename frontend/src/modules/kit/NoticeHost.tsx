import { type ReactNode, useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfigParams } from 'react-native-toast-message'
import { corner, size, space } from '@/src/constants/metrics'
import { ActionButton } from './ActionButton'
import { AppText } from './AppText'
import { usePalette } from './appearance'
import { Icon } from './Icon'
import { dismissNotice, type Notice, showLatest } from './notify'

const icons = { success: 'check-circle', info: 'info-circle', error: 'exclamation-circle' } as const

function NoticeCard({ text1, props: { tone = 'success', action } }: ToastConfigParams<Notice>): ReactNode {
    const palette = usePalette()
    return (
        <View role="alert" style={[styles.card, { backgroundColor: palette.surface, borderColor: palette.border }]}>
            <View style={styles.words}>
                <Icon name={icons[tone]} tone={tone === 'success' ? 'accent' : tone} />
                <AppText variant="label" style={styles.message}>
                    {text1}
                </AppText>
            </View>
            {action && (
                <ActionButton
                    kind="text"
                    label={action.label}
                    onPress={() => {
                        dismissNotice()
                        action.onPress()
                    }}
                />
            )}
        </View>
    )
}

// The library only slides a finished toast away, which would leave its action within the keyboard's reach.
const views = {
    notice: (params: ToastConfigParams<Notice>): ReactNode => params.isVisible && <NoticeCard {...params} />,
}

/** Toasts sit below the header, and every tap but one on their action passes through. */
export function NoticeHost(): ReactNode {
    // In a browser a panel covers the app's host, and so has its own. A notice outlives the panel that showed it.
    useEffect(() => () => void setTimeout(showLatest), [])
    return <Toast config={views} swipeable={false} topOffset={useSafeAreaInsets().top + size.header} />
}

const styles = StyleSheet.create({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        width: '92%',
        maxWidth: size.dialog,
        minHeight: size.target,
        borderWidth: 1,
        borderRadius: corner.group,
        boxShadow: '0 4px 16px #00000033',
        pointerEvents: 'box-none',
    },
    words: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        padding: space.md,
        pointerEvents: 'none',
    },
    message: { flex: 1 },
})
