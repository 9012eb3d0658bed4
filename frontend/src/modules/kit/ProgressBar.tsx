import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { corner, space } from '@/src/constants/metrics'
import { usePalette } from './appearance'

export function ProgressBar({ label, value, total }: { label: string; value: number; total: number }): ReactNode {
    const palette = usePalette()
    const percent = total > 0 ? Math.round(Math.min(value / total, 1) * 100) : 0
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={[styles.track, { backgroundColor: palette.strongWash }]}
        >
            <View style={{ flex: 1, width: `${percent}%`, backgroundColor: palette.accent }} />
        </View>
    )
}

const styles = StyleSheet.create({ track: { height: space.xs, borderRadius: corner.round, overflow: 'hidden' } })
