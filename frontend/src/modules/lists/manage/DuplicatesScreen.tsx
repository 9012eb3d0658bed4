import { duplicateGroups } from '@advocate-diary/domain/lists/duplicates'
import type { ListItem, ListKind } from '@advocate-diary/domain/model'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'
import { space } from '@/src/constants/metrics'
import type { Diary } from '@/src/data/diary'
import { useRows } from '@/src/data/hooks'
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

function groupsOf({ rows }: Diary, kind: ListKind): ListItem[][] {
    return duplicateGroups(rows.listOf(kind))
}

type GroupProps = { items: ListItem[]; usage: UsageById; onMerge: (ids: string[]) => void }

function LikelyGroup({ items, usage, onMerge }: GroupProps): ReactNode {
    const { t } = useTranslation()
    const canEdit = useCanEdit()
    const { ticked: leftOut, toggle } = useTicks()
    const chosen = mostUsedFirst(
        items.filter(({ id }) => !leftOut.has(id)),
        usage,
    )
    return (
        <Group>
            {items.map((item) => (
                <ItemRow
                    key={item.id}
                    item={item}
                    usage={usageText(usage.get(item.id))}
                    mark="checkbox"
                    checked={!leftOut.has(item.id)}
                    onPress={toggle}
                />
            ))}
            <Row
                icon="compress"
                tone="accent"
                label={t('lists.merge')}
                name={t('lists.mergeGroup', { label: chosen[0]?.label })}
                disabled={!canEdit || chosen.length < 2}
                onPress={() => onMerge(chosen.map(({ id }) => id))}
            />
        </Group>
    )
}

function DuplicatesOfKind({ kind }: { kind: ListKind }): ReactNode {
    const { t } = useTranslation()
    const groups = useRows(['listItems'], groupsOf, kind)
    const usage = useUsage(kind)
    const [merging, setMerging] = useState<string[] | null>(null)
    const close = (): void => setMerging(null)
    return (
        <Page fill title={t('lists.menu.duplicates')} back={`/settings/lists/${kind}`}>
            <FlatList
                data={groups}
                keyExtractor={(items) => items.map(({ id }) => id).join()}
                renderItem={({ item }) => <LikelyGroup items={item} usage={usage} onMerge={setMerging} />}
                contentContainerStyle={styles.list}
                ListHeaderComponent={
                    groups.length > 0 ? (
                        <AppText variant="detail" tone="secondary">
                            {t('lists.groups', { count: groups.length })}
                        </AppText>
                    ) : null
                }
                ListEmptyComponent={<EmptyLine message={t('lists.noDuplicates')} />}
            />
            {merging && <MergePanel kind={kind} ids={merging} onClose={close} onMerged={close} />}
        </Page>
    )
}

export function DuplicatesScreen(): ReactNode {
    return <ForKind Screen={DuplicatesOfKind} />
}

const styles = StyleSheet.create({
    list: { gap: space.gutter, paddingHorizontal: space.gutter, paddingBottom: space.section },
})
