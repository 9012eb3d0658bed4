import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { corner, space } from '@/src/constants/metrics'
import { AppText } from './AppText'
import { usePalette } from './appearance'
import { Group } from './Group'

type Props = { heading?: string; footnote?: ReactNode; children: ReactNode }

/** A group of rows with an outline, since a panel has the same colour as a group. */
export function PanelRows({ heading, footnote, children }: Props): ReactNode {
    const palette = usePalette()
    return (
        <View style={styles.section}>
            {!!heading && (
                <AppText role="heading" aria-level={3} variant="label" tone="secondary">
                    {heading}
                </AppText>
            )}
            <View style={[styles.outline, { borderColor: palette.border }]}>
                <Group>{children}</Group>
            </View>
            {footnote}
        </View>
    )
}

const styles = StyleSheet.create({
    section: { gap: space.xs },
    outline: { borderWidth: 1, borderRadius: corner.group, overflow: 'hidden' },
})
