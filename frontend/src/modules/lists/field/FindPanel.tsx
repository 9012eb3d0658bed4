import type { ListKind } from '@advocate-diary/domain/model'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, type TextInputKeyPressEvent, View } from 'react-native'
import { space } from '@/src/constants/metrics'
import { useDiary, useRows } from '@/src/data/hooks/useDiary'
import { AppText } from '../../kit/AppText'
import { EmptyLine } from '../../kit/EmptyLine'
import { joinFacts } from '../../kit/facts'
import { Panel } from '../../kit/Panel'
import { Row } from '../../kit/Row'
import { SearchBox } from '../../kit/SearchBox'
import { useCanEdit } from '../../sync/useCanEdit'
import { useSave } from '../../sync/useSave'
import { labelOf } from '../listItems'
import { FindRow } from './FindRow'
import { judgeOf, LISTS } from './prepared'
import { useAddLabel } from './useAddLabel'
import { useFirstFocus } from './useFirstFocus'
import { useMatches } from './useMatches'

type Props = {
    kind: ListKind
    /** The caller closes the panel. */
    onChoose: (id: string) => void
    onClose: () => void
    /** Chooses among the other items that the list has, and adds none. */
    excludeIds?: readonly string[]
    /** A case type's group, whose items come first. */
    group?: string | null
}

// A keystroke draws one screenful, however long the list is.
const FIRST_MATCHES = 8
const MORE_MATCHES = 40
const STEPS: Partial<Record<string, number>> = { ArrowDown: 1, ArrowUp: -1 }

export function FindPanel({ kind, onChoose, onClose, excludeIds, group = null }: Props): ReactNode {
    const { t } = useTranslation()
    const { rows } = useDiary()
    const [{ typed, active, limit }, setPlace] = useState({ typed: '', active: 0, limit: MORE_MATCHES })
    const query = typed.trim()
    const { matches: all, recent } = useMatches(kind, query, group)
    const judge = useRows(LISTS, judgeOf, kind)
    const addLabel = useAddLabel(kind)
    const { save, errors, setErrors } = useSave()
    const firstFocus = useFirstFocus()
    const mayAdd = useCanEdit() && !excludeIds

    const matches = excludeIds ? all.filter(({ id }) => !excludeIds.includes(id)) : all
    const shown = matches.slice(0, limit)
    const hidden = matches.length - shown.length
    const verdict = mayAdd && query ? judge(query).verdict : 'same'
    const stops = shown.length + (verdict === 'same' ? 0 : 1)

    const type = (text: string): void => {
        setPlace({ typed: text, active: 0, limit: text.trim() ? FIRST_MATCHES : MORE_MATCHES })
        if (errors.label) setErrors({})
    }
    const add = (): void =>
        void save(async () => {
            const id = await addLabel(query)
            if (id) onChoose(id)
        })
    const submit = (): void => {
        const item = shown[active]
        if (item) onChoose(item.id)
        else if (verdict !== 'same') add()
    }
    const move = (event: TextInputKeyPressEvent): void => {
        const step = STEPS[event.nativeEvent.key]
        if (!step || stops === 0) return
        event.preventDefault()
        if (hidden > 0 && active + step === limit) setPlace({ typed, active: limit, limit: limit + MORE_MATCHES })
        else setPlace({ typed, active: (active + step + stops) % stops, limit })
    }

    return (
        <Panel fill title={t(`listField.findTitle.${kind}`)} onClose={onClose}>
            <View style={styles.search}>
                <SearchBox
                    {...firstFocus}
                    label={t('listField.findHint')}
                    value={typed}
                    enterKeyHint="done"
                    blurOnSubmit={false}
                    onChangeText={type}
                    onKeyPress={move}
                    onSubmitEditing={submit}
                />
                {!!errors.label && (
                    <AppText role="alert" variant="detail" tone="error">
                        {errors.label}
                    </AppText>
                )}
            </View>
            <ScrollView keyboardShouldPersistTaps="handled">
                {shown.map((item, place) => (
                    <FindRow
                        key={place}
                        label={item.label}
                        detail={joinFacts(item.code, labelOf(rows, item.complexId), item.note)}
                        value={recent.includes(item) ? t('listField.recent') : null}
                        highlighted={place === active}
                        onPress={() => onChoose(item.id)}
                    />
                ))}
                {hidden > 0 && (
                    <Row
                        tone="accent"
                        label={t('listField.showMore', { total: hidden })}
                        onPress={() => setPlace({ typed, active, limit: limit + MORE_MATCHES })}
                    />
                )}
                {verdict !== 'same' && (
                    <FindRow
                        icon={verdict === 'archived' ? 'undo' : 'plus'}
                        label={t(verdict === 'archived' ? 'listField.restoreLabel' : 'listField.add', { label: query })}
                        highlighted={active === shown.length}
                        onPress={add}
                    />
                )}
                {stops === 0 && (
                    <EmptyLine message={t(query ? 'listField.noMatch' : 'listField.emptyList', { query })} />
                )}
            </ScrollView>
        </Panel>
    )
}

const styles = StyleSheet.create({
    search: { gap: space.xs, paddingHorizontal: space.gutter, paddingBottom: space.sm },
})
