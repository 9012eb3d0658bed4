import type { ListItem, ListKind } from '@advocate-diary/domain/model'
import { reorderList } from '@advocate-diary/domain/operations/lists/reorderList'
import { sortNaturally } from '@advocate-diary/domain/text/naturalOrder'
import { type ReactNode, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, type FlatList, StyleSheet, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import ReorderableList, { reorderItems } from 'react-native-reorderable-list'
import { space } from '@/src/constants/metrics'
import { useDiary, useRows } from '@/src/data/hooks/useDiary'
import { ActionButton } from '../../kit/ActionButton'
import { AppText } from '../../kit/AppText'
import { GroupItem } from '../../kit/Group'
import { Page } from '../../kit/Page'
import { useBack } from '../../kit/useBack'
import { useLeaveGuard } from '../../kit/useLeaveGuard'
import { useCanEdit } from '../../sync/useCanEdit'
import { useSave } from '../../sync/useSave'
import { ButtonBar } from './ButtonBar'
import { ForKind } from './ForKind'
import { MovableRow } from './MovableRow'
import { shelvesOf } from './useShownItems'

/** A route of its own, so that the gesture libraries load only here. */
export function ReorderScreen(): ReactNode {
    return <ForKind Screen={ReorderOfKind} />
}

/** The items in the order of `ids`. Those that a sync has brought since come last. */
function arranged(items: ListItem[], ids: readonly string[]): ListItem[] {
    const places = new Map(ids.map((id, place) => [id, place]))
    const placeOf = ({ id }: ListItem): number => places.get(id) ?? ids.length
    return [...items].sort((a, b) => placeOf(a) - placeOf(b))
}

function ReorderOfKind({ kind }: { kind: ListKind }): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const canEdit = useCanEdit()
    const { save, busy } = useSave()
    const [list, setList] = useState<FlatList<ListItem> | null>(null)
    const { active } = useRows(['listItems'], shelvesOf, kind)
    const [order, setOrder] = useState<string[]>([])
    const [pickedId, setPickedId] = useState<string>()
    const items = useMemo(() => arranged(active, order), [active, order])
    const dirty = items.some((item, place) => item !== active[place])
    const release = useLeaveGuard(dirty)
    const listPath = `/settings/lists/${kind}` as const
    const goBack = useBack(listPath)

    const arrange = (next: readonly ListItem[]): void => setOrder(next.map(({ id }) => id))
    const picked = items.findIndex(({ id }) => id === pickedId)
    const moveTo = (index: number): void => {
        arrange(reorderItems(items, picked, index))
        list?.scrollToIndex({ index, viewPosition: 0.5, animated: false })
        AccessibilityInfo.announceForAccessibility(t('lists.place', { place: index + 1, total: items.length }))
    }
    const finish = async (): Promise<void> => {
        const write = () => diary.perform(reorderList, { kind, ids: items.map(({ id }) => id) })
        if (dirty && !(await save(write, t('lists.didReorder')))) return
        release()
        goBack()
    }

    const top = (
        <View style={styles.top}>
            <AppText variant="caption" tone="secondary" style={styles.fill}>
                {t('lists.reorderHint')}
                {kind === 'court' && ` ${t('lists.courtOrderNote')}`}
            </AppText>
            <ActionButton
                kind="plain"
                label={t('lists.sort')}
                onPress={() => arrange(sortNaturally(items, ({ label }) => label))}
            />
        </View>
    )
    const targets = [
        { name: 'top', icon: 'angle-double-up', to: 0 },
        { name: 'up', icon: 'angle-up', to: picked - 1 },
        { name: 'down', icon: 'angle-down', to: picked + 1 },
    ] as const
    const moves = targets.map(({ name, icon, to }) => ({
        label: t(`lists.${name}`),
        name: t(`lists.${name}Name`),
        icon,
        disabled: picked < 0 || to === picked || !items[to],
        onPress: (): void => moveTo(to),
    }))
    return (
        <Page
            fill
            title={t(`lists.reorder.${kind}`)}
            back={listPath}
            action={{ label: t('kit.done'), onPress: finish, busy, disabled: !canEdit }}
            top={top}
            footer={<ButtonBar actions={moves} />}
        >
            <GestureHandlerRootView style={styles.fill}>
                <ReorderableList
                    ref={setList}
                    data={items}
                    // A row that a button moves is mounted afresh, so that the drag list measures it again.
                    keyExtractor={({ id }, place) => `${place} ${id}`}
                    extraData={pickedId}
                    initialNumToRender={16}
                    windowSize={5}
                    contentContainerStyle={styles.list}
                    onReorder={({ from, to }) => arrange(reorderItems(items, from, to))}
                    onScrollToIndexFailed={({ index, averageItemLength }) =>
                        list?.scrollToOffset({ offset: index * averageItemLength, animated: false })
                    }
                    renderItem={({ item, index }) => (
                        <GroupItem first={index === 0} last={index === items.length - 1}>
                            <MovableRow
                                item={item}
                                place={index + 1}
                                picked={item.id === pickedId}
                                onPick={setPickedId}
                            />
                        </GroupItem>
                    )}
                />
            </GestureHandlerRootView>
        </Page>
    )
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    list: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
})
