import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { space } from '@/src/constants/metrics'
import { unsentOf } from '@/src/data/editQueue'
import { useDiary, useDiaryValue } from '@/src/data/hooks'
import { Pill } from '../kit/Pill'
import { Spinner } from '../kit/Spinner'

/** Shows while saved edits have not reached the backend. A tap tries at once. */
export function SyncChip(): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const count = useDiaryValue(({ edits }) => unsentOf(edits).length)
    const syncing = useDiaryValue((state) => count > 0 && state.syncing)
    if (count === 0) return null
    return (
        <View style={styles.chip}>
            <Pill label={t('sync.pending', { count })} icon="cloud-upload" onPress={() => void diary.sync()} />
            {syncing && <Spinner inline />}
        </View>
    )
}

const styles = StyleSheet.create({ chip: { flexDirection: 'row', alignItems: 'center', gap: space.sm } })
