import { likelyGroups } from '@advocate-diary/domain/lists/duplicates'
import type { ListItem, ListKind } from '@advocate-diary/domain/model'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'
import { space } from '@/src/constants/metrics'
import type { Diary } from '@/src/data/diary'
import { useRows } from '@/src/data/hooks/useDiary'
import { AppText } from '../../kit/AppText'
import { EmptyLine } from '../../kit/EmptyLine'
import { Group } from '../../kit/Group'
import { Page } from '../../kit/Page'
import { Row } from '../../kit/Row'
import { useTicks } from '../../kit/useTicks'
import { useCanEdit } from '../../sync/useCanEdit'
import { ForKind } from './ForKind'
import { ItemRow } from './ItemRow'
import { MergePanel } from './MergePanel'
import { mostUsedFirst, type UsageById, usageText, useUsage } from './usage'

export function DuplicatesScreen(): ReactNode {
    return <ForKind Screen={DuplicatesOfKind} />
}

function groupsOf({ rows }: Diary, kind: ListKind): ListItem[][] {
    return likelyGroups(rows.listOf(kind), rows.listOf('complex'))
}

function DuplicatesOfKind({ kind }: { kind: ListKind }): ReactNode {
    const { t } = useTranslation()
    const groups = useRows(['listItems'], groupsOf, kind)
    const usage = useUsage(kind)
    // The ids that the user unticked. They are kept here, as a group that scrolls away is unmounted.
    const { ticked: leftOut, toggle } = useTicks()
    const [merging, setMerging] = useState<string[]>()
    const close = (): void => setMerging(undefined)
    const summary = (
        <AppText variant="detail" tone="secondary">
            {t('lists.groups', { count: groups.length })}
        </AppText>
    )
    return (
        <Page
            fill
            title={t('lists.menu.duplicates')}
            subtitle={t(`lists.title.${kind}`)}
            back={`/settings/lists/${kind}`}
        >
            <FlatList
                testID="likely-groups"
                data={groups}
                keyExtractor={(group) => `${group[0]?.id}`}
                initialNumToRender={6}
                windowSize={7}
                contentContainerStyle={styles.list}
                ListHeaderComponent={groups.length > 0 ? summary : null}
                ListEmptyComponent={<EmptyLine message={t('lists.noDuplicates')} />}
                renderItem={({ item }) => (
                    <LikelyGroup items={item} usage={usage} leftOut={leftOut} onToggle={toggle} onMerge={setMerging} />
                )}
            />
            {merging && <MergePanel kind={kind} ids={merging} onClose={close} onMerged={close} />}
        </Page>
    )
}

type GroupProps = {
    items: readonly ListItem[]
    usage: UsageById
    leftOut: ReadonlySet<string>
    onToggle: (id: string) => void
    onMerge: (ids: string[]) => void
}

function LikelyGroup({ items, usage, leftOut, onToggle, onMerge }: GroupProps): ReactNode {
    const { t } = useTranslation()
    const canEdit = useCanEdit()
    const ticked = mostUsedFirst(items, usage).filter(({ id }) => !leftOut.has(id))
    return (
        <Group>
            {items.map((item) => (
                <ItemRow
                    key={item.id}
                    item={item}
                    usage={usageText(usage.get(item.id))}
                    mark="checkbox"
                    checked={!leftOut.has(item.id)}
                    onPress={onToggle}
                />
            ))}
            <Row
                label={t('lists.mergeTicked')}
                name={t('lists.mergeGroup', { label: (ticked[0] ?? items[0])?.label })}
                tone="accent"
                mark="chevron"
                disabled={!canEdit || ticked.length < 2}
                onPress={() => onMerge(ticked.map(({ id }) => id))}
            />
        </Group>
    )
}

const styles = StyleSheet.create({
    list: { gap: space.gutter, paddingHorizontal: space.gutter, paddingBottom: space.section },
})
