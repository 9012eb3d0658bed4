import { itemOf } from '@advocate-diary/domain/lists/keeper'
import type { ListItem, ListKind } from '@advocate-diary/domain/model'
import { type ReactNode, useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { corner, size, space } from '@/src/constants/metrics'
import { recentChoicesOf } from '@/src/data/choices/recentChoices'
import type { Diary } from '@/src/data/diary'
import { useDiary, useRows } from '@/src/data/hooks/useDiary'
import { AppText } from '../../kit/AppText'
import { Icon } from '../../kit/Icon'
import { Pill, PillRow } from '../../kit/Pill'
import { Tappable } from '../../kit/Tappable'
import { useWide } from '../../kit/useWide'
import { labelOf } from '../listItems'
import { SeriesPanel } from '../setup/SeriesPanel'
import { FindPanel } from './FindPanel'
import { ItemPicker } from './ItemPicker'
import { LISTS, offeredItems } from './prepared'
import { StarterPanel } from './StarterPanel'
import { type Clues, useSuggestions } from './useSuggestions'

type Props = Clues & {
    kind: ListKind
    label: string
    value: string | null
    onChange: (id: string | null) => void
    required?: boolean
    error?: string | null
}

function standingItem({ rows }: Diary, id: string | null | undefined): ListItem | undefined {
    return itemOf(rows, id)
}

/** The field for a list's item in every form. */
export function ListField({ kind, label, value, onChange, required, error, ...clues }: Props): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const wide = useWide()
    const [panel, setPanel] = useState<'find' | 'starter' | 'series' | null>(null)
    const current = useRows(LISTS, standingItem, value)
    const type = useRows(LISTS, standingItem, clues.caseTypeId)
    const group = kind === 'stage' || kind === 'purpose' ? (type?.group ?? null) : null
    const items = useRows(LISTS, offeredItems, kind, group)
    const suggestions = useSuggestions(kind, value, clues)
    const needsSetUp = items.length === 0 && kind !== 'complex'

    const latest = useRef({ onChange, current, value })
    useLayoutEffect(() => {
        latest.current = { onChange, current, value }
    })
    const lastChange = useRef<{ from: string | null; to: string | null }>(null)
    const choose = useCallback(
        (id: string | null): void => {
            setPanel(null)
            if (id) void recentChoicesOf(diary).note(kind, id)
            // Choosing what is already shown keeps the stored id, which may be that of a merged item.
            if (id === (latest.current.current?.id ?? null)) return
            lastChange.current = { from: latest.current.value, to: id }
            latest.current.onChange(id)
        },
        [diary, kind],
    )
    // Undoing the addition of what was just chosen brings the earlier choice back.
    const undoneId = current?.undone ? current.id : undefined
    useEffect(() => {
        if (undoneId && lastChange.current?.to === undoneId) latest.current.onChange(lastChange.current.from)
    }, [undoneId])
    const close = (): void => setPanel(null)

    return (
        <View>
            <View style={styles.line}>
                <View style={styles.picker}>
                    <ItemPicker {...{ label, items, current, required, error }} onChoose={choose} />
                </View>
                <View style={styles.beside}>
                    {/* An empty label keeps the button level with the picker at any text size. */}
                    <AppText aria-hidden variant="label">
                        {'\u00a0'}
                    </AppText>
                    <Tappable
                        role="button"
                        name={t('listField.findOrAddFor', { label })}
                        onPress={() => setPanel('find')}
                        style={styles.find}
                    >
                        <Icon name="search" size={16} tone="accent" />
                        <AppText variant="caption" tone="accent" centred>
                            {t('listField.findOrAdd')}
                        </AppText>
                    </Tappable>
                </View>
            </View>
            {suggestions.length > 0 && (
                <PillRow scroll={!wide}>
                    {suggestions.map((item) => (
                        <Pill
                            key={item.id}
                            label={labelOf(diary.rows, item.id)}
                            name={t('listField.suggestion', { field: label, label: labelOf(diary.rows, item.id) })}
                            selected={item === current}
                            onPress={() => choose(item.id)}
                        />
                    ))}
                </PillRow>
            )}
            {needsSetUp && (
                <PillRow>
                    <Pill icon="plus" label={t(`listField.starter.${kind}`)} onPress={() => setPanel('starter')} />
                    {kind === 'court' && (
                        <Pill icon="plus" label={t('listField.series')} onPress={() => setPanel('series')} />
                    )}
                </PillRow>
            )}
            {panel === 'find' && <FindPanel kind={kind} group={group} onChoose={choose} onClose={close} />}
            {panel === 'starter' && <StarterPanel kind={kind} onClose={close} />}
            {panel === 'series' && <SeriesPanel onClose={close} />}
        </View>
    )
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xs },
    picker: { flex: 1 },
    beside: { gap: space.xs, maxWidth: 2 * size.target },
    find: { alignItems: 'center', gap: space.hair, paddingHorizontal: space.xs, borderRadius: corner.control },
})
