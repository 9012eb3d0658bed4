import { CASE_LISTS, CASE_STATUSES, type ListKind } from '@advocate-diary/domain/model'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiary, useDiaryValue, useRows } from '@/src/data/hooks/useDiary'
import { type CaseFilters, COLLEAGUES, LIST_FILTERS } from '@/src/data/rows/caseFilters'
import { colleaguesOf } from '../../firm/members'
import { Pill, PillRow } from '../../kit/Pill'
import { useWide } from '../../kit/useWide'
import { ListFilterPanel } from '../../lists/field/ListFilterPanel'
import { itemsOf } from '../../lists/listItems'
import { useLabel } from '../../lists/useLabel'
import { ChoicePill, FilterPill } from './ChoicePill'

export function clearFilters(): void {
    router.setParams(
        Object.fromEntries(['status', 'ownerId', ...Object.values(LIST_FILTERS)].map((name) => [name, undefined])),
    )
}

function ListPill({ kind, id, onPress }: { kind: ListKind; id: string | undefined; onPress: () => void }): ReactNode {
    const { t } = useTranslation()
    const chosen = useLabel(id) || t('cases.unknownItem')
    return <FilterPill label={t(`cases.list.${kind}`)} value={id ? chosen : undefined} onPress={onPress} />
}

/** One pill for the status and one for each list. The choices live in the address. */
export function FilterPills({ filters }: { filters: CaseFilters }): ReactNode {
    const { t } = useTranslation()
    const [open, setOpen] = useState<ListKind | null>(null)
    const wide = useWide()
    const hasComplexes = useDiaryValue((_, { rows }) => itemsOf(rows, 'complex').length > 0)
    const kinds = hasComplexes || filters.complexId ? (['complex', ...CASE_LISTS] as const) : CASE_LISTS
    const filtered = Object.values(filters).some(Boolean)
    const close = (): void => setOpen(null)
    const choose = (name: keyof CaseFilters, value: string | undefined): void => {
        close()
        router.setParams({ [name]: value })
    }
    const statuses = CASE_STATUSES.map((id) => ({ id, label: t(`cases.status.${id}`) }))
    const colleagues = useRows(['members'], colleaguesOf).map(({ userId, displayName }) => ({
        id: userId ?? '',
        label: displayName,
    }))
    const owners = [
        { id: useDiary().userId, label: t('cases.mine') },
        { id: COLLEAGUES, label: t('cases.sharedWithMe') },
        ...colleagues,
    ]
    return (
        <>
            {/* A filter in force must never be scrolled out of sight. */}
            <PillRow scroll={!wide && !filtered}>
                <ChoicePill
                    label={t('cases.field.status')}
                    choices={statuses}
                    value={filters.status}
                    onChoose={(id) => choose('status', id)}
                />
                {kinds.map((kind) => (
                    <ListPill key={kind} kind={kind} id={filters[LIST_FILTERS[kind]]} onPress={() => setOpen(kind)} />
                ))}
                {colleagues.length > 0 && (
                    <ChoicePill
                        label={t('cases.owner')}
                        choices={owners}
                        value={filters.ownerId}
                        onChoose={(id) => choose('ownerId', id)}
                    />
                )}
                {filtered && (
                    <Pill label={t('cases.clear')} name={t('cases.clearAll')} icon="times" onPress={clearFilters} />
                )}
            </PillRow>
            {open && (
                <ListFilterPanel
                    kind={open}
                    value={filters[LIST_FILTERS[open]]}
                    onChoose={(id) => choose(LIST_FILTERS[open], id)}
                    onClose={close}
                />
            )}
        </>
    )
}
