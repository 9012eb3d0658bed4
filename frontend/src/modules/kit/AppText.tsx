import type { ReactNode } from 'react'
import { StyleSheet, Text, type TextProps } from 'react-native'
import { textStyles } from '@/src/constants/metrics'
import type { Tone } from '@/src/constants/palette'
import { usePalette } from './appearance'

type Props = TextProps & { variant?: keyof typeof textStyles; tone?: Tone; bold?: boolean; centred?: boolean }

export function AppText({ variant = 'body', tone = 'text', bold, centred, style, ...rest }: Props): ReactNode {
    const color = usePalette()[tone]
    const look = [styles.digits, variants[variant], { color }, bold && styles.bold, centred && styles.centred]
    return <Text {...rest} style={[look, style]} />
}

const variants = StyleSheet.create({ ...textStyles })

const styles = StyleSheet.create({
    digits: { fontVariant: ['tabular-nums'] },
    bold: { fontWeight: '600' },
    centred: { textAlign: 'center' },
})
