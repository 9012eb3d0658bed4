import type { ListKind } from '@advocate-diary/domain/model'
import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { useDiary } from '@/src/data/hooks/useDiary'
import { shareFile } from '@/src/platform/shareFile'
import type { MenuItem } from '../../kit/MoreMenu'
import { useCanEdit } from '../../sync/useCanEdit'
import { useSave } from '../../sync/useSave'
import type { OpenPanel } from './ListPanels'
import type { Shelves } from './useShownItems'

type Screen = Shelves & { open: (panel: OpenPanel) => void; select: () => void }

/** A list's "more" menu, and the part of it that fills an empty list. */
export function useListMenu(kind: ListKind, screen: Screen): { setUp: MenuItem[]; menu: MenuItem[] } {
    const { t } = useTranslation()
    const router = useRouter()
    const diary = useDiary()
    const canEdit = useCanEdit()
    const { save } = useSave()
    const { active, archived, open, select } = screen
    const total = active.length + archived.length

    const entry = (name: string, icon: MenuItem['icon'], onPress: () => void, enabled = canEdit): MenuItem => ({
        label: t(`lists.menu.${name}`),
        icon,
        onPress,
        disabled: !enabled,
    })
    const exportCsv = async (): Promise<void> => {
        const { listCsv } = await import('@/src/data/largeTools')
        await shareFile(
            t(`lists.file.${kind}`),
            'text/csv',
            listCsv(diary.rows.listOf(kind), diary.rows.listOf('complex')),
        )
    }
    const setUp = [
        ...(kind === 'complex' ? [] : [entry('starter', 'book', () => open({ name: 'starter' }))]),
        ...(kind === 'court' ? [entry('series', 'list-ol', () => open({ name: 'series' }))] : []),
        entry('many', 'clipboard', () => open({ name: 'many' })),
    ]
    const canCompare = canEdit && active.length > 1
    const tidy = [
        entry('reorder', 'sort', () => router.push(`/settings/lists/${kind}/reorder`), canCompare),
        entry('select', 'check-square-o', select, canEdit && total > 0),
        entry('duplicates', 'clone', () => router.push(`/settings/lists/${kind}/duplicates`), canCompare),
        entry('export', 'download', () => void save(exportCsv), total > 0),
    ]
    const forCourts = [
        entry('complexes', 'building-o', () => router.push('/settings/lists/complex'), true),
        entry('codes', 'tags', () => open({ name: 'codes' }), canEdit && active.length > 0),
    ]
    return { setUp, menu: [...setUp, ...tidy, ...(kind === 'court' ? forCourts : [])] }
}
