import { createContext, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { usePalette } from './appearance'
import { useWide } from './useWide'

/** A page beside its list has no Back button and leaves the document's title alone. */
export const BesideList = createContext(false)

/** The list alone on a phone; the list beside its detail, if it has one, from tablet width. */
export function TwoPane({ list, detail }: { list: ReactNode; detail: ReactNode }): ReactNode {
    const palette = usePalette()
    const split = useWide() && detail !== null
    return (
        <View style={[styles.panes, { backgroundColor: palette.page }]}>
            <View style={split ? [styles.list, { borderColor: palette.border }] : styles.fill}>{list}</View>
            {split && (
                <View style={styles.fill}>
                    <BesideList value={true}>{detail}</BesideList>
                </View>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    panes: { flex: 1, flexDirection: 'row' },
    list: { width: '44%', minWidth: 340, maxWidth: 520, borderRightWidth: 1 },
    fill: { flex: 1 },
})
