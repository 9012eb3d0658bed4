import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { corner, space } from '@/src/constants/metrics'
import { unsentOf } from '@/src/data/editQueue'
import { useDiary, useDiaryValue } from '@/src/data/hooks'
import { AppText } from '../kit/AppText'
import { usePalette } from '../kit/appearance'
import { Pill } from '../kit/Pill'
import { Spinner } from '../kit/Spinner'
import { Tappable } from '../kit/Tappable'

/** Shows while saved edits have not reached the backend. A tap tries at once. `narrow` takes two short lines, to fit a bar without moving what is below. */
export function SyncChip({ narrow }: { narrow?: boolean }): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const count = useDiaryValue(({ edits }) => unsentOf(edits).length)
    const syncing = useDiaryValue((state) => count > 0 && state.syncing)
    const palette = usePalette()
    if (count === 0) return null
    const label = t('sync.pending', { count })
    const sync = (): void => void diary.sync()
    if (narrow) {
        return (
            <Tappable role="button" name={label} onPress={sync} style={styles.narrow}>
                <AppText
                    variant="caption"
                    centred
                    style={[styles.words, { backgroundColor: palette.surface, borderColor: palette.border }]}
                >
                    {label}
                </AppText>
            </Tappable>
        )
    }
    return (
        <View style={styles.chip}>
            <Pill label={label} icon="cloud-upload" onPress={sync} />
            {syncing && <Spinner inline />}
        </View>
    )
}

const styles = StyleSheet.create({
    chip: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    narrow: { width: 78, borderRadius: corner.group },
    words: { padding: space.hair, borderWidth: 1, borderRadius: corner.group, overflow: 'hidden' },
})
