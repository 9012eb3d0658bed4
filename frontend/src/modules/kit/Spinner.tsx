import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { space } from '@/src/constants/metrics'
import { usePalette } from './appearance'
import { useSlow } from './useSlow'

export function Spinner({ inline }: { inline?: boolean }): ReactNode {
    const { t } = useTranslation()
    const palette = usePalette()
    if (!useSlow(true)) return null
    return (
        <ActivityIndicator
            aria-label={t('kit.loading')}
            color={palette.accent}
            size={inline ? 'small' : 'large'}
            style={!inline && styles.block}
        />
    )
}

const styles = StyleSheet.create({ block: { flexGrow: 1, padding: space.section } })
