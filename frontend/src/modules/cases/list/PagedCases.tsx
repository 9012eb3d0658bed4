import { LIMITS } from '@advocate-diary/domain/limits'
import type { Case } from '@advocate-diary/domain/model'
import { isSearch, soughtIn } from '@advocate-diary/domain/search/query'
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'
import { space } from '@/src/constants/metrics'
import { useToday } from '@/src/data/hooks/useToday'
import { ActionButton } from '../../kit/ActionButton'
import { GroupItem } from '../../kit/Group'
import { useNotSynced } from '../../sync/useNotSynced'
import { CaseRow } from './CaseRow'

type Props = {
    cases: readonly Case[]
    /** When this changes, the list starts from its top. */
    listing: string
    query: string
    table: boolean
    /** Given while cases are being selected. */
    ticked?: ReadonlySet<string>
    chosenId?: string
    empty: ReactElement
    /** Follows the last page. */
    ending: ReactElement | null
    onPress: (id: string) => void
}

/** Shows a page of cases, and another as the end comes near or on request. */
export function PagedCases({
    cases,
    listing,
    query,
    table,
    ticked,
    chosenId,
    empty,
    ending,
    onPress,
}: Props): ReactNode {
    const { t } = useTranslation()
    const today = useToday()
    const notSynced = useNotSynced()
    const sought = useMemo(() => (isSearch(query) ? soughtIn(query) : undefined), [query])
    const list = useRef<FlatList<Case>>(null)
    const [paged, setPaged] = useState<{ listing: string; limit: number }>()
    const limit = paged?.listing === listing ? paged.limit : LIMITS.page
    useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [listing])
    const shown = cases.slice(0, limit)
    const more = shown.length < cases.length
    const showMore = (): void => setPaged({ listing, limit: limit + LIMITS.page })
    return (
        <FlatList
            ref={list}
            data={shown}
            // By place, so that a keystroke changes the rows' text and does not build them anew.
            keyExtractor={(_matter, place) => String(place)}
            initialNumToRender={LIMITS.page}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            onEndReached={more ? showMore : undefined}
            onEndReachedThreshold={0.5}
            ListEmptyComponent={empty}
            ListFooterComponent={
                more ? <ActionButton kind="text" label={t('cases.showMore')} onPress={showMore} /> : ending
            }
            renderItem={({ item, index }) => (
                <GroupItem first={index === 0} last={index === shown.length - 1}>
                    <CaseRow
                        matter={item}
                        today={today}
                        chosen={item.id === chosenId}
                        notSynced={notSynced.has(item.id)}
                        ticked={ticked?.has(item.id)}
                        {...{ table, sought, onPress }}
                    />
                </GroupItem>
            )}
        />
    )
}

const styles = StyleSheet.create({ content: { paddingHorizontal: space.gutter, paddingBottom: space.section } })
