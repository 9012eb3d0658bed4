import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { size, space } from '@/src/constants/metrics'
import type { Tone } from '@/src/constants/palette'
import { AppText } from './AppText'
import { usePalette } from './appearance'
import { spokenFacts } from './facts'
import { Icon, type IconName } from './Icon'
import { type Mark, RowMark } from './RowMark'
import { Tappable } from './Tappable'

type Content = {
    label: string
    detail?: string | null
    value?: string | null
    icon?: IconName
    tone?: Tone
    mark?: Mark
    checked?: boolean
    /** More lines under the label. */
    children?: ReactNode
}

type Props = Content & {
    onPress?: () => void
    disabled?: boolean
    /** The row whose detail is open beside the list. */
    highlighted?: boolean
    name?: string
    /** Controls of their own, which sit beside the row's button and not inside it. */
    leading?: ReactNode
    trailing?: ReactNode
}

const roles = { chevron: 'button', tick: 'radio', checkbox: 'checkbox', switch: 'switch' } as const

function RowContent({ label, detail, value, icon, tone, mark, checked = false, children }: Content): ReactNode {
    return (
        <>
            {icon && (
                <View style={styles.icon}>
                    <Icon name={icon} tone={tone} />
                </View>
            )}
            <View style={styles.lines}>
                <AppText tone={tone}>{label}</AppText>
                {!!detail && (
                    <AppText variant="detail" tone="secondary">
                        {detail}
                    </AppText>
                )}
                {children}
            </View>
            {!!value && (
                <AppText tone="secondary" style={styles.value}>
                    {value}
                </AppText>
            )}
            {mark && <RowMark mark={mark} checked={checked} />}
        </>
    )
}

export function Row({ onPress, disabled, highlighted, name, leading, trailing, ...content }: Props): ReactNode {
    const palette = usePalette()
    const role = roles[content.mark ?? 'chevron']
    return (
        <View style={[styles.row, highlighted && { backgroundColor: palette.wash }]}>
            {!!leading && <View style={styles.side}>{leading}</View>}
            {onPress ? (
                <Tappable
                    role={role}
                    name={name ?? spokenFacts(content.label, content.detail, content.value)}
                    checked={role === 'button' ? undefined : !!content.checked}
                    onPress={onPress}
                    disabled={disabled}
                    style={styles.main}
                >
                    <RowContent {...content} />
                </Tappable>
            ) : (
                <View style={styles.main}>
                    <RowContent {...content} />
                </View>
            )}
            {!!trailing && <View style={styles.side}>{trailing}</View>}
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    main: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        minHeight: size.target,
        paddingHorizontal: space.gutter,
        paddingVertical: 10,
    },
    side: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
    icon: { width: 24, alignItems: 'center' },
    lines: { flex: 1, gap: space.hair },
    value: { maxWidth: '60%', textAlign: 'right' },
})
