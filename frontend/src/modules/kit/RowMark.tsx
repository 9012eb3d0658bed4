import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { corner, space } from '@/src/constants/metrics'
import { usePalette } from './appearance'
import { Icon } from './Icon'

export type Mark = 'chevron' | 'tick' | 'checkbox' | 'switch'

/** Only a picture of the state: the whole row is the control. */
export function RowMark({ mark, checked }: { mark: Mark; checked: boolean }): ReactNode {
    const palette = usePalette()
    if (mark === 'chevron') return <Icon name="angle-right" size={20} />
    if (mark === 'switch') {
        return (
            <View style={[styles.track, { backgroundColor: checked ? palette.accent : palette.secondary }]}>
                <View style={[styles.thumb, checked && styles.on, { backgroundColor: palette.surface }]} />
            </View>
        )
    }
    return (
        <View style={styles.slot}>
            {checked && <Icon name={mark === 'tick' ? 'check' : 'check-square'} size={20} tone="accent" />}
            {!checked && mark === 'checkbox' && <Icon name="square-o" size={22} />}
        </View>
    )
}

const styles = StyleSheet.create({
    slot: { width: 22, alignItems: 'center' },
    track: { width: 44, padding: space.hair, borderRadius: corner.round },
    thumb: { width: 22, height: 22, borderRadius: corner.round },
    on: { alignSelf: 'flex-end' },
})
