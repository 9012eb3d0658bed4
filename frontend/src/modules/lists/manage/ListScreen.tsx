import type { ListKind } from '@advocate-diary/domain/model'
import { type ReactNode, useCallback, useDeferredValue, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { type FlatList, StyleSheet, View } from 'react-native'
import { space } from '@/src/constants/metrics'
import { EmptyLine } from '../../kit/EmptyLine'
import { Page } from '../../kit/Page'
import { SearchBox } from '../../kit/SearchBox'
import { Segments } from '../../kit/Segments'
import { useTicks } from '../../kit/useTicks'
import { useCanEdit } from '../../sync/useCanEdit'
import { EmptyList } from './EmptyList'
import { ForKind } from './ForKind'
import { ItemList, type Line } from './ItemList'
import { ListPanels, type OpenPanel } from './ListPanels'
import { SelectionBar } from './SelectionBar'
import { mostUsedFirst, useUsage } from './usage'
import { useListMenu } from './useListMenu'
import { useShownItems } from './useShownItems'

export function ListScreen(): ReactNode {
    return <ForKind Screen={ListOfKind} />
}

function ListOfKind({ kind }: { kind: ListKind }): ReactNode {
    const { t } = useTranslation()
    const canEdit = useCanEdit()
    const [query, setQuery] = useState('')
    const [panel, setPanel] = useState<OpenPanel | null>(null)
    const [selecting, setSelecting] = useState(false)
    const { ticked, toggle, tickOnly } = useTicks()
    const sought = useDeferredValue(query).trim()
    const usage = useUsage(kind)
    const { active, archived, shown, shelf, setShelf } = useShownItems(kind, sought, usage)
    const { setUp, menu } = useListMenu(kind, { active, archived, open: setPanel, select: () => setSelecting(true) })

    const list = useRef<FlatList<Line>>(null)
    const search = (text: string): void => {
        setQuery(text)
        list.current?.scrollToOffset({ offset: 0, animated: false })
    }
    const edit = useCallback((id: string): void => setPanel({ name: 'edit', id }), [])
    const add = (): void => setPanel({ name: 'add', label: query.trim() })
    const endSelecting = (): void => {
        setSelecting(false)
        tickOnly([])
    }
    const selected = selecting ? [...active, ...archived].filter(({ id }) => ticked.has(id)) : []
    const merge = (): void => setPanel({ name: 'merge', ids: mostUsedFirst(selected, usage).map(({ id }) => id) })
    const allTicked = selecting && shown.every(({ id }) => ticked.has(id))
    const header = selecting
        ? {
              subtitle: t('lists.selected', { count: selected.length }),
              action: { label: t('kit.done'), onPress: endSelecting },
          }
        : { action: { label: t('lists.add'), onPress: add, disabled: !canEdit }, menu }

    const top = active.length + archived.length > 0 && (
        <View style={styles.top}>
            <SearchBox label={t(`lists.search.${kind}`)} value={query} onChangeText={search} />
            {archived.length > 0 && !sought && (
                <Segments
                    label={t('lists.show')}
                    value={shelf}
                    onChange={setShelf}
                    choices={[
                        { id: 'active', label: t('lists.activeShelf', { total: active.length }) },
                        { id: 'archived', label: t('lists.archivedShelf', { total: archived.length }) },
                    ]}
                />
            )}
        </View>
    )
    const footer = selecting && (
        <SelectionBar
            selected={selected}
            allTicked={allTicked}
            onTickAll={() => tickOnly(allTicked ? [] : [...ticked, ...shown.map(({ id }) => id)])}
            onMerge={merge}
            onMove={kind === 'court' ? () => setPanel({ name: 'move', ids: selected.map(({ id }) => id) }) : undefined}
            onDone={endSelecting}
        />
    )
    const empty = sought ? (
        <EmptyLine
            message={t('lists.noMatch')}
            action={{ label: t('lists.addTyped', { label: sought }), onPress: add, disabled: !canEdit }}
        />
    ) : (
        <EmptyList kind={kind} ways={setUp} />
    )

    return (
        <Page
            fill
            title={t(`lists.title.${kind}`)}
            back={kind === 'complex' ? '/settings/lists/court' : '/settings'}
            top={top}
            footer={footer}
            {...header}
        >
            <ItemList
                key={shelf}
                kind={kind}
                items={shown}
                grouped={kind === 'court' && shelf === 'active' && !sought}
                usage={usage}
                ticked={selecting ? ticked : null}
                empty={empty}
                listRef={list}
                onTick={toggle}
                onEdit={edit}
            />
            {panel && <ListPanels kind={kind} panel={panel} open={setPanel} onDone={endSelecting} />}
        </Page>
    )
}

const styles = StyleSheet.create({ top: { gap: space.sm } })
