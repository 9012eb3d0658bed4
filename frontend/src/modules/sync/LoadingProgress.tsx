import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { space } from '@/src/constants/metrics'
import { useDiaryValue } from '@/src/data/hooks/useDiary'
import { AppText } from '../kit/AppText'
import { ProgressBar } from '../kit/ProgressBar'

/** Shows while a tier of the diary is arriving. */
export function LoadingProgress(): ReactNode {
    const { t } = useTranslation()
    const loading = useDiaryValue((state) => state.loading)
    const progress = useDiaryValue((state) => state.progress)
    if (!loading || progress === null) return null
    const label = t(loading === 'current' ? 'sync.loadingCurrent' : 'sync.loadingHistory')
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
