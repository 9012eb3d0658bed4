import { CASE_STATUSES, type CaseStatus, LIST_KINDS, type ListKind } from '@advocate-diary/domain/model'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Group } from '../../kit/Group'
import { Panel } from '../../kit/Panel'
import { Pill, PillRow } from '../../kit/Pill'
import { Row } from '../../kit/Row'
import { useWide } from '../../kit/useWide'
import { type CaseFilters, LIST_FILTERS } from '../caseFilters'
import { useLabel } from '../useLabel'
import { ListFilterPanel } from './ListFilterPanel'

export function clearFilters(): void {
    router.setParams(Object.fromEntries(['status', ...Object.values(LIST_FILTERS)].map((name) => [name, undefined])))
}

type FilterPillProps = { label: string; value: string | undefined; onPress: () => void }

function FilterPill({ label, value, onPress }: FilterPillProps): ReactNode {
    const { t } = useTranslation()
    const name = t('cases.filterBy', { label, value: value ?? t('cases.any') })
    return <Pill label={value ?? label} name={name} icon="angle-down" selected={!!value} onPress={onPress} />
}

function ListPill({ kind, id, onPress }: { kind: ListKind; id: string | undefined; onPress: () => void }): ReactNode {
    const { t } = useTranslation()
    const chosen = useLabel(id) || t('cases.unknownItem')
    return <FilterPill label={t(`cases.list.${kind}`)} value={id ? chosen : undefined} onPress={onPress} />
}

/** One pill for the status and one for each list. The choices live in the address. */
export function FilterPills({ filters }: { filters: CaseFilters }): ReactNode {
    const { t } = useTranslation()
    const [open, setOpen] = useState<ListKind | 'status' | null>(null)
    const wide = useWide()
    const filtered = Object.values(filters).some(Boolean)
    const close = (): void => setOpen(null)
    const choose = (name: keyof CaseFilters, value: string | undefined): void => {
        close()
        router.setParams({ [name]: value })
    }
    const statusLabel = (status: CaseStatus | undefined): string | undefined => status && t(`cases.status.${status}`)
    return (
        <>
            {/* A filter in force must never be scrolled out of sight. */}
            <PillRow scroll={!wide && !filtered}>
                <FilterPill
                    label={t('cases.field.status')}
                    value={statusLabel(filters.status)}
                    onPress={() => setOpen('status')}
                />
                {LIST_KINDS.map((kind) => (
                    <ListPill key={kind} kind={kind} id={filters[LIST_FILTERS[kind]]} onPress={() => setOpen(kind)} />
                ))}
                {filtered && (
                    <Pill label={t('cases.clear')} name={t('cases.clearAll')} icon="times" onPress={clearFilters} />
                )}
            </PillRow>
            <Panel visible={open === 'status'} title={t('cases.field.status')} onClose={close}>
                <Group>
                    {[undefined, ...CASE_STATUSES].map((status) => (
                        <Row
                            key={status ?? 'any'}
                            label={statusLabel(status) ?? t('cases.any')}
                            mark="tick"
                            checked={status === filters.status}
                            onPress={() => choose('status', status)}
                        />
                    ))}
                </Group>
            </Panel>
            {open && open !== 'status' && (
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
