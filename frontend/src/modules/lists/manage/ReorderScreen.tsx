import type { ListItem, ListKind } from '@advocate-diary/domain/model'
import { reorderList } from '@advocate-diary/domain/operations/lists/reorderList'
import { sortLabels } from '@advocate-diary/domain/text/naturalOrder'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, type FlatList, StyleSheet, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import ReorderableList, { reorderItems } from 'react-native-reorderable-list'
import { space } from '@/src/constants/metrics'
import { useDiary } from '@/src/data/hooks/useDiary'
import { ActionButton } from '../../kit/ActionButton'
import { AppText } from '../../kit/AppText'
import { ChoicePicker } from '../../kit/ChoicePicker'
import { GroupItem } from '../../kit/Group'
import { Page } from '../../kit/Page'
import { useBack } from '../../kit/useBack'
import { useLeaveGuard } from '../../kit/useLeaveGuard'
import { useCanEdit } from '../../sync/useCanEdit'
import { useSave } from '../../sync/useSave'
import { ButtonBar } from './ButtonBar'
import { ForKind } from './ForKind'
import { MovableRow } from './MovableRow'
import { useArrangement } from './useArrangement'

/** A route of its own, so that the gesture libraries load only here. */
export function ReorderScreen(): ReactNode {
    return <ForKind Screen={ReorderOfKind} />
}

function ReorderOfKind({ kind }: { kind: ListKind }): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const canEdit = useCanEdit()
    const { save, busy } = useSave()
    const [list, setList] = useState<FlatList<ListItem> | null>(null)
    const { items, ids, dirty, arrange, ...complexes } = useArrangement(kind)
    const [pickedId, setPickedId] = useState<string>()
    const release = useLeaveGuard(dirty)
    const listPath = `/settings/lists/${kind}` as const
    const goBack = useBack(listPath)

    const picked = items.findIndex(({ id }) => id === pickedId)
    const moveTo = (index: number): void => {
        arrange(reorderItems(items, picked, index))
        list?.scrollToIndex({ index, viewPosition: 0.5, animated: false })
        AccessibilityInfo.announceForAccessibility(t('lists.place', { place: index + 1, total: items.length }))
    }
    const finish = async (): Promise<void> => {
        const write = () => diary.perform(reorderList, { kind, ids })
        if (dirty && !(await save(write, t('lists.didReorder')))) return
        release()
        goBack()
    }

    const top = (
        <View style={styles.top}>
            {complexes.choices.length > 1 && (
                <View style={styles.complex}>
                    <ChoicePicker label={t('lists.complex')} {...complexes} />
                </View>
            )}
            <AppText variant="caption" tone="secondary" style={styles.fill}>
                {t('lists.reorderHint')}
                {(kind === 'court' || kind === 'complex') && ` ${t('lists.courtOrderNote')}`}
            </AppText>
            <ActionButton kind="plain" label={t('lists.sort')} onPress={() => arrange(sortLabels(items))} />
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
    complex: { width: '100%' },
    top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
    list: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
})
