import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiaryValue } from '@/src/data/hooks'
import { AppText } from '../../kit/AppText'

/** Says what the counts of cases leave out. */
export function UsageNote(): ReactNode {
    const { t } = useTranslation()
    const partial = useDiaryValue((state) => state.loading !== null)
    return (
        <AppText variant="caption" tone="secondary">
            {t('lists.usageNote')}
            {partial && ` ${t('lists.historyLoading')}`}
        </AppText>
    )
}
