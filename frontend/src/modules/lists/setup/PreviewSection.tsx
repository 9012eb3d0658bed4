import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { space } from '@/src/constants/metrics'
import { Group } from '../../kit/Group'
import { Row } from '../../kit/Row'

type Props<T> = {
    heading: string
    entries: readonly T[]
    /** Gives a keyed row. */
    rowOf: (entry: T) => ReactNode
    /** A row that acts on the whole section. */
    control?: ReactNode
    firstRows?: number
}

const MORE_ROWS = 50

/** The first rows of a preview, and more on request, so that thousands of lines draw as quickly as ten. */
export function PreviewSection<T>({ heading, entries, rowOf, control, firstRows = 5 }: Props<T>): ReactNode {
    const { t } = useTranslation()
    const [asked, setLimit] = useState(firstRows)
    // "Show more" takes a row itself, so it never stands for just one.
    const limit = entries.length === asked + 1 ? entries.length : asked
    if (entries.length === 0) return null
    return (
        <View style={styles.section}>
            <Group heading={heading}>
                {control}
                {entries.slice(0, limit).map(rowOf)}
                {entries.length > limit && (
                    <Row
                        tone="accent"
                        label={t('listField.showMore', { total: entries.length - limit })}
                        onPress={() => setLimit(limit + MORE_ROWS)}
                    />
                )}
            </Group>
        </View>
    )
}

// Rows bring their own padding, so they run to the panel's edges.
const styles = StyleSheet.create({ section: { marginHorizontal: -space.gutter } })
