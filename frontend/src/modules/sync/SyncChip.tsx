import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { corner, space } from '@/src/constants/metrics'
import { unsentOf } from '@/src/data/edits/editQueue'
import { useDiary, useDiaryValue } from '@/src/data/hooks/useDiary'
import { AppText } from '../kit/AppText'
import { usePalette } from '../kit/appearance'
import { Icon } from '../kit/Icon'
import { notify } from '../kit/notify'
import { Pill } from '../kit/Pill'
import { Spinner } from '../kit/Spinner'
import { Tappable } from '../kit/Tappable'
import { useSlow } from '../kit/useSlow'

type Props = {
    /** Takes two short lines, to fit a bar without moving what is below. */
    narrow?: boolean
    /** Leaves the words out of a narrow chip, for a bar that is fuller still. */
    countOnly?: boolean
}

/** Shows while saved edits have not reached the backend. A tap tries at once. */
export function SyncChip({ narrow, countOnly }: Props): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const count = useDiaryValue(({ edits }) => unsentOf(edits).length)
    const syncing = useDiaryValue((state) => count > 0 && state.syncing)
    const palette = usePalette()
    const [trying, setTrying] = useState(false)
    const slow = useSlow(trying)
    if (count === 0) return null
    const label = t('sync.pending', { count })
    const sync = async (): Promise<void> => {
        setTrying(true)
        await diary.sync()
        setTrying(false)
        if (!diary.state.get().reachable) notify(t('sync.stillWaiting'), { tone: 'info' })
    }
    if (narrow) {
        return (
            <Tappable role="button" name={label} onPress={sync} style={[styles.narrow, !countOnly && styles.worded]}>
                <View style={[styles.tag, { backgroundColor: palette.surface, borderColor: palette.border }]}>
                    {slow && <ActivityIndicator aria-hidden color={palette.accent} />}
                    {!slow && countOnly && <Icon name="cloud-upload" size={14} tone="text" />}
                    {!slow && (
                        <AppText variant="caption" centred>
                            {countOnly ? count : label}
                        </AppText>
                    )}
                </View>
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
    narrow: { borderRadius: corner.group },
    worded: { width: 78 },
    tag: {
        alignItems: 'center',
        justifyContent: 'center',
        minHeight: 38,
        padding: space.hair,
        borderWidth: 1,
        borderRadius: corner.group,
    },
})
