import { LIMITS } from '@advocate-diary/domain/limits'
import type { Case } from '@advocate-diary/domain/model'
import { type ReactElement, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'
import { space } from '@/src/constants/metrics'
import { useToday } from '@/src/data/useToday'
import { ActionButton } from '../../kit/ActionButton'
import { GroupItem } from '../../kit/Group'
import { useNotSynced } from '../../sync/useNotSynced'
import { CaseRow } from './CaseRow'

type Props = { cases: readonly Case[]; chosenId?: string; empty: ReactElement; onOpen: (id: string) => void }

/** Shows a page of cases, and another as the end comes near or on request. */
export function PagedCases({ cases, chosenId, empty, onOpen }: Props): ReactNode {
    const { t } = useTranslation()
    const today = useToday()
    const notSynced = useNotSynced()
    const [limit, setLimit] = useState<number>(LIMITS.page)
    const shown = cases.slice(0, limit)
    const more = shown.length < cases.length
    const showMore = (): void => setLimit(limit + LIMITS.page)
    return (
        <FlatList
            data={shown}
            keyExtractor={({ id }) => id}
            initialNumToRender={LIMITS.page}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            onEndReached={more ? showMore : undefined}
            onEndReachedThreshold={0.5}
            ListEmptyComponent={empty}
            ListFooterComponent={
                more ? <ActionButton kind="text" label={t('cases.showMore')} onPress={showMore} /> : null
            }
            renderItem={({ item, index }) => (
                <GroupItem first={index === 0} last={index === shown.length - 1}>
                    <CaseRow
                        matter={item}
                        today={today}
                        chosen={item.id === chosenId}
                        notSynced={notSynced.has(item.id)}
                        onOpen={onOpen}
                    />
                </GroupItem>
            )}
        />
    )
}

const styles = StyleSheet.create({ content: { paddingHorizontal: space.gutter, paddingBottom: space.section } })
