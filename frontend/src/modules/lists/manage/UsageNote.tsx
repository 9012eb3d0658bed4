import type { ListKind } from '@advocate-diary/domain/model'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiaryValue, useRows } from '@/src/data/hooks/useDiary'
import { colleaguesOf } from '../../firm/members'
import { AppText } from '../../kit/AppText'

/** Says what the counts of cases leave out. */
export function UsageNote({ kind }: { kind: ListKind }): ReactNode {
    const { t } = useTranslation()
    const partial = useDiaryValue((state) => state.loading !== null)
    const shared = useRows(['members'], colleaguesOf).length > 0
    const notes = [
        kind === 'purpose' && t('lists.purposeNote'),
        shared && t('lists.usageNote'),
        partial && t('lists.historyLoading'),
    ].filter(Boolean)
    if (notes.length === 0) return null
    return (
        <AppText variant="caption" tone="secondary">
            {notes.join(' ')}
        </AppText>
    )
}
