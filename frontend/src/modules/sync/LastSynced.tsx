import { clockTime } from '@advocate-diary/domain/dates/display'
import moment from 'moment'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiaryValue } from '@/src/data/hooks/useDiary'
import { useToday } from '@/src/data/hooks/useToday'
import { AppText } from '../kit/AppText'

export function LastSynced(): ReactNode {
    const { t } = useTranslation()
    const today = useToday()
    const syncedAt = useDiaryValue((state) => state.syncedAt)
    const reachable = useDiaryValue((state) => state.reachable)
    const at = moment(syncedAt)
    const time = clockTime(at.format('HH:mm'))
    const when = at.isSame(today, 'day') ? t('sync.todayAt', { time }) : `${at.format('ddd D MMM')}, ${time}`
    return (
        <AppText variant="caption" tone="secondary" centred>
            {syncedAt ? t(reachable ? 'sync.lastSynced' : 'sync.lastSyncedOffline', { when }) : t('sync.neverSynced')}
        </AppText>
    )
}
