import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { space } from '@/src/constants/metrics'
import { useDiaryValue } from '@/src/data/hooks/useDiary'
import { AppText } from '../kit/AppText'
import { ProgressBar } from '../kit/ProgressBar'

/** Shows while part of the diary is arriving, or being put back. */
export function LoadingProgress(): ReactNode {
    const { t } = useTranslation()
    const loading = useDiaryValue((state) => state.loading)
    const progress = useDiaryValue((state) => state.progress)
    const puttingBack = useDiaryValue((state) => state.serverLacks === 'unsent')
    if (!(loading || puttingBack) || progress === null) return null
    const arriving = loading === 'current' ? 'sync.loadingCurrent' : 'sync.loadingHistory'
    const label = t(puttingBack ? 'sync.puttingBack' : arriving)
    return (
        <View style={styles.progress}>
            <AppText variant="caption" tone="secondary" centred>
                {label}
            </AppText>
            <ProgressBar label={label} value={Math.round(progress * 100)} total={100} />
        </View>
    )
}

const styles = StyleSheet.create({ progress: { gap: space.xs } })
