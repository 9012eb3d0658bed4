import { isSearch } from '@advocate-diary/domain/search/caseSearch'
import { router, useLocalSearchParams } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDiaryValue } from '@/src/data/hooks/useDiary'
import { EmptyLine } from '../../kit/EmptyLine'
import { joinFacts } from '../../kit/facts'
import { IconButton } from '../../kit/IconButton'
import { Page } from '../../kit/Page'
import { SearchBox } from '../../kit/SearchBox'
import { Spinner } from '../../kit/Spinner'
import { TwoPane } from '../../kit/TwoPane'
import { useWide } from '../../kit/useWide'
import { SyncChip } from '../../sync/SyncChip'
import { useCanEdit } from '../../sync/useCanEdit'
import { CaseView } from '../detail/CaseView'
import { clearFilters, FilterPills } from './FilterPills'
import { PagedCases } from './PagedCases'
import { useCaseList } from './useCaseList'
import { useQuery } from './useQuery'

function addCase(): void {
    router.push('/cases/new')
}

function showBeside(id: string | undefined): void {
    router.setParams({ case: id })
}

function showAlone(id: string): void {
    router.push(`/cases/${id}`)
}

function NoCases({ query, filtered }: { query: string; filtered: boolean }): ReactNode {
    const { t } = useTranslation()
    const canEdit = useCanEdit()
    if (filtered) {
        return (
            <EmptyLine
                message={t('cases.noMatch')}
                action={{ label: t('cases.clearFilters'), onPress: clearFilters }}
            />
        )
    }
    if (isSearch(query)) return <EmptyLine message={t('cases.noneFound', { query })} />
    const action = { label: t('cases.addFirst'), disabled: !canEdit, onPress: addCase }
    return <EmptyLine message={t('cases.none')} action={action} />
}

export function AllCasesScreen(): ReactNode {
    const { t } = useTranslation()
    const wide = useWide()
    const canEdit = useCanEdit()
    const loading = useDiaryValue((state) => state.loading !== null)
    const [query, setQuery] = useQuery()
    const [typing, setTyping] = useState(false)
    const { filters, cases } = useCaseList(query, typing)
    const { case: chosenId } = useLocalSearchParams<{ case?: string }>()
    const list = (
        <Page
            fill
            title={t('cases.allCases')}
            subtitle={joinFacts(t('cases.count', { count: cases.length }), loading && t('cases.stillLoading'))}
            left={
                <>
                    <IconButton
                        icon="address-book-o"
                        name={t('clients.title')}
                        onPress={() => router.push('/clients')}
                    />
                    <SyncChip narrow />
                </>
            }
            right={<IconButton icon="plus" name={t('cases.newCase')} disabled={!canEdit} onPress={addCase} />}
            menu={[
                { label: t('cases.recentlyDeleted'), icon: 'trash-o', onPress: () => router.push('/cases/deleted') },
            ]}
            top={
                <>
                    <SearchBox
                        label={t('cases.search')}
                        placeholder={t('cases.searchHint')}
                        value={query}
                        onChangeText={setQuery}
                        onFocus={() => setTyping(true)}
                        onBlur={() => setTyping(false)}
                    />

                    <FilterPills filters={filters} />
                </>
            }
        >
            <PagedCases
                sought={JSON.stringify([filters, query])}
                cases={cases}
                chosenId={wide ? chosenId : undefined}
                empty={
                    loading ? <Spinner /> : <NoCases query={query} filtered={Object.values(filters).some(Boolean)} />
                }
                onOpen={wide ? showBeside : showAlone}
            />
        </Page>
    )
    const detail = chosenId ? (
        <CaseView key={chosenId} caseId={chosenId} onDeleted={() => showBeside(undefined)} />
    ) : (
        <View style={styles.unchosen}>{cases.length > 0 && <EmptyLine message={t('cases.choose')} />}</View>
    )
    return <TwoPane list={list} detail={detail} />
}

const styles = StyleSheet.create({ unchosen: { flex: 1, justifyContent: 'center' } })
