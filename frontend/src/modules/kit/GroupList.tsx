import type { ReactElement, ReactNode } from 'react'
import { FlatList, StyleSheet } from 'react-native'
import { space } from '@/src/constants/metrics'
import { GroupItem } from './Group'

type Props<Item> = { items: readonly Item[]; row: (item: Item) => ReactNode; empty: ReactElement }

/** One group of any length, for a page that fills. */
export function GroupList<Item extends { id: string }>({ items, row, empty }: Props<Item>): ReactNode {
    return (
        <FlatList
            data={items}
            initialNumToRender={20}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            ListEmptyComponent={empty}
            renderItem={({ item, index }) => (
                <GroupItem first={index === 0} last={index === items.length - 1}>
                    {row(item)}
                </GroupItem>
            )}
        />
    )
}

const styles = StyleSheet.create({ content: { paddingHorizontal: space.gutter, paddingBottom: space.section } })
