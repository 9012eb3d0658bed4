import { isSearch } from '@advocate-diary/domain/search/query'
import { router, useLocalSearchParams } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiary, useDiaryValue } from '@/src/data/hooks/useDiary'
import { ActionButton } from '../../kit/ActionButton'
import { joinFacts } from '../../kit/facts'
import { IconButton } from '../../kit/IconButton'
import { Page } from '../../kit/Page'
import type { PageHeaderProps } from '../../kit/PageHeader'
import { useTicks } from '../../kit/useTicks'
import { SyncChip } from '../../sync/SyncChip'
import { CaseSearchBox } from './CaseSearchBox'
import { TableHeadings } from './CaseTable'
import { FilterPills } from './FilterPills'
import { NoCases } from './NoCases'
import { PagedCases } from './PagedCases'
import { ShareBar } from './ShareBar'
import { ORDERS, type Order, useCaseFilters, useCaseList } from './useCaseList'
import { useQuery } from './useQuery'

const TABLE_WIDTH = 1400

function sortBy(order: Order): void {
    router.setParams({ order })
}

function useHeaderButtons(order: Order, onSelect: () => void): Partial<PageHeaderProps> {
    const { t } = useTranslation()
    const readOnly = useDiaryValue((_, diary) => diary.readOnly)
    const other = order === 'found' ? 'soonest' : 'found'
    return {
        left: (
            <>
                <IconButton icon="address-book-o" name={t('clients.title')} onPress={() => router.push('/clients')} />
                <SyncChip narrow />
            </>
        ),
        right: (
            <IconButton
                icon="plus"
                name={t('cases.newCase')}
                disabled={!!readOnly}
                onPress={() => router.push('/cases/new')}
            />
        ),
        menu: [
            {
                label: t('cases.import'),
                icon: 'upload',
                disabled: !!readOnly,
                onPress: () => router.push('/cases/import'),
            },
            // An expired plan can still end colleagues' access.
            {
                label: t('cases.select'),
                icon: 'users',
                disabled: !!readOnly && readOnly !== 'expired',
                onPress: onSelect,
            },
            { label: t(`cases.sortBy.${other}`), icon: 'sort', onPress: () => sortBy(other) },
            { label: t('cases.recentlyDeleted'), icon: 'trash-o', onPress: () => router.push('/cases/deleted') },
        ],
    }
}

type Props = { table: boolean; usualOrder: Order; chosenId: string | undefined; onOpen: (id: string) => void }

export function CaseList({ table, usualOrder, chosenId, onOpen }: Props): ReactNode {
    const { t } = useTranslation()
    const { userId } = useDiary()
    const loading = useDiaryValue((state) => state.loading !== null)
    const [query, setQuery] = useQuery()
    const [typing, setTyping] = useState(false)
    const [unfoldedFor, unfoldFor] = useState('')
    const [selecting, setSelecting] = useState(false)
    const { ticked, toggle, tickOnly } = useTicks()
    const asked = useLocalSearchParams().order
    const order = ORDERS.find((one) => one === asked) ?? (isSearch(query) ? 'found' : usualOrder)
    const filters = useCaseFilters()
    const { direct, loose } = useCaseList(filters, query, typing, order)
    const cases = direct.length > 0 && unfoldedFor !== query ? direct : [...direct, ...loose]
    const folded = direct.length + loose.length - cases.length

    const stopSelecting = (): void => {
        setSelecting(false)
        tickOnly([])
    }
    const selection = (): object => {
        const own = cases.filter(({ ownerId }) => ownerId === userId)
        const selected = own.filter(({ id }) => ticked.has(id))
        return {
            subtitle: t('cases.selected', { count: selected.length }),
            action: { label: t('kit.done'), onPress: stopSelecting },
            footer: <ShareBar own={own} selected={selected} onTickOnly={tickOnly} onDone={stopSelecting} />,
        }
    }
    const buttons = useHeaderButtons(order, () => setSelecting(true))
    return (
        <Page
            fill
            maxWidth={table ? TABLE_WIDTH : undefined}
            title={t('cases.allCases')}
            subtitle={joinFacts(t('cases.count', { count: cases.length }), loading && t('cases.stillLoading'))}
            {...(selecting ? selection() : buttons)}
            top={
                <>
                    <CaseSearchBox query={query} onChange={setQuery} onTyping={setTyping} />
                    <FilterPills filters={filters} />
                </>
            }
        >
            {table && cases.length > 0 && <TableHeadings order={order} selecting={selecting} onOrder={sortBy} />}
            <PagedCases
                listing={JSON.stringify([filters, query, order])}
                {...{ cases, query, table, chosenId }}
                ticked={selecting ? ticked : undefined}
                empty={<NoCases query={query} filters={filters} />}
                ending={
                    folded > 0 ? (
                        <ActionButton
                            kind="text"
                            label={t('cases.showLoose', { count: folded })}
                            onPress={() => unfoldFor(query)}
                        />
                    ) : null
                }
                onPress={selecting ? toggle : onOpen}
            />
        </Page>
    )
}
