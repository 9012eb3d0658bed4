import { type ReactNode, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { space } from '@/src/constants/metrics'
import { usePalette } from './appearance'

const delayMs = 400

/** Stays unseen at first, so that a quick wait does not flicker. */
export function Spinner({ inline }: { inline?: boolean }): ReactNode {
    const { t } = useTranslation()
    const palette = usePalette()
    const [slow, setSlow] = useState(false)
    useEffect(() => {
        const timer = setTimeout(() => setSlow(true), delayMs)
        return () => clearTimeout(timer)
    }, [])
    if (!slow) return null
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
