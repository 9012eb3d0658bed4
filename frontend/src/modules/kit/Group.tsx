import { Children, isValidElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { corner, space } from '@/src/constants/metrics'
import { AppText } from './AppText'
import { usePalette } from './appearance'

export function GroupHeading({ title, aside }: { title: string; aside?: string }): ReactNode {
    return (
        <View style={styles.heading}>
            <AppText role="heading" aria-level={2} variant="label" tone="secondary" style={styles.title}>
                {title}
            </AppText>
            {!!aside && (
                <AppText variant="detail" tone="secondary">
                    {aside}
                </AppText>
            )}
        </View>
    )
}

type ItemProps = { first: boolean; last: boolean; children: ReactNode }

/** One row's share of a group's surface. Wrap a FlatList's rows in it to make them read as a group. */
export function GroupItem({ first, last, children }: ItemProps): ReactNode {
    const palette = usePalette()
    return (
        <View style={[{ backgroundColor: palette.surface }, first && styles.first, last && styles.last]}>
            {children}
            {!first && <View style={[styles.hairline, { backgroundColor: palette.hairline }]} />}
        </View>
    )
}

type Props = {
    heading?: string
    footnote?: string
    /** Holds form fields, with space between them in place of hairlines. */
    padded?: boolean
    children: ReactNode
}

export function Group({ heading, footnote, padded, children }: Props): ReactNode {
    const rows = padded
        ? [
              <View key="fields" style={styles.padded}>
                  {children}
              </View>,
          ]
        : Children.toArray(children)
    return (
        <View>
            {!!heading && <GroupHeading title={heading} />}
            {rows.map((row, index) => (
                <GroupItem
                    key={isValidElement(row) ? row.key : index}
                    first={index === 0}
                    last={index === rows.length - 1}
                >
                    {row}
                </GroupItem>
            ))}
            {!!footnote && (
                <AppText variant="caption" tone="secondary" style={styles.footnote}>
                    {footnote}
                </AppText>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    heading: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: space.sm },
    title: { flex: 1 },
    first: { borderTopLeftRadius: corner.group, borderTopRightRadius: corner.group, overflow: 'hidden' },
    last: { borderBottomLeftRadius: corner.group, borderBottomRightRadius: corner.group, overflow: 'hidden' },
    hairline: { position: 'absolute', top: 0, left: space.gutter, right: 0, height: 1 },
    padded: { padding: space.gutter, gap: space.gutter },
    footnote: { paddingHorizontal: space.gutter, paddingTop: space.sm },
})
