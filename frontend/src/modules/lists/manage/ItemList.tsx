import type { ListItem, ListKind } from '@advocate-diary/domain/model'
import type { ReactElement, ReactNode, Ref } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'
import { space } from '@/src/constants/metrics'
import { useRows } from '@/src/data/hooks/useDiary'
import { GroupItem } from '../../kit/Group'
import { useTicks } from '../../kit/useTicks'
import { ComplexRow } from './ComplexRow'
import { type CourtGroup, courtGroups, NO_COMPLEX } from './courtGroups'
import { ItemRow } from './ItemRow'
import { UsageNote } from './UsageNote'
import { type UsageById, usageText } from './usage'

export type Line = ListItem | CourtGroup

type Props = {
    kind: ListKind
    items: ListItem[]
    /** Whether courts go under their complexes. */
    grouped: boolean
    usage: UsageById
    /** Null unless the user is selecting. */
    ticked: ReadonlySet<string> | null
    empty: ReactElement
    listRef: Ref<FlatList<Line>>
    onTick: (id: string) => void
    onEdit: (id: string) => void
}

function isGroup(line: Line | undefined): line is CourtGroup {
    return line !== undefined && 'courts' in line
}

/** The rows of a list's screen. */
export function ItemList({ kind, items, grouped, usage, ticked, empty, listRef, onTick, onEdit }: Props): ReactNode {
    const groups = useRows(['listItems'], courtGroups, grouped && items.length > 0 ? items : null, usage)
    const { ticked: unfolded, toggle: fold } = useTicks([NO_COMPLEX])
    const lines: Line[] =
        groups.length > 0 ? groups.flatMap((group) => [group, ...(unfolded.has(group.id) ? group.courts : [])]) : items
    // An unfolded complex stands apart with its courts, and folded ones run together.
    const isUnfolded = (line: Line | undefined): boolean => !isGroup(line) || unfolded.has(line.id)
    const breaksAt = (at: number): boolean => isGroup(lines[at]) && (isUnfolded(lines[at]) || isUnfolded(lines[at - 1]))

    const renderItem = ({ item: line, index }: { item: Line; index: number }): ReactElement => (
        <View style={index > 0 && breaksAt(index) && styles.apart}>
            <GroupItem first={index === 0 || breaksAt(index)} last={index === lines.length - 1 || breaksAt(index + 1)}>
                {isGroup(line) ? (
                    <ComplexRow group={line} unfolded={unfolded.has(line.id)} onFold={fold} onEdit={onEdit} />
                ) : (
                    <ItemRow
                        item={line}
                        usage={usageText(usage.get(line.id))}
                        underComplex={groups.length > 0}
                        mark={ticked ? 'checkbox' : 'chevron'}
                        checked={ticked?.has(line.id)}
                        onPress={ticked ? onTick : onEdit}
                    />
                )}
            </GroupItem>
        </View>
    )
    return (
        <FlatList
            ref={listRef}
            // Keyed by place, so that a keystroke rewrites the rows on screen and mounts none.
            keyExtractor={(_, place) => String(place)}
            testID="list-items"
            data={lines}
            renderItem={renderItem}
            initialNumToRender={16}
            windowSize={5}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.list}
            ListHeaderComponent={lines.length > 0 ? <UsageNote kind={kind} /> : null}
            ListHeaderComponentStyle={styles.note}
            ListEmptyComponent={empty}
        />
    )
}

const styles = StyleSheet.create({
    list: { paddingHorizontal: space.gutter, paddingBottom: space.section },
    note: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
    apart: { marginTop: space.md },
})
