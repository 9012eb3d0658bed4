import type { ReactNode } from 'react'
import { FlatList, Platform, StyleSheet, View } from 'react-native'
import { space } from '@/src/constants/metrics'
import { EmptyLine } from './EmptyLine'
import { Row } from './Row'
import { SearchBox } from './SearchBox'

type Props<Item> = {
    label: string
    text: string
    onChangeText: (text: string) => void
    /** Those that match the text. */
    items: readonly Item[]
    describe: (item: Item) => { label: string; detail?: string | null }
    value: string | null | undefined
    empty: string
    onChoose: (id: string) => void
    onSubmitUnmatched?: () => void
}

/** A search box over a long list of choices, for a panel that fills. Enter takes the only match. */
export function SearchedChoices<Item extends { id: string }>(props: Props<Item>): ReactNode {
    const { label, text, onChangeText, items, describe, value, empty, onChoose, onSubmitUnmatched } = props
    const submit = (): void => {
        if (!items[0]) onSubmitUnmatched?.()
        else if (items.length === 1) onChoose(items[0].id)
    }
    return (
        <>
            <View style={styles.search}>
                <SearchBox
                    label={label}
                    value={text}
                    autoFocus={Platform.OS === 'web'}
                    onChangeText={onChangeText}
                    onSubmitEditing={submit}
                />
            </View>
            <FlatList
                data={items}
                extraData={value}
                keyExtractor={({ id }) => id}
                initialNumToRender={15}
                windowSize={5}
                keyboardShouldPersistTaps="handled"
                ListEmptyComponent={<EmptyLine message={empty} />}
                renderItem={({ item }) => (
                    <Row
                        {...describe(item)}
                        mark="tick"
                        checked={item.id === value}
                        onPress={() => onChoose(item.id)}
                    />
                )}
            />
        </>
    )
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.gutter, paddingBottom: space.sm } })
